import { repairDrawings } from '../records/repair-drawings';
import type { StorageContext } from '../records/storage-context';
import { migrateAccounts } from './migrate-accounts';

/** Makes drawings follow the Scottish parcels that version 2 moved. No schema changes. */
export function migrateToVersion3(context: StorageContext): Promise<void> {
  return migrateAccounts(context, async (store) => {
    const projectIds = (await store.listEntries('project')).map(({ record }) => record.id);
    await repairDrawings(store, projectIds);
  });
}
