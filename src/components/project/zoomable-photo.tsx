import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DARK_COLORS } from '@/ui/tokens';

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** Called with 1 or -1 after a swipe towards the next or the previous photo. */
  onSwipe: (step: number) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export function ZoomablePhoto({ uri, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The point that stays fixed while scaling, relative to the centre. It never leaves the frame.
  const originX = useSharedValue(0);
  const originY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const excessScale = scale.get() - 1;
      if (excessScale > 0) {
        originX.set(clamp(originX.get() - changeX / excessScale, -width / 2, width / 2));
        originY.set(clamp(originY.get() - changeY / excessScale, -height / 2, height / 2));
      }
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: originX.get() * (1 - scale.get()) },
      { translateY: originY.get() * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.canvas },
  image: { flex: 1 },
});
