import { groupBy } from '@/domain/collections';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { measureOutline } from '@/domain/geometry/measure-outline';
import {
  CONSTRAINT_KINDS,
  MAX_CONSTRAINT_NAME_COUNT,
  type ConstraintKind,
  type ConstraintResult,
} from '@/domain/land/planning-constraints';
import { computeCoveredFraction } from '../covered-fraction';
import type { Constraint, PlanningSource } from './planning-source';

export interface SourceAnswer {
  source: Pick<PlanningSource, 'id' | 'kinds' | 'partialKinds'>;
  /** Null when the source failed. */
  constraints: Constraint[] | null;
}

/** Smaller shares come from a neighbour's zone or field, digitised on another map. */
const MIN_FRACTIONS: Partial<Record<ConstraintKind, number>> = {
  zoning: 0.01,
  'declared-crop': 0.03,
  'land-use': 0.01,
};
/** A larger overlap is listed, however small its share of the parcel. */
const MAX_SLIVER_AREA_M2 = 2000;
/** A larger share is the whole parcel, within the accuracy of the two maps. */
const MAX_STATED_FRACTION = 0.95;

function formatShare(fraction: number): string {
  return fraction < 0.01 ? '<1%' : `${Math.round(100 * fraction)}%`;
}

function getMinFraction(kind: ConstraintKind, geometry: MultiPolygon): number {
  const minFraction = MIN_FRACTIONS[kind];
  if (minFraction === undefined) {
    return 0;
  }
  const { areaM2 } = measureOutline({ geometry, nationalGeometry: null, epsgCode: null });
  return Math.min(minFraction, MAX_SLIVER_AREA_M2 / areaM2);
}

/** The distinct names, largest share first. A name whose geometry covers a part states its share. */
function listNames(
  kind: ConstraintKind,
  constraints: Constraint[],
  parcel: MultiPolygon,
): string[] {
  const groups = groupBy(constraints, ({ name }) => name.toLowerCase());
  // One data set gives a listed building's grade after its name, and another only the name.
  const detailedKeys = new Set(
    [...groups.keys()].flatMap((key) => /^(.+) \(.+\)$/.exec(key)?.[1] ?? []),
  );
  const minFraction = getMinFraction(kind, parcel);
  return [...groups]
    .filter(([key]) => !detailedKeys.has(key))
    .map(([, group]) => {
      const geometries = group.flatMap(({ geometry }) => geometry ?? []);
      const fraction = geometries.length > 0 ? computeCoveredFraction(parcel, geometries) : 1;
      return { name: group[0].name, fraction };
    })
    .filter(({ fraction }) => fraction > minFraction)
    .sort((first, second) => second.fraction - first.fraction)
    .map(({ name, fraction }) =>
      name !== '' && fraction <= MAX_STATED_FRACTION ? `${name}, ${formatShare(fraction)}` : name,
    );
}

function summarizeKind(
  kind: ConstraintKind,
  answers: SourceAnswer[],
  parcel: MultiPolygon,
): ConstraintResult {
  if (answers.some(({ constraints }) => constraints === null)) {
    return { kind, status: 'unavailable', names: [] };
  }
  const constraints = answers
    .flatMap((answer) => answer.constraints ?? [])
    .filter((constraint) => constraint.kind === kind);
  const foundNames = listNames(kind, constraints, parcel);
  if (foundNames.length === 0) {
    const isPartial = answers.some(({ source }) => source.partialKinds?.includes(kind));
    return { kind, status: isPartial ? 'none-in-partial-data' : 'none', names: [] };
  }
  const names = foundNames.filter((name) => name !== '');
  const omittedNameCount = names.length - MAX_CONSTRAINT_NAME_COUNT;
  return {
    kind,
    status: 'present',
    names: names.slice(0, MAX_CONSTRAINT_NAME_COUNT),
    ...(omittedNameCount > 0 && { omittedNameCount }),
  };
}

/** One result for each kind that the sources of `answers` cover. */
export function summarizeConstraints(
  answers: SourceAnswer[],
  parcel: MultiPolygon,
): ConstraintResult[] {
  return CONSTRAINT_KINDS.flatMap((kind) => {
    const kindAnswers = answers.filter(({ source }) => source.kinds.includes(kind));
    return kindAnswers.length > 0 ? summarizeKind(kind, kindAnswers, parcel) : [];
  });
}
