import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { Side } from '@/domain/geometry/boundary';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { NumberBadge } from '@/ui/number-badge';
import type { ShapeTabProps } from './shape-tab-props';

export function SideRow({
  side,
  shape,
  highlight,
  onHighlight,
  onNavigate,
}: ShapeTabProps & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatNumber } = useFormatters();
  const { number } = side;
  const isSelected = highlight?.kind === 'side' && highlight.number === number;
  return (
    <ListRow
      leading={
        <NumberBadge value={`${side.from.number}–${side.to.number}`} isSelected={isSelected} />
      }
      title={formatLength(side.lengthM)}
      description={t('shape.bearing', { degrees: formatNumber(side.bearingDeg, 1) })}
      isSelected={isSelected}
      onPress={() => onHighlight(isSelected ? null : { kind: 'side', number })}
      trailing={
        isSelected && (
          <IconButton
            label={t('shape.followSide')}
            glyph={Route}
            variant="outlined"
            onPress={() =>
              onNavigate({
                pathname: '/boundary-line',
                params: { ...shape.reference, side: number },
              })
            }
          />
        )
      }
    />
  );
}
