import type { Scenes, SceneTools } from '../scene';

async function captureWithTiles({ page, captureScreen }: SceneTools, name: string): Promise<void> {
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
  await captureScreen(name);
}

export const scenes: Scenes = {
  layers: async (tools) => {
    const { t, openUrl, pressControl } = tools;
    await openUrl('/');
    await pressControl(t('layers.title'));
    for (const layer of ['terrain', 'flood-zones', 'water', 'forests'] as const) {
      await pressControl(t(`layers.names.${layer}`), 'switch');
    }
    await captureWithTiles(tools, 'layer-sheet');
    await pressControl(t('common.close'));
    await captureWithTiles(tools, 'map-overlays');
  },

  land: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl } = tools;
    await openUrl('/');
    await runDevAction('Open demo parcel');
    await page.getByText(t('land.meanSlope')).waitFor();
    await page
      .getByRole('heading', { name: t('land.title') })
      .evaluate((heading) => heading.scrollIntoView());
    await captureWithTiles(tools, 'parcel-land-data');
    await pressControl(t('parcelPanel.relief'), 'tab');
    await captureWithTiles(tools, 'parcel-3d');
  },

  licences: async ({ t, openUrl, pressControl, captureScreen }) => {
    await openUrl('/licences');
    await pressControl(t('layers.names.forests'));
    await captureScreen('licences');
  },
};
