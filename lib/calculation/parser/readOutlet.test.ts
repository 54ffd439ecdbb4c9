import { createSampleDocument, type SampleSystem } from '../../../dev/samples/sampleDocument';
import type { DemandMethod } from '../../demand/types';
import type { OutletInput } from '../../hydraulics/input';
import { parseDocument } from '../parseDocument';

function parseOutlets(
  outlets: SampleSystem['outlets'],
  demandMethod: DemandMethod = 'ipc',
): OutletInput[] {
  const document = createSampleDocument({ pipes: [{}], system: { demandMethod }, outlets });
  return parseDocument(document).input.outlets;
}

it.each([
  ['ipcLoad', 'typedFixtureUnits'],
  ['continuousFlow', 'continuousFlowGpm'],
  ['requiredPressure', 'requiredPsi'],
])('reads an outlet with only the field %s', (fieldName, inputName) => {
  expect(parseOutlets([{ values: { [fieldName]: 12 } }])).toMatchObject([{ [inputName]: 12 }]);
});

it('omits an empty outlet', () => {
  expect(parseOutlets([{}])).toEqual([]);
});

it('reads the selected supply column', () => {
  expect(parseOutlets([{ supplyKind: 'hot', values: { ipcLoad: 12 } }])).toMatchObject([
    { supplyKind: 'hot' },
  ]);
});

it('reads that typed fixture units include flushometers', () => {
  expect(parseOutlets([{ hasFlushometers: true, values: { ipcLoad: 12 } }])).toMatchObject([
    { hasTypedFlushometers: true },
  ]);
});

it('adds a load typed under IAPMO to the continuous flow', () => {
  expect(parseOutlets([{ values: { iapmoLoad: 3, continuousFlow: 2 } }], 'iapmo')).toMatchObject([
    { typedFixtureUnits: 0, continuousFlowGpm: 5 },
  ]);
});
