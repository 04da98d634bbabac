import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsSignInExpired } from '@/application/account/use-account';
import { usePollThread } from '@/application/chat/use-support-thread';
import { useIsOnline } from '@/application/core/use-is-online';
import { translateError } from '@/i18n/translate-error';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { SPACING } from '@/ui/tokens';
import { ExpiredSignInNotice } from '../account/expired-sign-in-notice';

/** Keeps the thread in sync, and says why when it cannot. */
export function ThreadStatus({ uid }: { uid: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignInExpired = useIsSignInExpired();
  const { error, refetch } = usePollThread(uid);

  function renderNotice(): ReactElement | null {
    if (!isOnline) {
      return <Notice tone="warning" title={t('common.offline')} message={t('support.offline')} />;
    }
    if (isSignInExpired) {
      return <ExpiredSignInNotice />;
    }
    return (
      error && (
        <Notice tone="danger" message={translateError(t, error)}>
          <LinkButton label={t('common.tryAgain')} onPress={refetch} />
        </Notice>
      )
    );
  }

  const notice = renderNotice();
  return notice && <View style={styles.container}>{notice}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
