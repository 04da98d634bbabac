import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import type { CornerFinding } from '@/application/field/save-corner-record';
import type { PhotoSource } from '@/application/project/photo-picker';
import { Button, LinkButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { RADII } from '@/ui/tokens';

export function CornerPhotoField({ control }: { control: Control<CornerFinding> }): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { value: photoUri, onChange } = useController({ control, name: 'photoUri' }).field;
  const { mutate: pickPhoto, isPending } = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhotos(source, 1),
    onSuccess: (uris) => onChange(uris.at(0) ?? null),
  });

  if (photoUri) {
    return (
      <Row gap="lg">
        <Image alt={t('cornerRecord.photo')} source={{ uri: photoUri }} style={styles.photo} />
        <LinkButton label={t('cornerRecord.removePhoto')} onPress={() => onChange(null)} />
      </Row>
    );
  }
  return (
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
  );
}

const styles = StyleSheet.create({
  photo: { width: 128, height: 96, borderRadius: RADII.button },
});
