import type { Sheet } from '@/ui/use-sheet';

export function MapMenuSection({ sheet }: { sheet: Sheet }): null {
  return null;
}
