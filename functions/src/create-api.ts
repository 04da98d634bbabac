import express, { Router, type Express } from 'express';
import helmet from 'helmet';
import { AppError } from '@/domain/errors/app-error';
import { addAccountRoutes } from './account/account-routes';
import { addBillingRoutes } from './billing/billing-routes';
import { addParcelRoutes } from './cadastre/parcel-routes';
import { addChatRoutes } from './chat/chat-routes';
import type { Dependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { bindAddEndpoint } from './http/register-endpoint';
import { addLandDataRoutes } from './land/land-data-routes';
import { createLinkPageRouter } from './links/link-page-router';
import { addLinkRoutes } from './links/link-routes';
import { addPlanContextRoutes } from './plan-context/plan-context-routes';
import { addReportRoutes } from './reports/report-routes';
import { addSearchRoutes } from './search/search-routes';
import { addSyncRoutes } from './sync/sync-routes';
import { createTileRouter } from './tiles/tile-router';

function createEndpointRouter(dependencies: Dependencies): Router {
  const router = Router();
  const addEndpoint = bindAddEndpoint(router, dependencies);
  addAccountRoutes(addEndpoint, dependencies);
  addBillingRoutes(addEndpoint, dependencies);
  addParcelRoutes(addEndpoint, dependencies);
  addChatRoutes(addEndpoint, dependencies);
  addLandDataRoutes(addEndpoint, dependencies);
  addLinkRoutes(addEndpoint, dependencies);
  addPlanContextRoutes(addEndpoint, dependencies);
  addReportRoutes(addEndpoint, dependencies);
  addSearchRoutes(addEndpoint, dependencies);
  addSyncRoutes(addEndpoint, dependencies);
  return router;
}

export function createApi(dependencies: Dependencies): Express {
  const api = express();
  api.use(helmet());
  api.use((_request, response, next) => {
    // Only the tile routes replace this header, and only for a successful tile.
    response.set('Cache-Control', 'no-store');
    next();
  });
  api.use(createEndpointRouter(dependencies));
  api.use(createLinkPageRouter(dependencies), createTileRouter(dependencies));
  api.use((request) => {
    throw new AppError('not-found', `no route matches this path with method=${request.method}`);
  });
  api.use(createErrorHandler(dependencies.logger));
  return api;
}
