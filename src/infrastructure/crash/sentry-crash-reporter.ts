import { captureException, init } from '@sentry/react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import { redactCrashEvent } from './redact-crash-event';

/** Installs Sentry's handlers for unhandled errors and rejections. Without `dsn`, errors are dropped. */
export function startSentryCrashReporter(dsn: string | undefined): CoreAdapters['crashReporter'] {
  if (dsn === undefined) {
    return { reportError: () => undefined };
  }
  init({
    dsn,
    sendDefaultPii: false,
    // Native iOS breadcrumbs bypass `beforeBreadcrumb`, and tile URLs reveal a location.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    beforeSend: redactCrashEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
