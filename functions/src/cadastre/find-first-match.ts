import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { isUnsentRequestError } from '../upstream/host-queue';

/** The error code with which a candidate states that the query does not apply to it. */
type InapplicableCode = 'region-not-covered' | 'id-search-unsupported';

/**
 * Queries `candidates` in order and resolves to the first result that is not empty. Without one, a
 * failure takes precedence over an empty result, so that an outage never reads as "no parcel".
 * Rejects with `inapplicableCode` if every candidate does so or resolves to null.
 */
export async function findFirstMatch<Candidate, Match>(
  candidates: readonly Candidate[],
  findMatches: (candidate: Candidate) => Promise<Match[] | null>,
  inapplicableCode: InapplicableCode,
): Promise<Match[]> {
  const failures: unknown[] = [];
  let hasEmptyResult = false;
  for (const candidate of candidates) {
    try {
      const matches = await findMatches(candidate);
      if (matches?.length) {
        return matches;
      }
      hasEmptyResult ||= matches !== null;
    } catch (error) {
      if (!hasErrorCode(error, inapplicableCode)) {
        failures.push(error);
      }
    }
  }
  if (failures.length > 0) {
    // A request that was not sent may yet succeed, whatever the other candidates answered.
    throw failures.find(isUnsentRequestError) ?? failures[0];
  }
  if (!hasEmptyResult) {
    throw new AppError(
      inapplicableCode,
      `the query applies to none of candidateCount=${candidates.length}`,
    );
  }
  return [];
}
