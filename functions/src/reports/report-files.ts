import { attachCornerFindings } from '@/domain/export/corner-findings';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { encodeFile } from '@/domain/export/file-encoder';
import { createFileName } from '@/domain/export/file-name';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { Report, ReportSettings } from '@/domain/report/report';

/** The attachments of an email, and the downloads of a link page. */
export const REPORT_FILE_FORMATS = ['csv', 'kml'] as const;
export type ReportFileFormat = (typeof REPORT_FILE_FORMATS)[number];

export async function createReportFile(
  format: ReportFileFormat,
  { title, shapes, cornerRecords }: Report,
  { coordDisplay }: ReportSettings,
  readGridFile: ReadGridFile,
): Promise<{ filename: string; contentType: string; content: string }> {
  const coordinateSystem = shapes.every((shape) => shape.grid) ? coordDisplay : 'wgs84';
  const encoder =
    format === 'csv'
      ? createCsvEncoder({ coordinateSystem, hasDecimalComma: false })
      : createKmlEncoder(title);
  return {
    filename: createFileName(title, format),
    contentType: EXPORT_FORMATS[format].mime,
    content: encodeFile(encoder, await attachCornerFindings(shapes, cornerRecords, readGridFile)),
  };
}
