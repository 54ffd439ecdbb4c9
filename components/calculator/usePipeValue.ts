import type { PipeDocument, SystemDocument } from '../../lib/calculation/document';
import type { PipeFlow } from '../../lib/calculation/evaluateDocument';
import { findPipe } from '../../lib/calculation/tree';
import { useDocument, useDocumentState } from '../../providers/DocumentProvider';

/** Selects from one pipe. Undefined once the pipe is deleted. */
export function usePipeValue<Value>(
  pipeId: string,
  select: (pipe: PipeDocument, document: SystemDocument) => Value,
): Value | undefined {
  return useDocument((document) => {
    const pipe = findPipe(document, pipeId);
    return pipe && select(pipe, document);
  });
}

/** Selects from the pipe's evaluated flow. Undefined while an error could change that flow. */
export function usePipeFlowValue<Value>(
  pipeId: string,
  select: (flow: PipeFlow) => Value,
): Value | undefined {
  return useDocumentState(({ evaluation }) => {
    const flow = evaluation.pipeFlows.find(({ id }) => id === pipeId);
    return flow && select(flow);
  });
}
