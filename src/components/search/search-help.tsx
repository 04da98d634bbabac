import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryBoundingBox } from '@/domain/country/country-bounds';
import type { CountryCode } from '@/domain/country/country-code';
import { formatLatLon } from '@/domain/geodesy/format-coordinate';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { getIdentifierExample, hasIdentifierSearch } from '@/domain/parcel/parcel-identifiers';
import {
  ADDRESS_EXAMPLES,
  DEED_EXAMPLES,
  hasAddressSearch,
  hasDeedSearch,
} from '@/domain/search/search-capabilities';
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
      {hasAddressSearch(countryCode) ? (
        <ListRow
          glyph={House}
          title={t('search.address')}
          description={t('search.example', { example: ADDRESS_EXAMPLES[countryCode] })}
        />
      ) : (
        <ListRow
          glyph={Signpost}
          title={t('search.street')}
          description={t(isBritain ? 'search.streetOrPostcodeHint' : 'search.streetHint')}
        />
      )}
      {hasDeedSearch(countryCode) && (
        <ListRow
          glyph={ScrollText}
          title={t('search.deedReference')}
          description={t('search.example', { example: DEED_EXAMPLES[countryCode] })}
        />
      )}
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
        title={t('search.coordinateOrLink')}
        description={t('search.example', { example: formatLatLon(countryCenter) })}
      />
    </ListGroup>
  );
}
