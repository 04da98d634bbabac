import type { CoreAdapters } from '@/application/core/core-services';

const INSTALLATION_ID_KEY = 'device/installation-id';

/** Returns the random id that the view quota counts a guest's views under. */
export async function loadInstallationId({
  keyValueStore,
  createUuid,
}: Pick<CoreAdapters, 'keyValueStore' | 'createUuid'>): Promise<string> {
  const storedId = await keyValueStore.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const installationId = createUuid();
  await keyValueStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
