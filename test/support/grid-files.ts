import { readFile } from 'node:fs/promises';

export async function readGridFile(fileName) {
  return new Uint8Array(await readFile(`assets/grids/${fileName}`)).buffer;
}
