import { useWindowDimensions } from 'react-native';

/** The drag handle and title row of `BottomSheet`. */
export const PANEL_HEADER_HEIGHT = 60;
/** Fits four corners on a screen 844 points high, and leaves the parcel visible on one of 568. */
const PANEL_HEIGHT_FRACTION = 0.58;

/** The height of the Parcel Panel above the home bar. */
export function usePanelHeight(): number {
  return Math.round(useWindowDimensions().height * PANEL_HEIGHT_FRACTION);
}
