import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncRecord } from '@/domain/records/records';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { getRecordGlyph, getRecordTitle } from './record-titles';

interface RecordCardProps {
  record: SyncRecord;
  description: string;
  /** The actions, below the text. */
  children: ReactNode;
}

export function RecordCard({ record, description, children }: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon glyph={getRecordGlyph(record)} color="textSecondary" />
        <Column isFlexible gap="xs">
          <Text variant="strong">{getRecordTitle(t, record)}</Text>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
