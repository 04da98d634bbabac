import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createAccountRouter(dependencies: Dependencies): Router {
  return Router();
}
