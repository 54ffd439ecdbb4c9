import { createSegmentValues, getParsedValue } from '../../test/support/formBuilders';
import { createEmptyFixtures } from './emptyForm';
import { parseFixtures } from './parseFixtures';
import {
  applyFixtureDemand,
  editDiameter,
  editFlow,
  findTypedTradeSize,
  selectMaterial,
  selectPipeType,
  selectSize,
} from './segmentEdits';

const SEGMENT = createSegmentValues();

describe('size', () => {
  it.each([
    ['.', '1.025'],
    [',', '1,025'],
  ] as const)('fills in the true bore with "%s"', (decimalSeparator, expectedText) => {
    expect(selectSize(SEGMENT, 1, decimalSeparator).diameter.text).toBe(expectedText);
  });

  it('refills the bore for another pipe type', () => {
    expect(selectPipeType(SEGMENT, 'copper-type-k', '.').diameter.text).toBe('0.745');
  });

  it.each([
    ['pex', 'pex-sdr-9', 'plastic-insert', '0.671'],
    ['cast-iron', null, null, '0.75'],
  ] as const)('keeps the trade size in %s', (materialId, pipeTypeId, jointTypeId, text) => {
    expect(selectMaterial(SEGMENT, materialId, '.')).toMatchObject({
      pipeTypeId,
      jointTypeId,
      nominalSizeIn: 0.75,
      diameter: { text },
    });
  });

  it('empties the bore of a size that is not made, and refills it afterwards', () => {
    const pex = selectMaterial(selectSize(SEGMENT, 4, '.'), 'pex', '.');
    expect(pex.diameter.text).toBe('');
    expect(selectMaterial(pex, 'pvc', '.').diameter.text).toBe('4.026');
  });

  it('converts the bore of a selected size to a new unit', () => {
    expect(editDiameter(SEGMENT, { text: '0.785', unit: 'mm' }, '.')).toMatchObject({
      nominalSizeIn: 0.75,
      diameter: { text: '19.94', unit: 'mm' },
    });
  });
});

describe('a typed diameter', () => {
  const typeDiameter = (text: string) => editDiameter(SEGMENT, { text, unit: 'in' }, '.');

  it('deselects the size', () => {
    expect(typeDiameter('0.8').nominalSizeIn).toBeNull();
  });

  it('survives a change of material', () => {
    expect(selectMaterial(typeDiameter('0.8'), 'pex', '.').diameter.text).toBe('0.8');
  });

  it.each([
    ['3/4"', 0.785],
    ['0.75', 0.785],
    ['0.8', undefined],
    ['abc', undefined],
  ])('%s names the trade size with bore %s', (text, expectedIn) => {
    expect(findTypedTradeSize(typeDiameter(text), '.')?.diameterIn).toBe(expectedIn);
  });

  it('names no trade size for a material without a table', () => {
    const segment = selectMaterial(typeDiameter('0.75'), 'concrete', '.');
    expect(findTypedTradeSize(segment, '.')).toBeUndefined();
  });
});

it.each([
  ['pex', ''],
  ['copper', '80'],
] as const)('selecting %s leaves the C override %j', (materialId, expectedText) => {
  const segment = createSegmentValues({ cValue: { text: '80', unit: 'none' } });
  expect(selectMaterial(segment, materialId, '.').cValue.text).toBe(expectedText);
});

describe('a flow from fixtures', () => {
  const fixtures = { ...createEmptyFixtures(), extraUnits: { text: '12', unit: 'wsfu' as const } };
  const demand = getParsedValue(parseFixtures(fixtures, '.'));
  const segment = applyFixtureDemand(SEGMENT, demand, '.');

  it('converts to a new unit and keeps its fixtures', () => {
    expect(editFlow(segment, { text: '16', unit: 'lpm' }, '.')).toMatchObject({
      flow: { text: '60.57', unit: 'lpm' },
      fixtureDemand: demand,
    });
  });

  it('loses its fixtures when typed over', () => {
    expect(editFlow(segment, { text: '17', unit: 'gpm' }, '.').fixtureDemand).toBeNull();
  });
});
