import { findPipeSize, listPipeSizes } from '../../lib/catalog/pipeSizes';
import { calculateSystem } from '../../lib/hydraulics/calculateSystem';
import type { PipeInput } from '../../lib/hydraulics/input';
import type { PipeResult, SystemResult } from '../../lib/hydraulics/result';

/** No failing check and no velocity warning. */
export function isAcceptable({ status, checks }: SystemResult): boolean {
  return status.level !== 'fail' && checks.find(({ id }) => id === 'velocity')?.level === 'pass';
}

/** Length × diameter × repeats, in ft·in. */
export function sumMaterial({ input, pipes }: SystemResult): number {
  const counts = new Map<string | null, number>();
  return input.pipes.reduce((sum, { id, parentId, repeatCount, lengthFt }, index) => {
    const count = repeatCount * (counts.get(parentId) ?? 1);
    counts.set(id, count);
    return sum + lengthFt * pipes[index].diameterIn * count;
  }, 0);
}

export function isFixed({ isSizeLocked, sizeId, diameterIn }: PipeInput): boolean {
  return isSizeLocked || (sizeId === null && diameterIn !== null);
}

export function getTradeSizeIn({ pipeTypeId }: PipeInput, sizeId: string | null): number {
  return findPipeSize(pipeTypeId, sizeId)?.nominalSizeIn ?? 0;
}

function listAlternatives(pipe: PipeInput, solved: PipeResult, canShrink: boolean): PipeInput[] {
  if (isFixed(pipe)) return [pipe];
  return listPipeSizes(pipe.pipeTypeId)
    .filter(({ id, nominalSizeIn }) => nominalSizeIn >= 0.5 || id === solved.sizeId)
    .filter(({ diameterIn }) => (canShrink && pipe.pipeTypeId) || diameterIn >= solved.diameterIn)
    .map(({ id, diameterIn }) => ({ ...pipe, sizeId: id, diameterIn }));
}

/**
 * The least material over every combination of sizes, each solved by `calculateSystem` with the
 * tank switches of `current`. Infinity when none is acceptable.
 */
export function searchExhaustively(current: SystemResult, canShrink: boolean): number {
  const { input } = current;
  const devices = input.devices.map((device, index) => {
    const solved = current.devices[index];
    if (solved.kind !== 'tank') return device;
    return { ...device, cutInPsi: solved.cutInPsi, cutOutPsi: solved.cutOutPsi };
  });

  function search(pipes: PipeInput[]): number {
    const pipe = input.pipes[pipes.length];
    if (!pipe) {
      const outcome = calculateSystem({ ...input, pipes, devices });
      return 'result' in outcome && isAcceptable(outcome.result)
        ? sumMaterial(outcome.result)
        : Infinity;
    }
    const feed = pipes.find(({ id }) => id === pipe.parentId);
    const maxSizeIn = feed && !isFixed(feed) ? getTradeSizeIn(feed, feed.sizeId) : Infinity;
    const materials = listAlternatives(pipe, current.pipes[pipes.length], canShrink)
      .filter((sized) => getTradeSizeIn(sized, sized.sizeId) <= maxSizeIn)
      .map((sized) => search([...pipes, sized]));
    return Math.min(...materials);
  }
  return search([]);
}
