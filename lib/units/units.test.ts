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
  [6, 'm3h', 26.4172],
  [60, 'lph', 0.264172],
  [600, 'gph', 10],
  [6.89476, 'bar', 100],
  [100, 'ftHead', 43.31],
  [30.48, 'mHead', 43.31],
  [2.4384, 'mps', 8],
] as const)('%d %s', (value, unit, baseValue) => {
  it(`is ${baseValue} in base units`, () => {
    expect(convertToBase(value, unit)).toBeCloseTo(baseValue, 9);
  });

  it('converts back exactly', () => {
    expect(convertFromBase(convertToBase(value, unit), unit)).toBe(value);
  });
});
