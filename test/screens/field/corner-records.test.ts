import { screen, waitFor } from '@testing-library/react-native';
import { computeBoundary } from '@/domain/geometry/boundary';
import { movePoint } from '@/domain/positioning/local-plane';
import {
  createTwoProjects,
  loadProject,
  renderOfflineProject,
} from '../../support/field/field-projects';
import { renderApp } from '../../support/screens/render-app';
import {
  enterText,
  pressButton,
  pressControl,
  pressElement,
  pressTab,
} from '../../support/screens/user-actions';
import { createTestParcel } from '../../support/test-parcels';

const PARCEL_QUERY = 'countryCode=GB&inspireId=10000001';

/** Stores a "Not found" record of corner 1, unless `overrides` say otherwise. */
function storeRecord({ cornerRecords }, { parcels: [item] }, overrides) {
  const { lat, lon } = computeBoundary(item.snapshot).corners[0];
  return cornerRecords.addCornerRecord(item.projectId, {
    itemId: item.id,
    cornerNumber: 1,
    cornerPosition: { lat, lon },
    status: 'not-found',
    markerType: null,
    note: 'Ploughed out',
    photoId: null,
    recordedAt: Date.UTC(2026, 5, 2, 12),
    measurement: { lat, lon, accuracyM: 4, offsetM: 0.4 },
    ...overrides,
  });
}

async function renderRecordedParcel(recordOverrides = [{}]) {
  return renderOfflineProject({
    parcels: [await createTestParcel()],
    async prepare(services, content) {
      for (const overrides of recordOverrides) {
        await storeRecord(services, content, overrides);
      }
    },
  });
}

/** Restarts the app without location access and opens a record from the Corners tab. */
async function restartAndOpenRecord(device) {
  device.location.access = 'denied';
  const app = await renderApp({ device, url: `/?${PARCEL_QUERY}` });
  await pressTab('Corners');
  await pressButton(/Last recorded/);
  await screen.findByRole('button', { name: 'Edit record' });
  return app;
}

async function saveRecord(cornerNumber = 1) {
  await pressButton('Save');
  await screen.findByText(`Corner ${cornerNumber} recorded`);
}

describe('recording a corner', () => {
  async function openRecordForm(recordOverrides = []) {
    const app = await renderRecordedParcel(recordOverrides);
    const [corner] = computeBoundary(app.content.parcels[0].snapshot).corners;
    app.device.location.setPosition({
      ...movePoint(corner, { eastM: 0, northM: 0.4 }),
      accuracyM: 4,
    });
    await app.openUrl(`/navigator?${PARCEL_QUERY}`);
    await screen.findByText('Arrived');
    await pressButton('Record corner');
    await screen.findByText('Project: Farm North');
    return app;
  }

  test('stores the finding with its photo and offset', async () => {
    const { device, services } = await openRecordForm();
    device.photoPicker.queuePhoto();

    await pressControl('radio', 'Marker set');
    await enterText('Note', 'Under the hawthorn');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton(/Not specified/);
    await pressControl('radio', 'Stone');
    await waitFor(() => expect(screen.queryAllByText('Metal pin').length).toBe(0));
    await saveRecord();

    const { cornerRecords, attachments } = await loadProject(services);
    expect(cornerRecords).toMatchObject([
      {
        cornerNumber: 1,
        status: 'marker-set',
        markerType: 'stone',
        note: 'Under the hawthorn',
        photoId: attachments[0].id,
        measurement: { accuracyM: 4, offsetM: expect.closeTo(0.4, 2) },
      },
    ]);
  });

  test('counts the corner as found', async () => {
    await openRecordForm();

    await saveRecord();

    expect(await screen.findByText('1 of 4 found')).toBeOnTheScreen();
  });

  test('offers the next unvisited corner', async () => {
    await openRecordForm();
    await saveRecord();

    await pressButton('Next unvisited: 2');

    expect(await screen.findByRole('heading', { name: 'Corner 2' })).toBeOnTheScreen();
  });

  test('saves one record on a double tap', async () => {
    const { services } = await openRecordForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    pressElement(saveButton);
    pressElement(saveButton, 150);

    await screen.findByText('1 of 4 found');
    expect((await loadProject(services)).cornerRecords).toHaveLength(1);
  });

  test('keeps "Not found" and its note when the corner is recorded again', async () => {
    const { services } = await openRecordForm([{}]);

    await saveRecord();

    const finding = { status: 'not-found', note: 'Ploughed out' };
    expect((await loadProject(services)).cornerRecords).toMatchObject([finding, finding]);
  });

  test('asks before discarding a typed note', async () => {
    await openRecordForm();
    await enterText('Note', 'Ploughed out');

    await pressButton('Back');
    await screen.findByText('Discard your changes?');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Record corner' })).toBeOnTheScreen();
  });

  test('adds an unsaved parcel to the chosen project', async () => {
    const parcel = await createTestParcel({ fetchedAt: Date.now() });
    const { services, openUrl } = await renderOfflineProject({
      prepare: ({ viewedParcels }) => viewedParcels.storeParcel(parcel),
    });
    await openUrl(`/navigator?${PARCEL_QUERY}`);

    await pressButton('Record corner');
    await pressButton(/Farm North/);
    await saveRecord();

    const { parcels, cornerRecords } = await loadProject(services);
    expect(cornerRecords).toMatchObject([{ itemId: parcels[0].id }]);
  });
});

