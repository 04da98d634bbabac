import { AppError } from '@/domain/errors/app-error';
import { hasShapes } from '@/domain/shape/load-shapes';
import type { ProjectContent } from '@/domain/project/entities';
import type { ServerContext } from '../server-context';
import { readProjectContent } from '../sync/read-project-content';

/** Reads a synced project of `uid`. Rejects with `not-found` or `report-empty`. */
export async function readReportContent(
  context: ServerContext,
  uid: string,
  projectId: string,
): Promise<ProjectContent> {
  const content = await readProjectContent(context, uid, projectId);
  if (!content) {
    throw new AppError('not-found', `the account has no project with projectId=${projectId}`);
  }
  if (!hasShapes(content)) {
    throw new AppError('report-empty', `projectId=${projectId} has no parcel and no drawing`);
  }
  return content;
}
