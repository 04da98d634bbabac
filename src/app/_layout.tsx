import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '@/ui/theme';

/** A deep link opens above the tabs, so that the back button leads to the map. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
    />
  );
}
