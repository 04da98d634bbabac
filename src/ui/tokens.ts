import { SHADOW_COLOR, type ColorRole } from '@/domain/tokens';

export * from '@/domain/tokens';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 20, xl: 28 } as const;
export const RADII = { input: 8, button: 12, card: 16, full: 999 } as const;
export const SIZES = {
  touchTarget: 48,
  fieldButton: 64,
  tabBar: 64,
  icon: 22,
  contentWidth: 720,
} as const;
export const ICON_STROKE_WIDTH = 1.8;
export const PRESSED_OPACITY = 0.7;
export const FLOATING_SHADOW = `0 2px 8px ${SHADOW_COLOR}`;

export type FontWeight = '400' | '500' | '600' | '700';

interface TypeStep {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

export const TYPE_SCALE = {
  fieldReadout: { fontSize: 60, lineHeight: 66, weight: '700' },
  page: { fontSize: 26, lineHeight: 32, weight: '700' },
  readout: { fontSize: 20, lineHeight: 25, weight: '700' },
  section: { fontSize: 17, lineHeight: 22, weight: '600' },
  strong: { fontSize: 15, lineHeight: 20, weight: '600' },
  body: { fontSize: 15, lineHeight: 21, weight: '400' },
  secondary: { fontSize: 13, lineHeight: 18, weight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, weight: '600' },
  metadata: { fontSize: 12, lineHeight: 16, weight: '500' },
  label: { fontSize: 11, lineHeight: 14, weight: '600' },
} as const satisfies Record<string, TypeStep>;
export type TextVariant = keyof typeof TYPE_SCALE;

/** The text and background roles of each status. */
export const TONES = {
  neutral: { color: 'textSecondary', tint: 'surfaceSunken' },
  info: { color: 'info', tint: 'infoTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { color: ColorRole; tint: ColorRole }>;
export type Tone = keyof typeof TONES;
