import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { pickFormPhoto, type FormPhoto } from '@/application/field/form-photo';
import { useStoredPhoto } from '@/application/field/use-stored-photo';
import type { PhotoSource } from '@/application/project/photo-picker';
import { Button, LinkButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { RADII } from '@/ui/tokens';

interface PreviewProps {
  onRemove: () => void;
}

function Preview({ uri, onRemove }: PreviewProps & { uri: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="lg">
      <Image alt={t('cornerRecord.photo')} source={{ uri }} style={styles.photo} />
      <LinkButton label={t('cornerRecord.removePhoto')} onPress={onRemove} />
    </Row>
  );
}

function StoredPreview({ id, onRemove }: PreviewProps & { id: string }): ReactElement | null {
  const uri = useStoredPhoto(id)?.uri;
  return uri ? <Preview uri={uri} onRemove={onRemove} /> : null;
}

interface PhotoFieldProps {
  /** Undefined while the user has yet to choose one. */
  projectId: string | undefined;
  photo: FormPhoto;
  onChange: (photo: FormPhoto) => void;
  /** Called before the camera or the library opens. */
  onPickStart?: () => void;
}

/** A new photo replaces the current one. */
export function PhotoField({
  projectId,
  photo,
  onChange,
  onPickStart,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate: pickPhoto, isPending } = useMutation({
    mutationFn: async (source: PhotoSource) => {
      onPickStart?.();
      const pickedPhoto = await pickFormPhoto(services, source, projectId);
      if (pickedPhoto) {
        onChange(pickedPhoto);
      }
    },
  });
  const removePhoto = (): void => onChange(null);

  return (
    <Column>
      {photo && 'uri' in photo && <Preview uri={photo.uri} onRemove={removePhoto} />}
      {photo && 'id' in photo && <StoredPreview id={photo.id} onRemove={removePhoto} />}
      <Row canWrap>
        <Button
          isFlexible
          variant="secondary"
          label={t('cornerRecord.takePhoto')}
          glyph={Camera}
          isDisabled={isPending}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t('cornerRecord.choosePhoto')}
          glyph={Images}
          isDisabled={isPending}
          onPress={() => pickPhoto('library')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 128, height: 96, borderRadius: RADII.button },
});
