import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissDeletionNotice } from '@/application/account/use-deletion-notice';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Explains a sign-out that the user did not start on this device. */
export function AccountDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const dismissNotice = useDismissDeletionNotice();
  return (
    <Screen kind="tab" title={t('common.appName')}>
      <EmptyState
        glyph={UserRoundX}
        tone="warning"
        title={t('accountDeletion.done')}
        message={t('accountDeletion.erased')}
      >
        <Button label={t('common.continue')} onPress={dismissNotice} />
      </EmptyState>
    </Screen>
  );
}
