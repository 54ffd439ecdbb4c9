import * as fc from 'fast-check';
import * as v from 'valibot';

import { extremeInput, PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import { createInput, createResult, createSegment } from '../../test/support/builders';
import { createEquipmentValues, createForm, getParsedValue } from '../../test/support/formBuilders';
import { NO_EQUIPMENT } from '../equipment/equipment';
import { calculateFixtureDemand } from '../hydraulics/demand';
import { createFormValues } from './createFormValues';
import { createEmptyForm } from './emptyForm';
import { calculatorFormSchema } from './formValues';
import { parseCalculatorForm } from './parseCalculatorForm';
import { collectEquipment } from './parseEquipment';
import { parseFixtures } from './parseFixtures';

/** A copy of `value` in which each number matches to ten significant digits. */
function createApproximateMatcher(value: unknown): unknown {
  if (typeof value === 'number')
    return expect.closeTo(value, 9 - Math.floor(Math.log10(Math.abs(value) || 1)));
  if (Array.isArray(value)) return value.map(createApproximateMatcher);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, createApproximateMatcher(item)]),
  );
}

describe.each(['.', ','] as const)('with the decimal separator "%s"', (decimalSeparator) => {
  const localizeText = (text: string) => text.replace('.', decimalSeparator);

  it('restores the values and units of any input', () => {
    fc.assert(
      fc.property(extremeInput, (input) => {
        const form = createFormValues(input, NO_EQUIPMENT, decimalSeparator);
        expect(v.is(calculatorFormSchema, form)).toBe(true);
        expect(parseCalculatorForm(form, decimalSeparator)).toEqual({
          value: createApproximateMatcher(input),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('restores SI text exactly as it was typed', () => {
    const form = createForm(
      {
        flow: { text: localizeText('1.125'), unit: 'lps' },
        nominalSizeIn: null,
        diameter: { text: localizeText('26.035'), unit: 'mm' },
        length: { text: '30', unit: 'm' },
        isDrop: true,
        elevation: { text: localizeText('2.7'), unit: 'm' },
        fittingCounts: { 'elbow-90': '4' },
        cValue: { text: '110', unit: 'none' },
      },
      {
        temperature: { text: localizeText('15.6'), unit: 'c' },
        supply: {
          ...createEmptyForm().supply,
          pressure: { text: '350', unit: 'kpa' },
          devices: [{ name: 'Strainer', isCustom: true, loss: { text: '14', unit: 'kpa' } }],
          required: { text: localizeText('137.9'), unit: 'kpa' },
          requiredFixtureId: 'bathtub-balanced',
        },
      },
    );
    const input = getParsedValue(parseCalculatorForm(form, decimalSeparator));
    expect(createFormValues(input, NO_EQUIPMENT, decimalSeparator)).toEqual(form);
  });

  it('restores a fixture list and its exact demand', () => {
    const fixtureDemand = calculateFixtureDemand({
      fixtureCounts: { 'lavatory-public': 3, 'water-closet-flushometer-valve-public': 2 },
      supplyKind: 'cold',
      extraFixtureUnits: 2.125,
      hasExtraFlushometers: true,
      continuousFlowGpm: 2.5,
    });
    const input = createInput({ segments: [createSegment({ fixtureDemand, flowUnit: 'lps' })] });
    const form = createFormValues(input, NO_EQUIPMENT, decimalSeparator);

    expect(parseCalculatorForm(form, decimalSeparator)).toEqual({ value: input });
    expect(parseFixtures(form.segments[0].fixtures, decimalSeparator)).toEqual({
      value: fixtureDemand,
    });
  });

  it.each(['30/50', 'custom'] as const)('restores equipment with a %s switch', (switchSetting) => {
    const result = createResult({}, { requiredPressurePsi: 20 });
    const values = createEquipmentValues(
      {
        supplyPressure: { text: '100', unit: 'kpa' },
        efficiency: { text: localizeText('62.5'), unit: 'percent' },
        highestSupply: { text: '120', unit: 'psi' },
        cutIn: { text: '250', unit: 'kpa' },
        cutOut: { text: '400', unit: 'kpa' },
        tankVolume: { text: localizeText('300.125'), unit: 'l' },
      },
      { includedKinds: ['pump', 'valve', 'tank'], switchSetting, isExistingTank: true },
    );
    const equipment = collectEquipment({ values, result, decimalSeparator });
    expect(createFormValues(result, equipment, decimalSeparator).equipment).toEqual(values);
  });
});
