import type { UnitSystem } from '../units/units';
import { MATERIALS, type MaterialId } from './materials';
import { createInchSize, PIPE_TYPES, type PipeSize, type PipeType } from './pipeTypes';

export type { PipeSize };

/** Sizes for materials without a table of diameters. The diameter is taken as the trade size. */
const NOMINAL_SIZES: readonly PipeSize[] = [0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4, 6, 8].map(
  (sizeIn) => createInchSize(sizeIn, sizeIn),
);

const DEFAULT_METRIC_TYPE_IDS: Partial<Record<MaterialId, string>> = {
  copper: 'copper-en-1057-table-x',
  pvc: 'pvc-u-pn16',
  pex: 'pex-metric-sdr-7-4',
  hdpe: 'pe100-sdr-11',
  'galvanized-steel': 'steel-en-10255-medium',
};

const PIPE_TYPES_BY_ID = new Map<string | null, PipeType>(
  PIPE_TYPES.map((type) => [type.id, type]),
);

/** Every type of the material, those of `unitSystem` first. */
export function listPipeTypes(materialId: MaterialId, unitSystem: UnitSystem): PipeType[] {
  const types = PIPE_TYPES.filter((type) => type.materialId === materialId);
  return [
    ...types.filter((type) => type.unitSystem === unitSystem),
    ...types.filter((type) => type.unitSystem !== unitSystem),
  ];
}

/** A material without a metric type keeps its inch type in SI. Null where it has no table. */
export function getDefaultPipeTypeId(
  materialId: MaterialId,
  unitSystem: UnitSystem,
): string | null {
  const metricTypeId = unitSystem === 'si' ? DEFAULT_METRIC_TYPE_IDS[materialId] : undefined;
  return metricTypeId ?? MATERIALS[materialId].defaultPipeTypeId;
}

export function findPipeType(pipeTypeId: string | null): PipeType | undefined {
  return PIPE_TYPES_BY_ID.get(pipeTypeId);
}

/** The sizes made in a pipe type, smallest first. */
export function listPipeSizes(pipeTypeId: string | null): readonly PipeSize[] {
  return findPipeType(pipeTypeId)?.sizes ?? NOMINAL_SIZES;
}

export function findPipeSize(
  pipeTypeId: string | null,
  sizeId: string | null,
): PipeSize | undefined {
  return listPipeSizes(pipeTypeId).find((size) => size.id === sizeId);
}

export function findNominalSize(
  pipeTypeId: string | null,
  nominalSizeIn: number | undefined,
): PipeSize | undefined {
  return listPipeSizes(pipeTypeId).find((size) => size.nominalSizeIn === nominalSizeIn);
}

/** The size whose internal diameter is nearest to `diameterIn`. */
export function findNearestPipeSize(pipeTypeId: string | null, diameterIn: number): PipeSize {
  const getDistance = (size: PipeSize): number => Math.abs(size.diameterIn - diameterIn);
  return listPipeSizes(pipeTypeId).reduce((nearest, size) =>
    getDistance(size) < getDistance(nearest) ? size : nearest,
  );
}

/** The same size in another type, else the one that stands for the same inch trade size. */
export function findEquivalentSize(
  fromPipeTypeId: string | null,
  sizeId: string | null,
  toPipeTypeId: string | null,
): PipeSize | undefined {
  return (
    findPipeSize(toPipeTypeId, sizeId) ??
    findNominalSize(toPipeTypeId, findPipeSize(fromPipeTypeId, sizeId)?.nominalSizeIn)
  );
}

/**
 * The inch trade size at which `FITTING_LENGTHS_FT` is read. A typed diameter takes the nearest size
 * of its type. There are no metric tables, so metric pipe takes the nearest of the default inch type.
 */
export function findFittingTableSizeIn(pipe: {
  materialId: MaterialId;
  pipeTypeId: string | null;
  sizeId: string | null;
  diameterIn: number;
}): number {
  const isMetric = findPipeType(pipe.pipeTypeId)?.unitSystem === 'si';
  const inchTypeId = isMetric ? getDefaultPipeTypeId(pipe.materialId, 'us') : pipe.pipeTypeId;
  const size =
    findPipeSize(inchTypeId, pipe.sizeId) ?? findNearestPipeSize(inchTypeId, pipe.diameterIn);
  return size.nominalSizeIn;
}
