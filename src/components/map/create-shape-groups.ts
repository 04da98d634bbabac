import type { MapShape } from '@/application/map/map-view';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { MAP_COLORS } from '@/ui/tokens';
import type { MapLine, MapOutline, MapPosition, ShapeRole } from './map-features';

interface ShapeStyle {
  color: string;
  casingColor: string;
  fillColor: string;
  width: number;
}

const { casing, label, saved, savedFill, drawing, drawingFill, noFill } = MAP_COLORS;
const { selection, selectionFill, highlight, accuracyFill, invalid } = MAP_COLORS;

/** From bottom to top. */
const ROLES: readonly ShapeRole[] = [
  'saved',
  'savedDrawing',
  'selection',
  'drawing',
  'highlight',
  'invalid',
];
const ROLE_STYLES: Record<ShapeRole, ShapeStyle> = {
  saved: { color: saved, casingColor: casing, fillColor: savedFill, width: 2 },
  savedDrawing: { color: drawing, casingColor: casing, fillColor: drawingFill, width: 2 },
  selection: { color: selection, casingColor: casing, fillColor: selectionFill, width: 3 },
  drawing: { color: drawing, casingColor: casing, fillColor: drawingFill, width: 3 },
  highlight: { color: highlight, casingColor: label, fillColor: accuracyFill, width: 4 },
  invalid: { color: invalid, casingColor: label, fillColor: noFill, width: 4 },
};
const CASING_EXTRA_WIDTH = 3;
const DASH_PATTERN = [10, 8];
/** The alpha channel of a `#RRGGBBAA` colour. */
const LOT_FILL_ALPHA = '73';

function getFeatureStyle({ role, lotColor }: MapOutline | MapLine): ShapeStyle {
  if (lotColor === undefined) {
    return ROLE_STYLES[role];
  }
  return { color: lotColor, casingColor: label, fillColor: lotColor + LOT_FILL_ALPHA, width: 3 };
}

function createCasings(feature: MapOutline | MapLine, hasFills: boolean): MapShape[] {
  const { casingColor, fillColor, width } = getFeatureStyle(feature);
  const stroke = { strokeColor: casingColor, strokeWidth: width + CASING_EXTRA_WIDTH };
  if ('points' in feature) {
    const positions = feature.points.map(toLonLatPosition);
    return [{ ...stroke, kind: 'line', id: feature.id, positions }];
  }
  return feature.geometry.coordinates.map((rings, partIndex) => ({
    ...stroke,
    kind: 'polygon',
    id: `${feature.id}/${partIndex}`,
    rings,
    fillColor: hasFills ? fillColor : noFill,
  }));
}

function createStrokes(feature: MapOutline | MapLine): MapShape[] {
  const { color, width } = getFeatureStyle(feature);
  const line = { kind: 'line', strokeColor: color, strokeWidth: width } as const;
  if ('points' in feature) {
    const positions = feature.points.map(toLonLatPosition);
    const dashPattern = feature.isDashed ? DASH_PATTERN : undefined;
    return [{ ...line, id: feature.id, positions, dashPattern }];
  }
  return feature.geometry.coordinates
    .flat()
    .map((positions, ringIndex) => ({ ...line, id: `${feature.id}/${ringIndex}`, positions }));
}

/** For each role, a group of fills with their casings and then a group of coloured strokes. */
export function createShapeGroups(
  outlines: readonly MapOutline[],
  lines: readonly MapLine[],
  { hasFills }: { hasFills: boolean },
): MapShape[][] {
  const features = [...outlines, ...lines.filter(({ points }) => points.length > 1)];
  return ROLES.flatMap((role) => {
    const roleFeatures = features.filter((feature) => feature.role === role);
    return [
      roleFeatures.flatMap((feature) => createCasings(feature, hasFills)),
      roleFeatures.flatMap(createStrokes),
    ];
  });
}

export function createAccuracyCircle({ lat, lon, accuracyM }: MapPosition): MapShape {
  return {
    kind: 'circle',
    id: 'accuracy',
    center: { lat, lon },
    radiusM: accuracyM,
    strokeColor: highlight,
    strokeWidth: 1,
    fillColor: accuracyFill,
  };
}
