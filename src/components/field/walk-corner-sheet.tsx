import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import type { DrawingPoint } from '@/domain/project/entities';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Sheet } from '@/ui/use-sheet';

interface WalkCornerSheetProps {
  sheet: Sheet;
  points: readonly DrawingPoint[];
  cornerIndex: number;
  onSelect: (cornerIndex: number) => void;
  onClosed: () => void;
  onMarkAgain: () => void;
  onDelete: () => void;
}

/** Corrects one corner of a walk in progress. The map stays visible to show which. */
export function WalkCornerSheet({
  sheet,
  points,
  cornerIndex,
  onSelect,
  onClosed,
  onMarkAgain,
  onDelete,
}: WalkCornerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accuracyM = points.at(cornerIndex)?.accuracyM;
  const selectAdjacentCorner = (step: number): void =>
    onSelect((cornerIndex + step + points.length) % points.length);
  return (
    <BottomSheet
      sheet={sheet}
      title={t('common.cornerNumber', { number: cornerIndex + 1 })}
      subtitle={accuracyM === undefined ? undefined : formatAccuracy(accuracyM, formatters)}
      hasClearBackdrop
      onClosed={onClosed}
      headerActions={
        <>
          <IconButton
            label={t('navigator.previous')}
            glyph={ChevronLeft}
            isRepeatable
            onPress={() => selectAdjacentCorner(-1)}
          />
          <IconButton
            label={t('navigator.next')}
            glyph={ChevronRight}
            isRepeatable
            onPress={() => selectAdjacentCorner(1)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('walk.markAgainHint')}</Text>
      <Row canWrap>
        <Button
          isFlexible
          variant="danger"
          label={t('measure.deleteCorner')}
          onPress={() => sheet.close().then(onDelete)}
        />
        <Button
          isFlexible
          label={t('walk.markAgain')}
          onPress={() => sheet.close().then(onMarkAgain)}
        />
      </Row>
    </BottomSheet>
  );
}
