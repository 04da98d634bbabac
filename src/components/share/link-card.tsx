import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { useRevokePublicLink } from '@/application/share/use-public-links';
import type { PublicLink } from '@/domain/api/sharing-endpoints';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { useCopyText } from '../shape/use-copy-text';

export function LinkCard({
  projectId,
  link,
}: {
  projectId: string;
  link: PublicLink;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const { shareSheet, linking } = useServices();
  const revokeSheet = useSheet();
  const revocation = useRevokePublicLink(projectId, () =>
    showToast('success', t('publicLink.revoked')),
  );
  const { mutate: shareUrl } = useMutation({ mutationFn: () => shareSheet.shareText(link.url) });
  const { mutate: openUrl } = useMutation({ mutationFn: () => linking.openUrl(link.url) });
  const copyText = useCopyText();

  return (
    <>
      <ListGroup>
        <Column padding="md">
          <Row canWrap gap="xs">
            <Badge tone="success" label={t('publicLink.active')} />
            <Badge
              label={t(link.includesNotes ? 'publicLink.withNotes' : 'publicLink.withoutNotes')}
            />
            {link.photoCount > 0 && (
              <Badge label={t('export.photoCount', { count: link.photoCount })} />
            )}
          </Row>
          <Column padding="md" radius="input" background="surfaceSunken">
            <Text selectable>{link.url}</Text>
          </Column>
          <Text variant="secondary">
            {t('publicLink.snapshotNotice', { date: formatDateTime(link.createdAt) })}
          </Text>
          <Row canWrap>
            <Button
              isFlexible
              variant="secondary"
              glyph={Copy}
              label={t('common.copy')}
              onPress={() => copyText({ text: link.url, successMessage: t('common.copied') })}
            />
            <Button isFlexible glyph={Share} label={t('common.share')} onPress={shareUrl} />
          </Row>
        </Column>
        <ListRow glyph={ExternalLink} title={t('publicLink.open')} onPress={openUrl} />
        <ListRow
          isDestructive
          glyph={Unlink}
          title={t('publicLink.revoke')}
          trailing={revocation.isPending ? <ActivityIndicator color={colors.danger} /> : undefined}
          onPress={revokeSheet.open}
        />
      </ListGroup>
      <ConfirmSheet
        sheet={revokeSheet}
        title={t('publicLink.revokeTitle')}
        message={t('publicLink.revokeMessage')}
        confirmLabel={t('publicLink.revoke')}
        isDestructive
        onConfirm={() => revocation.mutate(link.id)}
      />
    </>
  );
}
