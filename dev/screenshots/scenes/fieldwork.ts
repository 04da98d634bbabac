import { DEMO_PARCELS } from '../../demo/demo-locations';
import type { Scenes, SceneTools } from '../scene';
import { openSampleProject, runScenario } from './field';
import { captureMap } from './map';

const SAMPLE_DRAWING_NAME = 'Proposed paddock';

async function markCorner({ t, page, pressControl }: SceneTools): Promise<void> {
  await pressControl(t('walk.mark'));
  await page.getByText(t('walk.marking')).waitFor();
  await page.getByText(t('walk.marking')).waitFor({ state: 'detached' });
}

export const scenes: Scenes = {
  point: async (tools) => {
    const { t, page, openUrl, pressControl, captureScreen } = tools;
    const projectPath = await openSampleProject(tools);
    await openUrl('/point');
    await page.getByText('±').waitFor();
    await pressControl(t('point.types.trough'), 'radio');
    await page.getByLabel(t('cornerRecord.note')).last().fill('Ball valve leaks');
    await captureScreen('point-form');

    await pressControl(t('common.save'));
    await page.getByText(t('point.saved')).waitFor();
    await openUrl(projectPath);
    await pressControl(t('common.drawings'), 'tab');
    await page.getByText(t('point.types.trough'), { exact: true }).last().click();
    await page.getByText('Ball valve leaks').last().waitFor();
    await captureMap(tools, 'point');

    await runScenario(tools, 'Stand at corner 1');
    await pressControl(t('point.navigate'));
    await page.getByRole('switch', { name: t('guidance.sound') }).waitFor();
    await captureMap(tools, 'point-navigator');
  },

  'unsaved-edit': async (tools) => {
    const { t, page, openUrl, pressControl } = tools;
    const projectPath = await openSampleProject(tools);
    await pressControl(t('common.drawings'), 'tab');
    await page.getByText(SAMPLE_DRAWING_NAME, { exact: true }).last().click();
    await pressControl(t('measure.edit'));
    await page
      .getByLabel(t('common.cornerNumber', { number: 2 }))
      .last()
      .click();
    await pressControl(t('measure.insertCorner'));
    await page.getByText(t('measure.moveHint', { number: 3 })).waitFor();

    await openUrl('/');
    await captureMap(tools, 'unsaved-edit-card');
    await openUrl(projectPath);
    await pressControl(t('common.drawings'), 'tab');
    await page.getByText(SAMPLE_DRAWING_NAME, { exact: true }).last().click();
    await page
      .getByText(t('common.unsavedChanges'))
      .filter({ visible: true })
      .scrollIntoViewIfNeeded();
    await captureMap(tools, 'unsaved-edit-drawing');

    await pressControl(t('common.back'));
    await pressControl(t('projectDetail.itemActions', { name: SAMPLE_DRAWING_NAME }));
    await pressControl(t('common.delete'));
    await page.getByText(t('deletion.confirmTitle', { name: SAMPLE_DRAWING_NAME })).waitFor();
    await pressControl(t('common.delete'));
    await page.getByText(SAMPLE_DRAWING_NAME, { exact: true }).last().waitFor({ state: 'hidden' });
    await openUrl('/');
    await pressControl(SAMPLE_DRAWING_NAME);
    await page.getByText(t('measure.savedAsCopy')).waitFor();
    await captureMap(tools, 'unsaved-edit-of-deleted-drawing');
    await pressControl(t('common.save'));
    await page.getByText(t('measure.saved')).waitFor();
    await captureMap(tools, 'unsaved-edit-saved');
  },

  'walk-edit-compare': async (tools) => {
    const { t, page, openUrl, pressControl, captureScreen } = tools;
    await openSampleProject(tools);
    await openUrl('/walk');
    await pressControl(t('walk.start'));
    await runScenario(tools, 'Stand near corner 1');
    await markCorner(tools);
    for (let cornerCount = 1; cornerCount < 4; cornerCount++) {
      await runScenario(tools, 'Stand at the next corner');
      await markCorner(tools);
    }
    await captureScreen('walk');
    await pressControl(t('measure.edit'));
    await captureScreen('walk-corner');
    await pressControl(t('common.close'));

    await runScenario(tools, 'Stand near corner 1');
    await runScenario(tools, 'Weak signal');
    await markCorner(tools);
    await captureScreen('walk-weak-mark');
    await pressControl(t('gpsSignal.keepWeak'));
    await page.getByText(t('walk.closeOutline')).waitFor();
    await captureScreen('walk-repeated-mark');
    await pressControl(t('walk.closeOutline'));
    await page.getByLabel(t('common.name')).last().fill('Fence');
    await captureScreen('walk-review');

    await pressControl(t('walk.save'));
    await pressControl('Home Farm');
    await page.getByRole('heading', { name: 'Fence' }).waitFor();
    await captureMap(tools, 'drawing-walked');
    await pressControl(t('comparison.title'));
    await page.getByText(DEMO_PARCELS.field.inspireId).last().waitFor();
    await captureScreen('comparison');
    await pressControl(t('comparison.zoom'), 'switch');
    await captureScreen('comparison-zoomed');

    await pressControl(t('common.back'));
    await pressControl(t('measure.edit'));
    await page.getByText(t('measure.dragHint')).waitFor();
    await captureMap(tools, 'drawing-edit');
    await page
      .getByLabel(t('common.cornerNumber', { number: 2 }))
      .last()
      .click();
    await page.getByText(t('measure.insertCorner')).waitFor();
    await captureMap(tools, 'drawing-edit-corner');
  },
};
