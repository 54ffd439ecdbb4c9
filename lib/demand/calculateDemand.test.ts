import type { SupplyKind } from '../catalog/fixtures';
import { calculateDemand, findDemandProblem } from './calculateDemand';
import type { DemandOptions, PipeLoad } from './types';

const IPC: DemandOptions = { method: 'ipc', fixtureValues: {} };
const UPC: DemandOptions = { method: 'upc', fixtureValues: {} };
const IAPMO: DemandOptions = { method: 'iapmo', fixtureValues: {} };

const GROUP = 'bathroom-group-flush-tank-private';
const FLUSHOMETER = 'water-closet-flushometer-valve-private';
const APPLIANCE_COUNTS = {
  'kitchen-sink-private': 1,
  'dishwasher-private': 1,
  'washing-machine-8-lb-private': 1,
};
const TWO_BATH_COUNTS = { ...APPLIANCE_COUNTS, [GROUP]: 2 };
/** The fixtures of example_house_outlets.csv. */
const EXAMPLE_HOUSE_COUNTS = {
  ...APPLIANCE_COUNTS,
  'hose-bibb': 2,
  'water-closet-flush-tank-private': 3,
  'lavatory-private': 4,
  'bathtub-private': 1,
  'shower-head-private': 1,
};

function createLoad(
  counts: Record<string, number>,
  supplyKind: SupplyKind = 'total',
  overrides: Partial<PipeLoad> = {},
): PipeLoad {
  const fixtureCounts = { cold: {}, hot: {}, total: {}, [supplyKind]: counts };
  return {
    fixtureCounts,
    typedFixtureUnits: 0,
    hasTypedFlushometers: false,
    dwellingCount: 0,
    ...overrides,
  };
}

it.each([
  [IPC, { fixtureUnits: 21.4, flowGpm: 21.5, tableRowUnits: 25 }],
  [UPC, { fixtureUnits: 28, flowGpm: 19, tableRowUnits: null }],
  [IAPMO, { fixtureUnits: null, flowGpm: 14, tableRowUnits: null }],
])('gives the service of the example house under %j', (options, expected) => {
  expect(calculateDemand(createLoad(EXAMPLE_HOUSE_COUNTS), options)).toMatchObject({
    ...expected,
    bound: null,
  });
});

it.each([IPC, UPC, IAPMO])('gives no flow for no load under $method', (options) => {
  expect(calculateDemand(createLoad({ 'dishwasher-private': 1 }, 'cold'), options)).toMatchObject({
    flowGpm: 0,
    bound: null,
  });
});

describe('under IPC', () => {
  it.each([
    ['total', 11.4, 16],
    ['cold', 7.4, 12.8],
    ['hot', 6.4, 11.8],
  ] as const)('sums the %s load of a two-bathroom house', (supplyKind, fixtureUnits, flowGpm) => {
    expect(calculateDemand(createLoad(TWO_BATH_COUNTS, supplyKind), IPC)).toMatchObject({
      fixtureUnits,
      flowGpm,
    });
  });

  it('stays on a row that the sum reaches exactly', () => {
    const load = createLoad({ 'water-closet-flush-tank-private': 25 }, 'total', {
      typedFixtureUnits: 5,
    });
    expect(calculateDemand(load, IPC)).toMatchObject({ fixtureUnits: 60, flowGpm: 32 });
  });

  it.each([
    [createLoad({ ...TWO_BATH_COUNTS, [FLUSHOMETER]: 1 }), true],
    [createLoad({ [FLUSHOMETER]: 0 }), false],
    [createLoad({ 'water-closet-flushometer-tank': 1 }), false],
    [createLoad({ 'bathroom-group-flushometer-valve-private': 1 }, 'hot'), false],
    [createLoad({}, 'total', { typedFixtureUnits: 10, hasTypedFlushometers: true }), true],
    [createLoad(TWO_BATH_COUNTS, 'total', { hasTypedFlushometers: true }), false],
  ])('picks the column for %j', (load, isExpected) => {
    expect(calculateDemand(load, IPC).hasFlushometers).toBe(isExpected);
  });
});

