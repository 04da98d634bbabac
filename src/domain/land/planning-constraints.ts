import { z } from 'zod';

/** In display order. */
export const CONSTRAINT_KINDS = [
  'conservation-area',
  'listed-building',
  'green-belt',
  'article-4-direction',
  'tree-preservation-zone',
  'ancient-woodland',
  'scheduled-monument',
  'world-heritage-site',
  'designed-landscape',
  'battlefield',
  'national-park',
  'area-of-outstanding-natural-beauty',
  'agricultural-grade',
  'zoning',
  'public-easement',
  'declared-crop',
  'land-use',
] as const;
export type ConstraintKind = (typeof CONSTRAINT_KINDS)[number];

/** An estate can have hundreds of protected trees or listed buildings. */
export const MAX_CONSTRAINT_NAME_COUNT = 12;

export const constraintResultSchema = z.object({
  kind: z.enum(CONSTRAINT_KINDS),
  /** `none-in-partial-data`: nothing is mapped, but the publisher calls the data set incomplete. */
  status: z.enum(['present', 'none', 'none-in-partial-data', 'unavailable']),
  /** In the publisher's words. A constraint that is present may have no name. */
  names: z.array(z.string()).max(MAX_CONSTRAINT_NAME_COUNT),
  omittedNameCount: z.int().positive().optional(),
});
export type ConstraintResult = z.infer<typeof constraintResultSchema>;

/** Keeps each answer of `saved`, and takes the other kinds from `loaded`. */
export function mergeConstraintResults(
  saved: readonly ConstraintResult[],
  loaded: readonly ConstraintResult[],
): ConstraintResult[] {
  const results = [...saved.filter(({ status }) => status !== 'unavailable'), ...loaded];
  return CONSTRAINT_KINDS.flatMap((kind) => results.find((result) => result.kind === kind) ?? []);
}
