import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/application/account/delete-account';
import { useAccount } from '@/application/account/use-account';
import { useIsOnline } from '@/application/core/use-is-online';
import { useServices } from '@/application/core/use-services';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ExpiredSignInNotice } from './expired-sign-in-notice';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const confirmSheet = useSheet();
  const account = useAccount();
  const { mutate: startDeletion, isPending } = useMutation({
    mutationFn: (uid: string) => deleteAccount(services, uid),
    onSuccess: () => showToast('success', t('accountDeletion.done')),
  });

  if (!account) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      title={t('accountDeletion.title')}
      subtitle={account.email}
      footer={
        <Button
          variant="danger"
          label={t('accountDeletion.title')}
          isDisabled={!isOnline}
          isBusy={isPending}
          onPress={confirmSheet.open}
        />
      }
    >
      {!isOnline && <Notice tone="warning" message={t('errors.network-unavailable')} />}
      <ExpiredSignInNotice />
      <Text>{t('accountDeletion.message')}</Text>
      <Notice tone="warning" message={t('accountDeletion.subscription')} />
      <ListGroup title={t('accountDeletion.listTitle')}>
        <ListRow glyph={FolderOpen} title={t('accountDeletion.projects')} />
        <ListRow glyph={Link} title={t('paywall.benefits.public-links.title')} />
        <ListRow glyph={Download} title={t('paywall.benefits.offline-maps.title')} />
        <ListRow glyph={MessageCircle} title={t('accountDeletion.messages')} />
      </ListGroup>
      <ConfirmSheet
        sheet={confirmSheet}
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage', { email: account.email })}
        confirmLabel={t('accountDeletion.confirm')}
        isDestructive
        onConfirm={() => startDeletion(account.uid)}
      />
    </Screen>
  );
}
