import * as fc from 'fast-check';

import { createId } from '../../lib/calculation/createDocument';
import type { Edit } from '../../lib/calculation/document';
import { addDevice, placeDevice, removeDevice } from '../../lib/calculation/edits/deviceEdits';
import { selectFieldUnit, setFieldText } from '../../lib/calculation/edits/fieldEdits';
import { addHotSide } from '../../lib/calculation/edits/hotSide';
import { addOutlet } from '../../lib/calculation/edits/outletEdits';
import { selectMaterial, selectSize } from '../../lib/calculation/edits/pipeEdits';
import {
  addPipeAfter,
  addPipeBeside,
  deleteBranch,
  deletePipe,
  duplicateBranch,
  moveBranch,
  reorderPipe,
} from '../../lib/calculation/edits/treeEdits';
import { updateSystem } from '../../lib/calculation/edits/update';
import { MATERIAL_IDS } from '../../lib/catalog/materials';
import { DEMAND_METHODS } from '../../lib/demand/types';
import { DEVICE_KINDS, SOURCE_KINDS } from '../../lib/hydraulics/input';

function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}

/** Each takes the document, the id of one of its pipes, and an arbitrary index. */
const EDITS = [
  (document, pipeId) => addPipeAfter(document, pipeId, createId()),
  (document, pipeId) => addPipeBeside(document, pipeId, createId()),
  (document, pipeId, index) => moveBranch(document, pipeId, selectItem(document.pipes, index).id),
  (document, pipeId, index) => reorderPipe(document, pipeId, selectItem([-1, 1], index)),
  duplicateBranch,
  deletePipe,
  deleteBranch,
  addHotSide,
  (document, pipeId, index) =>
    selectMaterial(
      document,
      pipeId,
      selectItem(MATERIAL_IDS, index),
      selectItem(['us', 'si'], index),
    ),
  (document, pipeId, index) =>
    selectSize(document, pipeId, selectItem(['auto', '1/2', '2'], index)),
  (document, pipeId, index) =>
    setFieldText(
      document,
      pipeId,
      selectItem(['length', 'flow', 'rise', 'diameter', 'repeatCount'], index),
      selectItem(['12', '', '3/4', 'abc', '2 m', '0', '3'], index),
    ),
  (document, pipeId) => selectFieldUnit(document, pipeId, 'length', 'm', false),
  (document, _pipeId, index) =>
    addDevice(document, { id: createId(), kind: selectItem(DEVICE_KINDS, index) }),
  (document, pipeId, index) =>
    placeDevice(document, selectItem(document.devices, index)?.id, { pipeId, position: 'end' }),
  (document, _pipeId, index) => removeDevice(document, selectItem(document.devices, index)?.id),
  (document, pipeId) => {
    const id = createId();
    return setFieldText(addOutlet(document, id, pipeId), id, 'fixture:bathtub-private', '1');
  },
  (document, _pipeId, index) =>
    updateSystem(document, { sourceKind: selectItem(SOURCE_KINDS, index) }),
  (document, _pipeId, index) =>
    updateSystem(document, { demandMethod: selectItem(DEMAND_METHODS, index) }),
  (document, _pipeId, index) =>
    updateSystem(document, {
      flowGoal: selectItem([undefined, 'open-outlet', 'required-pressure'], index),
    }),
];

/** Any edit that a screen can make, valid or not, on an arbitrary pipe. */
export const arbitraryEdit: fc.Arbitrary<Edit> = fc
  .tuple(fc.constantFrom(...EDITS), fc.nat(999), fc.nat(999))
  .map(
    ([edit, pipeIndex, index]) =>
      (document) =>
        edit(document, selectItem(document.pipes, pipeIndex).id, index),
  );
