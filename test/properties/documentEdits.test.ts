import * as fc from 'fast-check';

import { HOUSE, ONE_PIPE } from '../../dev/samples/documents';
import type { Edit, SystemDocument } from '../../lib/calculation/document';
import { createDocumentStore } from '../../lib/calculation/documentStore';
import { findStructureProblem } from '../../lib/calculation/findStructureProblem';
import { createSeries } from '../support/documentBuilders';
import { arbitraryEdit } from '../support/editArbitraries';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const editSequence = fc.tuple(
  fc.constantFrom(ONE_PIPE, HOUSE, createSeries()),
  fc.array(arbitraryEdit, { minLength: 1, maxLength: 20, size: 'max' }),
);

/** The store after `edits`, and the JSON of each document that it held. */
function applyEdits(initial: SystemDocument, edits: Edit[]) {
  const store = createDocumentStore({ document: initial, recordId: null });
  const snapshots = [JSON.stringify(initial)];
  for (const edit of edits) {
    if (store.editDocument('Edit', edit).status === 'applied')
      snapshots.push(JSON.stringify(store.getState().document));
  }
  return { store, snapshots };
}

describe('a sequence of edits', () => {
  const cases = fc
    .sample(editSequence, { ...PROPERTY_OPTIONS, numRuns: 120 })
    .map(([initial, edits]) => applyEdits(initial, edits));

  it('leaves a well-formed tree after every edit', () => {
    const snapshots = cases.flatMap((editCase) => editCase.snapshots.slice(1));
    expect(snapshots.length).toBeGreaterThan(600);
    expect(snapshots.find((text) => findStructureProblem(JSON.parse(text)))).toBeUndefined();
  });

  it('is undone through each earlier document', () => {
    let checkedCount = 0;
    for (const { store, snapshots } of cases) {
      for (const snapshot of [...snapshots].reverse()) {
        expect(JSON.stringify(store.getState().document)).toBe(snapshot);
        store.undo();
        checkedCount += 1;
      }
    }
    expect(checkedCount).toBeGreaterThan(600);
  });
});
