import type { SecureStore } from '@/infrastructure/account/credential-storage';
import { FakeDisk } from './fake-disk';

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

function checkKey(key: string): void {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(`key must match ${KEY_PATTERN}, got key=${key}`);
  }
}

/** expo-secure-store with its key characters and the value size limit of iOS. */
export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  readonly disk = new FakeDisk();

  async getItemAsync(key: string): Promise<string | null> {
    checkKey(key);
    return this.items.get(key) ?? null;
  }

  async setItemAsync(key: string, value: string): Promise<void> {
    checkKey(key);
    const valueBytes = Buffer.byteLength(value);
    if (valueBytes > MAX_VALUE_BYTES) {
      throw new Error(`valueBytes=${valueBytes} exceeds ${MAX_VALUE_BYTES}`);
    }
    this.disk.recordWrite(valueBytes);
    this.items.set(key, value);
  }

  async deleteItemAsync(key: string): Promise<void> {
    checkKey(key);
    this.disk.recordWrite(0);
    this.items.delete(key);
  }
}
