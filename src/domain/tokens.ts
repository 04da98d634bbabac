// Every colour of the app, its documents and its tiles. They are in the domain layer because the
// functions draw with them too. Screens import them through src/ui/tokens.ts.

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
  parcelOutline: '#FFF3D6',
  /** Stands for imagery behind a legend's samples. */
  legendGround: '#66784A',
  invalid: '#E5281B',
  noFill: 'rgba(0, 0, 0, 0)',
  scrim: 'rgba(17, 20, 43, 0.72)',
  streetMapBackground: '#F4F2ED',
} as const;

export const PLAN_EDGE_COLOR = '#D92D20';

export const SHADOW_COLOR = 'rgba(13, 15, 56, 0.25)';

/** Paul Tol's medium-contrast scheme, which colour-blind readers and a grey print tell apart. */
export const LOT_COLORS = ['#004488', '#EECC66', '#994455', '#6699CC', '#997700', '#EE99AA'];

export const OVERLAY_COLORS = {
  woodland: '#12C26A',
  protectedArea: '#E85BD0',
  higherFloodRisk: '#4338F2',
  lowerFloodRisk: '#A5B4FF',
  water: '#14A9F5',
  minorContour: '#FFD9A8',
  majorContour: '#FF9838',
  litSlope: '#FFF8E1',
  shadedSlope: '#0B1026',
} as const;

/** The cut faces of the 3D relief. */
export const RELIEF_WALL_COLORS = { northSouth: '#7A6248', eastWest: '#5E4A36' } as const;

export const BRAND_COLORS = {
  background: LIGHT_COLORS.primary,
  parcel: '#262A7A',
  stoneTop: '#FFFFFF',
  stoneLitFace: '#DDE1F7',
  stoneShadedFace: '#9FA7DC',
} as const;

/** The surroundings on a plan. Only parcel lines are a dark grey. */
export const PLAN_CONTEXT_COLORS = {
  waterAreas: '#C9E2F5',
  waterways: '#A9CFEE',
  tracks: '#CDBB94',
  serviceRoads: '#F4EDD9',
  minorRoads: '#EFE2BE',
  majorRoads: '#F2CF86',
  railways: '#A9A4B8',
  buildings: '#DDD8D3',
  parcelLines: '#777777',
} as const;

/** The "Map" base map. */
export const STREET_MAP_COLORS = {
  /** In paint order. */
  landCover: {
    'built-up': '#ECEAE6',
    farmland: '#F0F2E5',
    grounds: '#F0EBDF',
    sand: '#F4EDD8',
    grass: '#DFECD3',
    wood: '#CFE3C5',
  },
  water: '#B3D6EC',
  buildings: { color: '#E4DFD6', outlineColor: '#CFC9BE' },
  roads: {
    motorway: '#EDC37C',
    primary: '#F1DAA2',
    secondary: '#C5C8CF',
    minor: '#D3D5DA',
    service: '#D3D5DA',
    track: '#C9BBA3',
    path: '#C3C7B8',
    rail: '#B4B6BE',
  },
  border: '#9A94AC',
  labels: {
    country: '#5F5A75',
    city: '#23273A',
    town: '#33384C',
    village: '#41465A',
    district: '#62677A',
    park: '#3F7040',
    institution: '#766A57',
    majorRoad: '#3D4254',
    road: '#4E5364',
    path: '#62675C',
    water: '#2F6690',
    houseNumber: '#5F5B54',
  },
  halo: { color: '#FFFFFF', opacity: 0.92 },
  parcelOutline: '#B93A0B',
} as const;

/** The streets and names of the "Hybrid" base map. */
export const HYBRID_COLORS = {
  buildings: { color: 'rgba(184, 216, 248, 0.28)', outlineColor: 'rgba(184, 216, 248, 0.75)' },
  roads: {
    motorway: '#FFCB7A',
    primary: '#FFE6A8',
    secondary: '#FFFFFF',
    minor: '#FFFFFF',
    service: '#FFFFFF',
    track: '#F3E3C8',
    path: '#D5DCCF',
    rail: '#B8BECC',
  },
  border: 'rgba(255, 255, 255, 0.8)',
  labels: {
    country: '#FFFFFF',
    city: '#FFFFFF',
    town: '#FFFFFF',
    village: '#FFFFFF',
    district: '#E9EDF5',
    park: '#C9F2BC',
    institution: '#E9EDF5',
    majorRoad: '#FFF1CC',
    road: '#FFFFFF',
    path: '#E9EDF5',
    water: '#BFE3FF',
    houseNumber: '#FFFFFF',
  },
  halo: { color: '#0E1120', opacity: 0.85 },
} as const;

/** The land and sea that are drawn where imagery has no tiles. */
export const OVERVIEW_COLORS = {
  land: '#56683F',
  /** In paint order. */
  landCover: {
    farmland: '#687347',
    grass: '#546A3D',
    sand: '#9C8F6C',
    wood: '#364E31',
    'built-up': '#74756C',
  },
  water: '#16334F',
} as const;
