import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { buildGazetteer } from '../gazetteer/build-gazetteer';

/** Cloud Functions has no fonts, and street tiles and the emailed plan image have text. */
const FONT_WEIGHTS = ['500Medium', '600SemiBold'];

export async function copyFonts(assetDirectory: string): Promise<void> {
  for (const weight of FONT_WEIGHTS) {
    const fileName = `Archivo_${weight}.ttf`;
    await cp(
      path.join('node_modules/@expo-google-fonts/archivo', weight, fileName),
      path.join(assetDirectory, 'fonts', fileName),
    );
  }
}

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
      external: [
        '@napi-rs/canvas',
        'firebase-admin',
        'firebase-functions',
        'sharp',
        '@napi-rs/canvas',
      ],
    }),
  ]);
}
