import { deduplicateBy } from '@/domain/collections';
import { createBoxPolygon } from '@/domain/formats/polygon-geometry';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { getCheckPoint } from '../raster/check-points';
import { getTileAtPoint } from '../raster/tile-math';
import type { SourceCheck } from '../upstream/source-check';
import {
  createElevationSource,
  ELEVATION_SERVICES,
  sampleHeightM,
  type ElevationService,
} from './elevation-sources';
import { findServiceZones } from './find-zones';
import { planningSources } from './planning-sources';
import type { PlanningService } from './planning/planning-source';
import { findSourceConstraints } from './planning/query-planning-sources';
import { VALUATION_SERVICES, type ValuationService } from './valuation-services';
import { ZONE_SERVICES, type ZoneService } from './zone-services';

const ZONE_SEARCH_RADIUS_M = 300;
const KNOWN_PARCEL_IDS: Partial<Record<string, string>> = {
  'ee-land-values': '78401:101:7194',
  'it-omi-zones': 'F205_039000.280',
};

function defineZoneCheck(service: ZoneService, readGridFile: ReadGridFile): SourceCheck {
  return {
    source: service,
    async runCheck(client) {
      const { lat, lon } = getCheckPoint(service.id);
      const box = expandBoundingBox([lon, lat, lon, lat], ZONE_SEARCH_RADIUS_M);
      const zones = await findServiceZones(client, service, box, readGridFile);
      if (zones.length === 0) {
        throw new Error(`expected a zone near lat=${lat}, lon=${lon}`);
      }
      return `zoneCount=${zones.length}`;
    },
  };
}

function defineElevationCheck(service: ElevationService): SourceCheck {
  return {
    source: service,
    async runCheck(client) {
      const tile = getTileAtPoint(getCheckPoint(service.id), service.globalZoom);
      const elevationTile = await createElevationSource(client, service).loadElevationTile(tile);
      return `heightM=${sampleHeightM(elevationTile, 0.5, 0.5).toFixed(0)}`;
    },
  };
}

function defineValuationCheck(service: ValuationService, readGridFile: ReadGridFile): SourceCheck {
  return {
    source: service,
    async runCheck(client) {
      const { fiscalZone, priceGrid } = await service.findValuation({
        client,
        readGridFile,
        inspireId: KNOWN_PARCEL_IDS[service.id] ?? '',
        point: getCheckPoint(service.id),
      });
      if (!fiscalZone && priceGrid.length === 0) {
        throw new Error('expected a fiscal zone or a price');
      }
      return `fiscalZone=${fiscalZone ?? 'none'}, priceCount=${priceGrid.length}`;
    },
  };
}

/** Every layer of the service must answer, and one must have a constraint. */
function definePlanningCheck(service: PlanningService, readGridFile: ReadGridFile): SourceCheck {
  return {
    source: service,
    async runCheck(client) {
      const { lat, lon } = service.checkPoint;
      const box = expandBoundingBox([lon, lat, lon, lat], ZONE_SEARCH_RADIUS_M);
      const area: MultiPolygon = {
        type: 'MultiPolygon',
        coordinates: [createBoxPolygon(box).coordinates],
      };
      const constraintLists = await Promise.all(
        planningSources
          .filter(({ id }) => id === service.id)
          .map((source) =>
            findSourceConstraints({ client, readGridFile }, source, { area, point: { lat, lon } }),
          ),
      );
      const constraintCount = constraintLists.flat().length;
      if (constraintCount === 0) {
        throw new Error(`expected a constraint near lat=${lat}, lon=${lon}`);
      }
      return `constraintCount=${constraintCount}`;
    },
  };
}

export function listLandSourceChecks(readGridFile: ReadGridFile): SourceCheck[] {
  const planningServices = deduplicateBy(planningSources, ({ id }) => id);
  return [
    ...planningServices.map((service) => definePlanningCheck(service, readGridFile)),
    ...ZONE_SERVICES.map((service) => defineZoneCheck(service, readGridFile)),
    ...ELEVATION_SERVICES.map(defineElevationCheck),
    ...VALUATION_SERVICES.map((service) => defineValuationCheck(service, readGridFile)),
  ];
}
