import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileInput from 'lucide-react-native/icons/file-input';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { ProjectListing } from '@/domain/records/project-listing';
import { BottomSheet } from '@/ui/bottom-sheet';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { useSheet, type Sheet } from '@/ui/use-sheet';
import { openGuideArticle } from '../guide/guide-button';
import { ProjectNameForm } from './project-name-form';
import type { DeletionTarget } from './use-deletion-prompt';

interface ProjectMenuProps {
  sheet: Sheet;
  listing: ProjectListing;
  onDelete: (target: DeletionTarget) => void;
}

export function ProjectMenu({ sheet, listing, onDelete }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const { projects } = useServices();
  const renameSheet = useSheet();
  const { id: projectId, name } = listing.project;
  const params = { projectId };

  async function runAfterClosing(action: () => void): Promise<void> {
    await sheet.close();
    action();
  }

  async function renameProject(newName: string): Promise<void> {
    await projects.renameProject(projectId, newName);
    await renameSheet.close();
  }

  function requestDeletion(): void {
    onDelete({ id: projectId, name, isProject: true, closesScreen: true });
  }

  return (
    <>
      <BottomSheet sheet={sheet} title={name}>
        <ListGroup>
          <ListRow
            glyph={FileInput}
            title={t('projectDetail.import')}
            onPress={() => runAfterClosing(() => router.navigate({ pathname: '/import', params }))}
          />
          {listing.parcels.length > 0 && (
            <ListRow
              glyph={RefreshCw}
              title={t('parcelChanges.title')}
              onPress={() =>
                runAfterClosing(() => router.navigate({ pathname: '/parcel-changes', params }))
              }
            />
          )}
          <ListRow
            glyph={Archive}
            title={t('projectDetail.exportArchive')}
            onPress={() =>
              runAfterClosing(() => router.navigate({ pathname: '/archive-export', params }))
            }
          />
          <ListRow
            glyph={Pencil}
            title={t('common.rename')}
            onPress={() => runAfterClosing(renameSheet.open)}
          />
          <ListRow
            glyph={CircleQuestionMark}
            title={t('guide.open')}
            onPress={() => runAfterClosing(() => openGuideArticle('projects'))}
          />
          <ListRow
            glyph={Trash2}
            title={t('projectDetail.deleteProject')}
            isDestructive
            onPress={() => runAfterClosing(requestDeletion)}
          />
        </ListGroup>
      </BottomSheet>
      <BottomSheet sheet={renameSheet} title={t('common.rename')} hasInput>
        <ProjectNameForm
          initialName={name}
          submitLabel={t('common.save')}
          onSubmit={renameProject}
        />
      </BottomSheet>
    </>
  );
}
