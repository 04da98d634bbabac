import type { CoreAdapters } from '@/application/core/core-services';
import type { FieldAdapters } from '@/application/field/field-services';

export async function createDevFieldAdapters(core: CoreAdapters): Promise<FieldAdapters> {
  return {};
}
