import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { GUEST_SESSION } from '@/application/account/session';
import { createProjectServices } from '@/composition/create-project-services';
import { createTestCoreAdapters } from './adapters/core-adapters';
import { createTestProjectAdapters } from './adapters/project-adapters';

/**
 * The real project services on fake storage, without screens. The device reports that it is offline,
 * so it syncs only when a test calls `sync.syncNow()`. `restart()` keeps storage and drops memory.
 */
export async function startProjectDevice({ uid = 'user-1', plan = 'pro', ...overrides } = {}) {
  const core = createTestCoreAdapters();
  core.network.setState({ isOnline: false });
  let shutdown = new AbortController();
  const device = {
    ...core,
    ...createTestProjectAdapters(core),
    session: createStore(() => ({
      ...GUEST_SESSION,
      account: { uid, email: `${uid}@example.test` },
      entitlement: { plan, planExpiresAt: null },
    })),
    ...overrides,
    stop: () => shutdown.abort(),
    async restart() {
      device.stop();
      device.disk.clearFault();
      shutdown = new AbortController();
      device.accountErasureHandlers = new Set();
      const base = { ...device, queryClient: new QueryClient(), shutdownSignal: shutdown.signal };
      Object.assign(device, await createProjectServices(base));
    },
  };
  await device.restart();
  return device;
}
