import { millisecondsInMinute, secondsInDay } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';
import { MAX_TILE_ZOOM, packLayerSchema, tileLayerSchema } from '@/domain/tiles/tile-layers';
import { assertFeatureAllowed } from '../billing/entitlements';
import type { Dependencies } from '../dependencies';
import { getIpKey, identifyCaller } from '../http/caller';
import { parseInput } from '../http/parse-input';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';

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
  .object({ z: indexSchema.pipe(z.number().max(MAX_TILE_ZOOM)), x: indexSchema, y: indexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

export function createTileRouter(dependencies: Dependencies): Router {
  const { tileSource, clock } = dependencies;
  const router = Router();
  const countScreenTile = createMemoryRateLimiter(clock, SCREEN_TILE_LIMIT);
  const countPackTile = createMemoryRateLimiter(clock, PACK_TILE_LIMIT);

  router.get('/tiles/:layer/:z/:x/:y', async (request, response) => {
    const clientKey = getIpKey(request);
    countScreenTile(clientKey);
    const { bytes, contentType, isFinal } = await tileSource.getTile({
      layer: parseInput(tileLayerSchema, request.params.layer),
      tile: parseInput(tileSchema, request.params),
      purpose: 'screen',
      clientKey,
    });
    if (isFinal) {
      response.set('Cache-Control', `public, max-age=${secondsInDay}`);
    }
    response.set('Cross-Origin-Resource-Policy', 'cross-origin').type(contentType).send(bytes);
  });

  router.get('/pack-tiles/:layer/:z/:x/:y', async (request, response) => {
    const { account } = await identifyCaller(dependencies, request, 'account');
    countPackTile(account.uid);
    await assertFeatureAllowed(dependencies, account.uid, 'offline-maps');
    const layer = parseInput(packLayerSchema, request.params.layer);
    const { bytes, contentType, isFinal } = await tileSource.getTile({
      layer,
      tile: parseInput(tileSchema, request.params),
      purpose: 'pack',
      clientKey: account.uid,
    });
    if (!isFinal) {
      throw new AppError('source-unavailable', `a source of layer=${layer} failed`);
    }
    response.type(contentType).send(bytes);
  });

  return router;
}
