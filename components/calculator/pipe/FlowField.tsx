import type { ReactElement, ReactNode } from 'react';

import type { Edit } from '../../../lib/calculation/document';
import { selectFlowGoal } from '../../../lib/calculation/edits/flowGoal';
import type { Evaluation } from '../../../lib/calculation/evaluateDocument';
import { hasText } from '../../../lib/calculation/fieldValues';
import { findPipe } from '../../../lib/calculation/tree';
import { describeDemand } from '../../../lib/report/descriptions';
import { formatPhrase, phrase, type Phrase } from '../../../lib/units/phrase';
import { useDocumentState } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { useCalculationFormat } from '../useCalculationFormat';
import { usePipeFlowValue } from '../usePipeValue';

const stopFindingFlow: Edit = (document) => selectFlowGoal(document, undefined);

/** The helper text that names the flow's source. Null for a typed flow that replaces no demand. */
function describeFlowSource({ document, pipeFlows }: Evaluation, pipeId: string): Phrase | null {
  const pipe = findPipe(document, pipeId);
  const flow = pipeFlows.find(({ id }) => id === pipeId);
  const { flowGoal, sourceKind } = document.system;
  if (pipe && hasText(pipe, 'flow'))
    return flow?.demand ? 'Replaces the fixtures’ demand. Empty it to use them again.' : null;
  if (flowGoal && sourceKind !== 'loop') {
    const goal = flowGoal === 'open-outlet' ? 'to an open outlet' : 'at the pressure needed';
    return `Finding the flow ${goal}. Type a flow to stop.`;
  }
  if (flow?.demand) return phrase`From fixtures: ${describeDemand(flow.demand)}`;
  return flow ? 'Automatic while it is empty.' : null;
}

export function FlowField({
  pipeId,
  labelAccessory,
}: {
  pipeId: string;
  labelAccessory?: ReactNode;
}): ReactElement {
  const format = useCalculationFormat();
  const flowGpm = usePipeFlowValue(pipeId, (flow) => flow.flowGpm);
  const helperText = useDocumentState(({ evaluation }) => {
    const source = describeFlowSource(evaluation, pipeId);
    return source === null ? undefined : formatPhrase(source, format);
  });
  return (
    <DocumentField
      ownerId={pipeId}
      name="flow"
      prepare={stopFindingFlow}
      hasNextField
      placeholderValue={flowGpm}
      helperText={helperText}
      labelAccessory={labelAccessory}
    />
  );
}
