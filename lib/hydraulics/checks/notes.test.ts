import { listCauses, solveRun } from '../../../test/support/systemBuilders';
import { findRangeNote } from './notes';

const PIPE = { diameterIn: 1, tempF: 60 };

it.each([
  ['hw', 10, undefined],
  ['hw', 10.01, 'hw-high-velocity'],
  ['dw', 10.01, undefined],
  // Re 4000 is 0.5838 ft/s in a 1 in diameter at 60 °F.
  ['hw', 0.583, 'hw-low-reynolds'],
  ['hw', 0.584, undefined],
] as const)('under %s at %d ft/s notes %s', (method, velocityFps, expectedCause) => {
  expect(findRangeNote(PIPE, method, { velocityFps, reynolds: null })?.[0]).toBe(expectedCause);
});

it.each([
  [1999.99, 'laminar'],
  [2000, 'transitional'],
  [3999.99, 'transitional'],
  [4000, undefined],
])('under Darcy-Weisbach at Re %d notes %s', (reynolds, expectedCause) => {
  expect(findRangeNote(PIPE, 'dw', { velocityFps: 1, reynolds })?.[0]).toBe(expectedCause);
});

it.each([
  ['hw', 39.9, true],
  ['hw', 40, false],
  ['hw', 75, false],
  ['hw', 75.1, true],
  ['dw', 120, false],
] as const)('notes the temperature under %s at %d °F: %s', (method, tempF, isExpected) => {
  expect(listCauses(solveRun([{}], { method, tempF })).includes('hw-temperature')).toBe(isExpected);
});

it.each([
  [{}, true],
  [{ fittingCounts: { coupling: 1 } }, false],
  [{ extraLengthFt: 1 }, false],
  [{ riseFt: -1 }, false],
])('notes straight pipe with %j: %s', (pipe, isExpected) => {
  expect(listCauses(solveRun([pipe])).includes('straight-pipe-only')).toBe(isExpected);
});

it.each([
  ['dw', true],
  ['hw', false],
] as const)('notes that a typed C selects the method under %s: %s', (method, isExpected) => {
  expect(listCauses(solveRun([{ cValue: 100 }], { method })).includes('override-method')).toBe(
    isExpected,
  );
});

it('leaves the status at pass', () => {
  const result = solveRun([{ flowGpm: 0.05 }]);
  expect(result.notes).toContainEqual(
    expect.objectContaining({ cause: 'hw-low-reynolds', pipeId: 'pipe' }),
  );
  expect(result.status.level).toBe('pass');
});
