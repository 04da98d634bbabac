import { AppError } from '../errors/app-error';
import { assertSizeLimit } from '../errors/assert-limit';
import { BYTES_PER_MB, LIMITS } from '../limits';
import { chainSteps, runSteps, scaleSteps, type Steps } from '../steps';
import {
  createByteSource,
  hasZipSignature,
  listZipEntries,
  readZipEntryBytes,
  sumExpandedBytes,
  type ByteSource,
  type ZipEntry,
} from '../zip/read-zip';
import { decodeText } from './decode-text';
import { parseJsonFile } from './parse-json-file';
import { parsePointTable, type ParsedTable } from './point-table';
import { findDxfEncoding, readDxf } from './read-dxf';
import { readGeoJson } from './read-geojson';
import { readGml } from './read-gml';
import { readGpx } from './read-gpx';
import { readKml } from './read-kml';
import { listShapefiles, readShapefile } from './read-shapefile';
import { createVertexCounter, type SourceLayer } from './source-layer';

/** The content of a file, before the country, the layers or anything else is chosen. */
export type ParsedFile = { table: ParsedTable } | { layers: SourceLayer[] };

/** Enough for the root element of an XML file and the code page of a DXF file. */
const HEAD_BYTES = 16 * 1024;
/** Attribute tables are padded with spaces, so they expand much more than they hold. */
const MAX_EXPANDED_SHAPEFILE_BYTES = 20 * BYTES_PER_MB;
const DECODED_FRACTION = 0.1;

const DXF_SIGNATURE = /^(?:999[ \t]*[\r\n]|0\s+SECTION\s)/;
/** A PDF, or a binary file such as DWG, binary DXF, GeoPackage or a bare .shp. */
const UNSUPPORTED_SIGNATURE = /^%PDF-|\0/;
const XML_ENCODING = /^<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const XML_ROOT_NAME = /<(?:[\w.-]+:)?([a-z_][\w.-]*)[\s/>]/i;
const KML_ROOT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];
const GML_NAMESPACE = 'opengis.net/gml';

export function assertImportFileSize(sizeBytes: number, limitBytes = LIMITS.importFileBytes): void {
  assertSizeLimit('import-too-large', sizeBytes, limitBytes);
}

function readHead(bytes: Uint8Array): string {
  return runSteps(decodeText(bytes.subarray(0, HEAD_BYTES))).trimStart();
}

function* parseText<Result>(
  bytes: Uint8Array,
  encodingLabel: string | undefined,
  readText: (text: string) => Steps<Result>,
): Steps<Result> {
  const text = yield* scaleSteps(decodeText(bytes, encodingLabel), 0, DECODED_FRACTION);
  return yield* scaleSteps(readText(text.trim()), DECODED_FRACTION, 1);
}

function* parseXmlFile(bytes: Uint8Array): Steps<SourceLayer[]> {
  const head = readHead(bytes);
  // UTF-16 has a byte-order mark, so a declaration of it that is readable without one is wrong.
  const encodingLabel = XML_ENCODING.exec(head)?.[1];
  const rootName = XML_ROOT_NAME.exec(head.replace(/<!--[^]*?-->/g, ''))?.[1] ?? '';
  if (rootName === 'gpx') {
    return [yield* parseText(bytes, encodingLabel, readGpx)];
  }
  if (KML_ROOT_NAMES.includes(rootName)) {
    return [yield* parseText(bytes, encodingLabel, readKml)];
  }
  if (head.includes(GML_NAMESPACE)) {
    return yield* parseText(bytes, encodingLabel, readGml);
  }
  throw new AppError('import-format-unsupported', 'the root element is not of KML, GPX or GML');
}

function* parseXmlEntry(source: ByteSource, entry: ZipEntry): Steps<SourceLayer[]> {
  const bytes = yield* scaleSteps(readZipEntryBytes(source, entry), 0, DECODED_FRACTION);
  return yield* scaleSteps(parseXmlFile(bytes), DECODED_FRACTION, 1);
}

/** Reads the Shapefiles of a ZIP file, or else its KML and GML documents. */
function* parseZipFile(source: ByteSource): Steps<SourceLayer[]> {
  const entries = listZipEntries(source);
  const shapefiles = listShapefiles(entries);
  if (shapefiles.length > 0) {
    const usedEntries = shapefiles
      .flatMap(({ shp, dbf, prj, cpg }) => [shp, dbf, prj, cpg])
      .filter((entry) => entry !== undefined);
    assertImportFileSize(sumExpandedBytes(usedEntries), MAX_EXPANDED_SHAPEFILE_BYTES);
    const countVertices = createVertexCounter();
    return yield* chainSteps(shapefiles, (files) => readShapefile(source, files, countVertices));
  }
  const xmlEntries = entries.filter(({ path }) => /\.[kg]ml$/i.test(path));
  if (xmlEntries.length === 0) {
    throw new AppError('import-format-unsupported', 'ZIP file has no .shp, .kml or .gml entry');
  }
  assertImportFileSize(sumExpandedBytes(xmlEntries));
  return (yield* chainSteps(xmlEntries, (entry) => parseXmlEntry(source, entry))).flat();
}

/** Recognises the format by content, because pickers report unreliable names and types. */
export function* parseImportFile(bytes: Uint8Array): Steps<ParsedFile> {
  assertImportFileSize(bytes.length);
  const source = createByteSource(bytes);
  if (hasZipSignature(source)) {
    return { layers: yield* parseZipFile(source) };
  }
  const head = readHead(bytes);
  if (UNSUPPORTED_SIGNATURE.test(head)) {
    throw new AppError('import-format-unsupported', 'file is binary');
  }
  if (head.startsWith('<')) {
    return { layers: yield* parseXmlFile(bytes) };
  }
  if (DXF_SIGNATURE.test(head)) {
    return { layers: yield* parseText(bytes, findDxfEncoding(head), readDxf) };
  }
  if (head.startsWith('{')) {
    const layer = yield* parseText(bytes, undefined, (text) => readGeoJson(parseJsonFile(text)));
    return { layers: [layer] };
  }
  return { table: parsePointTable(yield* decodeText(bytes)) };
}
