// A site is laid out in metres with straight sides: x along its lane, y across it.
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { computeCrossProduct, computeSignedArea } from '@/domain/geometry/planar';
import { interpolatePosition } from '@/domain/geometry/segment-projection';

export type LandCoverKind =
  'pasture' | 'crop' | 'ploughed' | 'wood' | 'garden' | 'yard' | 'lane' | 'water' | 'building';

/** An area with one land cover. Its vertex lists are not closed. */
export interface Plot {
  kind: LandCoverKind;
  vertices: Position[];
  holes?: Position[][];
  /** Defaults to a number in sequence. */
  inspireId?: string;
}

export interface Street {
  name: string;
  /** The value of OpenStreetMap's `highway` tag. */
  roadClass: 'tertiary' | 'unclassified' | 'track';
  line: Position[];
}

export interface Address {
  street: string;
  number: string;
  position: Position;
}

/** Houses along one side of a street, numbered in steps of 2. */
export interface HouseStrip {
  box: BoundingBox;
  street: string;
  firstNumber: number;
}

export interface SiteLayout {
  /** The plots that are registered as parcels. */
  parcels: Plot[];
  /** Roads, water and buildings, which are painted over the parcels. */
  features: Plot[];
  streets?: Street[];
  addresses?: Address[];
}

/** Returns a number from `min` to `max`. */
export type Random = (min: number, max: number) => number;

const FIELD_KINDS: LandCoverKind[] = ['pasture', 'crop', 'pasture', 'ploughed', 'crop'];

/** A Park-Miller generator, so that every run builds the same site. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

export function createRectangle([west, south, east, north]: BoundingBox): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

/** The part of a convex polygon to the left of the line through `from` and `to`. */
function clipPolygon(vertices: Position[], from: Position, to: Position): Position[] {
  return vertices.flatMap((vertex, index) => {
    const nextVertex = vertices[(index + 1) % vertices.length];
    const offset = computeCrossProduct(from, to, vertex);
    const nextOffset = computeCrossProduct(from, to, nextVertex);
    const crossing = interpolatePosition(vertex, nextVertex, offset / (offset - nextOffset));
    return [...(offset >= 0 ? [vertex] : []), ...(offset * nextOffset < 0 ? [crossing] : [])];
  });
}

export interface FieldPattern {
  meanAreaM2: number;
  /** The extent of a field across the lane divided by its extent along it. */
  aspectRatio: number;
  maxSkew: number;
}

/** Divides a convex block repeatedly with skewed, off-centre lines. */
export function divideIntoFields(
  vertices: Position[],
  pattern: FieldPattern,
  random: Random,
): Plot[] {
  if (computeSignedArea(vertices) < pattern.meanAreaM2 * random(0.8, 2.2)) {
    return [{ kind: FIELD_KINDS[Math.floor(random(0, FIELD_KINDS.length))], vertices }];
  }
  const [west, south, east, north] = computeBoundingBox(vertices);
  const from = interpolatePosition([west, south], [east, north], random(0.38, 0.62));
  const skew = random(-pattern.maxSkew, pattern.maxSkew);
  const isWide = (east - west) * pattern.aspectRatio > north - south;
  const to: Position = isWide ? [from[0] + skew, from[1] + 1] : [from[0] + 1, from[1] + skew];
  return [clipPolygon(vertices, from, to), clipPolygon(vertices, to, from)].flatMap((half) =>
    divideIntoFields(half, pattern, random),
  );
}

/** Divides a strip beside the lane into gardens of uneven width, each with a house. */
export function layOutHouses({ box, street, firstNumber }: HouseStrip, random: Random): SiteLayout {
  const [west, south, east, north] = box;
  const gardenCount = Math.round((east - west) / 21);
  const dividers = Array.from({ length: gardenCount + 1 }, (_, index) => {
    const jitterM = index === 0 || index === gardenCount ? 0 : 3;
    const southX = west + ((east - west) * index) / gardenCount + random(-jitterM, jitterM);
    return { southX, northX: southX + random(-jitterM, jitterM) / 2 };
  });
  const layout: SiteLayout = { parcels: [], features: [] };
  const addresses: Address[] = [];
  for (let index = 0; index < gardenCount; index++) {
    const [left, right] = [dividers[index], dividers[index + 1]];
    layout.parcels.push({
      kind: 'garden',
      vertices: [
        [left.southX, south],
        [right.southX, south],
        [right.northX, north],
        [left.northX, north],
      ],
    });
    const setbackM = random(3, 9);
    const depthM = random(7, 10);
    const houseSouth = south > 0 ? south + setbackM : north - setbackM - depthM;
    const houseWest = left.southX + random(2.5, 5);
    const houseEast = Math.min(houseWest + 14, right.southX - 3);
    layout.features.push({
      kind: 'building',
      vertices: createRectangle([houseWest, houseSouth, houseEast, houseSouth + depthM]),
    });
    addresses.push({
      street,
      number: String(firstNumber + 2 * index),
      position: [(houseWest + houseEast) / 2, houseSouth + depthM / 2],
    });
  }
  return { ...layout, addresses };
}

export function mergeLayouts(layouts: SiteLayout[]): SiteLayout {
  return {
    parcels: layouts.flatMap(({ parcels }) => parcels),
    features: layouts.flatMap(({ features }) => features),
    streets: layouts.flatMap(({ streets = [] }) => streets),
    addresses: layouts.flatMap(({ addresses = [] }) => addresses),
  };
}
