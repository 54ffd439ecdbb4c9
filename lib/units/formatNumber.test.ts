import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/propertyOptions';
import { formatCount, formatFieldText, formatFixed, formatTrimmed } from './formatNumber';
import { createNumberLocale, US_NUMBER_LOCALE } from './numberLocale';
import { parseNumber } from './parseNumber';

it.each([
  [0, '0.00'],
  [-0, '0.00'],
  [0.004, '< 0.01'],
  [-0.004, '> −0.01'],
  [0.006, '0.01'],
  [-3.456, '−3.46'],
  [999.999, '1,000.00'],
  [1_234_567.891, '1,234,567.89'],
  [1.234e22, '1.23×10²²'],
])('formats %d to two decimals as %s', (value, expectedText) => {
  expect(formatFixed(value, 2, US_NUMBER_LOCALE)).toBe(expectedText);
});

it.each([
  [100, '100'],
  [100_000, '100,000'],
  [0.0015, '0.0015'],
  [10.5, '10.5'],
  [1e10, '1.00×10¹⁰'],
])('trims %d to %s', (value, expectedText) => {
  expect(formatTrimmed(value, 4, US_NUMBER_LOCALE)).toBe(expectedText);
});

it.each(['.', ','] as const)('writes field text with "%s" that reads back', (decimalSeparator) => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 0, max: 12 }), (digits, decimalCount) => {
      const value = Number(`${digits}e-${decimalCount}`);
      const text = formatFieldText(value, decimalSeparator);
      expect(parseNumber(text, { decimalSeparator })).toEqual({ value });
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  [',', '.', '12.345,60'],
  [',', '\u202f', '12\u00a0345,60'],
  ['.', '’', '12’345.60'],
  ['٫', '٬', '12,345.60'],
  [null, null, '12,345.60'],
])('formats with the separators %j and %j', (decimalSeparator, groupSeparator, expectedText) => {
  expect(formatFixed(12_345.6, 2, createNumberLocale(decimalSeparator, groupSeparator))).toBe(
    expectedText,
  );
});

it.each([
  [1, '1 pipe'],
  [1200, '1200 pipes'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'pipe')).toBe(expectedText);
});
