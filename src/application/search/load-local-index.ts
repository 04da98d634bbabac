import { getParcelKey } from '@/domain/parcel/parcel';
import {
  createLocalIndexEntry,
  type LocalIndexEntry,
  type LocalItem,
} from '@/domain/search/local-index';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import type { Services } from '../services';

export interface LocalItemSources {
  savedParcels: Pick<Services['savedParcels'], 'listSummaries'>;
  drawings: Pick<Services['drawings'], 'listSummaries'>;
  offlinePacks: Pick<Services['offlinePacks'], 'listParcels'>;
  viewedParcels: Pick<Services['viewedParcels'], 'listParcels'>;
}

const ITEMS_PER_STEP = 1000;

/** A parcel is listed once, unless projects give it different names or lots. */
async function listLocalItems({
  savedParcels,
  drawings,
  offlinePacks,
  viewedParcels,
}: LocalItemSources): Promise<LocalItem[]> {
  const unsavedItems = new Map<string, LocalItem>();
  for (const parcel of [...offlinePacks.listParcels(), ...viewedParcels.listParcels()]) {
    unsavedItems.set(getParcelKey(parcel), { kind: 'parcel', parcel });
  }
  const savedItems = new Map<string, LocalItem>();
  for (const parcel of await savedParcels.listSummaries()) {
    const { itemId, name, lot } = parcel;
    const key = getParcelKey(parcel);
    unsavedItems.delete(key);
    savedItems.set([key, name, lot?.name].join('\n'), {
      kind: 'parcel',
      itemId,
      name,
      lot,
      parcel,
    });
  }
  const drawingItems = (await drawings.listSummaries()).map((drawing): LocalItem => {
    const { itemId, name, lot } = drawing;
    return { kind: 'drawing', itemId, name, lot, drawing };
  });
  return [...savedItems.values(), ...drawingItems, ...unsavedItems.values()];
}

/** Indexes the saved items, the downloaded parcels and today's viewed parcels. */
export async function loadLocalIndex(sources: LocalItemSources): Promise<LocalIndexEntry[]> {
  const entries: LocalIndexEntry[] = [];
  for (const item of await listLocalItems(sources)) {
    entries.push(createLocalIndexEntry(item));
    if (entries.length % ITEMS_PER_STEP === 0) {
      await yieldToEventLoop();
    }
  }
  return entries;
}
