import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { useServices } from '../core/use-services';
import type { RecentSearch } from './search-services';

interface RecentSearches {
  searches: RecentSearch[];
  addSearch(search: RecentSearch): void;
  clearSearches(): void;
}

export function useRecentSearches(): RecentSearches {
  const { recentSearches, queryClient } = useServices();
  const uid = useAccount()?.uid ?? null;
  const queryKey = ['recent-searches', uid];
  const onSuccess = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

  const { data = [] } = useQuery({ queryKey, queryFn: () => recentSearches.listSearches(uid) });
  const addition = useMutation({
    mutationFn: (search: RecentSearch) => recentSearches.addSearch(uid, search),
    onSuccess,
  });
  const removal = useMutation({ mutationFn: () => recentSearches.clearSearches(uid), onSuccess });
  return { searches: data, addSearch: addition.mutate, clearSearches: () => removal.mutate() };
}
