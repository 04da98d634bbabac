import { statSync } from 'node:fs';
import path from 'node:path';
import { COUNTRIES_BY_GEONAMES_CODE } from './read-geonames-dump';

const DOWNLOAD_URL = 'https://download.geonames.org/export/dump/';

function hasDump(dumpDirectory: string, geonamesCode: string): boolean {
  const stats = statSync(path.join(dumpDirectory, `${geonamesCode}.txt`), {
    throwIfNoEntry: false,
  });
  return stats !== undefined && stats.size > 0;
}

/** Throws with instructions unless `dumpDirectory` has the dump of every supported territory. */
export function assertCompleteDumps(dumpDirectory: string | undefined): void {
  const missingCodes = [...COUNTRIES_BY_GEONAMES_CODE.keys()].filter(
    (geonamesCode) => !dumpDirectory || !hasDump(dumpDirectory, geonamesCode),
  );
  if (missingCodes.length > 0) {
    throw new Error(
      [
        `GEONAMES_DIRECTORY=${dumpDirectory ?? ''} lacks GeoNames country dumps, without which search misses most villages.`,
        `1. From ${DOWNLOAD_URL} download ${missingCodes.map((code) => `${code}.zip`).join(' ')}`,
        '2. Unzip all dumps into one directory.',
        '3. Deploy again with GEONAMES_DIRECTORY=<directory>.',
      ].join('\n'),
    );
  }
}
