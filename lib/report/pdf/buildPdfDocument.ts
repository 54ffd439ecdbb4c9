import type { PdfDocument } from '../../pdf/pdfDocument';
import type { Preparer } from '../../storage/storedValues';
import type { UnitSystem } from '../../units/units';
import { formatDate } from '../dates';
import { getCalculationTitle } from '../descriptions';
import { DISCLAIMER, type ReportSubject } from '../reportSections';
import { listEquipmentPages } from './equipmentPages';
import { buildFileName } from './fileName';
import { renderTitleBlock } from './heading';
import { markup } from './markup';
import { listRunPages } from './runPages';
import { STYLESHEET } from './stylesheet';

export interface PdfOptions {
  unitSystem: UnitSystem;
  preparedBy: Preparer;
  /** The date of a calculation that is not saved. */
  now: Date;
}

/** The calculation as a US Letter report. It shows the stored outputs; only charts are recomputed. */
export function buildPdfDocument(
  subject: ReportSubject,
  { unitSystem, preparedBy, now }: PdfOptions,
): PdfDocument {
  const title = getCalculationTitle(subject);
  const date = subject.createdAt === null ? now : new Date(subject.createdAt);
  const reportName =
    subject.segments.length === 1 ? 'Pipe pressure loss report' : 'Segmented loss worksheet';

  const pages = [
    ...listRunPages(subject, unitSystem),
    ...listEquipmentPages(subject, unitSystem),
  ].map(
    ({ content, density }, index) => markup`
<div class="page ${density}">
<header><b>${reportName}</b><span>${formatDate(date)}<span class="ring"></span><strong>Truebore</strong></span></header>
${index === 0 ? renderTitleBlock(title, subject, preparedBy) : markup`<p class="subtitle"><bdi>${title}</bdi>, continued</p>`}
${content}
<footer>${DISCLAIMER}</footer>
</div>`,
  );

  const { html } = markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${title}</title>
<style>${{ html: STYLESHEET }}</style>
</head>
<body>${pages}</body>
</html>`;
  return { html, fileName: buildFileName(title, date) };
}
