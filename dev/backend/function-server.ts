import { once } from 'node:events';
import { pathToFileURL } from 'node:url';
import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import { API_BASE_URL, BACKEND_HOST, PORTS } from '../backend-addresses';

/**
 * Serves the bundle's `api` function with the Functions Framework, as Cloud Functions does. The
 * Functions emulator would start a process for each concurrent request, such as each map tile.
 */
export async function startFunctionServer(bundlePath: string): Promise<void> {
  const { api } = await import(pathToFileURL(bundlePath).href);
  http('api', api);
  await once(getTestServer('api').listen(PORTS.api, BACKEND_HOST), 'listening');
  // The first request constructs the dependencies.
  await fetch(API_BASE_URL);
}
