import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACING, TONES, type Tone } from './tokens';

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
  const { color, tint } = TONES[tone];
  return (
    <Column align="center" justify="center" style={styles.container}>
      <Column padding="lg" radius="card" background={tint}>
        <Icon glyph={glyph} color={color} size={32} />
      </Column>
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
  actions: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
