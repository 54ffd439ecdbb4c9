import { calculateDemandGpm, calculateUpcDemandGpm, findMaxFixtureUnits } from './demandCurves';

describe('calculateDemandGpm', () => {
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
  ])(
    'reads %d units (flushometers: %s) as %d gpm',
    (fixtureUnits, hasFlushometers, expectedGpm) => {
      expect(calculateDemandGpm({ fixtureUnits, hasFlushometers })).toBe(expectedGpm);
    },
  );

  it.each([5000.1, -1, NaN])('throws for %d units', (fixtureUnits) => {
    expect(() => calculateDemandGpm({ fixtureUnits, hasFlushometers: false })).toThrow(RangeError);
  });
});

describe('calculateUpcDemandGpm', () => {
  it.each([
    [0, false, 0],
    [0, true, 0],
    [10, false, 8],
    [11, false, 8.5],
    [28, false, 19],
    [2, true, 22],
    [17, true, 33.5],
    [8300, true, 1000],
  ])(
    'reads %d units (flushometers: %s) as %d gpm',
    (fixtureUnits, hasFlushometers, expectedGpm) => {
      expect(calculateUpcDemandGpm({ fixtureUnits, hasFlushometers })).toBe(expectedGpm);
    },
  );

  it.each([8300.1, -1, NaN])('throws for %d units', (fixtureUnits) => {
    expect(() => calculateUpcDemandGpm({ fixtureUnits, hasFlushometers: false })).toThrow(
      RangeError,
    );
  });
});

describe('findMaxFixtureUnits', () => {
  it.each([
    [21.5, 'ipc', false, 25],
    [21.4, 'ipc', false, 20],
    [2.9, 'ipc', false, 0],
    [15, 'ipc', true, 5],
    [14, 'ipc', true, 0],
    [9000, 'ipc', false, 5000],
    [8.5, 'upc', false, 11],
    [0.5, 'upc', false, 0],
    [21.9, 'upc', true, 0],
    [9000, 'upc', false, 8300],
    [10, 'iapmo', false, null],
  ] as const)(
    'at %d gpm under %s (flushometers: %s) is %s',
    (flowGpm, method, hasFlushometers, expectedUnits) => {
      expect(findMaxFixtureUnits(flowGpm, method, hasFlushometers)).toBe(expectedUnits);
    },
  );
});
