import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useAttachmentFile } from '@/application/project/use-attachment-file';
import { convertToAttachment } from '@/domain/records/record-conversion';
import type { RecordOf, SyncRecord } from '@/domain/records/records';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADII } from '@/ui/tokens';
import { getRecordGlyph, getRecordTitle } from './record-titles';

interface RecordCardProps {
  record: SyncRecord;
  description: string;
  /** The actions, below the text. */
  children: ReactNode;
}

function RecordIcon({ record }: { record: SyncRecord }): ReactElement {
  return <Icon glyph={getRecordGlyph(record)} color="textSecondary" />;
}

function PhotoThumbnail({ record }: { record: RecordOf<'attachment'> }): ReactElement {
  const uri = useAttachmentFile(convertToAttachment(record))?.uri;
  return uri ? (
    <Image
      accessible
      role="img"
      aria-label={record.fileName}
      source={{ uri }}
      resizeMethod="resize"
      style={styles.thumbnail}
    />
  ) : (
    <RecordIcon record={record} />
  );
}

export function RecordCard({ record, description, children }: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {record.type === 'attachment' && record.attachmentType === 'photo' ? (
          <PhotoThumbnail record={record} />
        ) : (
          <RecordIcon record={record} />
        )}
        <Column isFlexible gap="xs">
          <Text variant="strong">{getRecordTitle(t, record)}</Text>
          <Text variant="secondary">{description}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 72, borderRadius: RADII.input },
});
