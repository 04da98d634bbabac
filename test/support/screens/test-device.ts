import { showToast } from '@/ui/toast';
import { createTestAccountFakes } from '../adapters/account-adapters';
import { createTestCoreAdapters } from '../adapters/core-adapters';
import { createTestExportAdapters } from '../adapters/export-adapters';
import { createTestFieldAdapters } from '../adapters/field-adapters';
import { createTestMapAdapters } from '../adapters/map-adapters';
import { createTestProjectAdapters } from '../adapters/project-adapters';
import { createTestNetwork } from './test-network';

/** A phone's storage, sensors and connection. Its state outlasts an app restart. */
export function createTestDevice(overrides = {}) {
  const core = { ...createTestCoreAdapters(), network: createTestNetwork(), ...overrides };
  return {
    ...core,
    showErrorToast: (message) => showToast('danger', message),
    ...createTestAccountFakes(core),
    ...createTestProjectAdapters(core),
    ...createTestMapAdapters(core),
    ...createTestFieldAdapters(core),
    ...createTestExportAdapters(core),
    ...overrides,
  };
}
