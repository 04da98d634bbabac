import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { CountryCode } from '@/domain/country/country-code';
import { getIdentifierExample, hasIdentifierSearch } from '@/domain/parcel/parcel-identifiers';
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
