import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { writeFunctionsLockfile } from '../../../scripts/build/write-functions-lockfile';

/** Each package as `name@version`. */
async function listLockedPackages(lockfilePath) {
  const { packages } = JSON.parse(await readFile(lockfilePath, 'utf8'));
  return Object.entries(packages)
    .filter(([location]) => location !== '')
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

let lockedPackages;
beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'merestone-test-'));
  const lockfilePath = path.join(directory, 'package-lock.json');
  await writeFunctionsLockfile(lockfilePath);
  lockedPackages = await listLockedPackages(lockfilePath);
  await rm(directory, { recursive: true });
});

test('locks only versions of the root lockfile', async () => {
  expect(await listLockedPackages('package-lock.json')).toEqual(
    expect.arrayContaining(lockedPackages),
  );
});

test('locks the native module that Cloud Functions installs', () => {
  expect(lockedPackages).toContainEqual(expect.stringMatching(/^@img\/sharp-linux-x64@/));
});

test('omits the packages of the app', () => {
  expect(lockedPackages).not.toContainEqual(expect.stringMatching(/^react-native@/));
});
