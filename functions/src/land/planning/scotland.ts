import { geojsonToArcGIS } from '@terraformer/arcgis';
import type { FeatureProperties } from '@/domain/formats/feature';
import type { ConstraintKind } from '@/domain/land/planning-constraints';
import {
  appendDetail,
  definePlanningSource,
  type PlanningService,
  type PlanningSource,
} from './planning-source';

const HERITAGE_SERVICE: PlanningService = {
  id: 'gb-sct-heritage',
  countryCode: 'GB',
  defaultUrl: 'https://inspire.hes.scot/arcgis/rest/services/HES',
  queryEpsgCode: 27700,
  checkPoint: { lat: 55.9486, lon: -3.2 },
};

const PARK_SERVICE: PlanningService = {
  id: 'gb-sct-parks',
  countryCode: 'GB',
  defaultUrl: 'https://maps.gov.scot/server/rest/services/ScotGov',
  queryEpsgCode: 27700,
  checkPoint: { lat: 57.117, lon: -3.644 },
};

function defineLayerSource(
  service: PlanningService,
  layerPath: string,
  kind: ConstraintKind,
  readName: (properties: FeatureProperties) => string | undefined = ({ DES_TITLE }) => DES_TITLE,
): PlanningSource {
  return definePlanningSource({
    ...service,
    kinds: [kind],
    // A POST, because the web server in front of ArcGIS often limits a query string to 2 KB.
    createRequest: ({ area }) => ({
      path: `/${layerPath}/query`,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({
        f: 'json',
        // The library labels every geometry as degrees.
        geometry: JSON.stringify({ ...geojsonToArcGIS(area), spatialReference: undefined }),
        geometryType: 'esriGeometryPolygon',
        inSR: String(service.queryEpsgCode),
        spatialRel: 'esriSpatialRelIntersects',
        outFields: '*',
        returnGeometry: 'false',
      }).toString(),
    }),
    readFeature: (properties) => ({ kind, name: readName(properties) }),
  });
}

export const scottishPlanningSources = [
  defineLayerSource(HERITAGE_SERVICE, 'Conservation_Areas/MapServer/0', 'conservation-area'),
  defineLayerSource(
    HERITAGE_SERVICE,
    'HES_Designations/MapServer/0',
    'listed-building',
    ({ DES_TITLE, CATEGORY }) => appendDetail(DES_TITLE, CATEGORY && `Category ${CATEGORY}`),
  ),
  defineLayerSource(HERITAGE_SERVICE, 'HES_Designations/MapServer/3', 'battlefield'),
  defineLayerSource(HERITAGE_SERVICE, 'HES_Designations/MapServer/4', 'designed-landscape'),
  defineLayerSource(HERITAGE_SERVICE, 'HES_Designations/MapServer/5', 'scheduled-monument'),
  defineLayerSource(HERITAGE_SERVICE, 'HES_Designations/MapServer/6', 'world-heritage-site'),
  defineLayerSource(
    PARK_SERVICE,
    'ProtectedSites/MapServer/0',
    'national-park',
    ({ npname }) => npname,
  ),
];
