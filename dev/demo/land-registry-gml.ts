import type { Ring } from '@/domain/geometry/geometry-types';
import type { DemoTitle } from './demo-sites';

const HEADER =
  '<?xml version="1.0" encoding="UTF-8"?><wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs/2.0" ' +
  'xmlns:LR="www.landregistry.gov.uk" xmlns:gml="http://www.opengis.net/gml/3.2">';

function formatRing(ring: Ring, ringIndex: number): string {
  const name = ringIndex === 0 ? 'gml:exterior' : 'gml:interior';
  const posList = `<gml:posList>${ring.map(([easting, northing]) => `${easting} ${northing}`).join(' ')}</gml:posList>`;
  return `<${name}><gml:LinearRing>${posList}</gml:LinearRing></${name}>`;
}

function formatMember({ inspireId, dataDate, geometry }: DemoTitle): string {
  const gmlId = `PREDEFINED.fid-0000000_0000000_${inspireId}`;
  const timestamp = `${dataDate}T09:30:00.000Z`;
  return (
    `<wfs:member><LR:PREDEFINED gml:id="${gmlId}"><LR:GEOMETRY>` +
    `<gml:Polygon srsName="urn:ogc:def:crs:EPSG::27700" srsDimension="2" gml:id="${gmlId}.GEOMETRY">` +
    `${geometry.coordinates[0].map(formatRing).join('')}</gml:Polygon></LR:GEOMETRY>` +
    `<LR:INSPIREID>${inspireId}</LR:INSPIREID><LR:LABEL>${inspireId}</LR:LABEL>` +
    `<LR:NATIONALCADASTRALREFERENCE>${inspireId}</LR:NATIONALCADASTRALREFERENCE>` +
    `<LR:VALIDFROM>${timestamp}</LR:VALIDFROM>` +
    `<LR:BEGINLIFESPANVERSION>${timestamp}</LR:BEGINLIFESPANVERSION></LR:PREDEFINED></wfs:member>`
  );
}

/** Yields the chunks of an INSPIRE index polygon file, in which each title is one polygon. */
export function* formatLandRegistryGml(titles: Iterable<DemoTitle>): Generator<string> {
  yield HEADER;
  for (const title of titles) {
    yield formatMember(title);
  }
  yield '</wfs:FeatureCollection>';
}
