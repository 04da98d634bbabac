import { expect, test } from 'vitest';
import { createCredentialStorage } from '@/infrastructure/account/credential-storage';
import { FakeSecureStore } from '../../fakes/fake-secure-store';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const OLD_VALUE = 'ż'.repeat(2000);
const NEW_VALUE = 'n'.repeat(2500);
/** Replacing `OLD_VALUE` writes 2 chunks and the manifest, and deletes 3 chunks. */
const REPLACEMENT_STEPS = [0, 1, 2, 3, 4, 5];

async function createFilledStorage() {
  const secureStore = new FakeSecureStore();
  const storage = createCredentialStorage(secureStore);
  await storage.setItem(FIREBASE_KEY, OLD_VALUE);
  return { secureStore, storage };
}

async function interruptReplacement({ secureStore, storage }, writeCount) {
  secureStore.disk.failAfterWrites(writeCount);
  await expect(storage.setItem(FIREBASE_KEY, NEW_VALUE)).rejects.toThrow('injected fault');
  secureStore.disk.clearFault();
}

test("stores a value above SecureStore's size limit under Firebase's key", async () => {
  const { storage } = await createFilledStorage();

  expect(await storage.getItem(FIREBASE_KEY)).toBe(OLD_VALUE);
});

test('separates keys that differ only in a forbidden character', async () => {
  const { storage } = await createFilledStorage();

  expect(await storage.getItem(FIREBASE_KEY.replace(':', '/'))).toBeNull();
});

test('reads a value with a missing chunk as absent', async () => {
  const { secureStore, storage } = await createFilledStorage();
  const [firstChunkKey] = secureStore.items.keys();
  secureStore.items.delete(firstChunkKey);

  expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
});

test.each(REPLACEMENT_STEPS)(
  'keeps a complete value when a replacement stops after %i writes',
  async (writeCount) => {
    const fixture = await createFilledStorage();

    await interruptReplacement(fixture, writeCount);

    expect([OLD_VALUE, NEW_VALUE]).toContain(await fixture.storage.getItem(FIREBASE_KEY));
  },
);

test.each(REPLACEMENT_STEPS)(
  'removes every chunk of a replacement that stopped after %i writes',
  async (writeCount) => {
    const fixture = await createFilledStorage();
    await interruptReplacement(fixture, writeCount);

    await fixture.storage.removeItem(FIREBASE_KEY);

    expect(fixture.secureStore.items.size).toBe(0);
  },
);
