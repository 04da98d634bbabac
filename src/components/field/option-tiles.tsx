import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** Each leaves room for the gaps of a row, but not for a further tile. */
const MIN_TILE_WIDTHS = { 2: '45%', 3: '30%' } as const;

interface OptionTilesProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly (Option<Value> & { glyph?: Glyph })[];
  columnCount: keyof typeof MIN_TILE_WIDTHS;
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group with targets large enough for a gloved thumb. */
export function OptionTiles<Value extends string>({
  label,
  options,
  columnCount,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row canWrap role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? 'info' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              { minWidth: MIN_TILE_WIDTHS[columnCount] },
              isChecked
                ? { backgroundColor: colors.infoTint, borderColor: colors.info }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            {option.glyph && <Icon glyph={option.glyph} color={color} />}
            <Text variant="strong" color={color} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
});
