import { strFromU8 } from 'fflate';
import type { CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import { BYTES_PER_MB, LIMITS } from '../limits';
import {
  createByteSource,
  listZipEntries,
  readZipEntryText,
  sumExpandedBytes,
} from '../zip/read-zip';
import { assertImportLimits, type ImportedShape } from './imported-shape';
import { parseJsonFile } from './parse-json-file';
import { parsePointList } from './parse-point-list';
import { readGeoJson } from './read-geojson';
import { readXmlFeatures } from './read-xml-features';

/** One way to read a file. */
export interface FileReading {
  shapes: ImportedShape[];
  /** Follows the country's convention, so it is selected without asking. */
  isDefault?: boolean;
  skippedRowNumbers?: number[];
  skippedFeatureCount?: number;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The start of a DXF, DWG, PDF or GeoPackage file. */
const UNSUPPORTED_SIGNATURE =
  /^(?:0\s+SECTION\s|999\s*\n|AutoCAD Binary DXF|AC10\d\d\0|%PDF-|SQLite format)/;
/** What the UTF-8 decoder returns for a byte of another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
/** UTF-16 text, decoded as UTF-8: its byte-order mark and one ASCII character. */
const UTF16_SIGNATURE = /^\ufffd{2}.?\0/;

export function assertImportFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.importFileBytes) {
    throw new AppError(
      'import-too-large',
      `sizeBytes=${sizeBytes} exceeds limitBytes=${LIMITS.importFileBytes}`,
      { details: { limit: LIMITS.importFileBytes / BYTES_PER_MB } },
    );
  }
}

/** The size limit also applies to the expanded documents. */
function readKmz(bytes: Uint8Array): FileReading {
  const source = createByteSource(bytes);
  const entries = listZipEntries(source).filter(({ path }) =>
    /^(?!__MACOSX\/).*\.kml$/i.test(path),
  );
  if (entries.length === 0) {
    throw new AppError('import-format-unsupported', 'ZIP file has no KML entry');
  }
  assertImportFileSize(sumExpandedBytes(entries));
  const documents = entries.map((entry) => readXmlFeatures(readZipEntryText(source, entry).trim()));
  return {
    shapes: documents.flatMap(({ shapes }) => shapes),
    skippedFeatureCount: documents.reduce((sum, document) => sum + document.skippedFeatureCount, 0),
  };
}

function readText(text: string, countryCode: CountryCode): FileReading[] {
  const trimmedText = text.trim();
  if (UTF16_SIGNATURE.test(text)) {
    throw new AppError('import-encoding-unsupported', 'text is UTF-16');
  }
  if (UNSUPPORTED_SIGNATURE.test(trimmedText) || text.includes('\0')) {
    throw new AppError('import-format-unsupported', 'file is binary or a CAD drawing');
  }
  if (trimmedText.startsWith('<')) {
    return [readXmlFeatures(trimmedText)];
  }
  if (trimmedText.startsWith('{')) {
    return [readGeoJson(parseJsonFile(trimmedText))];
  }
  const pointList = parsePointList(text, countryCode);
  if (pointList.kind === 'invalid') {
    throw pointList.error;
  }
  if (pointList.kind === 'ambiguous') {
    return pointList.readings;
  }
  const { swappedReading } = pointList;
  return swappedReading ? [{ ...pointList, isDefault: true }, swappedReading] : [pointList];
}

/** Another encoding is harmless in headings and unused columns, but it would corrupt a name. */
function assertDecodedNames(shapes: readonly ImportedShape[]): void {
  const namedItems = [...shapes, ...shapes.flatMap(({ points }) => points)];
  if (namedItems.some(({ name }) => name?.includes(REPLACEMENT_CHARACTER))) {
    throw new AppError('import-encoding-unsupported', 'a name is not valid UTF-8');
  }
}

/**
 * Reads a point list, KML, KMZ, GeoJSON or GPX file, which it recognises by content because pickers
 * report unreliable names and types. Only a point list can have several readings.
 */
export function readImportFile(bytes: Uint8Array, countryCode: CountryCode): FileReading[] {
  assertImportFileSize(bytes.length);
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const readings = isZip ? [readKmz(bytes)] : readText(strFromU8(bytes), countryCode);
  if (readings[0].shapes.length === 0) {
    throw new AppError('import-empty', 'file has no feature with coordinates');
  }
  readings.forEach(({ shapes }) => assertImportLimits(shapes));
  assertDecodedNames(readings[0].shapes);
  return readings;
}
