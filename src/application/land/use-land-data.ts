import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isLandDataComplete, mergeLandData, type LandData } from '@/domain/land/land-data';
import type { Parcel } from '@/domain/parcel/parcel';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { createLandDataQuery } from './land-data-query';

export interface LandDataState {
  landData: LandData | undefined;
  isLoading: boolean;
  error: Error | null;
  retryRequest(): void;
}

/** Makes no request while offline, or for a snapshot whose land data is complete. */
export function useLandData(parcel: Parcel): LandDataState {
  const { api, landDataBackfill } = useServices();
  const isOnline = useIsOnline();
  const { data, isFetching, error, refetch } = useQuery({
    ...createLandDataQuery(api, parcel),
    enabled: isOnline && !isLandDataComplete(parcel.landData),
  });

  const { countryCode, inspireId } = parcel;
  useEffect(() => {
    if (data) {
      void landDataBackfill.includeParcel({ countryCode, inspireId });
    }
  }, [data, landDataBackfill, countryCode, inspireId]);

  return {
    landData: data ? mergeLandData(parcel.landData, data) : parcel.landData,
    isLoading: isFetching,
    error,
    retryRequest: () => void refetch().then(landDataBackfill.retryPending),
  };
}
