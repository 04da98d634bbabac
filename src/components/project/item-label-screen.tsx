import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShapeListing } from '@/application/project/use-projects';
import { listLots } from '@/domain/project/lots';
import type { ShapeItem } from '@/domain/shape/shape';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { ItemLabelForm } from './item-label-form';

function ItemLabelLoader({ item: { id, projectId } }: { item: ShapeItem }): ReactElement {
  const { t } = useTranslation();
  const { parcels, drawings } = useShapeListing(projectId);
  const items = [...parcels, ...drawings];
  const item = items.find((candidate) => candidate.id === id);
  return item ? (
    <ItemLabelForm item={item} lots={listLots(items)} />
  ) : (
    <Screen kind="modal" title={t('itemLabel.title')}>
      <LoadingState />
    </Screen>
  );
}

export function ItemLabelScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeRoute
      title={t('itemLabel.title')}
      renderScreen={({ item }) => (item ? <ItemLabelLoader item={item} /> : <NotFoundScreen />)}
    />
  );
}
