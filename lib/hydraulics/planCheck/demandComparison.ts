import { listUnlistedFixtureIds } from '../../demand/fixtureValues';
import { DEMAND_METHODS, type DemandMethod } from '../../demand/types';
import { sumBy } from '../../units/sumBy';
import { calculateSystem } from '../calculateSystem';
import type { SystemInput } from '../input';
import type { SystemResult } from '../result';
import { reportProgress, runToCompletion } from '../sizing/progress';
import { estimateStepCount, iterateSizing } from '../sizing/proposeSizes';
import { listPipeNodes } from '../sizing/systemTree';
import type { DemandComparison } from './types';

/** The system under each method. Null where that method requires a value that was not entered. */
export type MethodInputs = Record<DemandMethod, SystemInput | null>;

/** Whether any flow comes from fixtures, so that the demand method affects the result. */
export function hasFixtureDemand({ pipes }: SystemResult): boolean {
  return pipes.some(({ demand, flowSource }) => demand !== null && flowSource === 'demand');
}

function explainMissingInput({ outlets }: SystemInput, method: DemandMethod): DemandComparison {
  const counted = outlets.filter(({ isReference }) => !isReference);
  if (counted.some(({ typedFixtureUnits }) => typedFixtureUnits > 0)) {
    return { method, kind: 'typed-units' };
  }
  const usedIds = counted.flatMap(({ fixtureCounts }) =>
    Object.keys(fixtureCounts).filter((fixtureId) => fixtureCounts[fixtureId]),
  );
  const fixtureIds = listUnlistedFixtureIds(usedIds, method);
  if (fixtureIds.length === 0) return { method, kind: 'invalid', problems: [] };
  return { method, kind: 'unlisted-fixtures', fixtureIds };
}

function* compareMethod(input: SystemInput): Generator<unknown, DemandComparison> {
  const method = input.demandMethod;
  const outcome = calculateSystem(input);
  if ('problems' in outcome) return { method, kind: 'invalid', problems: outcome.problems };

  const { result } = outcome;
  const sizing = yield* iterateSizing(result);
  const { pipes } = sizing.kind === 'proposed' ? sizing.result : result;
  const sizeIds = Object.fromEntries(pipes.map(({ id, sizeId }) => [id, sizeId]));
  const roots = listPipeNodes(result).filter(({ parent }) => !parent);
  const fixtureUnits = sumBy(
    roots,
    (root) => (root.result.demand?.fixtureUnits ?? 0) * root.copyCount,
  );
  // A pump's flow and a typed flow are the same under every method, so the demand is read instead.
  const flowGpm = sumBy(roots, ({ result: pipe, copyCount }) => {
    const demandGpm = (pipe.demand?.flowGpm ?? 0) + pipe.continuousFlowGpm;
    return (pipe.flowSource === 'demand' || !pipe.demand ? pipe.flowGpm : demandGpm) * copyCount;
  });
  return {
    method,
    kind: 'calculated',
    flowGpm,
    fixtureUnits: method === 'iapmo' ? null : fixtureUnits,
    result,
    sizing,
    sizeIds: sizing.kind === 'impossible' ? null : sizeIds,
  };
}

function* compareEachMethod(
  result: SystemResult,
  inputs: MethodInputs,
): Generator<unknown, DemandComparison[]> {
  const comparisons: DemandComparison[] = [];
  for (const method of DEMAND_METHODS) {
    const input = inputs[method];
    comparisons.push(
      input ? yield* compareMethod(input) : explainMissingInput(result.input, method),
    );
  }
  return comparisons;
}

/** `compareDemandMethods` in short steps, each yielding the progress from 0 to 1. */
export function iterateDemandComparison(
  result: SystemResult,
  inputs: MethodInputs,
): Generator<number, DemandComparison[]> {
  const stepCount = DEMAND_METHODS.length * estimateStepCount(result);
  return reportProgress(compareEachMethod(result, inputs), stepCount);
}

/** The service's demand and the proposed sizes under each method, in `DEMAND_METHODS` order. */
export function compareDemandMethods(
  result: SystemResult,
  inputs: MethodInputs,
): DemandComparison[] {
  return runToCompletion(compareEachMethod(result, inputs));
}
