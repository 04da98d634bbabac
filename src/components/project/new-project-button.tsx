import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRequireProjectSlot } from '@/application/project/use-require-project-slot';
import { Button } from '@/ui/button';
import type { Sheet } from '@/ui/use-sheet';

interface NewProjectButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  /** The controller of a `NewProjectSheet`, opened after Sign-in and the Paywall where needed. */
  sheet: Sheet;
}

export function NewProjectButton({ label, variant, sheet }: NewProjectButtonProps): ReactElement {
  const requireProjectSlot = useRequireProjectSlot();
  const { mutate: startCreation } = useMutation({
    mutationFn: async () => {
      if (await requireProjectSlot()) {
        sheet.open();
      }
    },
  });
  return <Button label={label} variant={variant} glyph={Plus} onPress={startCreation} />;
}
