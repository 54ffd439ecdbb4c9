import { createRunSource, formatText } from '../../../test/support/reportQueries';
import { solveRun } from '../../../test/support/systemBuilders';
import { buildLossChart } from './lossChart';

const chart = buildLossChart(
  createRunSource([{ materialId: 'pex' }]),
  solveRun([{ materialId: 'pex', sizeId: '1' }]),
);

it('marks the design flow', () => {
  expect(chart?.markers[0]?.point).toEqual({ x: 10, y: expect.closeTo(20.9, 2) });
});

it('shades the flows above the velocity limit', () => {
  const band = chart?.bands[0];
  expect([band?.from, formatText(band?.label)]).toEqual([expect.closeTo(8.82, 2), 'Over 8 ft/s']);
});

it('draws the proposed size dashed', () => {
  expect(chart?.series[0]).toMatchObject({ label: '1″', isDashed: true });
});

it('has a text equivalent', () => {
  // 20.90 × 1.5^1.852
  expect(formatText(chart?.description)).toMatch(
    /^Friction loss is 20\.90 psi at 10 GPM and 44\.(29|30) psi at 15 GPM\.$/,
  );
});
