import type { Scenes } from '../scene';

export const scenes: Scenes = {
  split: async ({ page, t, openUrl, runDevAction, pressControl, captureScreen }) => {
    await openUrl('/');
    await runDevAction('Sign in as new free user');
    await runDevAction('Open demo parcel');
    await pressControl(t('common.moreActions'));
    await pressControl(t('shape.split'));
    await page.getByText(t('split.remainder')).waitFor();
    await pressControl('ha', 'radio');
    await captureScreen('split-invalid');
    await page.getByRole('textbox').last().fill('1');
    await page.getByText(t('split.remainder')).waitFor();
    await captureScreen('split');
    await pressControl(t('split.save'));
    await page.getByLabel(t('projects.name')).fill('Long Field');
    await pressControl(t('projects.create'));
    await page.getByText(t('split.saved')).waitFor();
    await captureScreen('split-saved');
  },
};
