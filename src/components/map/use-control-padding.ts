import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Padding } from '@/domain/map/viewport';
import { CONTROL_COLUMN_WIDTH } from './map-canvas';

/** The search bar and the base map switch. */
const TOP_CONTROLS_HEIGHT = 124;
/** Includes the row of a highlighted corner or side. */
const CARD_HEIGHT = 136;

/** The edges of the Map tab that its controls and its card cover while the panel is closed. */
export function useControlPadding(): Partial<Padding> {
  const insets = useSafeAreaInsets();
  return {
    top: insets.top + TOP_CONTROLS_HEIGHT,
    right: CONTROL_COLUMN_WIDTH,
    bottom: CARD_HEIGHT,
  };
}
