import { describe, expect, test } from 'vitest';
import { computeCornerGuidance } from '@/domain/navigation/corner-guidance';
import { findNext, findPrevious } from '@/domain/navigation/corner-selection';
import { computeBeepIntervalMs, computePulseIntervalMs } from '@/domain/navigation/proximity-cues';
import { computeTurnDeg } from '@/domain/positioning/angles';
import { HeadingSmoother } from '@/domain/positioning/heading-smoother';
import { classifySignal } from '@/domain/positioning/signal-quality';
import { createTestFix, ORIGIN } from '../../support/field/synthetic-walk';

function computeGuidance(fields) {
  return computeCornerGuidance(createTestFix({ signal: 'good', ...fields }), ORIGIN);
}

test('gives distance, bearing and offsets from 3 m west and 4 m south of the target', () => {
  expect(computeGuidance({ eastM: -3, northM: -4 })).toMatchObject({
    distanceM: expect.closeTo(5, 1),
    bearingDeg: expect.closeTo(36.9, 0),
    offset: { eastM: expect.closeTo(3, 3), northM: expect.closeTo(4, 3) },
  });
});

describe('arrival', () => {
  test('holds at 0.6 m with an accuracy of 8 m', () => {
    expect(computeGuidance({ eastM: 0.6, accuracyM: 8 }).hasArrived).toBe(true);
  });

  test('does not hold at 1.1 m', () => {
    expect(computeGuidance({ eastM: 1.1 }).hasArrived).toBe(false);
  });

  test.each(['weak', 'stale'])('does not hold with a %s signal', (signal) => {
    expect(computeGuidance({ signal }).hasArrived).toBe(false);
  });
});

test.each([
  [15, 0, 'good'],
  [15.1, 0, 'weak'],
  [3, 120_000, 'stale'],
])('classifies an accuracy of %f m at an age of %i ms as %s', (accuracyM, ageMs, expected) => {
  expect(classifySignal(accuracyM, ageMs)).toBe(expected);
});

test.each([
  [500, 2000],
  [50, 2000],
  [25.5, 1075],
  [1, 150],
  [0.2, 150],
])('beeps at %f m every %i ms', (distanceM, expectedIntervalMs) => {
  expect(computeBeepIntervalMs(distanceM)).toBeCloseTo(expectedIntervalMs);
});

test('pulses only under 5 m', () => {
  expect([4.9, 5].map(computePulseIntervalMs)).toEqual([700, null]);
});

describe('heading', () => {
  test('a bearing of 10 at a heading of 350 is 20 degrees to the right', () => {
    expect(computeTurnDeg(350, 10)).toBe(20);
  });

  test('359, 1, 359, 1 is smoothed to 0, not 180', () => {
    const smoother = new HeadingSmoother();

    [359, 1, 359, 1].forEach((headingDeg, index) =>
      smoother.addSample({ timestampMs: index * 100, headingDeg }),
    );

    expect(computeTurnDeg(0, smoother.getHeadingDeg(400))).toBeCloseTo(0, 0);
  });

  test('reaches the last sample when the compass stops reporting', () => {
    const smoother = new HeadingSmoother();
    smoother.addSample({ timestampMs: 0, headingDeg: 0 });

    smoother.addSample({ timestampMs: 50, headingDeg: 90 });

    expect(smoother.getHeadingDeg(2000)).toBeCloseTo(90, 1);
  });
});

describe('corner selection', () => {
  const corners = [{ number: 1 }, { number: 101 }, { number: 201 }];

  test('wraps around at both ends', () => {
    expect([findNext(corners, 201), findPrevious(corners, 1)]).toEqual([corners[0], corners[2]]);
  });

  test('continues from a corner that is not in the list', () => {
    expect([findNext(corners, 50), findPrevious(corners, 50)]).toEqual([corners[1], corners[0]]);
  });
});
