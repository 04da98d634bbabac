import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import type { ZoneKind, ZoneSection } from '@/domain/land/land-data';
import type { MapSourceId } from '@/domain/tiles/map-sources';
import type { FeatureProperties } from '@/domain/formats/feature';
import { defineArcgisLayer } from '../protocols/arcgis';
import type { FeatureRequest } from '../protocols/feature-query';
import { defineOgcFeaturesLayer } from '../protocols/ogc-features';
import { defineWfsLayer } from '../protocols/wfs';
import type { UpstreamSource } from '../upstream/upstream-source';

type BoxRequestBuilder = (box: BoundingBox) => FeatureRequest;

export interface ZoneQuery {
  createRequest: BoxRequestBuilder;
  /** Returns null for a feature that is not a zone, and throws for one that it cannot classify. */
  classifyFeature(properties: FeatureProperties): { kind: ZoneKind; name?: string } | null;
}

export interface ZoneService extends UpstreamSource {
  id: MapSourceId;
  section: ZoneSection;
  queries: ZoneQuery[];
}

/** GeoServer and ArcGIS compute British degrees without OSTN15 by default, up to 5 m out. */
export const BRITISH_GRID_EPSG_CODE = 27700;
/** They displace a query box in degrees by as much. */
const BRITISH_BOX_MARGIN_M = 5;
/** About 0.2 m. Without generalisation one large site can exceed the response size limit. */
const DEGREE_GENERALIZATION = { maxAllowableOffset: 0.000002, geometryPrecision: 7 };
const GRID_GENERALIZATION = { maxAllowableOffset: 0.2, geometryPrecision: 2 };
const WALES_URL = 'https://datamap.gov.wales/geoserver/ows';
const EEA_SITES_URL = 'https://bio.discomap.eea.europa.eu/arcgis/rest/services/ProtectedSites';
export const DEFRA_URL = 'https://environment.data.gov.uk/spatialdata';

/** The river, surface water and coastal layers of each likelihood. */
export const SEPA_LAYER_IDS = {
  'flood-high': [0, 3, 6],
  'flood-medium': [1, 4, 7],
  'flood-low': [2, 5, 8],
};
/** Habitats Directive and Birds Directive sites. */
export const NATURA_LAYER_IDS = [0, 1];
export const DESIGNATION_LAYER_ID = 4;

function defineDefraRequest(collection: string): BoxRequestBuilder {
  return (box) => ({
    ...defineOgcFeaturesLayer().createBoxRequest(box),
    path: `/ogc/features/v1/collections/${collection}/items`,
  });
}

function defineBritishWfsRequest(typeName: string): BoxRequestBuilder {
  const layer = defineWfsLayer({
    typeName,
    dialect: 'geoserver',
    outputEpsgCode: BRITISH_GRID_EPSG_CODE,
  });
  return (box) => layer.createBoxRequest(expandBoundingBox(box, BRITISH_BOX_MARGIN_M));
}

function defineArcgisRequest(
  layerId: number,
  outputQuery: FeatureRequest['query'] = DEGREE_GENERALIZATION,
): BoxRequestBuilder {
  return (box) => {
    const request = defineArcgisLayer().createBoxRequest(box);
    return {
      ...request,
      path: `/${layerId}${request.path}`,
      query: { ...request.query, ...outputQuery },
    };
  };
}

function defineBritishArcgisRequest(layerId: number): BoxRequestBuilder {
  const createRequest = defineArcgisRequest(layerId, {
    ...GRID_GENERALIZATION,
    outSR: BRITISH_GRID_EPSG_CODE,
  });
  return (box) => createRequest(expandBoundingBox(box, BRITISH_BOX_MARGIN_M));
}

function getZoneKind(kindsByCode: Partial<Record<string, ZoneKind>>, code = ''): ZoneKind {
  const kind = kindsByCode[code];
  if (!kind) {
    throw new Error(`unknown zone code=${code}`);
  }
  return kind;
}

/** These services do not document their attribute names, so a site may have no name. */
const classifySssi: ZoneQuery['classifyFeature'] = (properties) => ({
  kind: 'sssi',
  name: Object.entries(properties).find(([key]) => /^(sssi_)?name$/i.test(key))?.[1],
});

export const ENGLISH_FLOOD_SERVICE: ZoneService = {
  id: 'gb-eng-flood',
  section: 'floodZones',
  defaultUrl: `${DEFRA_URL}/flood-map-for-planning-flood-zones`,
  queries: [
    {
      createRequest: defineDefraRequest('Flood_Zones_2_3_Rivers_and_Sea'),
      classifyFeature: (properties) => ({
        kind: getZoneKind({ FZ2: 'flood-zone-2', FZ3: 'flood-zone-3' }, properties.flood_zone),
      }),
    },
  ],
};

