import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { showItemOnMap, showParcelOnMap } from '@/application/map/map-link';
import { getParcelKey } from '@/domain/parcel/parcel';
import type { LocalItem } from '@/domain/search/local-index';
import { getParcelTitle } from '@/domain/shape/shape';
import { ListRow } from '@/ui/list-row';
import { LotBadge } from '@/ui/lot-badge';
import { PagedListGroup } from '../parcel/paged-list-group';
import { useDescribeParcel } from '../parcel/use-describe-parcel';

/** A village's name matches all parcels in it, which must not push the village off the screen. */
const FIRST_PAGE_SIZE = 4;

function openItem(item: LocalItem): void {
  if (item.kind === 'drawing') {
    router.replace({ pathname: '/drawing', params: { itemId: item.itemId } });
  } else if (item.itemId === undefined) {
    showParcelOnMap(item.parcel);
  } else {
    showItemOnMap(item.itemId);
  }
}

function LocalItemRow({ item, onPress }: { item: LocalItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const describeParcel = useDescribeParcel();
  const lotBadge = item.lot && <LotBadge lot={item.lot} />;
  if (item.kind === 'drawing') {
    const { kind, areaM2 } = item.drawing;
    return (
      <ListRow
        glyph={kind === 'point' ? MapPin : PencilRuler}
        title={item.name ? item.name : t('shape.untitledDrawing')}
        description={areaM2 === null ? undefined : formatArea(areaM2)}
        onPress={onPress}
      >
        {lotBadge}
      </ListRow>
    );
  }
  const texts = [item.name ?? '', getParcelTitle(item.parcel), describeParcel(item.parcel)];
  const [title, ...details] = texts.filter(Boolean);
  return (
    <ListRow glyph={LandPlot} title={title} description={details.join(' · ')} onPress={onPress}>
      {lotBadge}
    </ListRow>
  );
}

interface LocalItemListProps {
  items: LocalItem[];
  onSelect: () => void;
}

export function LocalItemList({ items, onSelect }: LocalItemListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedListGroup
      title={t('search.onThisPhone')}
      items={items}
      firstPageSize={FIRST_PAGE_SIZE}
      renderRow={(item) => (
        <LocalItemRow
          key={item.kind === 'drawing' ? item.itemId : (item.itemId ?? getParcelKey(item.parcel))}
          item={item}
          onPress={() => {
            onSelect();
            openItem(item);
          }}
        />
      )}
    />
  );
}
