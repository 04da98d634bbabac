import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { closeRing, toLonLatPosition } from '@/domain/geometry/positions';
import { createLocalPlane } from '@/domain/positioning/local-plane';
import type { Tile } from '@/domain/tiles/tile-layers';
import { createRectangle } from '../../../dev/demo/site-layout';
import {
  createFeature,
  createVectorTileEncoder,
  type BasemapLayers,
} from '../../../dev/demo/vector-tiles';
import { getTileBoundingBox } from '../../../functions/src/raster/tile-math';
import { composeStreetSource } from '../../../functions/src/streets/create-street-source';
import { copyFonts } from '../../../scripts/build/copy-fonts';

const HEADER_SIZE_BYTES = 127;
const [ORIGIN_LON, , , ORIGIN_LAT] = getTileBoundingBox({ x: 1017, y: 678, z: 11 });

/** Near Oxford, on a corner of four tiles at every zoom from 11. Fixtures are in metres from it. */
export const STREET_ORIGIN = { lat: ORIGIN_LAT, lon: ORIGIN_LON };
const plane = createLocalPlane(STREET_ORIGIN);

export function locateOffset([eastM, northM]: Position) {
  return toLonLatPosition(plane.unprojectOffset({ eastM, northM }));
}

export function locateBox([west, south, east, north]: BoundingBox) {
  return [...locateOffset([west, south]), ...locateOffset([east, north])];
}

/** The tiles of a view that is centred on the origin. Both counts are even. */
export function listOriginTiles(z: number, columnCount = 2, rowCount = 2) {
  return Array.from({ length: columnCount * rowCount }, (_value, index) => ({
    x: 1017 * 2 ** (z - 11) - columnCount / 2 + (index % columnCount),
    y: 678 * 2 ** (z - 11) - rowCount / 2 + Math.floor(index / columnCount),
    z,
  }));
}

export function createRoad(name: string, offsets: Position[], properties = {}) {
  return createFeature(
    { type: 'LineString', coordinates: offsets.map(locateOffset) },
    { name, kind: 'minor_road', kind_detail: 'residential', ...properties },
  );
}

export function createArea(box: BoundingBox, properties = { kind: 'building' }) {
  const ring = closeRing(createRectangle(box).map(locateOffset));
  return createFeature({ type: 'Polygon', coordinates: [ring] }, properties);
}

export function createPoint(offset: Position, properties: object) {
  return createFeature({ type: 'Point', coordinates: locateOffset(offset) }, properties);
}

/** A square town of winding streets 80 m apart, with a numbered house every 16 m. */
export function createTownLayers(radiusM: number) {
  const listSteps = (stepM: number) =>
    Array.from({ length: (2 * radiusM) / stepM }, (_value, index) => index * stepM - radiusM);
  const getBendM = (distanceM: number) => 12 * Math.sin(distanceM / 70);
  return {
    roads: listSteps(80).flatMap((offsetM, index) => [
      createRoad(
        `Street ${index}`,
        listSteps(20).map((eastM) => [eastM, offsetM + getBendM(eastM)]),
      ),
      createRoad(
        `Avenue ${index}`,
        listSteps(20).map((northM) => [offsetM + getBendM(northM), northM]),
        index % 4 === 0 ? { kind: 'major_road', kind_detail: 'primary' } : {},
      ),
    ]),
    buildings: listSteps(80).flatMap((northM) =>
      listSteps(16).flatMap((eastM, index) => [
        createArea([eastM, northM + 30, eastM + 10, northM + 42]),
        createPoint([eastM + 5, northM + 36], {
          kind: 'address',
          addr_housenumber: `${index + 1}`,
        }),
      ]),
    ),
  };
}

/** `layers` are GeoJSON features by basemap layer. `readTiles` lists the tiles that were read. */
export function createTestStreetSource(layers = {}) {
  const encodeTile = createVectorTileEncoder(layers);
  const readTiles: Tile[] = [];
  const source = composeStreetSource(async (tile) => {
    readTiles.push(tile);
    return encodeTile(tile);
  }, console);
  return { ...source, readTiles };
}

/** The bytes of a PMTiles version 3 file that holds `tiles`, with only a root directory. */
export function createStreetArchive(layers: BasemapLayers, tiles: Tile[]) {
  const encodeTile = createVectorTileEncoder(layers);
  const entries = tiles
    .map((tile) => ({ id: zxyToTileId(tile.z, tile.x, tile.y), bytes: gzipSync(encodeTile(tile)) }))
    .sort((first, second) => first.id - second.id);
  const writer = new PbfWriter();
  const idDeltas = entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0));
  const runLengths = entries.map(() => 1);
  const lengths = entries.map(({ bytes }) => bytes.length);
  // An offset is stored plus one, and 0 means "after the previous tile".
  const offsets = entries.map((_entry, index) => (index === 0 ? 1 : 0));
  for (const value of [entries.length, ...idDeltas, ...runLengths, ...lengths, ...offsets]) {
    writer.writeVarint(value);
  }
  const directory = gzipSync(writer.finish());

  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_SIZE_BYTES, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_SIZE_BYTES + directory.length, 56);
  header.set([Compression.Gzip, Compression.Gzip, TileType.Mvt, 0, 15], 97);
  return Buffer.concat([header, directory, ...entries.map(({ bytes }) => bytes)]);
}

/** A temporary asset directory with the bundled fonts. */
export async function createFontDirectory() {
  const assetDirectory = await mkdtemp(path.join(tmpdir(), 'merestone-fonts-'));
  await copyFonts(assetDirectory);
  return { assetDirectory, removeDirectory: () => rm(assetDirectory, { recursive: true }) };
}
