import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { localizeDocument } from './localizeDocument';

// Under a decimal comma, an unchanged "1.125" would be read as 1125.
const DOCUMENT = createSampleDocument({
  system: { values: { lowestPressure: 1.125 } },
  pipes: [{ values: { flow: 1.125 } }],
  devices: [{ kind: 'loss', values: { loss: 1.125 } }],
  outlets: [{ values: { continuousFlow: 1.125 } }],
});

it.each([
  'system.fields.lowestPressure',
  'pipes.0.fields.flow',
  'devices.0.fields.loss',
  'outlets.0.fields.continuousFlow',
])('rewrites %s for a decimal comma', (path) => {
  expect(localizeDocument(DOCUMENT, ',')).toHaveProperty(`${path}.text`, '1,125');
});
