import { createSampleDocument } from './sampleDocument';

/** 197 psi at the pump, in pipe rated for 160 psi. */
export const OVER_RATING = createSampleDocument({
  system: { sourceKind: 'open' },
  pipes: [
    {
      materialId: 'pvc',
      pipeTypeId: 'pvc-sdr-26',
      sizeId: '1',
      values: { flow: 10, length: 330, rise: 330 },
    },
  ],
  devices: [{ kind: 'pump' }],
  outlets: [{ values: { requiredPressure: 50 } }],
});

/** A line over a high point that is 10 ft above its tank. */
export const SIPHON = createSampleDocument({
  system: { sourceKind: 'open' },
  pipes: [
    { name: 'Over the bank', sizeId: '1', values: { flow: 5, length: 30, rise: 10 } },
    { name: 'To the trough', sizeId: '1', values: { flow: 5, length: 80, rise: -60 } },
  ],
});

/** A pump 32 ft above the water. */
export const HIGH_SUCTION = createSampleDocument({
  system: { sourceKind: 'open' },
  pipes: [{ sizeId: '1', values: { flow: 5, length: 40, rise: 32 } }],
  devices: [{ kind: 'pump', position: 'end' }],
  outlets: [{ values: { requiredPressure: 30 } }],
});

/** 7.24 ft/s at 140 °F. */
export const HOT_LOOP = createSampleDocument({
  system: { sourceKind: 'loop', values: { temperature: 140 } },
  pipes: [{ materialId: 'pex', sizeId: '1/2', values: { flow: 4, length: 100 } }],
});
