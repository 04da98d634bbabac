import Crosshair from 'lucide-react-native/icons/crosshair';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Ruler from 'lucide-react-native/icons/ruler';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceSettingsSchema } from '@/application/core/device-settings';
import { useDeviceSettings, useUpdateDeviceSettings } from '@/application/core/use-device-settings';
import { usePreferences, useUpdatePreferences } from '@/application/core/use-preferences';
import { areaUnitSchema, lengthUnitSchema } from '@/domain/preferences';
import { ListGroup } from '@/ui/list-group';
import { SelectRow } from '@/ui/select-row';

const RECEIVER_MODES = deviceSettingsSchema.shape.receiverMode.options;

export function MeasurementGroup(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const deviceSettings = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  return (
    <ListGroup title={t('settings.measurement')}>
      <SelectRow
        glyph={Ruler}
        title={t('settings.lengthUnit')}
        options={lengthUnitSchema.options.map((value) => ({
          value,
          label: t(`settings.units.${value}`),
        }))}
        value={preferences.lengthUnit}
        onChange={(lengthUnit) => updatePreferences({ lengthUnit })}
      />
      <SelectRow
        glyph={LandPlot}
        title={t('settings.areaUnit')}
        options={areaUnitSchema.options.map((value) => ({
          value,
          label: t(`settings.units.${value}`),
        }))}
        value={preferences.areaUnit}
        onChange={(areaUnit) => updatePreferences({ areaUnit })}
      />
      <SelectRow
        glyph={Crosshair}
        title={t('settings.coordinates')}
        options={[
          {
            value: 'national',
            label: t('common.nationalGrid'),
            description: t('settings.nationalGridHint'),
          },
          { value: 'wgs84', label: t('common.wgs84'), description: t('settings.wgs84Hint') },
        ]}
        value={preferences.coordDisplay}
        onChange={(coordDisplay) => updatePreferences({ coordDisplay })}
      />
      <SelectRow
        glyph={Satellite}
        title={t('settings.receiver')}
        options={RECEIVER_MODES.map((value) => ({
          value,
          label: t(`settings.receivers.${value}.label`),
          description: t(`settings.receivers.${value}.description`),
        }))}
        value={deviceSettings.receiverMode}
        onChange={(receiverMode) => updateDeviceSettings({ receiverMode })}
      />
    </ListGroup>
  );
}
