import { useEffect, useRef } from 'react';
import type { ScreenPoint } from '@/domain/map/viewport';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_TOLERANCE_PX = 16;

type TapHandler = (location: ScreenPoint) => void;

interface PendingTap extends ScreenPoint {
  timer: ReturnType<typeof setTimeout>;
}

/** Returns a tap handler that, like a native map, delays a single tap until no second can follow. */
export function useDoubleTap(onSingleTap: TapHandler, onDoubleTap: TapHandler): TapHandler {
  const pendingTapRef = useRef<PendingTap | null>(null);
  useEffect(() => () => clearTimeout(pendingTapRef.current?.timer), []);

  return (location) => {
    const pendingTap = pendingTapRef.current;
    const { x, y } = location;
    if (pendingTap && Math.hypot(x - pendingTap.x, y - pendingTap.y) < DOUBLE_TAP_TOLERANCE_PX) {
      clearTimeout(pendingTap.timer);
      pendingTapRef.current = null;
      onDoubleTap(location);
      return;
    }
    const timer = setTimeout(() => {
      pendingTapRef.current = null;
      onSingleTap(location);
    }, DOUBLE_TAP_TIMEOUT_MS);
    pendingTapRef.current = { x, y, timer };
  };
}
