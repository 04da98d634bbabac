/** The ids of each account's items for which a background task has work left. */
export interface PendingItemSet {
  listItemIds(uid: string): Promise<string[]>;
  hasItem(uid: string, itemId: string): Promise<boolean>;
  addItem(uid: string, itemId: string): Promise<void>;
  removeItem(uid: string, itemId: string): Promise<void>;
}
