import type { EncodedImage } from '../raster/tile-pixels';
import { drawStreetTile } from './draw-street-tile';
import { encodeOpaqueStreets, encodeTransparentStreets } from './encode-street-tile';
import { registerLabelFonts } from './label-fonts';
import type { Label } from './label-layout';
import { createLabelFinder, getDataTile } from './place-labels';
import type { StreetSource } from './street-source';
import type { StreetDrawing } from './street-style';

/** Resolves to null for a transparent tile, and rejects with `source-unavailable`. */
export type StreetPainter = (drawing: StreetDrawing) => Promise<EncodedImage | null>;

export function createStreetPainter(
  streetSource: Pick<StreetSource, 'loadTile'>,
  assetDirectory: string,
): StreetPainter {
  const findLabels = createLabelFinder(streetSource);

  async function loadLabels({ tile, style, scale, sizePx }: StreetDrawing): Promise<Label[]> {
    if (!style.labels) {
      return [];
    }
    registerLabelFonts(assetDirectory);
    return findLabels(tile, sizePx / scale);
  }

  return async (drawing) => {
    const [streetTile, labels] = await Promise.all([
      streetSource.loadTile(getDataTile(drawing.tile)),
      loadLabels(drawing),
    ]);
    const pixels = drawStreetTile(drawing, streetTile, labels);
    const encodeStreets = drawing.style.landColor ? encodeOpaqueStreets : encodeTransparentStreets;
    return pixels && encodeStreets(pixels);
  };
}
