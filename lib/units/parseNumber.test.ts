import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import { parseNumber } from './parseNumber';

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
    const character = fc.constantFrom(...'0123456789.,/- ¾e');
    fc.assert(
      fc.property(fc.string({ unit: character, maxLength: 8 }), (text) => {
        const parsed = parseNumber(text, { decimalSeparator });
        return 'value' in parsed ? Number.isFinite(parsed.value) : parsed.error !== '';
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['1,049', '.', 1049],
  ['1,049', ',', 1.049],
  ['1,200', '.', 1200],
] as const)('reads %s by the locale’s separator "%s"', (text, decimalSeparator, value) => {
  expect(parseNumber(text, { decimalSeparator })).toEqual({ value });
});

describe('a unit after the number', () => {
  it.each([
    ['100 ft', 'ft', 100],
    ['100FT.', 'ft', 100],
    ["100'", 'ft', 100],
    ['100’', 'ft', 100],
    ['3/4"', 'in', 0.75],
    ['¾”', 'in', 0.75],
    ['1-1/4 in', 'in', 1.25],
    ['19mm', 'mm', 19],
    ['10 GPM', 'gpm', 10],
    ['0,5 L/s', 'lps', 0.5],
    ['60°F', 'f', 60],
    ['15 ºC', 'c', 15],
    ['45 psig', 'psi', 45],
    ['60%', 'percent', 60],
  ] as const)('accepts %s in a field in %s', (text, unit, value) => {
    expect(parseNumber(text, { decimalSeparator: '.', unit })).toEqual({ value });
  });

  it.each([
    ['30 m', 'ft', 'This field is in feet, not meters.'],
    ['6"', 'ft', 'This field is in feet, not inches.'],
    ['20°C', 'f', 'This field is in degrees Fahrenheit, not degrees Celsius.'],
    ['3 bar', 'kpa', '“bar” is not part of a number. Enter the value in kilopascals.'],
    ['2 cm', 'mm', '“cm” is not part of a number. Enter the value in millimeters.'],
    ["10' 6", 'ft', "“' 6” is not part of a number. Enter the value in feet."],
  ] as const)('rejects %s in a field in %s', (text, unit, error) => {
    expect(parseNumber(text, { decimalSeparator: '.', unit })).toEqual({ error });
  });
});
