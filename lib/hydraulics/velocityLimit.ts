import type { MaterialId } from '../catalog/materials';
import { exceedsLimit } from '../units/compare';
import type { SystemInput } from './input';
import { MAX_VELOCITY_FPS } from './pipeLoss';

/** `erosion`: above a limit that is lower than 8 ft/s, whichever rule set it. */
export interface VelocityLimit {
  limitFps: number;
  /** The finding of a pipe that exceeds `limitFps`. */
  cause: 'high-velocity' | 'erosion' | 'loop-velocity' | 'design-velocity';
}

/**
 * Hot water erodes copper above 5 ft/s, and above 3 ft/s over 140 °F (Copper Tube Handbook, as
 * cited by Watts). Counting 100 °F as the start of hot water is this project's choice.
 */
export const COPPER_LIMITS = { hotFromF: 100, hotFps: 5, veryHotAboveF: 140, veryHotFps: 3 };

/** Hot recirculation: Uponor and REHAU for PEX, one trade report for copper. */
export const LOOP_LIMITS_FPS: Partial<Record<MaterialId, number>> = { pex: 2, copper: 3 };

const GENERAL_LIMIT: VelocityLimit = { limitFps: MAX_VELOCITY_FPS, cause: 'high-velocity' };

export function isHotTemperature(tempF: number): boolean {
  return !exceedsLimit(COPPER_LIMITS.hotFromF, tempF);
}

/** The limit that the material and the temperature set by themselves. */
export function getVelocityLimitFps(materialId: MaterialId, tempF: number): number {
  const { hotFps, veryHotAboveF, veryHotFps } = COPPER_LIMITS;
  if (materialId !== 'copper' || !isHotTemperature(tempF)) return MAX_VELOCITY_FPS;
  return exceedsLimit(tempF, veryHotAboveF) ? veryHotFps : hotFps;
}

function lowerLimit(
  limit: VelocityLimit,
  limitFps: number | null | undefined,
  cause: VelocityLimit['cause'],
): VelocityLimit {
  return typeof limitFps === 'number' && limitFps < limit.limitFps ? { limitFps, cause } : limit;
}

/** The lowest limit that applies to a pipe. `isHot` means downstream of a heater. */
export function getVelocityLimit(
  materialId: MaterialId,
  { tempF, isHot }: { tempF: number; isHot: boolean },
  system: Pick<SystemInput, 'source' | 'coldVelocityLimitFps' | 'hotVelocityLimitFps'>,
): VelocityLimit {
  const isHotWater = isHotTemperature(tempF);
  let limit = lowerLimit(GENERAL_LIMIT, getVelocityLimitFps(materialId, tempF), 'erosion');
  if (isHotWater && system.source.kind === 'loop') {
    limit = lowerLimit(limit, LOOP_LIMITS_FPS[materialId], 'loop-velocity');
  }
  const designFps = isHot || isHotWater ? system.hotVelocityLimitFps : system.coldVelocityLimitFps;
  return lowerLimit(limit, designFps, 'design-velocity');
}
