import type { CoreAdapters } from '@/application/core/core-services';
import type { FieldAdapters } from '@/application/field/field-services';

export function createFieldAdapters(core: CoreAdapters): FieldAdapters {
  return {};
}
