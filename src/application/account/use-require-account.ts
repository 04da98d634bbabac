import { router } from 'expo-router';
import { useServices } from '../core/use-services';

/**
 * Returns a function that leads a guest through Sign-in and resolves, once that screen has closed,
 * to whether the user is signed in. Close any open sheet before calling it.
 */
export function useRequireAccount(): () => Promise<boolean> {
  const { session, signInPrompt } = useServices();
  const isSignedIn = (): boolean => session.getState().account !== null;
  return async () => {
    if (isSignedIn()) {
      return true;
    }
    const wasShown = await signInPrompt.showScreen(() => router.push('/sign-in'));
    return wasShown && isSignedIn();
  };
}
