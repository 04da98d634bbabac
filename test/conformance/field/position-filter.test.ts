import { expect, test } from 'vitest';
import { listTraceDirectories, replayTrace } from '../../../bench/positioning/replay-trace';
import {
  computeMean,
  computeTruthRmsM,
  loadTrace,
  runPlainKalman,
  scoreStops,
  scoreTrack,
} from '../../support/field/score-track';
import { getReferencePath } from '../../support/reference-data';

const traceScores = listTraceDirectories(getReferencePath('positioning')).map((directory) => {
  const trace = loadTrace(directory);
  return {
    filter: scoreTrack(trace, trace.projectTrack(replayTrace(directory))),
    kalman: scoreStops(trace, runPlainKalman(trace.fixes)),
    raw: { truthRmsM: computeTruthRmsM(trace, trace.fixes) },
  };
});

function getSetMean(trackName, metric) {
  return computeMean(
    traceScores.map((scores) => scores[trackName][metric]).filter(Number.isFinite),
  );
}

test('the scorer reproduces the published plain Kalman baseline', () => {
  expect(getSetMean('kalman', 'jitterM')).toBeCloseTo(1.12, 1);
  expect(getSetMean('kalman', 'pathMPerMin')).toBeCloseTo(5.63, 1);
});

test.each([
  ['jitterM', 2.5],
  ['pathMPerMin', 4],
])('%s is at least %f times lower than that of a plain Kalman filter', (metric, minRatio) => {
  const ratio = getSetMean('kalman', metric) / getSetMean('filter', metric);

  expect(ratio).toBeGreaterThanOrEqual(minRatio);
});

test.each([
  ['lagS', 0.5],
  ['walkingRmsM', 0.8],
  ['settlingS', 5],
  ['stopOffsetM', 1.6],
])('%s is at most %f', (metric, maximum) => {
  expect(getSetMean('filter', metric)).toBeLessThanOrEqual(maximum);
});

test('the error to surveyed truth is at most 5% above that of raw fixes', () => {
  const ratio = getSetMean('filter', 'truthRmsM') / getSetMean('raw', 'truthRmsM');

  expect(ratio).toBeLessThanOrEqual(1.05);
});
