import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { FLOATING_SHADOW, SPACING } from './tokens';

/** An unpadded surface over the map. */
export function FloatingCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="none" radius="card" background="surface" style={styles.card}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, overflow: 'hidden', boxShadow: FLOATING_SHADOW },
});
