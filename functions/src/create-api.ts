import express, { type Express } from 'express';
import helmet from 'helmet';
import { AppError } from '@/domain/errors/app-error';
import { createAccountRouter } from './account/account-router';
import { createBillingRouter } from './billing/billing-router';
import { createParcelRouter } from './cadastre/parcel-router';
import { createChatRouter } from './chat/chat-router';
import { createLandDataRouter } from './land/land-data-router';
import { createLinkRouter } from './links/link-router';
import { createPlanContextRouter } from './plan-context/plan-context-router';
import { createReportRouter } from './reports/report-router';
import { createSearchRouter } from './search/search-router';
import { createSyncRouter } from './sync/sync-router';
import { createTileRouter } from './tiles/tile-router';
import type { Dependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';

const ROUTER_FACTORIES = [
  createAccountRouter,
  createBillingRouter,
  createParcelRouter,
  createChatRouter,
  createLandDataRouter,
  createLinkRouter,
  createPlanContextRouter,
  createReportRouter,
  createSearchRouter,
  createSyncRouter,
  createTileRouter,
];

export function createApi(dependencies: Dependencies): Express {
  const api = express();
  api.use(helmet());
  api.use((_request, response, next) => {
    // Only the tile routes replace this header, and only for a successful tile.
    response.set('Cache-Control', 'no-store');
    next();
  });
  api.use(ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)));
  api.use((request) => {
    throw new AppError('not-found', `no route matches this path with method=${request.method}`);
  });
  api.use(createErrorHandler(dependencies.logger));
  return api;
}
