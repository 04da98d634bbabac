import { cp } from 'node:fs/promises';
import path from 'node:path';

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
