import {
  createExampleHouse,
  createLoss,
  createOutlet,
  createPipe,
  createTank,
  createValve,
  solveRun,
  solveSystem,
  type RunOptions,
} from '../../../test/support/systemBuilders';
import type { OutletInput, PipeInput } from '../input';
import type { UpcTableOutcome } from './types';
import { findUpcTableSizes } from './upcTable';

/** 20 fixture units through 100 ft from a 55 psi main. */
function readTable(
  options: RunOptions = {},
  pipe: Partial<PipeInput> = {},
  outlet: Partial<OutletInput> = {},
): UpcTableOutcome {
  const outlets = [createOutlet({ typedFixtureUnits: 20, requiredPsi: 15, ...outlet })];
  return findUpcTableSizes(
    solveRun([{ flowGpm: null, ...pipe }], {
      demandMethod: 'upc',
      lowestPsi: 55,
      outlets,
      ...options,
    }),
  );
}

it('gives the example house a 1 in meter and a 1-1/4 in supply', () => {
  expect(findUpcTableSizes(solveSystem(createExampleHouse('upc')))).toMatchObject({
    fixtureUnits: 28,
    pressurePsi: 40,
    minPressurePsi: 30,
    maxPressurePsi: 45,
    lengthFt: 142,
    columnLengthFt: 150,
    meterSizeIn: 1,
    supplySizeIn: 1.25,
  });
});

it.each<[string, RunOptions, Partial<PipeInput>, number]>([
  ['subtracts 0.5 psi per foot of rise', {}, { riseFt: 20 }, 45],
  ['adds nothing for a drop', {}, { riseFt: -20 }, 55],
  ['ignores the meter', { devices: [createLoss()] }, {}, 55],
  ['subtracts other losses', { devices: [createLoss({ lossKind: 'softener' })] }, {}, 49],
  ['rounds down', { lowestPsi: 45.9 }, {}, 45],
  ["takes 80% of a valve's setting", { devices: [createValve({ settingPsi: 50 })] }, {}, 40],
  ["takes the supply below a valve's 80%", { devices: [createValve({ settingPsi: 80 })] }, {}, 55],
  [
    "starts from a tank's cut-in",
    { sourceKind: 'open', devices: [createTank({ cutInPsi: 40, cutOutPsi: 60 })] },
    {},
    40,
  ],
])('%s', (_title, options, pipe, pressurePsi) => {
  expect(readTable(options, pipe)).toMatchObject({ pressurePsi });
});

it.each([
  [45, 30],
  [46, 46],
  [60, 46],
  [61, 61],
])('reads %d psi in the range from %d', (lowestPsi, minPressurePsi) => {
  expect(readTable({ lowestPsi })).toMatchObject({ minPressurePsi });
});

it.each([
  [100, 100],
  [101, 150],
])('reads %d ft in the %d ft column', (lengthFt, columnLengthFt) => {
  expect(readTable({}, { lengthFt })).toMatchObject({ columnLengthFt });
});

it('never gives the 1/2 in row, which is for branches', () => {
  expect(readTable({}, {}, { typedFixtureUnits: 1 })).toMatchObject({ supplySizeIn: 0.75 });
});

// The table allows 20 units in 3/4 in up to 40 ft. They draw 14 gpm, which is 9.3 ft/s in Type L.
it('reports the velocity of a size that the table allows', () => {
  expect(readTable({}, { sizeId: '1', lengthFt: 40 })).toMatchObject({
    supplySizeIn: 0.75,
    conflicts: [{ cause: 'high-velocity' }],
  });
});

it('reports a shortfall that a larger service would clear', () => {
  expect(readTable({}, { sizeId: '2' }, { requiredPsi: 53 })).toMatchObject({
    conflicts: [{ cause: 'outlet-short' }],
  });
});

it.each<[string, Parameters<typeof readTable>]>([
  ['other-method', [{ demandMethod: 'ipc' }]],
  ['no-single-service', [{ pipes: [createPipe(), createPipe({ id: 'second' })] }]],
  ['no-fixture-units', [{}, { flowGpm: 10 }, { typedFixtureUnits: 0 }]],
  ['flushometers', [{}, {}, { hasTypedFlushometers: true }]],
  ['typed-flow', [{}, {}, { continuousFlowGpm: 5 }]],
  ['no-supply-pressure', [{ lowestPsi: null }]],
  ['pressure-too-low', [{ lowestPsi: 29.9 }]],
  ['too-long', [{}, { lengthFt: 1001 }]],
  ['too-many-units', [{}, {}, { typedFixtureUnits: 900 }]],
])('does not apply: %s', (reason, parameters) => {
  expect(readTable(...parameters)).toMatchObject({ kind: 'not-applicable', reason });
});

it('compares the marked service, not the pipe before it', () => {
  const outlets = [createOutlet({ pipeId: 'pipe-2', typedFixtureUnits: 20, requiredPsi: 15 })];
  const pipes = [{ flowGpm: null }, { flowGpm: null, isService: true }];
  const result = solveRun(pipes, { demandMethod: 'upc', lowestPsi: 55, outlets });
  expect(findUpcTableSizes(result)).toMatchObject({ servicePipeId: 'pipe-2' });
});
