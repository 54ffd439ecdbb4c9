const TOLERANCE = 1e-9;

/** `value > limit`, ignoring floating-point residue, so that a value exactly at a limit passes. */
export function exceedsLimit(value: number, limit: number): boolean {
  return value > limit + TOLERANCE;
}

/** Rounds an upper bound towards the allowed side, so that the displayed bound is itself allowed. */
export function roundDown(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.floor((value + TOLERANCE) * factor) / factor;
}

/** Rounds a lower bound towards the allowed side. */
export function roundUp(value: number, decimalCount: number): number {
  return -roundDown(-value, decimalCount);
}
