import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createBillingRouter(dependencies: Dependencies): Router {
  return Router();
}
