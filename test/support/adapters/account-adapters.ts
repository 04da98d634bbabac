import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createAccountAdapters } from '@/infrastructure/account/create-account-adapters';
import { createCredentialStorage } from '@/infrastructure/account/credential-storage';
import { createEmulatorClient } from '../../../dev/account/create-emulator-client';
import { FakeBilling } from '../../../dev/account/fake-billing';
import { FakeSecureStore } from '../../fakes/fake-secure-store';

// Firestore logs an error for each request of an offline device.
setLogLevel('silent');

/** Fakes whose state outlasts an app restart. */
export function createTestAccountFakes(core) {
  return { secureStore: new FakeSecureStore(), billing: new FakeBilling(core) };
}

/** Adapters that each app launch constructs again: the real Firebase SDK on the emulators. */
export async function createTestAccountAdapters({ secureStore, billing }, shutdownSignal) {
  const client = createEmulatorClient(
    getReactNativePersistence(createCredentialStorage(secureStore)),
  );
  shutdownSignal.addEventListener('abort', () => deleteApp(client.auth.app));
  return { ...createAccountAdapters(client), billing };
}
