import type { CountryCode } from '../../../src/domain/country/country-code';
import { AppError } from '../../../src/domain/errors/app-error';
import type { ReadGridFile } from '../../../src/domain/geodesy/grid-converter';
import type { BoundingBox, LatLon } from '../../../src/domain/geometry/geometry-types';
import type { CadastreSourceId } from '../../../src/domain/parcel/source-attributions';
import type { FeaturePage } from '../../../src/domain/formats/feature';
import { parseFeatures } from '../formats/parse-features';
import type { FeatureLayer, FeatureRequest } from '../protocols/feature-query';
import type { UpstreamSource } from '../upstream/upstream-source';
import type { ParcelAttributes } from './cadastre';
import { assertAllSupported, readParcels, type FeatureFormat } from './read-parcels';
import type { SourceParcel } from './source-parcel';

export interface CadastreSourceDefinition extends UpstreamSource, FeatureFormat {
  id: CadastreSourceId;
  countryCode: CountryCode;
  /** Boxes that enclose the source's territory. Defaults to the whole country. */
  coverage?: BoundingBox[];
  /** A point at which `npm run check:sources` expects a parcel. */
  checkPoint: LatLon;
  /** Its box query also finds the parcel at a point and the neighbours. */
  layer?: Pick<FeatureLayer, 'boxEpsgCode' | 'createBoxRequest'>;
  /** The service that has `layer`, if it is not the one at `defaultUrl`. */
  layerSource?: UpstreamSource;
  /** A box that is larger, in degrees, is split. */
  maxBoxSizeDeg?: number;
  /** A box whose first page is full is split, because the service has no further pages. */
  ignoresPageOffset?: boolean;
  /** An empty result is requested again with another box, and is never cached. */
  hasFalseEmptyResults?: boolean;
  createPointRequest?(point: LatLon): FeatureRequest;
  /** For a source with `recoverGrid`: converts the point of a request to the source's degrees. */
  convertPoint?(point: LatLon, readGridFile: ReadGridFile): Promise<LatLon>;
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
        const list = readParcels(definition, parsePage(body).features);
        assertAllSupported(list);
        return list.parcels;
      } catch (cause) {
        throw cause instanceof AppError
          ? cause
          : new AppError('source-unavailable', `sourceId=${id} sent no parcel list`, { cause });
      }
    },
  };
}
