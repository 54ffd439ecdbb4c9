import { formatAmountValue, getDisplayUnit, type DisplayFormat } from '../units/amount';
import { formatPhrase, isAmount, type Phrase } from '../units/phrase';
import type { ReportTable, StatusTone } from './model';

export interface FormattedColumn {
  id: string;
  label: string;
  /** Empty for text and for numbers without a unit. */
  unit: string;
  isNumeric: boolean;
}

export interface FormattedTable {
  title: string;
  columns: FormattedColumn[];
  rows: { id: string; cells: string[]; tone: StatusTone | null }[];
  footnotes: string[];
}

function findColumnUnit({ rows }: ReportTable, columnIndex: number, format: DisplayFormat): string {
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell && isAmount(cell)) return getDisplayUnit(cell.kind, format);
  }
  return '';
}

function formatCell(cell: Phrase | null, isNumeric: boolean, format: DisplayFormat): string {
  if (cell === null) return '';
  return isNumeric && isAmount(cell) ? formatAmountValue(cell, format) : formatPhrase(cell, format);
}

/** The cells of a numeric column are bare numbers, in the unit that the column names. */
export function formatTable(table: ReportTable, format: DisplayFormat): FormattedTable {
  return {
    title: formatPhrase(table.title, format),
    columns: table.columns.map(({ id, label, isNumeric }, index) => ({
      id,
      label: formatPhrase(label, format),
      unit: isNumeric ? findColumnUnit(table, index, format) : '',
      isNumeric,
    })),
    rows: table.rows.map(({ id, cells, tone }) => ({
      id,
      cells: table.columns.map(({ isNumeric }, index) =>
        formatCell(cells[index] ?? null, isNumeric, format),
      ),
      tone,
    })),
    footnotes: table.footnotes.map((footnote) => formatPhrase(footnote, format)),
  };
}
