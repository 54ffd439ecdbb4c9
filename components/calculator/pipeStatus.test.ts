import { ONE_PIPE } from '../../dev/samples/documents';
import { setFieldText } from '../../lib/calculation/edits/fieldEdits';
import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import { describePipeErrors } from './pipeStatus';

it.each([
  ['100', null],
  ['', { tone: 'warning', label: 'Needs length' }],
  ['0', { tone: 'danger', label: 'Check length' }],
])('describes a pipe whose length is "%s"', (text, expected) => {
  const { errors } = evaluateDocument(setFieldText(ONE_PIPE, 'pipe-1', 'length', text));

  expect(describePipeErrors(errors)).toEqual(expected);
});
