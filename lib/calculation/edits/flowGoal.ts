import type { SystemDocument, SystemSettings } from '../document';
import { hasText, readField } from '../fieldValues';
import { listPipePath } from '../tree';
import { clearFields, setFieldValue } from './fieldEdits';
import { updateSystem } from './update';

/** A loss is stated at its pipe's flow by default, so that flow is written out before it is cleared. */
function pinRatedFlows(document: SystemDocument): SystemDocument {
  return document.devices
    .filter((device) => hasText(device, 'loss') && !hasText(device, 'ratedFlow'))
    .reduce((edited, device) => {
      const typedFlows = listPipePath(document, device.pipeId).map((pipe) =>
        readField(document, pipe, 'flow'),
      );
      const flowGpm = typedFlows.filter((typedGpm) => typedGpm !== null).at(-1);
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
