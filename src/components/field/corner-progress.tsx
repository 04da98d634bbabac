import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoundaryInspection } from '@/application/field/use-boundary-inspection';
import type { Shape } from '@/domain/shape/shape';
import { findNext } from '@/domain/navigation/corner-selection';
import { LinkButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { SIZES } from '@/ui/tokens';

interface CornerProgressProps {
  shape: Shape;
  /** The search for the next unvisited corner starts after this one. */
  currentCornerNumber?: number;
  onNavigate: (cornerNumber: number) => void;
}

/** "4 of 7 found" and the next unvisited corner. Empty until a corner has a record. */
export function CornerProgress({
  shape,
  currentCornerNumber = 0,
  onNavigate,
}: CornerProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const { recordsByCorner, foundCount, totalCount, unvisitedCorners } =
    useBoundaryInspection(shape);
  if (recordsByCorner.size === 0) {
    return null;
  }

  const label = t('cornerRecord.progress', { found: foundCount, total: totalCount });
  const otherCorners = unvisitedCorners.filter(({ number }) => number !== currentCornerNumber);
  const nextCorner = otherCorners.length > 0 ? findNext(otherCorners, currentCornerNumber) : null;
  return (
    <Row gap="md" style={{ minHeight: SIZES.touchTarget }}>
      <Column isFlexible gap="xs">
        <Text variant="secondaryStrong" isNumeric>
          {label}
        </Text>
        <ProgressBar label={label} fraction={foundCount / totalCount} />
      </Column>
      {nextCorner && (
        <Column isFlexible align="flex-end">
          <LinkButton
            label={t('cornerRecord.nextUnvisited', { number: nextCorner.number })}
            onPress={() => onNavigate(nextCorner.number)}
          />
        </Column>
      )}
    </Row>
  );
}
