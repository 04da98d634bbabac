import { formatLatLon } from '../geodesy/format-coordinate';
import { getLocale } from '../language';
import type { Shape } from '../shape/shape';
import {
  summarizeInspection,
  type BoundaryInspection,
  type InspectionEntry,
} from '../navigation/boundary-inspection';
import { formatAccuracy } from '../positioning/format-uncertainty';
import type { CornerRecord } from '../project/entities';
import type { ReportBlock, ReportContext } from './report';
import { createTable, type ColumnDefinition } from './table';

/** Names the zone, because a phone formats in local time and the server in UTC. */
const RECORD_TIME_FORMAT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
} as const;

export function inspectShape(shape: Shape, records: readonly CornerRecord[]): BoundaryInspection {
  return summarizeInspection(
    shape.boundary,
    records.filter((record) => record.itemId === shape.item?.id),
  );
}

/** A corner that the outline no longer has is identified by its position. */
export function formatInspectedCorner(
  { corner, record }: InspectionEntry,
  { t }: ReportContext,
): string {
  return corner
    ? t('common.cornerNumber', { number: corner.number })
    : t('report.formerCorner', { position: formatLatLon(record.cornerPosition) });
}

function listInspectionColumns(context: ReportContext): ColumnDefinition<InspectionEntry>[] {
  const { t, formatters, language } = context;
  const timeFormat = new Intl.DateTimeFormat(getLocale(language), RECORD_TIME_FORMAT);
  return [
    {
      label: t('common.corner'),
      weight: 3,
      formatCell: (entry) => formatInspectedCorner(entry, context),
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
      weight: 4.5,
      formatCell: ({ record: { measurement } }) => (measurement ? formatLatLon(measurement) : '–'),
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
  shape: Shape,
  records: readonly CornerRecord[],
  context: ReportContext,
): ReportBlock[] {
  const { entries, foundCount, totalCount } = inspectShape(shape, records);
  if (entries.length === 0) {
    return [];
  }
  const title = context.t('report.inspection', { found: foundCount, total: totalCount });
  const notes = entries
    .filter(({ record }) => record.note.trim() !== '')
    .map((entry): ReportBlock => ({
      type: 'text',
      title: formatInspectedCorner(entry, context),
      text: entry.record.note.trim(),
    }));
  return [
    { type: 'tables', tables: [createTable(title, listInspectionColumns(context), entries)] },
    ...notes,
  ];
}
