import { createCanvas } from '@napi-rs/canvas';
import { afterAll, expect, test } from 'vitest';
import { createTransparentPixels } from '../../../functions/src/raster/tile-pixels';
import { drawLabels } from '../../../functions/src/streets/draw-labels';
import { formatFont, registerLabelFonts } from '../../../functions/src/streets/label-fonts';
import { createFontDirectory } from '../../support/functions/street-fixtures';

const { assetDirectory, removeDirectory } = await createFontDirectory();
registerLabelFonts(assetDirectory);
afterAll(removeDirectory);

const SIZE_PX = 256;
const SCALE = 2;
const FONT = { size: 12, weight: 'medium' };
/** Red text on a blue halo, so that each has its own channel. */
const STYLE = { labels: { colors: { road: '#FF0000' }, halo: { color: '#0000FF', opacity: 1 } } };

function readChannel(pixels, channel) {
  return [...pixels].filter((_level, offset) => offset % 4 === channel);
}

function sumLevels(levels) {
  return levels.reduce((sum, level) => sum + level, 0);
}

function drawText(text, { angleRad = 0, center = [64, 64], tileX = 0 } = {}) {
  const pixels = createTransparentPixels(SIZE_PX);
  const drawing = { tile: { x: tileX, y: 0, z: 1 }, scale: SCALE, sizePx: SIZE_PX, style: STYLE };
  drawLabels(pixels, drawing, [
    { content: { kind: 'road', font: FONT }, runs: [{ text, center, angleRad }] },
  ]);
  return { textLevels: readChannel(pixels, 0), alphaLevels: readChannel(pixels, 3) };
}

/** Skia rounds the baseline to a whole unit, so a large font is scaled down. */
function drawTextWithSkia(text, angleRad) {
  const context = createCanvas(SIZE_PX, SIZE_PX).getContext('2d');
  context.translate(SIZE_PX / 2, SIZE_PX / 2);
  context.scale(SCALE / 10, SCALE / 10);
  context.rotate(angleRad);
  context.font = formatFont({ ...FONT, size: 10 * FONT.size });
  context.textAlign = 'center';
  context.fillText(text, 0, 0.33 * 10 * FONT.size);
  return readChannel(context.getImageData(0, 0, SIZE_PX, SIZE_PX).data, 3);
}

test.each([
  ['Guernsey Grove', -1],
  ['AVA Toy Way', 0.3],
  ['Żółć Ångström', 1.5],
])('"%s" at %d rad covers the pixels that Skia covers', (text, angleRad) => {
  const expectedLevels = drawTextWithSkia(text, angleRad);

  const { textLevels } = drawText(text, { angleRad });

  const sharedLevels = textLevels.map((level, index) => Math.min(level, expectedLevels[index]));
  const mergedLevels = textLevels.map((level, index) => Math.max(level, expectedLevels[index]));
  expect(sumLevels(sharedLevels) / sumLevels(mergedLevels)).toBeGreaterThan(0.75);
});

test('the halo lies under every pixel of the text', () => {
  const { textLevels, alphaLevels } = drawText('Guernsey Grove', { angleRad: 0.7 });

  const alphaLevelsUnderText = alphaLevels.filter((_level, index) => textLevels[index] > 0);

  expect(Math.min(...alphaLevelsUnderText)).toBeCloseTo(255, -1);
});

test('two tiles together draw the whole of a label on their shared edge', () => {
  const parts = [0, 1].map((tileX) => drawText('Park Mews', { center: [128, 64], tileX }));

  expect(sumLevels(parts.flatMap(({ textLevels }) => textLevels))).toBe(
    sumLevels(drawText('Park Mews').textLevels),
  );
});

test('a character that the font lacks leaves the other letters drawn', () => {
  expect(sumLevels(drawText('Mews \u200b\u{1F3E0}').textLevels)).toBeGreaterThan(
    0.95 * sumLevels(drawText('Mews').textLevels),
  );
});