describe('bounds', () => {
  it.each([
    ['one lavatory', createLoad({ 'lavatory-private': 1 }), IPC, 0.8, 'upper'],
    ['the hot side of a bathroom group', createLoad({ [GROUP]: 1 }, 'hot'), IPC, 4.8, 'upper'],
    ['one flushometer', createLoad({ [FLUSHOMETER]: 1 }), IPC, 25, 'lower'],
    ['one hose bibb', createLoad({ 'hose-bibb': 1 }), UPC, 5, 'lower'],
    [
      'a lavatory with typed units',
      createLoad({ 'lavatory-private': 1 }, 'total', { typedFixtureUnits: 0.3 }),
      IPC,
      3,
      null,
    ],
    ['a fixture without a flow', createLoad({ 'kitchen-sink-public': 1 }), IPC, 8, null],
  ])('apply as specified to %s', (_description, load, options, flowGpm, bound) => {
    expect(calculateDemand(load, options)).toMatchObject({ flowGpm, bound });
  });
});

describe('under UPC', () => {
  it('counts a bathroom group as a bathtub, a lavatory and a water closet', () => {
    expect(calculateDemand(createLoad({ [GROUP]: 2 }), UPC).fixtureUnits).toBe(15);
  });

  it('counts only one first hose bibb across columns', () => {
    const fixtureCounts = { cold: { 'hose-bibb': 2 }, hot: {}, total: { 'hose-bibb': 1 } };
    expect(calculateDemand({ ...createLoad({}), fixtureCounts }, UPC).fixtureUnits).toBe(4.5);
  });

  it('reads the typed units of a flushometer on the flushometer curve', () => {
    const options = { ...UPC, fixtureValues: { [FLUSHOMETER]: 5 } };
    expect(calculateDemand(createLoad({ [FLUSHOMETER]: 4 }), options)).toMatchObject({
      fixtureUnits: 20,
      flowGpm: 35,
    });
  });

  it('requires no value for the flushometer of a group on a hot pipe', () => {
    const load = createLoad({ 'bathroom-group-flushometer-valve-private': 1 }, 'hot');
    expect(calculateDemand(load, UPC).fixtureUnits).toBe(3.75);
  });
});

describe('under IAPMO', () => {
  it('counts any number of hose bibbs as one continuous flow', () => {
    expect(calculateDemand(createLoad({ 'hose-bibb': 7 }), IAPMO).flowGpm).toBe(5);
  });

  it('uses a lowered flow', () => {
    const options = { ...IAPMO, fixtureValues: { 'shower-head-private': 1.5 } };
    expect(calculateDemand(createLoad({ 'shower-head-private': 1 }), options).flowGpm).toBe(1.5);
  });

  it('counts each unlisted fixture as continuous', () => {
    const options = { ...IAPMO, fixtureValues: { 'lavatory-public': 0.5 } };
    expect(
      calculateDemand(createLoad({ 'lavatory-public': 4, 'shower-head-private': 1 }), options)
        .flowGpm,
    ).toBe(4);
  });

  it('uses the multi-family probabilities', () => {
    // p = 0.92 × 0.055 × 20^−0.28 = 0.021871, so M = 48.116 and V = 258.85.
    const load = createLoad({ 'bathtub-private': 400 }, 'total', { dwellingCount: 400 });
    expect(calculateDemand(load, IAPMO).flowGpm).toBeCloseTo(
      48.116 + 2.3263479 * Math.sqrt(258.85),
      2,
    );
  });
});

describe('findDemandProblem', () => {
  it.each([
    [createLoad({ [FLUSHOMETER]: 1 }), UPC, { cause: 'unlisted-fixture', fixtureId: FLUSHOMETER }],
    [
      createLoad({ 'lavatory-public': 1 }),
      IAPMO,
      { cause: 'unlisted-fixture', fixtureId: 'lavatory-public' },
    ],
    [
      createLoad({ 'bar-sink-private': 1 }),
      IPC,
      { cause: 'unlisted-fixture', fixtureId: 'bar-sink-private' },
    ],
    [createLoad({}, 'total', { typedFixtureUnits: 1 }), IAPMO, { cause: 'typed-fixture-units' }],
    [
      createLoad({ 'lavatory-private': 1 }, 'total', { typedFixtureUnits: 5000 }),
      IPC,
      { cause: 'above-table' },
    ],
  ])('names what calculateDemand refuses in case %#', (load, options, expectedProblem) => {
    expect(findDemandProblem(load, options)).toEqual(expectedProblem);
    expect(() => calculateDemand(load, options)).toThrow(RangeError);
  });

  it('accepts the last row of the table', () => {
    expect(findDemandProblem(createLoad({}, 'total', { typedFixtureUnits: 8300 }), UPC)).toBeNull();
  });
});
