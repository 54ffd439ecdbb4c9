import { createDocument } from '../../lib/calculation/createDocument';
import type { SystemResult } from '../../lib/hydraulics/result';
import { formatRowText } from '../../lib/report/formatRow';
import { formatTable } from '../../lib/report/formatTable';
import type { ReportRow, ReportSource, ReportTable } from '../../lib/report/model';
import { createDisplayFormat, type DisplayFormat } from '../../lib/units/amount';
import { createNumberLocale } from '../../lib/units/numberLocale';
import { formatPhrase, type Phrase } from '../../lib/units/phrase';
import { solveRun } from './systemBuilders';

export const US_FORMAT = createDisplayFormat('us', createNumberLocale('.'));
export const SI_FORMAT = createDisplayFormat('si', createNumberLocale('.'));

/** `result` with an empty document, which the report reads only for the units as entered. */
export function createSource(result: SystemResult): ReportSource {
  const document = createDocument({ unitSystem: 'us', decimalSeparator: '.', demandMethod: 'ipc' });
  return { document, result };
}

export function createRunSource(...parameters: Parameters<typeof solveRun>): ReportSource {
  return createSource(solveRun(...parameters));
}

export function formatText(text: Phrase | null | undefined, format = US_FORMAT): string {
  return formatPhrase(text ?? '', format);
}

/** Each row as "label: value". */
export function formatLines(
  rows: readonly ReportRow[],
  format: DisplayFormat = US_FORMAT,
): string[] {
  return rows.map((row) => `${formatText(row.label, format)}: ${formatRowText(row, format)}`);
}

/** Each row of `table` as its cells by column id. */
export function formatRecords(table: ReportTable, format = US_FORMAT): Record<string, string>[] {
  const { columns, rows } = formatTable(table, format);
  return rows.map(({ cells }) =>
    Object.fromEntries(columns.map(({ id }, index) => [id, cells[index] ?? ''])),
  );
}
