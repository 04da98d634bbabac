import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { Shape } from '@/domain/shape/shape';
import { DetailRow } from '@/ui/detail-row';

export function BoundaryDetails({ shape: { boundary, grid } }: { shape: Shape }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <DetailRow label={t('common.corners')} value={formatNumber(boundary.corners.length)} />
      {grid && (
        <DetailRow
          label={t('common.nationalGrid')}
          value={`${grid.name} (EPSG:${grid.epsgCode})`}
        />
      )}
    </>
  );
}
