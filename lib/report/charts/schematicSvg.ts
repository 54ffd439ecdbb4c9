import type { Colors } from '../../theme/colors';
import { formatAmount } from '../../units/amount';
import { formatPhrase } from '../../units/phrase';
import type { ReportSource } from '../model';
import type { ChartStyle } from './chartStyle';
import {
  listSchematicRows,
  type SchematicRail,
  type SchematicRow,
  type SchematicSymbol,
} from './schematic';
import {
  drawText,
  estimateTextWidth,
  formatCoordinate,
  truncateText,
  wrapSvg,
  type SvgText,
} from './svgText';

export type SchematicStyle = Omit<ChartStyle, 'height' | 'target'>;

export interface SchematicSvgs {
  legend: string;
  /** One SVG for each row. Stacked without gaps they form the tree, and a page can break between any two. */
  strips: string[];
}

const LANE_WIDTH = 16;
const RAIL_LEFT = 9;
const TEXT_GAP = 13;
/** Column edges, as fractions of the width. */
const DETAIL_LEFT = 0.38;
const DETAIL_RIGHT = 0.88;

/** Drawn around the origin, with a stroke in the water's color. */
const SYMBOL_SHAPES: Record<SchematicSymbol, { path: string; isFilled: boolean }> = {
  source: { path: 'M-5 -5H5V5H-5Z', isFilled: true },
  junction: { path: 'M-2 0a2 2 0 1 0 4 0a2 2 0 1 0 -4 0', isFilled: true },
  outlet: { path: 'M-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0', isFilled: false },
  loss: { path: 'M0 -6L6 0L0 6L-6 0Z', isFilled: false },
  heater: { path: 'M-5 -6H5V6H-5ZM-2 -3V3M2 -3V3M-2 0H2', isFilled: false },
  pump: { path: 'M-6.5 0a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0M-3 -2H3L0 3.5Z', isFilled: false },
  valve: { path: 'M-5 -6H5L-5 6H5Z', isFilled: false },
  tank: { path: 'M-4.5 -2a4.5 4.5 0 0 1 9 0V2a4.5 4.5 0 0 1 -9 0ZM-4.5 0H4.5', isFilled: false },
};

const LEGEND_LABELS: Partial<Record<SchematicSymbol, string>> = {
  outlet: 'Outlet',
  loss: 'Meter or device',
  heater: 'Heater',
  pump: 'Pump',
  valve: 'Valve',
  tank: 'Tank',
};

function getWaterColor(isHot: boolean, colors: Colors): string {
  return isHot ? colors.accent : colors.primary;
}

function getLaneX(lane: number): number {
  return RAIL_LEFT + lane * LANE_WIDTH;
}

