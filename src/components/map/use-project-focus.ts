import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/application/core/use-services';
import type { MapCamera } from '@/application/map/map-camera';
import type { ProjectFocus } from '@/application/map/map-link';
import {
  createParcelSurroundingsCamera,
  loadProjectCamera,
} from '@/application/map/project-camera';
import { useAddParcels, type ParcelAdder } from '@/application/parcel/use-add-parcels';
import { useProjectQuery } from '@/application/project/use-project-query';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import { useControlPadding } from './use-control-padding';

export interface FocusedProject extends ProjectFocus {
  /** Undefined while loading. */
  name: string | undefined;
}

interface ProjectFocusControl {
  /** Null when there is none, and once the project is deleted. */
  project: FocusedProject | null;
  adder: ParcelAdder;
  focusProject(focus: ProjectFocus): void;
  clearFocus(): void;
}

/** The project that the Map tab shows or adds parcels to. */
export function useProjectFocus(moveCamera: (camera: MapCamera) => void): ProjectFocusControl {
  const services = useServices();
  const padding = useControlPadding();
  const [focus, setFocus] = useState<ProjectFocus | null>(null);
  const { data: project } = useProjectQuery(
    ['focused-project', focus?.projectId],
    async () => focus && services.projects.getProject(focus.projectId),
    { recordTypes: ['project'] },
  );

  // A tapped parcel is already in view, and the map must stay still for the next tap.
  const adder = useAddParcels(({ snapshot: { geometry, areaM2 } }, request) => {
    if (request.kind !== 'point') {
      const boundingBox = computeGeometryBoundingBox(geometry);
      moveCamera(createParcelSurroundingsCamera({ boundingBox, areaM2 }));
    }
  });
  const { mutate: frameProject } = useMutation({
    mutationFn: (nextFocus: ProjectFocus) => loadProjectCamera(services, nextFocus),
    onSuccess: (camera) => {
      if (camera) {
        moveCamera({ ...camera, padding });
      }
    },
  });

  return {
    project: focus && project !== null ? { ...focus, name: project?.name } : null,
    adder,
    focusProject(nextFocus) {
      setFocus(nextFocus);
      adder.clearHistory();
      frameProject(nextFocus);
    },
    clearFocus: () => setFocus(null),
  };
}
