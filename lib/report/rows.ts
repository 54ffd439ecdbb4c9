import { createAmount, type QuantityKind } from '../units/amount';
import type { Phrase } from '../units/phrase';
import type { ReportRow, ReportTable, StatusTone, TableColumn } from './model';

export function createRow(label: Phrase, kind: QuantityKind, value: number): ReportRow {
  return { label, value: createAmount(kind, value) };
}

/** Null where `value` is unknown. */
export function createOptionalRow(
  label: Phrase,
  kind: QuantityKind,
  value: number | null,
): ReportRow | null {
  return value === null ? null : createRow(label, kind, value);
}

/** The items that are neither null nor false. */
export function listPresent<Item>(items: readonly (Item | null | false)[]): Item[] {
  return items.filter((item): item is Item => item !== null && item !== false);
}

export interface ColumnDefinition<Item> extends TableColumn {
  getCell: (item: Item) => Phrase | null;
}

export function defineTextColumn<Item>(
  id: string,
  label: Phrase,
  getCell: (item: Item) => Phrase | null,
): ColumnDefinition<Item> {
  return { id, label, isNumeric: false, getCell };
}

export function defineNumberColumn<Item>(
  id: string,
  label: Phrase,
  kind: QuantityKind,
  getValue: (item: Item) => number | null,
): ColumnDefinition<Item> {
  function getCell(item: Item): Phrase | null {
    const value = getValue(item);
    return value === null ? null : createAmount(kind, value);
  }
  return { id, label, isNumeric: true, getCell };
}

/** One row for each of `items`. A column that is empty in every row is omitted. */
export function createTable<Item extends { id: string; tone?: StatusTone | null }>(
  title: Phrase,
  definitions: readonly ColumnDefinition<Item>[],
  items: readonly Item[],
  footnotes: Phrase[] = [],
): ReportTable {
  const filledColumns = definitions.filter(({ getCell }) =>
    items.some((item) => getCell(item) !== null),
  );
  return {
    title,
    columns: filledColumns.map(({ id, label, isNumeric }) => ({ id, label, isNumeric })),
    rows: items.map((item) => ({
      id: item.id,
      cells: filledColumns.map(({ getCell }) => getCell(item)),
      tone: item.tone === 'warning' || item.tone === 'danger' ? item.tone : null,
    })),
    footnotes,
  };
}
