import { smoothMatrix, toSVG } from 'transformation-matrix';
import { PLAN_CONTEXT_COLORS } from '../tokens';
import { CONTEXT_LAYERS, type ContextLayer } from './context-tile';
import type { VisibleTile } from './load-plan-context';
import { roundUnits } from './path-data';
import type { Paint, PlanElement } from './plan';
import type { PlanFrame } from './plan-frame';

/** `minWidth` and `dashes` are in plan units. */
interface LineStyle {
  widthM: number;
  minWidth: number;
  dashes?: number[];
}

/** Null for an area. Only parcel lines are thin and solid, so that nothing else is taken for a boundary. */
const LINE_STYLES: Record<ContextLayer, LineStyle | null> = {
  waterAreas: null,
  waterways: { widthM: 2, minWidth: 0.8 },
  tracks: { widthM: 0, minWidth: 0.7, dashes: [2, 2.5] },
  serviceRoads: { widthM: 3, minWidth: 0.5 },
  minorRoads: { widthM: 5.5, minWidth: 0.8 },
  majorRoads: { widthM: 9, minWidth: 1.6 },
  railways: { widthM: 0, minWidth: 0.8, dashes: [6, 3] },
  buildings: null,
  parcelLines: { widthM: 0, minWidth: 0.55 },
};

/** Lets the imagery show through buildings, water and roads. */
const IMAGERY_OPACITY = 0.65;

/** The paint applies before the tile's transform, so its lengths are divided by `tileScale`. */
function createPaint(layer: ContextLayer, { metresPerUnit }: PlanFrame, tileScale: number): Paint {
  const color = PLAN_CONTEXT_COLORS[layer];
  const line = LINE_STYLES[layer];
  if (!line) {
    return { fill: color, fillRule: 'nonzero' };
  }
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: roundUnits(Math.max(line.widthM / metresPerUnit, line.minWidth) / tileScale),
    strokeDasharray: line.dashes?.map((length) => roundUnits(length / tileScale)).join(' '),
  };
}

/** One path for each layer of each tile. */
export function drawContext(
  tiles: readonly VisibleTile[],
  frame: PlanFrame,
  hasImagery: boolean,
): PlanElement[] {
  const transforms = tiles.map(({ tileToPlan }) => toSVG(smoothMatrix(tileToPlan, 1e6)));
  return CONTEXT_LAYERS.flatMap((layer) =>
    tiles.flatMap(({ cells, tileToPlan }, tileIndex): PlanElement[] => {
      const d = cells.map((cell) => cell.pathData[layer]).join('');
      if (d === '') {
        return [];
      }
      const paint = createPaint(layer, frame, Math.hypot(tileToPlan.a, tileToPlan.b));
      const opacity = hasImagery && layer !== 'parcelLines' ? IMAGERY_OPACITY : undefined;
      const attributes = {
        ...paint,
        fillOpacity: opacity,
        strokeOpacity: opacity,
        transform: transforms[tileIndex],
        d,
      };
      return [{ type: 'path', attributes }];
    }),
  );
}
