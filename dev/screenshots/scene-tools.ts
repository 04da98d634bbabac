import path from 'node:path';
import type { Browser } from 'playwright-core';
import { DEFAULT_DEVICE_SETTINGS } from '@/application/core/device-settings';
import type { Language } from '@/domain/language';
import { createTranslator } from '@/i18n/create-translator';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/double-tap';
import { PORTS } from '../backend-addresses';
import { findClippedText } from './find-clipped-text';
import type { SceneTools } from './scene';

export interface CaptureOptions {
  language: Language;
  width: number;
  height: number;
  scale: number;
  outputDirectory: string;
}

export const PREVIEW_URL = `http://localhost:${PORTS.metro}`;
const ANIMATION_MS = 600;
const ACTION_TIMEOUT_MS = 45_000;
const BUNDLE_TIMEOUT_MS = 600_000;
const HIDE_DEV_MENU_STYLE = '[aria-label="Developer menu"] { visibility: hidden; }';

export async function createSceneTools(
  browser: Browser,
  { language, width, height, scale, outputDirectory }: CaptureOptions,
): Promise<SceneTools> {
  const settings = JSON.stringify({ ...DEFAULT_DEVICE_SETTINGS, hasCompletedOnboarding: true });
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: scale,
    locale: `${language}-GB`,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: 'device/settings', value: settings }] },
      ],
    },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Page error: ${error.stack?.slice(0, 600)}`));
  page.on(
    'console',
    (message) =>
      message.type() === 'error' && console.error(`Console error: ${message.text().slice(0, 600)}`),
  );

  const pressControl: SceneTools['pressControl'] = async (name, role = 'button') => {
    await page.getByRole(role, { name }).last().click();
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  };

  return {
    page,
    t: createTranslator(language),
    pressControl,
    openUrl: async (routePath) => {
      await page.goto(`${PREVIEW_URL}${routePath}`, { timeout: BUNDLE_TIMEOUT_MS });
      await page.getByRole('button', { name: 'Developer menu' }).waitFor();
    },
    runDevAction: async (name) => {
      await pressControl('Developer menu');
      await page.getByText(name, { exact: true }).last().click();
      await page.getByRole('heading', { name: 'Developer menu' }).waitFor({ state: 'detached' });
      await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    },
    captureScreen: async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({
          path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
          style: HIDE_DEV_MENU_STYLE,
        });
      }
      for (const finding of await page.evaluate(findClippedText)) {
        console.warn(`Layout of ${name} in ${language} at ${width}: ${finding}`);
      }
    },
  };
}
