import { createPump, createTank, solveRun } from '../../test/support/systemBuilders';
import { calculatePumpChart } from './pumpChart';

const CURVE = [
  { flowGpm: 0, headFt: 380 },
  { flowGpm: 10, headFt: 275 },
  { flowGpm: 14, headFt: 174 },
];

/** The default pipe loses 25.56 ft at 10 gpm. */
function calculateFrictionFt(flowGpm: number): number {
  return 25.5613 * (flowGpm / 10) ** 1.852;
}

it('draws one system curve at cut-out and one at cut-in', () => {
  const devices = [
    createPump({ curve: CURVE }),
    createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 }),
  ];
  const chart = calculatePumpChart(
    solveRun([{ riseFt: 100 }], { sourceKind: 'open', devices }),
    'pump',
  );
  const frictionFt = calculateFrictionFt(chart?.maxFlowGpm ?? NaN);
  expect(
    chart?.systemCurves.map(({ condition, points }) => [
      condition,
      points[0].headFt,
      points.at(-1)?.headFt,
    ]),
  ).toEqual([
    ['cut-out', expect.closeTo(238.54, 2), expect.closeTo(238.54 + frictionFt, 1)],
    ['cut-in', expect.closeTo(192.36, 2), expect.closeTo(192.36 + frictionFt, 1)],
  ]);
});

it('draws straight lines no further than their points', () => {
  const curve = CURVE.slice(1);
  const chart = calculatePumpChart(
    solveRun([{}], { sourceKind: 'open', devices: [createPump({ curve })] }),
    'pump',
  );
  expect([chart?.pumpCurve[0], chart?.pumpCurve.at(-1)]).toEqual(curve);
});

it('subtracts the supply from the head required for an outlet', () => {
  const chart = calculatePumpChart(
    solveRun([{}], { lowestPsi: 20, requiredPsi: 63.31, devices: [createPump()] }),
    'pump',
  );
  expect(chart?.pumpCurve).toEqual([]);
  expect(chart?.systemCurves[0].points.at(-1)).toEqual({
    flowGpm: 15,
    headFt: expect.closeTo(100 + calculateFrictionFt(15), 1),
  });
});

it("starts a loop's curve at no head, wherever its pump is", () => {
  const result = solveRun([{ riseFt: 50 }], {
    sourceKind: 'loop',
    devices: [createPump({ position: 'end' })],
  });
  const points = calculatePumpChart(result, 'pump')?.systemCurves[0].points;
  expect([points?.[0].headFt, points?.at(-1)?.headFt]).toEqual([
    0,
    expect.closeTo(calculateFrictionFt(15), 1),
  ]);
});

it('is null without a supply', () => {
  expect(
    calculatePumpChart(solveRun([{}], { devices: [createPump({ curve: CURVE })] }), 'pump'),
  ).toBeNull();
});
