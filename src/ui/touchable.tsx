import { NavigationContext } from 'expo-router/react-navigation';
import { use, useId, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { acceptPress } from './double-tap';
import { PRESSED_OPACITY, SIZES } from './tokens';
import { SheetContext } from './use-sheet';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Acts on each tap of a quick series, as Undo and Next do. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a 48-point target and pressed feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  const navigation = use(NavigationContext);
  const sheet = use(SheetContext);
  const controlId = useId();

  // The press event is dropped so that it cannot reach an optional parameter of `onPress`.
  function handlePress({ nativeEvent: { pageX, pageY }, timeStamp }: GestureResponderEvent): void {
    // A screen or sheet still receives touches during its closing animation.
    const isClosing = navigation?.isFocused() === false || sheet?.isClosing();
    if (
      !isClosing &&
      acceptPress({ controlId, pageX, pageY, timestamp: timeStamp }, isRepeatable)
    ) {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});
