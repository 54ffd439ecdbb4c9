import { FITTING_LENGTHS_FT } from '../catalog/fittingLengths';
import { FITTINGS, type FittingId, type FittingValues } from '../catalog/fittings';
import { findNearestPipeSize } from '../catalog/pipeSizes';
import type { SegmentInput } from './types';

export type FittingPipe = Pick<
  SegmentInput,
  'pipeTypeId' | 'nominalSizeIn' | 'diameterIn' | 'jointTypeId'
>;

/**
 * The larger of the joint type's table value and Crane's L/D × bore. Neither suffices alone: the
 * tables omit most small valves, and Crane is far too low for PEX inserts. A typed diameter reads
 * the table at the trade size with the nearest bore.
 */
export function calculateFittingLengthFt(fittingId: FittingId, pipe: FittingPipe): number {
  const craneLengthFt = (FITTINGS[fittingId].lengthDiameterRatio * pipe.diameterIn) / 12;
  if (!pipe.jointTypeId) return craneLengthFt;

  const sizeIn =
    pipe.nominalSizeIn ?? findNearestPipeSize(pipe.pipeTypeId, pipe.diameterIn).nominalSizeIn;
  return Math.max(craneLengthFt, FITTING_LENGTHS_FT[pipe.jointTypeId][fittingId]?.[sizeIn] ?? 0);
}

/** The length that fittings add to a pipe, and the length of one fitting of each kind. */
export function calculateEquivalentLength(
  pipe: FittingPipe,
  { fittingCounts, extraLengthFt = 0 }: Pick<SegmentInput, 'fittingCounts' | 'extraLengthFt'>,
): { fittingLengthsFt: FittingValues; equivalentLengthFt: number } {
  const fittingLengthsFt: FittingValues = {};
  let equivalentLengthFt = extraLengthFt;
  for (const fittingId of Object.keys(fittingCounts) as FittingId[]) {
    const lengthFt = calculateFittingLengthFt(fittingId, pipe);
    fittingLengthsFt[fittingId] = lengthFt;
    equivalentLengthFt += (fittingCounts[fittingId] ?? 0) * lengthFt;
  }
  return { fittingLengthsFt, equivalentLengthFt };
}