describe('the screen of a record', () => {
  test('shows the finding, note and offset without location access', async () => {
    const { device } = await renderRecordedParcel();

    await restartAndOpenRecord(device);

    for (const text of ['Not found', 'Ploughed out', '0.4 m', '±4 m']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('adds a photo without changing the finding', async () => {
    const { device } = await renderRecordedParcel();
    await restartAndOpenRecord(device);
    device.photoPicker.queuePhoto();

    await pressButton('Edit record');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await saveRecord();
    const { services } = await restartAndOpenRecord(device);

    await screen.findByRole('button', { name: 'Photo' });
    expect((await loadProject(services)).cornerRecords).toMatchObject([
      { status: 'not-found', note: 'Ploughed out', measurement: { offsetM: 0.4 } },
    ]);
  });

  test('opens an earlier visit', async () => {
    const earlierVisit = { status: 'disturbed', note: 'Leaning', recordedAt: Date.UTC(2025, 0) };
    const { device } = await renderRecordedParcel([earlierVisit, {}]);
    await restartAndOpenRecord(device);

    await pressButton(/Disturbed/);

    expect(await screen.findByText('Leaning')).toBeOnTheScreen();
  });

  test('deletes the record after a confirmation', async () => {
    const { device } = await renderRecordedParcel();
    const app = await restartAndOpenRecord(device);

    await pressButton('Delete record');
    await pressButton('Delete');
    await waitFor(async () =>
      expect(await app.services.records.listDeletedRecords()).toHaveLength(1),
    );
    const { services } = await renderApp({ device });

    expect((await loadProject(services)).cornerRecords).toEqual([]);
  });

  test('opens the record of a corner that the outline no longer has', async () => {
    const { device } = await renderRecordedParcel([{ cornerPosition: { lat: 51.5, lon: -0.12 } }]);

    await restartAndOpenRecord(device);

    expect(screen.getByText('51.500000, -0.120000')).toBeOnTheScreen();
  });
});

describe('a parcel in two projects', () => {
  async function renderTwoProjects(pathname) {
    const parcel = await createTestParcel();
    return renderApp({
      url: `${pathname}?${PARCEL_QUERY}`,
      async prepare(services) {
        const [north] = await createTwoProjects(services, { parcels: [parcel] });
        await storeRecord(services, north);
      },
    });
  }

  test('shows the records of the older project', async () => {
    await renderTwoProjects('/');

    await pressTab('Corners');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  test('saves a record to the project that the user chooses', async () => {
    const { services } = await renderTwoProjects('/');
    await pressButton('Navigate to corner');

    await pressButton('Record corner');
    await pressButton(/Farm North/);
    await saveRecord();

    expect((await loadProject(services, 'Farm North')).cornerRecords).toHaveLength(2);
  });

  test('does not ask again for the next corner', async () => {
    await renderTwoProjects('/navigator');
    await pressButton('Record corner');
    await pressButton(/Farm North/);
    await saveRecord();

    await pressButton('Next corner');
    await pressButton('Record corner');

    expect(await screen.findByText('Project: Farm North')).toBeOnTheScreen();
  });
});
