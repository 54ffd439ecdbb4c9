import {
  createExampleHouse,
  createFactory,
  createOutlet,
  createPump,
  createValve,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import { calculatePlanCheck } from './planCheck';

describe('the factory example', () => {
  const planCheck = calculatePlanCheck(solveSystem(createFactory()));

  it('has 9.29 psi available for friction', () => {
    expect(planCheck?.availablePsi).toBeCloseTo(9.29, 2);
  });

  it('is 225 ft to the end of DE', () => {
    expect(planCheck).toMatchObject({ connection: { pipeId: 'DE' }, developedLengthFt: 225 });
  });

  it('spreads that pressure over the pipe and 37 ft of fittings', () => {
    expect(planCheck?.allowablePsiPer100Ft).toBeCloseTo(9.295 / 2.62, 2);
  });

  it('has no stricter path', () => {
    expect(planCheck?.stricterPath).toBeNull();
  });
});

// Both sides of the master bath have 50 − 6 − 8.66 − 20 = 15.34 psi, over 132 ft and 142 ft.
it('names a longer path that allows less loss than the critical one', () => {
  const planCheck = calculatePlanCheck(solveSystem(createExampleHouse()));
  expect(planCheck?.allowablePsiPer100Ft).toBeCloseTo(11.62, 2);
  expect(planCheck?.stricterPath?.connection.pipeId).toBe('master-bath-hot');
  expect(planCheck?.stricterPath?.allowablePsiPer100Ft).toBeCloseTo(10.8, 2);
});

// Hazen-Williams at 10.80 psi/100 ft: 3/4 in Type L loses 11.07 at 10 gpm, so 10 × 0.976^0.54.
it('gives capacities at the rate of the stricter path', () => {
  const table = calculatePlanCheck(solveSystem(createExampleHouse()))?.capacityTables.find(
    ({ pipeTypeId, isHot }) => pipeTypeId === 'copper-type-l' && !isHot,
  );
  expect(table?.rows.find(({ sizeId }) => sizeId === '3/4')?.maxFlowGpm).toBeCloseTo(9.87, 2);
});

it('has no table when another path has no pressure left for friction', () => {
  const pipes = [{ lengthFt: 400 }, { parentId: null, flowGpm: 1, riseFt: 50 }];
  const outlets = ['pipe', 'pipe-2'].map((id) =>
    createOutlet({ id: `${id}-end`, pipeId: id, requiredPsi: 20 }),
  );
  expect(calculatePlanCheck(solveRun(pipes, { lowestPsi: 40, outlets }))).toMatchObject({
    connection: { pipeId: 'pipe' },
    stricterPath: { connection: { pipeId: 'pipe-2' }, allowablePsiPer100Ft: 0 },
    capacityTables: [],
  });
});

it("starts from a valve's outlet", () => {
  const devices = [createValve({ pipeId: 'pipe-2', settingPsi: 60 })];
  const result = solveRun([{}, { lengthFt: 50 }], { lowestPsi: 130, requiredPsi: 20, devices });
  expect(calculatePlanCheck(result)).toMatchObject({
    startDeviceId: 'valve',
    startPsi: 50,
    availablePsi: 30,
    developedLengthFt: 150,
    allowablePsiPer100Ft: 60,
  });
});

it("adds a pump's boost", () => {
  const devices = [createPump({ boostPsi: 25 })];
  const result = solveRun([{}], { lowestPsi: 30, requiredPsi: 20, devices });
  expect(calculatePlanCheck(result)).toMatchObject({ boostPsi: 25, availablePsi: 35 });
});

it('has no rate and no table when the rise uses the pressure', () => {
  const result = solveRun([{ riseFt: 50 }], { lowestPsi: 40, requiredPsi: 20 });
  expect(calculatePlanCheck(result)).toMatchObject({
    allowablePsiPer100Ft: null,
    capacityTables: [],
  });
});

it.each<[string, Parameters<typeof solveRun>]>([
  ['without a supply', [[{}], { requiredPsi: 20 }]],
  ['without a required pressure', [[{}], { lowestPsi: 40 }]],
  [
    'where the required pressure is only a lower bound',
    [
      [{}],
      {
        demandMethod: 'upc',
        lowestPsi: 40,
        outlets: [createOutlet({ typedFixtureUnits: 10, hasTypedFlushometers: true })],
      },
    ],
  ],
  ['in a loop', [[{}], { sourceKind: 'loop' }]],
  ['for a found flow', [[{ flowGpm: null }], { lowestPsi: 40, flowGoal: 'open-outlet' }]],
])('is null %s', (_title, run) => {
  expect(calculatePlanCheck(solveRun(...run))).toBeNull();
});
