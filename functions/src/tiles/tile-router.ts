import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createTileRouter(dependencies: Dependencies): Router {
  return Router();
}
