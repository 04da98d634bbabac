import type { KeyValueStore } from '@/application/core/key-value-store';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import { FakeDisk } from './fake-disk';

const ANDROID_VALUE_LIMIT_BYTES = 2 * BYTES_PER_MB;
const ANDROID_TOTAL_LIMIT_BYTES = 6 * BYTES_PER_MB;

/** AsyncStorage with Android's default limits. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  private totalBytes = 0;

  constructor(
    private readonly disk: FakeDisk = new FakeDisk(),
    private readonly totalLimitBytes: number = ANDROID_TOTAL_LIMIT_BYTES,
  ) {}

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.readValue(key));
  }

  async setItem(key: string, value: string): Promise<void> {
    const totalBytes = this.totalBytes - this.getItemBytes(key) + key.length + value.length;
    if (totalBytes > this.totalLimitBytes) {
      throw new AppError(
        'storage-full',
        `totalBytes=${totalBytes} exceeds totalLimitBytes=${this.totalLimitBytes}`,
      );
    }
    this.disk.recordWrite(value.length);
    this.totalBytes = totalBytes;
    this.items.set(key, value);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    // iOS removes the keys one at a time, without a transaction.
    for (const key of keys) {
      this.disk.recordWrite(0);
      this.totalBytes -= this.getItemBytes(key);
      this.items.delete(key);
    }
  }

  async listKeys(prefix: string): Promise<string[]> {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix));
  }

  private readValue(key: string): string | null {
    const value = this.items.get(key) ?? null;
    if (value !== null && value.length > ANDROID_VALUE_LIMIT_BYTES) {
      throw new AppError('storage-failed', `value of key=${key} does not fit a CursorWindow`);
    }
    return value;
  }

  private getItemBytes(key: string): number {
    const value = this.items.get(key);
    return value === undefined ? 0 : key.length + value.length;
  }
}
