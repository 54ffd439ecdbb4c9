import type { MaterialId } from '../catalog/materials';
import { exceedsLimit } from '../units/compare';
import { MAX_VELOCITY_FPS } from './pipeLoss';

export type VelocityStatus = 'ok' | 'erosion' | 'high';

/**
 * Hot water erodes copper above 5 ft/s, and above 3 ft/s over 140 °F (Copper Tube Handbook, as
 * cited by Watts). Counting 100 °F as the start of hot water is this project's choice.
 */
export function getVelocityLimitFps(materialId: MaterialId, tempF: number): number {
  if (materialId !== 'copper' || exceedsLimit(100, tempF)) return MAX_VELOCITY_FPS;
  return exceedsLimit(tempF, 140) ? 3 : 5;
}

export function getVelocityStatus(velocityFps: number, limitFps: number): VelocityStatus {
  if (exceedsLimit(velocityFps, MAX_VELOCITY_FPS)) return 'high';
  return exceedsLimit(velocityFps, limitFps) ? 'erosion' : 'ok';
}
