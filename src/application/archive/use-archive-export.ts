import type { UseQueryResult } from '@tanstack/react-query';
import { AppError } from '@/domain/errors/app-error';
import type { ProjectContent } from '@/domain/project/entities';
import { RECORD_TYPES } from '@/domain/records/records';
import { useProgressTask, type ProgressTask } from '../core/use-progress-task';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { exportArchive, listStoredFiles, type StoredFile } from './export-archive';

interface ArchiveSubject {
  content: ProjectContent;
  storedFiles: StoredFile[];
}

/** `data` is null for a missing or deleted project. */
export function useArchiveSubject(projectId?: string): UseQueryResult<ArchiveSubject | null> {
  const services = useServices();
  return useProjectQuery(
    ['archive-subject', projectId],
    async () => {
      const content = projectId ? await services.projects.loadProjectContent(projectId) : null;
      return content && { content, storedFiles: await listStoredFiles(services, content) };
    },
    { recordTypes: RECORD_TYPES },
  );
}

/** Writes the archive and opens the share sheet. */
export function useArchiveExport(): ProgressTask<ProjectContent> {
  const services = useServices();
  return useProgressTask('archive-export', async (content: ProjectContent, reportProgress) => {
    const { account } = services.session.getState();
    if (!account) {
      throw new AppError('unauthenticated', 'archive export requires an account');
    }
    const uri = await exportArchive(services, { uid: account.uid, content, reportProgress });
    await reportProgress(1);
    await services.shareSheet.shareFile(uri, 'application/zip');
  });
}
