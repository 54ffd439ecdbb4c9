import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/propertyOptions';
import { parseNumber } from './parseNumber';
import {
  applyTypedUnit,
  convertQuantity,
  createQuantity,
  formatRangeError,
  localizeNumberText,
  parseQuantity,
} from './quantity';

const RANGES = {
  flow: { min: 0, max: 10_000, isMinExclusive: true },
  diameter: { min: 0.25, max: 48 },
  length: { min: 1, max: 100_000 },
  temperature: { min: 33, max: 200 },
  elevation: { min: -2000, max: 2000 },
  cValue: { min: 40, max: 160 },
  roughness: { min: 0, max: 10 },
  pressure: { min: 0, max: 500 },
  fittingCount: { min: 0, max: 999, isInteger: true },
  efficiency: { min: 1, max: 100 },
};

describe.each([
  ['flow', 'gpm', '0', '0.001', '10,000', '10000.01', 'Enter more than 0, up to 10,000 GPM.'],
  ['flow', 'lps', '0', '0.001', '630.9', '630.91', 'Enter more than 0, up to 630.9 L/s.'],
  [
    'flow',
    'lpm',
    '0',
    '0.001',
    '37,854.12',
    '37854.13',
    'Enter more than 0, up to 37,854.12 L/min.',
  ],
  ['flow', 'cfm', '0', '0.001', '1,336.8', '1336.81', 'Enter more than 0, up to 1,336.8 CFM.'],
  ['diameter', 'in', '0.24', '0.25', '48', '48.01', 'Enter a value from 0.25 to 48 in.'],
  [
    'diameter',
    'mm',
    '6.34',
    '6.35',
    '1,219.2',
    '1219.21',
    'Enter a value from 6.35 to 1,219.2 mm.',
  ],
  ['length', 'ft', '0.99', '1', '100,000', '100001', 'Enter a value from 1 to 100,000 ft.'],
  ['length', 'm', '0.3', '0.31', '30,480', '30480.01', 'Enter a value from 0.31 to 30,480 m.'],
  ['temperature', 'f', '32', '33', '200', '201', 'Enter a value from 33 to 200 °F.'],
  ['temperature', 'c', '0.55', '0.56', '93.33', '93.34', 'Enter a value from 0.56 to 93.33 °C.'],
  ['elevation', 'ft', '-2001', '−2,000', '2,000', '2001', 'Enter a value from −2,000 to 2,000 ft.'],
  ['elevation', 'm', '-609.7', '−609.6', '609.6', '609.7', 'Enter a value from −609.6 to 609.6 m.'],
  ['pressure', 'psi', '-1', '0', '500', '501', 'Enter a value from 0 to 500 psi.'],
  ['pressure', 'kpa', '-1', '0', '3,447.38', '3447.39', 'Enter a value from 0 to 3,447.38 kPa.'],
  ['cValue', 'none', '39', '40', '160', '161', 'Enter a value from 40 to 160.'],
  ['roughness', 'roughnessMm', '-0.1', '0', '10', '10.1', 'Enter a value from 0 to 10 mm.'],
  ['fittingCount', 'none', '1.5', '0', '999', '1000', 'Enter a whole number from 0 to 999.'],
  ['efficiency', 'percent', '0', '1', '100', '101', 'Enter a value from 1 to 100 %.'],
] as const)('%s in %s', (rangeName, unit, lowText, minText, maxText, highText, error) => {
  const parseText = (text: string) =>
    parseQuantity({ text, unit }, { range: RANGES[rangeName], decimalSeparator: '.' });

  it('accepts the limits that its message shows', () => {
    expect(parseText(minText)).toHaveProperty('baseValue');
    expect(parseText(maxText)).toHaveProperty('baseValue');
  });

  it('states the range for an empty field or a value outside it', () => {
    expect(['', lowText, highText].map(parseText)).toEqual([{ error }, { error }, { error }]);
  });
});

