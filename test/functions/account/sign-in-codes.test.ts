import { randomUUID } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  requestSignInCodeEndpoint,
  verifySignInCodeEndpoint,
} from '@/domain/api/account-endpoints';
import { createTranslator } from '@/i18n/create-translator';
import { extractSignInCode } from '../../../dev/account/read-sign-in-code';
import { getTombstoneCollection } from '../../../functions/src/identity/deletion-tombstones';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { startTestServer } from '../../support/functions/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function createEmail() {
  return `${randomUUID()}@example.test`;
}

function requestCode(email, { client = server.createClient(), language = 'en' } = {}) {
  return client.callEndpoint(requestSignInCodeEndpoint, { email, language });
}

function verifyCode(email, code, client = server.createClient()) {
  return client.callEndpoint(verifySignInCodeEndpoint, { email, code });
}

function listMail(email) {
  return server.sentMessages.filter(({ recipients }) => recipients.includes(email));
}

async function obtainCode(email) {
  await requestCode(email);
  return extractSignInCode(listMail(email).at(-1).text);
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function failAttempts(email, code, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyCode(email, getWrongCode(code));
  }
}

async function requestCodesAfterCooldowns(email, sendCount, options) {
  for (let index = 0; index < sendCount; index += 1) {
    await requestCode(email, options);
    server.clock.offsetMs += millisecondsInMinute;
  }
}

describe('requesting a code', () => {
  test('writes the email in the requested language', async () => {
    const email = createEmail();

    await requestCode(email, { language: 'pl' });

    expect(listMail(email)).toMatchObject([
      {
        subject: createTranslator('pl')('signInMail.subject'),
        html: expect.stringContaining('lang="pl"'),
      },
    ]);
  });

  test('stores only a hash of the code', async () => {
    await obtainCode(createEmail());

    const { docs } = await server.firestore.collection('signInCodes').limit(1).get();

    expect(docs[0].data()).toEqual({
      codeHash: expect.any(Buffer),
      attemptCount: 0,
      expiresAt: expect.anything(),
    });
  });

  test('answers a known and an unknown address alike', async () => {
    const { email } = await server.createAccount();

    expect(await requestCode(email)).toEqual(await requestCode(createEmail()));
  });

  test.each([
    '',
    'farm',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
  ])('rejects the address %j', async (email) => {
    expect((await requestCode(email)).body.error.code).toBe('invalid-request');
  });

  test('refuses a second code within 60 s', async () => {
    const email = createEmail();
    await requestCode(email);

    expect((await requestCode(email)).body.error.code).toBe('sign-in-code-cooldown');
  });

  test('sends a new code at once when the previous one was used', async () => {
    const email = createEmail();
    await verifyCode(email, await obtainCode(email));

    expect((await requestCode(email)).status).toBe(200);
  });

  test('says that no code was sent when the cooldown outlasts the previous code', async () => {
    const email = createEmail();
    await failAttempts(email, await obtainCode(email), 5);

    expect((await requestCode(email)).body.error.code).toBe('sign-in-code-not-sent');
  });

  test('does not count successful sign-ins towards the 5 daily codes', async () => {
    const email = createEmail();
    const client = server.createClient();
    for (let index = 0; index < 5; index += 1) {
      await requestCode(email, { client });
      await verifyCode(email, extractSignInCode(listMail(email).at(-1).text), client);
    }

    expect((await requestCode(email, { client })).status).toBe(200);
  });

  test('sends 5 codes a day to one address for one IP address', async () => {
    const email = createEmail();

    await requestCodesAfterCooldowns(email, 6, { client: server.createClient() });

    expect(listMail(email)).toHaveLength(5);
  });

  test('sends 20 codes a day to one address for all IP addresses together', async () => {
    const email = createEmail();

    await requestCodesAfterCooldowns(email, 21);

    expect(listMail(email)).toHaveLength(20);
  });

  test('refuses the 31st request in an hour from one IP address', async () => {
    const client = server.createClient();
    for (let index = 0; index < 30; index += 1) {
      await requestCode(createEmail(), { client });
    }

    expect((await requestCode(createEmail(), { client })).body.error.code).toBe('rate-limited');
  });
});

describe('verifying a code', () => {
  test('creates a free account for a new address', async () => {
    const email = createEmail();

    const { body } = await verifyCode(email, await obtainCode(email));

    expect(body).toEqual({
      customToken: expect.any(String),
      account: { uid: (await server.auth.getUserByEmail(email)).uid, email },
      entitlement: { plan: 'free', planExpiresAt: null },
      preferences: null,
    });
  });

  test('returns the account and plan of a known address in any letter case', async () => {
    const { uid, email } = await server.createAccount();
    await grantTestPlan(server, uid);

    const { body } = await verifyCode(` ${email.toUpperCase()} `, await obtainCode(email));

    expect(body).toMatchObject({ account: { uid, email }, entitlement: { plan: 'pro' } });
  });

  test('refuses a wrong code', async () => {
    const email = createEmail();

    const { body } = await verifyCode(email, getWrongCode(await obtainCode(email)));

    expect(body.error.code).toBe('sign-in-code-wrong');
  });

  test('accepts the code on the fifth attempt', async () => {
    const email = createEmail();
    const code = await obtainCode(email);
    await failAttempts(email, code, 4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('refuses the code after five failed attempts', async () => {
    const email = createEmail();
    const code = await obtainCode(email);
    await failAttempts(email, code, 5);

    expect((await verifyCode(email, code)).body.error.code).toBe('sign-in-code-expired');
  });

  test('refuses the code after 10 minutes', async () => {
    const email = createEmail();
    const code = await obtainCode(email);
    server.clock.offsetMs += 10 * millisecondsInMinute;

    expect((await verifyCode(email, code)).body.error.code).toBe('sign-in-code-expired');
  });

  test('accepts one of two concurrent uses of a code', async () => {
    const email = createEmail();
    const code = await obtainCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('refuses the 61st attempt in an hour from one IP address', async () => {
    const client = server.createClient();
    for (let index = 0; index < 60; index += 1) {
      await verifyCode(createEmail(), '000000', client);
    }

    expect((await verifyCode(createEmail(), '000000', client)).body.error.code).toBe(
      'rate-limited',
    );
  });

  test('does not sign in to a user that claimed the address without verifying it', async () => {
    const email = createEmail();
    const claimant = await server.auth.createUser({ email, emailVerified: false });

    const { body } = await verifyCode(email, await obtainCode(email));

    expect(body.account.uid).not.toBe(claimant.uid);
  });

  test('refuses a disabled user', async () => {
    const { uid, email } = await server.createAccount();
    await server.auth.updateUser(uid, { disabled: true });

    const { body } = await verifyCode(email, await obtainCode(email));

    expect(body.error.code).toBe('account-disabled');
  });

  test('gives a new account to an address whose deletion was interrupted', async () => {
    const { uid, email } = await server.createAccount();
    await getTombstoneCollection(server.firestore)
      .doc(uid)
      .set({ requestedAt: server.clock.now(), isComplete: false });

    const { body } = await verifyCode(email, await obtainCode(email));

    expect(body.account.uid).not.toBe(uid);
  });
});
