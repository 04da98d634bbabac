import Route from 'lucide-react-native/icons/route';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { MajorSide } from '@/domain/geometry/major-sides';
import { joinParts } from '@/domain/report/table';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { NumberBadge } from '@/ui/number-badge';
import { getSideHighlight } from './highlight';
import type { ShapeTabProps } from './shape-tab-props';

interface SideRowProps extends ShapeTabProps {
  side: MajorSide;
  /** A further control at the end of the row. */
  children?: ReactNode;
}

export function formatSideNumbers({ from, to }: MajorSide): string {
  return `${from.number}–${to.number}`;
}

export function SideRow({
  side,
  shape,
  highlight,
  onHighlight,
  onNavigate,
  children,
}: SideRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatNumber } = useFormatters();
  const { number, sides, lengthM, bearingDeg } = side;
  const sideHighlight = getSideHighlight(side);
  const isSelected = highlight?.kind === sideHighlight.kind && highlight.number === number;
  const details = [
    bearingDeg !== null && t('shape.bearing', { degrees: formatNumber(bearingDeg, 1) }),
    sides.length > 1 && t('shape.sideCount', { count: sides.length }),
  ];
  return (
    <ListRow
      leading={<NumberBadge value={formatSideNumbers(side)} isSelected={isSelected} />}
      title={formatLength(lengthM)}
      description={joinParts(details)}
      isSelected={isSelected}
      onPress={() => onHighlight(isSelected ? null : sideHighlight)}
      trailing={
        <Row gap="none">
          {isSelected && (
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
          )}
          {children}
        </Row>
      }
    />
  );
}
