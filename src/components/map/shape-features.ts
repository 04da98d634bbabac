import { closeRing, toLonLatPosition } from '@/domain/geometry/positions';
import type { Shape } from '@/domain/shape/shape';
import type { SavedShapes } from '@/application/map/load-saved-shapes';
import type { Drawing } from '@/domain/project/entities';
import type { MapLine, MapOutline } from './map-features';

export interface ShapeFeatures {
  outlines: MapOutline[];
  lines: MapLine[];
}

type DrawnPath = Pick<Drawing, 'id' | 'points' | 'closed'> &
  Partial<Pick<Drawing, 'holes' | 'connected'>>;

export function mergeFeatures(featureSets: readonly Partial<ShapeFeatures>[]): ShapeFeatures {
  return {
    outlines: featureSets.flatMap(({ outlines = [] }) => outlines),
    lines: featureSets.flatMap(({ lines = [] }) => lines),
  };
}

/** A point list has no outline or line; only its markers show it. */
export function createDrawingFeatures(drawing: DrawnPath): ShapeFeatures {
  const { id, points, closed, holes = [], connected = true } = drawing;
  if (!closed) {
    return { outlines: [], lines: connected ? [{ id, points, role: 'drawing' }] : [] };
  }
  const rings = [points, ...holes].map((ring) => closeRing(ring.map(toLonLatPosition)));
  return {
    outlines: [{ id, geometry: { type: 'MultiPolygon', coordinates: [rings] }, role: 'drawing' }],
    lines: [],
  };
}

/** The `outlines` and `lines` of `MapCanvas` for the open parcel or drawing. */
export function createShapeFeatures({ parcel, drawing }: Shape): ShapeFeatures {
  if (drawing) {
    return createDrawingFeatures(drawing);
  }
  return {
    outlines: [{ id: parcel.inspireId, geometry: parcel.geometry, role: 'selection' }],
    lines: [],
  };
}

export function createSavedFeatures({ parcels, drawings }: SavedShapes): ShapeFeatures {
  const outlines = parcels.map(({ id, snapshot }): MapOutline => ({
    id,
    geometry: snapshot.geometry,
    role: 'saved',
  }));
  return mergeFeatures([{ outlines }, ...drawings.map(createDrawingFeatures)]);
}
