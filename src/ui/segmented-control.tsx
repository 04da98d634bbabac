import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from './choice-tile';
import type { Option } from './option';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII } from './tokens';

export interface RadioGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceSunken }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <ChoiceTile
            key={option.value}
            role="radio"
            aria-label={option.label}
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text variant="secondaryStrong" color={isChecked ? 'info' : 'textSecondary'} isCentered>
              {option.label}
            </Text>
          </ChoiceTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.button },
  segment: { backgroundColor: 'transparent', borderColor: 'transparent', borderWidth: 1.5 },
});
