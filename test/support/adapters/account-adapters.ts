/** Fakes whose state outlasts an app restart. */
export function createTestAccountFakes(core) {
  return {};
}

/** Adapters that each app launch constructs again. */
export async function createTestAccountAdapters(device, shutdownSignal) {
  return { authenticator: { getCredentials: async () => null } };
}
