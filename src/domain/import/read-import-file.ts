import type { CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import { runSteps, type Steps } from '../steps';
import { hasUndecodedBytes } from './decode-text';
import { assertImportLimits, type FileReading, type ImportedShape } from './imported-shape';
import { parseImportFile, type ParsedFile } from './parse-import-file';
import { readPointList } from './parse-point-list';
import type { ParsedTable } from './point-table';
import { readLayers } from './read-layers';
import { selectLayers } from './source-layer';

export interface ReadingOptions {
  /** Whose grids apply where the file declares no CRS. */
  countryCode: CountryCode;
  /** Null selects every layer. */
  layerNames: readonly string[] | null;
  /** Null selects the usual name attributes. */
  nameAttribute: string | null;
}

function* listTableReadings(table: ParsedTable, countryCode: CountryCode): Steps<FileReading[]> {
  const pointList = yield* readPointList(table, countryCode);
  if (pointList.kind === 'ambiguous') {
    return pointList.readings;
  }
  const { swappedReading } = pointList;
  return swappedReading ? [{ ...pointList, isDefault: true }, swappedReading] : [pointList];
}

/** Another encoding is harmless in headings and unused columns, but it would corrupt a name. */
function assertDecodedNames({ name, points }: ImportedShape): void {
  if (hasUndecodedBytes(name) || points.some((point) => hasUndecodedBytes(point.name))) {
    throw new AppError('import-encoding-unsupported', 'a name is not valid UTF-8');
  }
}

/** False when every selected layer declares its CRS. */
export function usesCountryGrids(
  file: ParsedFile,
  layerNames: ReadingOptions['layerNames'],
): boolean {
  return 'table' in file || selectLayers(file.layers, layerNames).some(({ crs }) => crs === null);
}

/** Only a point list can have several readings. The limits apply to the selected layers. */
export function* listFileReadings(
  file: ParsedFile,
  { countryCode, layerNames, nameAttribute }: ReadingOptions,
): Steps<FileReading[]> {
  const readings =
    'table' in file
      ? yield* listTableReadings(file.table, countryCode)
      : [yield* readLayers(selectLayers(file.layers, layerNames), countryCode, nameAttribute)];
  if (readings[0].shapes.length === 0) {
    throw new AppError('import-empty', 'file has no feature with coordinates');
  }
  readings.forEach(({ shapes }) => assertImportLimits(shapes));
  readings[0].shapes.forEach(assertDecodedNames);
  return readings;
}

/** Parses and reads a file without a pause. The app runs the same steps between frames. */
export function readImportFile(
  bytes: Uint8Array,
  countryCode: CountryCode,
  options?: Partial<ReadingOptions>,
): FileReading[] {
  const file = runSteps(parseImportFile(bytes));
  return runSteps(
    listFileReadings(file, { countryCode, layerNames: null, nameAttribute: null, ...options }),
  );
}
