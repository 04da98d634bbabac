import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/export/export-format';
import type { FileEncoder } from '@/domain/export/file-encoder';
import { createFileName } from '@/domain/export/file-name';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import { loadShapes, type ReportProgress } from '@/domain/shape/load-shapes';
import type { Shape } from '@/domain/shape/shape';
import type { ReportContext } from '@/domain/report/report';
import type { Adapters } from '../services';
import type { SvgView } from './export-services';
import type { ExportSubject } from './export-subject';
import { scaleProgress } from '../core/progress';
import { listEpsgCodes, writeDataFile, writeDxfArchive } from './write-data-file';
import { writePdfReport } from './write-pdf-report';

export type ExportPorts = Pick<
  Adapters,
  'clock' | 'cacheFiles' | 'readGridFile' | 'printPdf' | 'captureSvg' | 'readReducedPhoto'
>;

export interface ExportRequest {
  format: ExportFormat;
  /** Holds only the items that the user selected. */
  subject: Omit<ExportSubject, 'projectId' | 'missingPhotoCount'>;
  /** Its `coordDisplay` is the selected coordinate system. */
  context: ReportContext;
  hasDecimalComma?: boolean;
  /** The preview that becomes the PNG. */
  imageView?: SvgView | null;
  /** In `cacheFiles`. */
  outputDirectory: string;
}

interface ExportedFile {
  path: string;
  mime: string;
}

const ZIP_MIME = 'application/zip';
/** The progress at which the shapes are loaded and writing starts. */
const LOADED_FRACTION = 0.2;

function createEncoder(
  format: Exclude<ExportFormat, 'pdf' | 'png'>,
  shapes: readonly Shape[],
  { subject, context, hasDecimalComma = false }: ExportRequest,
): FileEncoder {
  switch (format) {
    case 'dxf':
      return createDxfEncoder(shapes);
    case 'kml':
      return createKmlEncoder(subject.title);
    case 'geojson':
      return createGeoJsonEncoder(subject.title);
    case 'csv':
      return createCsvEncoder({ coordinateSystem: context.coordDisplay, hasDecimalComma });
  }
}

/** Needs no network. A failure leaves no partial file. */
export async function createExportFile(
  ports: ExportPorts,
  request: ExportRequest,
  reportProgress: ReportProgress,
): Promise<ExportedFile> {
  const { format, subject, context, imageView = null, outputDirectory } = request;
  const { cacheFiles, readGridFile } = ports;
  const getPath = (extension: string): string =>
    `${outputDirectory}/${createFileName(subject.title, extension)}`;
  const file = { path: getPath(format), mime: EXPORT_FORMATS[format].mime };

  if (format === 'png') {
    await cacheFiles.writeFile(file.path, await ports.captureSvg(imageView));
    return file;
  }

  const reportLoading = scaleProgress(reportProgress, 0, LOADED_FRACTION);
  const reportWriting = scaleProgress(reportProgress, LOADED_FRACTION, 1);
  const shapes = await loadShapes(subject, context.t, readGridFile, reportLoading);
  if (format === 'pdf') {
    await writePdfReport(ports, file.path, { ...subject, shapes }, context, reportWriting);
    return file;
  }
  if (format === 'dxf' && listEpsgCodes(shapes).length > 1) {
    const archive = { path: getPath('zip'), mime: ZIP_MIME };
    await writeDxfArchive(
      cacheFiles.openWriter(archive.path),
      subject.title,
      shapes,
      reportWriting,
    );
    return archive;
  }
  const encoder = createEncoder(format, shapes, request);
  await writeDataFile(cacheFiles.openWriter(file.path), encoder, shapes, reportWriting);
  return file;
}
