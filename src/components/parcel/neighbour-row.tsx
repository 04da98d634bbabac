import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { RelatedParcel } from '@/domain/parcel/parcel';
import { describeSharedBoundary } from '@/domain/shape/describe-neighbour';
import { getParcelTitle } from '@/domain/shape/shape';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { NumberBadge } from '@/ui/number-badge';

interface NeighbourRowProps {
  neighbour: RelatedParcel;
  /** Also marks the shared boundary on the map. */
  number: number;
  isSelected: boolean;
  onToggleSelection: () => void;
  onOpen: () => void;
}

export function NeighbourRow({
  neighbour,
  number,
  isSelected,
  onToggleSelection,
  onOpen,
}: NeighbourRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sharedBoundary, areaM2 } = neighbour;
  const title = getParcelTitle(neighbour);
  const area = formatters.formatArea(areaM2);
  return (
    <ListRow
      leading={<NumberBadge value={number} isSelected={isSelected} />}
      title={sharedBoundary ? describeSharedBoundary(sharedBoundary, t, formatters) : title}
      description={sharedBoundary ? `${title} · ${area}` : area}
      isSelected={isSelected}
      onPress={onOpen}
      trailing={
        sharedBoundary && (
          <IconButton
            label={t('parcelPanel.showSharedBoundary', { title })}
            glyph={Eye}
            isChecked={isSelected}
            onPress={onToggleSelection}
          />
        )
      }
    />
  );
}
