import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import type { ParcelReference } from '@/domain/parcel/parcel';
import {
  createDrawingShape,
  createLookedUpShape,
  createParcelShape,
  type Shape,
  type ShapeReference,
} from '@/domain/shape/shape';
import { findAccountParcel, type LocalParcelSources } from '../parcel/open-parcel';
import type { Services } from '../services';

export type ShapeSources = LocalParcelSources &
  Pick<Services, 'drawings' | 'readGridFile' | 'i18n'>;

async function loadItemShape(sources: ShapeSources, itemId: string): Promise<Shape | null> {
  const savedParcel = await sources.savedParcels.getParcel(itemId);
  if (savedParcel) {
    return createParcelShape(savedParcel.snapshot, savedParcel);
  }
  const drawing = await sources.drawings.getDrawing(itemId);
  if (!drawing) {
    return null;
  }
  const converter = await loadDrawingConverter(drawing, sources.readGridFile);
  return createDrawingShape(drawing, converter, sources.i18n.t('shape.untitledDrawing'));
}

async function loadParcelShape(
  sources: LocalParcelSources,
  reference: ParcelReference,
): Promise<Shape | null> {
  const accountParcel = await findAccountParcel(sources, reference);
  const parcel = accountParcel?.parcel ?? (await sources.viewedParcels.findOpenParcel(reference));
  return parcel && createLookedUpShape(parcel, accountParcel?.item ?? null);
}

/** Reads local data only. Resolves to null when the shape is not on this device. */
export function loadShape(sources: ShapeSources, reference: ShapeReference): Promise<Shape | null> {
  return 'itemId' in reference
    ? loadItemShape(sources, reference.itemId)
    : loadParcelShape(sources, reference);
}
