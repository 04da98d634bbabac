import type { MapShape } from '@/application/map/map-view';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { LIGHT_COLORS, MAP_COLORS } from '@/ui/tokens';
import type { MapLine, MapOutline, MapPosition, ShapeRole } from './map-features';

interface ShapeStyle {
  role: ShapeRole;
  color: string;
  casingColor: string;
  fillColor: string;
  width: number;
}

const { casing, label, saved, savedFill, drawing, drawingFill } = MAP_COLORS;
const { selection, selectionFill, highlight, accuracyFill } = MAP_COLORS;

/** From bottom to top. */
const SHAPE_STYLES: readonly ShapeStyle[] = [
  { role: 'saved', color: saved, casingColor: casing, fillColor: savedFill, width: 2 },
  { role: 'selection', color: selection, casingColor: casing, fillColor: selectionFill, width: 3 },
  { role: 'drawing', color: drawing, casingColor: casing, fillColor: drawingFill, width: 3 },
  { role: 'highlight', color: highlight, casingColor: label, fillColor: accuracyFill, width: 4 },
  {
    role: 'invalid',
    color: LIGHT_COLORS.danger,
    casingColor: label,
    fillColor: savedFill,
    width: 4,
  },
];
const CASING_EXTRA_WIDTH = 3;
const DASH_PATTERN = [10, 8];

function createCasings(outlines: MapOutline[], lines: MapLine[], style: ShapeStyle): MapShape[] {
  const stroke = { strokeColor: style.casingColor, strokeWidth: style.width + CASING_EXTRA_WIDTH };
  return [
    ...outlines.flatMap(({ id, geometry }) =>
      geometry.coordinates.map((rings, partIndex): MapShape => ({
        ...stroke,
        kind: 'polygon',
        id: `${id}/${partIndex}`,
        rings,
        fillColor: style.fillColor,
      })),
    ),
    ...lines.map((line): MapShape => ({
      ...stroke,
      kind: 'line',
      id: line.id,
      positions: line.points.map(toLonLatPosition),
    })),
  ];
}

function createStrokes(outlines: MapOutline[], lines: MapLine[], style: ShapeStyle): MapShape[] {
  const stroke = { strokeColor: style.color, strokeWidth: style.width };
  return [
    ...outlines.flatMap(({ id, geometry }) =>
      geometry.coordinates.flat().map((ring, ringIndex): MapShape => ({
        ...stroke,
        kind: 'line',
        id: `${id}/${ringIndex}`,
        positions: ring,
      })),
    ),
    ...lines.map((line): MapShape => ({
      ...stroke,
      kind: 'line',
      id: line.id,
      positions: line.points.map(toLonLatPosition),
      dashPattern: line.isDashed ? DASH_PATTERN : undefined,
    })),
  ];
}

/** For each role, a group of fills with their casings and then a group of coloured strokes. */
export function createShapeGroups(
  outlines: readonly MapOutline[] = [],
  lines: readonly MapLine[] = [],
): MapShape[][] {
  return SHAPE_STYLES.flatMap((style) => {
    const roleOutlines = outlines.filter(({ role }) => role === style.role);
    const roleLines = lines.filter(({ role, points }) => role === style.role && points.length > 1);
    return [
      createCasings(roleOutlines, roleLines, style),
      createStrokes(roleOutlines, roleLines, style),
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
