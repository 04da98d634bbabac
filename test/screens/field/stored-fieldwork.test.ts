import { screen } from '@testing-library/react-native';
import content from '../../fixtures/storage-v1/expected-content.json';
import files from '../../fixtures/storage-v1/files.json';
import keyValues from '../../fixtures/storage-v1/key-values.json';
import { renderApp } from '../../support/screens/render-app';
import { createTestDevice } from '../../support/screens/test-device';
import { installStoredFixture } from '../../support/stored-fixture';

const [record] = content.cornerRecords;

test.each([
  ['drawing', `/drawing?itemId=${content.drawings[0].id}`, ['Paddock', '10,000 m²', '400.00 m']],
  [
    'corner record',
    `/corner?itemId=${record.itemId}&recordId=${record.id}`,
    ['Found', 'Stone', 'Under the hedge', '0.4 m'],
  ],
  ['unfinished walk', '/walk', ['3 corners']],
])('opens the %s of a store of format version 1', async (_name, url, expectedTexts) => {
  const device = createTestDevice();
  device.network.setOnline(false);
  await installStoredFixture(device, keyValues, files);

  await renderApp({ device, url });

  for (const text of expectedTexts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
