import MapIcon from 'lucide-react-native/icons/map';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGuidanceSetting } from '@/application/field/use-guidance-setting';
import { ChoiceTile } from '@/ui/choice-tile';
import { Icon, type Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** Four labels share one row, as in a tab bar. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface FieldToggleProps {
  label: string;
  glyph: Glyph;
  isChecked: boolean;
  onPress: () => void;
}

export function FieldToggle({ label, glyph, isChecked, onPress }: FieldToggleProps): ReactElement {
  const color = isChecked ? 'info' : 'textSecondary';
  return (
    <ChoiceTile
      role="switch"
      aria-label={label}
      isChecked={isChecked}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon glyph={glyph} color={color} size={18} />
      <Text
        variant="metadata"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </ChoiceTile>
  );
}

export function CueToggles(): ReactElement {
  const { t } = useTranslation();
  const sound = useGuidanceSetting('isSoundEnabled');
  const vibration = useGuidanceSetting('isVibrationEnabled');
  return (
    <>
      <FieldToggle
        label={t('guidance.sound')}
        glyph={sound.isEnabled ? Volume2 : VolumeOff}
        isChecked={sound.isEnabled}
        onPress={sound.toggle}
      />
      <FieldToggle
        label={t('guidance.vibration')}
        glyph={vibration.isEnabled ? Vibrate : VibrateOff}
        isChecked={vibration.isEnabled}
        onPress={vibration.toggle}
      />
    </>
  );
}

/** The row below the map of a field screen: the map's toggle, and up to three further controls. */
export function FieldToggleBar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const map = useGuidanceSetting('isMapEnabled');
  return (
    <Row gap="xs" align="stretch" padding="xs" background="surface">
      <FieldToggle
        label={t('tabs.map')}
        glyph={MapIcon}
        isChecked={map.isEnabled}
        onPress={map.toggle}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', paddingHorizontal: SPACING.xs },
});
