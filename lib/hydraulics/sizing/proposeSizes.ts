import type { SystemResult } from '../result';
import { findRemedies } from './findRemedies';
import { PIPES_PER_YIELD } from './optimize';
import type { SizingOutcome } from './outcome';
import { reportProgress, runToCompletion } from './progress';
import { searchSizes } from './searchSizes';

function* sizeSystem(result: SystemResult): Generator<void, SizingOutcome> {
  const outcome = yield* searchSizes(result);
  if (outcome.kind !== 'impossible') return outcome;
  return { ...outcome, remedies: yield* findRemedies(result, outcome.cause) };
}

/** The number of times that sizing yields when its first trial passes. */
export function estimateStepCount({ pipes }: SystemResult): number {
  return Math.ceil(pipes.length / PIPES_PER_YIELD);
}

/** `proposeSizes` in short steps, each yielding the progress from 0 to 1. */
export function iterateSizing(result: SystemResult): Generator<number, SizingOutcome> {
  return reportProgress(sizeSystem(result), estimateStepCount(result));
}

/**
 * The sizes, and any required reducing valves, with the least material that leave no failing check
 * and no velocity warning. Every proposal and remedy has been confirmed by `calculateSystem`.
 */
export function proposeSizes(result: SystemResult): SizingOutcome {
  return runToCompletion(sizeSystem(result));
}
