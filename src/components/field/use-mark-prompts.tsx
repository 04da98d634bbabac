import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useUpdateWalk } from '@/application/field/use-walk';
import { isDrawingClosed } from '@/domain/drawing/measure-drawing';
import {
  appendCorner,
  findRepeatedCorner,
  replaceCorner,
  type MarkedPoint,
  type RepeatedCorner,
} from '@/domain/navigation/walk';
import { countDistanceDecimals } from '@/domain/positioning/format-uncertainty';
import { isWeakAccuracy } from '@/domain/positioning/signal-quality';
import type { DrawingPoint } from '@/domain/project/entities';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { useSheet } from '@/ui/use-sheet';
import { WeakSignalSheet } from './weak-signal-sheet';

interface Mark {
  point: MarkedPoint;
  /** The index of the corner that was marked again; undefined for a new corner. */
  replacedIndex?: number;
}

interface MarkPrompts {
  /** Stores `mark` in the walk, after asking about a weak signal or a repeated corner. */
  submitMark(mark: Mark): void;
  /** Render this once in the screen. */
  promptSheets: ReactElement;
}

export function useMarkPrompts(
  projectId: string | null,
  points: DrawingPoint[],
  onCloseOutline: () => void,
): MarkPrompts {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const updateWalk = useUpdateWalk(projectId);
  const weakSheet = useSheet();
  const repeatSheet = useSheet();
  const [weakMark, setWeakMark] = useState<Mark>();
  const [repeat, setRepeat] = useState<RepeatedCorner & { point: MarkedPoint }>();

  function storeMark({ point, replacedIndex }: Mark): void {
    updateWalk((walk) =>
      replacedIndex === undefined
        ? appendCorner(walk, point)
        : replaceCorner(walk, replacedIndex, point),
    );
  }

  function storeUnlessRepeated(mark: Mark): void {
    const repeatedCorner = findRepeatedCorner(points, mark.point);
    if (repeatedCorner && mark.replacedIndex === undefined) {
      setRepeat({ ...repeatedCorner, point: mark.point });
      repeatSheet.open();
    } else {
      storeMark(mark);
    }
  }

  function submitMark(mark: Mark): void {
    if (isWeakAccuracy(mark.point.accuracyM)) {
      setWeakMark(mark);
      weakSheet.open();
    } else {
      storeUnlessRepeated(mark);
    }
  }

  function renderRepeatActions({
    point,
    cornerIndex,
    distanceM,
  }: NonNullable<typeof repeat>): ReactElement {
    const canClose = cornerIndex === 0 && isDrawingClosed({ points, closed: true });
    const distance = formatLength(distanceM, countDistanceDecimals(point));
    return (
      <>
        <Text color="textSecondary">{t('walk.sameCornerMessage', { distance })}</Text>
        {canClose && (
          <Button
            isLarge
            label={t('walk.closeOutline')}
            onPress={() => repeatSheet.close().then(onCloseOutline)}
          />
        )}
        <Button
          isLarge={!canClose}
          variant={canClose ? 'secondary' : 'primary'}
          label={t('walk.replaceCorner', { number: cornerIndex + 1 })}
          onPress={() =>
            repeatSheet.close().then(() => storeMark({ point, replacedIndex: cornerIndex }))
          }
        />
        <Button
          variant="secondary"
          label={t('walk.addCorner')}
          onPress={() => repeatSheet.close().then(() => storeMark({ point }))}
        />
      </>
    );
  }

  return {
    submitMark,
    promptSheets: (
      <>
        <WeakSignalSheet
          sheet={weakSheet}
          accuracyM={weakMark?.point.accuracyM}
          onKeep={() => weakMark && storeUnlessRepeated(weakMark)}
        />
        <BottomSheet
          sheet={repeatSheet}
          title={t('walk.sameCornerTitle', { number: (repeat?.cornerIndex ?? 0) + 1 })}
          hasInput
        >
          {repeat && renderRepeatActions(repeat)}
        </BottomSheet>
      </>
    ),
  };
}
