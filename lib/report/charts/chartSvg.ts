import type { Chart, ChartBand, ChartMarker, ChartSeries } from './chart';
import { layOutLabels, type ChartLabel } from './chartLabels';
import { getMarkColor, type ChartStyle } from './chartStyle';
import type { Box } from './labelLayout';
import { createPlot, TICK_GAP, type Plot } from './plot';
import { drawText, estimateTextWidth, formatCoordinate, wrapSvg } from './svgText';

export type { ChartStyle };

function drawRectangle({ left, top, right, bottom }: Box, fill: string): string {
  const [x, y, width, height] = [left, top, right - left, bottom - top].map(formatCoordinate);
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

function drawBand(band: ChartBand, plot: Plot, { colors }: ChartStyle): string {
  const fill = band.tone === 'danger' ? colors.dangerSurface : colors.successSurface;
  return drawRectangle(plot.scaleBand(band), fill);
}

/** A gridline at `y`, interrupted where it would run through a label. */
function drawGridline(y: number, area: Box, labels: readonly ChartLabel[], color: string): string {
  const gaps = labels
    .filter(({ box }) => box.top <= y && y <= box.bottom)
    .sort((a, b) => a.box.left - b.box.left)
    .map(({ box }) => {
      const [start, end] = [Math.max(area.left, box.left - 3), Math.min(area.right, box.right + 1)];
      return `H${formatCoordinate(start)}M${formatCoordinate(end)} ${formatCoordinate(y)}`;
    });
  const path = `M${formatCoordinate(area.left)} ${formatCoordinate(y)}${gaps.join('')}H${formatCoordinate(area.right)}`;
  return `<path d="${path}" fill="none" stroke="${color}"/>`;
}

/** Drawn from the last tick, which has the unit. A label that would touch the next one is omitted. */
function drawXLabels({ xTicks }: Plot, style: ChartStyle): string[] {
  const { width, height, fontSize, colors } = style;
  let freeRight = width;
  return [...xTicks].reverse().flatMap(({ offset, text }) => {
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    const x = Math.min(offset, width - halfWidth);
    if (x + halfWidth > freeRight) return [];
    freeRight = x - halfWidth - TICK_GAP;
    const y = height - fontSize * 0.4;
    return drawText({ text, x, y, color: colors.textSecondary, anchor: 'middle' }, style);
  });
}

function drawAxes(plot: Plot, labels: readonly ChartLabel[], style: ChartStyle): string[] {
  const { area, yTicks } = plot;
  const { fontSize, colors } = style;
  const color = colors.textSecondary;
  const yLabels = yTicks.flatMap(({ offset, text }) => [
    drawGridline(offset, area, labels, colors.border),
    drawText(
      { text, x: area.left - TICK_GAP, y: offset + fontSize / 3, color, anchor: 'end' },
      style,
    ),
  ]);
  return [
    drawText({ text: plot.yUnit, x: 0, y: fontSize, color }, style),
    ...yLabels,
    ...drawXLabels(plot, style),
  ];
}

function drawSeries(series: ChartSeries, plot: Plot, { colors }: ChartStyle): string {
  const points = series.points
    .map(plot.scalePoint)
    .map(({ x, y }) => `${formatCoordinate(x)},${formatCoordinate(y)}`);
  const stroke = series.isDashed
    ? 'stroke-width="2" stroke-dasharray="5 5"'
    : 'stroke-width="2.5" stroke-linecap="round"';
  return `<polyline points="${points.join(' ')}" fill="none" stroke="${getMarkColor(series.color, colors)}" stroke-linejoin="round" ${stroke}/>`;
}

function drawMarker(marker: ChartMarker, plot: Plot, { colors }: ChartStyle): string {
  const { x, y } = plot.scalePoint(marker.point);
  const color = getMarkColor(marker.color, colors);
  const attributes = {
    dot: `r="3.5" fill="${color}"`,
    point: `r="6" fill="${color}" stroke="${colors.surface}" stroke-width="2"`,
    ring: `r="5" fill="${colors.surface}" stroke="${color}" stroke-width="2.5"`,
  }[marker.shape];
  return `<circle cx="${formatCoordinate(x)}" cy="${formatCoordinate(y)}" ${attributes}/>`;
}

/** The chart as SVG markup, for both the screen and the PDF. The title is not drawn. */
export function buildChartSvg(chart: Chart, style: ChartStyle): string {
  const plot = createPlot(chart, style);
  const labels = layOutLabels(chart, plot, style);
  const elements = [
    ...chart.bands.map((band) => drawBand(band, plot, style)),
    ...drawAxes(plot, labels, style),
    ...chart.series.map((series) => drawSeries(series, plot, style)),
    ...chart.markers.map((marker) => drawMarker(marker, plot, style)),
    ...labels.map(({ text, color, box }) =>
      drawText({ text, color, x: box.left, y: box.top + style.fontSize * 0.95 }, style),
    ),
  ];
  return wrapSvg(elements, style.width, style.height);
}
