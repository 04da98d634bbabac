import { expect, test, vi } from 'vitest';
import { signOut } from '@/application/account/sign-in';
import { syncPreferences } from '@/application/account/sync-preferences';
import { createAccountContext, TEST_UID } from '../../support/account-context';

const LOCAL = {
  language: 'en',
  defaultCountry: 'GB',
  lengthUnit: 'm',
  areaUnit: 'ac',
  coordDisplay: 'national',
  updatedAt: 20,
};
const OLDER_REMOTE = { ...LOCAL, areaUnit: 'm2', updatedAt: 10 };
const NEWER_REMOTE = { ...LOCAL, areaUnit: 'ha', updatedAt: 30 };

async function createContext(remotePreferences) {
  const context = await createAccountContext({
    accountDocuments: { readPreferences: async () => remotePreferences, writePreferences: vi.fn() },
  });
  await context.preferences.updateState(() => LOCAL);
  return context;
}

test.each([
  ['missing', null],
  ['older', OLDER_REMOTE],
])('writes the profile when it is %s', async (_description, remotePreferences) => {
  const context = await createContext(remotePreferences);

  await syncPreferences(context, TEST_UID);

  expect(context.accountDocuments.writePreferences).toHaveBeenCalledWith(TEST_UID, LOCAL);
});

test('writes nothing when both sides are equal', async () => {
  const context = await createContext(LOCAL);

  await syncPreferences(context, TEST_UID);

  expect(context.accountDocuments.writePreferences).not.toHaveBeenCalled();
});

test('adopts a newer profile', async () => {
  const context = await createContext(NEWER_REMOTE);

  await syncPreferences(context, TEST_UID);

  expect(context.preferences.getState()).toEqual(NEWER_REMOTE);
});

test('ignores the profile of an account that has signed out', async () => {
  const context = await createContext(NEWER_REMOTE);
  await signOut(context);

  await syncPreferences(context, TEST_UID);

  expect(context.preferences.getState()).toEqual(LOCAL);
});
