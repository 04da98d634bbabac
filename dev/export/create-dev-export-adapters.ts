import type { CoreAdapters } from '@/application/core/core-services';
import type { ExportAdapters } from '@/application/export/export-services';

export async function createDevExportAdapters(core: CoreAdapters): Promise<ExportAdapters> {
  return {};
}
