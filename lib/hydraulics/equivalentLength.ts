import { FITTING_LENGTHS_FT } from '../catalog/fittingLengths';
import {
  FITTING_IDS,
  FITTINGS,
  JOINT_TYPE_IDS,
  type FittingId,
  type FittingValues,
  type JointTypeId,
} from '../catalog/fittings';
import { findNearestPipeSize } from '../catalog/pipeSizes';
import type { SegmentInput } from './types';

export type FittingPipe = Pick<
  SegmentInput,
  'pipeTypeId' | 'nominalSizeIn' | 'diameterIn' | 'jointTypeId'
>;

/** The tabulated length in feet of each fitting, for one joint type and trade size. */
type TableColumn = Map<FittingId, number>;

function indexColumnsBySize(jointTypeId: JointTypeId): Map<number, TableColumn> {
  const columns = new Map<number, TableColumn>();
  for (const fittingId of FITTING_IDS) {
    for (const [sizeIn, lengthFt] of Object.entries(
      FITTING_LENGTHS_FT[jointTypeId][fittingId] ?? {},
    )) {
      const column = columns.get(Number(sizeIn)) ?? new Map<FittingId, number>();
      columns.set(Number(sizeIn), column.set(fittingId, lengthFt));
    }
  }
  return columns;
}

// Maps, because reading an object by a fractional key converts the key to a string each time.
const COLUMNS_BY_JOINT_TYPE = new Map<JointTypeId | null, Map<number, TableColumn>>(
  JOINT_TYPE_IDS.map((id) => [id, indexColumnsBySize(id)]),
);

/** A typed diameter reads the table at the trade size with the nearest bore. */
function findTableColumn({
  jointTypeId,
  pipeTypeId,
  nominalSizeIn,
  diameterIn,
}: FittingPipe): TableColumn | undefined {
  const sizeIn = nominalSizeIn ?? findNearestPipeSize(pipeTypeId, diameterIn).nominalSizeIn;
  return COLUMNS_BY_JOINT_TYPE.get(jointTypeId)?.get(sizeIn);
}

/**
 * The larger of the joint type's table value and Crane's L/D × bore. Neither suffices alone: the
 * tables omit most small valves, and Crane is far too low for PEX inserts.
 */
export function calculateFittingLengthFt(
  fittingId: FittingId,
  pipe: FittingPipe,
  column = findTableColumn(pipe),
): number {
  const craneLengthFt = (FITTINGS[fittingId].lengthDiameterRatio * pipe.diameterIn) / 12;
  return Math.max(craneLengthFt, column?.get(fittingId) ?? 0);
}

/** The length that fittings add to a pipe, and the length of one fitting of each kind. */
export function calculateEquivalentLength(
  pipe: FittingPipe,
  { fittingCounts, extraLengthFt = 0 }: Pick<SegmentInput, 'fittingCounts' | 'extraLengthFt'>,
): { fittingLengthsFt: FittingValues; equivalentLengthFt: number } {
  const column = findTableColumn(pipe);
  const fittingLengthsFt: FittingValues = {};
  let equivalentLengthFt = extraLengthFt;
  let fittingId: FittingId;
  for (fittingId in fittingCounts) {
    const lengthFt = calculateFittingLengthFt(fittingId, pipe, column);
    fittingLengthsFt[fittingId] = lengthFt;
    equivalentLengthFt += (fittingCounts[fittingId] ?? 0) * lengthFt;
  }
  return { fittingLengthsFt, equivalentLengthFt };
}
