import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createReportRouter(dependencies: Dependencies): Router {
  return Router();
}
