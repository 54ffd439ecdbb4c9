import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import { formatFieldText, formatFixed, formatTrimmed } from './formatNumber';
import { formatQuantity, formatReynolds } from './measure';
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
  expect(formatFixed(value, 2)).toBe(expectedText);
});

it.each([
  [100, '100'],
  [100_000, '100,000'],
  [0.0015, '0.0015'],
  [10.5, '10.5'],
  [1e10, '1.00×10¹⁰'],
])('trims %d to %s', (value, expectedText) => {
  expect(formatTrimmed(value)).toBe(expectedText);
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
  ['pressure', 10, '10.00 psi (68.95 kPa)'],
  ['pressurePer100Ft', 10, '10.00 psi (226.21 kPa/100 m)'],
  ['head', 10, '10.00 ft (3.05 m)'],
  ['headPer100Ft', 10, '10.00 ft (10.00 m/100 m)'],
  ['diameter', 0.785, '0.785 in (19.939 mm)'],
  ['velocity', 8, '8.00 ft/s (2.44 m/s)'],
  ['flow', 10, '10 GPM (37.85 L/min)'],
  ['volume', 85, '85.0 gal (321.8 L)'],
  ['power', 2, '2.00 hp (1.49 kW)'],
] as const)('shows SI beside a %s', (kind, usValue, expectedText) => {
  expect(formatQuantity(kind, usValue, 'si')).toBe(expectedText);
});

it('shows no SI value under US units', () => {
  expect(formatQuantity('pressure', 10, 'us')).toBe('10.00 psi');
});

it('rounds a Reynolds number to three significant digits', () => {
  expect(formatReynolds(37_316)).toBe('37,300');
});
