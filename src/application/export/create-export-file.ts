import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { createFileName } from '@/domain/export/file-name';
import { encodeScheduleCsv } from '@/domain/report/describe-schedule';
import { loadReport } from '@/domain/report/load-report';
import { renderPlanSheets } from '@/domain/report/render-plan-sheets';
import type { DocumentContext, Report, ReportContent } from '@/domain/report/report';
import { loadShapes, type ReportProgress } from '@/domain/shape/load-shapes';
import { scaleProgress } from '../core/progress';
import type { Adapters } from '../services';
import type { ExportOptions } from './export-options';
import type { SvgView } from './export-services';
import type { LocalPhoto } from './export-subject';
import { writeDataExport } from './write-data-export';
import { writePdfReport } from './write-pdf-report';

export type ExportPorts = Pick<
  Adapters,
  'clock' | 'cacheFiles' | 'readGridFile' | 'printPdf' | 'captureSvg' | 'readReducedPhoto'
>;

export interface ExportRequest extends Partial<Omit<ExportOptions, 'coordinateSystem'>> {
  format: ExportOptions['format'];
  /** Holds only the items that the user selected. */
  subject: ReportContent<LocalPhoto>;
  /** Its `coordDisplay` is the selected coordinate system. */
  context: DocumentContext;
  /** The preview that becomes the PNG. */
  imageView?: SvgView | null;
  /** In `cacheFiles`. */
  outputDirectory: string;
}

interface ExportedFile {
  path: string;
  mime: string;
}

/** The progress at which the shapes are loaded and writing starts. */
const LOADED_FRACTION = 0.2;

/** The plan and the schedule would otherwise have the file names of the report and the corner list. */
function getFileTitle({ format, subject, context }: ExportRequest): string {
  return format === 'plan' || format === 'schedule'
    ? `${context.t(`export.documents.${format}`)} - ${subject.title}`
    : subject.title;
}

/** Needs no network. A failure leaves no partial file. */
export async function createExportFile(
  ports: ExportPorts,
  request: ExportRequest,
  reportProgress: ReportProgress,
): Promise<ExportedFile> {
  const {
    format,
    subject,
    context,
    outputDirectory,
    imageView = null,
    hasDecimalComma = false,
    listsAllCorners,
  } = request;
  const { cacheFiles, clock, readGridFile } = ports;
  const reportLoading = scaleProgress(reportProgress, 0, LOADED_FRACTION);
  const reportWriting = scaleProgress(reportProgress, LOADED_FRACTION, 1);

  function loadSubjectReport(): Promise<Report> {
    return loadReport(
      { ...subject, photos: [], createdAt: clock.now() },
      context,
      readGridFile,
      reportLoading,
    );
  }

  async function writeFile(
    extension: string,
    writeContent: (path: string) => Promise<void>,
  ): Promise<ExportedFile> {
    const path = `${outputDirectory}/${createFileName(getFileTitle(request), extension)}`;
    await writeContent(path);
    return { path, mime: EXPORT_FORMATS[format].mime };
  }

  switch (format) {
    case 'png': {
      const bytes = await ports.captureSvg(imageView);
      return writeFile('png', (path) => cacheFiles.writeFile(path, bytes));
    }
    case 'plan': {
      const { html, pageSize } = await renderPlanSheets(
        await loadSubjectReport(),
        context,
        request,
        reportWriting,
      );
      return writeFile('pdf', (path) => ports.printPdf(html, path, pageSize));
    }
    case 'pdf': {
      const report = { ...(await loadSubjectReport()), photos: subject.photos };
      return writeFile('pdf', (path) =>
        writePdfReport(ports, { path, report, listsAllCorners }, context, reportWriting),
      );
    }
    case 'schedule': {
      const text = encodeScheduleCsv(
        (await loadSubjectReport()).schedule,
        context,
        hasDecimalComma,
      );
      return writeFile('csv', (path) => cacheFiles.writeFile(path, text));
    }
    default: {
      const shapes = await loadShapes(subject, context.t, readGridFile, reportLoading);
      const coordinateSystem = context.coordDisplay;
      return writeDataExport(
        ports,
        { ...subject, format, shapes, coordinateSystem, hasDecimalComma, outputDirectory },
        reportWriting,
      );
    }
  }
}
