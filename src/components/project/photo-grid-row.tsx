import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useAttachmentFile } from '@/application/project/use-attachment-file';
import type { Attachment } from '@/domain/project/entities';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AttachmentBadge } from './attachment-badge';
import { RefusalBadge } from './refusal-badge';

export const PHOTO_COLUMN_COUNT = 2;

function PhotoTile({ photo, number }: { photo: Attachment; number: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const file = useAttachmentFile(photo);
  const params = { projectId: photo.projectId, photoId: photo.id };
  return (
    <Column isFlexible gap="xs">
      <Touchable
        aria-label={t('attachment.photoNumber', { number })}
        onPress={() => router.navigate({ pathname: '/photo', params })}
        style={[styles.tile, { backgroundColor: colors.surfaceSunken }]}
      >
        {file?.uri ? (
          <Image source={{ uri: file.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : (
          file && <Icon glyph={ImageOff} color="textSecondary" />
        )}
      </Touchable>
      {Boolean(photo.caption) && (
        <Text variant="secondary" color="text" numberOfLines={2}>
          {photo.caption}
        </Text>
      )}
      <Row canWrap gap="xs">
        <AttachmentBadge status={file?.status} />
        <RefusalBadge recordId={photo.id} />
      </Row>
    </Column>
  );
}

interface PhotoGridRowProps {
  photos: Attachment[];
  firstNumber: number;
}

export function PhotoGridRow({ photos, firstNumber }: PhotoGridRowProps): ReactElement {
  return (
    <Row align="flex-start" gap="md" style={styles.row}>
      {photos.map((photo, index) => (
        <PhotoTile key={photo.id} photo={photo} number={firstNumber + index} />
      ))}
      {photos.length < PHOTO_COLUMN_COUNT && <Column isFlexible />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  tile: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
});
