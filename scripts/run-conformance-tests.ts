import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const [dataDirectory, ...vitestArguments] = process.argv.slice(2);

if (!dataDirectory || !existsSync(dataDirectory)) {
  console.error(
    `Usage: npm run test:conformance -- <data_directory>; got data_directory=${dataDirectory}`,
  );
  process.exit(2);
}

const { status } = spawnSync('vitest', ['run', '--project', 'conformance', ...vitestArguments], {
  stdio: 'inherit',
  env: { ...process.env, REFERENCE_DATA_DIRECTORY: dataDirectory },
});
process.exit(status ?? 1);
