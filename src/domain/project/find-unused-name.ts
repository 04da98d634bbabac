import { LIMITS } from '../limits';

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that is not in `usedNames`. */
export function findUnusedName(name: string, usedNames: string[]): string {
  let candidate = name;
  for (let copyNumber = 2; usedNames.includes(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = name.slice(0, LIMITS.projectNameLength - suffix.length) + suffix;
  }
  return candidate;
}
