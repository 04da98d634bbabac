import { utf8toString } from '@exodus/bytes/utf8.js';
import { unzipSync } from 'fflate';
import type { CoreAdapters } from '@/application/core/core-services';

type LanguagePack = Awaited<ReturnType<CoreAdapters['loadLanguagePack']>>;

/** Reads an asset that `packLanguages` wrote. */
export function unzipLanguagePack(archive: Uint8Array): LanguagePack {
  return JSON.parse(utf8toString(unzipSync(archive)['pack.json']));
}
