import { convertForDisplay, createAmount, getDisplayUnit } from '../../units/amount';
import { formatTrimmed } from '../../units/formatNumber';
import { createAxis, createExactAxis } from './axis';
import type { Chart, ChartBand, ChartPoint } from './chart';
import type { ChartStyle } from './chartStyle';
import type { Box, Position } from './labelLayout';
import { estimateTextWidth } from './svgText';

export interface Tick {
  /** The SVG coordinate along the tick's axis. */
  offset: number;
  text: string;
}

/** The geometry of a chart at one size and in one set of display units. */
export interface Plot {
  area: Box;
  xTicks: Tick[];
  yTicks: Tick[];
  yUnit: string;
  scalePoint: (point: ChartPoint) => Position;
  scaleBand: (band: ChartBand) => Box;
}

export const TICK_GAP = 8;
/** Room for a marker at the end of the x axis. */
const RIGHT_MARGIN = 8;
const INTERVAL_COUNT = 4;

function listBandEdges({ bands }: Chart, axis: ChartBand['axis']): number[] {
  return bands.flatMap((band) => (band.axis === axis ? [band.from ?? 0, band.to ?? 0] : []));
}

export function createPlot(chart: Chart, { width, height, fontSize, format }: ChartStyle): Plot {
  const convertX = (x: number): number => convertForDisplay(createAmount(chart.xKind, x), format);
  const convertY = (y: number): number => convertForDisplay(createAmount(chart.yKind, y), format);
  const formatTick = (value: number): string =>
    formatTrimmed(Number(value.toPrecision(value < 100 ? 3 : 6)), value < 100 ? 4 : 0, format);

  const points = [
    ...chart.series.flatMap((series) => series.points),
    ...chart.markers.map((marker) => marker.point),
  ];
  const xAxis = createExactAxis(
    points.reduce((max, { x }) => Math.max(max, convertX(x)), 0),
    INTERVAL_COUNT + 1,
  );
  // A profile's last tick is the developed length.
  const xTicks = chart.xKind === 'length' ? [...new Set([...xAxis.ticks, xAxis.max])] : xAxis.ticks;
  const yAxis = createAxis(
    [...points.map(({ y }) => y), ...listBandEdges(chart, 'y')].map(convertY),
    INTERVAL_COUNT,
  );

  const tickWidths = yAxis.ticks.map((tick) => estimateTextWidth(formatTick(tick), fontSize));
  const area: Box = {
    left: Math.max(...tickWidths) + TICK_GAP,
    top: fontSize * 2.4,
    right: width - RIGHT_MARGIN,
    bottom: height - fontSize * 2,
  };
  const scaleX = (x: number): number => area.left + ((area.right - area.left) * x) / xAxis.max;
  const scaleY = (y: number): number =>
    area.bottom - ((area.bottom - area.top) * (y - yAxis.min)) / (yAxis.max - yAxis.min);
  const clampX = (x: number): number => Math.min(area.right, scaleX(convertX(x)));
  const xUnit = getDisplayUnit(chart.xKind, format);

  return {
    area,
    xTicks: xTicks.map((tick) => ({
      offset: scaleX(tick),
      text: tick === xTicks.at(-1) ? `${formatTick(tick)} ${xUnit}` : formatTick(tick),
    })),
    yTicks: yAxis.ticks.map((tick) => ({ offset: scaleY(tick), text: formatTick(tick) })),
    yUnit: `${getDisplayUnit(chart.yKind, format)} ${chart.yUnitSuffix ?? ''}`.trim(),
    scalePoint: ({ x, y }) => ({ x: scaleX(convertX(x)), y: scaleY(convertY(y)) }),
    scaleBand: ({ axis, from, to }) =>
      axis === 'x'
        ? {
            ...area,
            left: from === null ? area.left : clampX(from),
            right: to === null ? area.right : clampX(to),
          }
        : {
            ...area,
            top: to === null ? area.top : scaleY(convertY(to)),
            bottom: from === null ? area.bottom : scaleY(convertY(from)),
          },
  };
}
