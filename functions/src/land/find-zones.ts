import type { BoundingBox, MultiPolygon } from '@/domain/geometry/geometry-types';
import type { ZoneKind } from '@/domain/land/land-data';
import { WGS84_EPSG_CODE } from '@/domain/formats/crs-name';
import type { Feature, FeaturePage } from '@/domain/formats/feature';
import { parseFeatures } from '../formats/parse-features';
import { fetchAllFeatures } from '../protocols/feature-query';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { ZoneQuery, ZoneService } from './zone-services';

export interface Zone {
  kind: ZoneKind;
  name?: string;
  /** Degrees. */
  geometry: MultiPolygon;
}

/** Throws for an unreadable zone: skipping it would report too small a share. */
function readZones(features: Feature[], query: ZoneQuery): Zone[] {
  return features.flatMap(({ properties, geometry, epsgCode }) => {
    if (!geometry || (epsgCode ?? WGS84_EPSG_CODE) !== WGS84_EPSG_CODE) {
      throw new Error(`zone geometry must be polygons in degrees, got epsgCode=${epsgCode}`);
    }
    const classification = query.classifyFeature(properties);
    return classification ? [{ ...classification, geometry }] : [];
  });
}

function parseZonePage(bytes: Buffer, query: ZoneQuery): FeaturePage {
  const page = parseFeatures(bytes.toString());
  // Validates inside the parser, so that an unreadable page is a source failure and is not cached.
  readZones(page.features, query);
  return page;
}

/** Every zone of `service` that intersects `box`. Rejects with `source-unavailable`. */
export async function findServiceZones(
  client: UpstreamClient,
  service: ZoneService,
  box: BoundingBox,
): Promise<Zone[]> {
  const zoneLists = await Promise.all(
    service.queries.map(async (query) => {
      const features = await fetchAllFeatures(query.createRequest(box), (request) =>
        client.sendRequest(service, request, (bytes) => parseZonePage(bytes, query)),
      );
      return readZones(features, query);
    }),
  );
  return zoneLists.flat();
}
