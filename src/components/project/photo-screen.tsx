import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { shareAttachment } from '@/application/project/share-attachment';
import { useAttachmentFile } from '@/application/project/use-attachment-file';
import type { Attachment } from '@/domain/project/entities';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { AttachmentBadge } from './attachment-badge';
import { PhotoCaption } from './photo-caption';
import { ProjectRoute } from './project-route';
import { useDeletionPrompt } from './use-deletion-prompt';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  photos: Attachment[];
  index: number;
  projectName: string;
}

function PhotoViewer({ photos, index, projectName }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDateTime } = useFormatters();
  const photo = photos[index];
  const file = useAttachmentFile(photo);
  const { requestDeletion, confirmationSheet } = useDeletionPrompt();
  const sharing = useMutation({ mutationFn: () => shareAttachment(services, photo) });
  const name = t('attachment.photoNumber', { number: index + 1 });

  function showAdjacentPhoto(step: number): void {
    router.setParams({ photoId: (photos[index + step] ?? photo).id });
  }

  return (
    <Screen
      kind="modal"
      title={t('attachment.photoPosition', { number: index + 1, total: photos.length })}
      subtitle={formatDateTime(photo.createdAt)}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            label={t('common.share')}
            glyph={Share}
            isDisabled={!file?.uri || sharing.isPending}
            onPress={sharing.mutate}
          />
          <IconButton
            label={t('deletion.deleteNamed', { name })}
            glyph={Trash2}
            onPress={() => requestDeletion({ id: photo.id, name, closesScreen: true })}
          />
        </>
      }
      footer={
        <>
          <PhotoCaption photo={photo} projectName={projectName} />
          <Row justify="space-between">
            <IconButton
              variant="outlined"
              isRepeatable
              label={t('attachment.previousPhoto')}
              glyph={ChevronLeft}
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <AttachmentBadge status={file?.status} />
            <IconButton
              variant="outlined"
              isRepeatable
              label={t('attachment.nextPhoto')}
              glyph={ChevronRight}
              isDisabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </Row>
        </>
      }
    >
      {file?.uri ? (
        <ZoomablePhoto key={photo.id} uri={file.uri} label={name} onSwipe={showAdjacentPhoto} />
      ) : (
        file && <EmptyState glyph={ImageOff} tone="neutral" title={t('attachment.photoMissing')} />
      )}
      {confirmationSheet}
    </Screen>
  );
}

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams();
  const title = t('common.photos');
  return (
    <ProjectRoute
      title={title}
      renderScreen={({ project, attachments }) => {
        const photos = attachments.filter(({ type }) => type === 'photo');
        const index = photos.findIndex(({ id }) => id === photoId);
        return index >= 0 ? (
          <PhotoViewer photos={photos} index={index} projectName={project.name} />
        ) : (
          <Screen kind="modal" title={title}>
            <EmptyState glyph={ImageOff} tone="neutral" title={t('errors.item-not-found')} />
          </Screen>
        );
      }}
    />
  );
}
