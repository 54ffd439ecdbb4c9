import type { DecimalSeparator } from '../../units/numberLocale';
import { isBlank, parseQuantity } from '../../units/quantity';

export const TEMPLATE_KINDS = ['house', 'apartments', 'well', 'gravity'] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export const TEMPLATE_MATERIAL_IDS = ['copper', 'pex', 'cpvc'] as const;

export type CountName = 'floors' | 'unitsPerFloor' | 'fullBaths' | 'halfBaths' | 'hoseBibbs';
export type TemplateCounts = Record<CountName, number>;

export type CountTexts = Partial<Record<CountName, string>>;

interface CountDefinition {
  name: CountName;
  label: string;
  min: number;
  max: number;
  initial: number;
}

interface Template {
  title: string;
  subtitle: string;
  countsTitle: string;
  counts: CountDefinition[];
}

const HOUSE_COUNTS: CountDefinition[] = [
  { name: 'floors', label: 'Stories', min: 1, max: 4, initial: 2 },
  { name: 'fullBaths', label: 'Full bathrooms', min: 1, max: 9, initial: 2 },
  { name: 'halfBaths', label: 'Half bathrooms', min: 0, max: 9, initial: 1 },
  { name: 'hoseBibbs', label: 'Hose bibbs', min: 0, max: 9, initial: 2 },
];

export const TEMPLATES: Record<TemplateKind, Template> = {
  house: {
    title: 'House',
    subtitle: 'Cold and hot',
    countsTitle: 'This house',
    counts: HOUSE_COUNTS,
  },
  apartments: {
    title: 'Apartments',
    subtitle: 'A riser and its units',
    countsTitle: 'This building',
    counts: [
      { name: 'floors', label: 'Floors', min: 1, max: 30, initial: 3 },
      { name: 'unitsPerFloor', label: 'Apartments per floor', min: 1, max: 20, initial: 4 },
      { name: 'fullBaths', label: 'Bathrooms in each', min: 1, max: 3, initial: 1 },
    ],
  },
  well: {
    title: 'Well',
    subtitle: 'Pump, tank and house',
    countsTitle: 'The house it serves',
    counts: HOUSE_COUNTS,
  },
  gravity: {
    title: 'Gravity tank',
    subtitle: 'No pump',
    countsTitle: 'What it serves',
    counts: [
      { name: 'hoseBibbs', label: 'Hose bibbs', min: 1, max: 9, initial: 1 },
      { name: 'fullBaths', label: 'Bathrooms', min: 0, max: 9, initial: 0 },
    ],
  },
};

/**
 * A count that was not typed has its initial value, an emptied or invalid one its minimum, and one
 * that the template does not ask for is 0.
 */
export function readCounts(
  kind: TemplateKind,
  texts: CountTexts,
  decimalSeparator: DecimalSeparator,
): { counts: TemplateCounts; errors: CountTexts } {
  const counts = { floors: 0, unitsPerFloor: 0, fullBaths: 0, halfBaths: 0, hoseBibbs: 0 };
  const errors: CountTexts = {};
  for (const { name, min, max, initial } of TEMPLATES[kind].counts) {
    const quantity = { text: texts[name] ?? String(initial), unit: 'none' } as const;
    const parsed = parseQuantity(quantity, {
      range: { min, max, isInteger: true },
      decimalSeparator,
    });
    counts[name] = 'baseValue' in parsed ? parsed.baseValue : min;
    if ('error' in parsed && !isBlank(quantity)) errors[name] = parsed.error;
  }
  return { counts, errors };
}
