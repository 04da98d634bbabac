import type { Table, TableColumn } from './report';

export interface ColumnDefinition<Item> extends TableColumn {
  formatCell(item: Item): string;
}

export function createTable<Item>(
  title: string,
  columns: ColumnDefinition<Item>[],
  items: readonly Item[],
): Table {
  const rows = items.map((item) => columns.map((column) => column.formatCell(item)));
  return { title, hasColumnLabels: true, columns, rows };
}

/** The share of the table's width that each column takes. */
export function listColumnFractions({ columns }: Table): number[] {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  return columns.map((column) => column.weight / totalWeight);
}

/** Joins the parts that are present. */
export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
