import { LIMITS } from '../limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Covers the ids and field names around one record, and its refusal. */
const CHANGE_OVERHEAD_BYTES = 256;
const BODY_OVERHEAD_BYTES = LIMITS.syncRecordCount * CHANGE_OVERHEAD_BYTES;

export const MAX_PAGE_BYTES = LIMITS.syncBodyBytes - BODY_OVERHEAD_BYTES;

/** An upper bound on the bytes that `record` and its base64 `geometry` add to a sync body. */
export function estimateChangeBytes(change: { record: unknown; geometry?: string }): number {
  return (
    JSON.stringify(change.record).length * MAX_UTF8_BYTES_PER_CODE_UNIT +
    (change.geometry?.length ?? 0)
  );
}
