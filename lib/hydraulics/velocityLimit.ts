import type { MaterialId } from '../catalog/materials';
import { exceedsLimit } from '../units/compare';
import { MAX_VELOCITY_FPS } from './pipeLoss';
import type { SegmentResult } from './types';

export type VelocityStatus = 'ok' | 'erosion' | 'high';

/**
 * Hot water erodes copper above 5 ft/s, and above 3 ft/s over 140 °F (Copper Tube Handbook, as
 * cited by Watts). Counting 100 °F as the start of hot water is this project's choice.
 */
export const COPPER_LIMITS = { hotFromF: 100, hotFps: 5, veryHotAboveF: 140, veryHotFps: 3 };

export function getVelocityLimitFps(materialId: MaterialId, tempF: number): number {
  const { hotFromF, hotFps, veryHotAboveF, veryHotFps } = COPPER_LIMITS;
  if (materialId !== 'copper' || exceedsLimit(hotFromF, tempF)) return MAX_VELOCITY_FPS;
  return exceedsLimit(tempF, veryHotAboveF) ? veryHotFps : hotFps;
}

export function getVelocityStatus(velocityFps: number, limitFps: number): VelocityStatus {
  if (exceedsLimit(velocityFps, MAX_VELOCITY_FPS)) return 'high';
  return exceedsLimit(velocityFps, limitFps) ? 'erosion' : 'ok';
}

export function isOverVelocityLimit({ velocityFps, velocityLimitFps }: SegmentResult): boolean {
  return getVelocityStatus(velocityFps, velocityLimitFps) !== 'ok';
}
