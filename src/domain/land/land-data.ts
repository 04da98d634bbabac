import { z } from 'zod';
import { boundingBoxSchema } from '../geometry/geometry-types';
import {
  CONSTRAINT_KINDS,
  constraintResultSchema,
  mergeConstraintResults,
} from './planning-constraints';

/** The value of a section whose source failed. A section that has no source is absent instead. */
export const UNAVAILABLE = 'unavailable';

/** The kinds of zone in each section, in display order. */
export const ZONE_KINDS = {
  floodZones: ['flood-zone-3', 'flood-zone-2', 'flood-high', 'flood-medium', 'flood-low'],
  protectedAreas: ['sssi', 'natura-2000', 'national-designation'],
  woodland: ['woodland'],
} as const;
export type ZoneSection = keyof typeof ZONE_KINDS;

/** Bounds the memory that validating an untrusted snapshot can allocate. */
const MAX_LIST_LENGTH = 1000;

const zoneKindSchema = z.enum(Object.values(ZONE_KINDS).flat());
export type ZoneKind = z.infer<typeof zoneKindSchema>;

const zoneShareSchema = z.object({
  kind: zoneKindSchema,
  name: z.string().optional(),
  /** The part of the parcel's area that lies in the zone. */
  fraction: z.number().positive().max(1),
});
export type ZoneShare = z.infer<typeof zoneShareSchema>;

/** Nodes on each side of an `ElevationGrid`. */
export const ELEVATION_GRID_SIZE = 25;

const elevationGridSchema = z.object({
  /** Degrees. The outer nodes lie on its edges. */
  boundingBox: boundingBoxSchema,
  /** Row by row, from the north-west node. */
  heightsM: z.array(z.number()).length(ELEVATION_GRID_SIZE ** 2),
});
export type ElevationGrid = z.infer<typeof elevationGridSchema>;

const terrainSchema = z.object({
  minElevationM: z.number(),
  maxElevationM: z.number(),
  meanSlopeDeg: z.number().min(0).max(90),
  /** The downhill direction, clockwise from north. Null where no direction prevails. */
  aspectDeg: z.number().min(0).max(360).nullable(),
  /** The horizontal resolution of the elevation data. */
  resolutionM: z.number().positive(),
  /** Covers the parcel and a margin. */
  grid: elevationGridSchema,
});
export type Terrain = z.infer<typeof terrainSchema>;

const landPriceSchema = z.object({
  /** `taxable-value` is for the whole parcel; the others are standard values per square metre. */
  kind: z.enum(['taxable-value', 'building-land', 'farmland', 'forest', 'other-land']),
  amountEur: z.number().nonnegative(),
  /** The source's own code for the land use that the value applies to. */
  useCode: z.string().optional(),
  referenceDate: z.iso.date().optional(),
});
export type LandPrice = z.infer<typeof landPriceSchema>;

const valuationSchema = z.object({
  fiscalZone: z.string().optional(),
  priceGrid: z.array(landPriceSchema).max(MAX_LIST_LENGTH),
});
export type Valuation = z.infer<typeof valuationSchema>;

const unavailableSchema = z.literal(UNAVAILABLE);
/** An empty list means that every source answered and none has a zone on the parcel. */
const zoneSectionSchema = z
  .array(zoneShareSchema)
  .max(MAX_LIST_LENGTH)
  .or(unavailableSchema)
  .optional();

export const landDataSchema = z.object({
  floodZones: zoneSectionSchema,
  protectedAreas: zoneSectionSchema,
  woodland: zoneSectionSchema,
  terrain: terrainSchema.or(unavailableSchema),
  valuation: valuationSchema.or(unavailableSchema).optional(),
  /** Empty where no source covers the parcel, and absent in a snapshot older than this field. */
  constraints: z
    .array(constraintResultSchema)
    .max(CONSTRAINT_KINDS.length)
    .or(unavailableSchema)
    .optional(),
  /** Null where no street is near. */
  nearestStreet: z.object({ name: z.string() }).nullable().or(unavailableSchema).optional(),
  /** Keys of `MAP_SOURCES`, for attribution. */
  sourceIds: z.array(z.string()).max(MAX_LIST_LENGTH),
});
export type LandData = z.infer<typeof landDataSchema>;

export const landSectionSchema = landDataSchema.keyof().exclude(['sourceIds']);
export type LandSection = z.infer<typeof landSectionSchema>;

export interface LandDataRow {
  /** Unique among the rows of one parcel. */
  key: string;
  label: string;
  value: string;
}

function isSectionComplete(landData: LandData, section: LandSection): boolean {
  const { constraints, nearestStreet } = landData;
  switch (section) {
    case 'constraints':
      return (
        Array.isArray(constraints) && constraints.every(({ status }) => status !== UNAVAILABLE)
      );
    case 'nearestStreet':
      return nearestStreet !== undefined && nearestStreet !== UNAVAILABLE;
    default:
      return landData[section] !== UNAVAILABLE;
  }
}

export function listIncompleteSections(landData: LandData | undefined): LandSection[] {
  return landSectionSchema.options.filter(
    (section) => !landData || !isSectionComplete(landData, section),
  );
}

export function isLandDataComplete(landData: LandData | undefined): boolean {
  return listIncompleteSections(landData).length === 0;
}

export function getNearestStreetName(landData: LandData | undefined): string | null {
  const street = landData?.nearestStreet;
  return street && street !== UNAVAILABLE ? street.name : null;
}

/** Fills the unavailable and absent sections of `saved` from `loaded`, and keeps its other sections. */
export function mergeLandData(saved: LandData | undefined, loaded: LandData): LandData {
  if (!saved) {
    return loaded;
  }
  const savedSections = Object.entries(saved).filter(
    ([, section]) => section !== UNAVAILABLE && section !== undefined,
  );
  return {
    ...loaded,
    ...Object.fromEntries(savedSections),
    ...(Array.isArray(saved.constraints) &&
      Array.isArray(loaded.constraints) && {
        constraints: mergeConstraintResults(saved.constraints, loaded.constraints),
      }),
    sourceIds: [...new Set([...saved.sourceIds, ...loaded.sourceIds])],
  };
}
