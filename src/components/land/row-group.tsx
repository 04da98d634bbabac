import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

interface RowGroupProps {
  title?: string;
  footnote: string | null;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label">
          {title}
        </Text>
      )}
      {children}
      {footnote !== null && <Text variant="metadata">{footnote}</Text>}
    </Column>
  );
}
