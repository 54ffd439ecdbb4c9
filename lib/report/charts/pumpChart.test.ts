import { PUMP_CURVE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { createRunSource, formatText } from '../../../test/support/reportQueries';
import { createPump } from '../../../test/support/systemBuilders';
import { buildPumpChart } from './pumpChart';

describe('a pump curve with a tank', () => {
  const chart = buildPumpChart(calculateSample(PUMP_CURVE), 'pump');

  it('has a system curve for each switch pressure, and the pump’s', () => {
    expect(chart?.series.map(({ label }) => formatText(label)).sort()).toEqual([
      'At 40 psi',
      'At 60 psi',
      'Pump',
    ]);
  });

  it('shades the operating range', () => {
    expect(chart?.bands).toMatchObject([
      { from: expect.closeTo(10.21, 2), to: expect.closeTo(11.94, 2) },
    ]);
  });

  it('has a text equivalent', () => {
    expect(formatText(chart?.description)).toMatch(/10\.21 GPM.*cut-out.*11\.94 GPM.*cut-in/);
  });
});

it('starts the system curve of a sized pump at the static head', () => {
  const source = createRunSource([{ materialId: 'pvc', sizeId: '1', lengthFt: 460, riseFt: 460 }], {
    sourceKind: 'open',
    requiredPsi: 60,
    devices: [createPump()],
  });
  expect(buildPumpChart(source, 'pump')?.series[0]?.points[0]?.y).toBeCloseTo(460 + 60 / 0.4331, 3);
});

it('is null for a pump that is not required', () => {
  const source = createRunSource([{}], { lowestPsi: 60, requiredPsi: 20, devices: [createPump()] });
  expect(buildPumpChart(source, 'pump')).toBeNull();
});
