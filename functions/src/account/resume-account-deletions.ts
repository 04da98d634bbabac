import { millisecondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../server-context';
import { eraseAccount } from './delete-account';
import { getTombstoneCollection, type DeletionTombstone } from '../identity/deletion-tombstones';

/** Longer than any request that was already running when the tombstone was written. */
const IN_FLIGHT_MARGIN_MS = millisecondsInHour;

/**
 * Erases each recently deleted account again. This finishes an interrupted deletion, and removes
 * what a concurrent request wrote after the first pass.
 */
export async function resumeAccountDeletions(context: ServerContext): Promise<void> {
  const { clock, firestore, logger } = context;
  const { docs } = await getTombstoneCollection(firestore).where('isComplete', '==', false).get();
  for (const snapshot of docs) {
    const { requestedAt } = snapshot.data() as DeletionTombstone;
    const isComplete = clock.now() >= requestedAt + IN_FLIGHT_MARGIN_MS;
    try {
      await eraseAccount(context, snapshot.id);
      await snapshot.ref.update({ isComplete });
    } catch (error) {
      logger.error(`account deletion failed for uid=${snapshot.id}`, error);
    }
  }
}
