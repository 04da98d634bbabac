import { deduplicateBy, groupBy } from '../../../src/domain/collections';
import { AppError } from '../../../src/domain/errors/app-error';
import type { MultiPolygon } from '../../../src/domain/geometry/geometry-types';
import { parcelIdSchema } from '../../../src/domain/parcel/parcel';
import { WGS84_EPSG_CODE } from '../../../src/domain/formats/crs-name';
import type { Feature, FeatureProperties } from '../../../src/domain/formats/feature';
import type { ParcelAttributes } from './cadastre';
import type { SourceParcel } from './source-parcel';

/** How the features of one source describe parcels. */
export interface FeatureFormat {
  /** The CRS of a response that declares none and is not in degrees. */
  gridEpsgCode?: number;
  /** Returns null for a feature that is not a parcel. */
  readAttributes(properties: FeatureProperties): Partial<ParcelAttributes> | null;
  /** For a source whose degrees are not ETRS89: the grid coordinates that it computed them from. */
  recoverGrid?(geometry: MultiPolygon): Pick<SourceParcel, 'geometry' | 'epsgCode'>;
}

export interface ParcelList {
  parcels: SourceParcel[];
  /** Parcels that are not in `parcels`, because their geometry is not a supported polygon. */
  unsupportedIds: string[];
}

type ParcelFeature = Feature & { attributes: ParcelAttributes };

function groupFeaturesByParcel(source: FeatureFormat, features: Feature[]): ParcelFeature[][] {
  const parcelFeatures = features.flatMap((feature) => {
    const attributes = source.readAttributes(feature.properties);
    const inspireId = attributes && parcelIdSchema.parse(attributes.inspireId);
    return inspireId ? { attributes: { ...attributes, inspireId }, ...feature } : [];
  });
  return [...groupBy(parcelFeatures, ({ attributes }) => attributes.inspireId).values()];
}

function removeDuplicates<Value>(values: Value[]): Value[] {
  return values.length === 1 ? values : deduplicateBy(values, JSON.stringify);
}

/** Spain repeats members and rings, which would multiply the computed area. */
function mergeGeometries(geometries: MultiPolygon[]): MultiPolygon {
  const parts = geometries.flatMap(({ coordinates }) => coordinates.map(removeDuplicates));
  return { type: 'MultiPolygon', coordinates: removeDuplicates(parts) };
}

function inferEpsgCode({ coordinates }: MultiPolygon, gridEpsgCode = WGS84_EPSG_CODE): number {
  const isInDegrees = coordinates[0][0][0].every((value) => Math.abs(value) <= 180);
  return isInDegrees ? WGS84_EPSG_CODE : gridEpsgCode;
}

/** Features with the same identifier become one parcel. Throws for a parcel with no identifier. */
export function readParcels(source: FeatureFormat, allFeatures: Feature[]): ParcelList {
  const list: ParcelList = { parcels: [], unsupportedIds: [] };
  for (const features of groupFeaturesByParcel(source, allFeatures)) {
    const [{ attributes }] = features;
    const geometries = features.map(({ geometry }) => geometry);
    if (geometries.every((geometry) => geometry !== null)) {
      const geometry = mergeGeometries(geometries);
      const epsgCode = features[0].epsgCode ?? inferEpsgCode(geometry, source.gridEpsgCode);
      const gridOutline = epsgCode === WGS84_EPSG_CODE ? source.recoverGrid?.(geometry) : null;
      list.parcels.push({ ...attributes, geometry, epsgCode, ...gridOutline });
    } else {
      list.unsupportedIds.push(attributes.inspireId);
    }
  }
  return list;
}

/** Throws `parcel-geometry-unsupported` unless `parcels` is everything that the source sent. */
export function assertAllSupported({ unsupportedIds }: ParcelList): void {
  if (unsupportedIds.length > 0) {
    throw new AppError(
      'parcel-geometry-unsupported',
      `geometry of inspireId=${unsupportedIds[0]} is not a polygon with straight sides`,
    );
  }
}
