export function calculateRelativeError(actual: number | null, expected: number): number {
  return Math.abs((actual ?? NaN) / expected - 1);
}
