import { COLORS } from '../../theme/colors';
import type { Measure } from '../../units/measure';
import type { Chart } from '../charts';
import { buildChartSvg } from '../chartSvg';
import type { Notice, ReportRow } from '../rows';
import { markup, type Content, type Markup } from './markup';
import { FONT_FAMILY, RULE_COLOR } from './stylesheet';

/** One column of the page, in CSS pixels. */
const CHART_WIDTH = 346;

/** A titled block that is kept on one page. */
export function renderSection(title: string, content: Content): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

/** A titled table, which may be longer than a page and so can break between its rows. */
export function renderTableSection(title: string, content: Content): Markup {
  return markup`<section class="breakable"><h2>${title}</h2>${content}</section>`;
}

export function renderColumns(left: Content, right: Content): Markup {
  return markup`<div class="columns"><div>${left}</div><div>${right}</div></div>`;
}

export function renderMeasure({ value, unit, si }: Measure): Markup {
  return markup`<b>${value}${unit && ` ${unit}`}</b>${si && markup` <span class="si">(${si})</span>`}`;
}

/** `totalRow`, one of `rows`, is ruled off as their sum. A label can be a device's typed name. */
export function renderRows(rows: readonly ReportRow[], totalRow?: ReportRow): Markup {
  return markup`${rows.map(
    (row) =>
      markup`<div class="${row === totalRow ? 'row total' : 'row'}"><bdi>${row.label}</bdi><span>${renderMeasure(row)}</span></div>`,
  )}`;
}

/** The tone is written out, so that it survives a black and white print. */
export function renderNotices(notices: readonly Notice[]): Markup {
  return markup`${notices.map(
    ({ tone, title, body }) =>
      markup`<div class="notice ${tone}"><span class="tag">${tone === 'note' ? 'Note' : 'Warning'}</span><p><b>${title}.</b> ${body}</p></div>`,
  )}`;
}

export function renderChart(chart: Chart, height: number): Markup {
  const { primary, textSecondary, dangerSurface, danger, surface } = COLORS.light;
  const svg = buildChartSvg(chart, {
    width: CHART_WIDTH,
    height,
    fontFamily: FONT_FAMILY,
    fontSize: 10,
    colors: {
      curve: primary,
      grid: RULE_COLOR,
      label: textSecondary,
      shade: dangerSurface,
      shadeLabel: danger,
      background: surface,
    },
  });
  const legend = chart.alternative && ` The dashed line is ${chart.alternative.label} pipe.`;
  return markup`${{ html: svg }}<p class="caption">${chart.description}${legend}</p>`;
}
