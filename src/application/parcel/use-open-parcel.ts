import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { hasErrorCode } from '@/domain/errors/app-error';
import { useCanUseFeature } from '../account/use-can-use-feature';
import { useRequireFeature } from '../account/use-require-feature';
import { useServices } from '../core/use-services';
import { openParcel, type OpenedParcel, type ParcelRequest } from './open-parcel';

export interface ParcelLookup {
  pendingRequest: ParcelRequest | null;
  failure: { request: ParcelRequest; error: Error } | null;
  /** Supersedes a pending request, whose parcel is still cached because its view was counted. */
  requestParcel(request: ParcelRequest): void;
  /** Shows the Paywall, and repeats `request` after a purchase. */
  upgradeAndRetry(request: ParcelRequest): Promise<void>;
  /** Ignores the result of a pending request and clears the failure. */
  resetLookup(): void;
}

export function useOpenParcel(onOpened: (openedParcel: OpenedParcel) => void): ParcelLookup {
  const services = useServices();
  const navigation = useNavigation();
  const requireFeature = useRequireFeature();
  const isUnlimited = useCanUseFeature('unlimited-views');
  // React Query calls the callbacks of `mutate` only for its latest call.
  const { mutate, reset, isPending, error, variables } = useMutation({
    mutationFn: (request: ParcelRequest) => openParcel(services, request),
    // The map shows `failure` with its actions instead of the default toast.
    onError: undefined,
  });

  async function upgradeAndRetry(request: ParcelRequest): Promise<void> {
    if (await requireFeature('unlimited-views')) {
      mutate(request, { onSuccess: onOpened });
    }
  }

  function requestParcel(request: ParcelRequest): void {
    mutate(request, {
      onSuccess: onOpened,
      onError: (cause) => {
        if (hasErrorCode(cause, 'quota-exceeded') && !isUnlimited && navigation.isFocused()) {
          void upgradeAndRetry(request);
        }
      },
    });
  }

  return {
    pendingRequest: isPending ? variables : null,
    failure: error && { request: variables, error },
    requestParcel,
    upgradeAndRetry,
    resetLookup: reset,
  };
}
