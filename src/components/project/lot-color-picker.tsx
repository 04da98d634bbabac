import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { LotSwatch } from '@/ui/lot-badge';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { LOT_COLORS, RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface LotColorPickerProps {
  value: number;
  onChange: (colorIndex: number) => void;
}

export function LotColorPicker({ value, onChange }: LotColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Text variant="secondaryStrong" color="textSecondary">
        {t('lot.color')}
      </Text>
      <Row role="radiogroup" aria-label={t('lot.color')} gap="none" style={styles.options}>
        {LOT_COLORS.map((color, colorIndex) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={`${t('lot.color')} ${colorIndex + 1}`}
            aria-checked={colorIndex === value}
            onPress={() => onChange(colorIndex)}
            style={[
              styles.option,
              colorIndex === value && { borderWidth: 3, borderColor: colors.info },
            ]}
          >
            <LotSwatch lot={{ colorIndex }} size={34} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Six targets are wider than the content of a 320-point phone.
  options: { marginHorizontal: -SPACING.xs },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
