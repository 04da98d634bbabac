import { DEMO_PARCELS } from '../../demo/demo-locations';
import type { Scenes, SceneTools } from '../scene';

const FIELD_QUERY = `countryCode=GB&inspireId=${DEMO_PARCELS.field.inspireId}`;
/** Covers loading tiles, a toast, and the three fixes after which the filter accepts a jump. */
const SETTLE_MS = 3500;

/** Signs in, creates the sample project and resolves to its route. */
export async function openSampleProject({
  openUrl,
  runDevAction,
  page,
}: SceneTools): Promise<string> {
  await openUrl('/');
  await runDevAction('Sign in as new free user');
  await runDevAction('Open sample project');
  await page.waitForURL(/\/project\//);
  return new URL(page.url()).pathname;
}

async function openFieldTool(tools: SceneTools, routePath: string): Promise<void> {
  const { openUrl, page, t } = tools;
  await openSampleProject(tools);
  await openUrl(`${routePath}?${FIELD_QUERY}`);
  await page.getByRole('switch', { name: t('guidance.sound') }).waitFor();
}

export async function runScenario(
  { runDevAction, page }: SceneTools,
  scenario: string,
): Promise<void> {
  await runDevAction(scenario);
  await page.waitForTimeout(SETTLE_MS);
}

export const scenes: Scenes = {
  navigator: async (tools) => {
    const { t, page, pressControl, runDevAction, captureScreen } = tools;
    await openFieldTool(tools, '/navigator');
    await page.getByText('±').waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await captureScreen('navigator');

    await runScenario(tools, 'Weak signal');
    await pressControl(t('tabs.map'), 'switch');
    await captureScreen('navigator-sketch');
    await pressControl(t('tabs.map'), 'switch');

    await runScenario(tools, 'Stand near corner 1');
    await captureScreen('navigator-close-range');

    await runScenario(tools, 'Stand at the next corner');
    await runScenario(tools, 'Stand at corner 1');
    await pressControl(t('navigator.record'));
    await page.getByText(t('cornerRecord.offset')).waitFor();
    await captureScreen('corner-record');

    await runDevAction('No compass on the next screen');
    await pressControl(t('common.save'));
    await page.getByText(t('navigator.arrived')).waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await captureScreen('navigator-arrived');

    await pressControl(t('navigator.record'));
    await pressControl(t('cornerRecord.status.marker-set'), 'radio');
    await page.getByLabel(t('cornerRecord.note')).last().fill('New peg beside the old stone');
    await pressControl(t('common.save'));
    await page.getByText(t('navigator.arrived')).waitFor();
    await tools.openUrl(`/?${FIELD_QUERY}`);
    await pressControl(t('common.corners'), 'tab');
    await captureScreen('corner-list');
    await pressControl(t('cornerRecord.status.marker-set'));
    await page.getByText(t('cornerRecord.edit')).waitFor();
    await captureScreen('corner');
  },

  'boundary-line': async (tools) => {
    await openFieldTool(tools, '/boundary-line');
    await runScenario(tools, 'Walk around the demo field');
    await tools.captureScreen('boundary-line');

    await tools.runDevAction('Lose the signal');
    await tools.page.getByText(tools.t('gpsSignal.stale')).waitFor();
    await tools.captureScreen('boundary-line-signal-lost');
  },

  walk: async (tools) => {
    const { t, page, openUrl, pressControl, runDevAction, captureScreen } = tools;
    await openUrl('/walk');
    await page.getByText(t('walk.introTitle')).waitFor();
    await captureScreen('walk-start');

    await pressControl(t('walk.start'));
    await runScenario(tools, 'Stand at corner 1');
    await pressControl(t('walk.mark'));
    await captureScreen('walk-marking');
    await page.getByText(t('guidance.fromCorner', { number: 1 })).waitFor();

    await runDevAction('Deny location access');
    await page.getByText(t('locationAccess.deniedTitle')).waitFor();
    await captureScreen('location-denied');
  },
};
