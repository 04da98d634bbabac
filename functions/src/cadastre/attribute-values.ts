import { z } from 'zod';
import { roundDecimal } from '../../../src/domain/round-decimal';

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;
const isoDateSchema = z.iso.date();

/** Sources send 0, or text such as `UNPOPULATED`, for a missing area. */
export function parseArea(text: string | undefined, squareMetresPerUnit = 1): number | undefined {
  const areaM2 = roundDecimal(Number(text) * squareMetresPerUnit, 2);
  return Number.isFinite(areaM2) && areaM2 > 0 ? areaM2 : undefined;
}

/** The date part of an ISO 8601 date or timestamp. */
export function parseDate(text: string | undefined): string | undefined {
  return text ? isoDateSchema.safeParse(text.slice(0, ISO_DATE_LENGTH)).data : undefined;
}

/** Returns undefined if any value is missing. */
export function joinValues(values: (string | undefined)[], separator: string): string | undefined {
  return values.includes(undefined) ? undefined : values.join(separator);
}
