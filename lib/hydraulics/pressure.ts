import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { exceedsLimit } from '../units/compare';
import type { CalculationResult, PressureStatus, SegmentResult } from './types';

/** Above this static pressure, IPC 604.8 requires a pressure reducing valve. */
export const MAX_STATIC_PRESSURE_PSI = 80;

type PressureRun = Pick<CalculationResult, 'segments' | 'deviceLossPsi' | 'totalDropPsi'>;

/** Static pressure that the lowest point of the run has over the source. Never negative. */
export function calculateStaticGainPsi(segments: readonly SegmentResult[]): number {
  const lowestRiseFt = segments.reduce(
    (lowest, segment) => Math.min(lowest, segment.cumulativeRiseFt),
    0,
  );
  return Math.abs(lowestRiseFt) * PSI_PER_FOOT_OF_HEAD;
}

/** The source pressure that leaves `requiredPressurePsi` at the fixture and no junction below zero. */
export function calculateNeededSupplyPsi(run: PressureRun, requiredPressurePsi: number): number {
  return run.segments.reduce(
    (neededPsi, segment) => Math.max(neededPsi, segment.cumulativeDropPsi),
    Math.max(run.deviceLossPsi, run.totalDropPsi + requiredPressurePsi),
  );
}

export function getPressureStatus(
  run: PressureRun,
  supplyPressurePsi: number | null,
  requiredPressurePsi: number | null,
): PressureStatus | null {
  if (supplyPressurePsi === null) return null;
  if (exceedsLimit(calculateNeededSupplyPsi(run, 0), supplyPressurePsi)) return 'unreachable';
  if (requiredPressurePsi === null) return null;
  return exceedsLimit(run.totalDropPsi + requiredPressurePsi, supplyPressurePsi) ? 'short' : 'met';
}

/**
 * For each pipe, the most friction that it and the pipes before it may lose together: enough must
 * remain to keep its end at or above zero and, at the last pipe, to supply the fixture. The
 * allowances are infinite without a supply pressure.
 */
export function listFrictionAllowancesPsi(result: CalculationResult): number[] {
  const availablePsi = (result.supplyPressurePsi ?? Infinity) - result.deviceLossPsi;
  const lastIndex = result.segments.length - 1;
  return result.segments.map((segment, index) => {
    // The devices alone use more than the supply, which no later drop can make up for.
    if (exceedsLimit(0, availablePsi)) return availablePsi;
    const neededPsi = index === lastIndex ? (result.requiredPressurePsi ?? 0) : 0;
    return availablePsi - segment.cumulativeRiseFt * PSI_PER_FOOT_OF_HEAD - neededPsi;
  });
}

/** Index of the first pipe whose cumulative friction exceeds its allowance, or -1. */
export function findExceededAllowanceIndex(
  lossesPsi: readonly number[],
  allowancesPsi: readonly number[],
): number {
  let cumulativeLossPsi = 0;
  return lossesPsi.findIndex((lossPsi, index) => {
    cumulativeLossPsi += lossPsi;
    return exceedsLimit(cumulativeLossPsi, allowancesPsi[index] ?? Infinity);
  });
}
