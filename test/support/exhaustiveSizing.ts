import { findPipeSize, listPipeSizes } from '../../lib/catalog/pipeSizes';
import { calculateSystem } from '../../lib/hydraulics/calculateSystem';
import type { PipeInput } from '../../lib/hydraulics/input';
import type { PipeResult, SystemResult } from '../../lib/hydraulics/result';

/** No failing check and no velocity warning. */
export function isAcceptable({ status, checks }: SystemResult): boolean {
  return status.level !== 'fail' && checks.find(({ id }) => id === 'velocity')?.level === 'pass';
}

/** The product of the repeats along the path to each pipe, by index. */
function countCopies(pipes: readonly PipeInput[]): number[] {
  const counts = new Map<string | null, number>();
  for (const { id, parentId, repeatCount } of pipes)
    counts.set(id, repeatCount * (counts.get(parentId) ?? 1));
  return [...counts.values()];
}

/** Length × diameter × repeats, in ft·in. */
export function sumMaterial({ input, pipes }: SystemResult): number {
  const copyCounts = countCopies(input.pipes);
  return input.pipes.reduce(
    (sum, { lengthFt }, index) => sum + lengthFt * pipes[index].diameterIn * copyCounts[index],
    0,
  );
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

  const copyCounts = countCopies(input.pipes);
  let leastMaterial = Infinity;

  // Material only grows with each pipe, so a partial selection at the best total is pruned.
  function searchSizes(pipes: PipeInput[], material: number): void {
    if (material >= leastMaterial) return;
    const index = pipes.length;
    const pipe = input.pipes[index];
    if (!pipe) {
      const outcome = calculateSystem({ ...input, pipes, devices });
      if ('result' in outcome && isAcceptable(outcome.result)) leastMaterial = material;
      return;
    }
    const feed = pipes.find(({ id }) => id === pipe.parentId);
    const maxSizeIn = feed && !isFixed(feed) ? getTradeSizeIn(feed, feed.sizeId) : Infinity;
    for (const sized of listAlternatives(pipe, current.pipes[index], canShrink)) {
      if (getTradeSizeIn(sized, sized.sizeId) > maxSizeIn) continue;
      const diameterIn = sized.diameterIn ?? current.pipes[index].diameterIn;
      searchSizes([...pipes, sized], material + pipe.lengthFt * diameterIn * copyCounts[index]);
    }
  }
  searchSizes([], 0);
  return leastMaterial;
}
