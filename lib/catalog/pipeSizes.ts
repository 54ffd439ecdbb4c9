import type { MaterialId } from './materials';
import { PIPE_TYPES, type PipeType } from './pipeTypes';

export interface PipeSize {
  nominalSizeIn: number;
  diameterIn: number;
}

/** Sizes for materials without a table of bores. The bore is taken as the trade size. */
const NOMINAL_SIZES: readonly PipeSize[] = [0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4, 6, 8].map(
  (sizeIn) => ({ nominalSizeIn: sizeIn, diameterIn: sizeIn }),
);

const SIZES_BY_PIPE_TYPE_ID = new Map<string | null, readonly PipeSize[]>(
  PIPE_TYPES.map(({ id, boresIn }) => [
    id,
    Object.entries(boresIn)
      .map(([sizeIn, diameterIn]) => ({ nominalSizeIn: Number(sizeIn), diameterIn }))
      .sort((a, b) => a.nominalSizeIn - b.nominalSizeIn),
  ]),
);

export function listPipeTypes(materialId: MaterialId): PipeType[] {
  return PIPE_TYPES.filter((pipeType) => pipeType.materialId === materialId);
}

export function findPipeType(pipeTypeId: string | null): PipeType | undefined {
  return PIPE_TYPES.find((pipeType) => pipeType.id === pipeTypeId);
}

/** The sizes made in a pipe type, smallest first. */
export function listPipeSizes(pipeTypeId: string | null): readonly PipeSize[] {
  return SIZES_BY_PIPE_TYPE_ID.get(pipeTypeId) ?? NOMINAL_SIZES;
}

export function findPipeSize(
  pipeTypeId: string | null,
  nominalSizeIn: number | null,
): PipeSize | undefined {
  return listPipeSizes(pipeTypeId).find((size) => size.nominalSizeIn === nominalSizeIn);
}

/** The size whose bore is nearest to `diameterIn`. */
export function findNearestPipeSize(pipeTypeId: string | null, diameterIn: number): PipeSize {
  const getDistance = (size: PipeSize): number => Math.abs(size.diameterIn - diameterIn);
  return listPipeSizes(pipeTypeId).reduce((nearest, size) =>
    getDistance(size) < getDistance(nearest) ? size : nearest,
  );
}
