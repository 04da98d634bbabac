import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceTile } from '@/ui/choice-tile';
import { Icon, type Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';
import type { Option } from '@/ui/option';
import type { RadioGroupProps } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** Each leaves room for the gaps of a row, but not for a further tile. */
const MIN_TILE_WIDTHS = { 2: '45%', 3: '30%' } as const;

interface OptionTilesProps<Value> extends RadioGroupProps<Value> {
  options: readonly (Option<Value> & { glyph?: Glyph })[];
  columnCount: keyof typeof MIN_TILE_WIDTHS;
}

/** A radio group with targets large enough for a gloved thumb. */
export function OptionTiles<Value extends string>({
  label,
  options,
  columnCount,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  return (
    <Row canWrap role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? 'info' : 'textSecondary';
        return (
          <ChoiceTile
            key={option.value}
            role="radio"
            aria-label={option.label}
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTHS[columnCount] }]}
          >
            {option.glyph && <Icon glyph={option.glyph} color={color} />}
            <Text variant="strong" color={color} isCentered>
              {option.label}
            </Text>
          </ChoiceTile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm, borderWidth: 1.5 },
});
