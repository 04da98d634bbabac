import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Clock } from '@/domain/clock';
import type { Guide } from '@/domain/guide/guide';
import type { Language } from '@/domain/language';
import type { Preferences } from '@/domain/preferences';
import type { LanguagePack } from '@/i18n/language-pack';
import type { ApiClient } from './api-client';
import type { DeviceSettings } from './device-settings';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { PersistedStore, ReadonlyStore } from './persisted-store';

export interface DeviceLocale {
  languageTags: string[];
  regionCode: string | null;
}

export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  /** Measured on the picker's copy. */
  sizeBytes: number;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, which on iOS includes cancellation. */
  shareFile(uri: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Ports that several features use. */
export interface CoreAdapters {
  /** Base URL of the `api` function, without a trailing slash. */
  apiBaseUrl: string;
  clock: Clock;
  createUuid(): string;
  keyValueStore: KeyValueStore;
  /** Durable files. */
  documentFiles: FileStore;
  /** Files that the operating system may evict, such as exports. */
  cacheFiles: FileStore;
  readGridFile(fileName: string): Promise<ArrayBuffer>;
  loadLanguagePack(language: Language): Promise<LanguagePack>;
  network: ReadonlyStore<{ isOnline: boolean }>;
  appState: ReadonlyStore<{ isForeground: boolean }>;
  deviceLocale: DeviceLocale;
  clipboard: { copyText(text: string): Promise<void> };
  linking: { openUrl(url: string): Promise<void>; openSettings(): Promise<void> };
  shareSheet: ShareSheet;
  /** Resolves to null when the user cancels. */
  filePicker: { pickFile(): Promise<PickedFile | null> };
  showErrorToast(message: string): void;
  crashReporter: { reportError(error: unknown): void };
}

export interface CoreServices extends CoreAdapters {
  api: ApiClient;
  installationId: string;
  queryClient: QueryClient;
  i18n: I18n;
  /** In the active language. */
  guide: ReadonlyStore<Guide>;
  preferences: PersistedStore<Preferences>;
  deviceSettings: PersistedStore<DeviceSettings>;
  /** Aborted when the app root unmounts. Timers, subscriptions and queues stop on it. */
  shutdownSignal: AbortSignal;
}
