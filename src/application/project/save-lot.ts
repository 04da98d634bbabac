import type { Lot } from '@/domain/project/lots';
import type { RecordRepository } from './repositories';

export interface LotEdit {
  lot: Lot;
  itemIds: string[];
  previousItemIds: string[];
}

/** Makes `itemIds` the items of `lot`. A lot exists only through its items. */
export async function saveLot(
  records: RecordRepository,
  { lot, itemIds, previousItemIds }: LotEdit,
): Promise<void> {
  const removedItemIds = previousItemIds.filter((id) => !itemIds.includes(id));
  await records.updateLabels(itemIds, { lot });
  await records.updateLabels(removedItemIds, { lot: undefined });
}
