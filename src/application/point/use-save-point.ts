import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Drawing, DrawingPoint } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import type { SaveTarget } from '../project/use-save-target';
import { createPointSaver, type PointDetails } from './save-point';

/** The mutation resolves to false when the user chooses no project. */
export function useSavePoint(
  target: SaveTarget,
  savedPoint: Drawing | undefined,
  onSaved: () => void,
): UseMutationResult<boolean, Error, { details: PointDetails; point: DrawingPoint }> {
  const services = useServices();
  const [savePoint] = useState(() => createPointSaver(services, savedPoint));
  return useMutation({
    mutationFn: async ({ details, point }) => {
      const projectId = await target.resolveProjectId();
      if (projectId === null) {
        return false;
      }
      await savePoint(projectId, point, details);
      onSaved();
      return true;
    },
  });
}
