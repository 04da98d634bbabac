import type { FeatureProperties } from '@/domain/formats/feature';
import type { MultiPolygon, Ring } from '@/domain/geometry/geometry-types';
import type { ConstraintKind } from '@/domain/land/planning-constraints';
import { GET_FEATURE_QUERY } from '../../protocols/wfs';
import { appendDetail, definePlanningSource, type PlanningService } from './planning-source';

interface WelshLayer {
  kind: ConstraintKind;
  typeName: string;
  /** The attributes to request, the name first. Without them the response has all, and geometry. */
  propertyNames?: string[];
  geometryName?: string;
  readName?(properties: FeatureProperties): string | undefined;
}

const WELSH_SERVICE: PlanningService = {
  id: 'gb-wls-planning',
  countryCode: 'GB',
  defaultUrl: 'https://datamap.gov.wales/geoserver/wfs',
  queryEpsgCode: 27700,
  checkPoint: { lat: 53.068, lon: -4.076 },
};

// prettier-ignore
const WELSH_LAYERS: WelshLayer[] = [
  { kind: 'conservation-area', typeName: 'geonode:conservation_areas_wales', propertyNames: ['sitename'] },
  {
    kind: 'listed-building',
    typeName: 'inspire-wg:Cadw_ListedBuildings',
    propertyNames: ['Name', 'Grade'],
    readName: ({ Name, Grade }) => appendDetail(Name, Grade && `Grade ${Grade}`),
  },
  { kind: 'ancient-woodland', typeName: 'inspire-nrw:NRW_ANCIENT_WOODLAND_INVENTORY_2021', propertyNames: ['category_name'] },
  { kind: 'scheduled-monument', typeName: 'inspire-wg:Cadw_SAM', propertyNames: ['Name'] },
  { kind: 'national-park', typeName: 'inspire-nrw:NRW_NATIONAL_PARK', propertyNames: ['np_name'] },
  {
    kind: 'area-of-outstanding-natural-beauty',
    typeName: 'inspire-nrw:NRW_AONB',
    propertyNames: ['AONB_NAME'],
    geometryName: 'fme_geometry',
  },
  {
    kind: 'agricultural-grade',
    typeName: 'inspire-wg:wg_predictive_alc2',
    // The layer does not document its attribute names.
    readName: (properties) => Object.entries(properties).find(([name]) => /alc|grade|predictive/i.test(name))?.[1],
  },
];

function formatGmlRing(ring: Ring, ringIndex: number): string {
  const name = ringIndex === 0 ? 'gml:exterior' : 'gml:interior';
  return `<${name}><gml:LinearRing><gml:posList>${ring.flat().join(' ')}</gml:posList></gml:LinearRing></${name}>`;
}

function formatIntersectsFilter(geometryName: string, { coordinates }: MultiPolygon): string {
  const members = coordinates.map(
    (rings) =>
      `<gml:surfaceMember><gml:Polygon>${rings.map(formatGmlRing).join('')}</gml:Polygon></gml:surfaceMember>`,
  );
  return (
    '<fes:Filter xmlns:fes="http://www.opengis.net/fes/2.0" xmlns:gml="http://www.opengis.net/gml/3.2">' +
    `<fes:Intersects><fes:ValueReference>${geometryName}</fes:ValueReference>` +
    `<gml:MultiSurface srsName="EPSG:${WELSH_SERVICE.queryEpsgCode}">${members.join('')}</gml:MultiSurface></fes:Intersects></fes:Filter>`
  );
}

export const welshPlanningSources = WELSH_LAYERS.map(
  ({ kind, typeName, propertyNames = [], geometryName = 'geom', readName }) =>
    definePlanningSource({
      ...WELSH_SERVICE,
      kinds: [kind],
      createRequest: ({ area }) => ({
        query: {
          ...GET_FEATURE_QUERY,
          outputFormat: 'application/json',
          typeNames: typeName,
          srsName: 'EPSG:4326',
          filter: formatIntersectsFilter(geometryName, area),
          ...(propertyNames.length > 0 && { propertyName: propertyNames.join(',') }),
        },
      }),
      readFeature: (properties) => ({
        kind,
        name: readName ? readName(properties) : properties[propertyNames[0]],
      }),
    }),
);
