import { deduplicateBy } from '../collections';
import { formatCorner } from '../geodesy/format-coordinate';
import { convertWithinGrid } from '../geodesy/grid-converter';
import type { LatLon } from '../geometry/geometry-types';
import { getLocale } from '../language';
import type { Shape } from '../shape/shape';
import {
  findRecordedCorner,
  summarizeInspection,
  type BoundaryInspection,
  type InspectionEntry,
} from '../navigation/boundary-inspection';
import { describeCorner } from '../navigation/describe-corner';
import { formatAccuracy } from '../positioning/format-uncertainty';
import { cornerRecordSchema, type CornerRecord } from '../project/entities';
import type { Report, ReportBlock, ReportContext } from './report';
import { createTable, joinParts, type ColumnDefinition } from './table';

type FormatPosition = (point: LatLon) => string;

/** Names the zone, which may not be the reader's. */
const RECORD_TIME_FORMAT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
} as const;

function createPositionFormatter(
  { converters }: Report,
  { grid, boundary }: Shape,
  { coordDisplay }: ReportContext,
): FormatPosition {
  const converter = converters.get(grid);
  return (point) => {
    const gridPoint = converter ? convertWithinGrid(() => converter.convertToGrid(point)) : null;
    return formatCorner({ ...point, gridPoint }, coordDisplay, boundary.epsgCode);
  };
}

/** A corner that the outline no longer has is identified by its position. */
function formatInspectedCorner(
  { corner, record }: InspectionEntry,
  formatPosition: FormatPosition,
  { t }: ReportContext,
): string {
  return corner
    ? describeCorner(corner, t)
    : t('report.formerCorner', { position: formatPosition(record.cornerPosition) });
}

function listShapeRecords({ cornerRecords }: Report, { item }: Shape): CornerRecord[] {
  return cornerRecords.filter((record) => record.itemId === item?.id);
}

/** Every record of a shape, including earlier visits, with the name of its corner. */
export function listVisits(
  report: Report,
  shape: Shape,
  context: ReportContext,
): { record: CornerRecord; cornerName: string }[] {
  const formatPosition = createPositionFormatter(report, shape, context);
  return listShapeRecords(report, shape).map((record) => {
    const entry = { record, corner: findRecordedCorner(shape.boundary.corners, record) };
    return { record, cornerName: formatInspectedCorner(entry, formatPosition, context) };
  });
}

/** Every corner is in exactly one count, so they add up to the number of corners. */
function formatFindingCounts(
  { recordsByCorner }: BoundaryInspection,
  { boundary }: Shape,
  { t, formatters }: ReportContext,
): string {
  const records = [...recordsByCorner.values()];
  const statusCounts = cornerRecordSchema.shape.status.options.flatMap((status) => {
    const count = records.filter((record) => record.status === status).length;
    const isAlwaysShown = status === 'found' || status === 'not-found';
    return count > 0 || isAlwaysShown ? [{ label: t(`cornerRecord.status.${status}`), count }] : [];
  });
  const counts = [
    ...statusCounts,
    { label: t('report.notVisited'), count: boundary.corners.length - records.length },
  ];
  return joinParts(counts.map(({ label, count }) => `${label}: ${formatters.formatNumber(count)}`));
}

function listInspectionColumns(
  formatPosition: FormatPosition,
  context: ReportContext,
): ColumnDefinition<InspectionEntry>[] {
  const { t, formatters, language, timeZone } = context;
  const timeFormat = new Intl.DateTimeFormat(getLocale(language), {
    ...RECORD_TIME_FORMAT,
    timeZone,
  });
  return [
    {
      label: t('common.corner'),
      weight: 3,
      formatCell: (entry) => formatInspectedCorner(entry, formatPosition, context),
    },
    {
      label: t('report.result'),
      weight: 3,
      formatCell: ({ record }) => t(`cornerRecord.status.${record.status}`),
    },
    {
      label: t('cornerRecord.markerLabel'),
      weight: 3,
      formatCell: ({ record: { markerType } }) =>
        markerType ? t(`cornerRecord.marker.${markerType}`) : '–',
    },
    {
      label: t('report.measuredPosition'),
      weight: 6,
      formatCell: ({ record: { measurement } }) =>
        measurement ? formatPosition(measurement) : '–',
    },
    {
      label: t('cornerRecord.offset'),
      weight: 4,
      formatCell: ({ record: { measurement } }) =>
        measurement
          ? `${formatters.formatLength(measurement.offsetM)} (${formatAccuracy(measurement.accuracyM, formatters)})`
          : '–',
    },
    {
      label: t('report.date'),
      weight: 5.5,
      formatCell: ({ record }) => timeFormat.format(record.recordedAt),
    },
  ];
}

/** The boundary inspection table of a shape, followed by the notes taken at its corners. */
export function describeInspection(
  report: Report,
  shape: Shape,
  context: ReportContext,
): ReportBlock[] {
  const { t, formatters } = context;
  const records = listShapeRecords(report, shape);
  if (records.length === 0) {
    return [];
  }
  const inspection = summarizeInspection(shape.boundary, records);
  const title = joinParts([
    t('report.inspectionTitle'),
    formatFindingCounts(inspection, shape, context),
  ]);
  const columns = listInspectionColumns(createPositionFormatter(report, shape, context), context);
  // A later visit starts with the note of the previous one, which is printed once.
  const visits = listVisits(report, shape, context);
  const notes = deduplicateBy(visits, ({ cornerName, record }) => `${cornerName}\n${record.note}`)
    .filter(({ record }) => record.note.trim() !== '')
    .map(({ record, cornerName }): ReportBlock => ({
      type: 'text',
      title: joinParts([cornerName, formatters.formatDate(record.recordedAt)]),
      text: record.note.trim(),
    }));
  return [{ type: 'tables', tables: [createTable(title, columns, inspection.entries)] }, ...notes];
}
