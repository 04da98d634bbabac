import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoordinateSystem } from '@/domain/preferences';
import { SegmentedControl } from '@/ui/segmented-control';

interface CoordinateSystemControlProps {
  value: CoordinateSystem;
  onChange: (system: CoordinateSystem) => void;
}

export function CoordinateSystemControl(props: CoordinateSystemControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl<CoordinateSystem>
      {...props}
      label={t('common.coordinateSystem')}
      options={[
        { value: 'national', label: t('common.nationalGrid') },
        { value: 'wgs84', label: t('common.wgs84') },
      ]}
    />
  );
}
