import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hasErrorCode } from '@/domain/errors/app-error';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import {
  openParcel,
  openParcelInProject,
  type OpenedParcel,
  type ParcelRequest,
} from './open-parcel';
import { useEndFirstParcelHints } from './use-end-first-parcel-hints';
import { useUnlockViews } from './use-unlock-views';

export interface LookupFailure {
  request: ParcelRequest;
  error: Error;
}

export interface ParcelLookup {
  pendingRequest: ParcelRequest | null;
  failure: LookupFailure | null;
  /** Supersedes a pending request, whose parcel is still cached because its view was counted. */
  requestParcel(request: ParcelRequest): void;
  /** Shows the Paywall or Sign-in for a refused view, and then repeats its request. */
  unlockAndRetry(failure: LookupFailure): Promise<void>;
  /** Ignores the result of a pending request and clears the failure. */
  resetLookup(): void;
}

/** A parcel that is in several projects opens as the item of `projectId`, if that is one of them. */
export function useOpenParcel(
  onOpened: (openedParcel: OpenedParcel) => void,
  projectId?: string,
): ParcelLookup {
  const services = useServices();
  const isOnline = useIsOnline();
  const unlockViews = useUnlockViews();
  const endFirstParcelHints = useEndFirstParcelHints();
  // React Query calls the callbacks of `mutate` only for its latest call.
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (request: ParcelRequest) =>
      projectId === undefined
        ? openParcel(services, request)
        : openParcelInProject(services, request, projectId),
    onSuccess: endFirstParcelHints,
    meta: { showsOwnError: true },
  });

  const clearOfflineFailure = useEffectEvent(() => {
    if (hasErrorCode(error, 'parcel-not-on-device', 'network-unavailable')) {
      reset();
    }
  });
  useEffect(() => {
    if (isOnline) {
      clearOfflineFailure();
    }
  }, [isOnline]);

  async function unlockAndRetry(failure: LookupFailure): Promise<void> {
    if (await unlockViews(failure.error)) {
      mutate(failure.request, { onSuccess: onOpened });
    }
  }

  return {
    pendingRequest: isPending ? variables : null,
    failure: error && { request: variables, error },
    requestParcel: (request) =>
      mutate(request, {
        onSuccess: onOpened,
        onError: (cause) => void unlockAndRetry({ request, error: cause }),
      }),
    unlockAndRetry,
    resetLookup: reset,
  };
}
