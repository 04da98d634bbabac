import type { Lot } from '@/domain/project/lots';
import type { GeometryRecord } from '@/domain/records/records';
import { useServices } from '../core/use-services';
import { loadPlanShapes, type PlanShapes } from './load-plan-shapes';
import { useGeometryQuery } from './use-geometry-query';

/** The simplified shapes of one or more items of a project, with their lots. Empty while they load. */
export function usePlanShapes(items: GeometryRecord[], planSize: number): PlanShapes {
  const services = useServices();
  const version = [planSize, items.map(({ geometryId }) => geometryId)];
  const { data } = useGeometryQuery(['plan-shapes', items[0].projectId, version], (signal) =>
    loadPlanShapes(services, items, planSize, signal),
  );
  const lotsById = new Map(items.map(({ id, lot }) => [id, lot]));

  function attachLot<Shape extends { id: string }>(shape: Shape): Shape & { lot?: Lot } {
    return { ...shape, lot: lotsById.get(shape.id) };
  }

  return {
    parcels: data?.parcels.map(attachLot) ?? [],
    drawings: data?.drawings.map(attachLot) ?? [],
  };
}
