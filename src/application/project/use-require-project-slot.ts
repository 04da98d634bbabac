import { useRequireAccount } from '../account/use-require-account';
import { useRequireFeature } from '../account/use-require-feature';
import { useServices } from '../core/use-services';

/**
 * Returns a function that leads through Sign-in and the Paywall as needed, and resolves to whether
 * the account may own one more project. Close any open sheet before calling it.
 */
export function useRequireProjectSlot(): () => Promise<boolean> {
  const { projects } = useServices();
  const requireAccount = useRequireAccount();
  const requireFeature = useRequireFeature();
  return async () => {
    if (!(await requireAccount())) {
      return false;
    }
    return (await projects.canCreateProject()) ? true : requireFeature('unlimited-projects');
  };
}
