import type { ReactElement } from 'react';
import { Column } from './layout';
import { Text } from './text';

interface IntroductionProps {
  title: string;
  message: string;
}

export function Introduction({ title, message }: IntroductionProps): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="page">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
