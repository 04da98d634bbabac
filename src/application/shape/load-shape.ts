import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import {
  createDrawingShape,
  createParcelShape,
  type Shape,
  type ShapeReference,
} from '@/domain/shape/shape';
import type { ParcelReference } from '@/domain/parcel/parcel';
import type { Services } from '../services';
import { findAccountParcel } from '../parcel/open-parcel';

async function loadItemShape(services: Services, itemId: string): Promise<Shape | null> {
  const savedParcel = await services.savedParcels.getParcel(itemId);
  if (savedParcel) {
    return createParcelShape(savedParcel.snapshot, savedParcel);
  }
  const drawing = await services.drawings.getDrawing(itemId);
  if (!drawing) {
    return null;
  }
  const converter = await loadDrawingConverter(drawing, services.readGridFile);
  return createDrawingShape(drawing, converter, services.i18n.t('shape.untitledDrawing'));
}

async function loadParcelShape(
  services: Services,
  reference: ParcelReference,
): Promise<Shape | null> {
  const accountParcel = await findAccountParcel(services, reference);
  const parcel = accountParcel?.parcel ?? (await services.viewedParcels.findOpenParcel(reference));
  return parcel && createParcelShape(parcel, accountParcel?.item ?? null);
}

/** Reads local data only. Resolves to null when the shape is not on this device. */
export function loadShape(services: Services, reference: ShapeReference): Promise<Shape | null> {
  return 'itemId' in reference
    ? loadItemShape(services, reference.itemId)
    : loadParcelShape(services, reference);
}
