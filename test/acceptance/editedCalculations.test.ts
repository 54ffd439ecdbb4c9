import { ONE_PIPE, SHORT_RUN } from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { clearDocument, createDocument } from '../../lib/calculation/createDocument';
import { SYSTEM_ID, type SystemDocument } from '../../lib/calculation/document';
import { selectFieldUnit, setFieldText } from '../../lib/calculation/edits/fieldEdits';
import { selectMaterial, selectPipeType, selectSize } from '../../lib/calculation/edits/pipeEdits';
import { updatePipe } from '../../lib/calculation/edits/update';
import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import { getFieldQuantity } from '../../lib/calculation/fieldValues';

const KPA_PER_PSI = 6.894757;

function getResult(document: SystemDocument) {
  return evaluateDocument(document).result!;
}

it('refills the diameter of the same trade size for another type', () => {
  const document = selectPipeType(ONE_PIPE, 'pipe-1', 'copper-type-k');

  expect(getFieldQuantity(document, 'pipe-1', 'diameter').text).toBe('0.745');
});

it('calculates 25 mm PE100 SDR 11 at its true diameter', () => {
  const empty = createDocument({ unitSystem: 'si', decimalSeparator: '.', demandMethod: 'ipc' });
  const [{ id }] = empty.pipes;
  const sized = selectSize(selectMaterial(empty, id, 'hdpe', 'si'), id, '25mm');
  const document = setFieldText(setFieldText(sized, id, 'flow', '0.5 L/s'), id, 'length', '50');

  expect(getResult(document).pipes[0].frictionPsi * KPA_PER_PSI).toBeCloseTo(64.09, 2);
});

it('states a limit in the selected unit', () => {
  const metric = selectFieldUnit(ONE_PIPE, 'pipe-1', 'diameter', 'mm', false);
  const [error] = evaluateDocument(setFieldText(metric, 'pipe-1', 'diameter', '1')).errors;

  expect(error.message).toMatch(/6\.35 to 1,219\.2 mm/);
});

it('keeps the selected units when the form is cleared', () => {
  const celsius = selectFieldUnit(ONE_PIPE, SYSTEM_ID, 'temperature', 'c', false);

  expect(getFieldQuantity(clearDocument(celsius, 'us'), SYSTEM_ID, 'temperature')).toEqual({
    text: '15.6',
    unit: 'c',
  });
});

it('leaves the house run 15.08 psi with two insert elbows', () => {
  expect(getResult(SHORT_RUN).pipes[1].flowingPsi).toBeCloseTo(15.08, 2);
});

it('fails on static pressure above 80 psi after a drop', () => {
  const document = createSampleDocument({
    system: { values: { lowestPressure: 70 } },
    pipes: [{ sizeId: '3/4', values: { flow: 10, length: 100, rise: 50 } }],
  });

  expect(getResult(updatePipe(document, 'pipe-1', { isDrop: true })).status.causes).toEqual([
    'high-static-pressure',
  ]);
});

it('refuses a rise that is longer than its pipe', () => {
  expect(evaluateDocument(setFieldText(ONE_PIPE, 'pipe-1', 'rise', '101')).errors).toMatchObject([
    { name: 'rise', message: expect.stringMatching(/rise cannot be more than the pipe’s length/) },
  ]);
});
