import { clamp } from '@/domain/clamp';
import type { Position } from '@/domain/geometry/geometry-types';
import { joinLines } from './join-lines';
import type { LabelFont } from './label-fonts';
import {
  layOutLineLabel,
  layOutPointLabel,
  measureLine,
  type LabelShape,
  type LabelText,
} from './label-layout';
import {
  ROAD_KINDS,
  type LandmarkKind,
  type LocalityKind,
  type RoadKind,
  type StreetTile,
} from './street-source';
import type { LabelKind } from './street-style';

/** One zoom of the map. Its plane is in points from the north-west corner of the world. */
export interface MapLevel {
  zoom: number;
  /** The width of a map tile in points. */
  tileWidth: number;
}

export interface LabelCandidate extends LabelText {
  /** Of two labels that collide, the one with the lower rank stays. */
  rank: number;
  /** The possible shapes, best first. They are laid out only until one fits. */
  alternatives: (() => LabelShape | null)[];
}

interface NamedLines extends LabelText {
  rank: number;
  lines: Position[][];
}

type Projection = (position: Position) => Position;

const HOUSE_NUMBER_MIN_ZOOM = 18;
/** Longer values are lists of numbers or names. */
const MAX_HOUSE_NUMBER_LENGTH = 8;
const NAME_MARGIN = 6;
const HOUSE_NUMBER_MARGIN = 0.5;
const LINE_LABEL_SPACING = 280;
/** Fractions of a stretch of line, in order of preference. */
const LINE_LABEL_POSITIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
/** Localities rank from 0 to about 20. */
const FIRST_RANKS = { water: 100, roads: 200, landmarks: 300, houseNumbers: 400 };

const LOCALITY_STYLES: Record<LocalityKind, { font: LabelFont; maxZoom: number }> = {
  country: { font: { size: 12, weight: 'semiBold' }, maxZoom: 6 },
  city: { font: { size: 14, weight: 'semiBold' }, maxZoom: 14 },
  town: { font: { size: 12.5, weight: 'semiBold' }, maxZoom: 16 },
  village: { font: { size: 12, weight: 'semiBold' }, maxZoom: 17 },
  district: { font: { size: 10.5, weight: 'semiBold' }, maxZoom: 16 },
};

/** `zoomDelay` is added to the zoom that the data suggests. */
const LANDMARK_STYLES: Record<LandmarkKind, { minZoom: number; zoomDelay: number }> = {
  station: { minZoom: 15, zoomDelay: 1 },
  park: { minZoom: 13, zoomDelay: 2 },
  institution: { minZoom: 15, zoomDelay: 3 },
};
const LANDMARK_FONT: LabelFont = { size: 10.5, weight: 'medium' };

const ROAD_LABEL_STYLES: Partial<Record<RoadKind, { kind: LabelKind; minZoom: number }>> = {
  motorway: { kind: 'majorRoad', minZoom: 10 },
  primary: { kind: 'majorRoad', minZoom: 13 },
  secondary: { kind: 'road', minZoom: 14 },
  minor: { kind: 'road', minZoom: 15 },
  service: { kind: 'road', minZoom: 17 },
  track: { kind: 'path', minZoom: 16 },
  path: { kind: 'path', minZoom: 18 },
};

function createPointCandidate(
  labelText: LabelText,
  rank: number,
  anchor: Position,
): LabelCandidate {
  const margin = labelText.kind === 'houseNumber' ? HOUSE_NUMBER_MARGIN : NAME_MARGIN;
  return { ...labelText, rank, alternatives: [() => layOutPointLabel(labelText, anchor, margin)] };
}

function listLocalityCandidates(
  { tile, listFeatures }: StreetTile,
  zoom: number,
  project: Projection,
): LabelCandidate[] {
  return listFeatures('localities').flatMap(({ attributes, box: [x, y] }) => {
    const { kind, name, rank, minZoom } = attributes;
    const { font, maxZoom } = LOCALITY_STYLES[kind];
    if (zoom > maxZoom || tile.z + 1 < minZoom) {
      return [];
    }
    const isArea = kind === 'country' || kind === 'district';
    const labelText = { kind, font, text: isArea ? name.toUpperCase() : name };
    return createPointCandidate(labelText, rank, project([x, y]));
  });
}

