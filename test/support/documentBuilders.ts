import { createSampleDocument, type SampleSystem } from '../../dev/samples/sampleDocument';
import type { SystemDocument } from '../../lib/calculation/document';
import { listPipesInOrder } from '../../lib/calculation/tree';

/** `main` feeds `left` and `right`, and `left` feeds `tip`. Each leaf has a lavatory. */
export function createTree(overrides: Partial<SampleSystem> = {}) {
  const pipe = { sizeId: '3/4', values: { length: 10 } };
  const values = { 'fixture:lavatory-private': 1 };
  return createSampleDocument({
    pipes: [
      { ...pipe, id: 'main', name: 'Main' },
      { ...pipe, id: 'left', name: 'Left' },
      { ...pipe, id: 'tip', name: 'Tip' },
      { ...pipe, id: 'right', name: 'Right', parentId: 'main' },
    ],
    outlets: [
      { id: 'tip-outlet', pipeId: 'tip', values },
      { id: 'right-outlet', pipeId: 'right', values },
    ],
    ...overrides,
  });
}

/** Three pipes in series, `a`, `b` and `c`, with a meter at the source and a pressure at the end. */
export function createSeries(overrides: Partial<SampleSystem> = {}) {
  return createSampleDocument({
    pipes: ['a', 'b', 'c'].map((id) => ({
      id,
      name: id,
      sizeId: '1',
      values: { flow: 10, length: 20 },
    })),
    devices: [{ id: 'meter', kind: 'loss', lossKind: 'meter', values: { loss: 5 } }],
    outlets: [{ id: 'end', values: { requiredPressure: 20 } }],
    ...overrides,
  });
}

/** Each pipe as "parent > name", in outline order. */
export function describeTree(document: SystemDocument) {
  const getName = (id: string | null) =>
    id === null ? 'source' : (document.pipes.find((pipe) => pipe.id === id)?.name ?? id);
  return listPipesInOrder(document).map(
    ({ id, parentId }) => `${getName(parentId)} > ${getName(id)}`,
  );
}
