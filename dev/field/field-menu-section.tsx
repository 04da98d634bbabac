import type { Sheet } from '@/ui/use-sheet';

export function FieldMenuSection({ sheet }: { sheet: Sheet }): null {
  return null;
}
