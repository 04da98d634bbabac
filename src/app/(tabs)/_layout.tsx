import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useDeviceSettings } from '@/application/core/use-device-settings';
import { TabBar } from '@/components/shell/tab-bar';
import { useResetAtSignOut } from '@/components/shell/use-reset-at-sign-out';

export default function TabsLayout(): ReactElement {
  const { hasCompletedOnboarding } = useDeviceSettings();
  useResetAtSignOut();
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
