import type { TFunction } from 'i18next';
import type { Formatters } from '@/domain/format/formatters';
import { formatLatLon } from '@/domain/geodesy/format-coordinate';
import type { CornerRecord } from '@/domain/project/entities';

/** Plain text that keeps its meaning without the record's parcel or drawing. */
export function describeCornerRecord(
  t: TFunction,
  { formatDateTime, formatLength }: Formatters,
  { cornerNumber, cornerPosition, recordedAt, status, markerType, measurement, note }: CornerRecord,
): string {
  const lines = [
    `${t('common.cornerNumber', { number: cornerNumber })}: ${formatLatLon(cornerPosition)}`,
    `${formatDateTime(recordedAt)}: ${t(`cornerRecord.status.${status}`)}`,
    markerType && `${t('cornerRecord.markerLabel')}: ${t(`cornerRecord.marker.${markerType}`)}`,
    measurement &&
      `${t('cornerRecord.offset')}: ${formatLength(measurement.offsetM)} ±${formatLength(measurement.accuracyM)} (${formatLatLon(measurement)})`,
    note,
  ];
  return lines.filter(Boolean).join('\n');
}
