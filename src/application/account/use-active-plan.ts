import { useSyncExternalStore } from 'react';
import { getActivePlan, type Plan } from '@/domain/billing/entitlement';
import { useServices } from '../core/use-services';

/** Timers pause while the device sleeps, so one timeout until the expiry would fire late. */
const EXPIRY_POLL_INTERVAL_MS = 5000;

/** Follows the cached entitlement and the clock. */
export function useActivePlan(): Plan {
  const { session, clock } = useServices();

  function subscribe(listener: () => void): () => void {
    const timer = setInterval(listener, EXPIRY_POLL_INTERVAL_MS);
    const unsubscribe = session.subscribe(listener);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribe, () =>
    getActivePlan(session.getState().entitlement, clock.now()),
  );
}
