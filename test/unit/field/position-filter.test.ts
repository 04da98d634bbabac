import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeOffset, measureOffsetM, subtractOffsets } from '@/domain/positioning/local-plane';
import { PositionFilter } from '@/domain/positioning/position-filter';
import { createTestFix, ORIGIN, startSyntheticWalk } from '../../support/field/synthetic-walk';

/** Deterministic scatter of up to `amplitudeM` on each axis. */
const scatterFixes =
  (amplitudeM) =>
  ({ eastM, northM }, second) => ({
    eastM: eastM + amplitudeM * Math.sin(second * 2.4),
    northM: northM + amplitudeM * Math.cos(second * 4.1),
  });
const omitVelocity = (offset) => ({ ...offset, speedMps: null, courseDeg: null });

function startWalking() {
  const walk = startSyntheticWalk();
  walk.advanceTime({ durationS: 15, speedMps: 1.3 });
  return walk;
}

function startStanding() {
  const walk = startWalking();
  walk.advanceTime({ durationS: 15 });
  return walk;
}

test('has no estimate before the first fix', () => {
  expect(new PositionFilter().estimatePosition(0)).toBeNull();
});

test('keeps the first live fix out of the average when a cached fix precedes it', () => {
  const filter = new PositionFilter();
  filter.addFix(createTestFix({ timestampMs: -600_000, eastM: 20 }));
  filter.addFix(createTestFix({ eastM: 6 }));

  for (let timestampMs = 1000; timestampMs <= 8000; timestampMs += 1000) {
    filter.addAcceleration({ timestampMs, magnitudeG: 1 });
    filter.addHeading({ timestampMs, headingDeg: 0 });
    filter.addFix(createTestFix({ timestampMs }));
  }

  expect(measureOffsetM(computeOffset(ORIGIN, filter.estimatePosition(8000)))).toBeLessThan(0.1);
});

describe('standing still (synthetic)', () => {
  test('moves less than 0.2 m while fixes scatter by 2 m', () => {
    const walk = startStanding();

    walk.advanceTime({ durationS: 60, changeFix: scatterFixes(2) });

    expect(walk.getErrorM()).toBeLessThan(0.2);
  });

  test('ignores most of a 3 m drift to the side', () => {
    const walk = startStanding();

    walk.advanceTime({
      durationS: 10,
      changeFix: ({ eastM }, second) => ({ eastM, northM: 0.3 * second }),
    });

    expect(walk.getErrorM()).toBeLessThan(0.5);
  });

  test('ignores a stale reported speed', () => {
    const walk = startStanding();

    walk.advanceTime({ durationS: 10.5, changeFix: (offset) => ({ ...offset, speedMps: 0.9 }) });

    expect(walk.getErrorM()).toBeLessThan(0.1);
  });

  test('counts a frozen fix once', () => {
    const walk = startStanding();
    const changeFix = ({ eastM }) => ({ eastM, northM: 2 });
    walk.advanceTime({
      durationS: 20,
      changeFix: ({ eastM }, second) => ({ eastM, northM: second / 10 }),
    });
    const expectedOffset = walk.getOffset();

    walk.advanceTime({ durationS: 80, changeFix });

    expect(walk.getOffset()).toEqual(expectedOffset);
  });

  test('reports the accuracy of the receiver, however long it has averaged', () => {
    const walk = startStanding();

    walk.advanceTime({ durationS: 120, changeFix: scatterFixes(1) });

    expect(walk.getEstimate().accuracyM).toBe(4);
  });

  test('follows a 10 cm move of an RTK antenna', () => {
    const walk = startSyntheticWalk();
    walk.advanceTime({ durationS: 30, changeFix: () => ({ accuracyM: 0.01 }) });

    walk.advanceTime({ durationS: 3, changeFix: () => ({ northM: 0.1, accuracyM: 0.01 }) });

    expect(walk.getOffset().northM).toBeCloseTo(0.1, 1);
  });
});

