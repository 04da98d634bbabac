import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getParcelKey } from '@/domain/parcel/parcel';
import { loadReport } from '@/domain/report/load-report';
import { createReportContext, type Report, type ReportContext } from '@/domain/report/report';
import { createProgressReporter } from '../core/progress';
import { usePreferences } from '../core/use-preferences';
import { useServices } from '../core/use-services';
import type { ExportSubject } from './export-subject';

/** Measures `subject` in time slices, and derives a preview from its report. */
export function useReportQuery<Data>(
  keyParts: readonly unknown[],
  subject: ExportSubject,
  deriveData: (report: Report, context: ReportContext, signal: AbortSignal) => Data | Promise<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  const { clock, readGridFile } = useServices();
  const { t } = useTranslation();
  const preferences = usePreferences();
  const shapeVersions = [
    ...subject.parcels.map(({ snapshot, name, lot }) => [
      getParcelKey(snapshot),
      snapshot.fetchedAt,
      name,
      lot,
    ]),
    ...subject.drawings.map(({ id, updatedAt }) => [id, updatedAt]),
  ];
  return useQuery({
    queryKey: [...keyParts, subject.title, shapeVersions, preferences],
    queryFn: async ({ signal }) => {
      const context = createReportContext(preferences, t);
      const content = { ...subject, photos: [], createdAt: clock.now() };
      return deriveData(
        await loadReport(content, context, readGridFile, createProgressReporter(clock, signal)),
        context,
        signal,
      );
    },
    enabled: isEnabled,
    gcTime: 0,
  });
}
