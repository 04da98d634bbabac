import { DEMO_PARCELS, FRENCH_DEMO_PARCELS, type DemoParcel } from '../../demo/demo-locations';
import type { Scenes, SceneTools } from '../scene';
import { captureMap } from './map';

async function captureConstraints(
  tools: SceneTools,
  { point }: DemoParcel,
  name: string,
): Promise<void> {
  const { page, t, openUrl, pressControl } = tools;
  await openUrl(`/?lat=${point.lat}&lon=${point.lon}`);
  await pressControl(t('map.openParcelAtPin'));
  await page
    .getByRole('heading', { name: t('land.planning') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureMap(tools, name);
}

export const scenes: Scenes = {
  england: async (tools) => {
    const { page, t } = tools;
    await captureConstraints(tools, DEMO_PARCELS.farmyard, 'planning-england');
    await page.getByText(t('land.registerSearchHint')).scrollIntoViewIfNeeded();
    await captureMap(tools, 'official-register');
  },

  france: (tools) => captureConstraints(tools, FRENCH_DEMO_PARCELS.house, 'planning-france'),
};
