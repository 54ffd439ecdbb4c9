import { SI_FORMAT, US_FORMAT } from '../../../test/support/reportQueries';
import { COLORS } from '../../theme/colors';
import type { Chart, ChartMarker } from './chart';
import { layOutLabels } from './chartLabels';
import { buildChartSvg, type ChartStyle } from './chartSvg';
import { createPlot } from './plot';

const STYLE: ChartStyle = {
  width: 320,
  height: 200,
  fontFamily: 'sans-serif',
  fontSize: 12,
  colors: COLORS.light,
  format: US_FORMAT,
  target: 'html',
};

function createMarker(x: number, y: number, label: string | null = null): ChartMarker {
  return { point: { x, y }, shape: 'dot', color: 'cold', label };
}

function createChart(overrides: Partial<Chart> = {}): Chart {
  const points = [
    { x: 0, y: 0 },
    { x: 20, y: 40 },
  ];
  return {
    title: 'Loss',
    description: '',
    xKind: 'flow',
    yKind: 'pressure',
    yUnitSuffix: null,
    series: [{ points, color: 'cold', isDashed: false, label: null }],
    markers: [createMarker(8, 30)],
    bands: [],
    ...overrides,
  };
}

function readNumbers(svg: string, pattern: RegExp): number[] {
  return (pattern.exec(svg) ?? []).slice(1).map(Number);
}

/** The y of the gridline that the tick label `text` belongs to. */
function readTickY(svg: string, text: string): number | undefined {
  return readNumbers(svg, new RegExp(`<path d="M[\\d.]+ ([\\d.]+)H[^>]*><text[^>]*>${text}<`))[0];
}

it('draws higher values nearer the top and further right', () => {
  const [x0 = NaN, y0 = NaN, x1 = NaN, y1 = NaN] = readNumbers(
    buildChartSvg(createChart(), STYLE),
    /points="([\d.]+),([\d.]+) ([\d.]+),([\d.]+)"/,
  );
  expect([x1 > x0, y1 < y0]).toEqual([true, true]);
});

it('draws a marker at the tick labels of its value', () => {
  const svg = buildChartSvg(createChart(), STYLE);
  const [tickX] = readNumbers(svg, /<text x="([\d.]+)"[^>]*"middle">8</);
  expect(readNumbers(svg, /<circle cx="([\d.]+)" cy="([\d.]+)"/)).toEqual([
    tickX,
    readTickY(svg, '30'),
  ]);
});

it('shades a band from its limit down to the axis', () => {
  const band = { axis: 'y', from: null, to: 20, tone: 'danger', label: null } as const;
  const svg = buildChartSvg(createChart({ bands: [band] }), STYLE);
  const [top = NaN, height = NaN] = readNumbers(
    svg,
    /<rect x="[\d.]+" y="([\d.]+)" width="[\d.]+" height="([\d.]+)"/,
  );
  expect([top, top + height]).toEqual([
    readTickY(svg, '20'),
    expect.closeTo(readTickY(svg, '0') ?? NaN, 0),
  ]);
});

it('scales both axes in metric units in SI', () => {
  // 40 psi is 276 kPa, and 20 gpm is 76 L/min.
  const texts = buildChartSvg(createChart(), { ...STYLE, format: SI_FORMAT }).match(
    /[^>]+(?=<\/text>)/g,
  );
  expect(texts).toEqual(['kPa', '0', '100', '200', '300', '60 L/min', '40', '20', '0']);
});

describe('a user’s text', () => {
  const chart = createChart({ markers: [createMarker(4, 30, '<b>A&B</b>')] });

  it('is escaped for HTML', () => {
    expect(buildChartSvg(chart, STYLE)).toContain('>&lt;b&gt;A&amp;B&lt;/b&gt;</text>');
  });

  it('has neither tags nor entities for SvgXml', () => {
    expect(buildChartSvg(chart, { ...STYLE, target: 'native' })).toContain('>‹b›A&B‹/b›</text>');
  });
});

describe('crowded labels', () => {
  const markers = Array.from({ length: 12 }, (_, index) =>
    createMarker(index * 1.8, 20, `Backflow preventer ${'W'.repeat(index * 4)}`),
  );
  const chart = createChart({ markers });
  const boxes = layOutLabels(chart, createPlot(chart, STYLE), STYLE).map(({ box }) => box);

  it('do not overlap', () => {
    const overlapping = boxes.filter((a) =>
      boxes.some(
        (b) =>
          a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
      ),
    );
    expect([boxes.length > 1, overlapping]).toEqual([true, []]);
  });

  it('stay within the width', () => {
    expect(boxes.filter(({ left, right }) => left < 0 || right > STYLE.width)).toEqual([]);
  });
});
