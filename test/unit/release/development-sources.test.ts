import { expect, test } from 'vitest';
import { listDevelopmentSources } from '../../../scripts/build/development-sources';

test('lists dev and test modules in Metro and esbuild source maps', () => {
  const sources = ['/dev/index.tsx', '../../test/fakes/fake-disk.ts'];

  expect(listDevelopmentSources(sources)).toEqual(sources);
});

test('ignores directories of those names inside a package', () => {
  expect(
    listDevelopmentSources(['/node_modules/expo/dev/index.js', '/src/app/_layout.tsx']),
  ).toEqual([]);
});
