import { createSampleDocument, type SamplePipe } from '../../../dev/samples/sampleDocument';
import type { PipeInput } from '../../hydraulics/input';
import { parseDocument } from '../parseDocument';

function parsePipe({ values, ...pipe }: SamplePipe): PipeInput {
  const pipes = [{ sizeId: '3/4', ...pipe, values: { length: 100, ...values } }];
  return parseDocument(createSampleDocument({ pipes })).input.pipes[0];
}

it.each([
  ['flow', 'flowGpm', 12],
  ['length', 'lengthFt', 80],
  ['rise', 'riseFt', 9],
  ['extraLength', 'extraLengthFt', 15],
  ['repeatCount', 'repeatCount', 3],
  ['cValue', 'cValue', 110],
  ['roughness', 'roughnessMm', 0.2],
  ['rating', 'ratingPsi', 125],
])('reads the field %s as %s', (fieldName, inputName, value) => {
  expect(parsePipe({ values: { [fieldName]: value } })).toHaveProperty(inputName, value);
});

it.each(['isSizeLocked', 'isService', 'isDwelling'])('reads the flag %s', (name) => {
  expect(parsePipe({ [name]: true })).toHaveProperty(name, true);
});

it("does not read the material's own C value as an override", () => {
  expect(parsePipe({ values: { cValue: 140 } }).cValue).toBeNull();
});
