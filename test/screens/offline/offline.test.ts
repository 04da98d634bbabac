import { act, screen, waitFor } from '@testing-library/react-native';
import { findReadyMap, getMapContent, tapMap } from '../../support/screens/map-actions';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import { pressButton } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
} from '../../support/test-parcels';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';

const DOWNLOAD_WAIT = { timeout: 150_000, interval: 500 };
const SMALLEST_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xff, 0xd9]);

/** Saves the emulator from rendering several hundred tiles where the test is not about them. */
function stubTileResponses(device) {
  device.network.intercept = (request, send) =>
    request.url.includes('/pack-tiles/') ? new Response(SMALLEST_JPEG) : send();
}

async function openProjectDownload({ plan = 'pro', availableBytes, parcelOptions } = {}) {
  let content;
  const app = await renderApp({
    url: '/offline',
    prepare: async (services) => {
      await signInTestUser(services, { plan });
      content = await createTestProject(services, {
        parcels: [await createTestParcel(parcelOptions)],
      });
    },
  });
  app.device.disk.availableBytes = availableBytes ?? app.device.disk.availableBytes;
  app.openUrl(`/download?projectId=${content.project.id}`);
  return { ...app, content };
}

async function completeDownload() {
  await pressButton('Download');
  await screen.findByText('Available offline', {}, DOWNLOAD_WAIT);
  await pressButton('Done');
}

async function downloadProjectLocally() {
  const app = await openProjectDownload();
  stubTileResponses(app.device);
  await completeDownload();
  return app;
}

test('acceptance 6: shows the map, outline and distance of a downloaded project after an offline restart', async () => {
  const { device, content } = await openProjectDownload();
  await completeDownload();
  const [position] = await convertGridPositions([[529_988, 180_116]]);
  device.location.setPosition(position);
  device.network.setOnline(false);

  await renderApp({ device, url: `/navigator?itemId=${content.parcels[0].id}&corner=1` });

  expect(await screen.findByText(/^20(\.0)? m$/)).toBeOnTheScreen();
  await findReadyMap();
  const { tileLayers, polylines } = getMapContent();
  expect(polylines[0].coordinates).toHaveLength(5);
  expect(tileLayers.map(({ offlineMode }) => offlineMode)).toEqual([true, true, true]);
  const imageryDirectory = device.documentFiles.getPath(`file://${tileLayers[0].tileCachePath}`);
  expect(await device.documentFiles.listDirectory(imageryDirectory)).toEqual(
    expect.arrayContaining(['12', '19']),
  );
});

test('shows the Paywall to a free user', async () => {
  await openProjectDownload({ plan: 'free' });

  await pressButton('Download');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('warns before a download that exceeds the free storage', async () => {
  await openProjectDownload({ availableBytes: 1_000_000 });

  expect(await screen.findByText(/may not fit in your free storage/)).toBeOnTheScreen();
});

test('marks the pack out of date when its project grows', async () => {
  const { services, content } = await downloadProjectLocally();

  const parcel = await createTestParcel({
    inspireId: '10000002',
    ring: createRectangle(531_000, 180_000, 100),
  });
  await act(() => services.savedParcels.addParcel(content.project.id, parcel));

  expect(await screen.findByText('Map out of date')).toBeOnTheScreen();
});

test('labels the pack of a deleted project', async () => {
  const { services, content } = await downloadProjectLocally();

  await act(() => services.records.deleteRecord(content.project.id));

  expect(await screen.findByText('Project deleted')).toBeOnTheScreen();
});

test('cancels a download', async () => {
  const { device } = await openProjectDownload();
  await act(async () => device.network.setOnline(false));
  await pressButton('Download');

  await pressButton('Cancel download');

  expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
});

test('promises no outlines in Spain', async () => {
  const ring = createRectangle(440_000, 4_470_000, 100);
  await openProjectDownload({ parcelOptions: { countryCode: 'ES', sourceEpsgCode: 25830, ring } });

  expect(await screen.findByText(/only your own parcels are outlined/)).toBeOnTheScreen();
});

test('reads the pack from the moved document directory after an update', async () => {
  const { device } = await downloadProjectLocally();
  device.documentFiles.rootUri = 'file:///new-container/Documents';

  await renderApp({ device });

  await findReadyMap();
  expect(getMapContent().tileLayers[0].tileCachePath).toMatch(/^\/new-container\/Documents\//);
});

test('deletes the tiles of a pack after confirmation', async () => {
  const { device } = await downloadProjectLocally();

  await pressButton('Delete the map of Farm North');
  await pressButton('Delete');

  await screen.findByText('No downloaded maps');
  await waitFor(() =>
    expect(
      [...device.documentFiles.files.keys()].filter((path) => path.includes('/offline/')),
    ).toEqual([]),
  );
});

test('opens a parcel that was downloaded on its own by an offline tap on a later day', async () => {
  const { inspireId, countryCode, point } = DEMO_PARCELS.cottage;
  const { device, openUrl } = await renderApp({
    prepare: (services) => signInTestUser(services, { plan: 'pro' }),
  });
  stubTileResponses(device);
  await tapMap(point);
  await screen.findByRole('tab', { name: 'Corners' });
  await pressButton('Close');
  openUrl(`/download?countryCode=${countryCode}&inspireId=${inspireId}`);
  await completeDownload();
  device.clock.offsetMs = 3 * 24 * 60 * 60 * 1000;
  device.network.setOnline(false);
  await renderApp({ device });

  await tapMap(point);

  expect(await screen.findByRole('heading', { name: new RegExp(inspireId) })).toBeOnTheScreen();
});
