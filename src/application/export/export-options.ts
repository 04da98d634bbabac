import type { ExportFormat } from '@/domain/export/export-format';
import { getParcelKey } from '@/domain/parcel/parcel';
import type { CoordinateSystem } from '@/domain/preferences';
import { omitNotes } from '@/domain/report/report-notes';
import type { ExportSubject } from './export-subject';

export interface ExportOptions {
  format: ExportFormat;
  excludedParcelKeys: string[];
  excludedDrawingIds: string[];
  coordinateSystem: CoordinateSystem;
  hasDecimalComma: boolean;
  includesNotes: boolean;
  includesPhotos: boolean;
}

export function createDefaultExportOptions(coordinateSystem: CoordinateSystem): ExportOptions {
  return {
    format: 'pdf',
    excludedParcelKeys: [],
    excludedDrawingIds: [],
    coordinateSystem,
    hasDecimalComma: false,
    includesNotes: true,
    includesPhotos: true,
  };
}

/** The part of `subject` that `options` selects. */
export function selectItems(subject: ExportSubject, options: ExportOptions): ExportSubject {
  const excludedKeys = new Set([...options.excludedParcelKeys, ...options.excludedDrawingIds]);
  return {
    ...(options.includesNotes ? subject : omitNotes(subject)),
    parcels: subject.parcels.filter(({ snapshot }) => !excludedKeys.has(getParcelKey(snapshot))),
    drawings: subject.drawings.filter(({ id }) => !excludedKeys.has(id)),
    photos: options.includesPhotos ? subject.photos : [],
  };
}
