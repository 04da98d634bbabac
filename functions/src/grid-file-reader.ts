import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';

export function createGridFileReader(assetDirectory: string): ReadGridFile {
  // proj4 needs an ArrayBuffer that starts at the file's first byte; a Buffer may be a pool slice.
  return async (fileName) =>
    new Uint8Array(await readFile(path.join(assetDirectory, 'grids', fileName))).buffer;
}
