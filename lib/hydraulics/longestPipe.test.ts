import { createPump, solveRun } from '../../test/support/systemBuilders';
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
