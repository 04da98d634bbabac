import type { UseQueryResult } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentParcels } from '@/application/project/use-current-parcels';
import { getParcelTitle } from '@/domain/map/shape';
import type { Parcel } from '@/domain/parcel/parcel';
import { hasOutlineChanged } from '@/domain/project/compare-outlines';
import type { ProjectContent, ProjectParcel } from '@/domain/project/entities';
import { translateError } from '@/i18n/translate-error';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useDescribeParcel } from '../parcel/use-describe-parcel';
import { ChangedParcelCard } from './changed-parcel-card';
import { ProjectRoute } from './project-route';

interface ParcelCheckProps {
  item: ProjectParcel;
  lookup: UseQueryResult<Parcel>;
}

function LookupStatus({ lookup }: Pick<ParcelCheckProps, 'lookup'>): ReactElement {
  const { t } = useTranslation();
  if (lookup.isError) {
    return <IconButton label={t('common.tryAgain')} glyph={RefreshCw} onPress={lookup.refetch} />;
  }
  return lookup.isSuccess ? (
    <Badge tone="success" label={t('parcelChanges.unchanged')} />
  ) : (
    <Badge label={t('parcelChanges.checking')} />
  );
}

function ParcelCheck({ item, lookup }: ParcelCheckProps): ReactElement {
  const { t } = useTranslation();
  const describeParcel = useDescribeParcel();
  const { snapshot } = item;
  const currentParcel = lookup.data;
  if (currentParcel && hasOutlineChanged(snapshot, currentParcel)) {
    return <ChangedParcelCard item={item} currentParcel={currentParcel} />;
  }
  return (
    <ListGroup>
      <ListRow
        title={getParcelTitle(snapshot)}
        description={lookup.isError ? translateError(t, lookup.error) : describeParcel(snapshot)}
        trailing={<LookupStatus lookup={lookup} />}
      />
    </ListGroup>
  );
}

function ParcelChanges({ content }: { content: ProjectContent }): ReactElement {
  const { t } = useTranslation();
  const lookups = useCurrentParcels(content.parcels);
  return (
    <Screen title={t('parcelChanges.title')} subtitle={content.project.name}>
      <Text color="textSecondary">{t('parcelChanges.introduction')}</Text>
      <Column>
        {content.parcels.map((item, index) => (
          <ParcelCheck key={item.id} item={item} lookup={lookups[index]} />
        ))}
      </Column>
    </Screen>
  );
}

export function ParcelChangesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectRoute
      title={t('parcelChanges.title')}
      renderScreen={(content) => <ParcelChanges content={content} />}
    />
  );
}
