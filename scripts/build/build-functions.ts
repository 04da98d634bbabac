import { rm } from 'node:fs/promises';
import { runMain } from '../run-main';
import { bundleFunctions } from './bundle-functions';
import { writeFunctionsLockfile } from './write-functions-lockfile';

const OUTPUT_DIRECTORY = 'functions/lib';

runMain(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await bundleFunctions('functions/src/index.ts', OUTPUT_DIRECTORY);
  await writeFunctionsLockfile('functions/package-lock.json');
});
