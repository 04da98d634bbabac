import { deleteAccountEndpoint, readDeletionStatusEndpoint } from '@/domain/api/account-endpoints';
import {
  getAccountDirectory,
  getAccountKeyPrefix,
  listStoredUids,
} from '../core/account-namespace';
import type { Services } from '../services';
import { GUEST_SESSION } from './session';

export type DeletionContext = Pick<
  Services,
  | 'accountErasureHandlers'
  | 'api'
  | 'authenticator'
  | 'cacheFiles'
  | 'documentFiles'
  | 'keyValueStore'
  | 'session'
>;

async function eraseLocalData(context: DeletionContext, uid: string): Promise<void> {
  const { accountErasureHandlers, keyValueStore, documentFiles, cacheFiles, session } = context;
  for (const eraseFeatureData of accountErasureHandlers) {
    await eraseFeatureData(uid);
  }
  await keyValueStore.removeItems(await keyValueStore.listKeys(getAccountKeyPrefix(uid)));
  await documentFiles.deleteDirectory(getAccountDirectory(uid));
  await cacheFiles.deleteDirectory(getAccountDirectory(uid));
  await session.updateState((state) => ({
    ...state,
    pendingErasureUids: state.pendingErasureUids.filter((pendingUid) => pendingUid !== uid),
  }));
}

/** One write signs the account out and records that its data must be erased. */
async function removeAccountFromDevice(
  context: DeletionContext,
  uid: string,
  guestSession = GUEST_SESSION,
): Promise<void> {
  const { session, authenticator } = context;
  await session.updateState((state) => ({
    ...(state.account?.uid === uid ? guestSession : state),
    pendingErasureUids: [...state.pendingErasureUids, uid],
  }));
  if (!session.getState().account) {
    await authenticator.signOut();
  }
  await eraseLocalData(context, uid);
}

async function isAccountDeleted({ api }: DeletionContext, uid: string): Promise<boolean> {
  return (await api.callEndpoint(readDeletionStatusEndpoint, { uid })).isDeleted;
}

/** Erases nothing from the device unless the server has confirmed the deletion. */
export async function deleteAccount(context: DeletionContext, uid: string): Promise<void> {
  try {
    await context.api.callEndpoint(deleteAccountEndpoint, { isConfirmed: true }, { uid });
  } catch (error) {
    // The server may have accepted this request, or an earlier one whose response was lost.
    if (!(await isAccountDeleted(context, uid))) {
      throw error;
    }
  }
  await removeAccountFromDevice(context, uid);
}

/** Completes a deletion that another device requested, or whose response this device missed. */
export async function removeAccountIfDeleted(context: DeletionContext, uid: string): Promise<void> {
  if (await isAccountDeleted(context, uid)) {
    await removeAccountFromDevice(context, uid, { ...GUEST_SESSION, hasDeletionNotice: true });
  }
}

/** Erases the data of the accounts that signed out on this device and were deleted later. */
export async function eraseSignedOutAccounts(context: DeletionContext): Promise<void> {
  for (const uid of await listStoredUids(context)) {
    if (uid !== context.session.getState().account?.uid) {
      await removeAccountIfDeleted(context, uid);
    }
  }
}

export async function resumePendingErasures(context: DeletionContext): Promise<void> {
  for (const uid of context.session.getState().pendingErasureUids) {
    await eraseLocalData(context, uid);
  }
}
