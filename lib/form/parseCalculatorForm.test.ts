import { createInput } from '../../test/support/builders';
import { createForm, createSegmentValues, getParsedValue } from '../../test/support/formBuilders';
import { calculateSupplyRun } from '../hydraulics/supplyRun';
import { createEmptyFixtures, createEmptyForm } from './emptyForm';
import type { SegmentFormValues } from './formValues';
import { findLengthError } from './limits';
import { locateField, parseCalculatorForm } from './parseCalculatorForm';
import { parseFixtures } from './parseFixtures';
import { applyFixtureDemand } from './segmentEdits';

function parseSegment(overrides: Partial<SegmentFormValues>) {
  return parseCalculatorForm(createForm(overrides), '.');
}

it('parses the four basic inputs', () => {
  expect(parseSegment({})).toEqual({ value: createInput() });
});

it('gives the same result for 1 L/s and 15.85 gpm', () => {
  const [fromLps, fromGpm] = [
    parseSegment({ flow: { text: '1', unit: 'lps' } }),
    parseSegment({ flow: { text: '15.85', unit: 'gpm' } }),
  ].map((parsed) => calculateSupplyRun(getParsedValue(parsed)).pressureLossPsi.toFixed(2));
  expect(fromLps).toBe(fromGpm);
});

it('lists the errors of an empty form in screen order', () => {
  expect(parseCalculatorForm(createEmptyForm(), '.')).toMatchObject({
    errors: [
      { path: 'segments.0.flow' },
      { path: 'segments.0.diameter' },
      { path: 'segments.0.length' },
    ],
  });
});

it.each([
  [{ nominalSizeIn: null, diameter: { text: '0.75', unit: 'in' } }, { diameterIn: 0.75 }],
  [{ diameter: { text: '19.94', unit: 'mm' } }, { diameterIn: 0.785 }],
  [{ elevation: { text: '100', unit: 'ft' } }, { elevationRiseFt: 100 }],
  [{ elevation: { text: '-10', unit: 'ft' } }, { elevationRiseFt: -10 }],
  [{ elevation: { text: '10', unit: 'ft' }, isDrop: true }, { elevationRiseFt: -10 }],
  [{ isDrop: true }, { elevationRiseFt: 0 }],
  [{ cValue: { text: '80', unit: 'none' } }, { cValue: 80, roughnessMm: 0.0015 }],
  [{ roughness: { text: '0', unit: 'roughnessMm' } }, { cValue: 140, roughnessMm: 0 }],
] as const)('reads %j', (overrides, expectedSegment) => {
  expect(getParsedValue(parseSegment(overrides)).segments[0]).toMatchObject(expectedSegment);
});

it('drops empty and zero fitting counts', () => {
  const parsed = parseSegment({ fittingCounts: { 'elbow-90': '2', coupling: '0', 'tee-run': '' } });
  expect(getParsedValue(parsed).segments[0].fittingCounts).toEqual({ 'elbow-90': 2 });
});

it.each([
  [
    'diameter',
    { nominalSizeIn: null, diameter: { text: '0', unit: 'in' } },
    'Enter a value from 0.25 to 48 in.',
  ],
  [
    'diameter',
    { materialId: 'pex', pipeTypeId: 'pex-sdr-9', nominalSizeIn: 4 },
    '4″ is not made in PEX. Pick another size.',
  ],
  [
    'elevation',
    { elevation: { text: '31', unit: 'm' } },
    'The rise cannot be more than the pipe’s length, 100 ft.',
  ],
  [
    'elevation',
    { elevation: { text: '101', unit: 'ft' }, isDrop: true },
    'The drop cannot be more than the pipe’s length, 100 ft.',
  ],
  [
    'elevation',
    { elevation: { text: '-5', unit: 'ft' }, isDrop: true },
    'Enter a value from 0 to 2,000 ft.',
  ],
  [
    'length',
    { length: { text: '', unit: 'ft' }, elevation: { text: '5', unit: 'ft' } },
    'Enter a value from 1 to 100,000 ft.',
  ],
  [
    'roughness',
    { roughness: { text: '10', unit: 'roughnessMm' } },
    'Enter less than the bore’s radius, 9.97 mm.',
  ],
  [
    'fittingCounts.coupling',
    { fittingCounts: { coupling: '1000' } },
    'Enter a whole number from 0 to 999.',
  ],
] as const)('reports one error on %s for %j', (field, overrides, message) => {
  expect(parseSegment(overrides)).toEqual({ errors: [{ path: `segments.0.${field}`, message }] });
});

it('rejects fixtures that demand no flow', () => {
  const demand = getParsedValue(
    parseFixtures(
      {
        ...createEmptyFixtures(),
        supplyKind: 'hot',
        counts: { 'water-closet-flush-tank-private': '2' },
      },
      '.',
    ),
  );
  expect(parseSegment(applyFixtureDemand(createSegmentValues(), demand, '.'))).toEqual({
    errors: [{ path: 'segments.0.flow', message: 'Enter more than 0, up to 10,000 GPM.' }],
  });
});

it('rejects fixtures past the end of the demand table', () => {
  const counts = { 'water-closet-flushometer-valve-public': '501' };
  expect(parseFixtures({ ...createEmptyFixtures(), counts }, '.')).toEqual({
    errors: [{ path: 'total', message: expect.stringMatching(/^5,010 fixture units .* 5,000\.$/) }],
  });
});

describe('supply', () => {
  const parseSupply = (overrides: object) =>
    parseCalculatorForm(
      createForm({}, { supply: { ...createEmptyForm().supply, ...overrides } }),
      '.',
    );

  it('tells a supply of zero from none', () => {
    const parsed = parseSupply({ pressure: { text: '0', unit: 'psi' } });
    expect(parsed).toMatchObject({ value: { supplyPressurePsi: 0, requiredPressurePsi: null } });
  });

  it('takes a fixture’s exact pressure, not its rounded text', () => {
    const parsed = parseSupply({
      requiredFixtureId: 'bathtub-balanced',
      required: { text: '137.9', unit: 'kpa' },
    });
    expect(getParsedValue(parsed).requiredPressurePsi).toBe(20);
  });

  it('does not read an empty device loss as zero', () => {
    const devices = [{ name: 'Meter', isCustom: false, loss: { text: '', unit: 'psi' } }];
    expect(parseSupply({ devices })).toMatchObject({ errors: [{ path: 'supply.devices.0.loss' }] });
  });

  it('names an unnamed device', () => {
    const devices = [{ name: ' ', isCustom: true, loss: { text: '3', unit: 'psi' } }];
    expect(getParsedValue(parseSupply({ devices })).deviceLosses[0].name).toBe('Other device');
  });
});

it.each([
  ['segments.2.length', 'calculator', 2],
  ['segments.0.fittingCounts.coupling', 'fittings', 0],
  ['supply.devices.1.loss', 'supply', null],
  ['temperature', 'calculator', null],
])('locates %s on the %s screen', (path, screen, segmentIndex) => {
  expect(locateField(path)).toEqual({ screen, segmentIndex });
});

it('counts an emoji as one character', () => {
  expect(findLengthError('🚿'.repeat(60), 60)).toBeUndefined();
  expect(findLengthError('🚿'.repeat(62), 60)).toBe('Use at most 60 characters. Remove 2.');
});
