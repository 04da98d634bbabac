import type { CoreServices } from '@/application/core/core-services';
import type { FieldAdapters, FieldServices } from '@/application/field/field-services';

export async function createFieldServices(
  base: CoreServices & FieldAdapters,
): Promise<FieldServices> {
  return {};
}
