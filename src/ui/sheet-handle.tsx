import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Column } from './layout';
import { SPACING } from './tokens';

const SWIPE_DISTANCE = 24;

interface SheetHandleProps {
  onSwipeDown?: () => void;
  children: ReactNode;
}

/** The handle and header of a sheet, which report a downward swipe. */
export function SheetHandle({ onSwipeDown, children }: SheetHandleProps): ReactElement {
  // ActionSheet's pan gesture activates even when `gestureEnabled` is false, and would cancel this one.
  const { simultaneousHandlers } = useScrollHandlers();
  const swipeGesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .runOnJS(true)
    .activeOffsetY(SWIPE_DISTANCE)
    .simultaneousWithExternalGesture(...simultaneousHandlers)
    .onStart(() => onSwipeDown?.());
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <Column radius="full" background="border" style={styles.indicator} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  indicator: { alignSelf: 'center', width: 40, height: 4, marginTop: SPACING.sm },
});
