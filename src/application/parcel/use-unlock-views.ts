import { useNavigation } from 'expo-router';
import { hasErrorCode } from '@/domain/errors/app-error';
import { useCanUseFeature } from '../account/use-can-use-feature';
import { useRequireAccount } from '../account/use-require-account';
import { useRequireFeature } from '../account/use-require-feature';

/**
 * Returns a function that shows the Paywall or Sign-in when `error` is a refused view and the
 * calling screen is focused. It resolves to true when the lookup can be repeated.
 */
export function useUnlockViews(): (error: unknown) => Promise<boolean> {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const requireFeature = useRequireFeature();
  const isUnlimited = useCanUseFeature('unlimited-views');
  return async (error) => {
    if (!navigation.isFocused()) {
      return false;
    }
    if (hasErrorCode(error, 'guest-limit-reached')) {
      return requireAccount();
    }
    if (hasErrorCode(error, 'quota-exceeded') && !isUnlimited) {
      return requireFeature('unlimited-views');
    }
    return false;
  };
}
