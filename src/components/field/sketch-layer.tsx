import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/ui/theme';

interface SketchLayerProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** An opaque background that covers the map and centres an SVG drawing. */
export function SketchLayer({ label, children }: SketchLayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: colors.canvas }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { alignItems: 'center', justifyContent: 'center' } });
