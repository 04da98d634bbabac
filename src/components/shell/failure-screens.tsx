import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { createI18n } from '@/i18n/i18n-instance';
import type { LanguagePack } from '@/i18n/language-pack';
import { ErrorState } from '@/ui/error-state';
import { Column } from '@/ui/layout';
import { createTheme, ThemeContext } from '@/ui/theme';

interface FailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Column isFlexible background="canvas">
      <ErrorState error={error} onRetry={onRetry} />
    </Column>
  );
}

/** For a failure before any language pack could be read. */
const FALLBACK_PACK = {
  language: 'en',
  messages: {
    common: { tryAgain: 'Try again' },
    errors: { internal: 'Merestone could not start.' },
  },
} as const;

/** Uses the device's colour scheme, because the stored settings did not load. */
export function StartupFailureScreen({
  languagePack,
  ...failureProps
}: FailureScreenProps & { languagePack?: LanguagePack }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { language, messages } = languagePack ?? FALLBACK_PACK;
  return (
    <I18nextProvider i18n={createI18n({ language, messages })}>
      <ThemeContext value={createTheme(isDark, language)}>
        <FailureScreen {...failureProps} />
      </ThemeContext>
    </I18nextProvider>
  );
}