describe('after a minute in which the fixes crept 1.5 m ahead (synthetic)', () => {
  const CREEP_M = 1.5;

  function startStandingWithResidual() {
    const walk = startStanding();
    walk.advanceTime({
      durationS: 60,
      changeFix: ({ eastM }, second) => ({ eastM: eastM + (CREEP_M * second) / 60 }),
    });
    return walk;
  }

  test.each([
    ['held still', 0.01],
    ['handled', 0.07],
  ])(
    'moves little farther than a 1 m drift while the phone is %s',
    (_description, stepAmplitudeG) => {
      const walk = startStandingWithResidual();
      const startOffset = walk.getOffset();

      walk.advanceTime({
        durationS: 10,
        stepAmplitudeG,
        changeFix: ({ eastM }, second) => ({ eastM: eastM + CREEP_M + 0.2 * Math.min(second, 5) }),
      });

      expect(measureOffsetM(subtractOffsets(walk.getOffset(), startOffset))).toBeLessThan(1.1);
    },
  );

  test('moves little farther than a step of 0.8 m', () => {
    const walk = startStandingWithResidual();
    const startOffset = walk.getOffset();

    walk.advanceTime({
      durationS: 10,
      changeFix: ({ eastM }) => ({ eastM: eastM + CREEP_M + 0.8 }),
    });

    expect(measureOffsetM(subtractOffsets(walk.getOffset(), startOffset))).toBeLessThan(0.9);
  });
});

test.each([
  ['sideways in 1 s', { durationS: 1, speedMps: 0.8, courseDeg: 0 }],
  ['backwards in 2 s', { durationS: 2, speedMps: 0.4, courseDeg: 270 }],
  ['ahead in 4 s', { durationS: 4, speedMps: 0.2 }],
])('follows a move of 0.8 m %s without detected steps (synthetic)', (_description, move) => {
  const walk = startStanding();

  walk.advanceTime({ ...move, stepAmplitudeG: 0.01, changeFix: omitVelocity });
  walk.advanceTime({ durationS: 2 });

  expect(walk.getErrorM()).toBeLessThan(0.2);
});

describe('walking (synthetic)', () => {
  test('keeps up between two fixes', () => {
    const walk = startWalking();

    walk.advanceTime({ durationS: 0.9, speedMps: 1.3 });

    expect(walk.getErrorM()).toBeLessThan(0.1);
  });

  test('turns with the compass before the next fix, whatever its zero', () => {
    const walk = startWalking();
    walk.setHeading(200);

    walk.setHeading(290);
    walk.advanceTime({ durationS: 0.9, speedMps: 1.3, courseDeg: 180 });

    expect(walk.getErrorM()).toBeLessThan(0.1);
  });

  test.each([
    ['an accelerometer', { stepAmplitudeG: null }],
    ['speed and course', { changeFix: omitVelocity }],
    ['anything but positions', { stepAmplitudeG: null, changeFix: omitVelocity }],
  ])('follows without %s', (_description, options) => {
    const walk = startSyntheticWalk();

    walk.advanceTime({ durationS: 30, speedMps: 1.3, ...options });

    expect(walk.getErrorM()).toBeLessThan(0.6);
  });

  test('follows two steps to the side', () => {
    const walk = startStanding();

    walk.advanceTime({ durationS: 1.2, speedMps: 1, courseDeg: 0 });
    walk.advanceTime({ durationS: 2.8 });

    expect(walk.getErrorM()).toBeLessThan(0.2);
  });
});

describe('an approach at 0.2 m/s over the last 2 m (synthetic)', () => {
  describe.each([
    ['directly after walking', startWalking],
    ['after a pause', startStanding],
  ])('%s', (_description, startWalk) => {
    test.each([
      ['gentle steps', { stepAmplitudeG: 0.07 }],
      ['gentle steps and scattered fixes', { stepAmplitudeG: 0.07, changeFix: scatterFixes(0.3) }],
      ['steps that the accelerometer misses', { stepAmplitudeG: 0.01, changeFix: omitVelocity }],
      ['missed steps and scattered fixes', { stepAmplitudeG: 0.01, changeFix: scatterFixes(0.2) }],
      ['no accelerometer', { stepAmplitudeG: null, changeFix: omitVelocity }],
      [
        'no accelerometer and scattered fixes',
        { stepAmplitudeG: null, changeFix: scatterFixes(0.2) },
      ],
    ])('ends within 0.7 m with %s', (_sensors, options) => {
      const walk = startWalk();

      walk.advanceTime({ durationS: 10, speedMps: 0.2, ...options });

      expect(walk.getErrorM()).toBeLessThan(0.7);
    });
  });
});

