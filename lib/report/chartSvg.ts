import { formatTrimmed } from '../units/formatNumber';
import type { Chart, ChartPoint } from './charts';

export interface ChartStyle {
  width: number;
  height: number;
  fontFamily: string;
  fontSize: number;
  colors: Record<'curve' | 'grid' | 'label' | 'shade' | 'shadeLabel' | 'background', string>;
}

const TICK_FRACTIONS = [0, 0.5, 1];
const LABEL_GAP = 6;
/** Approximate width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.6;

/** The chart as SVG markup, for both the screen and the PDF. A chart holds no user text. */
export function buildChartSvg(
  chart: Chart,
  { width, height, fontFamily, fontSize, colors }: ChartStyle,
): string {
  const { xMax, yMax, siAxis, shade, alternative, marker } = chart;
  const formatTick = (value: number): string => formatTrimmed(Number(value.toPrecision(3)), 3);
  const measureText = (text: string): number => text.length * fontSize * CHARACTER_WIDTH;
  const measureAxis = (max: number, unit: string): number =>
    Math.max(...[unit, formatTick(max), formatTick(max / 2)].map(measureText)) + LABEL_GAP;

  const left = measureAxis(yMax, chart.yUnit);
  const right = width - (siAxis ? measureAxis(yMax * siAxis.perUs, siAxis.unit) : 2);
  const top = fontSize * 2.2;
  const bottom = height - fontSize * 1.8;
  const toLeft = (x: number): number => left + ((right - left) * x) / xMax;
  const toTop = (y: number): number => bottom - ((bottom - top) * y) / yMax;

  // SvgXml does not decode entities, so the "<" of a tick such as "< 0.001" cannot be escaped.
  const drawText = (
    text: string,
    x: number,
    y: number,
    anchor: string,
    fill = colors.label,
  ): string =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${fill}" font-family="${fontFamily}" font-size="${fontSize}">${text.replace('<', '≤')}</text>`;
  const drawCurve = (points: ChartPoint[], attributes: string): string =>
    `<polyline points="${points.map(({ x, y }) => `${toLeft(x).toFixed(1)},${toTop(y).toFixed(1)}`).join(' ')}" fill="none" stroke-linejoin="round" stroke-linecap="round" ${attributes}/>`;

  const elements: string[] = [];
  if (shade) {
    const shadeLeft = toLeft(shade.fromX);
    const labelLeft = Math.min(shadeLeft, right - measureText(shade.label));
    elements.push(
      `<rect x="${shadeLeft}" y="${top}" width="${right - shadeLeft}" height="${bottom - top}" fill="${colors.shade}"/>`,
      drawText(shade.label, labelLeft, top - LABEL_GAP, 'start', colors.shadeLabel),
    );
  }
  for (const fraction of TICK_FRACTIONS) {
    const y = toTop(yMax * fraction);
    const baseline = y + fontSize / 3;
    const xLabel = formatTick(xMax * fraction) + (fraction === 1 ? ` ${chart.xUnit}` : '');
    elements.push(
      `<line x1="${left}" x2="${right}" y1="${y}" y2="${y}" stroke="${colors.grid}"/>`,
      drawText(formatTick(yMax * fraction), left - LABEL_GAP, baseline, 'end'),
      drawText(
        xLabel,
        toLeft(xMax * fraction),
        height - fontSize / 3,
        fraction === 1 ? 'end' : 'middle',
      ),
    );
    if (siAxis)
      elements.push(
        drawText(formatTick(yMax * fraction * siAxis.perUs), right + LABEL_GAP, baseline, 'start'),
      );
  }
  elements.push(drawText(chart.yUnit, left - LABEL_GAP, fontSize, 'end'));
  if (siAxis) elements.push(drawText(siAxis.unit, right + LABEL_GAP, fontSize, 'start'));
  if (alternative) {
    const endY = toTop(alternative.curve.at(-1)?.y ?? 0);
    elements.push(
      drawCurve(
        alternative.curve,
        `stroke="${colors.label}" stroke-width="1.5" stroke-dasharray="4 4"`,
      ),
      drawText(alternative.label, right - LABEL_GAP, endY - LABEL_GAP, 'end'),
    );
  }
  elements.push(
    drawCurve(chart.curve, `stroke="${colors.curve}" stroke-width="2.5"`),
    `<circle cx="${toLeft(marker.x)}" cy="${toTop(marker.y)}" r="6" fill="${colors.curve}" stroke="${colors.background}" stroke-width="2"/>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}