export const WELSH_FLOOD_SERVICE: ZoneService = {
  id: 'gb-wls-flood',
  section: 'floodZones',
  defaultUrl: WALES_URL,
  queries: [
    {
      createRequest: defineBritishWfsRequest('inspire-nrw:NRW_FLOODZONE_RIVERS_SEAS_MERGED'),
      classifyFeature: ({ risk }) => ({
        kind: getZoneKind({ 'Flood Zone 2': 'flood-zone-2', 'Flood Zone 3': 'flood-zone-3' }, risk),
      }),
    },
  ],
};

export const SCOTTISH_FLOOD_SERVICE: ZoneService = {
  id: 'gb-sct-flood',
  section: 'floodZones',
  defaultUrl: 'https://map.sepa.org.uk/server/rest/services/Open/Flood_Maps/MapServer',
  queries: (['flood-high', 'flood-medium', 'flood-low'] as const).flatMap((kind) =>
    SEPA_LAYER_IDS[kind].map((layerId) => ({
      createRequest: defineBritishArcgisRequest(layerId),
      classifyFeature: () => ({ kind }),
    })),
  ),
};

export const BRITISH_WOODLAND_SERVICE: ZoneService = {
  id: 'gb-woodland',
  section: 'woodland',
  defaultUrl:
    'https://services2.arcgis.com/mHXjwgl3OARRqqD4/ArcGIS/rest/services/National_Forest_Inventory_GB_2024/FeatureServer',
  queries: [
    {
      createRequest: defineBritishArcgisRequest(0),
      // The inventory also maps the clearings and lakes inside woods.
      classifyFeature: ({ CATEGORY }) =>
        CATEGORY === 'Non woodland' ? null : { kind: 'woodland' },
    },
  ],
};

export const ENGLISH_SSSI_SERVICE: ZoneService = {
  id: 'gb-eng-sssi',
  section: 'protectedAreas',
  defaultUrl: `${DEFRA_URL}/sites-of-special-scientific-interest-england`,
  queries: [
    {
      createRequest: defineDefraRequest('Sites_of_Special_Scientific_Interest_England'),
      classifyFeature: classifySssi,
    },
  ],
};

export const WELSH_SSSI_SERVICE: ZoneService = {
  id: 'gb-wls-sssi',
  section: 'protectedAreas',
  defaultUrl: WALES_URL,
  queries: [
    {
      createRequest: defineBritishWfsRequest('inspire-nrw:NRW_SSSI'),
      classifyFeature: classifySssi,
    },
  ],
};

export const SCOTTISH_SSSI_SERVICE: ZoneService = {
  id: 'gb-sct-sssi',
  section: 'protectedAreas',
  defaultUrl: 'https://ogc.nature.scot/geoserver/protectedareas/wfs',
  queries: [
    {
      createRequest: defineBritishWfsRequest('protectedareas:sssi'),
      classifyFeature: classifySssi,
    },
  ],
};

export const NATURA_SERVICE: ZoneService = {
  id: 'eu-natura',
  section: 'protectedAreas',
  defaultUrl: `${EEA_SITES_URL}/Natura2000Sites/MapServer`,
  queries: NATURA_LAYER_IDS.map((layerId) => ({
    createRequest: defineArcgisRequest(layerId),
    classifyFeature: ({ SITENAME }) => ({ kind: 'natura-2000', name: SITENAME }),
  })),
};

export const DESIGNATION_SERVICE: ZoneService = {
  id: 'eu-designations',
  section: 'protectedAreas',
  defaultUrl: `${EEA_SITES_URL}/NatDAv24_Dyna_WM/MapServer`,
  queries: [
    {
      createRequest: defineArcgisRequest(DESIGNATION_LAYER_ID),
      classifyFeature: ({ siteName }) => ({ kind: 'national-designation', name: siteName }),
    },
  ],
};

export const ZONE_SERVICES = [
  ENGLISH_FLOOD_SERVICE,
  WELSH_FLOOD_SERVICE,
  SCOTTISH_FLOOD_SERVICE,
  BRITISH_WOODLAND_SERVICE,
  ENGLISH_SSSI_SERVICE,
  WELSH_SSSI_SERVICE,
  SCOTTISH_SSSI_SERVICE,
  NATURA_SERVICE,
  DESIGNATION_SERVICE,
];
