import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeConstraints, getConstraintCaveat } from '@/domain/land/describe-constraints';
import type { LandData } from '@/domain/land/land-data';
import { DetailRow } from '@/ui/detail-row';
import { RowGroup } from './row-group';

export function ConstraintRows({ landData }: { landData: LandData }): ReactElement | null {
  const { t } = useTranslation();
  const rows = describeConstraints(landData, t);
  if (rows.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('land.planning')} footnote={getConstraintCaveat(landData, t)}>
      {rows.map(({ key, label, value, status }) => (
        <DetailRow key={key} label={label} value={value} isMuted={status !== 'present'} />
      ))}
    </RowGroup>
  );
}
