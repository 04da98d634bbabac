import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { Grid } from '@/domain/geodesy/grids';
import { Notice } from '@/ui/notice';

/** Shown for a grid without an open datum grid, such as Romania's. */
export function ConversionAccuracyNotice({ grid }: { grid: Grid | null }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  if (grid?.conversionAccuracyM === undefined) {
    return null;
  }
  const accuracy = formatLength(grid.conversionAccuracyM, 1);
  return (
    <Notice tone="warning" message={t('shape.conversionAccuracy', { grid: grid.name, accuracy })} />
  );
}
