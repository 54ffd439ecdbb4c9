import { unparse } from 'papaparse';

import { formatTable } from '../report/formatTable';
import { buildPipeSchedule } from '../report/pipeSchedule';
import {
  convertForDisplay,
  formatAmountValue,
  type Amount,
  type DisplayFormat,
} from '../units/amount';
import { formatFieldText } from '../units/formatNumber';
import { formatPhrase, isAmount } from '../units/phrase';
import type { SharedFile } from './backup/files';
import { createFileName } from './fileName';
import { buildSubjectReport, formatStatus, formatTitle, type ExportSubject } from './subject';

/** Without it, Excel reads UTF-8 in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const FALLBACK_DECIMAL_COUNT = 6;

const PLAIN_NUMBER = /^-?\d+(?:[.,]\d+)?$/;
/** Cells other than plain numbers that a spreadsheet would run as a formula or read as a date. */
const REINTERPRETED_TEXT = /^(?!-?\d+(?:[.,]\d+)?$)(?:\s*[=+\-@]|[\t\r]|[\d /.:-]+$)/;

/** The displayed figure in a form that a spreadsheet reads as a number, unlike "−3" and "< 0.01". */
function formatNumberCell(amount: Amount, format: DisplayFormat): string {
  const text = formatAmountValue(amount, { ...format, groupSeparator: '' })
    .replace('−', '-')
    .replace('+', '');
  if (PLAIN_NUMBER.test(text)) return text;
  return formatFieldText(
    convertForDisplay(amount, format),
    format.decimalSeparator,
    FALLBACK_DECIMAL_COUNT,
  );
}

/** The pipe schedule. Fields are separated by semicolons where the comma is the decimal separator. */
export function buildScheduleCsv(subject: ExportSubject, format: DisplayFormat): SharedFile {
  const report = buildSubjectReport(subject);
  const schedule = buildPipeSchedule(subject);
  const statusText = formatStatus(report, format);

  const headers = formatTable(schedule, format).columns.map(({ label, unit }) =>
    unit ? `${label} (${unit})` : label,
  );
  const rows = schedule.rows.map(({ cells }) =>
    cells.map((cell, index) => {
      if (cell === null) return '';
      return schedule.columns[index]?.isNumeric && isAmount(cell)
        ? formatNumberCell(cell, format)
        : formatPhrase(cell, format);
    }),
  );
  const text = unparse(
    { fields: [...headers, 'System status'], data: rows.map((row) => [...row, statusText]) },
    { delimiter: format.decimalSeparator === ',' ? ';' : ',', escapeFormulae: REINTERPRETED_TEXT },
  );
  return {
    fileName: createFileName(
      formatTitle(subject, report, format),
      new Date(subject.createdAt),
      'csv',
    ),
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${text}\r\n`,
  };
}
