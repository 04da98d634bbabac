import path from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';

export interface LabelFont {
  /** In points. */
  size: number;
  weight: keyof typeof FONT_FAMILIES;
}

/** Each family is registered from the bundled file of the same name. */
const FONT_FAMILIES = { medium: 'Archivo_500Medium', semiBold: 'Archivo_600SemiBold' };

const measuringContext = createCanvas(1, 1).getContext('2d');
const textWidths = new LRUCache<string, number, { text: string; font: LabelFont }>({
  max: 50_000,
  memoMethod(_key, _staleWidth, { context: { text, font } }) {
    measuringContext.font = formatFont(font);
    return measuringContext.measureText(text).width;
  },
});

/** Cloud Functions has no system fonts. */
export function registerLabelFonts(assetDirectory: string): void {
  for (const family of Object.values(FONT_FAMILIES)) {
    const fontPath = path.join(assetDirectory, 'fonts', `${family}.ttf`);
    if (!GlobalFonts.has(family) && !GlobalFonts.registerFromPath(fontPath, family)) {
      throw new Error(`cannot register the font at fontPath=${fontPath}`);
    }
  }
}

export function formatFont({ size, weight }: LabelFont): string {
  return `${size}px ${FONT_FAMILIES[weight]}`;
}

export function measureTextWidth(text: string, font: LabelFont): number {
  return textWidths.memo(`${font.size}/${font.weight}/${text}`, { context: { text, font } });
}
