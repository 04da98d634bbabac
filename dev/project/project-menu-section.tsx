import type { Sheet } from '@/ui/use-sheet';

export function ProjectMenuSection({ sheet }: { sheet: Sheet }): null {
  return null;
}
