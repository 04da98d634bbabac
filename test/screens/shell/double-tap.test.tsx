import { render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { renderProject } from '../../support/screens/render-project';
import {
  pressButton,
  pressButtonAsSecondTap,
  pressElement,
} from '../../support/screens/user-actions';

test('acts once on a double tap', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButtonAsSecondTap('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a second tap on the control that replaced the first', async () => {
  const onUndo = jest.fn();
  render(<Button key="start" label="Start" onPress={jest.fn()} />, { wrapper: View });
  await pressButton('Start');
  screen.rerender(<Button key="undo" label="Undo" isRepeatable onPress={onUndo} />);

  await pressButtonAsSecondTap('Undo');

  expect(onUndo).not.toHaveBeenCalled();
});

test('acts on each tap of a repeatable control', async () => {
  const onPress = jest.fn();
  render(<Button label="Undo" isRepeatable onPress={onPress} />);

  await pressButton('Undo');
  await pressButtonAsSecondTap('Undo');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores a slow second tap while a sheet is closing', async () => {
  const { services } = await renderProject();
  const deleteRecord = jest.spyOn(services.records, 'deleteRecord');
  await pressButton('More actions');
  await pressButton('Delete project');
  const confirmButton = await screen.findByRole('button', { name: 'Delete' });

  pressElement(confirmButton);
  pressElement(confirmButton);

  await screen.findByText('No projects yet');
  await waitFor(() => expect(deleteRecord).toHaveBeenCalledTimes(1));
});
