import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createLinkRouter(dependencies: Dependencies): Router {
  return Router();
}
