import {
  startPlanContextService,
  type PlanContextDependencies,
} from '@/application/plan/plan-context-service';
import type { PlanServices } from '@/application/plan/plan-services';
import type { Services } from '@/application/services';
import { createContextTileStore } from '@/database/context-tile-store';
import { createPreparerNames } from '@/database/preparer-names';

export function createPlanServices(
  base: PlanContextDependencies &
    Pick<Services, 'documentFiles' | 'keyValueStore' | 'accountErasureHandlers'>,
): PlanServices {
  const planContext = startPlanContextService(base, createContextTileStore(base.documentFiles));
  base.accountErasureHandlers.add(planContext.waitUntilIdle);
  return { planContext, preparerNames: createPreparerNames(base.keyValueStore) };
}
