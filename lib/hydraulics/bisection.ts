const STEP_COUNT = 90;
const RELATIVE_TOLERANCE = 1e-14;

/**
 * The largest value from `min` to `max` that satisfies `isFeasible`, which must hold at `min` and
 * fail above some value. The returned value is itself feasible, so the search is safe across the
 * jump in friction at Re 2000.
 */
export function findLargestFeasible(
  min: number,
  max: number,
  isFeasible: (value: number) => boolean,
): number {
  let lower = min;
  let upper = max;
  for (let step = 0; step < STEP_COUNT && upper - lower > lower * RELATIVE_TOLERANCE; step += 1) {
    const middle = (lower + upper) / 2;
    if (isFeasible(middle)) lower = middle;
    else upper = middle;
  }
  return lower;
}
