import { AppError } from '../errors/app-error';
import { mapInSteps, scaleSteps, type Steps } from '../steps';
import {
  readZipEntryBytes,
  readZipEntryText,
  type ByteSource,
  type ZipEntry,
} from '../zip/read-zip';
import { getCodePageLabel } from './decode-text';
import { identifyPrj } from './identify-prj';
import { openDbf } from './read-dbf';
import { listShpRecords, readShpRecord } from './read-shp';
import { createFeature, type CountVertices, type SourceLayer } from './source-layer';

// shpjs is not used because it drops truncated records and unmatched rings without an error, and
// needs a global TextDecoder with legacy encodings, which Hermes lacks.

/** The entries of one Shapefile in a ZIP file. */
export interface ShapefileEntries {
  /** The file name without its extension, or the path where two layers have one file name. */
  name: string;
  shp: ZipEntry;
  dbf?: ZipEntry;
  prj?: ZipEntry;
  cpg?: ZipEntry;
}

export function listShapefiles(entries: readonly ZipEntry[]): ShapefileEntries[] {
  const entriesByPath = new Map(entries.map((entry) => [entry.path.toLowerCase(), entry]));
  const shpEntries = entries.filter(({ path }) => /\.shp$/i.test(path));
  const fileNames = shpEntries.map(({ path }) => path.replace(/^.*[/\\]/, ''));
  const areFileNamesUnique = new Set(fileNames).size === fileNames.length;
  return shpEntries.map((shp, index) => {
    const [dbf, prj, cpg] = ['dbf', 'prj', 'cpg'].map((extension) =>
      entriesByPath.get(shp.path.toLowerCase().replace(/shp$/, extension)),
    );
    const name = (areFileNamesUnique ? fileNames[index] : shp.path).replace(/\.shp$/i, '');
    return { name, shp, dbf, prj, cpg };
  });
}

export function* readShapefile(
  source: ByteSource,
  { name, shp, dbf, prj, cpg }: ShapefileEntries,
  countVertices: CountVertices,
): Steps<SourceLayer> {
  const [wkt, codePage] = [prj, cpg].map(
    (entry) => entry && readZipEntryText(source, entry).trim(),
  );
  const records = listShpRecords(yield* scaleSteps(readZipEntryBytes(source, shp), 0, 0.1));
  const dbfBytes = dbf && (yield* scaleSteps(readZipEntryBytes(source, dbf), 0.1, 0.2));
  const table = dbfBytes && openDbf(dbfBytes, codePage ? getCodePageLabel(codePage) : undefined);
  if (table && table.recordCount !== records.length) {
    const message = `.dbf has recordCount=${table.recordCount}, .shp has ${records.length}`;
    throw new AppError('file-damaged', message);
  }
  const featureSteps = mapInSteps(
    records,
    (content, index) => {
      const attributes = table ? table.readRecord(index) : {};
      return attributes ? [createFeature(attributes, readShpRecord(content, countVertices))] : [];
    },
    1,
  );
  const features = (yield* scaleSteps(featureSteps, 0.2, 1)).flat();
  return { name, crs: wkt ? identifyPrj(wkt) : null, features };
}
