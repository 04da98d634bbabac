import { clamp } from '../clamp';
import { sampleEvenly, sumBy } from '../collections';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';
import { computeOffset, measureOffsetM } from '../positioning/local-plane';
import { createPositionPlane } from '../positioning/position-plane';
import type { ProjectParcel } from '../project/entities';
import { createBoundaryLocator } from './boundary-locator';

const MAX_SAMPLE_COUNT = 50;
/** Of two parcels that share the nearest side, the one that contains more of the points wins. */
const OUTSIDE_PENALTY_M = 0.01;

function sumDistancesToBoxM(points: LatLon[], [west, south, east, north]: BoundingBox): number {
  return sumBy(points, (point) => {
    const nearest = { lat: clamp(point.lat, south, north), lon: clamp(point.lon, west, east) };
    return measureOffsetM(computeOffset(point, nearest));
  });
}

function sumDistancesToBoundaryM(points: LatLon[], { snapshot }: ProjectParcel): number {
  const { projectPosition, projectGeometry } = createPositionPlane(toLonLatPosition(points[0]));
  const locatePosition = createBoundaryLocator(projectGeometry(snapshot.geometry).coordinates);
  const locations = points.map(toLonLatPosition).map(projectPosition).map(locatePosition);
  return sumBy(
    locations,
    ({ distance, isInside }) => distance + (isInside ? 0 : OUTSIDE_PENALTY_M),
  );
}

/** The parcel whose boundary `points` follow most closely. It loads only those that could be. */
export async function findNearestParcel<Summary extends { boundingBox: BoundingBox }>(
  points: readonly LatLon[],
  summaries: readonly Summary[],
  loadParcel: (summary: Summary) => Promise<ProjectParcel | null>,
): Promise<ProjectParcel | null> {
  const samples = sampleEvenly(points, MAX_SAMPLE_COUNT);
  const candidates = summaries
    .map((summary) => ({ summary, lowerBoundM: sumDistancesToBoxM(samples, summary.boundingBox) }))
    .sort((first, second) => first.lowerBoundM - second.lowerBoundM);

  let nearestParcel: ProjectParcel | null = null;
  let nearestSumM = Infinity;
  for (const { summary, lowerBoundM } of candidates) {
    const parcel = lowerBoundM < nearestSumM ? await loadParcel(summary) : null;
    const sumM = parcel ? sumDistancesToBoundaryM(samples, parcel) : Infinity;
    if (sumM < nearestSumM) {
      nearestParcel = parcel;
      nearestSumM = sumM;
    }
  }
  return nearestParcel;
}
