import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutlineSimplified } from '@/domain/parcel/simplified-outline';
import { getShapeName, type ParcelShape } from '@/domain/shape/shape';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { LotBadge } from '@/ui/lot-badge';
import { Text } from '@/ui/text';
import { FloatingCard } from '@/ui/floating-card';
import { getHighlightedParts } from '../shape/highlight';
import { CornerRow } from '../shape/corner-row';
import type { ShapeTabProps } from '../shape/shape-tab-props';
import { SideRow } from '../shape/side-row';
import { useDescribeParcel } from './use-describe-parcel';

interface ParcelSummaryCardProps extends Pick<ShapeTabProps, 'highlight' | 'onHighlight'> {
  shape: ParcelShape;
  onOpenPanel: () => void;
  onClose: () => void;
}

/** Stays on the map after the Parcel Panel is dismissed, with the corner or side that is tapped. */
export function ParcelSummaryCard({
  onOpenPanel,
  onClose,
  ...rowProps
}: ParcelSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const describeParcel = useDescribeParcel();
  const { shape, highlight } = rowProps;
  const { corner, side } = getHighlightedParts(shape.boundary, highlight);
  return (
    <FloatingCard>
      {corner && <CornerRow {...rowProps} corner={corner} onNavigate={router.push} />}
      {side && <SideRow {...rowProps} side={side} onNavigate={router.push} />}
      <ListRow
        glyph={ChevronUp}
        title={getShapeName(shape)}
        description={describeParcel(shape.parcel)}
        onPress={onOpenPanel}
        trailing={<IconButton label={t('parcelPanel.closeParcel')} glyph={X} onPress={onClose} />}
      >
        {shape.item && <Badge tone="success" label={t('parcelPanel.saved')} />}
        {shape.item?.lot && <LotBadge lot={shape.item.lot} />}
        {isOutlineSimplified(shape.parcel) && (
          <Text variant="metadata" color="warning">
            {t('common.simplifiedOutline')}
          </Text>
        )}
      </ListRow>
    </FloatingCard>
  );
}
