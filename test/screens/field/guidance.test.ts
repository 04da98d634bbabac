import { act, screen, waitFor } from '@testing-library/react-native';
import { LIGHT_COLORS } from '@/ui/tokens';
import { advanceTime, openSquareOffline } from '../../support/field/field-screens';
import { findReadyMap, getMapContent } from '../../support/screens/map-actions';
import { pressButton, pressControl } from '../../support/screens/user-actions';
import { convertGridPositions, densifyRing, SQUARE_S } from '../../support/test-parcels';

const SKETCH_LABEL = 'Sketch of the outline and your position';

async function openNavigator(offsetFromCorner) {
  const app = await openSquareOffline('/navigator');
  app.standNearCorner(1, offsetFromCorner);
  await screen.findByText(/^±/);
  return app;
}

async function countCuesDuring({ beeper, vibration }, durationMs) {
  const [initialBeepCount, initialPulseCount] = [beeper.beepTimesMs.length, vibration.pulseCount];
  await advanceTime(durationMs);
  return {
    beepCount: beeper.beepTimesMs.length - initialBeepCount,
    pulseCount: vibration.pulseCount - initialPulseCount,
  };
}

function countFieldResources({ compass, accelerometer, beeper, keepAwake }) {
  return [
    compass.subscribers.size,
    accelerometer.subscribers.size,
    beeper.playerCount,
    keepAwake.lockCount,
  ];
}

