import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { parseDocument } from '../parseDocument';

it.each([
  ['lowestPressure', 'source.lowestPsi', 45],
  ['highestPressure', 'source.highestPsi', 70],
  ['temperature', 'tempF', 50],
  ['fittingAllowance', 'fittingAllowancePercent', 30],
  ['coldVelocityLimit', 'coldVelocityLimitFps', 6],
  ['hotVelocityLimit', 'hotVelocityLimitFps', 4],
])('reads the field %s as %s', (fieldName, inputPath, value) => {
  const document = createSampleDocument({
    pipes: [{}],
    system: { values: { [fieldName]: value } },
  });

  expect(parseDocument(document).input).toHaveProperty(inputPath, value);
});
