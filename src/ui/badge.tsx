import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, TONES, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { color, tint } = TONES[tone];
  return (
    <Row radius="button" background={tint} style={styles.badge}>
      <Column radius="full" background={color} style={styles.dot} />
      <Text variant="metadata" color={color} canShrink>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, gap: 6, paddingHorizontal: 10, paddingVertical: SPACING.xs },
  dot: { width: 6, height: 6 },
});
