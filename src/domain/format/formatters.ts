import { intlFormat } from 'date-fns/intlFormat';
import { parseISO } from 'date-fns/parseISO';
import { getLocale } from '../language';
import { BYTES_PER_MB } from '../limits';
import type { Preferences } from '../preferences';
import { AREA_UNITS, LENGTH_UNITS } from './units';

export interface FormatOptions extends Pick<Preferences, 'language' | 'lengthUnit' | 'areaUnit'> {
  /** The IANA zone in which an instant is dated. Defaults to the zone of the device. */
  timeZone?: string;
}

/** Local formats for screens and reports. Copied coordinates and data files never use them. */
export interface Formatters {
  formatNumber(value: number, decimalCount?: number): string;
  formatLength(lengthM: number, decimalCount?: number): string;
  formatArea(areaM2: number, decimalCount?: number): string;
  formatPercent(fraction: number, decimalCount?: number): string;
  formatFileSize(sizeBytes: number): string;
  /** `date` is epoch milliseconds or an ISO 8601 calendar date. */
  formatDate(date: number | string): string;
  formatDateTime(epochMs: number): string;
}

const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_FORMAT = { hour: '2-digit', minute: '2-digit' } as const;
const BYTES_PER_GB = 1024 * BYTES_PER_MB;

// Constructing an Intl.NumberFormat costs far more than formatting with it.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  locale: string,
  style: 'decimal' | 'percent',
  decimalCount: number,
): Intl.NumberFormat {
  const key = `${locale}/${style}/${decimalCount}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      style,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat;
}

export function createFormatters({
  language,
  lengthUnit,
  areaUnit,
  timeZone,
}: FormatOptions): Formatters {
  const locale = getLocale(language);
  const length = LENGTH_UNITS[lengthUnit];
  const area = AREA_UNITS[areaUnit];

  function formatNumber(value: number, decimalCount = 0): string {
    return getNumberFormat(locale, 'decimal', decimalCount).format(value);
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes >= BYTES_PER_GB) {
      return `${formatNumber(sizeBytes / BYTES_PER_GB, 1)} GB`;
    }
    if (sizeBytes >= BYTES_PER_MB) {
      return `${formatNumber(sizeBytes / BYTES_PER_MB, 1)} MB`;
    }
    return `${formatNumber(Math.ceil(sizeBytes / 1024))} KB`;
  }

  return {
    formatNumber,
    formatFileSize,
    formatLength: (lengthM, decimalCount = length.decimalCount) =>
      `${formatNumber(lengthM / length.factor, decimalCount)} ${length.symbol}`,
    formatArea: (areaM2, decimalCount = area.decimalCount) =>
      `${formatNumber(areaM2 / area.factor, decimalCount)} ${area.symbol}`,
    formatPercent: (fraction, decimalCount = 0) =>
      getNumberFormat(locale, 'percent', decimalCount).format(fraction),
    formatDate: (date) =>
      typeof date === 'string'
        ? intlFormat(parseISO(date), DATE_FORMAT, { locale })
        : intlFormat(date, { ...DATE_FORMAT, timeZone }, { locale }),
    formatDateTime: (epochMs) =>
      intlFormat(epochMs, { ...DATE_FORMAT, ...TIME_FORMAT, timeZone }, { locale }),
  };
}
