import { formatCorner } from '../geodesy/format-coordinate';
import { groupIntoSites } from '../plan/group-sites';
import { formatAccuracy } from '../positioning/format-uncertainty';
import { getGeometryType } from '../shape/plan-shape';
import type { DrawingShape, Shape } from '../shape/shape';
import { createFigure } from './create-figures';
import { describeCoordinateSystem } from './describe-corners';
import { describeInspection } from './describe-inspection';
import type { Report, ReportBlock, ReportContext, Table } from './report';
import { createTable, joinParts } from './table';

/** A single point, or an imported point list. */
export function isPointShape(shape: Shape): shape is DrawingShape {
  return getGeometryType(shape) === 'points';
}

function createPointTable(
  { shapes }: Report,
  { t, formatters, coordDisplay }: ReportContext,
): Table {
  const rows = shapes.flatMap((shape, shapeIndex) => {
    if (!isPointShape(shape)) {
      return [];
    }
    const {
      drawing: { points, pointType, lot },
      boundary: { corners, epsgCode },
      title,
    } = shape;
    return points.map(({ name, code, accuracyM }, index) => ({
      number: points.length > 1 ? `${shapeIndex + 1}.${index + 1}` : String(shapeIndex + 1),
      name: joinParts([title, name !== title && name, lot?.name]),
      type: pointType ? t(`point.types.${pointType}`) : (code ?? '–'),
      position: formatCorner(corners[index], coordDisplay, epsgCode),
      accuracy: accuracyM === undefined ? '–' : formatAccuracy(accuracyM, formatters),
    }));
  });
  return createTable(
    t('common.pointCount', { count: rows.length }),
    [
      { label: t('report.number'), weight: 1.4, formatCell: (row) => row.number },
      { label: t('common.name'), weight: 5, formatCell: (row) => row.name },
      { label: t('point.typeLabel'), weight: 2.5, formatCell: (row) => row.type },
      { label: t('report.position'), weight: 5, formatCell: (row) => row.position },
      {
        label: t('common.accuracy'),
        weight: 2.4,
        isNumeric: true,
        formatCell: (row) => row.accuracy,
      },
    ],
    rows,
  );
}

/** The site plans already show single points. A point list needs a plan that names its points. */
function describePointPlans(
  report: Report,
  pointShapes: Shape[],
  context: ReportContext,
): ReportBlock[] {
  const subjects = pointShapes.filter(
    ({ boundary }) => report.shapes.length === 1 || boundary.corners.length > 1,
  );
  return groupIntoSites(subjects).map((site) => ({
    type: 'plan',
    figure: createFigure(report, site, context),
  }));
}

/** Every point of the report in one table, followed by their notes and inspections. */
export function describePoints(report: Report, context: ReportContext): ReportBlock[] {
  const pointShapes = report.shapes.filter(isPointShape);
  if (pointShapes.length === 0) {
    return [];
  }
  const systemNotes = new Set(
    pointShapes.flatMap((shape) => describeCoordinateSystem(shape, context)),
  );
  const details = pointShapes.flatMap((shape): ReportBlock[] => {
    const note = shape.drawing.note?.trim() ?? '';
    const inspection = describeInspection(report, shape, context);
    const title = joinParts([String(report.shapes.indexOf(shape) + 1), shape.title]);
    return note === '' && inspection.length === 0
      ? []
      : [{ type: 'text', title, text: note }, ...inspection];
  });
  return [
    {
      type: 'tables',
      tables: [createPointTable(report, context)],
      footnote: [...systemNotes].join(' '),
    },
    ...describePointPlans(report, pointShapes, context),
    ...details,
  ];
}
