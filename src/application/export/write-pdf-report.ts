import type { ReportProgress } from '@/domain/shape/load-shapes';
import { renderPrintReport } from '@/domain/report/render-print-report';
import type { Report, ReportContext, ReportPhoto } from '@/domain/report/report';
import type { Adapters } from '../services';
import type { LocalPhoto } from './export-subject';
import { scaleProgress } from '../core/progress';

/** About 260 dots per inch at the printed size. */
const PHOTO_EDGE_PX = 900;
/** The progress at which the photos, and then the pages, are ready. Printing reports none. */
const PHOTOS_FRACTION = 0.3;
const PAGES_FRACTION = 0.9;

export async function writePdfReport(
  { clock, printPdf, readReducedPhoto }: Pick<Adapters, 'clock' | 'printPdf' | 'readReducedPhoto'>,
  path: string,
  content: Omit<Report, 'createdAt' | 'photos'> & { photos: LocalPhoto[] },
  context: ReportContext,
  reportProgress: ReportProgress,
): Promise<void> {
  // The iOS printer cannot load local files, so photos are embedded.
  const photos: ReportPhoto[] = [];
  for (const { uri, ...photo } of content.photos) {
    const jpegBase64 = await readReducedPhoto(uri, PHOTO_EDGE_PX);
    photos.push({ ...photo, url: `data:image/jpeg;base64,${jpegBase64}` });
    await reportProgress((PHOTOS_FRACTION * photos.length) / content.photos.length);
  }
  const html = await renderPrintReport(
    { ...content, photos, createdAt: clock.now() },
    context,
    scaleProgress(reportProgress, PHOTOS_FRACTION, PAGES_FRACTION),
  );
  await printPdf(html, path);
}
