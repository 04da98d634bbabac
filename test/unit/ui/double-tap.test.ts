import { expect, test } from 'vitest';
import { acceptPress } from '@/ui/double-tap';

test('accepts a quick tap on the adjacent row', () => {
  acceptPress({ controlId: 'first', pageX: 100, pageY: 300, timestamp: 1000 }, false);

  const press = { controlId: 'second', pageX: 100, pageY: 356, timestamp: 1200 };

  expect(acceptPress(press, false)).toBe(true);
});

test('refuses a second tap that is a few points off', () => {
  acceptPress({ controlId: 'first', pageX: 100, pageY: 300, timestamp: 5000 }, false);

  const press = { controlId: 'second', pageX: 108, pageY: 312, timestamp: 5200 };

  expect(acceptPress(press, false)).toBe(false);
});
