import type { SavedShapes } from '@/application/map/load-saved-shapes';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { closeRing, toLonLatPosition } from '@/domain/geometry/positions';
import type { Drawing } from '@/domain/project/entities';
import { getLotColor } from '@/domain/project/lots';
import type { Shape } from '@/domain/shape/shape';
import type { MapLine, MapOutline, ShapeRole } from './map-features';

export interface ShapeFeatures {
  outlines: MapOutline[];
  lines: MapLine[];
}

type DrawnPath = Pick<Drawing, 'id' | 'points' | 'closed'> &
  Partial<Pick<Drawing, 'holes' | 'connected' | 'lot'>>;

export function mergeFeatures(featureSets: readonly Partial<ShapeFeatures>[]): ShapeFeatures {
  return {
    outlines: featureSets.flatMap(({ outlines = [] }) => outlines),
    lines: featureSets.flatMap(({ lines = [] }) => lines),
  };
}

/** The outline of a closed drawing. */
export function getDrawingGeometry({ points, holes = [] }: DrawnPath): MultiPolygon {
  const rings = [points, ...holes].map((ring) => closeRing(ring.map(toLonLatPosition)));
  return { type: 'MultiPolygon', coordinates: [rings] };
}

/** A point list has no outline or line; only its markers show it. */
export function createDrawingFeatures(
  drawing: DrawnPath,
  role: ShapeRole = 'drawing',
): ShapeFeatures {
  const { id, points, closed, connected = true, lot } = drawing;
  const feature = { id, role, lotColor: lot && getLotColor(lot) };
  if (!closed) {
    return { outlines: [], lines: connected ? [{ ...feature, points }] : [] };
  }
  return { outlines: [{ ...feature, geometry: getDrawingGeometry(drawing) }], lines: [] };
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

export function createSavedFeatures({
  parcels,
  drawings,
}: Pick<SavedShapes, 'parcels' | 'drawings'>): ShapeFeatures {
  const outlines = parcels.map(({ id, snapshot, lot }): MapOutline => ({
    id,
    geometry: snapshot.geometry,
    role: 'saved',
    lotColor: lot && getLotColor(lot),
  }));
  const drawingFeatures = drawings.map((drawing) => createDrawingFeatures(drawing, 'savedDrawing'));
  return mergeFeatures([{ outlines }, ...drawingFeatures]);
}
