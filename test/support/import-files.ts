import { strToU8 } from 'fflate';
import { encodeDbf } from '../../src/domain/export/dbf-encoder';
import { encodeShp, encodeShpRecord } from '../../src/domain/export/shp-encoder';
import { closeRing } from '../../src/domain/geometry/positions';
import { createImportDrafts } from '../../src/domain/import/create-import-drafts';
import { readImportFile } from '../../src/domain/import/read-import-file';
import { readGridFile } from './grid-files';
import { SQUARE_S } from './test-parcels';

/** Reads text or bytes, and creates the drawings of the first reading. */
export async function importFile(
  content,
  { countryCode = 'GB', preferredGrid = null, pointListType = 'points', ...readingOptions } = {},
) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const readings = readImportFile(bytes, countryCode, readingOptions);
  const options = { defaultName: 'File', preferredGrid, pointListType };
  const drafts = await createImportDrafts(readings[0].shapes, options, readGridFile);
  return { ...readings[0], readingCount: readings.length, drafts };
}

export function sumDraftAreas(drafts) {
  return drafts.reduce((totalM2, { areaM2 }) => totalM2 + (areaM2 ?? 0), 0);
}

/** Each entity and section is written as "code value code value". */
export function createDxf(entities, otherSections = '') {
  const groups = `${otherSections} 0 SECTION 2 ENTITIES ${entities.join(' ')} 0 ENDSEC 0 EOF`;
  return groups.trim().split(/\s+/).join('\r\n');
}

export function createDxfPolyline(positions, { layerName = '0', isClosed = true } = {}) {
  const vertices = positions.map(([x, y, bulge = 0]) => `10 ${x} 20 ${y} 42 ${bulge}`);
  return `0 LWPOLYLINE 8 ${layerName} 90 ${positions.length} 70 ${Number(isClosed)} ${vertices.join(' ')}`;
}

/** The .shp and .dbf files of one polygon record with the attributes NAME and CROP. */
export function createShapefile(
  stem,
  { rings = [SQUARE_S], nameBytes = strToU8('Long Field') } = {},
) {
  const fields = ['NAME', 'CROP'].map((name) => ({ name, attribute: name }));
  const record = encodeShpRecord({ type: 'Polygon', coordinates: rings.map(closeRing) });
  return {
    [`${stem}.shp`]: encodeShp([record]).shp,
    [`${stem}.dbf`]: encodeDbf(fields, [[nameBytes, strToU8('Wheat')]]),
  };
}

/** A GML document with one parcel for each `posList` text. */
export function createGml(posLists, { polygonCrs = 'srsName="EPSG:27700"', envelope = '' } = {}) {
  const members = posLists.map(
    (posList, index) =>
      `<member><CadastralParcel><nationalCadastralReference>P${index + 1}</nationalCadastralReference><geometry><gml:Polygon ${polygonCrs}><gml:exterior><gml:LinearRing><gml:posList>${posList}</gml:posList></gml:LinearRing></gml:exterior></gml:Polygon></geometry></CadastralParcel></member>`,
  );
  return `<FeatureCollection xmlns:gml="http://www.opengis.net/gml/3.2">${envelope}${members.join('')}</FeatureCollection>`;
}
