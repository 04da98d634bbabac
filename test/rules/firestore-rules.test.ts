import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { LANGUAGES } from '@/domain/language';
import { areaUnitSchema, coordinateSystemSchema, lengthUnitSchema } from '@/domain/preferences';

const PROFILE = {
  language: 'en',
  defaultCountry: 'GB',
  lengthUnit: 'm',
  areaUnit: 'ac',
  coordDisplay: 'national',
  updatedAt: 1000,
};

/** One document of every collection, with the operations that the account `owner` may perform. */
const OWNER_OPERATIONS = {
  'users/owner': ['create', 'get', 'update'],
  'users/owner/records/record': ['get', 'list'],
  'users/owner/messages/message': ['get', 'list'],
  'users/owner/emailReports/report': [],
  'users/owner/sync/sequence': [],
  'users/owner/viewCounters/GB': [],
  'entitlements/owner': ['get'],
  'accountDeletions/owner': [],
  'landRegistryCells/cell': [],
  'landRegistryTitles/title': [],
  'links/link': [],
  'links/link/linkChunks/chunk': [],
  'links/link/linkPhotos/photo': [],
  'purchases/purchase': [],
  'rateLimits/counter': [],
  'signInCodes/code': [],
  'supportThreads/owner': [],
  'viewCounters/counter': [],
};

let environment;
let owner;
let otherUser;
let guest;

beforeAll(async () => {
  // The SDK logs a warning for each refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: await readFile('firestore.rules', 'utf8') },
  });
  owner = environment.authenticatedContext('owner').firestore();
  otherUser = environment.authenticatedContext('other').firestore();
  guest = environment.unauthenticatedContext().firestore();
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

function writeAsServer(path, fields) {
  return environment.withSecurityRulesDisabled((server) =>
    server.firestore().doc(path).set(fields),
  );
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error.code).toBe('permission-denied');
    return false;
  }
}

/** The writes use a valid profile, so that only the path and the caller decide. */
async function listAllowedOperations(firestore, path) {
  const reference = firestore.doc(path);
  const create = await isAllowed(reference.set(PROFILE));
  await writeAsServer(path, PROFILE);
  const outcomes = {
    create,
    get: await isAllowed(reference.get({ source: 'server' })),
    list: await isAllowed(reference.parent.get({ source: 'server' })),
    update: await isAllowed(reference.update({ updatedAt: 2000 })),
    delete: await isAllowed(reference.delete()),
  };
  return Object.keys(outcomes).filter((operation) => outcomes[operation]);
}

function canOwnerWrite(path, fields) {
  return isAllowed(owner.doc(path).set(fields));
}

describe.each(Object.entries(OWNER_OPERATIONS))('%s', (path, expectedOperations) => {
  test(`allows the owner ${expectedOperations.join(', ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(owner, path)).toEqual(expectedOperations);
  });

  test('allows another user nothing', async () => {
    expect(await listAllowedOperations(otherUser, path)).toEqual([]);
  });

  test('allows a guest nothing', async () => {
    expect(await listAllowedOperations(guest, path)).toEqual([]);
  });

  test('allows a valid token of a deleted account nothing', async () => {
    await writeAsServer('accountDeletions/owner', { isComplete: true });

    expect(await listAllowedOperations(owner, path)).toEqual([]);
  });
});

test.each([
  ['users/owner', { ...PROFILE, plan: 'pro' }],
  ['users/owner', { ...PROFILE, planExpiresAt: null }],
  ['users/owner', { ...PROFILE, role: 'support' }],
  ['entitlements/owner', { plan: 'pro', planExpiresAt: null }],
  ['entitlements/owner', { role: 'support' }],
  ['users/owner/messages/message', { body: 'Hello', fromSupport: true }],
])('refuses the owner a server-written field in %s: %j', async (path, fields) => {
  expect(await canOwnerWrite(path, fields)).toBe(false);
});

test.each(['records', 'messages'])(
  'refuses a query over the %s of all accounts',
  async (collectionId) => {
    expect(await isAllowed(owner.collectionGroup(collectionId).get({ source: 'server' }))).toBe(
      false,
    );
  },
);

describe('profile validation', () => {
  test.each([
    ['language', LANGUAGES],
    ['defaultCountry', COUNTRY_CODES],
    ['lengthUnit', lengthUnitSchema.options],
    ['areaUnit', areaUnitSchema.options],
    ['coordDisplay', coordinateSystemSchema.options],
  ])('accepts every %s that the app offers', async (fieldName, values) => {
    for (const value of values) {
      expect(await canOwnerWrite('users/owner', { ...PROFILE, [fieldName]: value }), value).toBe(
        true,
      );
    }
  });

  test.each(Object.keys(PROFILE))('refuses an invalid %s', async (fieldName) => {
    expect(await canOwnerWrite('users/owner', { ...PROFILE, [fieldName]: 'xx' })).toBe(false);
  });

  test('refuses an incomplete profile', async () => {
    expect(await canOwnerWrite('users/owner', { language: 'en', updatedAt: 1000 })).toBe(false);
  });

  test('refuses a profile that is older than the stored one', async () => {
    await writeAsServer('users/owner', PROFILE);

    expect(await canOwnerWrite('users/owner', { ...PROFILE, updatedAt: 999 })).toBe(false);
  });
});
