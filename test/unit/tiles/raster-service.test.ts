import proj4 from 'proj4';
import { expect, test } from 'vitest';
import {
  defineWmsRequest,
  defineWmtsRequest,
  fillTileTemplate,
} from '../../../functions/src/raster/raster-service';
import { getTileBoundingBox } from '../../../functions/src/raster/tile-math';

const TILE = { z: 13, x: 4068, y: 2658 };

test('requests the Web Mercator box of a tile from a WMS', () => {
  const [west, south, east, north] = getTileBoundingBox(TILE);
  const expectedBox = [...proj4('EPSG:3857', [west, south]), ...proj4('EPSG:3857', [east, north])];

  const box = defineWmsRequest('layer')(TILE).query.BBOX.split(',').map(Number);

  expect(box).toEqual(expectedBox.map((value) => expect.closeTo(value, 3)));
});

test('sends y as the WMTS row and x as the column', () => {
  expect(defineWmtsRequest('layer', 'set')(TILE).query).toMatchObject({
    TILEMATRIX: 13,
    TILEROW: 2658,
    TILECOL: 4068,
  });
});

test('counts TMS rows from the south', () => {
  expect(fillTileTemplate('/{z}/{x}/{-y}', TILE)).toBe('/13/4068/5533');
});
