/** The fields by which a record names other records of its project. */
export interface RecordReferences {
  itemId?: string;
  photoId?: string | null;
}

/** Points a copied record at the copies in `newIds`. A photo that was not copied is dropped. */
export function remapReferences<Item extends object>(
  item: Item,
  newIds: ReadonlyMap<string, string>,
): Item {
  const { itemId, photoId }: RecordReferences = item;
  return {
    ...item,
    ...(itemId && { itemId: newIds.get(itemId) ?? itemId }),
    ...(photoId && { photoId: newIds.get(photoId) ?? null }),
  };
}
