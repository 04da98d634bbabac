import type { Express } from 'express';
import { onInit } from 'firebase-functions/v2/core';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/v2/https';
import { createApi } from './create-api';
import type { Dependencies } from './dependencies';

export const REGION = 'europe-west2';

const RUNTIME_OPTIONS: HttpsOptions = {
  region: REGION,
  // Full caches and gazetteer indexes take about 800 MB.
  memory: '2GiB',
  maxInstances: 20,
  invoker: 'public',
};

/** `loadDependencies` runs at instance start-up, because secrets do not exist during deployment. */
export function defineApiFunction(
  loadDependencies: () => Dependencies | Promise<Dependencies>,
  options: HttpsOptions,
): HttpsFunction {
  let api: Express;
  onInit(async () => {
    api = createApi(await loadDependencies());
  });
  return onRequest({ ...RUNTIME_OPTIONS, ...options }, (request, response) => {
    api(request, response);
  });
}
