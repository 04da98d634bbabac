import { englishPlanningSource } from './planning/england';
import { frenchPlanningSources } from './planning/france';
import type { PlanningSource } from './planning/planning-source';
import { scottishPlanningSources } from './planning/scotland';
import { spanishPlanningSource } from './planning/spain';
import { welshPlanningSources } from './planning/wales';

export const planningSources: PlanningSource[] = [
  englishPlanningSource,
  ...welshPlanningSources,
  ...scottishPlanningSources,
  ...frenchPlanningSources,
  spanishPlanningSource,
];
