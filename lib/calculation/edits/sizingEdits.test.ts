import { HOUSE } from '../../../dev/samples/documents';
import {
  calculateSample,
  createSampleDocument,
  type SampleSystem,
} from '../../../dev/samples/sampleDocument';
import { proposeSizes } from '../../hydraulics/sizing/proposeSizes';
import { applyRemedy, applySizeProposal } from './sizingEdits';

function createRun({
  lowestPressure = 60,
  pipe = {},
  devices = [],
  system = {},
}: {
  lowestPressure?: number;
  pipe?: object;
  devices?: SampleSystem['devices'];
  system?: object;
}) {
  return createSampleDocument({
    system: { values: { lowestPressure, ...system } },
    pipes: [{ sizeId: '3/4', values: { flow: 14, length: 100 }, ...pipe }],
    devices,
    outlets: [{ values: { requiredPressure: 30 } }],
  });
}

function applyProposal(document) {
  const outcome = proposeSizes(calculateSample(document).result);
  if (outcome.kind === 'impossible') throw new Error(`No proposal: ${outcome.cause.kind}`);
  return calculateSample(
    outcome.kind === 'proposed' ? applySizeProposal(document, outcome) : document,
  ).result;
}

it('leaves 27.25 psi at the master bath of the example house', () => {
  const masterBath = applyProposal(HOUSE).pipes.find(({ id }) => id === 'master-bath-cold');

  expect(masterBath?.flowingPsi).toBeCloseTo(27.25, 2);
});

it('adds the valve of a proposal', () => {
  const { input } = applyProposal(createRun({ lowestPressure: 130 }));

  expect(input.devices.map(({ kind }) => kind)).toEqual(['valve']);
});

it.each([
  ['unlock-pipes', { pipe: { isSizeLocked: true } }],
  ['resize-pump', { lowestPressure: 20, devices: [{ kind: 'pump', values: { boost: 2 } }] }],
  ['clear-valve-setting', { devices: [{ kind: 'valve', values: { setting: 25 } }] }],
  [
    'change-tank-switch',
    { lowestPressure: 10, devices: [{ kind: 'pump' }, { kind: 'tank', switchSetting: '20/40' }] },
  ],
  [
    'resize-tank',
    {
      devices: [
        { kind: 'pump' },
        { kind: 'tank', isExistingTank: true, values: { tankVolume: 2 } },
      ],
      lowestPressure: 10,
    },
  ],
  [
    'enlarge-meter',
    {
      pipe: { values: { flow: 25, length: 100 } },
      devices: [{ kind: 'loss', lossKind: 'meter', meterSizeIn: 0.625 }],
    },
  ],
])('lets sizing pass after the remedy %s', (kind, run) => {
  const document = createRun(run);
  const outcome = proposeSizes(calculateSample(document).result);
  const remedy =
    outcome.kind === 'impossible' && outcome.remedies.find((other) => other.kind === kind);

  expect(applyProposal(applyRemedy(document, remedy)).status.level).toBe('pass');
});
