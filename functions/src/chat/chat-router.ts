import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createChatRouter(dependencies: Dependencies): Router {
  return Router();
}
