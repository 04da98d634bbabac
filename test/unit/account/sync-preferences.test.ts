import { expect, test, vi } from 'vitest';
import { signOut } from '@/application/account/sign-in';
import { syncPreferences } from '@/application/account/sync-preferences';
import { applyPreferenceChanges } from '@/domain/preferences';
import { createAccountContext, TEST_UID } from '../../support/account-context';

const LOCAL = {
  language: 'en',
  defaultCountry: 'GB',
  lengthUnit: 'm',
  areaUnit: 'ac',
  coordDisplay: 'national',
  updatedAt: 20,
};
const OLDER_PROFILE = { ...LOCAL, areaUnit: 'm2', updatedAt: 10 };
const NEWER_PROFILE = { ...LOCAL, areaUnit: 'ha', updatedAt: 30 };

async function createContext(initialProfile) {
  let profile = initialProfile;
  const context = await createAccountContext({
    accountDocuments: {
      readPreferences: async () => profile,
      writePreferences: vi.fn(async (_uid, changes) => {
        profile = { ...profile, ...changes };
      }),
    },
  });
  await context.preferences.updateState(() => LOCAL);
  return context;
}

function changePreferences({ preferences }, changes, now = 25) {
  return preferences.updateState((state) => applyPreferenceChanges(state, changes, now));
}

test('creates a missing profile without the fields of the device', async () => {
  const context = await createContext(null);
  await changePreferences(context, { lengthUnit: 'ft' });

  await syncPreferences(context, TEST_UID);

  expect(await context.accountDocuments.readPreferences()).toEqual({
    ...LOCAL,
    lengthUnit: 'ft',
    updatedAt: 25,
  });
});

test('sends a change that version 1.0 stored', async () => {
  const context = await createContext(OLDER_PROFILE);

  await syncPreferences(context, TEST_UID);

  expect(await context.accountDocuments.readPreferences()).toEqual(LOCAL);
});

test.each([
  ['before', 25],
  ['after', 40],
])('merges a change made %s a change of another field elsewhere', async (_order, changedAt) => {
  const context = await createContext(NEWER_PROFILE);
  await changePreferences(context, { lengthUnit: 'ft' }, changedAt);

  await syncPreferences(context, TEST_UID);

  const expectedUnits = { lengthUnit: 'ft', areaUnit: 'ha' };
  expect(await context.accountDocuments.readPreferences()).toMatchObject(expectedUnits);
  expect(context.preferences.getState()).toMatchObject(expectedUnits);
});

test('keeps a change that is made during the write', async () => {
  const context = await createContext(LOCAL);
  await changePreferences(context, { lengthUnit: 'ft' });
  context.accountDocuments.writePreferences.mockImplementationOnce(() =>
    changePreferences(context, { language: 'cy' }),
  );

  await syncPreferences(context, TEST_UID);

  expect(context.preferences.getState().language).toBe('cy');
});

test('sends a change once', async () => {
  const context = await createContext(LOCAL);
  await changePreferences(context, { lengthUnit: 'ft' });

  await syncPreferences(context, TEST_UID);
  await syncPreferences(context, TEST_UID);

  expect(context.accountDocuments.writePreferences).toHaveBeenCalledOnce();
});

test('adopts a newer profile', async () => {
  const context = await createContext(NEWER_PROFILE);

  await syncPreferences(context, TEST_UID);

  expect(context.preferences.getState()).toEqual(NEWER_PROFILE);
});

test('ignores the profile of an account that has signed out', async () => {
  const context = await createContext(NEWER_PROFILE);
  await signOut(context);

  await syncPreferences(context, TEST_UID);

  expect(context.preferences.getState()).toEqual(LOCAL);
});
