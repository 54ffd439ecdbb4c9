import { findNominalMatch, parseTradeSize } from './tradeSizes';

const TABLE_X = 'copper-en-1057-table-x';

describe('parseTradeSize', () => {
  it.each([
    ['3/4', '3/4'],
    [' 3/4" ', '3/4'],
    ['3/4”', '3/4'],
    ['3/4-inch', '3/4'],
    ['¾', '3/4'],
    ['1-1/4', '1-1/4'],
    ['1 1/4 in', '1-1/4'],
    ['1–1/4', '1-1/4'],
    ['1¼', '1-1/4'],
    ['1-¼', '1-1/4'],
    ['DN 50', '2'],
    ['dn20', '3/4'],
  ])('reads %j as the PEX size %s', (text, expectedId) => {
    expect(parseTradeSize(text, 'pex-sdr-9')?.size?.id).toBe(expectedId);
  });

  it.each([
    ['3/4', TABLE_X, '22mm'],
    ['DN20', TABLE_X, '22mm'],
    ['DN20', 'copper-as-1432-type-b', 'DN20'],
    ['DN25', 'pe100-sdr-11', '25mm'],
  ])('reads %s in %s as %s', (text, pipeTypeId, expectedId) => {
    expect(parseTradeSize(text, pipeTypeId)?.size?.id).toBe(expectedId);
  });

  it.each([
    ['5/8', '5/8″'],
    ['11/4', '11/4″'],
    ['3 1/2', '3-1/2″'],
    ['DN 90', 'DN90'],
  ])('reports that %s is not made', (text, label) => {
    expect(parseTradeSize(text, 'pex-sdr-9')).toEqual({ size: null, label });
  });

  it.each(['', '0.75', '22', '22 mm', '1/0', '3/4 mm', '3/4abc', '-3/4', 'DN'])(
    'returns null for %j',
    (text) => {
      expect(parseTradeSize(text, 'pex-sdr-9')).toBeNull();
    },
  );
});

describe('findNominalMatch', () => {
  it.each([
    ['0.75 in', 'copper-type-k', 0.75, 'copper-type-k 3/4'],
    ['22 mm', TABLE_X, 22 / 25.4, `${TABLE_X} 22mm`],
    ['22 mm in an inch type', 'copper-type-l', 22 / 25.4, `${TABLE_X} 22mm`],
    ['0.75 in in a metric type', TABLE_X, 0.75, 'copper-type-l 3/4'],
    ['18 mm, which only another type has', TABLE_X, 18 / 25.4, 'copper-en-1057-continental 18mm'],
  ])('offers the true diameter for %s', (_description, pipeTypeId, diameterIn, expected) => {
    const match = findNominalMatch(pipeTypeId, 'copper', diameterIn);
    expect(`${match?.pipeTypeId} ${match?.size.id}`).toBe(expected);
  });

  it.each([
    ['a diameter that is no trade size', 'copper-type-l', 'copper', 0.8],
    ['a true diameter of the type', 'copper-en-1057-continental', 'copper', 20 / 25.4],
    ['a material without a table', null, 'cast-iron', 10],
  ] as const)('returns null for %s', (_description, pipeTypeId, materialId, diameterIn) => {
    expect(findNominalMatch(pipeTypeId, materialId, diameterIn)).toBeNull();
  });
});
