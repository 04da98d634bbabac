import {
  profileSchema,
  selectUnsyncedChanges,
  type Preferences,
  type Profile,
} from '@/domain/preferences';
import type { Services } from '../services';

export type PreferenceContext = Pick<Services, 'accountDocuments' | 'preferences' | 'session'>;

/** Returns null when the profile needs no write. */
function computeProfileWrite(local: Preferences, profile: Profile | null): Partial<Profile> | null {
  if (!profile) {
    return profileSchema.parse(local);
  }
  const changes = selectUnsyncedChanges(local, profile);
  const updatedAt = Math.max(local.updatedAt, profile.updatedAt + 1);
  return Object.keys(changes).length > 0 ? { ...changes, updatedAt } : null;
}

/** Writes the fields that this device changed to the profile document, and adopts the others. */
export async function syncPreferences(
  { accountDocuments, preferences, session }: PreferenceContext,
  uid: string,
): Promise<void> {
  const local = preferences.getState();
  let profile = await accountDocuments.readPreferences(uid);
  const profileWrite = computeProfileWrite(local, profile);
  if (profileWrite) {
    await accountDocuments.writePreferences(uid, profileWrite);
    profile = await accountDocuments.readPreferences(uid);
  }
  const isOutdated = profileWrite !== null || profile?.updatedAt !== local.updatedAt;
  if (profile && isOutdated && session.getState().account?.uid === uid) {
    // A change made during the requests is sent by the run that it has scheduled.
    await preferences.updateState((current) => (current === local ? profile : current));
  }
}
