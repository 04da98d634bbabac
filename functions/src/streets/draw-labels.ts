// Skia rasterises a letter and its halo again for every angle, which takes longer than all other
// drawing. So each letter is rasterised once, upright, and its mask is rotated onto the pixels.
import { getPixelWords, packColor, type PremultipliedPixels } from '../raster/tile-pixels';
import { blendMask, type Placement } from './blend-mask';
import { getGlyphLookup, type Glyph } from './glyph-masks';
import { measureText } from './label-fonts';
import type { Label } from './label-layout';
import type { StreetDrawing } from './street-style';

function placeGlyphs(
  { content: { font }, runs }: Label,
  { tile, scale, sizePx }: StreetDrawing,
): { glyph: Glyph; placement: Placement }[] {
  const getGlyph = getGlyphLookup(font, scale);
  const placedGlyphs = [];
  for (const { text, center, angleRad } of runs) {
    const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
    const { width, letters } = measureText(text, font);
    for (const { letter, center: letterCenter } of letters) {
      const distance = (letterCenter - width / 2) * font.size;
      const x = (center[0] + distance * cosine) * scale - tile.x * sizePx;
      const y = (center[1] + distance * sine) * scale - tile.y * sizePx;
      placedGlyphs.push({ glyph: getGlyph(letter), placement: { x, y, cosine, sine } });
    }
  }
  return placedGlyphs;
}

export function drawLabels(
  pixels: PremultipliedPixels,
  drawing: StreetDrawing,
  labels: Label[],
): void {
  if (!drawing.style.labels) {
    return;
  }
  const { colors, halo } = drawing.style.labels;
  const haloColor = packColor(halo.color);
  const words = getPixelWords(pixels);
  for (const label of labels) {
    const placedGlyphs = placeGlyphs(label, drawing);
    const color = packColor(colors[label.content.kind]);
    // The halo of one letter must not cover the letter before it.
    for (const { glyph, placement } of placedGlyphs) {
      blendMask(words, glyph.halo, placement, haloColor, halo.opacity);
    }
    for (const { glyph, placement } of placedGlyphs) {
      blendMask(words, glyph.fill, placement, color, 1);
    }
  }
}
