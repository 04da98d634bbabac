import { useStore } from 'zustand';
import { findPack, type OfflinePack, type PackSubject } from '@/domain/offline/offline-pack';
import { getPackStatus, type PackStatus } from '@/domain/offline/pack-status';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';

/** The packs that the user has not deleted, newest first. */
export function useOfflinePacks(): OfflinePack[] {
  const { packs } = useStore(useServices().offlinePacks);
  return packs.filter(({ state }) => state !== 'deleting').reverse();
}

export function useOfflinePack(subject: PackSubject): OfflinePack | undefined {
  return findPack(useOfflinePacks(), subject);
}

/** Compares `pack` with its project as it is now. */
export function usePackDetails(pack: OfflinePack): {
  name: string;
  status: PackStatus;
  hasProject: boolean;
  isProjectDeleted: boolean;
} {
  const { projects } = useServices();
  const { projectId } = pack;
  const { data } = useProjectQuery(['pack-project', projectId], async () =>
    projectId === null
      ? null
      : {
          project: await projects.getProject(projectId),
          boundingBoxes: await projects.listItemBoundingBoxes(projectId),
        },
  );
  return {
    name: data?.project?.name ?? pack.name,
    status: getPackStatus(pack, data?.boundingBoxes ?? []),
    hasProject: Boolean(data?.project),
    isProjectDeleted: data?.project === null,
  };
}
