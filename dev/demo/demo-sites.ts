import type { GridReference } from '@/domain/geodesy/grids';
import type { MultiPolygon, Position, Ring } from '@/domain/geometry/geometry-types';
import { layOutBritishSite } from './british-layout';
import { layOutFrenchSite } from './french-layout';
import type { Address, LandCoverKind, SiteLayout, Street } from './site-layout';
import { warpLine, warpPosition, warpRing } from './warp-layout';

export interface DemoTitle {
  inspireId: string;
  dataDate: string;
  geometry: MultiPolygon;
}

export interface LandCoverArea {
  kind: LandCoverKind;
  ring: Ring;
}

/** All coordinates are in the grid `epsgCode`. */
export interface DemoSite extends GridReference {
  titles: DemoTitle[];
  /** In paint order. */
  landCover: LandCoverArea[];
  streets: Street[];
  addresses: Address[];
}

const DATA_DATE = '2024-03-18';
/** A longer vertex list traces a curve, which no other parcel meets. */
const MAX_JUNCTIONS_PER_PLOT = 12;

function buildSite(
  { parcels, features, streets = [], addresses = [] }: SiteLayout,
  origin: Position,
  formatInspireId: (index: number) => string,
): Omit<DemoSite, keyof GridReference> {
  const junctions = parcels.flatMap(({ vertices }) => vertices.slice(0, MAX_JUNCTIONS_PER_PLOT));
  const createRing = (vertices: Position[]): Ring => warpRing(vertices, junctions, origin);
  const landCover = [...parcels, ...features].map(({ kind, vertices }) => ({
    kind,
    ring: createRing(vertices),
  }));
  const titles = parcels.map(({ inspireId, holes = [] }, index): DemoTitle => ({
    inspireId: inspireId ?? formatInspireId(index),
    dataDate: DATA_DATE,
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[landCover[index].ring, ...holes.map(createRing)]],
    },
  }));
  return {
    titles,
    landCover,
    streets: streets.map((street) => ({ ...street, line: warpLine(street.line, origin) })),
    addresses: addresses.map((address) => ({
      ...address,
      position: warpPosition(address.position, origin),
    })),
  };
}

export function buildBritishSite(): DemoSite {
  const formatInspireId = (index: number): string => String(90_410_100 + index * 7);
  const site = buildSite(layOutBritishSite(), [409_000, 212_500], formatInspireId);
  return { countryCode: 'GB', epsgCode: 27700, ...site };
}

export function buildFrenchSite(): DemoSite {
  const formatInspireId = (index: number): string =>
    `41999000ZA${String(index + 1).padStart(4, '0')}`;
  const site = buildSite(layOutFrenchSite(), [575_000, 6_740_000], formatInspireId);
  return { countryCode: 'FR', epsgCode: 2154, ...site };
}
