import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceSettingsSchema } from '@/application/core/device-settings';
import { useDeviceSettings, useUpdateDeviceSettings } from '@/application/core/use-device-settings';
import { usePreferences, useUpdatePreferences } from '@/application/core/use-preferences';
import { ListGroup } from '@/ui/list-group';
import { SelectRow } from '@/ui/select-row';
import { LanguageRow } from '../region/language-row';
import { CountryRow } from '../search/country-row';

const APPEARANCES = deviceSettingsSchema.shape.appearance.options;

export function GeneralGroup(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const deviceSettings = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  return (
    <ListGroup title={t('settings.general')}>
      <CountryRow
        title={t('settings.defaultCountry')}
        value={preferences.defaultCountry}
        onChange={(defaultCountry) => updatePreferences({ defaultCountry })}
      />
      <LanguageRow
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <SelectRow
        glyph={SunMoon}
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={deviceSettings.appearance}
        onChange={(appearance) => updateDeviceSettings({ appearance })}
      />
    </ListGroup>
  );
}
