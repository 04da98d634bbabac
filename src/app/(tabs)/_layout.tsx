import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasDeletionNotice } from '@/application/account/use-deletion-notice';
import { useDeviceSettings } from '@/application/core/use-device-settings';
import { AccountDeletedScreen } from '@/components/account/account-deleted-screen';
import { TabBar } from '@/components/shell/tab-bar';
import { useResetAtSignOut } from '@/components/shell/use-reset-at-sign-out';

export default function TabsLayout(): ReactElement {
  const { hasCompletedOnboarding } = useDeviceSettings();
  const hasDeletionNotice = useHasDeletionNotice();
  useResetAtSignOut();
  if (hasDeletionNotice) {
    return <AccountDeletedScreen />;
  }
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
