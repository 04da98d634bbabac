import { randomBytes, randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Account } from '@/domain/account/account';
import { INSTALLATION_ID_HEADER, type Endpoint } from '@/domain/api/endpoint';
import { PROJECT_ID } from '../../../dev/backend-addresses';

type TestAccount = Account & { idToken: string };

export interface TestClient {
  account?: TestAccount;
  installationId: string;
  sendRequest(path: string, init?: RequestInit): Promise<Response>;
  callEndpoint(
    endpoint: Pick<Endpoint, 'path'>,
    body?: unknown,
  ): Promise<{ status: number; body: unknown }>;
}

/** The Auth emulator issues ID tokens only for its default project. */
export const testAuth = getAuth(initializeApp({ projectId: PROJECT_ID }, `auth-${randomUUID()}`));

export async function createAccount(): Promise<TestAccount> {
  const email = `${randomUUID()}@example.test`;
  const { uid } = await testAuth.createUser({ email, emailVerified: true });
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        token: await testAuth.createCustomToken(uid),
        returnSecureToken: true,
      }),
    },
  );
  const { idToken } = await response.json();
  return { uid, email, idToken };
}

/** One installation of the app. `ipAddress` is only a header value, from the documentation prefix. */
export function createClient(
  baseUrl: string,
  {
    account,
    installationId = randomUUID(),
    ipAddress = `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`,
  }: { account?: TestAccount; installationId?: string; ipAddress?: string } = {},
): TestClient {
  const headers = {
    [INSTALLATION_ID_HEADER]: installationId,
    'x-forwarded-for': ipAddress,
    ...(account && { authorization: `Bearer ${account.idToken}` }),
  };
  const sendRequest: TestClient['sendRequest'] = (path, init = {}) =>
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
