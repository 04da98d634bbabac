import { z } from 'zod';
import { CONTEXT_ZOOMS, contextTileSchema } from '../plan/context-tile';
import { defineEndpoint } from './endpoint';

const tileSchema = z
  .object({ x: z.int().nonnegative(), y: z.int().nonnegative(), z: z.literal(CONTEXT_ZOOMS) })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2 ** z');

/** Counts no parcel view: its lines are clipped, rounded and without identifiers. */
export const planContextEndpoint = defineEndpoint({
  path: '/plan-context',
  access: 'optional',
  requestSchema: z.object({
    tile: tileSchema,
    /** Lets the source serve taps and on-screen tiles first. */
    isBackground: z.boolean(),
  }),
  responseSchema: contextTileSchema,
});
