import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';

interface ReadoutProps {
  label: string;
  value: string;
  detail?: string;
  /** For a value that cannot be relied on. */
  isDimmed?: boolean;
}

/** A label-over-value tile. Tiles share the width of a wrapping `Row`. */
export function Readout({ label, value, detail, isDimmed }: ReadoutProps): ReactElement {
  return (
    <Column accessible padding="md" radius="button" background="surfaceSunken" style={styles.tile}>
      <Text variant="label">{label}</Text>
      <Text variant="readout" color={isDimmed ? 'textHint' : 'text'} isNumeric>
        {value}
      </Text>
      {detail !== undefined && (
        <Text variant="metadata" color="textSecondary" isNumeric>
          {detail}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: 2 },
});
