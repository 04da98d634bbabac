import { expect, test } from 'vitest';
import { findMutualImports } from '../../../scripts/lint/find-mutual-imports';

test('reports sibling directories that import each other', () => {
  const sourceByPath = new Map([
    ['src/domain/plan/a.ts', "import { b } from '../report/b';"],
    ['src/domain/report/c.ts', "import type { D } from '@/domain/plan/d';"],
  ]);

  expect(findMutualImports(sourceByPath)).toEqual([
    expect.stringContaining('src/domain/report and src/domain/plan import each other'),
  ]);
});

test('accepts imports in one direction', () => {
  const sourceByPath = new Map([
    ['src/domain/plan/a.ts', "import { d } from './d';"],
    ['src/domain/report/c.ts', "import { d } from '../plan/d';"],
  ]);

  expect(findMutualImports(sourceByPath)).toEqual([]);
});
