import type { CountryCode } from '../../src/domain/country/country-code';
import {
  createDrawingDraft,
  type DrawingInput,
} from '../../src/domain/drawing/create-drawing-draft';
import { createOutline } from '../../src/domain/geodesy/create-outline';
import { loadGridConverter } from '../../src/domain/geodesy/grid-converter';
import type { LatLon, Position } from '../../src/domain/geometry/geometry-types';
import { measureOutline } from '../../src/domain/geometry/measure-outline';
import type { Parcel } from '../../src/domain/parcel/parcel';
import type { Drawing, ItemDraft } from '../../src/domain/project/entities';
import { readGridFile } from './grid-files';

/** An unclosed counter-clockwise ring that starts at its south-west corner. */
export function createRectangle(
  west: number,
  south: number,
  widthM: number,
  heightM = widthM,
): Position[] {
  return [
    [west, south],
    [west + widthM, south],
    [west + widthM, south + heightM],
    [west, south + heightM],
  ];
}

/** A 100 m square in EPSG:27700. As a parcel, its corners 1 to 4 are NW, NE, SE and SW. */
export const SQUARE_S = createRectangle(530_000, 180_000, 100);

/** Divides each side of an unclosed ring into `divisionCount` equal sides. */
export function densifyRing(ring: Position[], divisionCount: number): Position[] {
  return ring.flatMap(([fromX, fromY], index) => {
    const [toX, toY] = ring[(index + 1) % ring.length];
    return Array.from({ length: divisionCount }, (_value, step): Position => [
      fromX + ((toX - fromX) * step) / divisionCount,
      fromY + ((toY - fromY) * step) / divisionCount,
    ]);
  });
}

export async function convertGridPositions(
  positions: Position[],
  countryCode: CountryCode = 'GB',
  epsgCode = 27700,
): Promise<LatLon[]> {
  const converter = await loadGridConverter(countryCode, epsgCode, readGridFile);
  return positions.map(([easting, northing]) => converter.convertToWgs84({ easting, northing }));
}

interface TestParcelOptions extends Partial<Parcel> {
  /** The exterior ring in `sourceEpsgCode`. Defaults to `SQUARE_S`. */
  ring?: Position[];
  holes?: Position[][];
  /** Replaces `ring` and `holes` for a multipolygon. */
  parts?: Position[][][];
  /** Defaults to 27700. */
  sourceEpsgCode?: number;
}

export async function createTestParcel({
  ring = SQUARE_S,
  holes = [],
  parts = [[ring, ...holes]],
  countryCode = 'GB',
  sourceEpsgCode = 27700,
  ...overrides
}: TestParcelOptions = {}): Promise<Parcel> {
  const outline = await createOutline(
    { countryCode, sourceEpsgCode, geometry: { type: 'MultiPolygon', coordinates: parts } },
    readGridFile,
  );
  return {
    countryCode,
    inspireId: '10000001',
    ...outline,
    ...measureOutline(outline),
    neighbourStatus: 'complete',
    neighbourIds: [],
    overlappingIds: [],
    relatedParcels: [],
    sourceId: 'gb-hmlr',
    fetchedAt: Date.UTC(2026, 5, 1),
    ...overrides,
  };
}

/** A closed measurement of `ring` (EPSG:27700, `SQUARE_S` by default), unless overridden. */
export async function createTestDrawingDraft({
  ring = SQUARE_S,
  ...overrides
}: Partial<DrawingInput> & { ring?: Position[] } = {}): Promise<ItemDraft<Drawing>> {
  const points = await convertGridPositions(ring);
  return createDrawingDraft(
    { kind: 'measure', name: 'Paddock', points, closed: true, ...overrides },
    readGridFile,
  );
}
