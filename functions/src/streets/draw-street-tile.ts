import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Pixels } from '../raster/tile-pixels';
import { formatFont } from './label-fonts';
import type { Label } from './label-layout';
import { createShapePainter, type ShapePainter } from './shape-painter';
import { ROAD_KINDS, type StreetTile } from './street-source';
import { evaluateRamp, WATERWAY_WIDTHS, type StreetStyle } from './street-style';

export interface StreetDrawing {
  tile: Tile;
  /** Pixels for each point. */
  scale: number;
  sizePx: number;
  style: StreetStyle;
}

interface Scene extends StreetDrawing, ShapePainter, Pick<StreetTile, 'listFeatures'> {
  context: SKRSContext2D;
}

const CASING_WIDTH = 0.6;
/** A casing would blur a narrower road. */
const MIN_CASED_ROAD_WIDTH = 1.5;
const HALO_WIDTH = 1.4;
const BORDER_WIDTHS = { national: 1, regional: 0.4 };
/** Above this zoom a border would be mistaken for a parcel's boundary. */
const MAX_BORDER_ZOOM = 15;
const MIN_BUILDING_OUTLINE_ZOOM = 17;
/** From the middle of a capital letter down to the baseline. */
const BASELINE_OFFSET_EM = 0.33;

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
  const { paints, widths, opacities } = style.roads;
  const groups = [...ROAD_KINDS].reverse().map((kind) => ({
    ...paints[kind],
    width: evaluateRamp(widths[kind], tile.z),
    roads: listFeatures('roads').filter(({ attributes }) => attributes.kind === kind),
  }));
  context.globalAlpha = opacities ? evaluateRamp(opacities, tile.z) : 1;
  // All casings lie under all surfaces, so that roads join at junctions.
  for (const { roads, width, casingColor } of groups) {
    if (casingColor && width >= MIN_CASED_ROAD_WIDTH) {
      strokeLines(roads, casingColor, width + 2 * CASING_WIDTH);
    }
  }
  for (const { roads, width, color, casingColor = color } of groups) {
    strokeLines(roads, width >= MIN_CASED_ROAD_WIDTH ? color : casingColor, width);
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

function drawLabels({ context, tile, style, scale, sizePx }: Scene, labels: Label[]): void {
  if (!style.labels) {
    return;
  }
  context.textAlign = 'center';
  context.lineJoin = 'round';
  context.strokeStyle = style.labels.haloColor;
  context.lineWidth = 2 * HALO_WIDTH;
  for (const { content, runs } of labels) {
    const { kind, font } = content;
    context.font = formatFont(font);
    context.fillStyle = style.labels.colors[kind];
    // On a curve, the halo of one letter must not cover the letter before it.
    for (const method of ['strokeText', 'fillText'] as const) {
      for (const { text, center, angleRad } of runs) {
        const [cosine, sine] = [scale * Math.cos(angleRad), scale * Math.sin(angleRad)];
        const xPx = center[0] * scale - tile.x * sizePx;
        const yPx = center[1] * scale - tile.y * sizePx;
        context.setTransform(cosine, sine, -sine, cosine, xPx, yPx);
        context[method](text, 0, font.size * BASELINE_OFFSET_EM);
      }
    }
  }
}

/** `streetTile` contains the tile of `drawing`. Returns null for a transparent tile. */
export function drawStreetTile(
  drawing: StreetDrawing,
  streetTile: StreetTile,
  labels: Label[],
): Pixels | null {
  const { tile, style, scale, sizePx } = drawing;
  // A canvas cannot be reused, because its `reset` keeps the transform of the last label.
  const context = createCanvas(sizePx, sizePx).getContext('2d');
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
  drawLabels(scene, labels);
  if (style.landColor) {
    // Opaque pixels need no unpremultiplying. `data` is a view of the canvas, so it is copied.
    return Buffer.from(context.canvas.data());
  }
  if (!scene.hasPainted() && labels.length === 0) {
    return null;
  }
  const { data } = context.getImageData(0, 0, sizePx, sizePx);
  return Buffer.from(data.buffer, data.byteOffset, data.byteLength);
}
