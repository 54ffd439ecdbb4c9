import {
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createRun,
  createSystem,
  createTank,
  createValve,
  listProblems,
} from '../../../test/support/systemBuilders';
import type { SystemInput } from '../input';
import type { InputProblem } from '../problems';

const CURVE = [
  { flowGpm: 0, headFt: 100 },
  { flowGpm: 20, headFt: 50 },
];
const NO_FLOW = { flowGpm: null };
const TEE = [
  createPipe(),
  createPipe({ id: 'left', parentId: 'pipe' }),
  createPipe({ id: 'right', parentId: 'pipe' }),
];
const FIND_FLOW = { lowestPsi: 50, flowGoal: 'open-outlet' } as const;

it.each<[string, SystemInput, Partial<InputProblem>]>([
  ['no pipes', createSystem({ pipes: [] }), { cause: 'no-pipes' }],
  ['a series without a flow', createRun([NO_FLOW, NO_FLOW]), { cause: 'no-flow', pipeId: 'pipe' }],
  [
    'a sibling without a load',
    createSystem({ pipes: [TEE[0], TEE[1], { ...TEE[2], flowGpm: null }] }),
    { cause: 'no-flow', pipeId: 'right' },
  ],
  [
    'a pump without a curve or a flow',
    createRun([NO_FLOW], { lowestPsi: 20, devices: [createPump({ boostPsi: 30 })] }),
    { cause: 'no-flow' },
  ],
  [
    'Auto size without a size table',
    createRun([{ materialId: 'concrete', sizeId: null }]),
    { cause: 'no-size' },
  ],
  ['Auto size with a flow goal', createRun([{ sizeId: null }], FIND_FLOW), { cause: 'no-size' }],
  [
    'a flow goal without a supply',
    createRun([NO_FLOW], { flowGoal: 'open-outlet' }),
    { cause: 'no-supply' },
  ],
  [
    'a curve without a supply or a flow',
    createRun([NO_FLOW], { devices: [createPump({ curve: CURVE }), createTank()] }),
    { cause: 'no-supply' },
  ],
  [
    'a flow goal without its pressure',
    createRun([NO_FLOW], { ...FIND_FLOW, flowGoal: 'required-pressure' }),
    { cause: 'no-required-pressure', outletId: 'outlet' },
  ],
  [
    'a flow goal with branches',
    createRun([], { ...FIND_FLOW, pipes: TEE, outlets: [] }),
    { cause: 'not-in-series', pipeId: 'right' },
  ],
  [
    'a flow goal with an outlet on the way',
    createRun([{}, {}], { ...FIND_FLOW, outlets: [createOutlet()] }),
    { cause: 'not-in-series', pipeId: 'pipe' },
  ],
  [
    'a flow goal with an unset boost',
    createRun([{}], { ...FIND_FLOW, devices: [createPump()] }),
    { cause: 'unset-pressure', deviceId: 'pump' },
  ],
  [
    'a flow goal with an unset switch',
    createRun([{}], { ...FIND_FLOW, devices: [createTank()] }),
    { cause: 'unset-pressure', deviceId: 'tank' },
  ],
  [
    'a repeat in a loop',
    createRun([{ repeatCount: 2 }], { sourceKind: 'loop' }),
    { cause: 'branch-in-loop' },
  ],
  [
    'a valve in a loop',
    createRun([{}], { sourceKind: 'loop', devices: [createValve()] }),
    { cause: 'device-in-loop' },
  ],
  [
    'a loss without a value',
    createRun([{}], { devices: [createLoss({ lossPsi: null })] }),
    { cause: 'no-loss', deviceId: 'loss' },
  ],
  [
    'a tank before its pump',
    createRun([{}], { devices: [createTank(), createPump()] }),
    { cause: 'tank-without-pump', deviceId: 'tank' },
  ],
  [
    'a branch between a pump and its tank',
    createSystem({ pipes: TEE, devices: [createPump(), createTank({ pipeId: 'left' })] }),
    { cause: 'branch-before-tank' },
  ],
  [
    'a precharge above cut-in',
    createRun([{}], { devices: [createTank({ cutInPsi: 30, prechargePsi: 31 })] }),
    { cause: 'tank-pressures' },
  ],
])('rejects %s', (_title, input, expectedProblem) => {
  expect(listProblems(input)).toMatchObject([expectedProblem]);
});
