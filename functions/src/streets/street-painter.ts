import { clamp } from '@/domain/clamp';
import { getAncestorTile } from '../raster/tile-math';
import type { Pixels } from '../raster/tile-pixels';
import { drawStreetTile, type StreetDrawing } from './draw-street-tile';
import { registerLabelFonts } from './label-fonts';
import { createLabelFinder, type Label } from './place-labels';
import { MAX_STREET_DATA_ZOOM, type StreetSource } from './street-source';

/** Rejects with `source-unavailable`. */
export type StreetPainter = (drawing: StreetDrawing) => Promise<Pixels>;

export function createStreetPainter(
  streetSource: Pick<StreetSource, 'loadTile'>,
  assetDirectory: string,
): StreetPainter {
  const findLabels = createLabelFinder(streetSource);

  async function loadLabels(
    { tile, style, scale, sizePx }: StreetDrawing,
    dataZoom: number,
  ): Promise<Label[]> {
    if (!style.labels) {
      return [];
    }
    registerLabelFonts(assetDirectory);
    return findLabels(tile, dataZoom, sizePx / scale);
  }

  return async (drawing) => {
    // A data tile has the detail for 512 points, which is the width of two map tiles.
    const dataZoom = clamp(drawing.tile.z - 1, 0, MAX_STREET_DATA_ZOOM);
    const [streetTile, labels] = await Promise.all([
      streetSource.loadTile(getAncestorTile(drawing.tile, dataZoom)),
      loadLabels(drawing, dataZoom),
    ]);
    return drawStreetTile(drawing, streetTile, labels);
  };
}
