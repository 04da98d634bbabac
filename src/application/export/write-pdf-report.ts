import type { ReportProgress } from '@/domain/shape/load-shapes';
import { renderPrintReport } from '@/domain/report/render-print-report';
import { A4_SIZE } from '@/domain/report/print-layout';
import type { DocumentContext, Report, ReportPhoto } from '@/domain/report/report';
import type { Adapters } from '../services';
import type { LocalPhoto } from './export-subject';
import { scaleProgress } from '../core/progress';

/** About 260 dots per inch at the printed size. */
const PHOTO_EDGE_PX = 900;
/** The progress at which the photos, and then the pages, are ready. Printing reports none. */
const PHOTOS_FRACTION = 0.3;
const PAGES_FRACTION = 0.9;

interface PdfRequest {
  path: string;
  report: Omit<Report, 'photos'> & { photos: LocalPhoto[] };
  listsAllCorners?: boolean;
}

export async function writePdfReport(
  { printPdf, readReducedPhoto }: Pick<Adapters, 'printPdf' | 'readReducedPhoto'>,
  { path, report, listsAllCorners }: PdfRequest,
  context: DocumentContext,
  reportProgress: ReportProgress,
): Promise<void> {
  // The iOS printer cannot load local files, so photos are embedded.
  const photos: ReportPhoto[] = [];
  for (const { uri, ...photo } of report.photos) {
    const jpegBase64 = await readReducedPhoto(uri, PHOTO_EDGE_PX);
    photos.push({ ...photo, url: `data:image/jpeg;base64,${jpegBase64}` });
    await reportProgress((PHOTOS_FRACTION * photos.length) / report.photos.length);
  }
  const html = await renderPrintReport({ ...report, photos }, context, {
    listsAllCorners,
    reportProgress: scaleProgress(reportProgress, PHOTOS_FRACTION, PAGES_FRACTION),
  });
  await printPdf(html, path, A4_SIZE);
}
