import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import { createProgressReporter } from './progress';
import { useServices } from './use-services';

export interface ProgressTask<Input> {
  start(input: Input): void;
  /** Makes the task's next progress report throw, and clears `error`. */
  cancel(): void;
  isRunning: boolean;
  progressFraction: number;
  /** The failure of the last run, or null. No toast is shown for it. */
  error: unknown;
}

/**
 * A long job that leaving the screen cancels. Tasks with one `scopeId` run in sequence, so a
 * cancelled run has cleaned up before the next one starts.
 */
export function useProgressTask<Input>(
  scopeId: string,
  runTask: (input: Input, reportProgress: ReportProgress) => Promise<void>,
): ProgressTask<Input> {
  const { clock } = useServices();
  const [progressFraction, setProgressFraction] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, reset, isPending, error } = useMutation({
    scope: { id: scopeId },
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      runTask(input, createProgressReporter(clock, signal, setProgressFraction)),
    meta: { showsOwnError: true },
  });

  return {
    start: (input) => {
      abortController.current?.abort();
      abortController.current = new AbortController();
      setProgressFraction(0);
      mutate({ input, signal: abortController.current.signal });
    },
    cancel: () => {
      abortController.current?.abort();
      reset();
    },
    isRunning: isPending,
    progressFraction,
    error,
  };
}
