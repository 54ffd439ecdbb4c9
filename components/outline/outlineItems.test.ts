import { HOUSE, SHORT_RUN } from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import type { SystemDocument } from '../../lib/calculation/document';
import { clearFields, setFieldText } from '../../lib/calculation/edits/fieldEdits';
import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import { describeFoldedPipes, listOutlinePipes, type OutlinePipe } from './outlineItems';

function listPipes(document: SystemDocument): OutlinePipe[] {
  return listOutlinePipes(evaluateDocument(document));
}

it('gives each pipe the flowing pressure at its end', () => {
  expect(listPipes(SHORT_RUN)[1]?.figure?.value).toBeCloseTo(15.08, 2);
});

it('gives the velocity where no supply pressure is known', () => {
  const pipes = [{ sizeId: '3/4', values: { flow: 10, length: 100 } }];

  expect(listPipes(createSampleDocument({ pipes }))[0]?.figure).toMatchObject({
    kind: 'velocity',
    value: expect.closeTo(6.63, 2),
  });
});

it('does not pass an end pipe whose required pressure is unknown', () => {
  expect(listPipes({ ...SHORT_RUN, outlets: [] })[1]?.status).toBeNull();
});

it('draws the end of a heater’s pipe hot, but not the pipe', () => {
  const heaterPipe = listPipes(HOUSE).find(({ name }) => name === 'Water heater');

  expect(heaterPipe).toMatchObject({ isHot: false, isEndHot: true });
});

it('marks the missing value on its own pipe only', () => {
  const statuses = listPipes(clearFields(SHORT_RUN, 'pipe-2', ['length'])).map(
    ({ status }) => status,
  );

  expect(statuses).toEqual([null, { tone: 'warning', label: 'Needs length' }]);
});

it('marks an invalid value before a missing one', () => {
  const document = setFieldText(
    clearFields(SHORT_RUN, 'pipe-2', ['length']),
    'pipe-2',
    'rise',
    'x',
  );

  expect(listPipes(document)[1]?.status).toEqual({ tone: 'danger', label: 'Check rise' });
});

it('gives a folded row the worst tone of the pipes that it hides', () => {
  expect(describeFoldedPipes(listPipes(SHORT_RUN))).toEqual({
    tone: 'danger',
    label: '2 pipes folded, 1 to look at',
  });
});
