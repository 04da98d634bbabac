import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';

interface DetailRowProps {
  label: string;
  value: string;
  /** For a value that reports the absence of something. */
  isMuted?: boolean;
}

/** A label and its value on one line. A long value moves to a second line. */
export function DetailRow({ label, value, isMuted = false }: DetailRowProps): ReactElement {
  return (
    <Row accessible canWrap justify="space-between" gap="none" style={styles.row}>
      <Text color="textSecondary" canShrink>
        {label}
      </Text>
      <Text variant={isMuted ? 'body' : 'strong'} isNumeric selectable canShrink>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.md } });
