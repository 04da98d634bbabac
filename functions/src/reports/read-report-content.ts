import { AppError } from '@/domain/errors/app-error';
import { correctScottishContent } from '@/domain/migration/correct-scottish-records';
import type { ProjectParcel } from '@/domain/project/entities';
import { applySelection, type Selection } from '@/domain/report/content-selection';
import { mergeDuplicateParcels } from '@/domain/report/merge-duplicate-parcels';
import type { ReportContent } from '@/domain/report/report';
import { hasShapes } from '@/domain/shape/load-shapes';
import type { ServerContext } from '../server-context';
import { readProjectContent } from '../sync/read-project-content';

export interface SyncedContent extends ReportContent {
  parcels: ProjectParcel[];
}

interface ContentRequest {
  projectId: string;
  selection: Selection;
  photoIds?: string[];
}

/**
 * Reads the selected records of a synced project of `uid`. Rejects with `not-found`,
 * `selection-changed` or `report-empty`.
 */
export async function readReportContent(
  context: ServerContext,
  uid: string,
  { projectId, selection, photoIds = [] }: ContentRequest,
): Promise<SyncedContent> {
  const projectContent = await readProjectContent(context, uid, projectId);
  if (!projectContent) {
    throw new AppError('not-found', `the account has no project with projectId=${projectId}`);
  }
  const { project, parcels, drawings, notes, cornerRecords, attachments } =
    mergeDuplicateParcels(projectContent);
  const photos = attachments
    .filter(({ type }) => type === 'photo')
    .map(({ id, createdAt, caption }) => ({ id, createdAt, caption }));
  const content = applySelection(
    { title: project.name, parcels, drawings, notes, cornerRecords, photos },
    selection,
    photoIds,
  );
  if (!hasShapes(content)) {
    throw new AppError(
      'report-empty',
      `selection of projectId=${projectId} has no parcel and no drawing`,
    );
  }
  return correctScottishContent(content, context.readGridFile);
}
