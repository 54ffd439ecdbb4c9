import { createSampleDocument, type SampleSystem } from '../../../dev/samples/sampleDocument';
import type { DeviceInput } from '../../hydraulics/input';
import { parseDocument } from '../parseDocument';

type SampleDevice = NonNullable<SampleSystem['devices']>[number];

function parseDevice(device: SampleDevice): DeviceInput {
  return parseDocument(createSampleDocument({ pipes: [{}], devices: [device] })).input.devices[0];
}

it.each<[SampleDevice['kind'], SampleDevice['values'], object]>([
  ['loss', { loss: 7, ratedFlow: 20 }, { lossPsi: 7, ratedFlowGpm: 20 }],
  [
    'heater',
    { heaterTemperature: 150, loss: 3, ratedFlow: 5 },
    { tempF: 150, lossPsi: 3, ratedFlowGpm: 5 },
  ],
  ['pump', { boost: 35, efficiency: 72 }, { boostPsi: 35, efficiencyPercent: 72 }],
  ['valve', { setting: 55, falloff: 4 }, { settingPsi: 55, falloffPsi: 4 }],
  [
    'tank',
    { precharge: 25, pumpFlow: 12, runTime: 2 },
    { prechargePsi: 25, pumpFlowGpm: 12, runTimeMin: 2 },
  ],
])('reads the fields of a %s', (kind, values, expected) => {
  expect(parseDevice({ kind, values })).toMatchObject(expected);
});

it.each([
  [true, 'constant-pressure'],
  [false, 'fixed-speed'],
])('reads isConstantPressure %s as the control %s', (isConstantPressure, control) => {
  expect(parseDevice({ kind: 'pump', isConstantPressure })).toMatchObject({ control });
});

it.each([
  [true, 85],
  [false, null],
])('with isExistingTank %s reads a typed volume as %s', (isExistingTank, volumeGal) => {
  expect(parseDevice({ kind: 'tank', isExistingTank, values: { tankVolume: 85 } })).toMatchObject({
    volumeGal,
  });
});