describe('faulty fixes (synthetic)', () => {
  const jumpNorth = ({ eastM }) => ({ eastM, northM: 60 });

  test.each([
    ['standing', startStanding, 0],
    ['walking', startWalking, 1.3],
  ])('rejects two consecutive outliers while %s', (_description, startWalk, speedMps) => {
    const walk = startWalk();

    walk.advanceTime({ durationS: 2, speedMps, changeFix: jumpNorth });

    expect(walk.getErrorM()).toBeLessThan(0.1);
  });

  test('accepts a jump that the third fix confirms', () => {
    const walk = startStanding();

    walk.advanceTime({ durationS: 3, changeFix: jumpNorth });

    expect(walk.getOffset().northM).toBeCloseTo(60, 1);
  });

  test('reports the weak signal of a fix that it rejects', () => {
    const walk = startStanding();

    walk.advanceTime({
      durationS: 1,
      changeFix: (offset) => ({ ...jumpNorth(offset), accuracyM: 70 }),
    });

    expect(walk.getEstimate()).toMatchObject({ signal: 'weak', accuracyM: 70 });
  });

  test.each([
    ['repeated', 30_000],
    ['backward', 28_500],
  ])('ignores a fix with a %s timestamp', (_description, timestampMs) => {
    const walk = startStanding();

    walk.advanceTime({
      durationS: 1,
      changeFix: ({ eastM }) => ({ eastM, northM: 3, timestampMs }),
    });

    expect(walk.getErrorM()).toBeLessThan(0.1);
  });

  test('recovers after the clock is set back', () => {
    const filter = new PositionFilter();
    filter.addFix(createTestFix({ timestampMs: 3_600_000 }));

    [1000, 2000, 3000].forEach((timestampMs) =>
      filter.addFix(createTestFix({ timestampMs, northM: 5 })),
    );

    expect(filter.estimatePosition(3000).lat).toBeCloseTo(createTestFix({ northM: 5 }).lat, 8);
  });

  test('stops predicting 5 s after the last fix', () => {
    const walk = startWalking();
    const lastFixOffset = walk.getOffset();

    walk.advanceTime({ durationS: 30, speedMps: 1.3, changeFix: () => null });

    expect(measureOffsetM(subtractOffsets(walk.getOffset(), lastFixOffset))).toBeCloseTo(6.5, 1);
  });

  test('reports a stale signal after 10 s without a fix', () => {
    const walk = startStanding();

    walk.advanceTime({ durationS: 11, changeFix: () => null });

    expect(walk.getEstimate().signal).toBe('stale');
  });

  test('restarts the average when the receiver changes', () => {
    const walk = startStanding();

    walk.advanceTime({
      durationS: 1,
      changeFix: ({ eastM }) => ({ eastM, northM: 0.9, receiver: 'external' }),
    });

    expect(walk.getOffset().northM).toBeCloseTo(0.9, 2);
  });

  test('returns finite coordinates for any sequence of fixes', () => {
    const createRange = (min, max) => fc.double({ min, max, noNaN: true });
    const fixFields = fc.record({
      timestampMs: fc.integer({ min: 0, max: 60_000 }),
      eastM: createRange(-100, 100),
      northM: createRange(-100, 100),
      accuracyM: createRange(0.001, 5000),
      speedMps: fc.option(createRange(0, 50)),
      courseDeg: fc.option(createRange(0, 360)),
    });

    fc.assert(
      fc.property(fc.array(fixFields, { minLength: 1 }), (fixes) => {
        const filter = new PositionFilter();
        fixes.forEach((fields) => filter.addFix(createTestFix(fields)));
        const { lat, lon } = filter.estimatePosition(60_000);
        expect(Number.isFinite(lat + lon)).toBe(true);
      }),
    );
  });
});
