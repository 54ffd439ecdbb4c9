import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import type { OutletDocument, SystemDocument } from '../document';
import { linkOutlet } from './outletLinks';

function createDocumentWith(outlet: Partial<OutletDocument>): SystemDocument {
  return createSampleDocument({
    pipes: [{ id: 'cold' }, { id: 'hot' }],
    devices: [{ kind: 'heater', pipeId: 'hot' }],
    outlets: [{ id: 'sink', ...outlet }],
  });
}

const BOTH_SIDES = { id: 'sink', pipeId: 'cold', hotPipeId: 'hot', fields: {} };

it('adds a hot side to an outlet on a cold pipe', () => {
  const document = createDocumentWith({ pipeId: 'cold', supplyKind: 'cold' });

  expect(linkOutlet(document, 'sink', 'hot', 'hot').outlets).toEqual([BOTH_SIDES]);
});

it('adds a cold side to an outlet on a hot pipe', () => {
  const document = createDocumentWith({ pipeId: 'hot' });

  expect(linkOutlet(document, 'sink', 'cold', 'cold').outlets).toEqual([BOTH_SIDES]);
});

it('counts the total column once the hot side is disconnected', () => {
  const { outlets } = linkOutlet(createDocumentWith(BOTH_SIDES), 'sink', 'hot', null);

  expect(outlets).toEqual([{ id: 'sink', pipeId: 'cold', fields: {} }]);
});

it('counts the hot column once the cold side is disconnected', () => {
  const { outlets } = linkOutlet(createDocumentWith(BOTH_SIDES), 'sink', 'cold', null);

  expect(outlets).toEqual([{ id: 'sink', pipeId: 'hot', supplyKind: 'hot', fields: {} }]);
});

it('keeps the last side connected', () => {
  const document = createDocumentWith({ pipeId: 'cold' });

  expect(linkOutlet(document, 'sink', 'cold', null)).toBe(document);
});
