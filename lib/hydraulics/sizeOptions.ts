import { listPipeSizes, type PipeSize } from '../catalog/pipeSizes';
import { calculateEquivalentLength } from './equivalentLength';
import { calculatePipeLoss, isRoughnessWithinBore } from './pipeLoss';
import type { SegmentResult, WaterConditions } from './types';
import { getVelocityStatus, type VelocityStatus } from './velocityLimit';

/** A pipe recalculated at another trade size, with its fittings at that size. */
export interface SizeOption extends PipeSize {
  velocityFps: number;
  velocityStatus: VelocityStatus;
  pressureLossPsi: number;
}

/** Every usable size of the pipe's type, smallest first. */
export function listSizeOptions(
  segment: SegmentResult,
  { method, tempF }: WaterConditions,
): SizeOption[] {
  const { flowGpm, cValue, roughnessMm, pipeTypeId, jointTypeId } = segment;
  return listPipeSizes(pipeTypeId)
    .filter(({ diameterIn }) => isRoughnessWithinBore(roughnessMm, diameterIn))
    .map(({ nominalSizeIn, diameterIn }) => {
      const pipe = { pipeTypeId, jointTypeId, nominalSizeIn, diameterIn };
      const lengthFt =
        segment.lengthFt + calculateEquivalentLength(pipe, segment).equivalentLengthFt;
      const { velocityFps, pressureLossPsi } = calculatePipeLoss({
        flowGpm,
        diameterIn,
        lengthFt,
        cValue,
        roughnessMm,
        method,
        tempF,
      });
      const velocityStatus = getVelocityStatus(velocityFps, segment.velocityLimitFps);
      return { nominalSizeIn, diameterIn, velocityFps, velocityStatus, pressureLossPsi };
    });
}

/** The smallest size within the velocity limit that applies, if any is large enough. */
export function findAdvisedSize(
  segment: SegmentResult,
  conditions: WaterConditions,
): SizeOption | undefined {
  return listSizeOptions(segment, conditions).find((option) => option.velocityStatus === 'ok');
}

/** The pipe's own size, one below and two above, extended upwards to include the advised size. */
export function listNearbySizeOptions(
  segment: SegmentResult,
  conditions: WaterConditions,
): SizeOption[] {
  const options = listSizeOptions(segment, conditions);
  const smallerCount = options.filter((option) => option.diameterIn < segment.diameterIn).length;
  const startIndex = Math.max(0, Math.min(smallerCount - 1, options.length - 4));
  const advisedIndex = options.findIndex((option) => option.velocityStatus === 'ok');
  return options.slice(startIndex, Math.max(startIndex + 4, advisedIndex + 1));
}
