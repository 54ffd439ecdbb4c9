import { DISCLAIMER } from '../../report/buildReport';
import { formatDate } from '../../report/dates';
import type { DisplayFormat } from '../../units/amount';
import type { PaperSize } from '../../units/locale';
import { formatPhrase } from '../../units/phrase';
import { createFileName } from '../fileName';
import type { Preparer } from '../preparer';
import { buildSubjectReport, formatTitle, type ExportSubject } from '../subject';
import { renderBadge, renderListSection, renderValue } from './blocks';
import { renderCalculationSections } from './calculationPages';
import {
  renderFindings,
  renderHeading,
  renderNotes,
  renderSummary,
  type PdfProject,
} from './heading';
import { markup, type Markup } from './markup';
import type { PdfDocument } from './pdfDocument';
import type { Sheet } from './sheet';
import { buildStylesheet, getContentWidth } from './stylesheet';

export interface PdfOptions {
  format: DisplayFormat;
  paperSize: PaperSize;
  preparer: Preparer;
  project: PdfProject | null;
}

const DISCLAIMER_MARKUP = markup`<p class="disclaimer">${DISCLAIMER}</p>`;

function formatSheetTitle({ subject, report, format }: Sheet): string {
  return formatTitle(subject, report, format);
}

/** The disclaimer follows the summary, where it is read and can never be alone on a page. */
function renderCalculation(sheet: Sheet, options: PdfOptions): Markup {
  const { result, notes, createdAt } = sheet.subject;
  const heading = renderHeading({
    ...options,
    documentKind:
      result.pipes.length === 1 ? 'Pipe pressure loss report' : 'Water supply calculation',
    title: formatSheetTitle(sheet),
    date: new Date(createdAt),
  });
  return markup`<article>${heading}${renderNotes(notes)}${renderSummary(sheet)}${DISCLAIMER_MARKUP}${renderFindings(sheet)}${renderCalculationSections(sheet)}</article>`;
}

function renderContentsRow(sheet: Sheet, index: number): Markup {
  const { subject, report, format } = sheet;
  const { primary, status } = report;
  return markup`<tbody><tr><td class="text">${index + 1}. <bdi>${formatSheetTitle(sheet)}</bdi></td><td class="text">${formatDate(new Date(subject.createdAt))}</td>
<td class="text">${renderValue(primary.row, format)}<small>${formatPhrase(primary.row.label, format)}</small></td><td class="text">${renderBadge(status, format)}<small>${status.caveat}</small></td></tr></tbody>`;
}

function renderCover(sheets: Sheet[], title: string, date: Date, options: PdfOptions): Markup {
  const headers = ['Calculation', 'Date', 'Result', 'Status'].map(
    (label) => markup`<th class="text">${label}</th>`,
  );
  const contents = markup`<table class="contents"><thead><tr>${headers}</tr></thead>${sheets.map(renderContentsRow)}</table>`;
  const heading = renderHeading({ ...options, documentKind: 'Project calculations', title, date });
  return markup`<article>${heading}${DISCLAIMER_MARKUP}${renderListSection('Contents', sheets.length, contents)}</article>`;
}

/**
 * One calculation, or several behind a cover that is dated by the newest. The figures are the stored
 * outputs; only charts and plan-check figures are derived again.
 * @throws RangeError if `subjects` is empty.
 */
export function buildPdfDocument(
  subjects: readonly ExportSubject[],
  options: PdfOptions,
): PdfDocument {
  const { format, paperSize, project } = options;
  const contentWidth = getContentWidth(paperSize);
  const sheets = subjects.map((subject): Sheet => ({
    subject,
    report: buildSubjectReport(subject),
    format,
    contentWidth,
  }));
  const [firstSheet] = sheets;
  if (!firstSheet) throw new RangeError('subjects is empty');

  const hasCover = sheets.length > 1;
  const title = hasCover
    ? project?.name || project?.address || project?.client || 'Calculations'
    : formatSheetTitle(firstSheet);
  const date = new Date(Math.max(...subjects.map(({ createdAt }) => Date.parse(createdAt))));
  const { html } = markup`<!DOCTYPE html>
<html lang="en" dir="ltr">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${title}</title>
<style>${{ html: buildStylesheet(paperSize, { header: `${title} · ${formatDate(date)}`, footer: DISCLAIMER }) }}</style>
</head>
<body>${hasCover && renderCover(sheets, title, date, options)}${sheets.map((sheet) => renderCalculation(sheet, options))}</body>
</html>`;
  return { html, fileName: createFileName(title, date, 'pdf'), paperSize };
}
