import { formatDecimal } from '../geodesy/format-coordinate';
import { getAxisValue } from '../geodesy/grid-axes';
import type { BoundaryRing, Corner } from '../geometry/boundary';
import { listRingMajorSides, type MajorSide } from '../geometry/major-sides';
import { normalizeAngleDeg } from '../geometry/planar';
import { listRingTitles } from '../shape/ring-titles';
import type { Shape } from '../shape/shape';
import { formatAccuracy } from '../positioning/format-uncertainty';
import { roundDecimal } from '../round-decimal';
import type { ReportBlock, ReportContext, Table, TableRow } from './report';
import { createTable, joinParts, type ColumnDefinition } from './table';

type ListedSide = Omit<MajorSide, 'sides'>;

/** A shape with more corners lists only the major ones, unless all are requested. */
export const MAX_LISTED_CORNER_COUNT = 60;
/** About 1 mm. */
const DEGREE_DECIMAL_COUNT = 8;

function listCoordinateColumns(
  { grid }: Shape,
  { t, coordDisplay }: ReportContext,
): ColumnDefinition<Corner>[] {
  const layout = { weight: 3, isNumeric: true };
  if (grid && coordDisplay === 'national') {
    return grid.axes.map((axis) => ({
      ...layout,
      label: t(`gridAxes.${axis.direction}`, { name: axis.name }),
      formatCell: ({ gridPoint }) =>
        gridPoint ? formatDecimal(getAxisValue(gridPoint, axis), 2) : '',
    }));
  }
  return (['lat', 'lon'] as const).map((coordinate) => ({
    ...layout,
    label: t(coordinate === 'lat' ? 'common.latitude' : 'common.longitude'),
    formatCell: (corner) => formatDecimal(corner[coordinate], DEGREE_DECIMAL_COUNT),
  }));
}

function listAccuracyColumns(
  { drawing }: Shape,
  { t, formatters }: ReportContext,
): ColumnDefinition<Corner>[] {
  if (!drawing?.points.some((point) => point.accuracyM !== undefined)) {
    return [];
  }
  const formatCell = ({ number }: Corner): string => {
    const accuracyM = drawing.points.at(number - 1)?.accuracyM;
    return accuracyM === undefined ? '' : formatAccuracy(accuracyM, formatters);
  };
  return [{ label: t('common.accuracy'), weight: 2.6, isNumeric: true, formatCell }];
}

function listCornerColumns(shape: Shape, context: ReportContext): ColumnDefinition<Corner>[] {
  return [
    {
      label: context.t('report.number'),
      weight: 2,
      formatCell: ({ number, name }) =>
        name && name !== String(number) ? `${number} · ${name}` : String(number),
    },
    ...listCoordinateColumns(shape, context),
    ...listAccuracyColumns(shape, context),
  ];
}

function listSideColumns({ t, formatters }: ReportContext): ColumnDefinition<ListedSide>[] {
  return [
    {
      label: t('common.corners'),
      weight: 3,
      formatCell: ({ from, to }) => `${from.number}–${to.number}`,
    },
    {
      label: t('common.length'),
      weight: 3,
      isNumeric: true,
      formatCell: ({ lengthM }) => formatters.formatLength(lengthM),
    },
    {
      label: t('common.bearing'),
      weight: 3,
      isNumeric: true,
      formatCell: ({ bearingDeg }) =>
        bearingDeg === null
          ? '–'
          : `${formatters.formatNumber(normalizeAngleDeg(roundDecimal(bearingDeg, 1)), 1)}°`,
    },
  ];
}

export function describeCoordinateSystem(
  { grid }: Shape,
  { t, formatters }: ReportContext,
): string[] {
  if (!grid) {
    return [t('report.geodesicNote')];
  }
  const gridNote = t('report.gridNote', { grid: grid.name, epsgCode: grid.epsgCode });
  if (grid.conversionAccuracyM === undefined) {
    return [gridNote];
  }
  const distance = formatters.formatLength(grid.conversionAccuracyM, 1);
  return [gridNote, t('report.conversionNote', { distance })];
}

/** Each hole and further part has a heading. */
function createRingTable<Item>(
  title: string,
  columns: ColumnDefinition<Item>[],
  ringTitles: (string | null)[],
  itemsByRing: Item[][],
): Table {
  const rows = ringTitles.flatMap((ringTitle, index): TableRow[] => {
    const itemRows = createTable(title, columns, itemsByRing[index]).rows;
    return ringTitle ? [{ kind: 'heading', cells: [ringTitle] }, ...itemRows] : itemRows;
  });
  return { title, hasColumnLabels: true, columns, rows };
}

export function hasLongCornerTable({ boundary }: Shape): boolean {
  return boundary.corners.length > MAX_LISTED_CORNER_COUNT;
}

/** A smooth ring has no major corner, so its one major side starts at its first corner. */
function listMajorCorners({ corners }: BoundaryRing): Corner[] {
  const majorCorners = corners.filter((corner) => corner.isMajor);
  return majorCorners.length > 0 ? majorCorners : corners.slice(0, 1);
}

/** Precedes a table of individual sides in which some major side is divided. */
function describeMajorSides({ boundary }: Shape, context: ReportContext): ReportBlock[] {
  if (boundary.corners.every((corner) => corner.isMajor) || boundary.sides.length === 0) {
    return [];
  }
  const ringTitles = listRingTitles(boundary, context.t);
  const majorSides = boundary.rings.map(listRingMajorSides);
  const title = joinParts([context.t('common.sides'), context.t('shape.mainCorners')]);
  const table = createRingTable(title, listSideColumns(context), ringTitles, majorSides);
  return [{ type: 'tables', tables: [table] }];
}

export function describeCorners(
  shape: Shape,
  context: ReportContext,
  listsAllCorners = false,
): ReportBlock[] {
  const { t } = context;
  const { boundary } = shape;
  const isAbridged = !listsAllCorners && hasLongCornerTable(shape);
  const isNational = shape.grid !== null && context.coordDisplay === 'national';
  const ringTitles = listRingTitles(boundary, t);
  const corners = boundary.rings.map((ring) =>
    isAbridged ? listMajorCorners(ring) : ring.corners,
  );
  const sides = boundary.rings.map((ring) => (isAbridged ? listRingMajorSides(ring) : ring.sides));
  const counts = { mainCount: corners.flat().length, totalCount: boundary.corners.length };
  const notes = [
    ...(isAbridged ? [t('report.mainCornersNote', counts)] : []),
    ...describeCoordinateSystem(shape, context),
  ];
  const tables = [
    createRingTable(
      isNational ? t('common.corners') : t('report.cornersInWgs84'),
      listCornerColumns(shape, context),
      ringTitles,
      corners,
    ),
    createRingTable(t('common.sides'), listSideColumns(context), ringTitles, sides),
  ];
  return [
    ...(isAbridged ? [] : describeMajorSides(shape, context)),
    { type: 'tables', tables, footnote: notes.join(' ') },
  ];
}
