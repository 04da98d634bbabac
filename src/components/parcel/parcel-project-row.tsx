import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShapeItem } from '@/domain/shape/shape';
import { ListRow } from '@/ui/list-row';
import { LotBadge } from '@/ui/lot-badge';
import type { PanelActions } from './use-panel-actions';

export function ChooseProjectRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      glyph={Folders}
      title={t('projects.choose')}
      description={t('saveTarget.ambiguous')}
      onPress={onPress}
    />
  );
}

interface ParcelProjectRowProps {
  item: ShapeItem;
  actions: PanelActions;
}

/** The project and lot of a saved parcel. */
export function ParcelProjectRow({ item, actions }: ParcelProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { projectId, lot } = item;
  if (actions.isInSeveralProjects) {
    return <ChooseProjectRow onPress={actions.chooseProject} />;
  }
  return (
    <ListRow
      glyph={Folder}
      title={actions.projectName ?? t('parcelPanel.saved')}
      onPress={() =>
        actions.openScreen({ pathname: '/project/[projectId]', params: { projectId } })
      }
    >
      {lot && <LotBadge lot={lot} />}
    </ListRow>
  );
}
