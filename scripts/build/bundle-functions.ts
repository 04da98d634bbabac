import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { buildGazetteer } from '../gazetteer/build-gazetteer';

/** Cloud Functions has no fonts, and the emailed plan image has text. */
const PLAN_FONT_PATH =
  'node_modules/@expo-google-fonts/archivo/600SemiBold/Archivo_600SemiBold.ttf';

/** Writes `index.js`, its source map and the `assets` directory that the functions read. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  const assetDirectory = path.join(outputDirectory, 'assets');
  await cp('assets/grids', path.join(assetDirectory, 'grids'), { recursive: true });
  await cp(PLAN_FONT_PATH, path.join(assetDirectory, 'fonts', path.basename(PLAN_FONT_PATH)));
  await Promise.all([
    buildGazetteer(assetDirectory),
    build({
      entryPoints: [entryPath],
      outfile: path.join(outputDirectory, 'index.js'),
      bundle: true,
      platform: 'node',
      target: 'node20',
      sourcemap: true,
      external: ['firebase-admin', 'firebase-functions', 'sharp', '@napi-rs/canvas'],
    }),
  ]);
}
