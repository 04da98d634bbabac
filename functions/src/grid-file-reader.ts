import { readFile } from 'node:fs/promises';
import path from 'node:path';

export function createGridFileReader(
  assetDirectory: string,
): (fileName: string) => Promise<ArrayBuffer> {
  // proj4 needs an ArrayBuffer that starts at the file's first byte; a Buffer may be a pool slice.
  return async (fileName) =>
    new Uint8Array(await readFile(path.join(assetDirectory, 'grids', fileName))).buffer;
}
