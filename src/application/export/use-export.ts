import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../account/use-account';
import { getAccountDirectory } from '../core/account-namespace';
import { useServices } from '../core/use-services';
import { createExportFile, type ExportRequest } from './create-export-file';
import { createProgressReporter } from './progress';

type ExportChoices = Omit<ExportRequest, 'outputDirectory'>;

interface ExportTask {
  /** Writes the file and opens the share sheet. */
  startExport(choices: ExportChoices): void;
  cancelExport(): void;
  isExporting: boolean;
  progressFraction: number;
  /** The failure of the last export, or null. */
  error: unknown;
}

/** Leaving the screen cancels a running export. */
export function useExport(): ExportTask {
  const services = useServices();
  const account = useAccount();
  const [progressFraction, setProgressFraction] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (choices: ExportChoices) => {
      const { clock, cacheFiles, shareSheet } = services;
      abortController.current?.abort();
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const reportProgress = createProgressReporter(clock, signal, setProgressFraction);
      const outputDirectory = account ? `${getAccountDirectory(account.uid)}/exports` : 'exports';

      await reportProgress(0);
      const file = await createExportFile(
        services,
        { ...choices, outputDirectory },
        reportProgress,
      );
      await reportProgress(1);
      await shareSheet.shareFile(cacheFiles.getUri(file.path), file.mime);
    },
    // The screen shows `error` beside its button.
    onError: () => undefined,
  });

  return {
    startExport: mutate,
    cancelExport: () => {
      abortController.current?.abort();
      reset();
    },
    isExporting: isPending,
    progressFraction,
    error,
  };
}
