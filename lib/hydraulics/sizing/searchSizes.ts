import { exceedsLimit } from '../../units/compare';
import type { SystemResult } from '../result';
import { listBlockingFindings, meetsSizingRules, PRESSURE_CHECK_IDS } from './blockingFindings';
import { buildProblem } from './buildProblem';
import { tightenConstraints, type Constraints } from './constraints';
import { createCause, findPressureCause, findSizeCause, solveLargestSizes } from './failureCause';
import { applyProposal, applyValves, holdTankSwitches, solveInput } from './inputEdits';
import { optimizeSizes } from './optimize';
import type { ProposedValve, SizingCause, SizingFailure, SizingOutcome } from './outcome';
import { collectSizeIds, listPermittedSizes } from './permittedSizes';
import { placeValves } from './placeValves';
import { calculateMaterial, listSizeChanges, solveSelection } from './sizeChanges';
import { listPipeNodes } from './systemTree';

/** Above the length of any size table, since a trial can exclude as little as one size. */
const MAX_TRIAL_COUNT = 24;

/** A failure has no remedies yet. */
export type SearchOutcome = Exclude<SizingOutcome, SizingFailure> | Omit<SizingFailure, 'remedies'>;

function createFailure(cause: SizingCause): SearchOutcome {
  return { kind: 'impossible', cause };
}

/** Whether `trial` lacks pressure at flows other than those that its sizes were selected for. */
function isShortAtOtherFlows(trial: SystemResult, reference: SystemResult): boolean {
  return (
    listBlockingFindings(trial, PRESSURE_CHECK_IDS).length > 0 &&
    trial.pipes.some(({ flowGpm }, index) => flowGpm !== reference.pipes[index]?.flowGpm)
  );
}

/**
 * Optimizes, then solves the selection. A trial that fails a check outside the optimizer's model
 * (static pressure, ratings, a flow that moved) adds valves or narrows the constraints for the next.
 */
function* findPassingSizes(current: SystemResult): Generator<void, SearchOutcome> {
  const nodes = listPipeNodes(current);
  const heldInput = holdTankSwitches(current);
  let constraints: Constraints = { sizes: listPermittedSizes(nodes), boostLimits: new Map() };
  let cause = findSizeCause(current, nodes, constraints.sizes);
  if (cause) return createFailure(cause);

  let reference = current;
  let valves: ProposedValve[] = [];
  for (let trialCount = 0; trialCount < MAX_TRIAL_COUNT; trialCount += 1) {
    const { sizes, boostLimits } = constraints;
    const selection = yield* optimizeSizes(buildProblem(reference, sizes, boostLimits));
    const trial = selection && solveSelection(current, collectSizeIds(nodes, selection), valves);
    if (!trial) break;
    const [finding] = listBlockingFindings(trial.result);
    if (!finding) {
      return { kind: 'proposed', changes: listSizeChanges(current, trial.result), ...trial };
    }

    const [overpressure] = listBlockingFindings(trial.result, ['static-pressure']);
    if (overpressure) {
      cause = createCause('static-pressure', overpressure);
      const largestInput = applyValves(solveLargestSizes(current, nodes, sizes).input, valves);
      const addedValves = yield* placeValves(trial.result, largestInput);
      if (addedValves.length === 0) break;
      valves = [...valves, ...addedValves];
    } else {
      const tightening = tightenConstraints(trial.result, constraints);
      constraints = tightening?.constraints ?? constraints;
      cause = tightening?.cause ?? createCause('other-check', finding);
      if (!tightening && !isShortAtOtherFlows(trial.result, reference)) break;
    }
    const next = solveInput(applyProposal(heldInput, { sizeIds: trial.sizeIds, valves }));
    if (!next) break;
    reference = next;
  }
  return createFailure(cause ?? (yield* findPressureCause(current, nodes, constraints.sizes)));
}

/** The least material that passes. A system that passes already changes only to save material. */
export function* searchSizes(current: SystemResult): Generator<void, SearchOutcome> {
  const outcome = yield* findPassingSizes(current);
  if (!meetsSizingRules(current)) return outcome;
  const savesMaterial =
    outcome.kind === 'proposed' &&
    exceedsLimit(calculateMaterial(current), calculateMaterial(outcome.result));
  return savesMaterial ? outcome : { kind: 'unchanged' };
}
