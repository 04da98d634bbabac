import { useAccount } from '../account/use-account';
import { getAccountDirectory } from '../core/account-namespace';
import { useProgressTask, type ProgressTask } from '../core/use-progress-task';
import { useServices } from '../core/use-services';
import { createExportFile, type ExportRequest } from './create-export-file';

/** Writes the file and opens the share sheet. */
export function useExport(): ProgressTask<Omit<ExportRequest, 'outputDirectory'>> {
  const services = useServices();
  const account = useAccount();
  const outputDirectory = account ? `${getAccountDirectory(account.uid)}/exports` : 'exports';

  return useProgressTask('export', async (request, reportProgress) => {
    await reportProgress(0);
    const file = await createExportFile(services, { ...request, outputDirectory }, reportProgress);
    await reportProgress(1);
    await services.shareSheet.shareFile(services.cacheFiles.getUri(file.path), file.mime);
  });
}
