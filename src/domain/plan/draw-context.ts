import { smoothMatrix, toSVG } from 'transformation-matrix';
import { CONTEXT_LAYERS, type ContextLayer } from './context-tile';
import type { VisibleTile } from './load-plan-context';
import { roundUnits } from './path-data';
import type { Paint, PlanElement } from './plan';
import type { PlanFrame } from './plan-frame';

interface LayerStyle {
  color: string;
  /** Absent for an area. `minWidth` and `dashes` are in plan units. */
  line?: { widthM: number; minWidth: number; dashes?: number[] };
}

/** Only parcel lines are thin, solid and grey, so that nothing else is taken for a boundary. */
export const CONTEXT_STYLES: Record<ContextLayer, LayerStyle> = {
  waterAreas: { color: '#C9E2F5' },
  waterways: { color: '#A9CFEE', line: { widthM: 2, minWidth: 0.8 } },
  tracks: { color: '#CDBB94', line: { widthM: 0, minWidth: 0.7, dashes: [2, 2.5] } },
  serviceRoads: { color: '#F4EDD9', line: { widthM: 3, minWidth: 0.5 } },
  minorRoads: { color: '#F0E5C6', line: { widthM: 5.5, minWidth: 1 } },
  majorRoads: { color: '#F3D596', line: { widthM: 9, minWidth: 1.6 } },
  railways: { color: '#A9A4B8', line: { widthM: 0, minWidth: 0.8, dashes: [6, 3] } },
  buildings: { color: '#DDD8D3' },
  parcelLines: { color: '#777777', line: { widthM: 0, minWidth: 0.45 } },
};

/** Lets the imagery show through buildings, water and roads. */
const IMAGERY_OPACITY = 0.65;

/** The paint applies before the tile's transform, so its lengths are divided by `tileScale`. */
function createPaint(
  { color, line }: LayerStyle,
  { metresPerUnit }: PlanFrame,
  tileScale: number,
): Paint {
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
      const paint = createPaint(
        CONTEXT_STYLES[layer],
        frame,
        Math.hypot(tileToPlan.a, tileToPlan.b),
      );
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
