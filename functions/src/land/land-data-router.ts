import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createLandDataRouter(dependencies: Dependencies): Router {
  return Router();
}
