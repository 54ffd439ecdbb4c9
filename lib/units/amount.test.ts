import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/propertyOptions';
import {
  compareAmounts,
  convertForDisplay,
  createAmount,
  createDisplayFormat,
  createMeasure,
  formatAmount,
  formatAmountValue,
  formatMeasure,
  getDisplayUnit,
} from './amount';
import { createNumberLocale, US_NUMBER_LOCALE } from './numberLocale';
import { parseNumber } from './parseNumber';
import { QUANTITY_KINDS, type QuantityKind } from './quantityKinds';
import { UNIT_GROUPS } from './units';

const US_FORMAT = createDisplayFormat('us', US_NUMBER_LOCALE);
const SI_FORMAT = createDisplayFormat('si', US_NUMBER_LOCALE);

it.each([
  ['pressure', 10, '68.95 kPa (10.00 psi)'],
  ['pressurePer100Ft', 10, '226.21 kPa (10.00 psi/100 ft)'],
  ['pressureGradient', 10, '226.21 kPa/100 m (10.00 psi/100 ft)'],
  ['pressureChange', 10, '+68.95 kPa (+10.00 psi)'],
  ['head', 10, '3.05 m (10.00 ft)'],
  ['headPer100Ft', 10, '10.00 m (10.00 ft/100 ft)'],
  ['diameter', 0.785, '19.94 mm (0.785 in)'],
  ['velocity', 8, '2.44 m/s (8.00 ft/s)'],
  ['flow', 10, '37.85 L/min (10 GPM)'],
  ['volume', 85, '321.8 L (85.0 gal)'],
  ['temperature', 140, '60 °C (140 °F)'],
  ['power', 2, '1.49 kW (2.00 hp)'],
  ['motorSize', 0.75, '0.56 kW (3/4 hp)'],
  ['referenceLength', 100, '100 m'],
  ['percent', 20, '20%'],
  ['reynolds', 37_316, '37,300'],
] as const)('leads with the metric value of a %s in SI', (kind, value, expectedText) => {
  expect(formatMeasure(createMeasure(createAmount(kind, value), SI_FORMAT))).toBe(expectedText);
});

it('has a metric secondary value for a velocity in US units', () => {
  expect(createMeasure(createAmount('velocity', 8), US_FORMAT).secondary).toBe('2.44 m/s');
});

it('has no secondary value for a pressure in US units', () => {
  expect(createMeasure(createAmount('pressure', 10), US_FORMAT)).toEqual({
    value: '10.00',
    unit: 'psi',
    secondary: null,
  });
});

it('displays a floating-point residue as zero', () => {
  expect(formatAmount(createAmount('pressureChange', 0.3 - 0.1 - 0.2), US_FORMAT)).toBe('0.00 psi');
});

it('omits a hidden unit', () => {
  expect(formatAmount({ kind: 'pressureSetting', value: 52, isUnitHidden: true }, US_FORMAT)).toBe(
    '52',
  );
});

it.each([
  ['down', '37.85 L/min'],
  ['up', '37.86 L/min'],
] as const)('rounds a bound %s in its display unit', (rounding, expectedText) => {
  expect(formatAmount({ kind: 'flow', value: 10, rounding }, SI_FORMAT)).toBe(expectedText);
});

describe('preferred units', () => {
  const preferredUnits = { flow: 'lps', pressure: 'bar' } as const;

  it('apply within their system', () => {
    const format = createDisplayFormat('si', US_NUMBER_LOCALE, preferredUnits);
    expect(
      [createAmount('flow', 10), createAmount('pressure', 10)].map((amount) =>
        formatAmount(amount, format),
      ),
    ).toEqual(['0.631 L/s', '0.689 bar']);
  });

  it('are ignored in the other system', () => {
    expect(
      getDisplayUnit('pressure', createDisplayFormat('us', US_NUMBER_LOCALE, preferredUnits)),
    ).toBe('psi');
  });
});