function drawLine(path: string, color: string): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="2"/>`;
}

function drawSymbol(
  symbol: SchematicSymbol,
  x: number,
  y: number,
  color: string,
  colors: Colors,
): string {
  const { path, isFilled } = SYMBOL_SHAPES[symbol];
  return `<path transform="translate(${formatCoordinate(x)} ${y})" d="${path}" fill="${isFilled ? color : colors.surface}" stroke="${color}" stroke-width="1.5" stroke-linejoin="round"/>`;
}

function drawRail(rail: SchematicRail, y: number, height: number, colors: Colors): string[] {
  const x = getLaneX(rail.lane);
  const feedX = x - LANE_WIDTH;
  const entryPath = {
    straight: `M${x} 0V${y}`,
    branch: `M${feedX} 0Q${feedX} ${y} ${x} ${y}`,
    none: null,
  }[rail.entry];
  return [
    ...rail.passingLines.map((isHot, lane) =>
      drawLine(`M${getLaneX(lane)} 0V${height}`, getWaterColor(isHot, colors)),
    ),
    ...(entryPath ? [drawLine(entryPath, getWaterColor(rail.isEntryHot, colors))] : []),
    ...(rail.hasExit ? [drawLine(`M${x} ${y}V${height}`, getWaterColor(rail.isHot, colors))] : []),
  ];
}

function listTexts(row: SchematicRow, baseline: number, style: SchematicStyle): SvgText[] {
  const { width, fontSize, colors, format } = style;
  const left = getLaneX(row.rail.lane) + TEXT_GAP;
  const secondBaseline = baseline + fontSize * 1.3;
  const flagColor = row.flag?.tone === 'danger' ? colors.danger : colors.warning;
  const flagText = row.flag ? formatPhrase(row.flag.label, format) : '';
  const fitText = (text: string, x: number, right: number): Pick<SvgText, 'text' | 'x'> => ({
    text: truncateText(text, right - x - TEXT_GAP / 2, fontSize),
    x,
  });
  const texts: SvgText[] = [
    {
      ...fitText(row.name, left, width * DETAIL_LEFT),
      y: baseline,
      color: colors.text,
      isBold: true,
    },
    {
      ...fitText(formatPhrase(row.detail, format), width * DETAIL_LEFT, width * DETAIL_RIGHT),
      y: baseline,
      color: colors.text,
    },
    {
      text: row.pressure ? formatAmount(row.pressure, format) : '',
      x: width - 1,
      y: baseline,
      color: colors.text,
      anchor: 'end',
      isBold: row.symbol === 'outlet',
    },
    {
      ...fitText(
        formatPhrase(row.outletText ?? '', format),
        left,
        width - estimateTextWidth(flagText, fontSize) - TEXT_GAP,
      ),
      y: secondBaseline,
      color: colors.textSecondary,
    },
    {
      text: flagText,
      x: width - 1,
      y: secondBaseline,
      color: flagColor,
      anchor: 'end',
      isBold: true,
    },
  ];
  return texts.filter(({ text }) => text !== '');
}

function drawStrip(row: SchematicRow, style: SchematicStyle): string {
  const { width, fontSize, colors } = style;
  const y = Math.ceil(fontSize * 0.95);
  const hasSecondLine = row.outletText !== null || row.flag !== null;
  const height = 2 * y + (hasSecondLine ? Math.ceil(fontSize * 1.3) : 0);
  const x = getLaneX(row.rail.lane);
  const elements = [
    `<path d="M${x + TEXT_GAP} ${height - 0.25}H${width}" stroke="${colors.border}" stroke-width="0.5"/>`,
    ...drawRail(row.rail, y, height, colors),
    drawSymbol(row.symbol, x, y, getWaterColor(row.rail.isHot, colors), colors),
    ...listTexts(row, y + fontSize * 0.35, style).map((text) =>
      drawText(text, { ...style, target: 'html' }),
    ),
  ];
  return wrapSvg(elements, width, height);
}

/** Explains the symbols and colors that `rows` use, and heads the pressure column. */
function drawLegend(rows: readonly SchematicRow[], style: SchematicStyle): string {
  const { width, fontSize, colors } = style;
  const y = Math.ceil(fontSize);
  const color = colors.textSecondary;
  const elements: string[] = [];
  let x = RAIL_LEFT;
  function addLabel(text: SvgText['text'], anchor?: SvgText['anchor']): void {
    const label = {
      text,
      x: anchor ? width - 1 : x + TEXT_GAP - 2,
      y: y + fontSize * 0.35,
      color,
      anchor,
    };
    elements.push(drawText(label, { ...style, target: 'html' }));
    x += estimateTextWidth(text, fontSize) + 2 * TEXT_GAP;
  }

  for (const isHot of rows.some(({ rail }) => rail.isHot) ? [false, true] : []) {
    elements.push(drawLine(`M${formatCoordinate(x - 7)} ${y}h14`, getWaterColor(isHot, colors)));
    addLabel(isHot ? 'Hot' : 'Cold');
  }
  for (const symbol of new Set(rows.map((row) => row.symbol))) {
    const label = LEGEND_LABELS[symbol];
    if (!label) continue;
    elements.push(drawSymbol(symbol, x, y, color, colors));
    addLabel(label);
  }
  if (rows.some(({ pressure }) => pressure)) addLabel('Flowing', 'end');
  return wrapSvg(elements, width, 2 * y + 4);
}

/** The labeled tree for the PDF. Text is escaped for HTML. */
export function buildSchematicSvgs({ result }: ReportSource, style: SchematicStyle): SchematicSvgs {
  const rows = listSchematicRows(result);
  return { legend: drawLegend(rows, style), strips: rows.map((row) => drawStrip(row, style)) };
}
