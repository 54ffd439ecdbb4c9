import { MATERIALS } from '../catalog/materials';
import { exceedsLimit } from '../units/compare';
import {
  calculateReynolds,
  MAX_VELOCITY_FPS,
  MIN_TRANSITIONAL_REYNOLDS,
  MIN_TURBULENT_REYNOLDS,
  type PipeLoss,
} from './pipeLoss';
import { MAX_STATIC_PRESSURE_PSI } from './pressure';
import type {
  CalculationResult,
  RunFlag,
  SegmentFlag,
  SegmentInput,
  WaterConditions,
} from './types';
import { getVelocityLimitFps } from './velocityLimit';

export const HAZEN_WILLIAMS_RANGE = { minTempF: 40, maxTempF: 75, maxVelocityFps: 10 };

export function findSegmentFlags(
  { materialId, diameterIn }: SegmentInput,
  loss: PipeLoss,
  { method, tempF }: WaterConditions,
): SegmentFlag[] {
  const flags: SegmentFlag[] = [];
  const limitFps = getVelocityLimitFps(materialId, tempF);
  const reynolds = loss.reynolds ?? calculateReynolds(loss.velocityFps, diameterIn, tempF);

  if (limitFps < MAX_VELOCITY_FPS && exceedsLimit(loss.velocityFps, limitFps))
    flags.push('erosion');
  if (exceedsLimit(tempF, MATERIALS[materialId].maxServiceTempF ?? Infinity))
    flags.push('service-temperature');

  if (method === 'hw') {
    if (exceedsLimit(loss.velocityFps, HAZEN_WILLIAMS_RANGE.maxVelocityFps))
      flags.push('hw-high-velocity');
    if (reynolds < MIN_TURBULENT_REYNOLDS) flags.push('hw-low-reynolds');
  } else if (reynolds < MIN_TURBULENT_REYNOLDS) {
    flags.push(reynolds < MIN_TRANSITIONAL_REYNOLDS ? 'laminar' : 'transitional');
  }
  return flags;
}

export function isOutsideHazenWilliamsTemperature(tempF: number): boolean {
  const { minTempF, maxTempF } = HAZEN_WILLIAMS_RANGE;
  return exceedsLimit(minTempF, tempF) || exceedsLimit(tempF, maxTempF);
}

export function findRunFlags(result: CalculationResult): RunFlag[] {
  const flags: RunFlag[] = [];
  if (result.pressureStatus === 'unreachable') flags.push('negative-pressure');
  if (exceedsLimit(result.maxStaticPressurePsi ?? 0, MAX_STATIC_PRESSURE_PSI))
    flags.push('high-static-pressure');
  if (exceedsLimit(result.pressureLossPsi, MAX_STATIC_PRESSURE_PSI)) flags.push('excessive-loss');
  if (result.method === 'hw' && isOutsideHazenWilliamsTemperature(result.tempF))
    flags.push('hw-temperature');
  if (
    result.segments.every(
      (segment) => segment.equivalentLengthFt === 0 && segment.elevationRiseFt === 0,
    )
  ) {
    flags.push('straight-pipe-only');
  }
  return flags;
}
