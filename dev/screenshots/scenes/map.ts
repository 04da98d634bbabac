import { DEMO_EMPTY_POINTS, DEMO_PARCELS } from '../../demo/demo-locations';
import type { Scenes, SceneTools } from '../scene';

/** Fractions of the map's width and height. */
const DRAWING_CORNERS = [
  [0.2, 0.25],
  [0.7, 0.2],
  [0.75, 0.6],
  [0.25, 0.7],
];

export async function captureMap({ page, captureScreen }: SceneTools, name: string): Promise<void> {
  await page.waitForTimeout(500);
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
  await captureScreen(name);
}

async function moveMouseOnMap(
  { page }: SceneTools,
  [xFraction, yFraction]: number[],
): Promise<void> {
  const mapBox = await page.getByTestId('map-view').last().boundingBox();
  const { x = 0, y = 0, width = 0, height = 0 } = mapBox ?? {};
  await page.mouse.move(x + width * xFraction, y + height * yFraction);
}

async function tapMap(tools: SceneTools, fractions: number[]): Promise<void> {
  await moveMouseOnMap(tools, fractions);
  await tools.page.mouse.down();
  await tools.page.mouse.up();
}

export const scenes: Scenes = {
  parcel: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl } = tools;
    await openUrl('/');
    await captureMap(tools, 'map');
    await runDevAction('Open demo parcel');
    await page.getByRole('heading', { name: DEMO_PARCELS.field.inspireId }).waitFor();
    await captureMap(tools, 'parcel-data');
    await pressControl(t('common.corners'), 'tab');
    await pressControl(/^2\s?E/);
    await captureMap(tools, 'parcel-corners');
    await pressControl(t('common.sides'), 'tab');
    await page
      .getByRole('button', { name: /^\d+–\d+/ })
      .first()
      .click();
    await captureMap(tools, 'parcel-sides');
    await pressControl(t('parcelPanel.neighbours'), 'tab');
    await captureMap(tools, 'parcel-neighbours');
    await pressControl(t('common.moreActions'));
    await captureMap(tools, 'parcel-actions');
    await pressControl(t('common.close'));
    await captureMap(tools, 'parcel-summary');
  },

  'street-map': async (tools) => {
    const { page, t, openUrl, pressControl } = tools;
    const { countryCode, inspireId } = DEMO_PARCELS.farmyard;
    await openUrl('/');
    await pressControl(t('layers.baseMaps.map'), 'radio');
    await openUrl(`/?countryCode=${countryCode}&inspireId=${inspireId}`);
    await page.getByText(t('land.planning')).waitFor();
    await captureMap(tools, 'street-map-parcel');
  },

  'other-parcels': async (tools) => {
    const { t, openUrl, runDevAction, pressControl } = tools;
    await openUrl('/');
    await runDevAction('Open the wood of 4,323 corners');
    await pressControl(t('common.corners'), 'tab');
    await captureMap(tools, 'parcel-large');
    await pressControl(t('common.close'));
    await captureMap(tools, 'parcel-large-summary');
    await runDevAction('Open a French parcel');
    await pressControl(t('shape.data'), 'tab');
    await captureMap(tools, 'parcel-registered-area');
  },

  pin: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl } = tools;
    const { lat, lon } = DEMO_EMPTY_POINTS.lane;
    await openUrl(`/?lat=${lat}&lon=${lon}`);
    await page.getByText(t('map.openParcelAtPin')).waitFor();
    await captureMap(tools, 'map-pin');
    await pressControl(t('map.openParcelAtPin'));
    await page.getByText(t('map.noParcelHint')).waitFor();
    await captureMap(tools, 'map-no-parcel');
    await runDevAction('Go offline');
    await tapMap(tools, [0.3, 0.4]);
    await page.getByText(t('errors.parcel-not-on-device')).waitFor();
    await captureMap(tools, 'map-offline');
  },

  project: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl } = tools;
    await openUrl('/');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample sale in lots');
    await page.waitForURL(/project\//);
    const projectId = new URL(page.url()).pathname.split('/').at(-1);
    await pressControl(t('projectDetail.addParcels'));
    await page.getByText(t('map.addParcelsHint')).waitFor();
    await captureMap(tools, 'map-add-parcels');
    await tapMap(tools, [0.75, 0.3]);
    await page.getByRole('button', { name: t('common.undo'), disabled: false }).waitFor();
    await captureMap(tools, 'map-parcel-added');
    await pressControl(t('common.done'));
    await page.waitForURL(/project\//);
    await openUrl(`/?projectId=${projectId}`);
    await page.getByRole('button', { name: t('common.close') }).waitFor();
    await moveMouseOnMap(tools, [0.2, 0.3]);
    await page.mouse.down();
    await page.waitForURL(/point/);
    await page.mouse.up();
    await pressControl(t('point.types.gate'), 'radio');
    await pressControl(t('common.save'));
    await captureMap(tools, 'map-project');
    await pressControl(t('layers.baseMaps.map'), 'radio');
    await captureMap(tools, 'street-map-project');
    await runDevAction('Open demo parcel');
    await pressControl(t('shape.data'), 'tab');
    await captureMap(tools, 'parcel-saved');
    await pressControl(t('common.corners'), 'tab');
    await captureMap(tools, 'parcel-saved-corners');
  },

  measure: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl } = tools;
    await openUrl('/');
    await runDevAction('Sign in as new free user');
    await openUrl('/measure');
    for (const corner of DRAWING_CORNERS) {
      await tapMap(tools, corner);
    }
    await captureMap(tools, 'measure-open');
    await pressControl(t('measure.closeShape'));
    await captureMap(tools, 'measure-closed');
    await page.getByLabel(t('common.cornerNumber', { number: 3 })).hover();
    await page.mouse.down();
    await moveMouseOnMap(tools, [0.08, 0.5]);
    await page.mouse.up();
    await page.getByText(t('measure.sidesCrossHint')).waitFor();
    await captureMap(tools, 'measure-crossing');
    await pressControl(t('common.undo'));
    await pressControl(t('measure.save'));
    await page.getByRole('textbox').fill('New paddock');
    await page.getByRole('textbox').press('Enter');
    await page.waitForURL(/choose-project/);
    await page.getByRole('textbox').last().fill('Farm North');
    await page.getByRole('textbox').last().press('Enter');
    await page.getByRole('heading', { name: 'New paddock' }).waitFor();
    await page.reload();
    await page.getByRole('heading', { name: 'New paddock' }).waitFor();
    await captureMap(tools, 'drawing');
  },
};
