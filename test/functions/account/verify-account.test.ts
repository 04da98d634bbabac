import { AuthClientErrorCode, FirebaseAuthError } from 'firebase-admin/auth';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { verifyAccount } from '../../../functions/src/identity/verify-account';
import { startTestServer } from '../../support/functions/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

test('resolves the account of a valid token', async () => {
  const { uid, email, idToken } = await server.createAccount();

  expect(await verifyAccount(server, idToken)).toEqual({ uid, email });
});

test.each(['', 'not-a-token', 'a.b.c'])('refuses the malformed token %j', async (idToken) => {
  await expect(verifyAccount(server, idToken)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses a token whose email is not verified', async () => {
  vi.spyOn(server.auth, 'verifyIdToken').mockResolvedValue({
    uid: 'claimant',
    email: 'farm@example.test',
    email_verified: false,
  });

  await expect(verifyAccount(server, 'token')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  'Error fetching public keys for Google certs: 503',
  'Error while making request: socket hang up. Error code: ECONNRESET',
])('does not report the outage %j as an invalid token', async (message) => {
  const outage = new FirebaseAuthError(AuthClientErrorCode.INVALID_ARGUMENT, message);
  vi.spyOn(server.auth, 'verifyIdToken').mockRejectedValue(outage);

  await expect(verifyAccount(server, 'token')).rejects.toBe(outage);
});
