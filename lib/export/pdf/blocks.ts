import type { Chart } from '../../report/charts/chart';
import { buildChartSvg } from '../../report/charts/chartSvg';
import { formatRow } from '../../report/formatRow';
import type { Notice, ReportRow, ReportSection, StatusTone } from '../../report/model';
import { COLORS } from '../../theme/colors';
import { joinUnit, type DisplayFormat } from '../../units/amount';
import { attachUnits } from '../../units/formatNumber';
import { formatPhrase, type Phrase } from '../../units/phrase';
import { NOTICE_LABELS } from '../notices';
import { markup, type Content, type Markup } from './markup';
import type { Sheet } from './sheet';
import { COLUMN_GAP, FONT_FAMILY, RULE_COLOR } from './stylesheet';

const CHART_HEIGHT = 160;
const MAX_UNBROKEN_ROW_COUNT = 25;

export const DRAWING_STYLE = {
  fontFamily: FONT_FAMILY,
  fontSize: 10,
  colors: { ...COLORS.light, border: RULE_COLOR },
};

/** A sentence in which no line breaks between a number and its unit. */
export function formatSentence(text: Phrase, format: DisplayFormat): string {
  return attachUnits(formatPhrase(text, format));
}

/** A titled block that is kept on one page. */
export function renderSection(title: string, content: Content): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

/** A titled block of `rowCount` rows. A long one may break between them. */
export function renderListSection(title: string, rowCount: number, content: Content): Markup {
  if (rowCount <= MAX_UNBROKEN_ROW_COUNT) return renderSection(title, content);
  return markup`<section class="breakable"><h2>${title}</h2>${content}</section>`;
}

/** The blocks that are present, two abreast, so that a page can break between the pairs. */
export function renderPairs(blocks: readonly Content[]): Markup[] {
  const presentBlocks = blocks.filter(Boolean);
  return presentBlocks.flatMap((block, index) =>
    index % 2 === 0
      ? markup`<div class="pair"><div>${block}</div><div>${presentBlocks[index + 1]}</div></div>`
      : [],
  );
}

export function renderCaption(text: Phrase | null, format: DisplayFormat): Content {
  return text && markup`<p class="caption">${formatSentence(text, format)}</p>`;
}

export function renderList(items: readonly Phrase[], format: DisplayFormat): Markup {
  return markup`<ul>${items.map((item) => markup`<li>${formatSentence(item, format)}</li>`)}</ul>`;
}

export function renderSecondary(secondary: string | null): Content {
  return secondary && markup` <span class="secondary">(${secondary})</span>`;
}

export function renderValue(row: ReportRow, format: DisplayFormat): Markup {
  const { value, unit, secondary } = formatRow(row, format);
  return markup`<b>${joinUnit(value, unit)}</b>${renderSecondary(secondary)}`;
}

/** `totalRow`, one of `rows`, is ruled off as their sum. */
export function renderRows(
  rows: readonly ReportRow[],
  format: DisplayFormat,
  totalRow?: ReportRow,
): Markup[] {
  return rows.map(
    (row) =>
      markup`<div class="${row === totalRow ? 'row total' : 'row'}"><bdi>${formatPhrase(row.label, format)}</bdi><span>${renderValue(row, format)}</span></div>`,
  );
}

export function renderRowSection(
  { title, rows }: ReportSection,
  format: DisplayFormat,
  footer?: Content,
): Markup {
  return renderSection(formatPhrase(title, format), [renderRows(rows, format), footer]);
}

export function renderBadge(
  { tone, label }: { tone: StatusTone; label: Phrase },
  format: DisplayFormat,
): Markup {
  return markup`<span class="badge ${tone}">${formatPhrase(label, format)}</span>`;
}

/** A titled sentence beside a tag that gives its tone in words. */
export function renderTaggedText(
  tag: { tone: string; label: string },
  { title, body }: Pick<Notice, 'title' | 'body'>,
  format: DisplayFormat,
): Markup {
  return markup`<div class="notice"><span class="tag ${tag.tone}">${tag.label}</span><p><b>${formatSentence(title, format)}.</b> ${formatSentence(body, format)}</p></div>`;
}

export function renderNotices(notices: readonly Notice[], format: DisplayFormat): Markup[] {
  return notices.map((notice) =>
    renderTaggedText({ tone: notice.tone, label: NOTICE_LABELS[notice.tone] }, notice, format),
  );
}

/** A chart as wide as one column, above its text equivalent. */
export function renderChart(chart: Chart, { format, contentWidth }: Sheet): Markup {
  const width = Math.floor((contentWidth - COLUMN_GAP) / 2);
  const html = buildChartSvg(chart, {
    ...DRAWING_STYLE,
    width,
    height: CHART_HEIGHT,
    format,
    target: 'html',
  });
  return markup`<div class="chart">${{ html }}</div>${renderCaption(chart.description, format)}`;
}

export function renderChartSection(chart: Chart | null, sheet: Sheet): Content {
  return chart && renderSection(chart.title, renderChart(chart, sheet));
}
