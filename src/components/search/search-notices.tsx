import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { SearchResults } from '@/application/search/use-search';
import type { CountryCode } from '@/domain/country/country-code';
import { LIMITS } from '@/domain/limits';
import { getIdentifierExample, hasIdentifierSearch } from '@/domain/parcel/parcel-identifiers';
import {
  formatParcelReading,
  listParcelReadings,
  type ParcelReading,
} from '@/domain/search/classify-search-text';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';

const TITLE_REGISTERS = [
  { name: 'HM Land Registry', url: 'https://search-property-information.service.gov.uk/' },
  { name: 'Registers of Scotland', url: 'https://scotlis.ros.gov.uk/' },
];

export function TitleNumberNotice({ titleNumber }: { titleNumber: string }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => linking.openUrl(url) });
  return (
    <Column gap="sm">
      <Notice
        title={t('search.titleNumber', { titleNumber })}
        message={t('search.titleNumberHint')}
      />
      <ListGroup>
        {TITLE_REGISTERS.map(({ name, url }) => (
          <ListRow key={name} glyph={ExternalLink} title={name} onPress={() => openUrl(url)} />
        ))}
      </ListGroup>
    </Column>
  );
}

export function DeedUnsupportedNotice({ countryCode }: { countryCode: CountryCode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      title={t('search.deedUnsupported')}
      message={
        hasIdentifierSearch(countryCode)
          ? t('search.useParcelId', { example: getIdentifierExample(countryCode) })
          : t('search.useStreet')
      }
    />
  );
}

function formatParcelReadings(readings: ParcelReading[]): string {
  return readings.map(formatParcelReading).join(', ');
}

interface MissingParcelNoticesProps {
  results: Pick<SearchResults, 'readings' | 'unmatchedReadings'>;
  countryCode: CountryCode;
}

/** Accounts for each parcel of a list that is not among the results. */
export function MissingParcelNotices({
  results: { readings, unmatchedReadings },
  countryCode,
}: MissingParcelNoticesProps): ReactElement {
  const { t } = useTranslation();
  const parcelReadings = listParcelReadings(readings, countryCode);
  const isPartlyMatched =
    unmatchedReadings.length > 0 && unmatchedReadings.length < parcelReadings.length;
  return (
    <>
      {parcelReadings.some(({ isPartial }) => isPartial) && (
        <Notice
          tone="warning"
          message={t('search.partialList', {
            numbers: formatParcelReadings(parcelReadings),
            limit: LIMITS.parcelsPerSearch,
          })}
        />
      )}
      {isPartlyMatched && (
        <Notice
          tone="warning"
          message={t('search.notFound', { numbers: formatParcelReadings(unmatchedReadings) })}
        />
      )}
    </>
  );
}
