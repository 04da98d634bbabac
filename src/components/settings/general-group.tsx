import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceSettingsSchema } from '@/application/core/device-settings';
import { useDeviceSettings, useUpdateDeviceSettings } from '@/application/core/use-device-settings';
import { useUpdatePreferences } from '@/application/core/use-preferences';
import { ListGroup } from '@/ui/list-group';
import { SelectRow } from '@/ui/select-row';
import { DefaultCountryRow, LanguageRow } from '../region/region-rows';

const APPEARANCES = deviceSettingsSchema.shape.appearance.options;

export function GeneralGroup(): ReactElement {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const deviceSettings = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  return (
    <ListGroup title={t('settings.general')}>
      <DefaultCountryRow onChange={(defaultCountry) => updatePreferences({ defaultCountry })} />
      <LanguageRow />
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
