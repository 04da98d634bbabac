import { render, screen } from '@testing-library/react-native';
import { Text } from '@/ui/text';

test('keeps a number on one line with its unit', () => {
  render(<Text>4 Flurstücke · 31,4661 ac</Text>);

  expect(screen.toJSON().children).toEqual(['4 Flurstücke · 31,4661\u00A0ac']);
});

test('leaves text that the user can copy unchanged', () => {
  render(<Text selectable>31,4661 ac</Text>);

  expect(screen.toJSON().children).toEqual(['31,4661 ac']);
});
