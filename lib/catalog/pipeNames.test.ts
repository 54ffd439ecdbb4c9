import { formatJointType, formatMaterialProperties, formatPipeTypeName } from './pipeNames';

describe('names', () => {
  it.each([
    ['copper', 'copper-type-l', 'Type L copper'],
    ['pex', 'pex-sdr-9', 'PEX'],
    ['copper', 'copper-en-1057-table-x', 'Table X copper'],
    ['hdpe', 'pe100-sdr-11', 'PE100 SDR 11'],
    ['cast-iron', null, 'cast iron'],
  ] as const)('names %s of type %s', (materialId, pipeTypeId, expectedName) => {
    expect(formatPipeTypeName({ materialId, pipeTypeId })).toBe(expectedName);
  });

  it('writes a roughness with the decimal separator of the locale', () => {
    const locale = { decimalSeparator: ',', groupSeparator: '.' } as const;
    expect(formatMaterialProperties({ c: 140, roughnessMm: 0.0015 }, locale)).toBe(
      'C 140 · roughness 0,0015 mm',
    );
  });

  it('calls a socket joint fused only in HDPE', () => {
    expect(formatJointType('hdpe', 'socket')).toBe('Fused');
    expect(formatJointType('pvc', 'socket')).toBe('Socket');
  });
});
