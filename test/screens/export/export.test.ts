import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInYear } from 'date-fns/constants';
import { PixelRatio, StyleSheet } from 'react-native';
import { openParcel } from '@/application/parcel/open-parcel';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { renderApp } from '../../support/screens/render-app';
import { renderProject } from '../../support/screens/render-project';
import { enterText, pressButton, pressControl } from '../../support/screens/user-actions';
import { openProjectAction } from './open-project-action';

async function exportFile({ shareSheet }, formatName) {
  await pressButton(`Export ${formatName}`);
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const { fileName, bytes } = shareSheet.sharedFiles.pop();
  return { fileName, text: Buffer.from(bytes).toString() };
}

test('acceptance 8: a free user gets every format, also offline, except the locked DXF', async () => {
  const { device } = await openProjectAction('Export', 'free');
  act(() => device.network.setOnline(false));

  const files = [await exportFile(device, 'PDF')];
  for (const formatName of ['PNG', 'KML', 'GeoJSON', 'CSV', 'Shapefile']) {
    await pressControl('radio', formatName);
    files.push(await exportFile(device, formatName));
  }
  await pressControl('radio', 'DXF');

  expect(files).toEqual([
    {
      fileName: 'Farm North.pdf',
      text: expect.stringMatching(/10000002.*Hedge replanted.*data:image\/jpeg/s),
    },
    { fileName: 'Farm North.png', text: expect.stringContaining('PNG') },
    { fileName: 'Farm North.kml', text: expect.stringMatching(/10000001.*10000002.*Paddock/s) },
    { fileName: 'Farm North.geojson', text: expect.stringMatching(/10000001.*10000002.*Paddock/s) },
    { fileName: 'Farm North.csv', text: expect.stringMatching(/10000001.*10000002.*Paddock/s) },
    { fileName: 'Farm North-shapefile.zip', text: expect.stringContaining('.shp') },
  ]);
  expect(await screen.findByRole('heading', { name: 'Merestone Pro' })).toBeOnTheScreen();
});

test('exports DXF for a paid user until the plan lapses', async () => {
  const { device } = await openProjectAction('Export', 'pro');
  await pressControl('radio', 'DXF');
  expect(await exportFile(device, 'DXF')).toEqual({
    fileName: 'Farm North.dxf',
    text: expect.stringContaining('LWPOLYLINE'),
  });

  device.clock.offsetMs = millisecondsInYear;
  await pressButton('Export DXF');

  expect(await screen.findByRole('heading', { name: 'Merestone Pro' })).toBeOnTheScreen();
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('exports the selected parcels in the chosen coordinate format', async () => {
  const { device } = await openProjectAction('Export', 'free');
  await pressControl('radio', 'CSV');
  fireEvent(await screen.findByLabelText('Decimal comma'), 'valueChange', true);
  await pressButton('2 of 2 selected');
  await pressControl('checkbox', '10000001');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryAllByRole('checkbox').length).toBe(0));
  await pressButton('Coordinate system');
  await pressControl('radio', 'WGS84');

  const { text } = await exportFile(device, 'CSV');

  expect(text).toMatch(/^10000002;1;51,\d{8,9};-0,\d{8,9};4326;/m);
  expect(text).not.toContain('10000001');
});

test('names the cause of a failed export', async () => {
  const { device } = await openProjectAction('Export', 'free');
  device.disk.availableBytes = 0;

  await pressButton('Export PDF');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('exports a single parcel under its own name', async () => {
  const { device, openUrl } = await openProjectAction('Export', 'free');

  await openUrl('/export?countryCode=GB&inspireId=10000002');

  expect(await exportFile(device, 'PDF')).toEqual({
    fileName: '10000002.pdf',
    text: expect.not.stringContaining('10000001'),
  });
});

test('exports a plan at the chosen scale, and remembers who prepared it', async () => {
  const { device } = await openProjectAction('Export', 'free');
  await pressControl('radio', 'Plan');
  await enterText('Prepared by', 'Marsh & Wood');
  await pressButton('Automatic · 1:1250');
  await pressControl('radio', '1:2500');

  expect(await exportFile(device, 'PDF')).toEqual({
    fileName: 'Plan - Farm North.pdf',
    text: expect.stringMatching(/Marsh &amp; Wood.*1:2500/s),
  });
  await pressButton('Back');
  await pressButton('Export');
  await pressControl('radio', 'Plan');
  expect(await screen.findByDisplayValue('Marsh & Wood')).toBeOnTheScreen();
});

test('exports the schedule of areas', async () => {
  const { device } = await openProjectAction('Export', 'free');
  await pressControl('radio', 'Schedule');

  expect(await exportFile(device, 'CSV')).toEqual({
    fileName: 'Schedule - Farm North.csv',
    text: expect.stringContaining('Net total,,1.2500,3.0888'),
  });
});

test('lays the image out at more than 2,000 pixels', async () => {
  await openProjectAction('Export', 'free');
  await pressControl('radio', 'PNG');
  await screen.findByText('Image preview');

  const [imageView] = screen.getByRole('img', { name: 'Plan' }).children;

  expect(StyleSheet.flatten(imageView.props.style).width * PixelRatio.get()).toBeGreaterThan(2000);
});

test('draws the surroundings in a report that is made offline', async () => {
  const { device, services, content } = await renderProject();
  await act(async () => {
    const { countryCode, inspireId } = DEMO_PARCELS.field;
    const { parcel } = await services.api.callEndpoint(lookupParcelEndpoint, {
      kind: 'id',
      countryCode,
      inspireId,
    });
    await services.savedParcels.addParcel(content.project.id, parcel);
    await services.planContext.updateStoredTiles();
    device.network.setOnline(false);
  });

  await pressButton('Export');

  const { text } = await exportFile(device, 'PDF');
  expect(text).toContain('>Church Lane</text>');
  expect(text).not.toContain('Surroundings are missing');
});

test('prints the land data of a parcel that a guest has only viewed', async () => {
  const { countryCode, inspireId } = DEMO_PARCELS.farmyard;
  const { device, openUrl } = await renderApp({
    prepare: (services) => openParcel(services, { kind: 'id', countryCode, inspireId }),
  });

  await openUrl(`/export?countryCode=${countryCode}&inspireId=${inspireId}`);

  expect((await exportFile(device, 'PDF')).text).toMatch(/Mean slope.*Conservation area/s);
});
