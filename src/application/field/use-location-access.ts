import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../core/use-services';
import type { Services } from '../services';
import type { LocationAccess } from './field-ports';
import { useIsScreenActive } from './use-is-screen-active';

const QUERY_KEY = ['location-access'];
/** Android's quick settings switch location without sending the app to the background. */
const POLL_INTERVAL_MS = 5000;

/** Shows the system prompt, if the system still allows one, and publishes the answer. */
export async function requestLocationAccess({
  location,
  queryClient,
}: Pick<Services, 'location' | 'queryClient'>): Promise<LocationAccess> {
  const access = await location.requestAccess();
  queryClient.setQueryData(QUERY_KEY, access);
  return access;
}

/** Never prompts. Checks again whenever the screen becomes active, such as after Settings. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { location } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getAccess(),
    enabled: useIsScreenActive(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useRequestLocationAccess(): () => void {
  const services = useServices();
  return useMutation({ mutationFn: () => requestLocationAccess(services) }).mutate;
}

/** Returns a function that opens the Settings page on which the user can change `access`. */
export function useOpenLocationSettings(access: LocationAccess): () => void {
  const { linking, openLocationSettings } = useServices();
  return useMutation({
    mutationFn: () => (access === 'disabled' ? openLocationSettings() : linking.openSettings()),
  }).mutate;
}
