import { findTableLengthFt } from '../catalog/fittingLengths';
import { FITTINGS, type FittingId, type FittingValues } from '../catalog/fittings';
import { findFittingTableSizeIn } from '../catalog/pipeSizes';
import type { PipeInput } from './input';

export type FittingPipe = Pick<PipeInput, 'materialId' | 'pipeTypeId' | 'jointTypeId'>;

/** A trade size, or a typed diameter where `sizeId` is null. */
export interface ResolvedSize {
  sizeId: string | null;
  diameterIn: number;
}

export interface EquivalentLength {
  equivalentLengthFt: number;
  /** The length of one fitting of each counted kind. */
  fittingLengthsFt: FittingValues;
}

/**
 * The larger of the joint type's table value and Crane's L/D × diameter. Neither suffices alone:
 * the tables omit most small valves, and Crane is far too low for PEX inserts.
 */
export function calculateFittingLengthFt(
  fittingId: FittingId,
  { materialId, pipeTypeId, jointTypeId }: FittingPipe,
  { sizeId, diameterIn }: ResolvedSize,
): number {
  const craneLengthFt = (FITTINGS[fittingId].lengthDiameterRatio * diameterIn) / 12;
  if (jointTypeId === null) return craneLengthFt;
  const sizeIn = findFittingTableSizeIn({ materialId, pipeTypeId, sizeId, diameterIn });
  return Math.max(craneLengthFt, findTableLengthFt(jointTypeId, fittingId, sizeIn) ?? 0);
}

/** The counted fittings or, without any, the system's allowance; plus the pipe's extra length. */
export function calculateEquivalentLength(
  pipe: PipeInput,
  size: ResolvedSize,
  fittingAllowancePercent: number,
): EquivalentLength {
  const fittingLengthsFt: FittingValues = {};
  let countedLengthFt = 0;
  let fittingId: FittingId;
  for (fittingId in pipe.fittingCounts) {
    const lengthFt = calculateFittingLengthFt(fittingId, pipe, size);
    fittingLengthsFt[fittingId] = lengthFt;
    countedLengthFt += (pipe.fittingCounts[fittingId] ?? 0) * lengthFt;
  }
  const fittingsFt =
    countedLengthFt > 0 ? countedLengthFt : (pipe.lengthFt * fittingAllowancePercent) / 100;
  return { equivalentLengthFt: fittingsFt + pipe.extraLengthFt, fittingLengthsFt };
}
