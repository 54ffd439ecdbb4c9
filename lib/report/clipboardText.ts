import { formatMeasure } from '../units/measure';
import type { UnitSystem } from '../units/units';
import { getCalculationTitle } from './descriptions';
import { EQUIPMENT_TITLES } from './equipmentReport';
import { buildNotices } from './notices';
import {
  buildReportSections,
  DISCLAIMER,
  listEquipmentReports,
  type ReportSubject,
} from './reportSections';
import type { Notice, ReportRow } from './rows';

function formatRow(row: ReportRow): string {
  return `${row.label}: ${formatMeasure(row)}`;
}

function formatNotice({ tone, title, body }: Notice): string {
  return `${tone === 'note' ? 'Note' : 'Warning'}: ${title}. ${body}`;
}

/** The calculation as plain text. */
export function buildClipboardText(subject: ReportSubject, unitSystem: UnitSystem): string {
  const paragraphs = [
    [`Truebore: ${getCalculationTitle(subject)}`, ...(subject.notes ? [subject.notes] : [])],
    buildNotices(subject, unitSystem).map(formatNotice),
    ...buildReportSections(subject, unitSystem).map(({ title, rows }) => [
      title,
      ...rows.map(formatRow),
    ]),
    ...listEquipmentReports(subject, subject.equipment, unitSystem).map((report) => [
      EQUIPMENT_TITLES[report.kind],
      report.summary,
      ...report.workingRows.map(formatRow),
      ...report.notices.map(formatNotice),
    ]),
    [DISCLAIMER],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
