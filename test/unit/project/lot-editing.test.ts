import { expect, test } from 'vitest';
import { findLot, selectNextColorIndex, suggestLotName } from '@/domain/project/lots';

function createLots(colorIndexes) {
  return colorIndexes.map((colorIndex, index) => ({ name: `Lot ${index + 1}`, colorIndex }));
}

test('finds a lot whose name differs in letter case', () => {
  expect(findLot(createLots([0, 1]), 'LOT 2')).toEqual({ name: 'Lot 2', colorIndex: 1 });
});

test('selects the colour that a removed lot left unused', () => {
  expect(selectNextColorIndex(createLots([0, 2]))).toBe(1);
});

test('repeats the colours in order once all are used', () => {
  expect(selectNextColorIndex(createLots([0, 1, 2, 3, 4, 5, 0]))).toBe(1);
});

test('suggests the lowest unused number', () => {
  const [firstLot, , thirdLot] = createLots([0, 1, 2]);

  expect(suggestLotName([firstLot, thirdLot], (number) => `Lot ${number}`)).toBe('Lot 2');
});
