import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParcelShape } from '@/domain/shape/shape';
import { ListRow } from '@/ui/list-row';
import { ShapeActionList } from '../shape/shape-action-list';
import type { PanelActions } from './use-panel-actions';

interface ParcelActionListProps {
  shape: ParcelShape;
  actions: PanelActions;
}

export function ParcelActionList({ shape, actions }: ParcelActionListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeActionList shape={shape} onNavigate={actions.openScreen} onExport={actions.exportParcel}>
      {shape.item && (
        <ListRow
          glyph={FolderPlus}
          title={t('parcelPanel.addToAnotherProject')}
          onPress={actions.addToProject}
        />
      )}
    </ShapeActionList>
  );
}
