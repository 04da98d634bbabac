import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface MajorCornersToggleProps {
  majorCount: number;
  totalCount: number;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Narrow enough to share one row with the other controls of the Corners tab. */
export function MajorCornersToggle({
  majorCount,
  totalCount,
  isChecked,
  onChange,
}: MajorCornersToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={t('shape.mainCorners')}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.toggle,
        isChecked
          ? { backgroundColor: colors.info, borderColor: colors.info }
          : { borderColor: colors.controlBorder },
      ]}
    >
      <Text variant="secondaryStrong" color={isChecked ? 'onInfo' : 'text'} isCentered>
        {t('shape.mainCorners')}
      </Text>
      <Text variant="metadata" color={isChecked ? 'onInfo' : 'textSecondary'} isCentered>
        {t('shape.mainCornerShare', { mainCount: majorCount, totalCount })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
