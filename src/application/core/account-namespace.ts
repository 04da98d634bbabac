import type { CoreAdapters } from './core-services';

const NAMESPACE_ROOT = 'accounts';

/** The namespace that a guest reads. It holds no record, because a guest's project limit is 0. */
export const GUEST_UID = 'guest';

/** Every storage key of an account starts with this prefix; account deletion removes them all. */
export function getAccountKeyPrefix(uid: string): string {
  return `${NAMESPACE_ROOT}/${uid}/`;
}

/** Every file of an account is below this directory; account deletion removes it. */
export function getAccountDirectory(uid: string): string {
  return `${NAMESPACE_ROOT}/${uid}`;
}

/** The accounts that have a key or a directory on this device. */
export async function listStoredUids({
  keyValueStore,
  documentFiles,
  cacheFiles,
}: Pick<CoreAdapters, 'keyValueStore' | 'documentFiles' | 'cacheFiles'>): Promise<string[]> {
  const keys = await keyValueStore.listKeys(`${NAMESPACE_ROOT}/`);
  const uids = new Set([
    ...keys.map((key) => key.split('/')[1]),
    ...(await documentFiles.listDirectory(NAMESPACE_ROOT)),
    ...(await cacheFiles.listDirectory(NAMESPACE_ROOT)),
  ]);
  return [...uids].filter((uid) => uid !== GUEST_UID);
}
