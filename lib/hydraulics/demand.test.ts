import { calculateDemandGpm, calculateFixtureDemand, type FixtureLoad } from './demand';

const NO_LOAD: FixtureLoad = {
  fixtureCounts: {},
  supplyKind: 'total',
  extraFixtureUnits: 0,
  hasExtraFlushometers: false,
  continuousFlowGpm: 0,
};
const HOUSE_COUNTS = {
  'bathroom-group-flush-tank-private': 2,
  'kitchen-sink-private': 1,
  'dishwasher-private': 1,
  'washing-machine-8-lb-private': 1,
};

it.each([
  [288, true, 108],
  [264, true, 104.5],
  [132, true, 77],
  [0, true, 0],
  [0.25, false, 3],
  [2, true, 15],
  [20, false, 19.6],
  [20.01, false, 21.5],
  [5000, false, 593],
])('reads %d units (flushometers: %s) as %d gpm', (fixtureUnits, hasFlushometers, expectedGpm) => {
  expect(calculateDemandGpm({ fixtureUnits, hasFlushometers })).toBe(expectedGpm);
});

it.each([5000.1, -1, NaN])('throws for %d units', (fixtureUnits) => {
  expect(() => calculateDemandGpm({ fixtureUnits, hasFlushometers: false })).toThrow(RangeError);
});

it.each([
  ['total', 11.4, 16],
  ['cold', 7.4, 12.8],
  ['hot', 6.4, 11.8],
] as const)('sums the %s load of a two-bathroom house', (supplyKind, fixtureUnits, demandGpm) => {
  const demand = calculateFixtureDemand({ ...NO_LOAD, fixtureCounts: HOUSE_COUNTS, supplyKind });
  expect(demand).toMatchObject({ fixtureUnits, demandGpm });
});

it('stays on a row that the sum reaches exactly', () => {
  const fixtureCounts = { 'water-closet-flush-tank-private': 25 };
  const demand = calculateFixtureDemand({ ...NO_LOAD, fixtureCounts, extraFixtureUnits: 5 });
  expect(demand).toMatchObject({ fixtureUnits: 60, demandGpm: 32 });
});

it('adds continuous flow after reading the table', () => {
  const load = { ...NO_LOAD, fixtureCounts: HOUSE_COUNTS, continuousFlowGpm: 5 };
  expect(calculateFixtureDemand(load).demandGpm).toBe(21);
});

it.each([
  [{ fixtureCounts: { ...HOUSE_COUNTS, 'water-closet-flushometer-valve-private': 1 } }, true],
  [{ fixtureCounts: { 'water-closet-flushometer-valve-private': 0 } }, false],
  [{ fixtureCounts: { 'water-closet-flushometer-tank': 1 } }, false],
  [{ fixtureCounts: { 'bathroom-group-flushometer-valve-private': 1 }, supplyKind: 'hot' }, false],
  [{ extraFixtureUnits: 10, hasExtraFlushometers: true }, true],
  [{ fixtureCounts: HOUSE_COUNTS, hasExtraFlushometers: true }, false],
] as const)('picks the column for %j', (load, isExpected) => {
  expect(calculateFixtureDemand({ ...NO_LOAD, ...load }).hasFlushometers).toBe(isExpected);
});
