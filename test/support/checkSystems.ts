import * as fc from 'fast-check';

import { calculateSystem } from '../../lib/hydraulics/calculateSystem';
import type { SystemInput } from '../../lib/hydraulics/input';
import type { SystemResult } from '../../lib/hydraulics/result';
import { PROPERTY_OPTIONS } from './propertyOptions';

/**
 * Runs `checkResult` on each seeded input that can be solved. Returns how many cases gave each label
 * that `checkResult` returns, so that a test can assert that it checked enough of them.
 */
export function checkSystems(
  arbitrary: fc.Arbitrary<SystemInput>,
  checkResult: (result: SystemResult) => string | string[],
  runCount = PROPERTY_OPTIONS.numRuns,
): Record<string, number> {
  const counts: Record<string, number> = {};
  const property = fc.property(arbitrary, (input) => {
    const outcome = calculateSystem(input);
    if (!('result' in outcome)) return;
    for (const label of [checkResult(outcome.result)].flat()) {
      counts[label] = (counts[label] ?? 0) + 1;
    }
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: runCount, unbiased: true });
  return counts;
}
