import Crosshair from 'lucide-react-native/icons/crosshair';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryBoundingBox } from '@/domain/country/country-bounds';
import type { CountryCode } from '@/domain/country/country-code';
import { formatLatLon } from '@/domain/geodesy/format-coordinate';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { getIdentifierExample, hasIdentifierSearch } from '@/domain/parcel/parcel-identifiers';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

export function SearchHelp({ countryCode }: { countryCode: CountryCode }): ReactElement {
  const { t } = useTranslation();
  const isBritain = countryCode === 'GB';
  const countryCenter = getBoundingBoxCenter(getCountryBoundingBox(countryCode));
  return (
    <ListGroup
      title={t('search.searchBy')}
      footnote={isBritain ? t('search.scotlandNote') : undefined}
    >
      <ListRow
        glyph={LandPlot}
        title={t('common.parcelId')}
        description={
          hasIdentifierSearch(countryCode)
            ? t('search.example', { example: getIdentifierExample(countryCode) })
            : t('errors.id-search-unsupported')
        }
      />
      <ListRow
        glyph={MapPin}
        title={t('search.place')}
        description={t(isBritain ? 'search.placeOrPostcodeHint' : 'search.placeHint')}
      />
      <ListRow
        glyph={Crosshair}
        title={t('search.coordinate')}
        description={t('search.example', { example: formatLatLon(countryCenter) })}
      />
    </ListGroup>
  );
}
