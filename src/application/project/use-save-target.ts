import { router } from 'expo-router';
import type { Project } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useChooseProject } from './use-choose-project';
import { useProjectQuery } from './use-project-query';

/** The project into which a screen saves. */
export interface SaveTarget {
  /** Undefined while the user has yet to choose. */
  projectId: string | undefined;
  projectName: string | undefined;
  /** Asks unless there is exactly one candidate. Resolves to null when the user cancels. */
  resolveProjectId(): Promise<string | null>;
}

/**
 * `listCandidateIds` gives the projects that the work can belong to, and `keyParts` identify its
 * result. Deleted projects are ignored. Without a candidate, the user can choose any project.
 */
export function useSaveTarget(
  keyParts: readonly unknown[],
  listCandidateIds: () => Promise<string[]>,
): SaveTarget {
  const { projects, projectPrompt } = useServices();
  const chooseProject = useChooseProject();

  async function loadCandidates(): Promise<Project[]> {
    const distinctIds = [...new Set(await listCandidateIds())];
    const candidates = await Promise.all(distinctIds.map((id) => projects.getProject(id)));
    return candidates.filter((project) => project !== null);
  }

  async function resolveProjectId(): Promise<string | null> {
    const ids = (await loadCandidates()).map(({ id }) => id);
    if (ids.length <= 1) {
      return ids.at(0) ?? chooseProject();
    }
    return projectPrompt.requestProject(() =>
      router.push({ pathname: '/choose-project', params: { projectIds: ids.join(',') } }),
    );
  }

  const { data: candidates } = useProjectQuery(['save-target', ...keyParts], loadCandidates);
  const project = candidates?.length === 1 ? candidates[0] : undefined;
  return {
    projectId: project?.id,
    projectName: project?.name,
    resolveProjectId,
  };
}

/** The project `projectId`, or one that the user chooses when it is null or deleted. */
export function useProjectSaveTarget(projectId: string | null): SaveTarget {
  return useSaveTarget([projectId], async () => (projectId === null ? [] : [projectId]));
}
