import path from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';

export interface LabelFont {
  /** In points. */
  size: number;
  weight: keyof typeof FONT_FAMILIES;
}

/** Lengths are in em. */
export interface TextMetrics {
  width: number;
  /** `center` is the distance from the start of the text, with kerning. */
  letters: { letter: string; center: number; width: number }[];
}

/** Each family is registered from the bundled file of the same name. */
const FONT_FAMILIES = { medium: 'Archivo_500Medium', semiBold: 'Archivo_600SemiBold' };
/** Widths are proportional to the font size, so text is measured at this size only. */
const MEASURED_FONT_SIZE = 100;
const MAX_CACHED_TEXT_COUNT = 10_000;

const registeredFamilies = new Set<string>();
const measuringContext = createCanvas(1, 1).getContext('2d');

/** Cloud Functions has no system fonts. */
export function registerLabelFonts(assetDirectory: string): void {
  for (const family of Object.values(FONT_FAMILIES)) {
    const fontPath = path.join(assetDirectory, 'fonts', `${family}.ttf`);
    if (!registeredFamilies.has(family) && !GlobalFonts.registerFromPath(fontPath, family)) {
      throw new Error(`cannot register the font at fontPath=${fontPath}`);
    }
    registeredFamilies.add(family);
  }
}

export function formatFont({ size, weight }: LabelFont): string {
  return `${size}px ${FONT_FAMILIES[weight]}`;
}

function createTextMeasurer(weight: LabelFont['weight']): (text: string) => TextMetrics {
  // The keys are letters and pairs of letters.
  const widths = new LRUCache<string, number>({
    max: MAX_CACHED_TEXT_COUNT,
    memoMethod(text) {
      measuringContext.font = formatFont({ size: MEASURED_FONT_SIZE, weight });
      return measuringContext.measureText(text).width / MEASURED_FONT_SIZE;
    },
  });
  const metrics = new LRUCache<string, TextMetrics>({
    max: MAX_CACHED_TEXT_COUNT,
    memoMethod(text) {
      let end = 0;
      const letters = [...text].map((letter, index, allLetters) => {
        const previous = allLetters[index - 1] ?? '';
        end += widths.memo(previous + letter) - widths.memo(previous);
        return { letter, center: end - widths.memo(letter) / 2, width: widths.memo(letter) };
      });
      return { width: end, letters };
    },
  });
  return (text) => metrics.memo(text);
}

const textMeasurers = {
  medium: createTextMeasurer('medium'),
  semiBold: createTextMeasurer('semiBold'),
};

export function measureText(text: string, { weight }: LabelFont): TextMetrics {
  return textMeasurers[weight](text);
}

/** In points. */
export function measureTextWidth(text: string, font: LabelFont): number {
  return measureText(text, font).width * font.size;
}
