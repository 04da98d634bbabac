import { describe, expect, test } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/ui/tokens';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['text', 'textSecondary', 'textHint', 'info', 'success', 'warning', 'danger'];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((role) =>
    ['canvas', 'surface', 'surfaceSunken'].map((background) => [role, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ['onPrimary', 'primary'],
  ['onInfo', 'info'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test('gives all text a contrast of at least 4.5:1', () => {
    const failingPairs = ROLE_PAIRS.filter(
      ([text, background]) => computeContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('gives the border of a control a contrast of at least 3:1', () => {
    expect(computeContrastRatio(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