describe('parseQuantity', () => {
  it('reads a dot before three digits as thousands under a decimal comma, whatever the range', () => {
    expect(
      parseQuantity({ text: '1.000', unit: 'lps' }, { range: RANGES.flow, decimalSeparator: ',' }),
    ).toEqual({
      error: '“1.000” reads as 1000 on this phone. Enter more than 0, up to 630,9 L/s.',
    });
  });

  it('prefers a typed unit to the selected one', () => {
    const parsed = parseQuantity(
      { text: '30.48 m', unit: 'ft' },
      { range: RANGES.length, decimalSeparator: '.' },
    );
    expect(parsed).toEqual({ baseValue: expect.closeTo(100, 9) });
  });

  it('states the range in the typed unit', () => {
    expect(
      parseQuantity(
        { text: '40 bar', unit: 'psi' },
        { range: RANGES.pressure, decimalSeparator: '.' },
      ),
    ).toEqual({ error: 'Enter a value from 0 to 34.47 bar.' });
  });

  it('accepts the symbol of a fixed unit', () => {
    expect(
      parseQuantity(
        { text: '60%', unit: 'percent' },
        { range: RANGES.efficiency, decimalSeparator: '.' },
      ),
    ).toEqual({ baseValue: 60 });
  });
});

it('formats a range with a decimal comma', () => {
  expect(formatRangeError(RANGES.length, 'm', ',')).toBe('Enter a value from 0,31 to 30.480 m.');
});

it('creates a quantity in its unit and separator', () => {
  expect(createQuantity(100, 'm', ',')).toEqual({ text: '30,48', unit: 'm' });
});

describe('convertQuantity', () => {
  it.each([
    ['37.85', 'lpm', 'lps', '0.63083'],
    ['60', 'f', 'c', '15.556'],
    ['400', 'kpa', 'bar', '4'],
    [`12' 6"`, 'ft', 'm', '3.81'],
    ['2 bar', 'psi', 'kpa', '200'],
    ['', 'ft', 'm', ''],
    ['abc', 'ft', 'm', 'abc'],
  ] as const)('converts %j from %s to %s', (text, fromUnit, unit, expectedText) => {
    expect(convertQuantity({ text, unit: fromUnit }, unit, '.')).toEqual({
      text: expectedText,
      unit,
    });
  });

  it('keeps a value at its limit within the range', () => {
    expect(convertQuantity({ text: '500', unit: 'psi' }, 'kpa', '.', RANGES.pressure).text).toBe(
      '3447.38',
    );
  });
});

it.each([
  ['30 m', 'ft', '30', 'm'],
  ['-3m', 'ft', '-3', 'm'],
  ['3/4"', 'mm', '3/4', 'in'],
  ['20-gallon', 'l', '20', 'gal'],
  [`12' 4"`, 'm', `12' 4"`, 'ft'],
  ['6"', 'm', '6"', 'ft'],
  ['DN 50', 'in', 'DN 50', 'mm'],
  ['30', 'ft', '30', 'ft'],
] as const)('applies the unit typed in %j', (text, unit, expectedText, expectedUnit) => {
  expect(applyTypedUnit({ text, unit }, '.')).toEqual({ text: expectedText, unit: expectedUnit });
});

describe('localizeNumberText', () => {
  it.each([
    ['1.049', '1,049'],
    ['1,200', '1.200'],
    ['1,200.5 ft.', '1.200,5 ft.'],
    ['3/4', '3/4'],
  ])('rewrites %s as %s for a decimal comma', (text, expectedText) => {
    expect(localizeNumberText(text, '.', ',')).toBe(expectedText);
  });

  it('preserves the value of any readable text', () => {
    let readableCount = 0;
    const text = fc.string({
      unit: fc.constantFrom(...'0011223456789.,'),
      minLength: 1,
      maxLength: 7,
    });
    fc.assert(
      fc.property(text, (typedText) => {
        const parsed = parseNumber(typedText, { decimalSeparator: ',' });
        if ('error' in parsed) return;
        readableCount += 1;
        expect(
          parseNumber(localizeNumberText(typedText, ',', '.'), { decimalSeparator: '.' }),
        ).toEqual(parsed);
      }),
      PROPERTY_OPTIONS,
    );
    expect(readableCount).toBeGreaterThan(200);
  });
});
