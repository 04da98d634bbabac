import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/application/account/use-account';
import { Screen } from '@/ui/screen';
import { ExpiredSignInNotice } from '../account/expired-sign-in-notice';
import { AccountGroup } from './account-group';
import { GeneralGroup } from './general-group';
import { HelpGroup } from './help-group';
import { MeasurementGroup } from './measurement-group';
import { SignOutGroup } from './sign-out-group';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen kind="tab" title={t('tabs.settings')}>
      <ExpiredSignInNotice />
      <AccountGroup />
      <MeasurementGroup />
      <GeneralGroup />
      <HelpGroup />
      {account && <SignOutGroup />}
    </Screen>
  );
}
