import type { LocationSubscription } from 'expo-location';
import type { Unsubscribe } from '@/application/field/field-ports';

/** Makes an expo-location subscription cancellable before its promise has resolved. */
export function adoptSubscription(
  pendingSubscription: Promise<LocationSubscription>,
  onRefused?: () => void,
): Unsubscribe {
  let isCancelled = false;
  const settledSubscription = pendingSubscription.catch(() => {
    if (!isCancelled) {
      onRefused?.();
    }
    return null;
  });
  return () => {
    isCancelled = true;
    void settledSubscription.then((subscription) => subscription?.remove());
  };
}
