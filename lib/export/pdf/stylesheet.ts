import { COLORS } from '../../theme/colors';
import type { PaperSize } from '../../units/locale';
import { PAGE_MARGIN_IN, PAPER_SIZES_IN } from './pdfDocument';

/** System fonts: Helvetica on iOS, Roboto on Android. Unquoted, since SVG attributes use it too. */
export const FONT_FAMILY = 'Helvetica, Roboto, Arial, sans-serif';
/** Darker than the screen's border, which a laser printer drops. */
export const RULE_COLOR = '#BCC6D0';
export const COLUMN_GAP = 26;

const PIXELS_PER_INCH = 96;

const {
  text,
  textSecondary,
  summarySurface,
  accent,
  field,
  danger,
  dangerSurface,
  warning,
  warningSurface,
  success,
  successSurface,
} = COLORS.light;

const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; text-size-adjust: none; }
body { font: 10.5px/1.3 ${FONT_FAMILY}; color: ${text}; background: #fff; overflow-wrap: break-word; text-rendering: geometricPrecision; }
svg { display: block; }
section, tbody, svg, .notice, .row, .summary { page-break-inside: avoid; break-inside: avoid; }
section { padding-top: 13px; }
section.breakable { page-break-inside: auto; break-inside: auto; }
article + article { page-break-before: always; }
h2, h3, thead, .legend { page-break-after: avoid; }
table + .caption { page-break-before: avoid; }
.pair { display: flex; justify-content: space-between; page-break-inside: avoid; }
.pair > div { width: calc(50% - ${COLUMN_GAP / 2}px); }
section > .pair { margin-top: 4px; }
.columns { column-count: 2; column-gap: ${COLUMN_GAP}px; }
h2 { padding-bottom: 3px; border-bottom: 1px solid ${text}; font-size: 12px; color: ${summarySurface}; }
h3 { margin-top: 3px; font-size: 1em; }
.caption, .secondary, .label, .disclaimer, small { color: ${textSecondary}; font-weight: normal; }
.caption, .disclaimer { margin-top: 4px; font-size: 9.5px; }
.disclaimer { margin-bottom: 7px; }
.secondary { white-space: nowrap; }
.chart { margin-top: 5px; }

header { display: flex; align-items: baseline; padding-bottom: 5px; border-bottom: 2.5px solid ${summarySurface}; font-size: 12px; }
header b { flex: 1; font-size: 13px; color: ${summarySurface}; }
.ring { display: inline-block; width: 13px; height: 13px; margin: 0 4px -2px 14px; border: 3px solid ${accent}; border-radius: 50%; }
h1 { margin-top: 10px; font-size: 21px; line-height: 1.2; text-align: left; }
.title-block { display: flex; margin-top: 8px; }
.title-block > div { flex: 1; min-width: 0; padding: 0 12px 0 8px; border-left: 2px solid ${RULE_COLOR}; }
.title-block .label { font-size: 9.5px; }
.notes { margin-top: 8px; white-space: pre-wrap; unicode-bidi: plaintext; }
.notes.list { column-count: 3; column-gap: 1.5em; }

.summary { margin-top: 10px; border: 1px solid ${summarySurface}; }
.lead { display: flex; align-items: center; padding: 7px 12px; background: ${field}; }
.primary { flex: 1; min-width: 0; }
.primary .value { font-size: 26px; line-height: 1.15; color: ${summarySurface}; }
.status { max-width: 45%; padding-left: 16px; text-align: right; }
.status .badge { padding: 4px 12px; border-width: 1.5px; font-size: 14px; }
.status p { margin-top: 3px; }
.key-figures { display: flex; border-top: 1px solid ${RULE_COLOR}; }
.key-figures > div { flex: 1; padding: 5px 12px; }
.key-figures > div + div { border-left: 1px solid ${RULE_COLOR}; }
.key-figures .value { font-size: 14px; }

.badge, .tag { display: inline-block; border: 1px solid; border-radius: 3px; font-weight: bold; color: ${textSecondary}; }
.badge { padding: 0 6px; font-size: 10px; }
.tag { flex: none; width: 68px; margin-right: 8px; font-size: 9px; line-height: 1.4; text-align: center; }
.badge.success, .tag.success { color: ${success}; background: ${successSurface}; }
.badge.warning, .tag.warning { color: ${warning}; background: ${warningSurface}; }
.badge.danger, .tag.danger { border-color: ${danger}; color: #fff; background: ${danger}; }
.notice { display: flex; align-items: baseline; margin-top: 4px; }
.notice p { flex: 1; min-width: 0; }
.remark { margin-top: 5px; }
.remark.warning, .remark.danger { padding: 4px 6px; }
.remark.warning, tbody.warning { background: ${warningSurface}; }
.remark.danger, tbody.danger { background: ${dangerSurface}; }

.row { display: flex; justify-content: space-between; padding: 2.5px 0; border-bottom: 0.5px solid ${RULE_COLOR}; }
.row > bdi { min-width: 0; text-align: left; }
.row > span { flex: none; max-width: 66%; padding-left: 1em; text-align: right; }
.row.total { margin-top: -1px; border-top: 1px solid ${text}; font-weight: bold; }
.answer { margin: 6px 0 2px; font-size: 13px; font-weight: bold; }
.answer .badge { margin-left: 6px; vertical-align: 1px; }
ul { margin: 3px 0 0 1.2em; }
li { margin-top: 1.5px; }

table { width: 100%; border-collapse: collapse; font-size: 9.5px; line-height: 1.25; }
thead { display: table-header-group; }
thead, tbody { border-bottom: 0.5px solid ${RULE_COLOR}; }
th, td { padding: 2.5px 4px; vertical-align: top; }
th { background: ${field}; }
.number { text-align: right; }
td.number { white-space: nowrap; }
.text { text-align: left; }
td.text { unicode-bidi: plaintext; }
td.text:first-child { font-weight: bold; }
td.text:nth-child(-n + 2) { max-width: 120px; }
.number + .text { padding-left: 12px; }
.row-notes td { padding: 0 4px 3px 12px; font-size: 8.5px; line-height: 1; color: ${textSecondary}; }
.danger .row-notes td { font-weight: bold; color: ${danger}; }
.warning .row-notes td { font-weight: bold; color: ${warning}; }
small { display: block; font-size: 9px; }
.contents { font-size: 11px; }
.contents td { padding: 6px 4px; }
.contents td:first-child { width: 45%; }

.math { font-family: "Times New Roman", Times, serif; font-size: 1.15em; line-height: 1.25; white-space: nowrap; color: ${text}; }
.equation { display: inline-block; margin: 0.45em 1.3em 0 0; font-size: 1.25em; }
.variable, .constant { padding: 0 0.08em; }
.variable { font-style: italic; }
.operator { padding: 0 0.25em; }
sub, sup { font-size: 0.68em; font-style: normal; line-height: 0; }
sup { padding-left: 0.15em; vertical-align: 0.5em; }
sub { vertical-align: -0.3em; }
.fraction { display: inline-table; margin: 0 0.12em; border-collapse: collapse; text-align: center; vertical-align: 0.62em; }
.fraction > span { display: table-row; }
.fraction > span + span { border-top: 1px solid; line-height: 1.55; }
.group { display: inline-block; margin: 2px 0.1em 0; padding: 0 0.15em; border: solid; border-width: 0 1px; }
.round { border-radius: 0.4em / 50%; }
.square { position: relative; }
.square::before, .square::after { content: ""; position: absolute; top: 0; bottom: 0; width: 0.25em; border: solid; border-width: 1px 0; }
.square::before { left: 0; }
.square::after { right: 0; }
.group + sup { vertical-align: 1.5em; }
.symbol { margin-right: 0.6em; white-space: nowrap; }
`;

/** The printable width in CSS pixels, less one on each side so that borders are not clipped. */
export function getContentWidth(paperSize: PaperSize): number {
  return Math.floor((PAPER_SIZES_IN[paperSize].width - 2 * PAGE_MARGIN_IN) * PIXELS_PER_INCH) - 2;
}

/** Escapes every ASCII character but letters, digits and spaces, so `value` cannot end the string or the style element. */
function quoteCssString(value: string): string {
  return `"${value.replace(/[^a-z0-9 \u00a0-\uffff]/gi, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

/**
 * `runningText` is printed in the margins after the first page. Margin boxes are in rules of their own
 * because WebKit has none. The body's `min-width` makes WebKit scale its narrower print layout to the
 * same line breaks as Chromium's.
 */
export function buildStylesheet(
  paperSize: PaperSize,
  runningText: { header: string; footer: string },
): string {
  const bodyWidth = getContentWidth(paperSize) + 2;
  const marginFont = `font: 9px ${FONT_FAMILY}; color: ${textSecondary};`;
  return `
@page { size: ${paperSize}; margin: ${PAGE_MARGIN_IN}in; }
@page { @top-left { content: ${quoteCssString(runningText.header)}; ${marginFont} } }
@page { @bottom-left { content: ${quoteCssString(runningText.footer)}; ${marginFont} } }
@page { @bottom-right { content: "Page " counter(page) " of " counter(pages); ${marginFont} } }
@page :first { @top-left { content: none; } @bottom-left { content: none; } }
${CONTENT_RULES}
body { min-width: ${bodyWidth}px; padding: 0 1px; }
@media screen { body { width: ${bodyWidth}px; margin: ${PAGE_MARGIN_IN}in auto; } article + article { margin-top: 0.75in; } }
`;
}
