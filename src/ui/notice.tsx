import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, SPACING, TONES, type Tone } from './tokens';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[tint], borderLeftColor: colors[color] }]}
    >
      {title !== undefined && (
        <Text variant="strong" color={color}>
          {title}
        </Text>
      )}
      <Text variant="secondary" color="text">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, padding: SPACING.md, borderLeftWidth: 4, borderRadius: RADII.input },
});
