import type { SystemDocument, SystemSettings } from '../document';
import { hasText, readField } from '../fieldValues';
import { listBranch, listPipePath } from '../tree';
import { clearFields, setFieldValue } from './fieldEdits';
import { updateSystem } from './update';

/** The flow of a pipe in series: the nearest typed at or after it, else the nearest before it. */
function findTypedFlowGpm(document: SystemDocument, pipeId: string): number | undefined {
  return [...listBranch(document, pipeId), ...listPipePath(document, pipeId).reverse()]
    .map((pipe) => readField(document, pipe, 'flow'))
    .find((flowGpm) => flowGpm !== null);
}

/** A loss is stated at its pipe's flow by default, so that flow is written out before it is cleared. */
function pinRatedFlows(document: SystemDocument): SystemDocument {
  return document.devices
    .filter((device) => hasText(device, 'loss') && !hasText(device, 'ratedFlow'))
    .reduce((edited, device) => {
      const flowGpm = findTypedFlowGpm(document, device.pipeId);
      return flowGpm === undefined
        ? edited
        : setFieldValue(edited, device.id, 'ratedFlow', flowGpm);
    }, document);
}

/** Finding the flow replaces every typed flow. An undefined `flowGoal` stops finding it. */
export function selectFlowGoal(
  document: SystemDocument,
  flowGoal: SystemSettings['flowGoal'],
): SystemDocument {
  if (flowGoal === undefined) return updateSystem(document, { flowGoal });
  const cleared = document.pipes.reduce(
    (edited, { id }) => clearFields(edited, id, ['flow']),
    pinRatedFlows(document),
  );
  return updateSystem(cleared, { flowGoal });
}
