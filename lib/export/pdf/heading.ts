import { formatDate } from '../../report/dates';
import { formatRow } from '../../report/formatRow';
import type { ReportRow } from '../../report/model';
import type { DisplayFormat } from '../../units/amount';
import type { Preparer } from '../preparer';
import {
  formatSentence,
  renderBadge,
  renderNotices,
  renderSecondary,
  renderTaggedText,
} from './blocks';
import { markup, type Content, type Markup } from './markup';
import type { Sheet } from './sheet';

/** A detail that was not entered is empty or null. */
export interface PdfProject {
  name: string | null;
  address: string | null;
  client: string | null;
}

export interface Heading {
  documentKind: string;
  title: string;
  date: Date;
  project: PdfProject | null;
  preparer: Preparer;
}

/** A note with more lines than this is set in columns, so that it does not fill the page. */
const MAX_FULL_WIDTH_LINE_COUNT = 6;

/** One cell of the title block. Nothing if every line is blank. */
function renderTitleCell(label: string, lines: (string | null | undefined)[]): Content {
  const [firstLine, ...otherLines] = lines.filter((line) => line?.trim());
  return (
    firstLine &&
    markup`<div><p class="label">${label}</p><p><b><bdi>${firstLine}</bdi></b></p>${otherLines.map((line) => markup`<p><bdi>${line}</bdi></p>`)}</div>`
  );
}

export function renderHeading({ documentKind, title, date, project, preparer }: Heading): Markup {
  const { name, company, licenseNumber } = preparer;
  const cells = [
    renderTitleCell('Project', [project?.name, project?.address]),
    renderTitleCell('Client', [project?.client]),
    renderTitleCell('Prepared by', [
      name,
      company,
      licenseNumber.trim() && `License ${licenseNumber}`,
    ]),
  ].filter(Boolean);
  return markup`<header><b>${documentKind}</b><span>${formatDate(date)}<span class="ring"></span><strong>Truebore</strong></span></header>
<h1 dir="auto">${title}</h1>${cells.length > 0 && markup`<div class="title-block">${cells}</div>`}`;
}

export function renderNotes(notes: string | null): Content {
  const text = notes?.trim().replace(/\n\s*\n/g, '\n\n');
  if (!text) return null;
  const isList = text.split('\n').length > MAX_FULL_WIDTH_LINE_COUNT;
  return markup`<p class="${isList ? 'notes list' : 'notes'}">${text}</p>`;
}

function renderFigure(row: ReportRow, format: DisplayFormat): Markup {
  const { label, value, unit, secondary } = formatRow(row, format);
  return markup`<p class="label">${label}</p><p><b class="value">${value}</b> ${unit}${renderSecondary(secondary)}</p>`;
}

/** The figures and the status that Result leads with. */
export function renderSummary({ report: { primary, status }, format }: Sheet): Markup {
  const keyFigures = primary.keyRows.map((row) => markup`<div>${renderFigure(row, format)}</div>`);
  return markup`<div class="summary">
<div class="lead"><div class="primary">${renderFigure(primary.row, format)}<p>${formatSentence(primary.caption, format)}</p></div>
<div class="status">${renderBadge(status, format)}${status.caveat && markup`<p>${status.caveat}</p>`}</div></div>
${keyFigures.length > 0 && markup`<div class="key-figures">${keyFigures}</div>`}</div>`;
}

/** What fails or warns, then what could not be checked. */
export function renderFindings({ report, format }: Sheet): Content {
  return [
    renderNotices(report.notices, format),
    report.unchecked.map((check) =>
      renderTaggedText({ tone: 'neutral', label: 'Not checked' }, check, format),
    ),
  ];
}
