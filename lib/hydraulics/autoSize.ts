import { findPipeSize, listPipeSizes, type PipeSize } from '../catalog/pipeSizes';
import { exceedsLimit } from '../units/compare';
import type { ResolvedSize } from './equivalentLength';
import { MIN_PROPOSED_SIZE_IN } from './limits';
import { calculateVelocityFps, isRoughnessWithinRadius } from './pipeLoss';

/** A typed diameter counts as a trade size when it is at least this share of that size's. */
const MIN_DIAMETER_SHARE = 0.9;

/** The inch trade size that minimum sizes are compared with. */
export function getNominalSizeIn(
  pipeTypeId: string | null,
  { sizeId, diameterIn }: ResolvedSize,
): number {
  const size =
    findPipeSize(pipeTypeId, sizeId) ??
    listPipeSizes(pipeTypeId)
      .filter((listed) => diameterIn >= MIN_DIAMETER_SHARE * listed.diameterIn)
      .at(-1);
  return size?.nominalSizeIn ?? diameterIn;
}

export interface SizeConstraints {
  flowGpm: number;
  velocityLimitFps: number;
  minimumSizeIn: number;
  roughnessMm: number;
}

/** The smallest size that satisfies the constraints, else the largest of the type. */
export function selectAutoSize(
  pipeTypeId: string | null,
  { flowGpm, velocityLimitFps, minimumSizeIn, roughnessMm }: SizeConstraints,
): PipeSize {
  const sizes = listPipeSizes(pipeTypeId);
  const size =
    sizes.find(
      ({ nominalSizeIn, diameterIn }) =>
        nominalSizeIn >= Math.max(minimumSizeIn, MIN_PROPOSED_SIZE_IN) &&
        !exceedsLimit(calculateVelocityFps(flowGpm, diameterIn), velocityLimitFps) &&
        isRoughnessWithinRadius(roughnessMm, diameterIn),
    ) ?? sizes.at(-1);
  if (!size) throw new RangeError(`pipeTypeId ${pipeTypeId} has no sizes`);
  return size;
}
