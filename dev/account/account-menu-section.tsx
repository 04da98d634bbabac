import type { Sheet } from '@/ui/use-sheet';

export function AccountMenuSection({ sheet }: { sheet: Sheet }): null {
  return null;
}
