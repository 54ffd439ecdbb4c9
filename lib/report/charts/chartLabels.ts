import { formatPhrase, type Phrase } from '../../units/phrase';
import type { Chart, ChartSeries } from './chart';
import { getMarkColor, type ChartStyle } from './chartStyle';
import { createBox, findFreeBox, listBoxesAround, type Box } from './labelLayout';
import type { Plot } from './plot';
import { estimateTextWidth, truncateText } from './svgText';

export interface ChartLabel {
  text: string;
  color: string;
  box: Box;
}

interface LabelRequest {
  label: Phrase | null;
  color: string;
  listCandidates: (width: number, height: number) => Box[];
}

const GAP = 5;
const MARKER_SIZE = 12;
const LINE_HEIGHT = 1.2;
/** The widest label, as a fraction of the plot's width. */
const MAX_WIDTH_FRACTION = 0.62;
/** Where to try a curve's label, as fractions of its points. */
const CURVE_FRACTIONS = [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 1];

/** Inside the band at its corners and edges, then above it. */
function listBandCandidates(band: Box, width: number, height: number): Box[] {
  const lefts = [band.left + GAP, band.right - GAP - width, (band.left + band.right - width) / 2];
  const canContain = band.bottom - band.top >= height + 2 && band.right - band.left >= width + GAP;
  const inset = Math.min(GAP, (band.bottom - band.top - height) / 2);
  const tops = [
    ...(canContain ? [band.top + inset, band.bottom - inset - height] : []),
    band.top - height - 2,
  ];
  return tops.flatMap((y) => lefts.map((x) => createBox({ x, y }, width, height)));
}

function listCurveCandidates(
  series: ChartSeries,
  plot: Plot,
  width: number,
  height: number,
): Box[] {
  // A muted curve starts on top of the main one, so its label goes where they have separated.
  const isMuted = series.color === 'muted';
  return (isMuted ? [...CURVE_FRACTIONS].reverse() : CURVE_FRACTIONS).flatMap((fraction) => {
    const point = series.points[Math.round(fraction * (series.points.length - 1))];
    if (!point) return [];
    const { x, y } = plot.scalePoint(point);
    const left = Math.min(x + GAP, plot.area.right - width);
    const tops = [y - GAP - height, y + GAP];
    return (series.isDashed && !isMuted ? tops.reverse() : tops).map((top) =>
      createBox({ x: left, y: top }, width, height),
    );
  });
}

function listRequests(chart: Chart, plot: Plot, { colors }: ChartStyle): LabelRequest[] {
  return [
    ...chart.bands.map((band): LabelRequest => ({
      label: band.label,
      color: colors[band.tone],
      listCandidates: (width, height) => listBandCandidates(plot.scaleBand(band), width, height),
    })),
    ...chart.series.map((series): LabelRequest => ({
      label: series.label,
      color: getMarkColor(series.color, colors),
      listCandidates: (width, height) => listCurveCandidates(series, plot, width, height),
    })),
    ...chart.markers.map((marker): LabelRequest => ({
      label: marker.label,
      color: colors.textSecondary,
      listCandidates: (width, height) =>
        listBoxesAround(plot.scalePoint(marker.point), width, height, GAP + 1),
    })),
  ];
}

/**
 * Positions each label clear of the curves, the markers and the other labels. A label with no free
 * position is omitted; `chart.description` still holds its content.
 */
export function layOutLabels(chart: Chart, plot: Plot, style: ChartStyle): ChartLabel[] {
  const { fontSize, format } = style;
  const { area } = plot;
  const maxWidth = (area.right - area.left) * MAX_WIDTH_FRACTION;
  const polylines = chart.series.map((series) => series.points.map(plot.scalePoint));
  const boxes = [
    createBox({ x: 0, y: 0 }, estimateTextWidth(plot.yUnit, fontSize) + GAP, fontSize * 1.4),
    ...chart.markers.map(({ point }) => {
      const { x, y } = plot.scalePoint(point);
      return createBox(
        { x: x - MARKER_SIZE / 2, y: y - MARKER_SIZE / 2 },
        MARKER_SIZE,
        MARKER_SIZE,
      );
    }),
  ];
  const bounds = { ...area, top: 0, right: style.width };

  const labels: ChartLabel[] = [];
  for (const { label, color, listCandidates } of listRequests(chart, plot, style)) {
    if (label === null) continue;
    const text = truncateText(formatPhrase(label, format), maxWidth, fontSize);
    const candidates = listCandidates(estimateTextWidth(text, fontSize), fontSize * LINE_HEIGHT);
    const box = findFreeBox(candidates, { bounds, boxes, polylines });
    if (!box) continue;
    boxes.push({ ...box, left: box.left - GAP, right: box.right + GAP });
    labels.push({ text, color, box });
  }
  return labels;
}
