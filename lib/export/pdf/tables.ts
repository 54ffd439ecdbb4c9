import { formatTable, type FormattedColumn, type FormattedTable } from '../../report/formatTable';
import type { ReportTable } from '../../report/model';
import type { DisplayFormat } from '../../units/amount';
import { renderCaption, renderListSection } from './blocks';
import { markup, type Content, type Markup } from './markup';

/** This column is printed as a line under its row, which leaves the page's width to the others. */
const NOTES_COLUMN_ID = 'notes';

function getClassName({ isNumeric }: FormattedColumn): string {
  return isNumeric ? 'number' : 'text';
}

function renderHeader(column: FormattedColumn): Content {
  const { id, label, unit } = column;
  return (
    id !== NOTES_COLUMN_ID &&
    markup`<th class="${getClassName(column)}">${label}${unit && markup`<small>${unit}</small>`}</th>`
  );
}

/** A `tbody` keeps a row and its notes on one page. */
function renderRow(
  { cells, tone }: FormattedTable['rows'][number],
  columns: FormattedColumn[],
): Markup {
  const notes = cells[columns.findIndex(({ id }) => id === NOTES_COLUMN_ID)];
  const mainCells = columns.map(
    (column, index) =>
      column.id !== NOTES_COLUMN_ID &&
      markup`<td class="${getClassName(column)}">${cells[index]}</td>`,
  );
  const notesRow =
    notes && markup`<tr class="row-notes"><td colspan="${columns.length - 1}">${notes}</td></tr>`;
  return markup`<tbody class="${tone}"><tr>${mainCells}</tr>${notesRow}</tbody>`;
}

/** A titled table whose header repeats on each page. Nothing for a table without rows. */
export function renderTable(table: ReportTable | null, format: DisplayFormat): Content {
  if (!table || table.rows.length === 0) return null;
  const { title, columns, rows, footnotes } = formatTable(table, format);
  return renderListSection(title, rows.length, [
    markup`<table><thead><tr>${columns.map(renderHeader)}</tr></thead>${rows.map((row) => renderRow(row, columns))}</table>`,
    renderCaption(footnotes.join(' '), format),
  ]);
}
