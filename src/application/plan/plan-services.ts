import type { PlanContextService } from './plan-context-service';

export interface PlanServices {
  planContext: PlanContextService;
  /** The last "Prepared by" of each account. */
  preparerNames: {
    readName(uid: string): Promise<string>;
    writeName(uid: string, name: string): Promise<void>;
  };
}
