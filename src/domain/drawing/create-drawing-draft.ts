import type { ReadGridFile } from '../geodesy/grid-converter';
import type { Drawing, ItemDraft } from '../project/entities';
import { loadDrawingConverter } from './load-drawing-converter';
import { isDrawingClosed, measureDrawing, type DrawingGeometry } from './measure-drawing';

/** Omit `grid` to select it from the first point. */
export type DrawingInput = DrawingGeometry &
  Pick<Drawing, 'kind' | 'name'> &
  Partial<Pick<Drawing, 'grid'>>;

/** Completes a drawing for saving: selects its grid and computes its area. */
export async function createDrawingDraft(
  input: DrawingInput,
  readGridFile: ReadGridFile,
): Promise<ItemDraft<Drawing>> {
  const { kind, name, points, holes = [], connected = true } = input;
  const converter = await loadDrawingConverter(input, readGridFile);
  const { areaM2, boundary } = measureDrawing(input, converter);
  const grid =
    converter && boundary.epsgCode !== null
      ? { countryCode: converter.grid.countryCode, epsgCode: boundary.epsgCode }
      : null;
  return { kind, name, points, holes, closed: isDrawingClosed(input), connected, areaM2, grid };
}
