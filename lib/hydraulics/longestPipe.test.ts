import { createPump, createTank, solveRun } from '../../test/support/systemBuilders';
import { findLongestPipe } from './longestPipe';

const PRESSURES = { lowestPsi: 50, requiredPsi: 20 };

// The default pipe loses 11.0706 psi per 100 ft.
it.each([
  ['straight pipe', {}, {}, 3000 / 11.0706],
  ['a rise and fittings', { riseFt: 20, extraLengthFt: 30 }, {}, 2133.8 / 11.0706 - 30],
  ['a fitting allowance', {}, { fittingAllowancePercent: 50 }, 2000 / 11.0706],
  ['a boost resolved for 100 ft', {}, { lowestPsi: 20, devices: [createPump()] }, 100],
  ['a rise that uses the pressure', { riseFt: 70 }, {}, 0],
])('finds the length with %s', (_title, pipe, options, expectedFt) => {
  expect(findLongestPipe(solveRun([pipe], { ...PRESSURES, ...options }))).toBeCloseTo(
    expectedFt,
    1,
  );
});

it.each([
  ['without a required pressure', [{}], { lowestPsi: 50 }],
  ['for two pipes', [{}, {}], PRESSURES],
  ['for a solved flow', [{}], { ...PRESSURES, flowGoal: 'required-pressure' as const }],
])('is null %s', (_title, pipes, options) => {
  expect(findLongestPipe(solveRun(pipes, options))).toBeNull();
});

// A 65 psi boost leaves 5 psi for friction before the 60 psi cut-out.
it("stops where a typed boost no longer reaches a tank's cut-out", () => {
  const devices = [
    createPump({ boostPsi: 65 }),
    createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 }),
  ];
  const result = solveRun([{ lengthFt: 20 }], { sourceKind: 'open', requiredPsi: 20, devices });
  expect(findLongestPipe(result)).toBeCloseTo((100 * 5) / 11.0706, 1);
});
