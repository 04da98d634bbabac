import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

/** While `isActive`, calls `onBlocked` instead of closing the screen, except at sign-out. */
export function useLeaveGuard(
  isActive: boolean,
  onBlocked: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    // Only a sign-out resets the routes.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      onBlocked(action);
    }
  });
}
