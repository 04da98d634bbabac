import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

interface ReadoutProps {
  label: string;
  value: string;
  detail?: string;
  /** For a value that cannot be relied on. */
  isDimmed?: boolean;
}

/** A label-over-value tile. Tiles share the width of a wrapping `Row`. */
export function Readout({ label, value, detail, isDimmed }: ReadoutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surfaceSunken }]}>
      <Text variant="label">{label}</Text>
      <Text variant="readout" color={isDimmed ? 'textHint' : 'text'} isNumeric>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="metadata" color="textSecondary" isNumeric>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
});
