import { createSeries } from '../../../test/support/documentBuilders';
import { parseDocument } from '../parseDocument';
import { setFieldText } from './fieldEdits';

it('replaces a selected fixture with a typed required pressure', () => {
  const document = createSeries({
    outlets: [{ id: 'end', requiredFixtureId: 'bathtub-balanced' }],
  });
  const edited = setFieldText(document, 'end', 'requiredPressure', '35');

  expect(parseDocument(edited).input.outlets).toMatchObject([
    { requiredPsi: 35, requiredFixtureId: null },
  ]);
});
