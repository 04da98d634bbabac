import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { DeviceLocale } from '@/application/core/core-services';
import { createDefaultPreferences } from '@/application/core/default-preferences';
import { createI18n } from '@/i18n/create-i18n';
import { ErrorState } from '@/ui/error-state';
import { Column } from '@/ui/layout';
import { createTheme, ThemeContext, useTheme } from '@/ui/theme';

interface FailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column isFlexible style={{ backgroundColor: colors.canvas }}>
      <ErrorState error={error} onRetry={onRetry} />
    </Column>
  );
}

/** Uses the device's language and colour scheme, because the stored preferences did not load. */
export function StartupFailureScreen({
  deviceLocale,
  ...failureProps
}: FailureScreenProps & { deviceLocale: DeviceLocale }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { language } = createDefaultPreferences(deviceLocale);
  return (
    <I18nextProvider i18n={createI18n(language)}>
      <ThemeContext value={createTheme(isDark, language)}>
        <FailureScreen {...failureProps} />
      </ThemeContext>
    </I18nextProvider>
  );
}
