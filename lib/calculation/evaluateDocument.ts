import { calculateSystem } from '../hydraulics/calculateSystem';
import type { SystemInput } from '../hydraulics/input';
import type { PipeResult, SystemResult } from '../hydraulics/result';
import type { SystemDocument } from './document';
import type { ErrorName, FieldError } from './fieldReader';
import { getFieldKey } from './fields';
import { parseDocument } from './parseDocument';
import { describeProblem } from './parser/describeProblem';

/** What is known of a pipe without the lengths, the rises or the pressures. */
export type PipeFlow = Pick<
  PipeResult,
  'id' | 'flowGpm' | 'demand' | 'sizeId' | 'velocityLimitFps'
> & { /** Null while the pipe has no valid size. */ velocityFps: number | null };

export interface Evaluation {
  document: SystemDocument;
  /** In outline order, then those of the system's own settings. */
  errors: FieldError[];
  /** Null unless `errors` is empty. */
  result: SystemResult | null;
  /** In outline order. Empty if an error could change a flow. */
  pipeFlows: readonly PipeFlow[];
}

/** Fields that no design flow depends on. */
const FLOW_INDEPENDENT_NAMES = new Set<ErrorName>([
  'name',
  'diameter',
  'length',
  'rise',
  'loss',
  'lowestPressure',
  'highestPressure',
  'requiredPressure',
]);

function listPipeFlows(result: SystemResult, errors: readonly FieldError[]): PipeFlow[] {
  if (errors.length === 0) return result.pipes;
  const hasFixedFlows = result.pipes.every(
    ({ flowSource }) => flowSource !== 'solved' && flowSource !== 'pump',
  );
  if (!hasFixedFlows || !errors.every(({ name }) => FLOW_INDEPENDENT_NAMES.has(name))) return [];
  const unsizedIds = new Set(
    errors.flatMap(({ name, ownerId }) => (name === 'diameter' ? ownerId : [])),
  );
  return result.pipes.map(({ id, flowGpm, demand, sizeId, velocityFps, velocityLimitFps }) => ({
    id,
    flowGpm,
    demand,
    sizeId,
    velocityLimitFps,
    velocityFps: unsizedIds.has(id) ? null : velocityFps,
  }));
}

/** Keeps the first error of each field. A pipe's flow comes before its other fields, as on screen. */
function orderErrors(errors: FieldError[], { pipes }: SystemInput): FieldError[] {
  const indexesById = new Map<string | null, number>(pipes.map(({ id }, index) => [id, index]));
  const getRank = ({ pipeId, name }: FieldError): number =>
    (indexesById.get(pipeId) ?? pipes.length) * 2 + (name === 'flow' ? 0 : 1);
  const errorsByKey = new Map<string, FieldError>();
  for (const error of errors) {
    const key = getFieldKey(error.ownerId, error.name);
    if (!errorsByKey.has(key)) errorsByKey.set(key, error);
  }
  return [...errorsByKey.values()].sort((a, b) => getRank(a) - getRank(b));
}

/** Parses and solves. The solver also runs on an incomplete document, to report all that is missing. */
export function evaluateDocument(document: SystemDocument): Evaluation {
  const { input, errors } = parseDocument(document);
  const outcome = calculateSystem(input);
  if ('problems' in outcome) {
    const problemErrors = outcome.problems.map((problem) => describeProblem(document, problem));
    const allErrors = orderErrors([...errors, ...problemErrors], input);
    return { document, errors: allErrors, result: null, pipeFlows: [] };
  }
  return {
    document,
    errors: errors.length > 0 ? orderErrors(errors, input) : errors,
    result: errors.length === 0 ? outcome.result : null,
    pipeFlows: listPipeFlows(outcome.result, errors),
  };
}
