// Usage: npm run screenshots -- [<file>[/<scene>]...] [--languages en,de] [--sizes 390x844,320x568]
//   [--scale 2] [--output <directory>]
import { spawn } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pRetry from 'p-retry';
import { languageSchema } from '@/domain/language';
import { launchChromium } from '../../scripts/launch-chromium';
import { runMain } from '../../scripts/run-main';
import { PORTS } from '../backend-addresses';
import type { Scenes } from './scene';
import { createSceneTools, PREVIEW_URL, type CaptureOptions } from './scene-tools';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const { values, positionals: scenePrefixes } = parseArgs({
  options: {
    languages: { type: 'string', default: 'en' },
    sizes: { type: 'string', default: '390x844' },
    scale: { type: 'string', default: '2' },
    output: { type: 'string', default: 'screenshots' },
  },
  allowPositionals: true,
});

async function loadScenes(): Promise<Scenes> {
  const selectedScenes: Scenes = {};
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const { scenes }: { scenes: Scenes } = await import(path.join(SCENE_DIRECTORY, fileName));
    for (const [sceneName, playScene] of Object.entries(scenes)) {
      const sceneId = `${path.parse(fileName).name}/${sceneName}`;
      if (
        scenePrefixes.length === 0 ||
        scenePrefixes.some((prefix) => sceneId.startsWith(prefix))
      ) {
        selectedScenes[sceneId] = playScene;
      }
    }
  }
  return selectedScenes;
}

async function captureScenes(options: CaptureOptions): Promise<void> {
  const browser = await launchChromium();
  for (const [sceneId, playScene] of Object.entries(await loadScenes())) {
    const tools = await createSceneTools(browser, options);
    try {
      await playScene(tools);
      console.log(`Captured ${sceneId}`);
    } catch (error) {
      const failurePath = path.join(
        options.outputDirectory,
        `failed-${sceneId.replace('/', '-')}.png`,
      );
      await tools.page.screenshot({ path: failurePath });
      console.error(`sceneId=${sceneId} failed, see ${failurePath}: ${error}`);
      process.exitCode = 1;
    }
    await tools.page.close();
  }
  await browser.close();
}

function listCaptureOptions(): CaptureOptions[] {
  return values.languages.split(',').flatMap((language) =>
    values.sizes.split(',').map((size) => {
      const [width, height] = size.split('x').map(Number);
      return {
        language: languageSchema.parse(language),
        width,
        height,
        scale: Number(values.scale),
        outputDirectory: path.join(values.output, `${language}-${width}`),
      };
    }),
  );
}

runMain(async () => {
  // CI=1 turns off Metro's file watcher, so an edit cannot reload a scene.
  const metro = spawn('expo', ['start', 'dev', '--port', String(PORTS.metro)], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  metro.unref();
  process.on('exit', () => metro.kill());
  await pRetry(() => fetch(`${PREVIEW_URL}/status`), {
    retries: 240,
    factor: 1,
    minTimeout: 500,
  });
  for (const options of listCaptureOptions()) {
    await captureScenes(options);
  }
});
