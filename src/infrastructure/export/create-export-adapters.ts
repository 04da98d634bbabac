import type { CoreAdapters } from '@/application/core/core-services';
import type { ExportAdapters } from '@/application/export/export-services';

export function createExportAdapters(core: CoreAdapters): ExportAdapters {
  return {};
}
