import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuidanceSetting } from '@/application/field/use-guidance-setting';
import { IconButton } from '@/ui/icon-button';

export function CueToggles(): ReactElement {
  const { t } = useTranslation();
  const sound = useGuidanceSetting('isSoundEnabled');
  const vibration = useGuidanceSetting('isVibrationEnabled');
  return (
    <>
      <IconButton
        variant="floating"
        label={t('guidance.vibration')}
        glyph={vibration.isEnabled ? Vibrate : VibrateOff}
        isChecked={vibration.isEnabled}
        onPress={vibration.toggle}
      />
      <IconButton
        variant="floating"
        label={t('guidance.sound')}
        glyph={sound.isEnabled ? Volume2 : VolumeOff}
        isChecked={sound.isEnabled}
        onPress={sound.toggle}
      />
    </>
  );
}
