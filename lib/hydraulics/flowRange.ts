import { sumBy } from '../units/sumBy';
import { calculatePipeLoss } from './pipeLoss';
import { findExceededAllowanceIndex, listFrictionAllowancesPsi } from './pressure';
import { getFirstSegment } from './supplyRun';
import type { CalculationResult } from './types';

// Everything here scales each pipe's flow by one factor and holds device losses as entered. Flows
// are those of the first pipe.

export type MaxFlow =
  | { limit: 'velocity'; flowGpm: number; segmentIndex: number }
  /** `flowGpm` is 0 where the rise and the devices alone use the pressure. */
  | { limit: 'pressure'; flowGpm: number };

export interface LossPoint {
  flowGpm: number;
  pressureLossPsi: number;
}

const BISECTION_STEP_COUNT = 24;
const CURVE_STEP_COUNT = 24;

function listScaledLossesPsi(
  { segments, method, tempF }: CalculationResult,
  flowScale: number,
): number[] {
  return segments.map(
    ({ flowGpm, diameterIn, lengthFt, equivalentLengthFt, cValue, roughnessMm }) =>
      calculatePipeLoss({
        flowGpm: flowGpm * flowScale,
        diameterIn,
        lengthFt: lengthFt + equivalentLengthFt,
        cValue,
        roughnessMm,
        method,
        tempF,
      }).pressureLossPsi,
  );
}

/** The flow at which the first pipe to do so reaches its velocity limit. */
export function findVelocityLimitedFlow(
  result: CalculationResult,
): Extract<MaxFlow, { limit: 'velocity' }> {
  const flowScales = result.segments.map(
    (segment) => segment.velocityLimitFps / segment.velocityFps,
  );
  const flowScale = Math.min(...flowScales);
  return {
    limit: 'velocity',
    flowGpm: getFirstSegment(result).flowGpm * flowScale,
    segmentIndex: flowScales.indexOf(flowScale),
  };
}

/**
 * The most flow that stays within the velocity limits and leaves the needed pressure. Bisection
 * keeps a lower bound that meets the pressure, so it is safe across the jump at Re 2000.
 */
export function findMaxFlow(result: CalculationResult): MaxFlow {
  const allowancesPsi = listFrictionAllowancesPsi(result);
  if (allowancesPsi.some((allowancePsi) => allowancePsi <= 0))
    return { limit: 'pressure', flowGpm: 0 };

  const designFlowGpm = getFirstSegment(result).flowGpm;
  const meetsPressure = (flowGpm: number): boolean =>
    findExceededAllowanceIndex(
      listScaledLossesPsi(result, flowGpm / designFlowGpm),
      allowancesPsi,
    ) === -1;

  const velocityLimited = findVelocityLimitedFlow(result);
  if (meetsPressure(velocityLimited.flowGpm)) return velocityLimited;

  let lowerGpm = 0;
  let upperGpm = velocityLimited.flowGpm;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middleGpm = (lowerGpm + upperGpm) / 2;
    if (meetsPressure(middleGpm)) lowerGpm = middleGpm;
    else upperGpm = middleGpm;
  }
  return { limit: 'pressure', flowGpm: lowerGpm };
}

/** Evenly spaced flows up to `maxFlowGpm`. The first is just above zero, where 64 / Re is undefined. */
export function listCurveFlowsGpm(maxFlowGpm: number): number[] {
  return Array.from(
    { length: CURVE_STEP_COUNT + 1 },
    (_, step) => (maxFlowGpm * Math.max(step, 1e-6)) / CURVE_STEP_COUNT,
  );
}

export function calculateLossCurve(result: CalculationResult, maxFlowGpm: number): LossPoint[] {
  const designFlowGpm = getFirstSegment(result).flowGpm;
  return listCurveFlowsGpm(maxFlowGpm).map((flowGpm) => ({
    flowGpm,
    pressureLossPsi: sumBy(
      listScaledLossesPsi(result, flowGpm / designFlowGpm),
      (lossPsi) => lossPsi,
    ),
  }));
}
