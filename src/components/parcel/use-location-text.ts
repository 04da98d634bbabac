import { useTranslation } from 'react-i18next';
import { useLandData } from '@/application/land/use-land-data';
import { getNearestStreetName } from '@/domain/land/land-data';
import type { Parcel } from '@/domain/parcel/parcel';

/** The nearest street, such as "Near Guernsey Grove", or else the locality or the country. */
export function useLocationText(parcel: Parcel): string {
  const { t } = useTranslation();
  const street = getNearestStreetName(useLandData(parcel).landData);
  if (street !== null) {
    return t('land.nearStreet', { street });
  }
  return parcel.locality ?? t(`countries.${parcel.countryCode}`);
}
