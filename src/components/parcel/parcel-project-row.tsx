import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShapeItem } from '@/domain/shape/shape';
import { IconButton } from '@/ui/icon-button';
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
  const { id: itemId, projectId, lot } = item;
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
      trailing={
        <IconButton
          label={t('itemLabel.title')}
          glyph={Pencil}
          onPress={() => actions.openScreen({ pathname: '/item-label', params: { itemId } })}
        />
      }
    >
      {lot && <LotBadge lot={lot} />}
    </ListRow>
  );
}
