import { act, screen, waitFor } from '@testing-library/react-native';
import { showToast } from '@/ui/toast';
import { renderApp } from '../../support/screens/render-app';

test('hides an expired toast from screen readers', async () => {
  await renderApp();

  act(() => showToast('success', 'Drawing saved'));

  expect(await screen.findByText('Drawing saved')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText('Drawing saved').length).toBe(0));
});
