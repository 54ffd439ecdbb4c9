import { exceedsLimit, roundDown, roundUp } from './compare';

it('ignores only floating-point residue at a limit', () => {
  expect(exceedsLimit(0.1 + 0.2, 0.3)).toBe(false);
  expect(exceedsLimit(0.300001, 0.3)).toBe(true);
});

it.each([
  [4.35, 4.35, 4.35],
  [4.351, 4.35, 4.36],
  [-4.351, -4.36, -4.35],
])('rounds %d down to %d and up to %d', (value, expectedLower, expectedUpper) => {
  expect([roundDown(value, 2), roundUp(value, 2)]).toEqual([expectedLower, expectedUpper]);
});
