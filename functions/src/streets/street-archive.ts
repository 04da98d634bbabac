import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import {
  Compression,
  EtagMismatch,
  PMTiles,
  ResolvedValueCache,
  type DecompressFunc,
  type Source,
} from 'pmtiles';
import { LIMITS } from '@/domain/limits';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Environment } from '../server-context';
import type { UpstreamClient } from '../upstream/upstream-client';
import { getUrlVariableName, type UpstreamSource } from '../upstream/upstream-source';

/** Resolves to a vector tile, or to null outside the data's coverage. */
export type VectorTileReader = (tile: Tile) => Promise<Uint8Array | null>;

/** A public mirror of the Protomaps basemap. A release sets `SOURCE_URL_STREETS` to its own copy. */
export const STREET_SERVICE: UpstreamSource = {
  id: 'streets',
  defaultUrl: 'https://data.source.coop/protomaps/openstreetmap/v4.pmtiles',
  hostLimits: { maxConcurrency: 32 },
  retryCount: 1,
};

const decompress: DecompressFunc = async (buffer, compression) => {
  if (compression === Compression.None) {
    return buffer;
  }
  const bytes = await promisify(gunzip)(buffer, { maxOutputLength: LIMITS.sourceResponseBytes });
  return new Uint8Array(bytes).buffer;
};

function createFileReader(location: string): Source['getBytes'] {
  return async (offset, length) => {
    const file = await open(location.startsWith('file:') ? new URL(location) : location);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer.slice(0, bytesRead) };
    } finally {
      await file.close();
    }
  };
}

function createHttpReader(client: UpstreamClient): Source['getBytes'] {
  return async (offset, length, _signal, expectedEtag) => {
    const response = await client.sendRequest(
      STREET_SERVICE,
      { byteRange: { offset, length } },
      (bytes, _status, etag) => ({ data: new Uint8Array(bytes).buffer, etag }),
      // Tiles and directories have their own caches, and a replaced file's header must be read again.
      () => false,
    );
    if (expectedEtag !== undefined && response.etag !== expectedEtag) {
      throw new EtagMismatch(`etag=${response.etag} differs from expectedEtag=${expectedEtag}`);
    }
    return response;
  };
}

/** Reads the PMTiles file at `SOURCE_URL_STREETS`: an HTTP URL, a `file:` URL or a path. */
export function openStreetArchive(
  environment: Environment,
  client: UpstreamClient,
): VectorTileReader {
  const location = environment[getUrlVariableName(STREET_SERVICE)];
  const getBytes =
    location && !/^https?:/.test(location) ? createFileReader(location) : createHttpReader(client);
  // The library's default cache would keep a failed request for the life of the instance.
  const cache = new ResolvedValueCache(undefined, undefined, decompress);
  const archive = new PMTiles({ getBytes, getKey: () => STREET_SERVICE.id }, cache, decompress);
  return async ({ x, y, z }) => {
    const response = await archive.getZxy(z, x, y);
    return response ? new Uint8Array(response.data) : null;
  };
}
