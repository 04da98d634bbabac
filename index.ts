import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import type { Adapters } from '@/application/services';
import { AppRoot } from '@/composition/app-root';
import {
  createAccountAdapters,
  createFirebaseClient,
} from '@/infrastructure/account/create-account-adapters';
import { readConfiguration } from '@/infrastructure/configuration';
import { createCoreAdapters } from '@/infrastructure/core/create-core-adapters';
import { startSentryCrashReporter } from '@/infrastructure/crash/sentry-crash-reporter';
import { createExportAdapters } from '@/infrastructure/export/create-export-adapters';
import { createFieldAdapters } from '@/infrastructure/field/create-field-adapters';
import { createMapAdapters } from '@/infrastructure/map/create-map-adapters';
import { createProjectAdapters } from '@/infrastructure/project/create-project-adapters';

const configuration = readConfiguration();
const crashReporter = startSentryCrashReporter(configuration.sentryDsn);
const firebaseClient = createFirebaseClient(configuration.firebase);

async function loadAdapters(): Promise<Adapters> {
  const core = createCoreAdapters({ apiBaseUrl: configuration.apiBaseUrl, crashReporter });
  return {
    ...core,
    ...createAccountAdapters(firebaseClient),
    ...createProjectAdapters(),
    ...createMapAdapters(),
    ...createFieldAdapters(core),
    ...createExportAdapters(core),
  };
}

registerRootComponent(() => createElement(AppRoot, { loadAdapters, crashReporter }));
