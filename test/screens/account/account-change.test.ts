import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/application/account/sign-in';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent, panMap } from '../../support/screens/map-actions';
import { findParcelPanel } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { renderProject } from '../../support/screens/render-project';
import { completeSignIn, signInTestUser, signOutInSettings } from '../../support/screens/sign-in';
import { enterText, pressButton, pressControl, pressTab } from '../../support/screens/user-actions';

test('keeps the input of a screen through a sign-in', async () => {
  const query = `countryCode=GB&inspireId=${DEMO_PARCELS.field.inspireId}`;
  const { openUrl } = await renderApp({ url: `/?${query}` });
  await findParcelPanel(DEMO_PARCELS.field);
  await openUrl(`/split?${query}`);
  await pressControl('radio', 'ac');
  await enterText('Area to cut off', '1.25');

  await openUrl('/sign-in');
  await completeSignIn();

  expect(await screen.findByDisplayValue('1.25')).toBeOnTheScreen();
});

test('removes the pin from the map at sign-out', async () => {
  await renderApp({ url: '/?lat=50.722027&lon=-3.532792', prepare: signInTestUser });
  await screen.findByRole('button', { name: 'Remove pin' });
  await pressTab('Settings');

  await signOutInSettings();
  await pressTab('Map');
  await findReadyMap();

  expect(screen.queryByRole('button', { name: 'Remove pin' })).not.toBeOnTheScreen();
});

test('returns the map to the country at sign-out', async () => {
  await renderApp({ prepare: signInTestUser });
  await panMap([-1.872, 51.811, -1.869, 51.813]);
  await pressTab('Settings');

  await signOutInSettings();
  await pressTab('Map');
  await findReadyMap();

  expect(getMapContent().map.initialRegion.latitudeDelta).toBeGreaterThan(1);
});

test('closes a screen with unsaved input at sign-out', async () => {
  const { services } = await renderProject();
  const overlongText = 'x'.repeat(5001);
  await pressTab('Notes');
  await pressButton('Add note');
  await enterText('Note', overlongText);

  await act(() => signOut(services));

  await screen.findByText('No projects yet');
  await waitFor(() => expect(screen.queryByDisplayValue(overlongText)).not.toBeOnTheScreen());
});
