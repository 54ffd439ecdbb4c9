import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/propertyOptions';
import { parseNumber } from './parseNumber';
import { UNIT_GROUPS } from './units';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['0', 0],
    ['  12 ', 12],
    ['12\n', 12],
    ['012', 12],
    ['12.0', 12],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['0,75', 0.75],
    ['0,785', 0.785],
    ['12,5', 12.5],
    ['1 200', 1200],
    ['1\u00a0200', 1200],
    ['1\u202f200,5', 1200.5],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1,200,000', 1_200_000],
    ['1.200.000', 1_200_000],
    ['1’200.5', 1200.5],
    ['0.785', 0.785],
    ['3/4', 0.75],
    ['3 / 4', 0.75],
    ['13/16', 0.8125],
    ['1-1/4', 1.25],
    ['1 1/4', 1.25],
    ['1 - 1/4', 1.25],
    ['1–1/4', 1.25],
    ['¾', 0.75],
    ['1¼', 1.25],
    ['1-½', 1.5],
    ['+12', 12],
    ['-12', -12],
    ['−12', -12],
    ['-1-1/2', -1.5],
    ['-0', 0],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['۱۲', 12],
    ['\u200e12', 12],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text, { decimalSeparator })).toEqual({ value });
  });

  it.each([
    ['', 'Enter a number.'],
    ['  ', 'Enter a number.'],
    ['12abc', '“abc” is not part of a number.'],
    ['0x10', '“x10” is not part of a number.'],
    ['1e3', '“e3” is not part of a number.'],
    ['1O0', '“O0” is not part of a number.'],
    ['10²', '“²” is not part of a number.'],
    ['1.2.3', '“1.2.3” has more than one decimal point.'],
    ['1,2,3', '“1,2,3” has more than one decimal point.'],
    ['Infinity', '“Infinity” is not a number.'],
    ['NaN', '“NaN” is not a number.'],
    ['-', '“-” is not a number.'],
    ['(12)', '“(12)” is not a number.'],
    ['.', '“.” is not a single number.'],
    ['12-', '“12-” is not a single number.'],
    ['10-15', '“10-15” is not a single number.'],
    ['10 15', '“10 15” is not a single number.'],
    ['3/', '“3/” is not a single number.'],
    ['30/50', '“30/50” is not a single number.'],
    ['1/0', '“1/0” divides by zero.'],
    ['11/4', '“11/4” is unclear. Write a mixed number like 1-1/4.'],
    ['9'.repeat(400), 'Use at most 32 characters.'],
  ])('rejects %j', (text, error) => {
    expect(parseNumber(text, { decimalSeparator })).toEqual({ error });
  });

  it('returns a finite value or a message for any text', () => {
    expect.assertions(PROPERTY_OPTIONS.numRuns);
    const character = fc.constantFrom(...'0123456789.,/- ¾e');
    fc.assert(
      fc.property(fc.string({ unit: character, maxLength: 8 }), (text) => {
        const parsed = parseNumber(text, { decimalSeparator });
        expect('value' in parsed ? Number.isFinite(parsed.value) : parsed.error !== '').toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['1,049', '.', 1049],
  ['1,049', ',', 1.049],
  ['1,200', '.', 1200],
  ['6.000', ',', 6000],
  ['1.000', ',', 1000],
  ['6.000', '.', 6],
] as const)('reads %s by the locale’s separator "%s"', (text, decimalSeparator, value) => {
  expect(parseNumber(text, { decimalSeparator })).toEqual({ value });
});

describe('a unit typed with the number', () => {
  it.each([
    ['100 ft', 'length', 100, 'ft'],
    ['100FT.', 'length', 100, 'ft'],
    ["100'", 'length', 100, 'ft'],
    ['100’', 'length', 100, 'ft'],
    ['30 m', 'length', 30, 'm'],
    ['-3 metres', 'length', -3, 'm'],
    ['3/4"', 'diameter', 0.75, 'in'],
    ['¾”', 'diameter', 0.75, 'in'],
    ['1-1/4 in', 'diameter', 1.25, 'in'],
    ['1-inch', 'diameter', 1, 'in'],
    ['1-1/4-inch', 'diameter', 1.25, 'in'],
    ['19mm', 'diameter', 19, 'mm'],
    ['DN 50', 'diameter', 50, 'mm'],
    ['dn20', 'diameter', 20, 'mm'],
    ['10 GPM', 'flow', 10, 'gpm'],
    ['0,5 L/s', 'flow', 0.5, 'lps'],
    ['2 m3/h', 'flow', 2, 'm3h'],
    ['100 m³/h', 'flow', 100, 'm3h'],
    ['2000 gph', 'flow', 2000, 'gph'],
    ['30LPM', 'flow', 30, 'lpm'],
    ['900 litres per hour', 'flow', 900, 'lph'],
    ['60°F', 'temperature', 60, 'f'],
    ['15 ºC', 'temperature', 15, 'c'],
    ['45 psig', 'pressure', 45, 'psi'],
    ['2 bar', 'pressure', 2, 'bar'],
    ['30 m', 'pressure', 30, 'mHead'],
    ['80 ft of head', 'head', 80, 'ftHead'],
    ['20-gallon', 'volume', 20, 'gal'],
    ['1.5 m/s', 'velocity', 1.5, 'mps'],
  ] as const)('reads %s as a %s', (text, group, value, unit) => {
    expect(parseNumber(text, { decimalSeparator: '.', units: UNIT_GROUPS[group] })).toEqual({
      value,
      unit,
    });
  });

  it('selects no unit for a degree sign alone', () => {
    expect(parseNumber('60°', { decimalSeparator: '.', units: ['f', 'c'] })).toEqual({ value: 60 });
  });

  it.each([
    ['30 psi', 'length', 'This field takes feet or meters, not pounds per square inch.'],
    ['2 cm', 'diameter', '“cm” is not part of a number. Enter the value in inches or millimeters.'],
    [
      '3 atm',
      'pressure',
      '“atm” is not part of a number. Enter the value in psi, kPa, bar, ft head or m head.',
    ],
    ['DN 50', 'length', '“DN 50” is not a number.'],
  ] as const)('rejects %s as a %s', (text, group, error) => {
    expect(parseNumber(text, { decimalSeparator: '.', units: UNIT_GROUPS[group] })).toEqual({
      error,
    });
  });
});

describe('feet and inches', () => {
  const options = { decimalSeparator: '.', units: UNIT_GROUPS.length } as const;

  it.each([
    [`12' 6"`, 12.5],
    ['12’6”', 12.5],
    [`12'-6"`, 12.5],
    [`10' 6`, 10.5],
    ['12 ft 6 in', 12.5],
    ['12 feet, 3 inches', 12.25],
    [`12' 1 1/2"`, 12.125],
    [`12' 0"`, 12],
    [`1,200' 6"`, 1200.5],
    [`-2' 6"`, -2.5],
    ['18"', 1.5],
  ])('reads %s as %d ft', (text, value) => {
    expect(parseNumber(text, options)).toEqual({ value, unit: 'ft' });
  });

  it.each([`12' 14"`, `12.5' 6"`, `12' 100"`])('rejects %s as unclear', (text) => {
    expect(parseNumber(text, options)).toEqual({
      error: `“${text}” is unclear. Write whole feet, then fewer than 12 inches.`,
    });
  });
});
