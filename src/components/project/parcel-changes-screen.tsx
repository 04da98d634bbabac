import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParcelChecks, type ParcelCheck } from '@/application/project/use-parcel-checks';
import type { ProjectListing } from '@/domain/records/project-listing';
import type { RecordOf } from '@/domain/records/records';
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
import { getRecordTitle } from './record-titles';

function CheckStatus({ check }: { check: ParcelCheck }): ReactElement {
  const { t } = useTranslation();
  if (check.isError) {
    return <IconButton label={t('common.tryAgain')} glyph={RefreshCw} onPress={check.refetch} />;
  }
  return check.isSuccess ? (
    <Badge tone="success" label={t('parcelChanges.unchanged')} />
  ) : (
    <Badge label={t('parcelChanges.checking')} />
  );
}

interface CheckResultProps {
  item: RecordOf<'parcel'>;
  check: ParcelCheck;
}

function CheckResult({ item, check }: CheckResultProps): ReactElement {
  const { t } = useTranslation();
  const describeParcel = useDescribeParcel();
  const title = getRecordTitle(t, item);
  if (check.data) {
    return <ChangedParcelCard itemId={item.id} title={title} {...check.data} />;
  }
  return (
    <ListGroup>
      <ListRow
        title={title}
        description={check.isError ? translateError(t, check.error) : describeParcel(item.summary)}
        trailing={<CheckStatus check={check} />}
      />
    </ListGroup>
  );
}

function ParcelChanges({ listing }: { listing: ProjectListing }): ReactElement {
  const { t } = useTranslation();
  const checks = useParcelChecks(listing.parcels);
  return (
    <Screen title={t('parcelChanges.title')} subtitle={listing.project.name}>
      <Text color="textSecondary">{t('parcelChanges.introduction')}</Text>
      <Column>
        {listing.parcels.map((item, index) => (
          <CheckResult key={item.id} item={item} check={checks[index]} />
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
      renderScreen={(listing) => <ParcelChanges listing={listing} />}
    />
  );
}
