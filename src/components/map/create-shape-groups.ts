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

type GetStyle = (feature: MapOutline | MapLine) => ShapeStyle;

const { casing, label, saved, savedFill, drawing, drawingFill, noFill } = MAP_COLORS;
const { selection, selectionFill, highlight, accuracyFill, invalid } = MAP_COLORS;

/** From bottom to top. */
const ROLES: readonly ShapeRole[] = ['saved', 'selection', 'drawing', 'highlight', 'invalid'];
const ROLE_STYLES: Record<ShapeRole, ShapeStyle> = {
  saved: { color: saved, casingColor: casing, fillColor: savedFill, width: 2 },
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

function getCasingStroke({
  casingColor,
  width,
}: ShapeStyle): Pick<MapShape, 'strokeColor' | 'strokeWidth'> {
  return { strokeColor: casingColor, strokeWidth: width + CASING_EXTRA_WIDTH };
}

function getStroke({ color, width }: ShapeStyle): Pick<MapShape, 'strokeColor' | 'strokeWidth'> {
  return { strokeColor: color, strokeWidth: width };
}

function createCasings(outlines: MapOutline[], lines: MapLine[], getStyle: GetStyle): MapShape[] {
  return [
    ...outlines.flatMap((outline) =>
      outline.geometry.coordinates.map((rings, partIndex): MapShape => ({
        ...getCasingStroke(getStyle(outline)),
        kind: 'polygon',
        id: `${outline.id}/${partIndex}`,
        rings,
        fillColor: getStyle(outline).fillColor,
      })),
    ),
    ...lines.map((line): MapShape => ({
      ...getCasingStroke(getStyle(line)),
      kind: 'line',
      id: line.id,
      positions: line.points.map(toLonLatPosition),
    })),
  ];
}

function createStrokes(outlines: MapOutline[], lines: MapLine[], getStyle: GetStyle): MapShape[] {
  return [
    ...outlines.flatMap((outline) =>
      outline.geometry.coordinates.flat().map((ring, ringIndex): MapShape => ({
        ...getStroke(getStyle(outline)),
        kind: 'line',
        id: `${outline.id}/${ringIndex}`,
        positions: ring,
      })),
    ),
    ...lines.map((line): MapShape => ({
      ...getStroke(getStyle(line)),
      kind: 'line',
      id: line.id,
      positions: line.points.map(toLonLatPosition),
      dashPattern: line.isDashed ? DASH_PATTERN : undefined,
    })),
  ];
}

/** For each role, a group of fills with their casings and then a group of coloured strokes. */
export function createShapeGroups(
  outlines: readonly MapOutline[],
  lines: readonly MapLine[],
  { hasFills }: { hasFills: boolean },
): MapShape[][] {
  const getStyle: GetStyle = (feature) =>
    hasFills ? getFeatureStyle(feature) : { ...getFeatureStyle(feature), fillColor: noFill };
  return ROLES.flatMap((role) => {
    const roleOutlines = outlines.filter((outline) => outline.role === role);
    const roleLines = lines.filter((line) => line.role === role && line.points.length > 1);
    return [
      createCasings(roleOutlines, roleLines, getStyle),
      createStrokes(roleOutlines, roleLines, getStyle),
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
