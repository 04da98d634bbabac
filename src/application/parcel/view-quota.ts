import { useQuery, skipToken } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getViewQuotaEndpoint } from '@/domain/api/parcel-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import { useAccount } from '../account/use-account';
import { useCanUseFeature } from '../account/use-can-use-feature';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';

export function getViewQuotaKey(
  uid: string | undefined,
  countryCode: CountryCode | null,
): unknown[] {
  return ['view-quota', uid, countryCode];
}

/** Today's remaining free views in the country; null on a paid plan and while unknown. */
export function useRemainingViews(countryCode: CountryCode | null): number | null {
  const { api, appState } = useServices();
  const account = useAccount();
  const isUnlimited = useCanUseFeature('unlimited-views');
  const isOnline = useIsOnline();
  const isForeground = useStore(appState, (state) => state.isForeground);
  const { data: quota } = useQuery({
    queryKey: getViewQuotaKey(account?.uid, countryCode),
    queryFn: countryCode
      ? ({ signal }) => api.callEndpoint(getViewQuotaEndpoint, { countryCode }, { signal })
      : skipToken,
    // Becoming enabled refetches, so a return to the app on a new day shows the new count.
    enabled: !isUnlimited && isOnline && isForeground,
  });
  return isUnlimited ? null : (quota?.remainingViews ?? null);
}
