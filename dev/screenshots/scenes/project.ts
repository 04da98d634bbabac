import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { measureOutline } from '@/domain/geometry/measure-outline';
import { DEMO_PARCELS } from '../../demo/demo-locations';
import type { Scenes, SceneTools } from '../scene';

const SAMPLE_DOCUMENT = {
  name: 'Conveyance 1987.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(480_000),
};

/** Removes three corners of the demo field from every later lookup. */
async function changeFieldAtSource({ page }: SceneTools): Promise<void> {
  await page.route(`**${lookupParcelEndpoint.path}`, async (route) => {
    const response = await route.fetch();
    const { parcel, quota } = lookupParcelEndpoint.responseSchema.parse(await response.json());
    if (parcel.inspireId === DEMO_PARCELS.field.inspireId) {
      parcel.geometry.coordinates[0][0].splice(1, 3);
      parcel.nationalGeometry?.coordinates[0][0].splice(1, 3);
    }
    await route.fulfill({
      response,
      json: { quota, parcel: { ...parcel, ...measureOutline(parcel) } },
    });
  });
}

async function captureItemTabs({
  page,
  t,
  pressControl,
  captureScreen,
}: SceneTools): Promise<void> {
  await captureScreen('project-parcels');
  await pressControl(t('common.drawings'), 'tab');
  await captureScreen('project-drawings');

  await pressControl(t('common.photos'), 'tab');
  await captureScreen('project-photos');
  await pressControl(t('attachment.photoNumber', { number: 1 }));
  await captureScreen('project-photo');
  await pressControl(t('common.close'));

  await pressControl(t('common.notes'), 'tab');
  await pressControl(t('projectDetail.addNote'));
  await page
    .getByRole('textbox')
    .last()
    .fill('Ask the solicitor about the right of way over the lane.');
  await captureScreen('project-note');
  await pressControl(t('common.done'));
  await captureScreen('project-notes');

  await pressControl(t('projectDetail.documents'), 'tab');
  await captureScreen('project-documents-empty');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('projectDetail.addDocument'));
  await (await fileChooser).setFiles(SAMPLE_DOCUMENT);
  await captureScreen('project-documents');
}

export const scenes: Scenes = {
  detail: async (tools) => {
    const { page, t, openUrl, pressControl, runDevAction, captureScreen } = tools;
    await openUrl('/projects');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample project');
    await runDevAction('Media store is down');
    await captureItemTabs(tools);

    await pressControl(t('common.moreActions'));
    await captureScreen('project-menu');
    await changeFieldAtSource(tools);
    await pressControl(t('parcelChanges.title'));
    await page.getByText(t('parcelChanges.changed'), { exact: true }).waitFor();
    await page.getByText(t('parcelChanges.unchanged'), { exact: true }).nth(1).waitFor();
    await captureScreen('project-parcel-changes');
  },

  lots: async ({ page, t, openUrl, pressControl, runDevAction, captureScreen }) => {
    await openUrl('/projects');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample sale in lots');
    await page.getByText(t('common.overlapNote')).last().waitFor();
    await captureScreen('project-lots');
    await pressControl(t('projectDetail.itemActions', { name: 'Orchard' }));
    await captureScreen('project-item-menu');
    await pressControl(t('itemLabel.title'));
    await pressControl(t('lot.new'), 'radio');
    await captureScreen('project-item-label');
    await pressControl(t('common.save'));
    await pressControl(t('lot.edit', { name: 'Lot 1' }));
    await captureScreen('project-lot');
    await pressControl(t('common.close'));
    await pressControl(t('common.back'));
    await captureScreen('projects-with-lots');
    await pressControl(t('common.moreActions'));
    await captureScreen('projects-menu');
  },

  'first-sync': async ({ page, t, openUrl, runDevAction, captureScreen }) => {
    await openUrl('/projects');
    await page.route(`**${syncEndpoint.path}`, (route) => route.abort());
    await runDevAction('Sign in as new paid user');
    await page.getByText(t('projects.notLoaded')).waitFor();
    await captureScreen('projects-first-sync');
  },

  list: async ({ page, t, openUrl, pressControl, runDevAction, captureScreen }) => {
    await openUrl('/projects');
    await captureScreen('projects-empty');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample project');
    await pressControl(t('common.back'));

    // The second project reaches the server only after the subscription has lapsed.
    await page.route(`**${syncEndpoint.path}`, (route) => route.abort());
    await pressControl(t('projects.new'));
    await page.getByLabel(t('projects.name')).fill('Mill Lane boundary dispute');
    await captureScreen('projects-new');
    await pressControl(t('projects.create'));
    await captureScreen('projects');
    await runDevAction('Let the subscription lapse');
    await page.unrouteAll();

    await openUrl('/sync');
    await pressControl(t('sync.move'));
    await captureScreen('projects-choose');
    await pressControl(t('common.close'));
    await captureScreen('projects-not-synced');
    await pressControl(t('common.delete'));
    await captureScreen('projects-delete');
    await pressControl(t('common.delete'));
    await page.getByText(t('sync.lastSync')).waitFor();
    await openUrl('/recently-deleted');
    await captureScreen('projects-recently-deleted');
  },
};
