import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import type { AccountAdapters } from '@/application/account/account-services';
import type { CoreAdapters } from '@/application/core/core-services';
import { createAccountAdapters } from '@/infrastructure/account/create-account-adapters';
import { createEmulatorClient } from './create-emulator-client';
import { FakeBilling } from './fake-billing';

// A browser has no SecureStore.
const firebaseClient = createEmulatorClient(
  Platform.OS === 'web' ? browserLocalPersistence : undefined,
);

export async function createDevAccountAdapters(core: CoreAdapters): Promise<AccountAdapters> {
  return { ...createAccountAdapters(firebaseClient), billing: new FakeBilling(core) };
}
