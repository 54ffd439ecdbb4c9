import * as fc from 'fast-check';

import { calculateSystem } from '../../lib/hydraulics/calculateSystem';
import type { SystemInput } from '../../lib/hydraulics/input';
import type { SystemResult } from '../../lib/hydraulics/result';
import { PROPERTY_OPTIONS } from './propertyOptions';

type CheckResult = (result: SystemResult) => string | string[];

/** The results of the seeded inputs that can be solved. Several tests can share one sample. */
export function sampleResults(
  arbitrary: fc.Arbitrary<SystemInput>,
  runCount = PROPERTY_OPTIONS.numRuns,
): SystemResult[] {
  return fc
    .sample(arbitrary, { ...PROPERTY_OPTIONS, numRuns: runCount, unbiased: true })
    .map((input) => calculateSystem(input))
    .flatMap((outcome) => ('result' in outcome ? [outcome.result] : []));
}

/**
 * Runs `checkResult` on each result, and adds the input to the message of a failure. Returns how many
 * cases gave each label that `checkResult` returns, so that a test can assert that it checked enough.
 */
export function checkResults(
  results: readonly SystemResult[],
  checkResult: CheckResult,
): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const result of results) {
    try {
      for (const label of [checkResult(result)].flat()) counts[label] = (counts[label] ?? 0) + 1;
    } catch (cause) {
      throw new Error(`${String(cause)}\nInput: ${JSON.stringify(result.input)}`, { cause });
    }
  }
  return counts;
}

/** `checkResults` on a sample of its own. */
export function checkSystems(
  arbitrary: fc.Arbitrary<SystemInput>,
  checkResult: CheckResult,
  runCount?: number,
): Record<string, number> {
  return checkResults(sampleResults(arbitrary, runCount), checkResult);
}
