import { RANGES } from './limits';
import { parseQuantity } from './quantity';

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
  const parseText = (text: string) => parseQuantity({ text, unit }, RANGES[rangeName], '.');

  it('accepts the limits that its message shows', () => {
    expect(parseText(minText)).toHaveProperty('baseValue');
    expect(parseText(maxText)).toHaveProperty('baseValue');
  });

  it('states the range for an empty field or a value outside it', () => {
    expect(['', lowText, highText].map(parseText)).toEqual([{ error }, { error }, { error }]);
  });
});

describe('a dot before three digits', () => {
  it.each([
    ['1.200', 'This could mean 1200 or 1,2. Type one of those.'],
    [' 1.200 ft', 'This could mean 1200 or 1,2. Type one of those.'],
    ['-1.200', 'This could mean -1200 or -1,2. Type one of those.'],
  ])('makes %j ambiguous in a decimal comma locale', (text, error) => {
    expect(parseQuantity({ text, unit: 'ft' }, RANGES.elevation, ',')).toEqual({ error });
  });

  it('is a decimal point where the range rules out thousands', () => {
    const parsed = parseQuantity({ text: '1.049', unit: 'in' }, RANGES.diameter, ',');
    expect(parsed).toMatchObject({ value: 1.049 });
  });

  it('is a decimal point in a decimal point locale', () => {
    const parsed = parseQuantity({ text: '1.200', unit: 'ft' }, RANGES.length, '.');
    expect(parsed).toMatchObject({ value: 1.2 });
  });
});
