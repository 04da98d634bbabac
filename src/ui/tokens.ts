export const LIGHT_COLORS = {
  canvas: '#F7F9FC',
  surface: '#FFFFFF',
  surfaceSunken: '#EEF2F7',
  border: '#D9E0EA',
  controlBorder: '#7F8A9D',
  text: '#171A2B',
  textSecondary: '#465064',
  textHint: '#5D677B',
  primary: '#15174C',
  onPrimary: '#FFFFFF',
  info: '#1257DE',
  infoTint: '#EAF1FF',
  onInfo: '#FFFFFF',
  success: '#076E39',
  successTint: '#E8F7EF',
  warning: '#9E3E06',
  warningTint: '#FDF3E2',
  danger: '#B42318',
  dangerTint: '#FCF0EE',
};
export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  canvas: '#0E1120',
  surface: '#181C2E',
  surfaceSunken: '#23283D',
  border: '#30364D',
  controlBorder: '#7B84A0',
  text: '#EEF1F7',
  textSecondary: '#C3CAD9',
  textHint: '#A0A9BD',
  primary: '#B7BDFF',
  onPrimary: '#0D0F38',
  info: '#8AB4FF',
  infoTint: '#1A2947',
  onInfo: '#0A1733',
  success: '#72D39C',
  successTint: '#142D22',
  warning: '#F0B866',
  warningTint: '#332815',
  danger: '#FF968C',
  dangerTint: '#391D1E',
};

/** Colours drawn over imagery. They are the same in both themes. */
export const MAP_COLORS = {
  background: '#39443A',
  selection: '#FFD60A',
  selectionFill: 'rgba(255, 214, 10, 0.14)',
  casing: '#11142B',
  saved: '#FFFFFF',
  savedFill: 'rgba(255, 255, 255, 0.12)',
  drawing: '#5CD6FF',
  drawingFill: 'rgba(92, 214, 255, 0.16)',
  highlight: '#155EEF',
  accuracyFill: 'rgba(21, 94, 239, 0.18)',
  label: '#FFFFFF',
} as const;

export const PLAN_EDGE_COLOR = '#D92D20';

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
export const FLOATING_SHADOW = '0 2px 8px rgba(13, 15, 56, 0.25)';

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
