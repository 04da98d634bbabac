import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { buildGazetteer } from '../gazetteer/build-gazetteer';
import { copyFonts } from './copy-fonts';

/** Native modules and the Firebase SDKs, which the deployment installs. */
export const EXTERNAL_PACKAGES = [
  '@julusian/jpeg-turbo',
  '@napi-rs/canvas',
  'firebase-admin',
  'firebase-functions',
  'sharp',
];

/** Writes `index.js`, its source map and the `assets` directory that the functions read. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  const assetDirectory = path.join(outputDirectory, 'assets');
  await cp('assets/grids', path.join(assetDirectory, 'grids'), { recursive: true });
  await copyFonts(assetDirectory);
  await Promise.all([
    buildGazetteer(assetDirectory),
    build({
      entryPoints: [entryPath],
      outfile: path.join(outputDirectory, 'index.js'),
      bundle: true,
      platform: 'node',
      target: 'node20',
      sourcemap: true,
      external: EXTERNAL_PACKAGES,
    }),
  ]);
}
