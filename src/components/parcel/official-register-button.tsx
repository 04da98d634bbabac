import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { getOfficialRegisterLink, type RegisterLink } from '@/domain/parcel/official-register';
import type { Parcel } from '@/domain/parcel/parcel';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Renders nothing for a parcel whose authority has no known page. */
export function OfficialRegisterButton({ parcel }: { parcel: Parcel }): ReactElement | null {
  const { t } = useTranslation();
  const { clipboard, linking } = useServices();
  const { mutate: openRegister } = useMutation({
    async mutationFn({ url, searchText }: RegisterLink) {
      if (searchText !== undefined) {
        await clipboard.copyText(searchText);
      }
      await linking.openUrl(url);
    },
  });
  const link = getOfficialRegisterLink(parcel);
  if (!link) {
    return null;
  }
  return (
    <Column gap="xs">
      <Button
        variant="secondary"
        glyph={ExternalLink}
        label={t('land.officialRegister')}
        onPress={() => openRegister(link)}
      />
      {link.searchText !== undefined && (
        <Text variant="metadata">{t('land.registerSearchHint')}</Text>
      )}
    </Column>
  );
}
