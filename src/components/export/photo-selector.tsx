import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { LocalPhoto } from '@/application/export/export-subject';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { VirtualList } from '@/ui/virtual-list';

interface PhotoSelectorProps {
  photos: LocalPhoto[];
  selectedIds: string[];
  maxCount: number;
  onChange: (selectedIds: string[]) => void;
}

const THUMBNAIL_SIZE = 84;

export function PhotoSelector({
  photos,
  selectedIds,
  maxCount,
  onChange,
}: PhotoSelectorProps): ReactElement {
  const { t } = useTranslation();
  const limitMessage = t('publicLink.photoLimit', { limit: maxCount });

  function togglePhoto(photoId: string): void {
    if (selectedIds.includes(photoId)) {
      onChange(selectedIds.filter((id) => id !== photoId));
    } else if (selectedIds.length < maxCount) {
      onChange([...selectedIds, photoId]);
    } else {
      showToast('info', limitMessage);
    }
  }

  return (
    <Column gap="sm" padding="md">
      <View style={styles.list}>
        <VirtualList
          horizontal
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item: { id, uri }, index }) => (
            <Touchable
              role="checkbox"
              aria-label={t('report.photoNumber', { number: index + 1 })}
              aria-checked={selectedIds.includes(id)}
              onPress={() => togglePhoto(id)}
              style={styles.photo}
            >
              <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
              <Column background="surface" style={styles.checkbox}>
                <Icon glyph={selectedIds.includes(id) ? SquareCheck : Square} color="info" />
              </Column>
            </Touchable>
          )}
        />
      </View>
      {photos.length > maxCount && <Text variant="secondary">{limitMessage}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { height: THUMBNAIL_SIZE },
  photo: { marginRight: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.input },
  checkbox: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, borderRadius: SPACING.xs },
});
