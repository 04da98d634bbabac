import { TIME_ZONES } from '@/domain/parcel/quota-day';
import type { ReadContextTile } from '@/domain/plan/context-tile';
import {
  createReportContext,
  type DocumentContext,
  type ReportSettings,
} from '@/domain/report/report';
import type { ShapeSources } from '@/domain/shape/load-shapes';
import { createTranslator } from '@/i18n/create-translator';

/** Dates are in the owner's time zone, or else in that of the land. */
export function createDocumentContext(
  settings: ReportSettings,
  { parcels, drawings }: ShapeSources,
  readContextTile: ReadContextTile,
): DocumentContext {
  const countryCode = parcels.at(0)?.snapshot.countryCode ?? drawings.at(0)?.grid?.countryCode;
  const timeZone = settings.timeZone ?? (countryCode && TIME_ZONES[countryCode]);
  return {
    ...createReportContext({ ...settings, timeZone }, createTranslator(settings.language)),
    readContextTile,
  };
}
