import { strToU8 } from 'fflate';
import { WGS84_EPSG_CODE } from '../formats/crs-name';
import { getEsriProjection } from '../formats/esri-projections';
import { toGridPosition } from '../geometry/positions';
import type { CoordinateSystem } from '../preferences';
import { listSourceNotices } from '../shape/source-notices';
import type { Steps } from '../steps';
import type { ExportShape } from './corner-findings';
import { encodeDbf, encodeDbfRow, type DbfField } from './dbf-encoder';
import { METRE_DECIMAL_COUNT, requireGridPoint, splitIntoBatches } from './file-encoder';
import { listShapeFeatures, type ShapeFeature } from './shape-features';
import { encodeShp, encodeShpRecord, type ShpRecord } from './shp-encoder';

function defineTextField(name: string, attribute = name.toLowerCase()): DbfField {
  return { name, attribute };
}

function defineMetreField(name: string, attribute = name.toLowerCase()): DbfField {
  return { name, attribute, decimalCount: METRE_DECIMAL_COUNT };
}

const ID_FIELD = defineTextField('ID', 'parcel_id');
const LABEL_FIELDS = [defineTextField('NAME'), defineTextField('LOT')];

/** A Shapefile holds one geometry type, so an export has up to four for each CRS. */
const FIELDS_BY_LAYER = {
  outlines: [
    ID_FIELD,
    ...LABEL_FIELDS,
    defineMetreField('AREA_M2'),
    defineTextField('TYPE'),
    defineTextField('REFERENCE'),
    defineTextField('OUTLINE'),
  ],
  lines: [...LABEL_FIELDS, defineMetreField('LENGTH_M')],
  points: [
    ...LABEL_FIELDS,
    defineTextField('DRAWING'),
    defineTextField('POINT_TYPE'),
    defineMetreField('ACCURACY_M'),
    defineMetreField('HEIGHT_M'),
    defineTextField('CODE'),
    defineTextField('NOTE'),
  ],
  corner_records: [
    ID_FIELD,
    ...LABEL_FIELDS,
    { name: 'CORNER', attribute: 'corner', decimalCount: 0 },
    defineTextField('FINDING'),
    defineTextField('MARKER'),
    defineTextField('RECORDED', 'recorded_at'),
    defineTextField('POSITION'),
    defineMetreField('OFFSET_E_M', 'offset_east_m'),
    defineMetreField('OFFSET_N_M', 'offset_north_m'),
    defineMetreField('ACCURACY_M'),
  ],
};

interface Layer {
  epsgCode: number;
  fields: DbfField[];
  records: ShpRecord[];
  rows: Uint8Array[][];
}

function selectLayerName({ geometry, properties }: ShapeFeature): keyof typeof FIELDS_BY_LAYER {
  if (geometry.type === 'Point') {
    return properties.type === 'corner_record' ? 'corner_records' : 'points';
  }
  return geometry.type === 'LineString' ? 'lines' : 'outlines';
}

function listGridFeatures(shape: ExportShape): ShapeFeature[] {
  return listShapeFeatures(shape, (location) => toGridPosition(requireGridPoint(location, shape)));
}

function encodeLayer({ epsgCode, fields, records, rows }: Layer): Record<string, Uint8Array> {
  return {
    ...encodeShp(records),
    dbf: encodeDbf(fields, rows),
    prj: strToU8(getEsriProjection(epsgCode)),
    cpg: strToU8('UTF-8'),
  };
}

/** The content of each file of the ZIP, by file name. */
export function* encodeShapefiles(
  shapes: readonly ExportShape[],
  coordinateSystem: CoordinateSystem,
): Steps<Map<string, Uint8Array>> {
  const isNational = coordinateSystem === 'national';
  const getEpsgCode = ({ boundary }: ExportShape): number =>
    isNational && boundary.epsgCode !== null ? boundary.epsgCode : WGS84_EPSG_CODE;
  const hasSeveralSystems = new Set(shapes.map(getEpsgCode)).size > 1;

  const layersByStem = new Map<string, Layer>();
  for (const [shapeIndex, shape] of shapes.entries()) {
    const epsgCode = getEpsgCode(shape);
    const features = isNational ? listGridFeatures(shape) : listShapeFeatures(shape);
    for (const batch of splitIntoBatches(features)) {
      for (const feature of batch) {
        const name = selectLayerName(feature);
        const stem = hasSeveralSystems ? `${name}_EPSG-${epsgCode}` : name;
        const fields = FIELDS_BY_LAYER[name];
        const layer = layersByStem.get(stem) ?? { epsgCode, fields, records: [], rows: [] };
        layer.records.push(encodeShpRecord(feature.geometry));
        layer.rows.push(encodeDbfRow(fields, feature.properties));
        layersByStem.set(stem, layer);
      }
      yield shapeIndex / shapes.length;
    }
  }

  const files = new Map<string, Uint8Array>();
  for (const [stem, layer] of layersByStem) {
    for (const [extension, bytes] of Object.entries(encodeLayer(layer))) {
      files.set(`${stem}.${extension}`, bytes);
    }
    yield 1;
  }
  const notices = listSourceNotices(shapes);
  if (notices.length > 0) {
    files.set('attribution.txt', strToU8(notices.join('\r\n')));
  }
  return files;
}
