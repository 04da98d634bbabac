import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control. The last match is the topmost one when a sheet is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  const elements = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    elements.findLast((element) => element.type === 'TextInput'),
    text,
  );
}
