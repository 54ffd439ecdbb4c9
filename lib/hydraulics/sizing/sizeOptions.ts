import { listPipeSizes } from '../../catalog/pipeSizes';
import { MIN_PROPOSED_SIZE_IN } from '../limits';
import { isRoughnessWithinRadius } from '../pipeLoss';
import type { PipeResult, SystemResult } from '../result';
import { meetsSizingRules } from './blockingFindings';
import { applySizes, solveInput } from './inputEdits';

const NEARBY_SIZE_COUNT = 4;

/** The system solved with one pipe at another trade size. */
export interface SizeOption {
  sizeId: string;
  diameterIn: number;
  isCurrent: boolean;
  pipe: PipeResult;
  result: SystemResult;
}

/**
 * The pipe's size, one below and two above, extended upward to the first size that passes or,
 * without one, to the first within the velocity limit. A material without a table of diameters has
 * no size below the current one.
 */
export function listSizeOptions(result: SystemResult, pipeId: string): SizeOption[] {
  const pipeIndex = result.pipes.findIndex(({ id }) => id === pipeId);
  const current = result.pipes[pipeIndex];
  const pipeTypeId = result.input.pipes[pipeIndex]?.pipeTypeId ?? null;
  if (!current) return [];

  const sizes = listPipeSizes(pipeTypeId).filter(
    ({ id, nominalSizeIn, diameterIn }) =>
      (nominalSizeIn >= MIN_PROPOSED_SIZE_IN || id === current.sizeId) &&
      (pipeTypeId !== null || diameterIn >= current.diameterIn) &&
      isRoughnessWithinRadius(current.roughnessMm, diameterIn),
  );
  const smallerCount = sizes.filter(({ diameterIn }) => diameterIn < current.diameterIn).length;
  const startIndex = Math.max(0, Math.min(smallerCount - 1, sizes.length - NEARBY_SIZE_COUNT));

  const options: SizeOption[] = [];
  for (const { id: sizeId, diameterIn } of sizes.slice(startIndex)) {
    const solved = solveInput(applySizes(result.input, { [pipeId]: sizeId }));
    const pipe = solved?.pipes[pipeIndex];
    if (!solved || !pipe) continue;
    const isCurrent = sizeId === current.sizeId;
    options.push({ sizeId, diameterIn, isCurrent, pipe, result: solved });
    const hasPassingOption = options.some((option) => meetsSizingRules(option.result));
    if (hasPassingOption && options.length >= NEARBY_SIZE_COUNT) return options;
  }
  const withinLimitIndex = options.findIndex(
    ({ pipe }) => pipe.velocityFps <= pipe.velocityLimitFps,
  );
  return options.slice(0, Math.max(NEARBY_SIZE_COUNT, withinLimitIndex + 1));
}
