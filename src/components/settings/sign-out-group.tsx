import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/application/account/sign-in';
import { useServices } from '@/application/core/use-services';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';

export function SignOutGroup(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const confirmSheet = useSheet();
  const { mutate: startSignOut } = useMutation({
    mutationFn: () => signOut(services),
    onSuccess: () => showToast('success', t('settings.signedOut')),
  });
  return (
    <>
      <ListGroup>
        <ListRow glyph={LogOut} title={t('settings.signOut')} onPress={confirmSheet.open} />
        <ListRow
          glyph={UserRoundX}
          title={t('accountDeletion.title')}
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
      <ConfirmSheet
        sheet={confirmSheet}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={startSignOut}
      />
    </>
  );
}
