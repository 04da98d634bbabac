import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '@/domain/clock';
import type { HostQueue } from './upstream/host-queue';

export type Environment = Record<string, string | undefined>;

export interface Logger {
  warn(message: string, ...values: unknown[]): void;
  error(message: string, ...values: unknown[]): void;
}

/** What every adapter is constructed from. Each adapter validates its own `environment` keys. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  logger: Logger;
  environment: Environment;
  /** By host name. The adapters share them, because several request the same hosts. */
  hostQueues: Map<string, HostQueue>;
  /** Absolute path of the directory that contains `grids/` and the other bundled data. */
  assetDirectory: string;
  readGridFile(fileName: string): Promise<ArrayBuffer>;
}
