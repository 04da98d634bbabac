import { Redirect } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useRequireAccount } from '@/application/account/use-require-account';
import { useDeviceSettings, useUpdateDeviceSettings } from '@/application/core/use-device-settings';
import { usePreferences, useUpdatePreferences } from '@/application/core/use-preferences';
import { getDefaultUnits } from '@/domain/country/default-units';
import { BrandMark } from '@/ui/brand-mark';
import { Button, LinkButton } from '@/ui/button';
import { Introduction } from '@/ui/introduction';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SIZES, SPACING } from '@/ui/tokens';
import { LanguageRow } from '../region/language-row';
import { CountryRow } from '../search/country-row';
import { ParcelIllustration } from './parcel-illustration';

const BRAND_MARK_SIZE = 40;
/** In a lower window, the illustration would push the pickers out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const { hasCompletedOnboarding } = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const requireAccount = useRequireAccount();
  const completeOnboarding = (): void => updateDeviceSettings({ hasCompletedOnboarding: true });

  async function signInAndComplete(): Promise<void> {
    if (await requireAccount()) {
      completeOnboarding();
    }
  }

  if (hasCompletedOnboarding) {
    return <Redirect href="/" />;
  }
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.canvas }]}>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <Row gap="md">
          <BrandMark size={BRAND_MARK_SIZE} />
          <Text variant="readout">{t('common.appName')}</Text>
        </Row>
        {windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <ParcelIllustration />}
        <Introduction title={t('onboarding.heading')} message={t('onboarding.message')} />
        <ListGroup>
          <LanguageRow
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
          <CountryRow
            title={t('settings.defaultCountry')}
            value={preferences.defaultCountry}
            onChange={(defaultCountry) =>
              updatePreferences({ defaultCountry, ...getDefaultUnits(defaultCountry) })
            }
          />
        </ListGroup>
      </ScrollView>
      <Column gap="xs" style={[styles.column, styles.actions]}>
        <Button glyph={Mail} label={t('onboarding.signIn')} onPress={signInAndComplete} />
        <LinkButton label={t('onboarding.skip')} onPress={completeOnboarding} />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  actions: { paddingVertical: SPACING.sm },
});
