import { AppError } from '@/domain/errors/app-error';

/** The state that a device's key-value store and file stores share: free space and write faults. */
export class FakeDisk {
  availableBytes = 32 * 1024 ** 3;
  writeCount = 0;
  writtenBytes = 0;
  private remainingWriteCount = Infinity;

  /** Lets `writeCount` more writes or deletions succeed and fails the rest, as a killed process does. */
  failAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  clearFault(): void {
    this.remainingWriteCount = Infinity;
  }

  recordWrite(sizeBytes: number): void {
    if (this.remainingWriteCount <= 0) {
      throw new AppError('storage-failed', `injected fault after writeCount=${this.writeCount}`);
    }
    if (sizeBytes > this.availableBytes) {
      throw new AppError(
        'storage-full',
        `sizeBytes=${sizeBytes} exceeds availableBytes=${this.availableBytes}`,
      );
    }
    this.remainingWriteCount -= 1;
    this.availableBytes -= sizeBytes;
    this.writeCount += 1;
    this.writtenBytes += sizeBytes;
  }
}
