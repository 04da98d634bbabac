import { millisecondsInDay } from 'date-fns/constants';
import { grantPlan } from '../../../functions/src/billing/entitlements';

/** Gives `uid` the paid plan on `server`. A negative `dayCount` stores a plan that has lapsed. */
export function grantTestPlan(server, uid, { dayCount = 30 } = {}) {
  return grantPlan(server, uid, server.clock.now() + dayCount * millisecondsInDay);
}
