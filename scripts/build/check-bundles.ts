import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runMain } from '../run-main';
import { listDevelopmentSources } from './development-sources';

const MAX_ANDROID_BYTECODE_BYTES = 10_000_000;

async function findBytecodePath(platform: string): Promise<string> {
  const directory = `dist/_expo/static/js/${platform}`;
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!fileName) {
    throw new Error(`directory=${directory} contains no Hermes bytecode`);
  }
  return path.join(directory, fileName);
}

async function checkBundle(bundlePath: string, maxSizeBytes = Infinity): Promise<void> {
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const { size: sizeBytes } = await stat(bundlePath);
  console.log(`${bundlePath}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const developmentSources = listDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`bundlePath=${bundlePath} contains ${developmentSources.join(', ')}`);
  }
  if (sizeBytes > maxSizeBytes) {
    throw new Error(
      `bundlePath=${bundlePath} has sizeBytes=${sizeBytes}, above maxSizeBytes=${maxSizeBytes}`,
    );
  }
}

runMain(async () => {
  await checkBundle('functions/lib/index.js');
  await checkBundle(await findBytecodePath('ios'));
  await checkBundle(await findBytecodePath('android'), MAX_ANDROID_BYTECODE_BYTES);
});
