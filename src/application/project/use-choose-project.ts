import { router } from 'expo-router';
import { useRequireAccount } from '../account/use-require-account';
import { useServices } from '../core/use-services';

/**
 * Returns a function that leads through Sign-in and Choose Project, and resolves, once the user is
 * back, to the project's id or to null. Close any open sheet before calling it.
 */
export function useChooseProject(): () => Promise<string | null> {
  const { projectPrompt } = useServices();
  const requireAccount = useRequireAccount();
  return async () =>
    (await requireAccount())
      ? projectPrompt.requestProject(() => router.push('/choose-project'))
      : null;
}
