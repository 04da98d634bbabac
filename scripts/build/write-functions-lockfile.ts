import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const WORKSPACE_PREFIX = 'functions/';
const PRUNE_ARGUMENTS = [
  'install',
  '--package-lock-only',
  '--offline',
  '--no-audit',
  '--omit-lockfile-registry-resolved',
];

/**
 * Only `functions/` is uploaded, and a workspace has no lockfile of its own. This lets npm prune the
 * root lockfile to that workspace, so that the deployment installs the versions that were tested.
 */
export async function writeFunctionsLockfile(outputPath: string): Promise<void> {
  const { lockfileVersion, packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  // The workspace's own packages come last, because they replace hoisted ones of the same name.
  const locations = Object.keys(packages);
  const entries = [
    ...locations.filter(
      (location) => location.startsWith('node_modules/') && !packages[location].link,
    ),
    ...locations.filter((location) => location.startsWith(WORKSPACE_PREFIX)),
  ].map((location) => [location.replace(/^functions\//, ''), packages[location]]);
  const lockfile = {
    lockfileVersion,
    packages: { '': packages.functions, ...Object.fromEntries(entries) },
  };

  const directory = await mkdtemp(path.join(tmpdir(), 'merestone-lockfile-'));
  const lockfilePath = path.join(directory, 'package-lock.json');
  try {
    await copyFile('functions/package.json', path.join(directory, 'package.json'));
    await writeFile(lockfilePath, JSON.stringify(lockfile, null, 2));
    await promisify(execFile)('npm', [...PRUNE_ARGUMENTS, '--prefix', directory], {
      cwd: directory,
    });
    await copyFile(lockfilePath, outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
