import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useDeviceSettings } from '@/application/core/use-device-settings';
import { TabBar } from '@/components/shell/tab-bar';

export default function TabsLayout(): ReactElement {
  const { hasCompletedOnboarding } = useDeviceSettings();
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
