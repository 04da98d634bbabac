import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      radius="full"
      background="border"
      style={styles.track}
    >
      <Column isFlexible background="info" style={{ width: `${percent}%` }} />
    </Column>
  );
}

const styles = StyleSheet.create({ track: { height: 8, overflow: 'hidden' } });
