import type { Scenes } from '../scene';
import { captureMap } from './map';

export const scenes: Scenes = {
  layers: async (tools) => {
    const { t, openUrl, pressControl } = tools;
    await openUrl('/');
    await pressControl(t('layers.title'));
    for (const layer of ['terrain', 'flood-zones', 'water', 'forests'] as const) {
      await pressControl(t(`layers.names.${layer}`), 'switch');
    }
    await captureMap(tools, 'layer-sheet');
    await pressControl(t('common.close'));
    await captureMap(tools, 'map-overlays');
    await pressControl(t('layers.baseMaps.map'), 'radio');
    await captureMap(tools, 'street-map-overlays');
  },

  land: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl } = tools;
    await openUrl('/');
    await runDevAction('Open demo parcel');
    await page.getByText(t('land.meanSlope')).waitFor();
    await page
      .getByRole('heading', { name: t('land.title') })
      .evaluate((heading) => heading.scrollIntoView());
    await captureMap(tools, 'parcel-land-data');
    await pressControl(t('parcelPanel.relief'), 'tab');
    await captureMap(tools, 'parcel-3d');
  },

  licences: async ({ page, t, openUrl, captureScreen }) => {
    await openUrl('/');
    await page.getByRole('link', { name: t('licences.title') }).click();
    await captureScreen('licences');
  },
};
