import type { UseQueryResult } from '@tanstack/react-query';
import { shapeReferenceSchema, type Shape } from '@/domain/shape/shape';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { loadShape } from './load-shape';

/**
 * Loads the parcel or drawing that the unvalidated `routeParams` name, without a request. `data` is
 * null when the parameters are invalid or the shape is not on this device.
 */
export function useShape(routeParams: unknown): UseQueryResult<Shape | null> {
  const services = useServices();
  const { data: reference = null } = shapeReferenceSchema.safeParse(routeParams);
  return useProjectQuery(
    ['shape', reference],
    async () => reference && loadShape(services, reference),
  );
}
