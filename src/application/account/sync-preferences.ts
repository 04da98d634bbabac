import type { AccountContext } from './account-services';

/** Reconciles the device's preferences with the profile document. The later `updatedAt` wins. */
export async function syncPreferences(
  { accountDocuments, preferences, session }: AccountContext,
  uid: string,
): Promise<void> {
  const remote = await accountDocuments.readPreferences(uid);
  if (session.getState().account?.uid !== uid) {
    return;
  }
  if (!remote || preferences.getState().updatedAt > remote.updatedAt) {
    await accountDocuments.writePreferences(uid, preferences.getState());
  } else {
    await preferences.updateState((local) => (remote.updatedAt > local.updatedAt ? remote : local));
  }
}
