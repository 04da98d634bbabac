import { BYTE_ORDER_MARK, encodeCsvRows, formatCsvNumber } from '../export/csv-text';
import { AREA_UNITS } from '../format/units';
import { getLotColor } from '../project/lots';
import type { ReportContext, Table, TableRow } from './report';
import type { Schedule, ScheduleRow } from './schedule';

const TABLE_UNITS = [AREA_UNITS.ha, AREA_UNITS.ac];
const CSV_UNITS = [...TABLE_UNITS, AREA_UNITS.m2];

/** The number, name and parcel ID. */
function listIdentifyingCells({ number, shape: { parcel, item, title } }: ScheduleRow): string[] {
  return parcel ? [String(number), item?.name ?? '', title] : [String(number), title, ''];
}

export function createScheduleTable(
  { groups, hasLots, total }: Schedule,
  { t, formatters }: ReportContext,
): Table {
  const formatAreas = (areaM2: number): string[] =>
    TABLE_UNITS.map(({ factor, decimalCount }) =>
      formatters.formatNumber(areaM2 / factor, decimalCount),
    );
  const createTotalRow = (label: string, areaM2: number): TableRow => ({
    kind: 'total',
    cells: [label, ...formatAreas(areaM2)],
  });
  const rows = groups.flatMap(({ lot, items, total: subtotal }): TableRow[] => {
    const itemRows = items.map((row) => [...listIdentifyingCells(row), ...formatAreas(row.areaM2)]);
    if (!hasLots) {
      return itemRows;
    }
    const heading: TableRow = lot
      ? { kind: 'heading', cells: [lot.name], swatchColor: getLotColor(lot) }
      : { kind: 'heading', cells: [t('lot.none')] };
    return [heading, ...itemRows, createTotalRow(t('schedule.subtotal'), subtotal.areaM2)];
  });
  return {
    title: t('schedule.title'),
    hasColumnLabels: true,
    columns: [
      { label: t('report.number'), weight: 1 },
      { label: t('common.name'), weight: 5 },
      { label: t('common.parcelId'), weight: 4.5 },
      ...TABLE_UNITS.map(({ symbol }) => ({ label: symbol, weight: 2, isNumeric: true })),
    ],
    rows: [...rows, createTotalRow(t('schedule.netTotal'), total.areaM2)],
  };
}

export function encodeScheduleCsv(
  { groups, hasLots, total }: Schedule,
  { t }: ReportContext,
  hasDecimalComma: boolean,
): string {
  const formatAreas = (areaM2: number): string[] =>
    CSV_UNITS.map(({ factor, decimalCount }) =>
      formatCsvNumber(areaM2 / factor, decimalCount, hasDecimalComma),
    );
  const createTotalRow = (
    lotName: string,
    label: string,
    { areaM2, hasOverlap }: Schedule['total'],
  ): string[] => [
    lotName,
    '',
    label,
    '',
    ...formatAreas(areaM2),
    hasOverlap ? t('common.overlapNote') : '',
  ];
  const labels = [
    t('lot.title'),
    t('report.number'),
    t('common.name'),
    t('common.parcelId'),
    ...CSV_UNITS.map(({ symbol }) => symbol),
    t('common.notes'),
  ];
  const rows = groups.flatMap(({ lot, items, total: subtotal }) => {
    const lotName = lot?.name ?? '';
    const itemRows = items.map((row) => [
      lotName,
      ...listIdentifyingCells(row),
      ...formatAreas(row.areaM2),
      '',
    ]);
    return hasLots
      ? [...itemRows, createTotalRow(lotName, t('schedule.subtotal'), subtotal)]
      : itemRows;
  });
  return (
    BYTE_ORDER_MARK +
    encodeCsvRows(
      [labels, ...rows, createTotalRow('', t('schedule.netTotal'), total)],
      hasDecimalComma,
    )
  );
}
