import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { CoreAdapters } from '@/application/core/core-services';
import type { ExportAdapters } from '@/application/export/export-services';
import { AppError } from '@/domain/errors/app-error';
import type { PlanSize } from '@/domain/plan/plan';
import { captureSvg } from './capture-svg';
import { readReducedPhoto } from './read-reduced-photo';

/** The report's pages carry their own margins. Android reads `@page` instead of this option. */
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
/** Android would otherwise scale the text with the system font size. */
const TEXT_ZOOM_PERCENT = 100;

async function printToTemporaryFile(html: string, pageSize: PlanSize): Promise<File> {
  try {
    const { uri } = await printToFileAsync({
      html,
      ...pageSize,
      margins: NO_MARGINS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    return new File(uri);
  } catch (cause) {
    throw new AppError('export-print-failed', `printing failed for htmlLength=${html.length}`, {
      cause,
    });
  }
}

export function createExportAdapters({
  cacheFiles,
}: Pick<CoreAdapters, 'cacheFiles'>): ExportAdapters {
  return {
    printPdf: async (html, path, pageSize) => {
      const temporaryFile = await printToTemporaryFile(html, pageSize);
      try {
        await cacheFiles.copyFromUri(temporaryFile.uri, path);
      } finally {
        temporaryFile.delete();
      }
    },
    captureSvg,
    readReducedPhoto,
  };
}
