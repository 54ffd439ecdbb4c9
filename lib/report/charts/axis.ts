/** A linear axis that includes 0, in display units. */
export interface Axis {
  min: number;
  max: number;
  /** Ascending, from `min`. */
  ticks: number[];
}

const STEP_MANTISSAS = [1, 2, 2.5, 4, 5, 10];
/** Keeps an axis of all-zero values from having no extent. */
const MIN_SPAN = 0.02;
const TOLERANCE = 1e-9;

/** The smallest round step that divides `span` into at most `intervalCount` intervals. */
function findStep(span: number, intervalCount: number): number {
  const minStep = span / intervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const mantissa = STEP_MANTISSAS.find((value) => value * magnitude >= minStep * (1 - TOLERANCE));
  return (mantissa ?? 10) * magnitude;
}

/** An axis with round ticks that covers `values`. Negative values can add one interval. */
export function createAxis(values: readonly number[], intervalCount: number): Axis {
  const lowest = values.reduce((a, b) => Math.min(a, b), 0);
  const highest = values.reduce((a, b) => Math.max(a, b), lowest + MIN_SPAN);
  const step = findStep(Math.max(highest, 0) - lowest, intervalCount);
  const firstIndex = Math.floor(lowest / step + TOLERANCE);
  const lastIndex = Math.max(0, Math.ceil(highest / step - TOLERANCE));
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
  return { min: firstIndex * step, max: lastIndex * step, ticks };
}

/** An axis that ends exactly at `max`, with the round ticks that lie within it. */
export function createExactAxis(max: number, intervalCount: number): Axis {
  const end = Math.max(max, MIN_SPAN);
  const { ticks } = createAxis([end], intervalCount);
  return { min: 0, max: end, ticks: ticks.filter((tick) => tick <= end * (1 + TOLERANCE)) };
}
