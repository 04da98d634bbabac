import { hash } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { ViewQuota } from '@/domain/api/parcel-endpoints';
import { canUseFeature } from '@/domain/billing/entitlement';
import type { CountryCode } from '@/domain/country/country-code';
import { AppError } from '@/domain/errors/app-error';
import { LIMITS } from '@/domain/limits';
import type { ParcelReference } from '@/domain/parcel/parcel';
import { getQuotaDay } from '@/domain/parcel/quota-day';
import { readEntitlement } from '../billing/entitlements';
import type { Caller } from '../http/caller';
import type { ServerContext } from '../server-context';
import { isParcelSaved } from '../sync/is-parcel-saved';

/** A guest can replace its installation id. Mobile networks put many guests behind one address. */
export const GUEST_VIEWS_PER_IP_ADDRESS = 50;
const COUNTER_RETENTION_MS = 2 * millisecondsInDay;

/** A document that stores the identifiers viewed in one country on one day. */
interface ViewCounter {
  reference: DocumentReference;
  maxViewCount: number;
  /** Other people's views are in a shared counter, so it never makes a view free. */
  isShared: boolean;
}

type CounterState = ViewCounter & { viewedIds: string[] };

function listCounters(
  { firestore }: ServerContext,
  { account, installationId, ipKey }: Caller,
  countryCode: CountryCode,
): ViewCounter[] {
  const getReference = (key: string): DocumentReference =>
    firestore.doc(`viewCounters/${countryCode}-${hash('sha256', key)}`);
  const personalLimit = { maxViewCount: LIMITS.freeViewsPerDay, isShared: false };
  const sharedLimit = { maxViewCount: GUEST_VIEWS_PER_IP_ADDRESS, isShared: true };
  return [
    { ...personalLimit, reference: getReference(`installation/${installationId ?? ipKey}`) },
    account
      ? {
          ...personalLimit,
          reference: firestore.doc(`users/${account.uid}/viewCounters/${countryCode}`),
        }
      : { ...sharedLimit, reference: getReference(`address/${ipKey}`) },
  ];
}

async function readCounters(
  reader: { getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]> },
  counters: ViewCounter[],
  day: string,
): Promise<CounterState[]> {
  const snapshots = await reader.getAll(...counters.map(({ reference }) => reference));
  return snapshots.map((snapshot, index) => ({
    ...counters[index],
    viewedIds: snapshot.get('day') === day ? snapshot.get('viewedIds') : [],
  }));
}

/** The caller's own allowance, which a shared counter does not reduce. */
function countRemainingViews(states: CounterState[]): number {
  const ownStates = states.filter(({ isShared }) => !isShared);
  return Math.min(
    ...ownStates.map(({ maxViewCount, viewedIds }) => maxViewCount - viewedIds.length),
  );
}

async function hasUnlimitedViews(context: ServerContext, { account }: Caller): Promise<boolean> {
  if (!account) {
    return false;
  }
  const entitlement = await readEntitlement(context, account.uid);
  return canUseFeature(entitlement, 'unlimited-views', context.clock.now());
}

export async function readViewQuota(
  context: ServerContext,
  caller: Caller,
  countryCode: CountryCode,
): Promise<ViewQuota> {
  const day = getQuotaDay(countryCode, context.clock.now());
  if (await hasUnlimitedViews(context, caller)) {
    return { countryCode, day, remainingViews: null };
  }
  const counters = listCounters(context, caller, countryCode);
  const states = await readCounters(context.firestore, counters, day);
  return { countryCode, day, remainingViews: countRemainingViews(states) };
}

async function isViewExempt(
  context: ServerContext,
  caller: Caller,
  parcel: ParcelReference,
): Promise<boolean> {
  if (await hasUnlimitedViews(context, caller)) {
    return true;
  }
  return caller.account !== null && isParcelSaved(context, caller.account.uid, parcel);
}

/** Counts a view of `parcel`, unless it is free. Rejects with `quota-exceeded`. */
export async function recordParcelView(
  context: ServerContext,
  caller: Caller,
  parcel: ParcelReference,
): Promise<ViewQuota> {
  const { countryCode, inspireId } = parcel;
  if (await isViewExempt(context, caller, parcel)) {
    return readViewQuota(context, caller, countryCode);
  }
  const day = getQuotaDay(countryCode, context.clock.now());
  const expiresAt = Timestamp.fromMillis(context.clock.now() + COUNTER_RETENTION_MS);
  return context.firestore.runTransaction(async (transaction) => {
    const states = await readCounters(transaction, listCounters(context, caller, countryCode), day);
    const remainingViews = countRemainingViews(states);
    if (states.some(({ isShared, viewedIds }) => !isShared && viewedIds.includes(inspireId))) {
      return { countryCode, day, remainingViews };
    }
    if (remainingViews <= 0) {
      throw new AppError('quota-exceeded', `no view remains in countryCode=${countryCode}`, {
        details: { countryCode, day },
      });
    }
    if (states.some(({ maxViewCount, viewedIds }) => viewedIds.length >= maxViewCount)) {
      throw new AppError(
        'guest-limit-reached',
        `the IP address has no guest view left in countryCode=${countryCode}`,
      );
    }
    for (const state of states) {
      state.viewedIds = [...new Set([...state.viewedIds, inspireId])];
      transaction.set(state.reference, { day, viewedIds: state.viewedIds, expiresAt });
    }
    return { countryCode, day, remainingViews: countRemainingViews(states) };
  });
}
