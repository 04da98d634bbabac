import { useTranslation } from 'react-i18next';
import { createReportContext } from '@/domain/report/report';
import { useAccount } from '../account/use-account';
import { getAccountDirectory } from '../core/account-namespace';
import { usePreferences } from '../core/use-preferences';
import { useProgressTask, type ProgressTask } from '../core/use-progress-task';
import { useServices } from '../core/use-services';
import { addLoadedLandData } from './add-loaded-land-data';
import { createExportFile, type ExportRequest } from './create-export-file';
import type { ExportOptions } from './export-options';

/** Writes the file and opens the share sheet. */
export function useExport(): ProgressTask<
  ExportOptions & Pick<ExportRequest, 'subject' | 'imageView'>
> {
  const services = useServices();
  const { t } = useTranslation();
  const preferences = usePreferences();
  const account = useAccount();
  const outputDirectory = account ? `${getAccountDirectory(account.uid)}/exports` : 'exports';

  return useProgressTask(
    'export',
    async ({ subject, coordinateSystem, ...options }, reportProgress) => {
      await reportProgress(0);
      const parcels =
        options.format === 'pdf'
          ? await Promise.all(subject.parcels.map((parcel) => addLoadedLandData(services, parcel)))
          : subject.parcels;
      const context = {
        ...createReportContext({ ...preferences, coordDisplay: coordinateSystem }, t),
        readContextTile: services.planContext.createReader(),
      };
      const file = await createExportFile(
        services,
        { ...options, subject: { ...subject, parcels }, context, outputDirectory },
        reportProgress,
      );
      if (account && options.format === 'plan') {
        await services.preparerNames.writeName(account.uid, options.preparedBy ?? '');
      }
      await reportProgress(1);
      await services.shareSheet.shareFile(services.cacheFiles.getUri(file.path), file.mime);
    },
  );
}
