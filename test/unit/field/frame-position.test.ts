import { expect, test } from 'vitest';
import { computePointsBoundingBox, isInBoundingBox } from '@/domain/geometry/bounding-box';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { framePosition } from '@/domain/navigation/frame-position';
import { createTestFix, ORIGIN } from '../../support/field/synthetic-walk';

const subject = computePointsBoundingBox([ORIGIN]);

test('contains the subject and the position', () => {
  const position = createTestFix({ eastM: 40, northM: -200 });

  const frame = framePosition(subject, position);

  expect([ORIGIN, position].every((point) => isInBoundingBox(toLonLatPosition(point), frame))).toBe(
    true,
  );
});

test('stays the same over a short walk', () => {
  expect(framePosition(subject, createTestFix({ northM: -200 }))).toEqual(
    framePosition(subject, createTestFix({ northM: -150 })),
  );
});

test('is null for a distant position', () => {
  expect(framePosition(subject, createTestFix({ eastM: 5000 }))).toBeNull();
});
