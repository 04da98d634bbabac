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
import { parsePointList } from './parse-point-list';
import { readGeoJson } from './read-geojson';
import { readXmlFeatures } from './read-xml-features';

/** One way to read a file. */
export interface FileReading {
  shapes: ImportedShape[];
  skippedRowNumbers?: number[];
  skippedFeatureCount?: number;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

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
  assertImportFileSize(sumExpandedBytes(entries));
  const documents = entries.map((entry) => readXmlFeatures(readZipEntryText(source, entry).trim()));
  return {
    shapes: documents.flatMap(({ shapes }) => shapes),
    skippedFeatureCount: documents.reduce((sum, document) => sum + document.skippedFeatureCount, 0),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('file-damaged', 'text is not valid JSON', { cause: error });
  }
}

function readText(text: string, countryCode: CountryCode): FileReading[] {
  const trimmedText = text.trim();
  if (trimmedText.startsWith('<')) {
    return [readXmlFeatures(trimmedText)];
  }
  if (trimmedText.startsWith('{')) {
    return [readGeoJson(parseJson(trimmedText))];
  }
  const pointList = parsePointList(text, countryCode);
  if (pointList.kind === 'invalid') {
    throw pointList.error;
  }
  return pointList.kind === 'ambiguous' ? pointList.readings : [pointList];
}

/**
 * Reads a point list, KML, KMZ, GeoJSON or GPX file, which it recognises by content because pickers
 * report unreliable names and types. There are several readings only for an ambiguous point list.
 */
export function readImportFile(bytes: Uint8Array, countryCode: CountryCode): FileReading[] {
  assertImportFileSize(bytes.length);
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const readings = isZip ? [readKmz(bytes)] : readText(strFromU8(bytes), countryCode);
  if (readings[0].shapes.length === 0) {
    throw new AppError('import-empty', 'file has no feature with coordinates');
  }
  readings.forEach(({ shapes }) => assertImportLimits(shapes));
  return readings;
}
