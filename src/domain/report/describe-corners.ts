import { DEGREE_DECIMAL_COUNT } from '../export/file-encoder';
import { formatDecimal } from '../geodesy/format-coordinate';
import { getAxisValue } from '../geodesy/grid-axes';
import type { Corner, Side } from '../geometry/boundary';
import type { Shape } from '../shape/shape';
import { formatAccuracy } from '../positioning/format-uncertainty';
import { roundDecimal } from '../round-decimal';
import type { ReportBlock, ReportContext } from './report';
import { createTable, type ColumnDefinition } from './table';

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

function listSideColumns({ t, formatters }: ReportContext): ColumnDefinition<Side>[] {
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
        `${formatters.formatNumber(roundDecimal(bearingDeg, 1) % 360, 1)}°`,
    },
  ];
}

function describeCoordinateSystem({ grid }: Shape, { t, formatters }: ReportContext): string[] {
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

/** Lists every corner and side, including those whose labels the plan omits. */
export function describeCorners(shape: Shape, context: ReportContext): ReportBlock[] {
  const { t } = context;
  const { corners, sides } = shape.boundary;
  const isNational = shape.grid !== null && context.coordDisplay === 'national';
  const cornerTitle = isNational ? t('common.corners') : t('report.cornersInWgs84');
  const tables = [
    createTable(cornerTitle, listCornerColumns(shape, context), corners),
    createTable(t('common.sides'), listSideColumns(context), sides),
  ];
  return [
    {
      type: 'tables',
      tables: tables.filter((table) => table.rows.length > 0),
      footnote: describeCoordinateSystem(shape, context).join(' '),
    },
  ];
}
