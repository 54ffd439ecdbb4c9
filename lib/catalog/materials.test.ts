import { MATERIAL_IDS, MATERIALS } from './materials';

describe('materials', () => {
  it('has the specified C, roughness and default type for all 11', () => {
    const rows = MATERIAL_IDS.map((id) => {
      const { c, roughnessMm, defaultPipeTypeId } = MATERIALS[id];
      return [id, c, roughnessMm, defaultPipeTypeId];
    });
    expect(rows).toEqual([
      ['copper', 140, 0.0015, 'copper-type-l'],
      ['pvc', 150, 0.0015, 'pvc-sch-40'],
      ['cpvc', 150, 0.0015, 'cpvc-cts-sdr-11'],
      ['pex', 150, 0.007, 'pex-sdr-9'],
      ['hdpe', 150, 0.0015, 'hdpe-ips-dr-11'],
      ['galvanized-steel', 120, 0.15, 'galvanized-steel-sch-40'],
      ['commercial-steel', 120, 0.045, 'commercial-steel-sch-40'],
      ['cast-iron', 130, 0.26, null],
      ['wrought-iron', 100, 0.045, 'wrought-iron-standard'],
      ['concrete', 120, 1, null],
      ['asbestos-cement', 140, 0.0015, null],
    ]);
  });
});
