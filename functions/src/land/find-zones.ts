import { loadGridConverter, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { BoundingBox, MultiPolygon } from '@/domain/geometry/geometry-types';
import { mapRings } from '@/domain/geometry/positions';
import type { ZoneKind } from '@/domain/land/land-data';
import { WGS84_EPSG_CODE } from '@/domain/formats/crs-name';
import type { Feature, FeaturePage } from '@/domain/formats/feature';
import { parseFeatures } from '../formats/parse-features';
import { fetchAllFeatures } from '../protocols/feature-query';
import type { UpstreamClient } from '../upstream/upstream-client';
import { BRITISH_GRID_EPSG_CODE, type ZoneQuery, type ZoneService } from './zone-services';

export interface Zone {
  kind: ZoneKind;
  name?: string;
  /** Degrees. */
  geometry: MultiPolygon;
}

/** A zone in the CRS of its source. */
type SourceZone = Zone & { isInBritishGrid: boolean };

/** Throws for an unreadable zone: skipping it would report too small a share. */
function readZones(features: Feature[], query: ZoneQuery): SourceZone[] {
  return features.flatMap(({ properties, geometry, epsgCode }) => {
    const isInBritishGrid = epsgCode === BRITISH_GRID_EPSG_CODE;
    const isInDegrees = (epsgCode ?? WGS84_EPSG_CODE) === WGS84_EPSG_CODE;
    if (!geometry || !(isInDegrees || isInBritishGrid)) {
      throw new Error(
        `zone geometry must be polygons in a requested CRS, got epsgCode=${epsgCode}`,
      );
    }
    const classification = query.classifyFeature(properties);
    return classification ? [{ ...classification, geometry, isInBritishGrid }] : [];
  });
}

function parseZonePage(bytes: Buffer, query: ZoneQuery): FeaturePage {
  const page = parseFeatures(bytes.toString());
  // Validates inside the parser, so that an unreadable page is a source failure and is not cached.
  readZones(page.features, query);
  return page;
}

async function convertToDegrees(
  { isInBritishGrid, ...zone }: SourceZone,
  readGridFile: ReadGridFile,
): Promise<Zone> {
  if (!isInBritishGrid) {
    return zone;
  }
  const { unprojectPosition } = await loadGridConverter('GB', BRITISH_GRID_EPSG_CODE, readGridFile);
  return { ...zone, geometry: mapRings(zone.geometry, (ring) => ring.map(unprojectPosition)) };
}

/** Every zone of `service` that intersects `box`. Rejects with `source-unavailable`. */
export async function findServiceZones(
  client: UpstreamClient,
  service: ZoneService,
  box: BoundingBox,
  readGridFile: ReadGridFile,
): Promise<Zone[]> {
  const zoneLists = await Promise.all(
    service.queries.map(async (query) => {
      const features = await fetchAllFeatures(query.createRequest(box), (request) =>
        client.sendRequest(service, request, (bytes) => parseZonePage(bytes, query)),
      );
      return readZones(features, query);
    }),
  );
  return Promise.all(zoneLists.flat().map((zone) => convertToDegrees(zone, readGridFile)));
}
