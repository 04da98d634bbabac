import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileInput from 'lucide-react-native/icons/file-input';
import Footprints from 'lucide-react-native/icons/footprints';
import Images from 'lucide-react-native/icons/images';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { startAddingParcels } from '@/application/map/map-link';
import { addDocument } from '@/application/project/add-attachments';
import type { PhotoSource } from '@/application/project/photo-picker';
import { hasErrorCode } from '@/domain/errors/app-error';
import { Button, LinkButton } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import type { ProjectTab } from './project-tabs';

const MAX_PHOTOS_PER_PICK = 20;

function DrawingActions({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row canWrap justify="space-around" gap="none">
        <LinkButton
          glyph={MapPinPlus}
          label={t('point.add')}
          onPress={() => router.navigate({ pathname: '/point', params: { projectId } })}
        />
        <LinkButton
          glyph={FileInput}
          label={t('import.title')}
          onPress={() => router.navigate({ pathname: '/import', params: { projectId } })}
        />
      </Row>
      <Row canWrap>
        <Button
          isFlexible
          glyph={Ruler}
          label={t('projectDetail.measure')}
          onPress={() => router.navigate({ pathname: '/measure', params: { projectId } })}
        />
        <Button
          isFlexible
          variant="secondary"
          glyph={Footprints}
          label={t('projectDetail.walk')}
          onPress={() => router.navigate({ pathname: '/walk', params: { projectId } })}
        />
      </Row>
    </>
  );
}

function PhotoActions({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { addPhotos, linking } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (source: PhotoSource) => addPhotos(projectId, source, MAX_PHOTOS_PER_PICK),
  });
  return (
    <>
      <Row>
        <Button
          isFlexible
          glyph={Camera}
          label={t('projectDetail.takePhoto')}
          isBusy={isPending}
          onPress={() => mutate('camera')}
        />
        <IconButton
          variant="outlined"
          glyph={Images}
          label={t('projectDetail.choosePhotos')}
          isDisabled={isPending}
          onPress={() => mutate('library')}
        />
      </Row>
      {hasErrorCode(error, 'camera-permission-denied') && (
        <LinkButton label={t('common.openSettings')} onPress={() => linking.openSettings()} />
      )}
    </>
  );
}

function DocumentAction({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: () => addDocument(services, projectId) });
  return (
    <Button
      glyph={Plus}
      label={t('projectDetail.addDocument')}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}

interface AddItemActionsProps {
  projectId: string;
  tab: ProjectTab;
}

export function AddItemActions({ projectId, tab }: AddItemActionsProps): ReactElement {
  const { t } = useTranslation();
  switch (tab) {
    case 'parcels':
      return (
        <Button
          glyph={Plus}
          label={t('projectDetail.addParcels')}
          onPress={() => startAddingParcels(projectId)}
        />
      );
    case 'drawings':
      return <DrawingActions projectId={projectId} />;
    case 'photos':
      return <PhotoActions projectId={projectId} />;
    case 'notes':
      return (
        <Button
          glyph={Plus}
          label={t('projectDetail.addNote')}
          onPress={() => router.navigate({ pathname: '/note', params: { projectId } })}
        />
      );
    case 'documents':
      return <DocumentAction projectId={projectId} />;
  }
}
