import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tags from 'lucide-react-native/icons/tags';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { ProjectListing } from '@/domain/records/project-listing';
import { BottomSheet } from '@/ui/bottom-sheet';
import { MenuButton, type MenuAction } from '@/ui/menu-sheet';
import { useSheet } from '@/ui/use-sheet';
import { openGuideArticle } from '../guide/guide-button';
import { ProjectNameForm } from './project-name-form';
import type { DeletionTarget } from './use-deletion-prompt';

interface ProjectMenuProps {
  listing: ProjectListing;
  onDelete: (target: DeletionTarget) => void;
}

export function ProjectMenu({ listing, onDelete }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const { projects } = useServices();
  const renameSheet = useSheet();
  const { id: projectId, name } = listing.project;
  const params = { projectId };

  async function renameProject(newName: string): Promise<void> {
    await projects.renameProject(projectId, newName);
    await renameSheet.close();
  }

  const actions: MenuAction[] = [
    {
      title: t('lot.new'),
      glyph: Tags,
      isHidden: listing.parcels.length + listing.drawings.length === 0,
      onSelect: () => router.navigate({ pathname: '/lot', params }),
    },
    {
      title: t('parcelChanges.title'),
      glyph: RefreshCw,
      isHidden: listing.parcels.length === 0,
      onSelect: () => router.navigate({ pathname: '/parcel-changes', params }),
    },
    {
      title: t('projectDetail.exportArchive'),
      glyph: Archive,
      onSelect: () => router.navigate({ pathname: '/archive-export', params }),
    },
    { title: t('common.rename'), glyph: Pencil, onSelect: renameSheet.open },
    {
      title: t('guide.open'),
      glyph: CircleQuestionMark,
      onSelect: () => openGuideArticle('projects'),
    },
    {
      title: t('projectDetail.deleteProject'),
      glyph: Trash2,
      isDestructive: true,
      onSelect: () => onDelete({ id: projectId, name, isProject: true, closesScreen: true }),
    },
  ];
  return (
    <>
      <MenuButton title={name} actions={actions} />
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
