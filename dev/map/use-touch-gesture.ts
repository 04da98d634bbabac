import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { ScreenPoint } from '@/domain/map/viewport';

const TAP_TOLERANCE_PX = 6;
const LONG_PRESS_MS = 500;

interface TouchSample extends ScreenPoint {
  touchCount: number;
  /** The distance between the first and the last touch. */
  spanPx: number;
}

/** A translation by `offset`, followed by scaling about `focus`. */
export interface GestureStep {
  offset: ScreenPoint;
  scale: number;
  /** Relative to the touched view. */
  focus: ScreenPoint;
}

export const NO_OFFSET: ScreenPoint = { x: 0, y: 0 };

interface TouchGestureHandlers {
  /** `location` is relative to the touched view. */
  onTap: (location: ScreenPoint) => void;
  onLongPress?: (location: ScreenPoint) => void;
  onMove: (step: GestureStep) => void;
  onMoveEnd?: () => void;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const first = nativeEvent.touches[0] ?? nativeEvent;
  const last = nativeEvent.touches[nativeEvent.touches.length - 1] ?? nativeEvent;
  return {
    x: (first.pageX + last.pageX) / 2,
    y: (first.pageY + last.pageY) / 2,
    touchCount: nativeEvent.touches.length,
    spanPx: Math.hypot(first.pageX - last.pageX, first.pageY - last.pageY),
  };
}

/** Returns the responder props of a view that can be tapped, held, dragged and pinched. */
export function useTouchGesture({
  onTap,
  onLongPress,
  onMove,
  onMoveEnd,
}: TouchGestureHandlers): ViewProps {
  const sampleRef = useRef<TouchSample>({ x: 0, y: 0, touchCount: 0, spanPx: 0 });
  const viewOriginRef = useRef(NO_OFFSET);
  const hasMovedRef = useRef(false);
  const hasLongPressedRef = useRef(false);
  const longPressTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(longPressTimerRef.current), []);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      viewOriginRef.current = { x: pageX - locationX, y: pageY - locationY };
      sampleRef.current = sampleTouches(event);
      hasMovedRef.current = false;
      hasLongPressedRef.current = false;
      longPressTimerRef.current = setTimeout(() => {
        if (onLongPress && !hasMovedRef.current) {
          hasLongPressedRef.current = true;
          onLongPress({ x: locationX, y: locationY });
        }
      }, LONG_PRESS_MS);
    },
    onResponderMove: (event) => {
      const previous = sampleRef.current;
      const sample = sampleTouches(event);
      const offset = { x: sample.x - previous.x, y: sample.y - previous.y };
      if (sample.touchCount > 1 || Math.hypot(offset.x, offset.y) > TAP_TOLERANCE_PX) {
        hasMovedRef.current = true;
      }
      if (!hasMovedRef.current) {
        return;
      }
      sampleRef.current = sample;
      if (sample.touchCount === previous.touchCount) {
        onMove({
          offset,
          scale: previous.spanPx > 0 ? sample.spanPx / previous.spanPx : 1,
          focus: { x: sample.x - viewOriginRef.current.x, y: sample.y - viewOriginRef.current.y },
        });
      }
    },
    onResponderRelease: ({ nativeEvent }) => {
      clearTimeout(longPressTimerRef.current);
      if (hasMovedRef.current) {
        onMoveEnd?.();
      } else if (!hasLongPressedRef.current) {
        onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY });
      }
    },
  };
}
