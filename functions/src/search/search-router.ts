import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createSearchRouter(dependencies: Dependencies): Router {
  return Router();
}
