import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { parcelSchema } from '@/domain/parcel/parcel';
import { drawingSchema } from '@/domain/project/entities';
import { recordSchema } from '@/domain/records/records';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';

/** Never edit the entry of a released version: raise `SYNC_FORMAT_VERSION` and add one. */
const SCHEMA_HASHES = { 2: 'd3e4410a131156db' };

test('the synced schemas change only together with the format version', () => {
  const syncedSchemas = z.tuple([recordSchema, parcelSchema, drawingSchema]);
  const json = JSON.stringify(z.toJSONSchema(syncedSchemas, { unrepresentable: 'any' }));

  const schemaHash = createHash('sha256').update(json).digest('hex').slice(0, 16);

  expect(schemaHash).toBe(SCHEMA_HASHES[SYNC_FORMAT_VERSION]);
});
