import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createSyncRouter(dependencies: Dependencies): Router {
  return Router();
}
