import type { NativeTouchEvent } from 'react-native';
import { SIZES } from './tokens';

interface Press extends Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> {
  controlId: string;
}

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Shared by all controls, because the second tap can land on the one that replaced the first. */
let lastPress: Press | null = null;

function isSecondTap(first: Press, second: Press): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS && distance < SIZES.touchTarget / 2
  );
}

/**
 * Returns false for the second tap of a double tap, unless it repeats a repeatable control. The
 * timestamps are native, so a busy JavaScript thread does not separate the two taps.
 */
export function acceptPress(press: Press, isRepeatable: boolean): boolean {
  const isRepetition = isRepeatable && press.controlId === lastPress?.controlId;
  if (lastPress && isSecondTap(lastPress, press) && !isRepetition) {
    return false;
  }
  lastPress = press;
  return true;
}
