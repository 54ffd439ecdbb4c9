import { getSizingFailure } from '../../../test/support/sizingQueries';
import {
  createHeater,
  createLoss,
  createPump,
  createTank,
  createValve,
  solveRun,
} from '../../../test/support/systemBuilders';
import type { SystemResult } from '../result';

const PRESSURES = { lowestPsi: 40, requiredPsi: 20 };

function summarizeFailure(result: SystemResult): string[] {
  const { cause, remedies } = getSizingFailure(result);
  return [cause.kind, ...remedies.map(({ kind }) => kind)];
}

it.each<[string, Parameters<typeof solveRun>, string[]]>([
  [
    'more flow than any PEX carries',
    [[{ materialId: 'pex', flowGpm: 100 }]],
    ['velocity', 'change-pipe-type'],
  ],
  [
    'a rise that uses the pressure',
    [[{ riseFt: 50 }], PRESSURES],
    ['no-friction-allowance', 'add-pump', 'raise-supply'],
  ],
  [
    'a rise above the highest supply',
    [[{ riseFt: 50 }], { ...PRESSURES, highestPsi: 41 }],
    ['no-friction-allowance', 'add-pump'],
  ],
  [
    'a rise from an open source',
    [[{ riseFt: 50 }], { sourceKind: 'open', requiredPsi: 20 }],
    ['no-friction-allowance', 'add-pump'],
  ],
  [
    'too much friction in the largest PEX',
    [[{ materialId: 'pex', lengthFt: 50_000 }], { lowestPsi: 21, requiredPsi: 20 }],
    ['friction', 'change-pipe-type', 'add-pump', 'raise-supply'],
  ],
  [
    'a valve set too low, which no pump or supply overcomes',
    [[{}], { lowestPsi: 70, requiredPsi: 30, devices: [createValve({ settingPsi: 35 })] }],
    ['no-friction-allowance', 'clear-valve-setting'],
  ],
  [
    'a typed boost that is too low',
    [
      [{ riseFt: 50 }],
      { sourceKind: 'open', requiredPsi: 20, devices: [createPump({ boostPsi: 30 })] },
    ],
    ['no-friction-allowance', 'resize-pump'],
  ],
  [
    'a cut-in below the required pressure',
    [
      [{}],
      {
        sourceKind: 'open',
        requiredPsi: 35,
        devices: [createTank({ cutInPsi: 30, cutOutPsi: 50 })],
      },
    ],
    ['no-friction-allowance', 'change-tank-switch'],
  ],
  [
    'a tank that short-cycles',
    [[{}], { sourceKind: 'open', requiredPsi: 20, devices: [createTank({ volumeGal: 5 })] }],
    ['other-check', 'resize-tank'],
  ],
  [
    'a meter over its maximum flow',
    [[{ flowGpm: 31 }], { devices: [createLoss({ lossPsi: null, meterSizeIn: 0.75 })] }],
    ['other-check', 'enlarge-meter'],
  ],
  [
    'PVC after a heater',
    [[{ materialId: 'pvc' }], { devices: [createHeater()] }],
    ['other-check', 'change-pipe-type'],
  ],
  ['5 gpm feeding 50 gpm', [[{ flowGpm: 5 }, { flowGpm: 50 }]], ['other-check', 'clear-flows']],
  [
    "a locked size over the user's limit",
    [[{ isSizeLocked: true }], { coldVelocityLimitFps: 5 }],
    ['fixed-size', 'unlock-pipes', 'clear-velocity-limits'],
  ],
  [
    'PEX that feeds a locked 4 in pipe',
    [[{ materialId: 'pex' }, { sizeId: '4', isSizeLocked: true }], PRESSURES],
    ['size-unavailable', 'unlock-pipes', 'change-pipe-type'],
  ],
])('names the cause and the remedies of %s', (_title, run, expected) => {
  expect(summarizeFailure(solveRun(...run))).toEqual(expected);
});

it('offers the trade size that replaces a typed diameter', () => {
  const { remedies } = getSizingFailure(solveRun([{ materialId: 'pex', diameterIn: 0.5 }]));
  expect(remedies).toEqual([
    { kind: 'unlock-pipes', pipeIds: ['pipe'], sizeIds: { pipe: '1' }, isSufficient: true },
  ]);
});

// The shortfall without friction is 20 + 24.5 − 40 = 4.5 psi, and a remedy leaves 5 psi for friction.
it('gives the loss and the supply that would work', () => {
  const devices = [createLoss({ lossKind: 'filter', lossPsi: 24.5 })];
  expect(getSizingFailure(solveRun([{}], { ...PRESSURES, devices })).remedies).toMatchObject([
    { kind: 'add-pump' },
    { kind: 'raise-supply', lowestPsi: 50 },
    { kind: 'reduce-device-loss', lossPsi: 14 },
  ]);
});

it('marks a remedy that leaves a second cause', () => {
  const current = solveRun([{ flowGpm: 20, isSizeLocked: true, riseFt: 50 }], PRESSURES);
  expect(getSizingFailure(current).remedies).toMatchObject([
    { kind: 'unlock-pipes', isSufficient: false },
  ]);
});
