import { millisecondsInMinute, secondsInDay } from 'date-fns/constants';
import { Router, type ErrorRequestHandler, type Request } from 'express';
import { z } from 'zod';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { PLAIN_IMAGERY_HEADER } from '@/domain/tiles/pack-tile-response';
import {
  getMaxTileZoom,
  overlayLayerSchema,
  packLayerSchema,
  streetTileScaleSchema,
  tileLayerSchema,
  type TileLayer,
} from '@/domain/tiles/tile-layers';
import type { Dependencies } from '../dependencies';
import { getIpKey } from '../http/caller';
import { createDisconnectSignal } from '../http/disconnect-signal';
import { parseInput } from '../http/parse-input';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import { encodePixels, type EncodedImage } from '../raster/tile-pixels';
import { FAILURE_HATCHING } from './failure-hatching';
import { createPackAuthorizer } from './pack-access';
import type { TileRequest, TileStatus } from './tile-source';

/** One view with every layer enabled is about 200 tiles, and an office shares one address. */
export const SCREEN_TILE_LIMIT: RateLimit = {
  name: 'screen-tiles',
  maxCount: 3000,
  windowMs: millisecondsInMinute,
};
export const PACK_TILE_LIMIT: RateLimit = {
  name: 'pack-tiles',
  maxCount: 20_000,
  windowMs: millisecondsInMinute,
};

const indexSchema = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);
const tileSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

function parseTilePath(
  { params, query }: Request,
  layerSchema: z.ZodType<TileLayer>,
): Pick<TileRequest, 'layer' | 'tile' | 'scale'> {
  const layer = parseInput(layerSchema, params.layer);
  const tile = parseInput(tileSchema, params);
  if (tile.z > getMaxTileZoom(layer)) {
    throw new AppError('invalid-request', `z=${tile.z} exceeds maxZoom=${getMaxTileZoom(layer)}`);
  }
  return { layer, tile, scale: parseInput(streetTileScaleSchema, query.scale) };
}

function assertPackCanStore({ isFinal, isPlainImagery, retryAfterSeconds }: TileStatus): void {
  if (retryAfterSeconds !== undefined) {
    throw new AppError('rate-limited', 'a source of the tile is busy', {
      details: { retryAfterSeconds },
    });
  }
  if (!isFinal && !isPlainImagery) {
    throw new AppError('source-unavailable', 'a source of the tile failed');
  }
}

/** The map draws nothing for an error status, and an empty overlay would read as clear land. */
function createRefusedOverlayHandler(): ErrorRequestHandler {
  let hatching: EncodedImage | undefined;
  return async (error, request, response, next) => {
    if (
      !hasErrorCode(error, 'rate-limited') ||
      !overlayLayerSchema.safeParse(request.params.layer).success
    ) {
      return next(error);
    }
    hatching ??= await encodePixels(FAILURE_HATCHING);
    response.type(hatching.contentType).send(hatching.bytes);
  };
}

export function createTileRouter(dependencies: Dependencies): Router {
  const { tileSource, clock } = dependencies;
  const router = Router();
  const countScreenTile = createMemoryRateLimiter(clock, SCREEN_TILE_LIMIT);
  const countPackTile = createMemoryRateLimiter(clock, PACK_TILE_LIMIT);
  const authorizePack = createPackAuthorizer(dependencies);

  router.get('/tiles/:layer/:z/:x/:y', async (request, response) => {
    const clientKey = getIpKey(request);
    countScreenTile(clientKey);
    const { bytes, contentType, isFinal } = await tileSource.getTile({
      ...parseTilePath(request, tileLayerSchema),
      purpose: 'screen',
      clientKey,
      signal: createDisconnectSignal(request),
    });
    if (isFinal) {
      response.set('Cache-Control', `public, max-age=${secondsInDay}`);
    }
    response.set('Cross-Origin-Resource-Policy', 'cross-origin').type(contentType).send(bytes);
  });

  router.use('/tiles/:layer', createRefusedOverlayHandler());

  router.get('/pack-tiles/:layer/:z/:x/:y', async (request, response) => {
    const signal = createDisconnectSignal(request);
    const uid = await authorizePack(request);
    countPackTile(uid);
    const { bytes, contentType, ...status } = await tileSource.getTile({
      ...parseTilePath(request, packLayerSchema),
      purpose: 'pack',
      clientKey: uid,
      signal,
    });
    assertPackCanStore(status);
    if (status.isPlainImagery) {
      response.set(PLAIN_IMAGERY_HEADER, 'true');
    }
    response.type(contentType).send(bytes);
  });

  return router;
}
