import { millisecondsInMinute } from 'date-fns/constants';
import { landDataEndpoint, type LandDataRequest } from '@/domain/api/land-endpoints';
import { AppError } from '@/domain/errors/app-error';
import { assertLimit } from '@/domain/errors/assert-limit';
import { computeBoundingBox, isInBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { countVertices } from '@/domain/geometry/positions';
import { LIMITS } from '@/domain/limits';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { measureBoxSizeM } from './compute-terrain';

export const LAND_DATA_LIMIT: RateLimit = {
  name: 'land-data',
  maxCount: 120,
  windowMs: millisecondsInMinute,
};
const MAX_PARCEL_SIZE_KM = 30;
/** Inside Web Mercator, and clear of the antimeridian. */
const SUPPORTED_BOUNDS: BoundingBox = [-170, -82, 170, 82];

function assertGeometryWithinLimits({ geometry }: LandDataRequest): void {
  const vertexCount = countVertices(geometry);
  assertLimit('request-too-large', 'vertexCount', vertexCount, LIMITS.parcelVertexCount);
  const positions = geometry.coordinates.flat(2);
  if (!positions.every((position) => isInBoundingBox(position, SUPPORTED_BOUNDS))) {
    throw new AppError('invalid-request', `geometry must lie within bounds=${SUPPORTED_BOUNDS}`);
  }
  const sizeKm = measureBoxSizeM(computeBoundingBox(positions)) / 1000;
  assertLimit('land-area-too-large', 'sizeKm', sizeKm, MAX_PARCEL_SIZE_KM);
}

export function addLandDataRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const countRequest = createMemoryRateLimiter(dependencies.clock, LAND_DATA_LIMIT);
  addEndpoint(landDataEndpoint, async (request, caller) => {
    countRequest(caller.clientKey);
    assertGeometryWithinLimits(request);
    return dependencies.landDataSource.getLandData(request, caller);
  });
}
