import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { startMailServer } from '../../../dev/backend/mail-server';
import { createDemoAdapters } from '../../../dev/functions/demo-adapters';
import { createApi } from '../../../functions/src/create-api';
import { createServerContext } from '../../../functions/src/create-server-context';
import { createDependencies } from '../../../functions/src/dependencies';
import { createAccount, createClient, testAuth } from './test-client';

/**
 * Serves the real API on loopback with the demo sources, an empty Firestore project and its own
 * SMTP server. `createAdapters(context)` returns the adapters to replace.
 */
export async function startTestServer({ environment, createAdapters, smtpOptions } = {}) {
  const httpServer = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  const mailServer = await startMailServer({ smtpOptions });
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const firebaseApp = initializeApp({ projectId }, projectId);

  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const context = {
    ...createServerContext(firebaseApp, process.env.FUNCTIONS_ASSET_DIRECTORY),
    auth: testAuth,
    clock,
    logger: { warn: () => undefined, error: console.error },
    environment: {
      ...process.env,
      PUBLIC_BASE_URL: baseUrl,
      SMTP_URL: mailServer.url,
      ...environment,
    },
  };
  const dependencies = createDependencies(context, {
    ...(await createDemoAdapters(context)),
    ...(await createAdapters?.(context)),
  });
  httpServer.on('request', createApi(dependencies));

  return {
    ...dependencies,
    baseUrl,
    sentMessages: mailServer.messages,
    createAccount,
    createClient: (options) => createClient(baseUrl, options),
    createSignedInClient: async () => createClient(baseUrl, { account: await createAccount() }),
    async stop() {
      httpServer.close().closeAllConnections();
      await mailServer.stop();
      await deleteApp(firebaseApp);
    },
  };
}
