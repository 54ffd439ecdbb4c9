import { sumBy } from '../../units/sumBy';
import type { SystemResult } from '../result';
import { listBlockingFindings } from './blockingFindings';
import { applyProposal, solveInput } from './inputEdits';
import type { ProposedValve, SizeChange, SizeChangeReason, SizingProposal } from './outcome';
import { getCurrentSize, isWithinVelocityLimit } from './permittedSizes';
import { listPipeNodes, type PipeNode } from './systemTree';

/** Length × diameter × repeats, in ft·in. */
export function calculateMaterial(result: SystemResult): number {
  return sumBy(
    listPipeNodes(result),
    ({ input, result: pipe, copyCount }) => input.lengthFt * pipe.diameterIn * copyCount,
  );
}

function getReason(current: PipeNode, proposed: PipeNode, isOverRating: boolean): SizeChangeReason {
  const from = getCurrentSize(current);
  const to = getCurrentSize(proposed);
  if (to.diameterIn < from.diameterIn) return isOverRating ? 'rating' : 'oversized';
  if (!isWithinVelocityLimit(current, from.diameterIn)) return 'velocity';
  if (from.tradeSizeIn < current.result.minimumSizeIn) return 'minimum-size';
  if (isOverRating) return 'rating';
  const feedsLargerPipe =
    to.tradeSizeIn > from.tradeSizeIn &&
    proposed.children.some((child) => getCurrentSize(child).tradeSizeIn >= to.tradeSizeIn);
  return feedsLargerPipe ? 'feeds-larger-pipe' : 'pressure';
}

export function listSizeChanges(current: SystemResult, proposed: SystemResult): SizeChange[] {
  const overRatingIds = new Set(
    listBlockingFindings(current, ['pipe-rating'])
      .filter(({ cause }) => cause === 'over-rating')
      .map(({ pipeId }) => pipeId),
  );
  const proposedNodes = listPipeNodes(proposed);
  return listPipeNodes(current).flatMap((node) => {
    const { id: pipeId, sizeId: fromSizeId } = node.result;
    const proposedNode = proposedNodes[node.index];
    const sizeId = proposedNode?.result.sizeId;
    if (!proposedNode || !sizeId || sizeId === fromSizeId) return [];
    const reason = getReason(node, proposedNode, overRatingIds.has(pipeId));
    return [{ pipeId, fromSizeId, sizeId, reason }];
  });
}

/**
 * Solves `current`'s system with `selectedIds` (a size for every pipe that has one) and `valves`,
 * applied as the user would apply them. An Auto pipe stays on Auto while it resolves to its
 * selected size. Null where the edited input cannot be solved.
 */
export function solveSelection(
  current: SystemResult,
  selectedIds: Record<string, string>,
  valves: ProposedValve[],
): Pick<SizingProposal, 'sizeIds' | 'valves' | 'result'> | null {
  const sizeIds: Record<string, string> = {};
  const addDifferingSizes = ({ pipes }: SystemResult): boolean => {
    const count = Object.keys(sizeIds).length;
    for (const { id, sizeId } of pipes) {
      const selectedId = selectedIds[id];
      if (selectedId && selectedId !== sizeId) sizeIds[id] = selectedId;
    }
    return Object.keys(sizeIds).length > count;
  };

  addDifferingSizes(current);
  let result: SystemResult | null;
  do {
    result = solveInput(applyProposal(current.input, { sizeIds, valves }));
  } while (result && addDifferingSizes(result));
  return result && { sizeIds, valves, result };
}
