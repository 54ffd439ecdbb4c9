import { buildBudget, listBudgetRows } from '../report/budget';
import { DISCLAIMER } from '../report/buildReport';
import { buildOutletTable } from '../report/connections';
import { buildFixtureSchedule } from '../report/fixtureSchedule';
import { formatRowText } from '../report/formatRow';
import { formatTable } from '../report/formatTable';
import { listInputSections } from '../report/inputs';
import type {
  EquipmentReport,
  Notice,
  Report,
  ReportRow,
  ReportSection,
  ReportTable,
} from '../report/model';
import { buildPipeSchedule } from '../report/pipeSchedule';
import { buildPlanCheckReport } from '../report/planCheck';
import { buildUpcTableReport } from '../report/upcTable';
import { joinUnit, type DisplayFormat } from '../units/amount';
import { formatPhrase, phrase, type Phrase } from '../units/phrase';
import { listOwnNotices, NOTICE_LABELS } from './notices';
import { buildSubjectReport, formatStatus, formatTitle, type ExportSubject } from './subject';

/** Lines of text. Null lines and empty paragraphs are left out. */
type Paragraph = (Phrase | null)[];

function describeRow(row: ReportRow, format: DisplayFormat): Phrase {
  return phrase`${row.label}: ${formatRowText(row, format)}`;
}

function describeNotice({ tone, title, body }: Notice): Phrase {
  return phrase`${NOTICE_LABELS[tone]}: ${title}. ${body}`;
}

function describeSection({ title, rows }: ReportSection, format: DisplayFormat): Paragraph {
  return [title, ...rows.map((row) => describeRow(row, format))];
}

/** One line for each row, since plain text cannot hold columns in a proportional font. */
function describeTable(table: ReportTable | null, format: DisplayFormat): Paragraph {
  if (!table || table.rows.length === 0) return [];
  const { title, columns, rows, footnotes } = formatTable(table, format);
  const lines = rows.map(({ cells }) => {
    const details = columns.flatMap(({ label, unit }, index) => {
      const cell = cells[index];
      return index > 0 && cell ? `${label}: ${joinUnit(cell, unit)}` : [];
    });
    return [cells[0], ...details].join(' · ');
  });
  return [title, ...lines, ...footnotes];
}

function describeEquipment(
  equipment: EquipmentReport,
  report: Report,
  format: DisplayFormat,
): Paragraph {
  return [
    equipment.title,
    equipment.summary,
    equipment.badge?.label ?? null,
    ...equipment.calculationRows.map((row) => describeRow(row, format)),
    ...listOwnNotices(equipment, report).map(describeNotice),
  ];
}

function describeSummary(
  subject: ExportSubject,
  report: Report,
  format: DisplayFormat,
): Paragraph[] {
  const { primary, notices, unchecked } = report;
  return [
    [`Truebore: ${formatTitle(subject, report, format)}`, subject.notes],
    [describeRow(primary.row, format), primary.caption, `Status: ${formatStatus(report, format)}`],
    [
      ...notices.map(describeNotice),
      ...unchecked.map(({ title, body }) => phrase`${title}. ${body}`),
    ],
  ];
}

/** The calculation as plain text. */
export function buildClipboardText(subject: ExportSubject, format: DisplayFormat): string {
  const report = buildSubjectReport(subject);
  const budget = buildBudget(subject);
  const planCheck = buildPlanCheckReport(subject);
  const upcTable = buildUpcTableReport(subject);
  const tables =
    subject.result.pipes.length > 1
      ? [buildOutletTable(subject), buildPipeSchedule(subject), buildFixtureSchedule(subject)]
      : [];
  const paragraphs: Paragraph[] = [
    ...describeSummary(subject, report, format),
    describeSection({ title: 'Results', rows: report.resultRows }, format),
    budget ? describeSection({ title: budget.title, rows: listBudgetRows(budget) }, format) : [],
    ...listInputSections(subject).map((section) => describeSection(section, format)),
    ...tables.map((table) => describeTable(table, format)),
    planCheck ? [...describeSection(planCheck.section, format), planCheck.note] : [],
    upcTable ? [...describeSection(upcTable.section, format), upcTable.text] : [],
    ...report.equipment.map((equipment) => describeEquipment(equipment, report, format)),
    [DISCLAIMER],
  ];
  return paragraphs
    .map((lines) => lines.flatMap((line) => (line ? formatPhrase(line, format) : [])).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
