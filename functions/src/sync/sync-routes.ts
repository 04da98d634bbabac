import { millisecondsInMinute } from 'date-fns/constants';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import type { SyncRecord } from '@/domain/records/records';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { removeProjectLinks, removePublishedPhoto } from '../links/remove-published-content';
import type { ServerContext } from '../server-context';
import { eraseRecord } from './erase-expired-records';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import { getRecordCollection } from './record-documents';

const SYNC_RATE_LIMIT: RateLimit = { name: 'sync', maxCount: 600, windowMs: millisecondsInMinute };

async function unpublishRecord(
  context: ServerContext,
  uid: string,
  record: SyncRecord,
): Promise<void> {
  if (record.type === 'project') {
    await removeProjectLinks(context, uid, record.id);
  } else if (record.type === 'attachment' && record.attachmentType === 'photo') {
    await removePublishedPhoto(context, uid, record.id);
  }
}

export function addSyncRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const { firestore, clock } = dependencies;
  const countRequest = createMemoryRateLimiter(clock, SYNC_RATE_LIMIT);

  addEndpoint(syncEndpoint, async (request, { account: { uid } }) => {
    countRequest(uid);
    const { refusals, deletedRecords } = await pushChanges(dependencies, uid, request);
    // A failure here fails the request, so the device sends the deletion again.
    for (const record of deletedRecords) {
      await unpublishRecord(dependencies, uid, record);
      if (record.isErasureRequested) {
        const reference = getRecordCollection(firestore, uid).doc(record.id);
        await eraseRecord(firestore, reference, clock.now());
      }
    }
    return { refusals, ...(await pullChanges(dependencies, uid, request)) };
  });
}
