import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { shapeReferenceSchema, type ShapeReference } from '@/domain/shape/shape';
import { useServices } from '../core/use-services';
import { loadShape, type ShapeSources } from '../shape/load-shape';
import { useProjectQuery } from '../project/use-project-query';
import type { Services } from '../services';
import type { PackRequest } from './offline-services';

const routeParamsSchema = z.union([z.object({ projectId: z.uuid() }), shapeReferenceSchema]);

async function loadProjectRequest(
  { projects }: Pick<Services, 'projects'>,
  projectId: string,
): Promise<PackRequest | null> {
  const project = await projects.getProject(projectId);
  return (
    project && {
      name: project.name,
      subject: { projectId },
      boundingBoxes: await projects.listItemBoundingBoxes(projectId),
    }
  );
}

async function loadParcelRequest(
  services: ShapeSources,
  reference: ShapeReference,
): Promise<PackRequest | null> {
  const shape = await loadShape(services, reference);
  return shape?.parcel
    ? { name: shape.title, subject: { parcel: shape.parcel }, boundingBoxes: [shape.boundingBox] }
    : null;
}

/** `data` is null when the unvalidated `routeParams` name no project or parcel on this device. */
export function usePackRequest(routeParams: unknown): UseQueryResult<PackRequest | null> {
  const services = useServices();
  const params = routeParamsSchema.safeParse(routeParams).data;
  return useProjectQuery(['pack-request', params], async () => {
    if (!params) {
      return null;
    }
    return 'projectId' in params
      ? loadProjectRequest(services, params.projectId)
      : loadParcelRequest(services, params);
  });
}
