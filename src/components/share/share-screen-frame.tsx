import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { useLeaveGuard } from '../shell/use-leave-guard';

interface ShareScreenFrameProps {
  subtitle: string;
  /** Replaces the header's and the system's back action. */
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The header and the offline notice of every state of the Share screen. */
export function ShareScreenFrame({
  children,
  ...screenProps
}: ShareScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { onBack } = screenProps;
  useLeaveGuard(onBack !== undefined, () => onBack?.());
  return (
    <Screen
      title={t('publicLink.title')}
      headerActions={<GuideButton article="sharing" />}
      {...screenProps}
    >
      {!isOnline && <Notice tone="warning" message={t('publicLink.offline')} />}
      {children}
    </Screen>
  );
}
