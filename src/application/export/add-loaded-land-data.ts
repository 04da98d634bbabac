import { isLandDataComplete, mergeLandData, type LandData } from '@/domain/land/land-data';
import type { ParcelSource } from '@/domain/shape/load-shapes';
import { createLandDataQuery } from '../land/land-data-query';
import type { Services } from '../services';

/**
 * Adds the land data that the Parcel Panel shows and the snapshot lacks. Only an unsaved parcel
 * waits for it, because a saved one is completed in the background.
 */
export async function addLoadedLandData(
  { api, network, queryClient }: Pick<Services, 'api' | 'network' | 'queryClient'>,
  source: ParcelSource,
): Promise<ParcelSource> {
  const { snapshot } = source;
  if (isLandDataComplete(snapshot.landData)) {
    return source;
  }
  const query = createLandDataQuery(api, snapshot);
  if (source.id === undefined && network.getState().isOnline) {
    await queryClient.prefetchQuery(query);
  }
  const loaded = queryClient.getQueryData<LandData>(query.queryKey);
  return loaded
    ? { ...source, snapshot: { ...snapshot, landData: mergeLandData(snapshot.landData, loaded) } }
    : source;
}
