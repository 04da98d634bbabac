import type { BoundingBox } from '../geometry/geometry-types';
import { toLatLon } from '../geometry/positions';
import { listBoxCorners, listContextTiles } from '../plan/frame-tiles';
import { createLocationFrame } from '../plan/location-map';
import { computePlanExtent, createScaledFrame, findStandardScale } from '../plan/plan-frame';
import type { Tile } from '../tiles/tile-layers';
import { FIGURE_PADDING_M, PLAN_SIZE } from './print-layout';

/** In points. It contains every printed plan, in either orientation. */
const ENVELOPE_SIZE = { width: 810, height: 630 };
/** Grid north turns a box, which can then need the next smaller scale. */
const REDUCED_PLAN_SIZE = { ...PLAN_SIZE, margin: 1.6 * PLAN_SIZE.margin };
/** The second standard scale of land registries, which must also work offline. */
const RURAL_PLAN_SCALE = 2500;
/** The smallest scale that has parcel lines. */
const SMALLEST_DETAILED_SCALE = 10_000;

/** The context tiles of the plans of one item or site. `box` is in degrees. */
export function listRequiredContextTiles(box: BoundingBox): Tile[] {
  const extent = computePlanExtent(listBoxCorners(box).map(toLatLon), {
    paddingM: FIGURE_PADDING_M,
  });
  const smallestScale = Math.max(findStandardScale(extent, REDUCED_PLAN_SIZE), RURAL_PLAN_SCALE);
  const scales = new Set([smallestScale, Math.min(smallestScale, SMALLEST_DETAILED_SCALE)]);
  const frames = [...scales].map((denominator) =>
    createScaledFrame(extent, ENVELOPE_SIZE, denominator),
  );
  return [...frames, createLocationFrame(box)].flatMap(listContextTiles);
}
