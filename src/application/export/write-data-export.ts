import { strToU8, ZipDeflate, type Zip } from 'fflate';
import { attachCornerFindings, type ExportShape } from '@/domain/export/corner-findings';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import { EXPORT_FORMATS } from '@/domain/export/export-format';
import type { FileEncoder } from '@/domain/export/file-encoder';
import { createFileName } from '@/domain/export/file-name';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import { encodeShapefiles } from '@/domain/export/shapefile-encoder';
import type { CoordinateSystem } from '@/domain/preferences';
import type { CornerRecord } from '@/domain/project/entities';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import type { Shape } from '@/domain/shape/shape';
import { chainSteps, runStepsWithProgress, scaleSteps, type Steps } from '@/domain/steps';
import { createByteSource, readChunks } from '@/domain/zip/read-zip';
import { commitOrAbort, writeZip } from '../core/write-stream';
import type { Services } from '../services';

interface DataExportRequest {
  format: 'dxf' | 'shapefile' | 'kml' | 'geojson' | 'csv';
  title: string;
  shapes: readonly Shape[];
  cornerRecords: readonly CornerRecord[];
  coordinateSystem: CoordinateSystem;
  hasDecimalComma?: boolean;
  /** In `cacheFiles`. */
  outputDirectory: string;
}

const ZIP_MIME = 'application/zip';
/** Hermes deflates this many bytes in about 20 ms. */
const DEFLATE_CHUNK_BYTES = 32 * 1024;
/** The progress at which a Shapefile is encoded and compression starts. */
const ENCODED_FRACTION = 0.5;

type WriteBytes = (bytes: Uint8Array) => void;

function* writeText(
  encoder: FileEncoder,
  shapes: readonly ExportShape[],
  writeBytes: WriteBytes,
): Steps<void> {
  writeBytes(strToU8(encoder.header));
  for (const [shapeIndex, shape] of shapes.entries()) {
    for (const chunk of encoder.encodeShape(shape, shapeIndex)) {
      writeBytes(strToU8(chunk));
      yield shapeIndex / shapes.length;
    }
  }
  writeBytes(strToU8(encoder.footer));
}

function* writeInChunks(bytes: Uint8Array, writeBytes: WriteBytes): Steps<void> {
  for (const chunk of readChunks(createByteSource(bytes), { chunkBytes: DEFLATE_CHUNK_BYTES })) {
    writeBytes(chunk);
    yield (chunk.byteOffset - bytes.byteOffset) / bytes.length;
  }
}

function* addZipEntry(
  zip: Zip,
  fileName: string,
  writeContent: (writeBytes: WriteBytes) => Steps<void>,
): Steps<void> {
  const entry = new ZipDeflate(fileName, { level: 1 });
  zip.add(entry);
  yield* writeContent((bytes) => entry.push(bytes));
  entry.push(new Uint8Array(), true);
}

function listEpsgCodes(shapes: readonly Shape[]): (number | null)[] {
  return [...new Set(shapes.map((shape) => shape.boundary.epsgCode))];
}

/** One file for each grid, because a DXF file has a single coordinate space. */
function addDxfEntries(zip: Zip, shapes: readonly ExportShape[], title: string): Steps<unknown> {
  return chainSteps(listEpsgCodes(shapes), (epsgCode) => {
    const gridShapes = shapes.filter((shape) => shape.boundary.epsgCode === epsgCode);
    return addZipEntry(zip, createFileName(`EPSG-${epsgCode} ${title}`, 'dxf'), (writeBytes) =>
      writeText(createDxfEncoder(gridShapes), gridShapes, writeBytes),
    );
  });
}

function* addShapefileEntries(
  zip: Zip,
  shapes: readonly ExportShape[],
  coordinateSystem: CoordinateSystem,
): Steps<void> {
  const files = yield* scaleSteps(encodeShapefiles(shapes, coordinateSystem), 0, ENCODED_FRACTION);
  const compression = chainSteps([...files], ([fileName, bytes]) =>
    addZipEntry(zip, fileName, (writeBytes) => writeInChunks(bytes, writeBytes)),
  );
  yield* scaleSteps(compression, ENCODED_FRACTION, 1);
}

/** A failure or a cancellation leaves no partial file. */
export async function writeDataExport(
  { cacheFiles, readGridFile }: Pick<Services, 'cacheFiles' | 'readGridFile'>,
  request: DataExportRequest,
  reportProgress: ReportProgress,
): Promise<{ path: string; mime: string }> {
  const { format, title, coordinateSystem, hasDecimalComma = false, outputDirectory } = request;
  const shapes = await attachCornerFindings(request.shapes, request.cornerRecords, readGridFile);

  async function writeZipFile(
    fileName: string,
    addEntries: (zip: Zip) => Steps<unknown>,
  ): Promise<{ path: string; mime: string }> {
    const path = `${outputDirectory}/${fileName}`;
    await writeZip(cacheFiles.openWriter(path), async (zip) => {
      await runStepsWithProgress(addEntries(zip), reportProgress);
    });
    return { path, mime: ZIP_MIME };
  }

  if (format === 'shapefile') {
    return writeZipFile(createFileName(`${title}-shapefile`, 'zip'), (zip) =>
      addShapefileEntries(zip, shapes, coordinateSystem),
    );
  }
  if (format === 'dxf' && listEpsgCodes(shapes).length > 1) {
    return writeZipFile(createFileName(title, 'zip'), (zip) => addDxfEntries(zip, shapes, title));
  }

  const createEncoder = {
    dxf: () => createDxfEncoder(shapes),
    kml: () => createKmlEncoder(title),
    geojson: () => createGeoJsonEncoder(title),
    csv: () => createCsvEncoder({ coordinateSystem, hasDecimalComma }),
  }[format];
  const path = `${outputDirectory}/${createFileName(title, format)}`;
  const writer = cacheFiles.openWriter(path);
  await commitOrAbort(writer, () =>
    runStepsWithProgress(writeText(createEncoder(), shapes, writer.writeChunk), reportProgress),
  );
  return { path, mime: EXPORT_FORMATS[format].mime };
}