describe('Corner Navigator', () => {
  test('acceptance 7: walking the last 3 m speeds up the beeps, vibrates and shows Arrived', async () => {
    const { device, standNearCorner } = await openNavigator({ northM: -3 });
    const distantCues = await countCuesDuring(device, 2000);
    expect(screen.queryByText('Arrived')).not.toBeOnTheScreen();

    for (const northM of [-2.4, -1.8, -1.2, -0.6]) {
      standNearCorner(1, { northM, accuracyM: 8 });
      await advanceTime(1000);
    }
    await screen.findByText('Arrived');
    const nearCues = await countCuesDuring(device, 2000);

    expect(screen.getByText('±8 m')).toBeOnTheScreen();
    expect(nearCues.beepCount).toBeGreaterThan(distantCues.beepCount);
    expect(nearCues.pulseCount).toBeGreaterThan(0);
  });

  test('shows Weak signal instead of Arrived when the accuracy is worse than 15 m', async () => {
    await openNavigator({ accuracyM: 20 });

    expect(screen.getByText('Weak signal')).toBeOnTheScreen();
    expect(screen.queryByText('Arrived')).not.toBeOnTheScreen();
  });

  test('withdraws Arrived and the cues when fixes stop', async () => {
    const { device } = await openNavigator();

    device.location.setPosition(null);
    device.clock.offsetMs += 120_000;
    await screen.findByText('GPS signal lost');

    expect(screen.queryByText('Arrived')).not.toBeOnTheScreen();
    expect(await countCuesDuring(device, 1000)).toEqual({ beepCount: 0, pulseCount: 0 });
  });

  test('shows north up with east and north offsets when there is no compass', async () => {
    await openNavigator({ eastM: -3, northM: -4 });

    for (const text of ['No compass. North is up.', '5.0 m', '3.0 m east', '4.0 m north']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('points 20 degrees to the right for a bearing of 10 at a heading of 350', async () => {
    const { device } = await openNavigator({ eastM: -3.48, northM: -19.7 });

    device.compass.emitHeading(350);

    expect(await screen.findByLabelText('20° to the right')).toBeOnTheScreen();
  });

  test('does not re-render the map when the heading changes', async () => {
    const { device } = await openNavigator({ northM: -20 });
    await findReadyMap();
    await advanceTime(500);
    const mapProps = getMapContent().map;

    device.compass.emitHeading(90);
    await screen.findByText('90° to the left');

    expect(Object.is(getMapContent().map, mapProps)).toBe(true);
  });

  test('shows the outline sketch until the native map is ready', async () => {
    await openNavigator({ northM: -20 });
    expect(screen.getByLabelText(SKETCH_LABEL)).toBeOnTheScreen();

    await findReadyMap();

    expect(screen.queryByLabelText(SKETCH_LABEL)).not.toBeOnTheScreen();
  });

  test('shows a label on each of its four toggles', async () => {
    await openSquareOffline('/navigator', { ring: densifyRing(SQUARE_S, 2) });

    const toggles = await screen.findAllByRole('switch');

    for (const [index, label] of ['Map', 'Sound', 'Vibration', 'Main corners'].entries()) {
      expect(toggles[index]).toHaveTextContent(label);
    }
  });

  test('is silent with sound and vibration switched off', async () => {
    const { device } = await openNavigator({ northM: -3 });

    await pressControl('switch', 'Sound');
    await pressControl('switch', 'Vibration');
    await screen.findByRole('switch', { name: 'Vibration', checked: false });

    expect(await countCuesDuring(device, 1000)).toEqual({ beepCount: 0, pulseCount: 0 });
  });

  test('selects the nearest corner', async () => {
    await openNavigator({ eastM: 90, northM: -90 });

    await pressButton('Nearest corner');

    expect(await screen.findByRole('heading', { name: 'Corner 3' })).toBeOnTheScreen();
  });

  test('steps through the main corners, or through all of them', async () => {
    await openSquareOffline('/navigator', { ring: densifyRing(SQUARE_S, 100) });

    await pressButton('Next corner');
    await pressControl('switch', 'Main corners');
    await pressButton('Previous corner');

    expect(await screen.findByRole('heading', { name: 'Corner 100' })).toBeOnTheScreen();
  });

  test('stops the sensors, the sound and the display lock when the user leaves', async () => {
    const { device } = await openNavigator();
    expect(countFieldResources(device)).toEqual([1, 1, 1, 1]);

    await pressButton('Back');
    await screen.findByRole('tab', { name: 'Map' });

    expect(countFieldResources(device)).toEqual([0, 0, 0, 0]);
  });

  test('stops everything, including location, in the background', async () => {
    const { device } = await openNavigator();

    act(() => device.appState.setState({ isForeground: false }));

    expect(countFieldResources(device)).toEqual([0, 0, 0, 0]);
    expect(device.location.subscribers.size).toBe(0);
  });
});

describe('location access', () => {
  test.each([
    ['denied', 'Location access is needed'],
    ['approximate', 'Precise location is off'],
    ['disabled', 'Location is turned off'],
  ])('explains access that is %s, and continues after Settings', async (access, title) => {
    const { device } = await openSquareOffline('/navigator', { access });
    await screen.findByText(title);

    await pressButton('Open Settings');
    act(() => device.appState.setState({ isForeground: false }));
    device.location.access = 'granted';
    act(() => device.appState.setState({ isForeground: true }));

    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('opens the system location page when location is turned off', async () => {
    const { device } = await openSquareOffline('/navigator', { access: 'disabled' });

    await pressButton('Open Settings');

    await waitFor(() => expect(device.location.openSettingsCount).toBe(1));
  });

  test('prompts only after explaining the need', async () => {
    const { device } = await openSquareOffline('/navigator', { access: 'undetermined' });
    await screen.findByText('Location access is needed');
    expect(device.location.promptCount).toBe(0);

    await pressButton('Continue');

    expect(await screen.findByText('Waiting for GPS')).toBeOnTheScreen();
  });
});

describe('boundary line', () => {
  async function openSquareNearSouthSide(pathname) {
    const [point] = await convertGridPositions([[530_040, 180_003]]);
    const { device } = await openSquareOffline(pathname);
    device.location.setPosition({ ...point, accuracyM: 2 });
    return device;
  }

  test('leads from the parcel panel to the offset from the nearest side, with cues', async () => {
    const device = await openSquareNearSouthSide('/');

    await pressButton('Follow boundary');

    for (const text of ['Side 3–4', '3.00 m', 'Inside', 'From corner 4', '40.00 m']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    const { beepCount, pulseCount } = await countCuesDuring(device, 1000);
    expect(Math.min(beepCount, pulseCount)).toBeGreaterThan(0);
  });

  test('says that the side is uncertain 1.8 m from the line at ±22 m', async () => {
    const [point] = await convertGridPositions([[530_040, 180_001.8]]);
    const { device } = await openSquareOffline('/boundary-line');

    device.location.setPosition({ ...point, accuracyM: 22 });

    expect(await screen.findByText('Inside or outside is uncertain')).toBeOnTheScreen();
  });

  test('dims every figure and shows the advice once the signal is lost', async () => {
    const device = await openSquareNearSouthSide('/boundary-line');
    await screen.findByText('Inside');

    device.location.setPosition(null);
    await advanceTime(11_000);

    expect(screen.getByText('Move away from trees and buildings.')).toBeOnTheScreen();
    for (const figure of ['3.00 m', '40.00 m', '60.00 m']) {
      expect(screen.getByText(figure)).toHaveStyle({ color: LIGHT_COLORS.textHint });
    }
  });

  test('shows how far the user is past the end of a side', async () => {
    const [point] = await convertGridPositions([[530_165, 180_000]]);
    const device = await openSquareNearSouthSide('/boundary-line');
    await screen.findByText('Side 3–4');
    await pressButton('Keep this side');

    device.location.setPosition({ ...point, accuracyM: 0.02, receiver: 'external' });

    expect(await screen.findByText('Past corner 3')).toBeOnTheScreen();
    expect(screen.getByText('65.00 m')).toBeOnTheScreen();
  });

  test('measures to a side that the user chooses', async () => {
    await openSquareNearSouthSide('/boundary-line');
    await screen.findByText('Side 3–4');

    await pressButton('Next side');

    expect(await screen.findByText('Side 4–1')).toBeOnTheScreen();
    expect(screen.getByText('40.0 m')).toBeOnTheScreen();
  });
});
