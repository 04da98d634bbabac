import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import type { PremultipliedPixels } from '../raster/tile-pixels';
import { drawLabels } from './draw-labels';
import type { Label } from './label-layout';
import { createShapePainter, type ShapePainter } from './shape-painter';
import { ROAD_KINDS, type StreetTile } from './street-source';
import { evaluateRamp, WATERWAY_WIDTHS, type StreetDrawing } from './street-style';

interface Scene extends StreetDrawing, ShapePainter, Pick<StreetTile, 'listFeatures'> {
  context: SKRSContext2D;
}

const BORDER_WIDTHS = { national: 1, regional: 0.4 };
/** Above this zoom a border would be mistaken for a parcel's boundary. */
const MAX_BORDER_ZOOM = 15;
const MIN_BUILDING_OUTLINE_ZOOM = 17;

/** Drawing is synchronous, so tiles can share a canvas. Allocating one takes longer than drawing. */
const contextsBySizePx = new LRUCache<number, SKRSContext2D>({
  max: 2,
  memoMethod: (sizePx) => createCanvas(sizePx, sizePx).getContext('2d'),
});

function drawLandCover({ style, listFeatures, fillAreas }: Scene): void {
  for (const [kind, color] of Object.entries(style.landCoverColors ?? {})) {
    const areas = listFeatures('landCover').filter(({ attributes }) => attributes.kind === kind);
    fillAreas(areas, { color });
  }
}

function drawWater({ tile, style, listFeatures, fillAreas, strokeLines }: Scene): void {
  const { sea, inlandWaterColor } = style;
  const areas = listFeatures('waterAreas');
  if (tile.z <= sea.maxZoom) {
    const seas = areas.filter(({ attributes }) => attributes.isSea);
    fillAreas(seas, sea);
  }
  if (inlandWaterColor) {
    const lakes = areas.filter(({ attributes }) => !attributes.isSea);
    const rivers = listFeatures('waterways').filter(({ attributes }) => attributes.isRiver);
    const streams = listFeatures('waterways').filter(({ attributes }) => !attributes.isRiver);
    fillAreas(lakes, { color: inlandWaterColor });
    strokeLines(rivers, inlandWaterColor, evaluateRamp(WATERWAY_WIDTHS.river, tile.z));
    strokeLines(streams, inlandWaterColor, evaluateRamp(WATERWAY_WIDTHS.stream, tile.z));
  }
}

function drawRoads({ context, tile, style, listFeatures, strokeLines }: Scene): void {
  if (!style.roads) {
    return;
  }
  const { colors, widths, opacities } = style.roads;
  context.globalAlpha = opacities ? evaluateRamp(opacities, tile.z) : 1;
  for (const kind of [...ROAD_KINDS].reverse()) {
    const roads = listFeatures('roads').filter(({ attributes }) => attributes.kind === kind);
    strokeLines(roads, colors[kind], evaluateRamp(widths[kind], tile.z));
  }
  context.globalAlpha = 1;
}

function drawBuildings({ tile, style, listFeatures, fillAreas }: Scene): void {
  if (style.buildings && tile.z >= style.buildings.minZoom) {
    const { color, outlineColor } = style.buildings;
    const paint = tile.z >= MIN_BUILDING_OUTLINE_ZOOM ? { color, outlineColor } : { color };
    fillAreas(listFeatures('buildings'), paint);
  }
}

function drawBorders({ tile, style, listFeatures, strokeLines }: Scene): void {
  if (style.borderColor && tile.z <= MAX_BORDER_ZOOM) {
    const national = listFeatures('borders').filter(({ attributes }) => attributes.isNational);
    const regional = listFeatures('borders').filter(({ attributes }) => !attributes.isNational);
    strokeLines(regional, style.borderColor, BORDER_WIDTHS.regional);
    strokeLines(national, style.borderColor, BORDER_WIDTHS.national);
  }
}

/**
 * `streetTile` contains the tile of `drawing`. Returns null for a transparent tile, or else a view of
 * the shared canvas, which the next call overwrites.
 */
export function drawStreetTile(
  drawing: StreetDrawing,
  streetTile: StreetTile,
  labels: Label[],
): PremultipliedPixels | null {
  const { tile, style, scale, sizePx } = drawing;
  const context = contextsBySizePx.memo(sizePx);
  context.reset();
  const scene: Scene = {
    ...drawing,
    ...createShapePainter(context, tile, streetTile.tile, scale),
    listFeatures: streetTile.listFeatures,
    context,
  };
  if (style.landColor) {
    context.fillStyle = style.landColor;
    context.fillRect(0, 0, sizePx, sizePx);
  }
  drawLandCover(scene);
  drawWater(scene);
  drawRoads(scene);
  drawBuildings(scene);
  drawBorders(scene);
  if (!style.landColor && !scene.hasPainted() && labels.length === 0) {
    return null;
  }
  const pixels = context.canvas.data();
  drawLabels(pixels, drawing, labels);
  return pixels;
}
