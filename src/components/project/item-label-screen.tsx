import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectListing } from '@/application/project/use-projects';
import { listLots } from '@/domain/project/lots';
import type { ShapeItem } from '@/domain/shape/shape';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute } from '../shell/query-route';
import { ShapeRoute } from '../shell/shape-route';
import { ItemLabelForm } from './item-label-form';

function ItemLabelLoader(props: { item: ShapeItem; placeholder: string }): ReactElement {
  const { t } = useTranslation();
  const query = useProjectListing(props.item.projectId);
  return (
    <QueryRoute
      title={t('itemLabel.title')}
      query={query}
      renderScreen={({ project, parcels, drawings }) => (
        <ItemLabelForm
          {...props}
          projectName={project.name}
          lots={listLots([...parcels, ...drawings])}
        />
      )}
    />
  );
}

export function ItemLabelScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeRoute
      title={t('itemLabel.title')}
      renderScreen={({ item, title }) =>
        item ? <ItemLabelLoader item={item} placeholder={title} /> : <NotFoundScreen />
      }
    />
  );
}
