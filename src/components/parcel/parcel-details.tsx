import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { getShapeName, type ParcelShape } from '@/domain/shape/shape';
import { DetailRow } from '@/ui/detail-row';
import { Column } from '@/ui/layout';
import { BoundaryDetails } from '../shape/boundary-details';
import { useLocationText } from './use-location-text';

/** The attributes that neither the panel's header nor its readouts show. */
export function ParcelDetails({ shape }: { shape: ParcelShape }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { inspireId, nationalReference, locality, landUse, perimeterM, registeredAreaM2 } =
    shape.parcel;
  const headerTexts = [getShapeName(shape), useLocationText(shape.parcel)];
  const details = [
    { label: t('parcelPanel.nationalReference'), value: nationalReference },
    { label: t('common.parcelId'), value: inspireId },
    { label: t('common.locality'), value: locality },
    { label: t('parcelPanel.landUse'), value: landUse },
    {
      label: t('common.perimeter'),
      value: registeredAreaM2 === undefined ? undefined : formatLength(perimeterM),
    },
  ];
  return (
    <Column>
      {details.map(
        ({ label, value }) =>
          value !== undefined &&
          !headerTexts.includes(value) && <DetailRow key={label} label={label} value={value} />,
      )}
      <BoundaryDetails shape={shape} />
    </Column>
  );
}
