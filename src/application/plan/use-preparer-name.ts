import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { useServices } from '../core/use-services';

/** The "Prepared by" of the account's last plan. */
export function usePreparerName(): string | undefined {
  const { preparerNames } = useServices();
  const uid = useAccount()?.uid;
  return useQuery({
    queryKey: ['preparer-name', uid],
    queryFn: async () => (uid === undefined ? '' : preparerNames.readName(uid)),
    gcTime: 0,
  }).data;
}