describe('an entered unit', () => {
  it('leads in the other system', () => {
    expect(formatMeasure(createMeasure(createAmount('length', 100, 'm'), US_FORMAT))).toBe(
      '30.48 m (100 ft)',
    );
  });

  it('has a metric secondary value in SI when it is a US unit', () => {
    expect(createMeasure(createAmount('length', 100, 'ft'), SI_FORMAT).secondary).toBe('30.48 m');
  });

  it('converts a head in feet to a pressure', () => {
    expect(formatAmount(createAmount('pumpHead', 100, 'psi'), US_FORMAT)).toBe('43.31 psi');
  });
});

describe('compareAmounts', () => {
  it.each([
    [8.002, US_FORMAT, ['8.002 ft/s', '8 ft/s']],
    [8.002, SI_FORMAT, ['2.439 m/s', '2.438 m/s']],
    [9.07, US_FORMAT, ['9.07 ft/s', '8 ft/s']],
    [8, US_FORMAT, ['8.00 ft/s', '8 ft/s']],
  ])('displays %d ft/s against a limit of 8 (case %#)', (velocityFps, format, expectedTexts) => {
    const amounts = compareAmounts(
      createAmount('velocity', velocityFps),
      createAmount('velocityLimit', 8),
    );
    expect(amounts.map((amount) => formatAmount(amount, format))).toEqual(expectedTexts);
  });

  it('displays a value on the same side of its limit as it is', () => {
    expect.assertions(PROPERTY_OPTIONS.numRuns);
    const difference = fc.tuple(
      fc.integer({ min: 1, max: 999 }),
      fc.integer({ min: 2, max: 7 }),
      fc.constantFrom(-1, 1),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 20, max: 100 }),
        difference,
        fc.constantFrom(US_FORMAT, SI_FORMAT),
        (limitPsi, [digits, exponent, sign], format) => {
          const pressure = createAmount('pressure', limitPsi + (sign * digits) / 10 ** exponent);
          const [value, limit] = compareAmounts(
            pressure,
            createAmount('pressureSetting', limitPsi),
          ).map((amount) => Number(formatAmountValue(amount, format)));
          expect(Math.sign(value - limit)).toBe(sign);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['.', ','],
  [',', '.'],
  [',', '\u202f'],
  ['.', '’'],
])(
  'displays numbers that read back with the separators %j and %j',
  (decimalSeparator, groupSeparator) => {
    const locale = createNumberLocale(decimalSeparator, groupSeparator);
    const formats = fc
      .record({
        system: fc.constantFrom('us' as const, 'si' as const),
        flow: fc.constantFrom(...UNIT_GROUPS.flow),
        pressure: fc.constantFrom(...UNIT_GROUPS.pressure),
      })
      .map(({ system, ...units }) => createDisplayFormat(system, locale, units));
    const amounts = fc.record({
      // A Reynolds number is rounded to significant digits, not decimals.
      kind: fc.constantFrom(
        ...(Object.keys(QUANTITY_KINDS) as QuantityKind[]).filter((kind) => kind !== 'reynolds'),
      ),
      value: fc
        .tuple(fc.integer({ min: -999_999, max: 999_999 }), fc.integer({ min: 0, max: 5 }))
        .map(([digits, exponent]) => digits / 10 ** exponent),
    });
    let checkedCount = 0;
    fc.assert(
      fc.property(amounts, formats, (amount, format) => {
        const text = formatAmountValue(amount, format);
        // "< 0.01" is a bound, and "3/4" has no decimals to count.
        if (/[<>/]/.test(text)) return;
        checkedCount += 1;
        const decimalCount = text.split(locale.decimalSeparator)[1]?.length ?? 0;
        const parsed = parseNumber(text, { ...locale, units: UNIT_GROUPS.length });
        const error =
          'value' in parsed ? Math.abs(parsed.value - convertForDisplay(amount, format)) : Infinity;
        expect(error).toBeLessThanOrEqual(0.500001 / 10 ** decimalCount);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
    expect(checkedCount).toBeGreaterThan(900);
  },
);
