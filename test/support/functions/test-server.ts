import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { INSTALLATION_ID_HEADER } from '@/domain/api/endpoint';
import { PROJECT_ID } from '../../../dev/backend-addresses';
import { startMailServer } from '../../../dev/backend/mail-server';
import { createDemoAdapters } from '../../../dev/functions/demo-adapters';
import { createApi } from '../../../functions/src/create-api';
import { createServerContext } from '../../../functions/src/create-server-context';
import { createDependencies } from '../../../functions/src/dependencies';

// The Auth emulator issues ID tokens only for its default project.
const auth = getAuth(initializeApp({ projectId: PROJECT_ID }, `auth-${randomUUID()}`));

async function createAccount() {
  const email = `${randomUUID()}@example.test`;
  const { uid } = await auth.createUser({ email, emailVerified: true });
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
    },
  );
  const { idToken } = await response.json();
  return { uid, email, idToken };
}

/** One installation of the app. `ipAddress` is only a header value, from the documentation prefix. */
function createClient(
  baseUrl,
  {
    account,
    installationId = randomUUID(),
    ipAddress = `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`,
  } = {},
) {
  const headers = {
    [INSTALLATION_ID_HEADER]: installationId,
    'x-forwarded-for': ipAddress,
    ...(account && { authorization: `Bearer ${account.idToken}` }),
  };
  const sendRequest = (path, init = {}) =>
    fetch(`${baseUrl}${path}`, { ...init, headers: { ...headers, ...init.headers } });
  return {
    account,
    installationId,
    sendRequest,
    async callEndpoint({ path }, body = {}) {
      const response = await sendRequest(path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    },
  };
}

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
    auth,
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
