import type { UseQueryResult } from '@tanstack/react-query';
import { RECORD_TYPES } from '@/domain/records/records';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { loadExportSubject, subjectReferenceSchema, type ExportSubject } from './export-subject';

/** `data` is null when the unvalidated `routeParams` name nothing that is on this device. */
export function useExportSubject(routeParams: unknown): UseQueryResult<ExportSubject | null> {
  const services = useServices();
  const { data: reference = null } = subjectReferenceSchema.safeParse(routeParams);
  return useProjectQuery(
    ['export-subject', reference],
    async () => reference && loadExportSubject(services, reference),
    { recordTypes: RECORD_TYPES },
  );
}
