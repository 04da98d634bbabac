import { useWindowDimensions } from 'react-native';

/** The drag handle and title row of `BottomSheet`. */
export const PANEL_HEADER_HEIGHT = 60;
/** Below this height the tabs and the disclaimer would leave the list fewer than three rows. */
const MIN_PANEL_HEIGHT = 390;
const PANEL_HEIGHT_FRACTION = 0.52;

/** The height of the Parcel Panel above the home bar. */
export function usePanelHeight(): number {
  const { height } = useWindowDimensions();
  return Math.max(MIN_PANEL_HEIGHT, Math.round(height * PANEL_HEIGHT_FRACTION));
}
