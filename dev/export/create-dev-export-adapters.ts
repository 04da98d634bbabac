import { Platform } from 'react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import type { ExportAdapters } from '@/application/export/export-services';
import { AppError } from '@/domain/errors/app-error';
import { createExportAdapters } from '@/infrastructure/export/create-export-adapters';

/** A page cannot print to a file, so the preview opens the report in a tab and exports nothing. */
async function openReportInTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  throw new AppError('export-cancelled', 'the browser preview has no PDF printer');
}

export async function createDevExportAdapters(core: CoreAdapters): Promise<ExportAdapters> {
  const adapters = createExportAdapters(core);
  return Platform.OS === 'web' ? { ...adapters, printPdf: openReportInTab } : adapters;
}
