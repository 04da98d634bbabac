import type { MultiPolygon } from '../geometry/geometry-types';

/** Attribute values as text. Null and empty values are absent. */
export type FeatureProperties = Partial<Record<string, string>>;

export interface Feature {
  properties: FeatureProperties;
  /**
   * Longitude or easting first, whatever the source's axis order. Null unless the geometry consists
   * of polygons with straight sides only.
   */
  geometry: MultiPolygon | null;
  /** The CRS that the response declares, or null if it declares none. */
  epsgCode: number | null;
}

/** Declared counts such as `numberReturned` are often wrong, so they are not read. */
export interface FeaturePage {
  features: Feature[];
  /** The response states that more features match. */
  isPartial: boolean;
  nextUrl?: string;
}

/** An OGC exception report or an ArcGIS error object. Servers send both with HTTP 200. */
export class ServiceException extends Error {
  override readonly name = 'ServiceException';
}
