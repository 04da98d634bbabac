import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createServerContext } from '../../functions/src/create-server-context';
import { defineApiFunction } from '../../functions/src/define-api-function';
import { createDependencies } from '../../functions/src/dependencies';
import { createDemoAdapters } from './demo-adapters';
import { createFakePurchaseVerifier } from './fake-purchase-verifier';

const context = createServerContext(initializeApp(), path.join(__dirname, 'assets'));

export const api = defineApiFunction(
  async () =>
    createDependencies(context, {
      ...(process.env.DATA_SOURCES === 'live' ? {} : await createDemoAdapters(context)),
      purchaseVerifier: createFakePurchaseVerifier(),
    }),
  // The browser preview has another origin.
  { cors: true },
);
