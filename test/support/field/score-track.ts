import path from 'node:path';
import { addOffsets, createLocalPlane, subtractOffsets } from '@/domain/positioning/local-plane';
import { readFixes, readNumericRows } from '../../../bench/positioning/replay-trace';

// docs/accuracy.md defines each metric.

const SAMPLE_PERIOD_MS = 200;
const WARM_UP_MS = 10_000;
const STOP_START_MARGIN_MS = 5000;
const STOP_END_MARGIN_MS = 2000;
const WALKING_MARGIN_MS = 3000;
const MAX_INTERPOLATION_GAP_MS = 8000;
const MIN_WALKING_SAMPLE_COUNT = 100;
const SETTLING_RADIUS_M = 1;
const KALMAN_PROCESS_NOISE_M2_PER_S = 9;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
/** NaN for no values, which marks a metric that a trace does not have. */
export const computeMean = (values) => sumValues(values) / values.length;
const computeRms = (values) => Math.sqrt(computeMean(values.map((value) => value ** 2)));
const measureDistance = (from, to) => Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
const computeCentroid = (points) => ({
  eastM: computeMean(points.map((point) => point.eastM)),
  northM: computeMean(points.map((point) => point.northM)),
});

function listMultiples(startMs, endMs, periodMs = SAMPLE_PERIOD_MS) {
  const firstIndex = Math.ceil(startMs / periodMs);
  const length = Math.floor(endMs / periodMs) - firstIndex + 1;
  return Array.from({ length }, (_value, index) => (firstIndex + index) * periodMs);
}

function findHeldIndex(track, timestampMs) {
  let [lowIndex, highIndex] = [0, track.length - 1];
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (track[middleIndex].timestampMs <= timestampMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

const getHeldPoint = (track, timestampMs) => track[findHeldIndex(track, timestampMs)];

function getEnclosingPoints(track, timestampMs) {
  const index = Math.min(findHeldIndex(track, timestampMs), track.length - 2);
  return [track[index], track[index + 1]];
}

function interpolatePoint(track, timestampMs) {
  const [from, to] = getEnclosingPoints(track, timestampMs);
  const fraction = (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs);
  return addOffsets(from, subtractOffsets(to, from), fraction);
}

export function loadTrace(traceDirectory) {
  const fixes = readFixes(traceDirectory).sort(
    (first, second) => first.timestampMs - second.timestampMs,
  );
  const { projectPoint } = createLocalPlane(fixes[0]);
  const projectTrack = (track) => track.map((point) => ({ ...point, ...projectPoint(point) }));
  const truth = readNumericRows(path.join(traceDirectory, 'truth.csv')).map((row) => ({
    timestampMs: row.timestamp_ms,
    lat: row.latitude,
    lon: row.longitude,
  }));
  return {
    projectTrack,
    fixes: projectTrack(fixes),
    truth: projectTrack(truth),
    stops: readNumericRows(path.join(traceDirectory, 'stationary_intervals.csv')),
    startMs: fixes[0].timestampMs + WARM_UP_MS,
  };
}

/** The baseline: a Kalman filter whose only state is the position. */
export function runPlainKalman([firstFix, ...laterFixes]) {
  const getVariance = (fix) => Math.max(fix.accuracyM, 1) ** 2;
  const track = [firstFix];
  let variance = getVariance(firstFix);
  for (const fix of laterFixes) {
    const previous = track.at(-1);
    variance += (KALMAN_PROCESS_NOISE_M2_PER_S * (fix.timestampMs - previous.timestampMs)) / 1000;
    const gain = variance / (variance + getVariance(fix));
    variance *= 1 - gain;
    const position = addOffsets(previous, subtractOffsets(fix, previous), gain);
    track.push({ timestampMs: fix.timestampMs, ...position });
  }
  return track;
}

function scoreStop(trace, track, stop) {
  const timesMs = listMultiples(
    Math.max(stop.start_ms + STOP_START_MARGIN_MS, trace.startMs),
    stop.end_ms - STOP_END_MARGIN_MS,
  );
  const samplePoints = (source) => timesMs.map((timeMs) => getHeldPoint(source, timeMs));
  const points = samplePoints(track);
  const centroid = computeCentroid(points);
  const middleIndex = Math.floor(points.length / 2);
  const lastUnsettledMs = listMultiples(stop.start_ms, timesMs.at(-1)).findLast(
    (timeMs) => measureDistance(getHeldPoint(track, timeMs), points.at(-1)) > SETTLING_RADIUS_M,
  );
  const settledMs =
    lastUnsettledMs === undefined ? stop.start_ms : lastUnsettledMs + SAMPLE_PERIOD_MS;
  return {
    residualsM: points.map((point) => measureDistance(point, centroid)),
    pathM: sumValues(points.slice(1).map((point, index) => measureDistance(points[index], point))),
    durationMin: (timesMs.at(-1) - timesMs[0]) / 60_000,
    offsetM: measureDistance(
      computeCentroid(points.slice(middleIndex)),
      computeCentroid(samplePoints(trace.fixes).slice(middleIndex)),
    ),
    settlingTimesS: stop.start_ms > trace.startMs ? [(settledMs - stop.start_ms) / 1000] : [],
  };
}

export function scoreStops(trace, track) {
  const scores = trace.stops.map((stop) => scoreStop(trace, track, stop));
  const collectValues = (key) => scores.flatMap((score) => score[key]);
  return {
    jitterM: computeRms(collectValues('residualsM')),
    pathMPerMin: sumValues(collectValues('pathM')) / sumValues(collectValues('durationMin')),
    stopOffsetM: computeMean(collectValues('offsetM')),
    settlingS: computeMean(collectValues('settlingTimesS')),
  };
}

function scoreWalking({ fixes, stops, startMs }, track) {
  const isWalking = (timeMs) => {
    const [from, to] = getEnclosingPoints(fixes, timeMs);
    const isNearStop = (stop) =>
      timeMs >= stop.start_ms - WALKING_MARGIN_MS && timeMs <= stop.end_ms + WALKING_MARGIN_MS;
    return to.timestampMs - from.timestampMs <= MAX_INTERPOLATION_GAP_MS && !stops.some(isNearStop);
  };
  const timesMs = listMultiples(startMs, fixes.at(-1).timestampMs - WALKING_MARGIN_MS).filter(
    isWalking,
  );
  if (timesMs.length < MIN_WALKING_SAMPLE_COUNT) {
    return { lagS: NaN, walkingRmsM: NaN };
  }

  const computeDelayedRms = (lagMs) =>
    computeRms(
      timesMs.map((timeMs) =>
        measureDistance(getHeldPoint(track, timeMs), interpolatePoint(fixes, timeMs - lagMs)),
      ),
    );
  const lagsMs = listMultiples(-3000, 10_000, 50);
  const errorsM = lagsMs.map(computeDelayedRms);
  return {
    lagS: Math.abs(lagsMs[errorsM.indexOf(Math.min(...errorsM))]) / 1000,
    walkingRmsM: computeDelayedRms(0),
  };
}

export function computeTruthRmsM({ truth, startMs }, track) {
  return computeRms(
    truth
      .filter((point) => point.timestampMs >= startMs)
      .map((point) => measureDistance(getHeldPoint(track, point.timestampMs), point)),
  );
}

export function scoreTrack(trace, track) {
  return {
    ...scoreStops(trace, track),
    ...scoreWalking(trace, track),
    truthRmsM: computeTruthRmsM(trace, track),
  };
}
