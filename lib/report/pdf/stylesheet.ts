import { COLORS } from '../../theme/colors';

/** System fonts: Helvetica on iOS, Roboto on Android. Unquoted, since SVG attributes use it too. */
export const FONT_FAMILY = 'Helvetica, Roboto, Arial, sans-serif';
/** Darker than the screen's border, which a laser printer drops. */
export const RULE_COLOR = '#BCC6D0';

const { text, textSecondary, summarySurface, accent, field, danger, warning, success } =
  COLORS.light;

// The `@page` margin must equal the one in lib/pdf/sharePdf.ts. The page number is in a rule of its
// own because WebKit has no margin boxes. The body's `min-width` is the printable width, which makes
// WebKit scale its narrower print layout to the same line breaks as Chromium's.
export const STYLESHEET = `
@page { size: Letter; margin: 0.5in; }
@page { @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9px ${FONT_FAMILY}; color: ${textSecondary}; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; text-size-adjust: none; }
body { margin: 0; min-width: 7.5in; padding: 0 1px; font: 12px/1.35 ${FONT_FAMILY}; color: ${text}; background: #fff; overflow-wrap: break-word; }
@media screen { body { width: 7.5in; margin: 0.5in auto; } .page + .page { margin-top: 0.75in; } }
svg { display: block; margin-top: 0.4em; }
section, tr, .notice, .row, footer { page-break-inside: avoid; }
section, .columns { margin-top: 1.4em; }
.page .columns section:first-child { margin-top: 0; }
section.breakable { page-break-inside: auto; }
.page + .page { page-break-before: always; }
.columns { display: flex; justify-content: space-between; }
.columns > div { width: 48%; }
h2 { padding-bottom: 0.25em; border-bottom: 1px solid ${text}; font-size: 1.05em; color: ${summarySurface}; page-break-after: avoid; }
.caption, .si { color: ${textSecondary}; font-weight: normal; }
.caption { margin-top: 0.35em; font-size: 0.9em; }
.si { white-space: nowrap; }

header { display: flex; align-items: baseline; padding-bottom: 5px; border-bottom: 2.5px solid ${summarySurface}; font-size: 12px; }
header b { flex: 1; font-size: 14px; color: ${summarySurface}; }
.ring { display: inline-block; width: 13px; height: 13px; margin: 0 4px -2px 14px; border: 3px solid ${accent}; border-radius: 50%; }
.title { display: flex; justify-content: space-between; margin-top: 0.9em; }
.title > div:first-child { flex: 1; min-width: 0; }
h1 { font-size: 1.7em; line-height: 1.2; text-align: left; }
.subtitle { margin-top: 0.3em; color: ${textSecondary}; }
.preparer { max-width: 40%; margin-left: 2em; padding-left: 1em; border-left: 1px solid ${RULE_COLOR}; }
.preparer .caption { margin: 0; }
.notes { margin-top: 0.7em; padding-left: 0.8em; border-left: 2px solid ${RULE_COLOR}; white-space: pre-wrap; unicode-bidi: plaintext; }
.notes.list { column-count: 3; column-gap: 1.5em; }

.figures { display: flex; margin: 1em 0 0.7em; border: 1px solid ${summarySurface}; }
.figures > div { flex: 1 1 auto; padding: 0.65em 1em; border-left: 1px solid ${RULE_COLOR}; }
.figures > div:first-child { border: 0; background: ${field}; }
.figures .value { font-size: 2em; line-height: 1.15; }
.status { font-weight: bold; }
.status.pass { color: ${success}; }
.status.fail { color: ${danger}; }

.notice { display: flex; align-items: baseline; margin-top: 0.35em; }
.notice p { flex: 1; }
.tag { width: 6.6em; margin-right: 0.9em; border: 1px solid ${textSecondary}; font-size: 0.8em; font-weight: bold; line-height: 1.4; letter-spacing: 0.04em; text-align: center; text-transform: uppercase; color: ${textSecondary}; }
.danger .tag { border-color: ${danger}; background: ${danger}; color: #fff; }
.warning .tag { border: 2px solid ${warning}; line-height: 1.2; color: ${warning}; }

.row { display: flex; justify-content: space-between; padding: 0.3em 0; border-bottom: 0.5px solid ${RULE_COLOR}; }
.row > bdi { min-width: 0; text-align: left; }
.row > span { flex: none; max-width: 70%; padding-left: 1em; text-align: right; }
.row.total { margin-top: -1px; border-top: 1px solid ${text}; font-weight: bold; }
.page .columns.working { margin-top: 0.5em; }
.answer { margin: 0.5em 0 0.1em; font-size: 1.25em; font-weight: bold; }
ul { margin: 0.3em 0 0 1.2em; }
li { margin-top: 0.15em; }

table { width: 100%; border-collapse: collapse; font-size: 10px; line-height: 1.25; }
thead { display: table-header-group; }
th, td { padding: 3px; border-bottom: 0.5px solid ${RULE_COLOR}; text-align: right; vertical-align: top; }
thead tr { background: ${field}; }
th { width: 5.8%; padding-bottom: 0; border: 0; vertical-align: bottom; }
th.number { width: 3%; }
th.pipe { width: 22%; }
thead td { padding-top: 1px; }
td { white-space: nowrap; }
td.text { white-space: normal; }
th.text, td.text { text-align: left; }
table small { display: block; font-size: 9px; font-weight: normal; color: ${textSecondary}; }
tr.total td { border-top: 1px solid ${text}; border-bottom: 1px solid ${text}; font-weight: bold; }
.detail { display: inline-block; margin-right: 1.4em; }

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

footer { margin-top: 1.4em; padding-top: 0.45em; border-top: 1px solid ${text}; }

.medium { font-size: 11px; line-height: 1.3; }
.medium section, .medium .columns, .medium footer { margin-top: 1.1em; }
.medium .row { padding: 0.22em 0; }
.compact { font-size: 10px; line-height: 1.25; }
.compact section, .compact .columns, .compact footer { margin-top: 0.9em; }
.compact .row { padding: 0.15em 0; }
.compact .notice { margin-top: 0.2em; }
`;
