import { PSI_PER_FOOT_OF_HEAD } from '../../lib/catalog/water';
import { createSampleDocument } from './sampleDocument';

export { APARTMENTS, createLargeSystem, HOUSE } from './buildings';

export const ONE_PIPE = createSampleDocument({
  pipes: [{ sizeId: '3/4', values: { flow: 10, length: 100 } }],
});

/** A house service and a PEX riser whose two elbows leave the top floor short of pressure. */
export const SHORT_RUN = createSampleDocument({
  system: { values: { lowestPressure: 45 } },
  pipes: [
    { pipeTypeId: 'copper-type-k', sizeId: '1', values: { flow: 12, length: 60 } },
    {
      materialId: 'pex',
      sizeId: '3/4',
      values: { flow: 8, length: 45, rise: 22, 'fitting:elbow-90': 2 },
    },
  ],
  devices: [{ kind: 'loss', lossKind: 'meter', values: { loss: 6 } }],
  outlets: [{ values: { requiredPressure: 20 } }],
});

/** A deep well that has no pump yet. */
export const WELL = createSampleDocument({
  system: { sourceKind: 'open' },
  pipes: [{ materialId: 'pvc', sizeId: '1', values: { flow: 10, length: 460, rise: 460 } }],
  outlets: [{ values: { requiredPressure: 20 } }],
});

export const PUMP_CURVE = createSampleDocument({
  system: { sourceKind: 'open' },
  pipes: [{ materialId: 'pvc', sizeId: '1', values: { length: 300, rise: 115 } }],
  devices: [
    {
      id: 'pump',
      kind: 'pump',
      hasCurve: true,
      values: {
        'curveFlow:0': 0,
        'curveHead:0': 380 * PSI_PER_FOOT_OF_HEAD,
        'curveFlow:1': 10,
        'curveHead:1': 275 * PSI_PER_FOOT_OF_HEAD,
        'curveFlow:2': 14,
        'curveHead:2': 174 * PSI_PER_FOOT_OF_HEAD,
      },
    },
    { id: 'tank', kind: 'tank', position: 'end', switchSetting: '40/60' },
  ],
  outlets: [{ values: { requiredPressure: 20 } }],
});

export const GRAVITY_LINE = createSampleDocument({
  system: { sourceKind: 'open', flowGoal: 'open-outlet' },
  pipes: [{ materialId: 'pvc', sizeId: '1', isDrop: true, values: { length: 200, rise: 50 } }],
});

export const LOOP = createSampleDocument({
  system: { sourceKind: 'loop' },
  pipes: [{ sizeId: '1', values: { flow: 8, length: 275 } }],
});

/** A format 1 run, whose first pipe keeps its fixture list beside the flow that the list gave. */
export const REFERENCE_LIST = createSampleDocument({
  pipes: [
    { sizeId: '1', values: { flow: 9.4, length: 60 } },
    { sizeId: '3/4', values: { flow: 5, length: 30 } },
  ],
  outlets: [{ pipeId: 'pipe-1', isReference: true, values: { 'fixture:bathtub-private': 3 } }],
});

/** The largest figures that the limits allow. */
export const EXTREME = createSampleDocument({
  pipes: [
    {
      sizeId: '3/8',
      values: { flow: 10_000, length: 100_000, rise: 2000, 'fitting:globe-valve': 999 },
    },
  ],
});
