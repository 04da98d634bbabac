import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { ScreenPoint } from '@/domain/map/viewport';

const WHEEL_PX_PER_ZOOM_LEVEL = 250;
/** A browser reports a trackpad pinch as small wheel steps with `ctrlKey` set. */
const PINCH_PX_PER_ZOOM_LEVEL = 70;

/** Returns the ref of the view that a mouse wheel or a trackpad zooms in a browser. */
export function useWheelZoom(
  onZoom: (focus: ScreenPoint, scale: number) => void,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const handleZoom = useEffectEvent(onZoom);
  useEffect(() => {
    if (Platform.OS !== 'web') {
      return;
    }
    const element = viewRef.current as unknown as HTMLElement;
    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pxPerZoomLevel = event.ctrlKey ? PINCH_PX_PER_ZOOM_LEVEL : WHEEL_PX_PER_ZOOM_LEVEL;
      handleZoom(
        { x: event.clientX - left, y: event.clientY - top },
        2 ** (-event.deltaY / pxPerZoomLevel),
      );
    }
    // React's `onWheel` is passive, so it cannot prevent the page from zooming.
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, []);
  return viewRef;
}
