import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { CoreAdapters } from '@/application/core/core-services';
import type { ExportAdapters } from '@/application/export/export-services';
import { AppError } from '@/domain/errors/app-error';
import { A4_SIZE } from '@/domain/report/print-layout';
import { captureSvg } from './capture-svg';
import { readReducedPhoto } from './read-reduced-photo';

/** The report's pages carry their own margins. Android reads `@page` instead of this option. */
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function printToTemporaryFile(html: string): Promise<File> {
  try {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: NO_MARGINS });
    return new File(uri);
  } catch (cause) {
    throw new AppError('export-print-failed', `printing failed for htmlLength=${html.length}`, {
      cause,
    });
  }
}

export function createExportAdapters({ cacheFiles }: CoreAdapters): ExportAdapters {
  return {
    printPdf: async (html, path) => {
      const temporaryFile = await printToTemporaryFile(html);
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
