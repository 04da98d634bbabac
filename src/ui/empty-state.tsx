import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, SPACING, TONES, type Tone } from './tokens';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  tone?: Tone;
  /** Actions below the message. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  title,
  message,
  tone = 'info',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
        <Icon glyph={glyph} color={color} size={32} />
      </View>
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  tile: { padding: SPACING.lg, borderRadius: RADII.card },
  actions: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
