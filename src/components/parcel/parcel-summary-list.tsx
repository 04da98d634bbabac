import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';
import { getParcelKey, type ParcelSummary } from '@/domain/parcel/parcel';
import { getParcelTitle } from '@/domain/shape/shape';
import { ListRow } from '@/ui/list-row';
import { PagedListGroup } from './paged-list-group';
import { useDescribeParcel } from './use-describe-parcel';

interface ParcelSummaryListProps {
  title: string;
  parcels: readonly ParcelSummary[];
  onSelect: (parcel: ParcelSummary) => void;
}

export function ParcelSummaryList({
  title,
  parcels,
  onSelect,
}: ParcelSummaryListProps): ReactElement {
  const describeParcel = useDescribeParcel();
  return (
    <PagedListGroup
      title={title}
      items={parcels}
      renderRow={(parcel) => (
        <ListRow
          key={getParcelKey(parcel)}
          glyph={LandPlot}
          title={getParcelTitle(parcel)}
          description={describeParcel(parcel)}
          onPress={() => onSelect(parcel)}
        />
      )}
    />
  );
}
