import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createParcelRouter(dependencies: Dependencies): Router {
  return Router();
}
