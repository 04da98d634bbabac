import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getParcelTitle } from '@/domain/shape/shape';
import { getParcelKey, type ParcelSummary } from '@/domain/parcel/parcel';
import { LinkButton } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { useDescribeParcel } from './use-describe-parcel';

/** A railway or an estate road can have hundreds of neighbours. */
const PAGE_SIZE = 30;

interface ParcelSummaryListProps {
  title: string;
  parcels: readonly ParcelSummary[];
  onSelect: (parcel: ParcelSummary) => void;
}

export function ParcelSummaryList({
  title,
  parcels,
  onSelect,
}: ParcelSummaryListProps): ReactElement | null {
  const { t } = useTranslation();
  const describeParcel = useDescribeParcel();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (parcels.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {parcels.slice(0, rowCount).map((parcel) => (
        <ListRow
          key={getParcelKey(parcel)}
          glyph={LandPlot}
          title={getParcelTitle(parcel)}
          description={describeParcel(parcel)}
          onPress={() => onSelect(parcel)}
        />
      ))}
      {parcels.length > rowCount && (
        <LinkButton
          label={t('parcelPanel.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
