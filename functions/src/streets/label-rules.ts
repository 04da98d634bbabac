import { clamp } from '@/domain/clamp';
import type { LabelFont } from './label-fonts';
import type { LabelContent } from './label-layout';
import {
  ROAD_KINDS,
  type LandmarkKind,
  type LocalityKind,
  type RoadKind,
  type StreetAttributes,
  type StreetLayer,
} from './street-source';
import type { LabelKind } from './street-style';

/** Returns null for a feature that has no label at `zoom`. */
export type LabelRule<Layer extends StreetLayer> = (
  attributes: StreetAttributes[Layer],
  zoom: number,
) => LabelContent | null;

/** Localities rank from 0 to about 20. */
const FIRST_RANKS = { waterways: 100, roads: 200, landmarks: 300, houseNumbers: 400 };

const LOCALITY_STYLES: Record<LocalityKind, { font: LabelFont; maxZoom: number }> = {
  country: { font: { size: 12, weight: 'semiBold' }, maxZoom: 6 },
  city: { font: { size: 14, weight: 'semiBold' }, maxZoom: 14 },
  town: { font: { size: 12.5, weight: 'semiBold' }, maxZoom: 16 },
  village: { font: { size: 12, weight: 'semiBold' }, maxZoom: 17 },
  district: { font: { size: 10.5, weight: 'semiBold' }, maxZoom: 16 },
};

/** `zoomDelay` is added to the zoom that the data suggests. */
const LANDMARK_STYLES: Record<LandmarkKind, { minZoom: number; zoomDelay: number }> = {
  park: { minZoom: 13, zoomDelay: 2 },
  institution: { minZoom: 15, zoomDelay: 3 },
};

const ROAD_STYLES: Partial<Record<RoadKind, { kind: LabelKind; minZoom: number }>> = {
  motorway: { kind: 'majorRoad', minZoom: 10 },
  primary: { kind: 'majorRoad', minZoom: 13 },
  secondary: { kind: 'road', minZoom: 14 },
  minor: { kind: 'road', minZoom: 15 },
  service: { kind: 'road', minZoom: 17 },
  track: { kind: 'path', minZoom: 16 },
  path: { kind: 'path', minZoom: 18 },
};

const WATERWAY_MIN_ZOOMS = { river: 13, stream: 16 };
export const HOUSE_NUMBER_MIN_ZOOM = 18;
/** Longer values are lists of numbers, or names. */
const MAX_HOUSE_NUMBER_LENGTH = 8;

function getLineFont(zoom: number): LabelFont {
  return { size: clamp(zoom - 5.5, 10.5, 13), weight: 'medium' };
}

export const describeLocality: LabelRule<'localities'> = ({ kind, name, rank, minZoom }, zoom) => {
  const { font, maxZoom } = LOCALITY_STYLES[kind];
  const text = kind === 'country' || kind === 'district' ? name.toUpperCase() : name;
  return zoom >= minZoom && zoom <= maxZoom ? { kind, text, font, rank } : null;
};

export const describeLandmark: LabelRule<'landmarks'> = ({ kind, name, minZoom }, zoom) => {
  const style = LANDMARK_STYLES[kind];
  return zoom >= Math.max(style.minZoom, minZoom + style.zoomDelay)
    ? {
        kind,
        text: name,
        font: { size: 10.5, weight: 'medium' },
        rank: FIRST_RANKS.landmarks + minZoom,
      }
    : null;
};

export const describeHouseNumber: LabelRule<'houseNumbers'> = ({ number }, zoom) => {
  const font: LabelFont = { size: zoom === HOUSE_NUMBER_MIN_ZOOM ? 9 : 11, weight: 'medium' };
  return number.length <= MAX_HOUSE_NUMBER_LENGTH
    ? { kind: 'houseNumber', text: number, font, rank: FIRST_RANKS.houseNumbers }
    : null;
};

export const describeWaterway: LabelRule<'waterways'> = ({ name, isRiver }, zoom) =>
  name && zoom >= (isRiver ? WATERWAY_MIN_ZOOMS.river : WATERWAY_MIN_ZOOMS.stream)
    ? { kind: 'water', text: name, font: getLineFont(zoom), rank: FIRST_RANKS.waterways }
    : null;

export const describeRoad: LabelRule<'roads'> = ({ kind, name, ref }, zoom) => {
  const style = ROAD_STYLES[kind];
  const text = name ?? ref;
  return text && style && zoom >= style.minZoom
    ? {
        kind: style.kind,
        text,
        font: getLineFont(zoom),
        rank: FIRST_RANKS.roads + ROAD_KINDS.indexOf(kind),
      }
    : null;
};
