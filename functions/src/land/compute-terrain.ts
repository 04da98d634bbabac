import { radiansToDegrees } from '@turf/helpers';
import {
  computeGeometryBoundingBox,
  expandBoundingBox,
  getBoundingBoxCenter,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import { normalizeAngleDeg } from '@/domain/geometry/planar';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { toLatLon } from '@/domain/geometry/positions';
import { ELEVATION_GRID_SIZE, type Terrain } from '@/domain/land/land-data';
import { computeDirectionDeg } from '@/domain/positioning/angles';
import {
  addOffsets,
  computeOffset,
  createLocalPlane,
  measureOffsetM,
  type Offset,
} from '@/domain/positioning/local-plane';
import { roundDecimal } from '@/domain/round-decimal';
import type { ElevationSource } from './elevation-sources';
import { loadHeightField, type HeightField } from './height-field';

const SAMPLES_PER_SIDE = 32;
const GRID_MARGIN_FACTOR = 1.2;
const MIN_GRID_WIDTH_M = 30;
/** A shorter step would measure furrows and survey noise. */
const GRADIENT_STEP_M = 2;
/** Below this slope of the mean gradient, no direction prevails. */
const MIN_ASPECT_SLOPE_DEG = 0.5;

/** The longer side of `box`. */
export function measureBoxSizeM([west, south, east, north]: BoundingBox): number {
  const { eastM, northM } = computeOffset({ lat: south, lon: west }, { lat: north, lon: east });
  return Math.max(eastM, northM);
}

function getSquareGridBox(parcelBox: BoundingBox): BoundingBox {
  const { lat, lon } = getBoundingBoxCenter(parcelBox);
  const widthM = Math.max(MIN_GRID_WIDTH_M, GRID_MARGIN_FACTOR * measureBoxSizeM(parcelBox));
  return expandBoundingBox([lon, lat, lon, lat], widthM / 2);
}

/** Row by row from the north-west corner, including the edges. */
function listGridPoints([west, south, east, north]: BoundingBox, gridSize: number): LatLon[] {
  return Array.from({ length: gridSize ** 2 }, (_value, index) => ({
    lon: west + ((east - west) * (index % gridSize)) / (gridSize - 1),
    lat: north - ((north - south) * Math.floor(index / gridSize)) / (gridSize - 1),
  }));
}

/** The rise per metre eastwards and northwards. */
function computeGradient({ getHeightM }: HeightField, point: LatLon): Offset {
  const { unprojectOffset } = createLocalPlane(point);
  const computeRise = (eastM: number, northM: number): number =>
    (getHeightM(unprojectOffset({ eastM, northM })) -
      getHeightM(unprojectOffset({ eastM: -eastM, northM: -northM }))) /
    (2 * GRADIENT_STEP_M);
  return { eastM: computeRise(GRADIENT_STEP_M, 0), northM: computeRise(0, GRADIENT_STEP_M) };
}

function getSlopeDeg(gradient: Offset): number {
  return radiansToDegrees(Math.atan(measureOffsetM(gradient)));
}

function computeAspectDeg(gradients: Offset[]): number | null {
  const meanGradient = gradients.reduce(
    (sum, gradient) => addOffsets(sum, gradient, 1 / gradients.length),
    { eastM: 0, northM: 0 },
  );
  if (getSlopeDeg(meanGradient) < MIN_ASPECT_SLOPE_DEG) {
    return null;
  }
  return normalizeAngleDeg(Math.round(computeDirectionDeg(meanGradient) + 180));
}

export async function computeTerrain(
  source: ElevationSource,
  geometry: MultiPolygon,
): Promise<Terrain> {
  const parcelBox = computeGeometryBoundingBox(geometry);
  const gridBox = getSquareGridBox(parcelBox);
  const heightField = await loadHeightField(source, gridBox);
  const getRoundedHeightM = (point: LatLon): number =>
    roundDecimal(heightField.getHeightM(point), 2);

  const vertices = geometry.coordinates.flat(2).map(toLatLon);
  const interiorPoints = listGridPoints(parcelBox, SAMPLES_PER_SIDE).filter((point) =>
    isPointInOutline(point, { geometry }),
  );
  const heightsM = [...vertices, ...interiorPoints].map(getRoundedHeightM);
  // A very narrow parcel can miss every sample point.
  const gradients = (interiorPoints.length > 0 ? interiorPoints : vertices).map((point) =>
    computeGradient(heightField, point),
  );
  const slopeSumDeg = gradients.reduce((sum, gradient) => sum + getSlopeDeg(gradient), 0);

  return {
    minElevationM: heightsM.reduce((first, second) => Math.min(first, second)),
    maxElevationM: heightsM.reduce((first, second) => Math.max(first, second)),
    meanSlopeDeg: roundDecimal(slopeSumDeg / gradients.length, 1),
    aspectDeg: computeAspectDeg(gradients),
    resolutionM: roundDecimal(heightField.resolutionM, 1),
    grid: {
      boundingBox: gridBox,
      heightsM: listGridPoints(gridBox, ELEVATION_GRID_SIZE).map(getRoundedHeightM),
    },
  };
}
