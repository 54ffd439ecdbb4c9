import { MATERIAL_IDS } from './materials';
import {
  findEquivalentSize,
  findFittingTableSizeIn,
  findNearestPipeSize,
  getDefaultPipeTypeId,
  listPipeSizes,
  listPipeTypes,
} from './pipeSizes';
import { PIPE_TYPES } from './pipeTypes';

const TABLE_X = 'copper-en-1057-table-x';

describe('listPipeSizes', () => {
  it.each(PIPE_TYPES.map(({ id }) => id))(
    'lists %s by increasing diameter and trade size',
    (pipeTypeId) => {
      for (const key of ['diameterIn', 'nominalSizeIn'] as const) {
        const values = listPipeSizes(pipeTypeId).map((size) => size[key]);
        expect(values).toEqual([...new Set(values)].sort((a, b) => a - b));
      }
    },
  );

  it('takes the trade size as the diameter without a pipe type', () => {
    expect(listPipeSizes(null).map((size) => size.diameterIn)).toEqual([
      0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4, 6, 8,
    ]);
  });
});

describe('listPipeTypes', () => {
  it.each([
    ['us', ['us', 'si', 'si', 'si']],
    ['si', ['si', 'si', 'si', 'us']],
  ] as const)('puts the %s types first and keeps the others', (unitSystem, expectedSystems) => {
    expect(listPipeTypes('pex', unitSystem).map((type) => type.unitSystem)).toEqual(
      expectedSystems,
    );
  });
});

describe('getDefaultPipeTypeId', () => {
  it('is a metric type in SI wherever the material has one', () => {
    expect(MATERIAL_IDS.map((id) => getDefaultPipeTypeId(id, 'si'))).toEqual([
      TABLE_X,
      'pvc-u-pn16',
      'cpvc-cts-sdr-11',
      'pex-metric-sdr-7-4',
      'pe100-sdr-11',
      'steel-en-10255-medium',
      'commercial-steel-sch-40',
      null,
      'wrought-iron-standard',
      null,
      null,
    ]);
  });
});

describe('findNearestPipeSize', () => {
  it.each([
    [0.25, 0.375],
    [0.85, 1],
    [48, 2.5],
  ])('finds the PEX size nearest to a diameter of %d in', (diameterIn, expectedSizeIn) => {
    expect(findNearestPipeSize('pex-sdr-9', diameterIn).nominalSizeIn).toBe(expectedSizeIn);
  });
});

describe('findEquivalentSize', () => {
  it.each([
    ['copper-type-l', '3/4', 'pex-sdr-9', '3/4'],
    ['copper-type-l', '3/4', TABLE_X, '22mm'],
    [TABLE_X, '15mm', 'copper-type-l', '1/2'],
    [TABLE_X, '22mm', 'pe100-sdr-11', '25mm'],
    ['pe100-sdr-11', '20mm', 'multilayer-common', '20mm'],
    [TABLE_X, '28mm', null, '1'],
    ['copper-type-l', '4', 'pex-sdr-9', undefined],
    ['copper-type-l', null, TABLE_X, undefined],
  ])('maps %s %s to %s %s', (fromTypeId, sizeId, toTypeId, expectedId) => {
    expect(findEquivalentSize(fromTypeId, sizeId, toTypeId)?.id).toBe(expectedId);
  });
});

describe('findFittingTableSizeIn', () => {
  it.each([
    ['a trade size', 'copper-type-l', '1', 1.025, 1],
    ['a typed diameter', 'copper-type-l', null, 0.8, 0.75],
    ['22 mm Table X', TABLE_X, '22mm', 20.2 / 25.4, 0.75],
    ['DN15 Type B, which is 3/8 in inside', 'copper-as-1432-type-b', 'DN15', 10.88 / 25.4, 0.375],
  ])('reads the table for %s', (_description, pipeTypeId, sizeId, diameterIn, expectedSizeIn) => {
    expect(findFittingTableSizeIn({ materialId: 'copper', pipeTypeId, sizeId, diameterIn })).toBe(
      expectedSizeIn,
    );
  });
});
