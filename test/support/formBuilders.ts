import {
  createEmptyEquipment,
  createEmptyForm,
  createEmptySegment,
} from '../../lib/form/emptyForm';
import type { ParseResult } from '../../lib/form/fieldReader';
import type {
  CalculatorFormValues,
  EquipmentFormValues,
  SegmentFormValues,
} from '../../lib/form/formValues';

/** 10 gpm through 100 ft of 3/4 in Type L copper, as the form holds it. */
export function createSegmentValues(overrides: Partial<SegmentFormValues> = {}): SegmentFormValues {
  return {
    ...createEmptySegment(),
    flow: { text: '10', unit: 'gpm' },
    nominalSizeIn: 0.75,
    diameter: { text: '0.785', unit: 'in' },
    length: { text: '100', unit: 'ft' },
    ...overrides,
  };
}

export function createForm(
  segmentOverrides: Partial<SegmentFormValues> = {},
  overrides: Partial<CalculatorFormValues> = {},
): CalculatorFormValues {
  return { ...createEmptyForm(), segments: [createSegmentValues(segmentOverrides)], ...overrides };
}

export function createEquipmentValues(
  fields: Partial<EquipmentFormValues['fields']> = {},
  overrides: Partial<EquipmentFormValues> = {},
): EquipmentFormValues {
  const values = createEmptyEquipment();
  return { ...values, fields: { ...values.fields, ...fields }, ...overrides };
}

export function getParsedValue<Value>(parsed: ParseResult<Value>): Value {
  if ('errors' in parsed) throw new Error(`Expected a value, got ${JSON.stringify(parsed.errors)}`);
  return parsed.value;
}
