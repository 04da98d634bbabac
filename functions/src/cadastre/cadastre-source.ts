import type { CountryCode } from '../../../src/domain/country/country-code';
import { AppError } from '../../../src/domain/errors/app-error';
import type { BoundingBox, LatLon } from '../../../src/domain/geometry/geometry-types';
import type { CadastreSourceId } from '../../../src/domain/parcel/source-attributions';
import type { FeaturePage, FeatureProperties } from '../../../src/domain/formats/feature';
import { parseFeatures } from '../formats/parse-features';
import type { RateLimit } from '../http/rate-limit';
import type { FeatureLayer, FeatureRequest } from '../protocols/feature-query';
import type { UpstreamSource } from '../upstream/upstream-source';
import type { ParcelAttributes } from './cadastre';
import { readParcels, requireSupportedParcels } from './read-parcels';
import type { SourceParcel } from './source-parcel';

export interface CadastreSourceDefinition extends UpstreamSource {
  id: CadastreSourceId;
  countryCode: CountryCode;
  /** Boxes that enclose the source's territory. Defaults to the whole country. */
  coverage?: BoundingBox[];
  /** A point at which `npm run check:sources` expects a parcel. */
  checkPoint: LatLon;
  /** The most requests that the provider tolerates from all function instances together. */
  requestBudget?: RateLimit;
  /** The CRS of a response that declares none and is not in degrees. */
  gridEpsgCode?: number;
  /** Its box query also finds the parcel at a point and the neighbours. */
  layer?: Pick<FeatureLayer, 'boxEpsgCode' | 'createBoxRequest'>;
  /** The service that has `layer`, if it is not the one at `defaultUrl`. */
  layerSource?: UpstreamSource;
  createPointRequest?(point: LatLon): FeatureRequest;
  /** `identifier` is in canonical form. Returns null if the source cannot search for it. */
  createIdRequest?(identifier: string): FeatureRequest | null;
  /** A second service that locates an identifier for which there is no ID request. */
  geocoder?: { source: UpstreamSource; createRequest(identifier: string): FeatureRequest };
  createNeighbourRequest?(parcel: ParcelAttributes): FeatureRequest;
  /** Each part of a parcel is a separate feature, so a point query returns only one of them. */
  hasFeaturePerPart?: boolean;
  /** A second service that has the attributes which the features lack. */
  details?: {
    source: UpstreamSource;
    createRequest(parcel: ParcelAttributes): FeatureRequest;
    parseResponse(body: string): Partial<ParcelAttributes>;
  };
  /** Defaults to `parseFeatures`. */
  parsePage?(body: string): FeaturePage;
  /** Returns null for a feature that is not a parcel. */
  readAttributes(properties: FeatureProperties): Partial<ParcelAttributes> | null;
}

export interface CadastreSource extends CadastreSourceDefinition {
  parsePage(body: string): FeaturePage;
  /**
   * Pure. Throws `source-unavailable` for an error report or a malformed body, and
   * `parcel-geometry-unsupported` for an outline that is not made of straight sides.
   */
  parseResponse(body: string): SourceParcel[];
}

export function defineCadastreSource(definition: CadastreSourceDefinition): CadastreSource {
  const { id, parsePage = parseFeatures } = definition;
  return {
    ...definition,
    parsePage,
    parseResponse(body) {
      try {
        return requireSupportedParcels(readParcels(definition, parsePage(body).features));
      } catch (cause) {
        throw cause instanceof AppError
          ? cause
          : new AppError('source-unavailable', `sourceId=${id} sent no parcel list`, { cause });
      }
    },
  };
}
