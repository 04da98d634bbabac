import type { CoreAdapters } from '@/application/core/core-services';

export type StorageContext = Pick<
  CoreAdapters,
  'keyValueStore' | 'documentFiles' | 'crashReporter' | 'clock' | 'createUuid' | 'readGridFile'
>;

/** Receives the `storage-corrupt` error of a record that is then left out of every result. */
export type ReportCorruption = (recordId: string, error: unknown) => void;
