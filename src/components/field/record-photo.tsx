import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useStoredPhoto } from '@/application/field/use-stored-photo';
import { Notice } from '@/ui/notice';
import { RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** The photo of a corner record or point. A press opens it full size. */
export function RecordPhoto({ photoId }: { photoId: string }): ReactElement | null {
  const { t } = useTranslation();
  const photo = useStoredPhoto(photoId);
  if (!photo) {
    return null;
  }
  const { projectId, uri } = photo;
  if (uri === null) {
    return <Notice tone="neutral" message={t('attachment.photoMissing')} />;
  }
  return (
    <Touchable
      aria-label={t('cornerRecord.photo')}
      onPress={() => router.push({ pathname: '/photo', params: { projectId, photoId } })}
    >
      <Image source={{ uri }} style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ photo: { height: 200, borderRadius: RADII.card } });
