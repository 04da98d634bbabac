import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import type { ZoneKind } from '@/domain/land/land-data';
import { OVERLAY_STYLES, type OverlayStyleId } from '@/domain/tiles/overlay-styles';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Zone } from '../land/find-zones';
import { formatTilePath, rasterizeTileSvg } from './draw-polygons';
import type { Pixels } from '../raster/tile-pixels';

/** In painting order. */
const ZONE_STYLES: { styleId: OverlayStyleId; kinds: ZoneKind[] }[] = [
  { styleId: 'woodland', kinds: ['woodland'] },
  { styleId: 'protectedArea', kinds: ['sssi', 'natura-2000', 'national-designation'] },
  { styleId: 'lowerFloodRisk', kinds: ['flood-zone-2', 'flood-low'] },
  { styleId: 'higherFloodRisk', kinds: ['flood-zone-3', 'flood-high', 'flood-medium'] },
];

interface Fill {
  styleId: OverlayStyleId;
  geometries: MultiPolygon[];
}

/** The opacity is the group's, so that overlapping polygons do not darken each other. */
function formatFillGroup({ styleId, geometries }: Fill, tile: Tile): string {
  const { color, opacity } = OVERLAY_STYLES[styleId];
  const paths = geometries
    .map((geometry) => formatTilePath(geometry, tile))
    .map((path) => path && `<path d="${path}"/>`)
    .join('');
  return paths && `<g fill="${color}" fill-rule="evenodd" opacity="${opacity}">${paths}</g>`;
}

/** Resolves to null when nothing lies in the tile. */
export async function drawFills(fills: Fill[], tile: Tile): Promise<Pixels | null> {
  const groups = fills.map((fill) => formatFillGroup(fill, tile)).join('');
  return groups === '' ? null : rasterizeTileSvg(groups);
}

export function drawZones(zones: Zone[], tile: Tile): Promise<Pixels | null> {
  const fills = ZONE_STYLES.map(({ styleId, kinds }) => ({
    styleId,
    geometries: zones.filter(({ kind }) => kinds.includes(kind)).map(({ geometry }) => geometry),
  }));
  return drawFills(fills, tile);
}
