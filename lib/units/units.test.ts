import { exceedsLimit, roundDown, roundUp } from './compare';
import { convertFromBase, convertToBase } from './units';

describe.each([
  [1, 'lps', 15.8503],
  [1, 'lpm', 0.264172],
  [1, 'cfm', 7.48052],
  [19.05, 'mm', 0.75],
  [30.48, 'm', 100],
  [60, 'c', 140],
  [689.476, 'kpa', 100],
  [100, 'l', 26.4172],
] as const)('%d %s', (value, unit, baseValue) => {
  it(`is ${baseValue} in base units`, () => {
    expect(convertToBase(value, unit)).toBeCloseTo(baseValue, 9);
  });

  it('converts back exactly', () => {
    expect(convertFromBase(convertToBase(value, unit), unit)).toBe(value);
  });
});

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
