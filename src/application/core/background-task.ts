import pLimit from 'p-limit';
import type { Account } from '@/domain/account/account';
import type { CoreServices } from './core-services';
import type { ReadonlyStore } from './persisted-store';
import { reportUntypedError } from './report-untyped-error';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface TaskContext extends Pick<
  CoreServices,
  'network' | 'appState' | 'crashReporter' | 'shutdownSignal'
> {
  session: ReadonlyStore<{ account: Account | null }>;
}

interface BackgroundTaskOptions {
  runOnce(): Promise<void>;
  startDelayMs?: number;
  /** Stops the task. The default is `shutdownSignal`. */
  signal?: AbortSignal;
}

export interface BackgroundTask {
  /** Settles with a run that starts after this call. Calls made before that start share the run. */
  runNow(): Promise<void>;
  /** Replaces any run that is scheduled and has not started. The run is skipped while offline. */
  scheduleRun(delayMs?: number): void;
}

/** For work that a later trigger repeats: an `AppError` is dropped and any other error is reported. */
export function runInBackground(
  context: Pick<CoreServices, 'crashReporter'>,
  work: Promise<void>,
): Promise<void> {
  return work.catch((error: unknown) => reportUntypedError(context, error));
}

function subscribeToTriggers(
  { network, appState, session }: TaskContext,
  signal: AbortSignal,
  listener: () => void,
): void {
  function notifyIf(isTriggered: boolean): void {
    if (isTriggered) {
      listener();
    }
  }
  const unsubscribers = [
    network.subscribe(({ isOnline }, previous) => notifyIf(isOnline && !previous.isOnline)),
    appState.subscribe(({ isForeground }, previous) =>
      notifyIf(isForeground && !previous.isForeground),
    ),
    session.subscribe(({ account }, previous) => notifyIf(account !== previous.account)),
  ];
  unsubscribers.forEach((unsubscribe) => signal.addEventListener('abort', unsubscribe));
}

/**
 * Runs `runOnce` while online: at the start, on reconnection, on return to the foreground, and on
 * sign-in and sign-out. Runs never overlap, and a failed one is retried with exponential backoff.
 */
export function startBackgroundTask(
  context: TaskContext,
  { runOnce, startDelayMs = 0, signal = context.shutdownSignal }: BackgroundTaskOptions,
): BackgroundTask {
  const runSerially = pLimit(1);
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  async function startRun(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    try {
      await runOnce();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      throw error;
    }
  }

  function runNow(): Promise<void> {
    queuedRun ??= runSerially(startRun);
    return queuedRun;
  }

  function scheduleRun(delayMs = 0): void {
    clearTimeout(timer);
    if (!signal.aborted) {
      timer = setTimeout(() => {
        if (context.network.getState().isOnline) {
          void runInBackground(context, runNow());
        }
      }, delayMs);
    }
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  subscribeToTriggers(context, signal, scheduleRun);
  scheduleRun(startDelayMs);
  return { runNow, scheduleRun };
}

/** Like `startBackgroundTask`, for work that a guest does not have. */
export function startAccountTask(
  context: TaskContext,
  runForAccount: (uid: string) => Promise<void>,
  startDelayMs?: number,
): BackgroundTask {
  async function runOnce(): Promise<void> {
    const { account } = context.session.getState();
    if (account) {
      await runForAccount(account.uid);
    }
  }
  return startBackgroundTask(context, { runOnce, startDelayMs });
}
