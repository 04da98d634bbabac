import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

const DELIBERATE_TAP_INTERVAL_MS = 2000;
const DOUBLE_TAP_INTERVAL_MS = 150;

let lastTapTimestamp = 0;

/** Waits for an enabled control. The last match is the topmost one when a sheet is open. */
export async function pressControl(role, name, intervalMs = DELIBERATE_TAP_INTERVAL_MS) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => pressElement(controls.at(-1), intervalMs));
}

/** Every tap is at one position, `intervalMs` after the previous one on the native clock. */
export function pressElement(element, intervalMs = DELIBERATE_TAP_INTERVAL_MS) {
  lastTapTimestamp += intervalMs;
  fireEvent.press(element, {
    nativeEvent: { pageX: 195, pageY: 780 },
    timeStamp: lastTapTimestamp,
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a button as the second tap of a double tap. */
export function pressButtonAsSecondTap(name) {
  return pressControl('button', name, DOUBLE_TAP_INTERVAL_MS);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  const elements = await screen.findAllByLabelText(label);
  const input = elements.findLast((element) => element.type === 'TextInput');
  // The library's own `act` does not await the handler, whose validation can read a file.
  await act(() => fireEventAsync.changeText(input, text));
}

export async function selectMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}