function listLandmarkCandidates(
  { listFeatures }: StreetTile,
  zoom: number,
  project: Projection,
): LabelCandidate[] {
  return listFeatures('landmarks').flatMap(
    ({ attributes: { kind, name, minZoom }, box: [x, y] }) => {
      const style = LANDMARK_STYLES[kind];
      if (zoom < Math.max(style.minZoom, minZoom + style.zoomDelay)) {
        return [];
      }
      const labelText = { kind, font: LANDMARK_FONT, text: name };
      return createPointCandidate(labelText, FIRST_RANKS.landmarks + minZoom, project([x, y]));
    },
  );
}

function listHouseNumberCandidates(
  { listFeatures }: StreetTile,
  zoom: number,
  project: Projection,
): LabelCandidate[] {
  if (zoom < HOUSE_NUMBER_MIN_ZOOM) {
    return [];
  }
  const font: LabelFont = { size: zoom === HOUSE_NUMBER_MIN_ZOOM ? 9 : 11, weight: 'medium' };
  return listFeatures('houseNumbers')
    .filter(({ attributes }) => attributes.number.length <= MAX_HOUSE_NUMBER_LENGTH)
    .map(({ attributes, box: [x, y] }) => {
      const labelText: LabelText = { kind: 'houseNumber', font, text: attributes.number };
      return createPointCandidate(labelText, FIRST_RANKS.houseNumbers, project([x, y]));
    });
}

/** One entry for each name, with all the lines that have it. */
function listNamedLines({ listFeatures }: StreetTile, zoom: number): NamedLines[] {
  const font: LabelFont = { size: clamp(zoom - 5.5, 10.5, 13), weight: 'medium' };
  const entries = new Map<string, NamedLines>();
  function addLines(kind: LabelKind, text: string, rank: number, lines: Position[][]): void {
    const key = `${kind}/${text}`;
    const entry = entries.get(key) ?? { kind, text, font, rank, lines: [] };
    entry.lines.push(...lines);
    entries.set(key, entry);
  }
  for (const { attributes, decodePaths } of listFeatures('waterways')) {
    if (attributes.name && zoom >= (attributes.isRiver ? 13 : 16)) {
      addLines('water', attributes.name, FIRST_RANKS.water, decodePaths());
    }
  }
  for (const { attributes, decodePaths } of listFeatures('roads')) {
    const style = ROAD_LABEL_STYLES[attributes.kind];
    const text = attributes.name ?? attributes.ref;
    if (text && style && zoom >= style.minZoom) {
      const rank = FIRST_RANKS.roads + ROAD_KINDS.indexOf(attributes.kind);
      addLines(style.kind, text, rank, decodePaths());
    }
  }
  return [...entries.values()];
}

/** A long line is divided into stretches, each with one label. */
function listLineCandidates(
  { lines, ...label }: NamedLines,
  project: Projection,
): LabelCandidate[] {
  return joinLines(lines)
    .map((line) => measureLine(line.map(project)))
    .sort((first, second) => second.length - first.length)
    .flatMap((line) => {
      const stretchCount = Math.max(1, Math.round(line.length / LINE_LABEL_SPACING));
      const stretchLength = line.length / stretchCount;
      return Array.from({ length: stretchCount }, (_value, stretchIndex) => ({
        ...label,
        alternatives: LINE_LABEL_POSITIONS.map(
          (fraction) => () =>
            layOutLineLabel(label, line, (stretchIndex + fraction) * stretchLength),
        ),
      }));
    });
}

/** The labels that `streetTile` could show at `level`, in order of rank. */
export function listLabelCandidates(streetTile: StreetTile, level: MapLevel): LabelCandidate[] {
  const { zoom, tileWidth } = level;
  const { x: column, y: row, z: dataZoom } = streetTile.tile;
  const width = tileWidth * 2 ** (zoom - dataZoom);
  const project: Projection = ([x, y]) => [(column + x) * width, (row + y) * width];
  return [
    ...listLocalityCandidates(streetTile, zoom, project),
    ...listNamedLines(streetTile, zoom).flatMap((entry) => listLineCandidates(entry, project)),
    ...listLandmarkCandidates(streetTile, zoom, project),
    ...listHouseNumberCandidates(streetTile, zoom, project),
  ].sort((first, second) => first.rank - second.rank);
}
