import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { ParcelShape } from '@/domain/shape/shape';
import { getSourceAttribution } from '@/domain/parcel/source-attributions';
import { DetailRow } from '@/ui/detail-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { ConversionAccuracyNotice } from '../shape/conversion-accuracy-notice';
import { OfficialRegisterButton } from './official-register-button';

export function ParcelSourceNotes({
  shape: { parcel, grid },
}: {
  shape: ParcelShape;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const attribution = getSourceAttribution(parcel);
  return (
    <Column>
      {attribution && <DetailRow label={t('common.source')} value={attribution.name} />}
      {parcel.dataDate !== undefined && (
        <DetailRow label={t('parcelPanel.recordDate')} value={formatDate(parcel.dataDate)} />
      )}
      <DetailRow label={t('parcelPanel.retrieved')} value={formatDate(parcel.fetchedAt)} />
      <OfficialRegisterButton parcel={parcel} />
      {parcel.countryCode === 'GB' && <Notice message={t('parcelPanel.generalBoundaries')} />}
      <ConversionAccuracyNotice grid={grid} />
      {attribution?.notices.map((notice) => (
        <Text key={notice} variant="metadata">
          {notice}
        </Text>
      ))}
    </Column>
  );
}
