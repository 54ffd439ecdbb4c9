export interface TreePipe {
  id: string;
  parentId: string | null;
}

/** The position of one pipe on the rail. */
export interface OutlineNode {
  pipeId: string;
  parentId: string | null;
  /** The rail column of the pipe's marker, from 0 to `maxLane`. */
  lane: number;
  /** True where the line to the marker curves out of the previous lane. */
  isBranch: boolean;
  /** True where the pipe is nested deeper than `maxLane`, so the rail cannot show its parent. */
  isLaneClamped: boolean;
  /** For each lane that passes this row, the pipe that feeds it (null: the source). */
  passingFeedIds: (string | null)[];
  descendantCount: number;
  isFoldable: boolean;
  isFolded: boolean;
}

export const MAX_LANE = 4;

type ChildIndex = Map<string | null, TreePipe[]>;

function indexChildren(pipes: readonly TreePipe[]): ChildIndex {
  const childrenByParent: ChildIndex = new Map();
  for (const pipe of pipes) {
    const siblings = childrenByParent.get(pipe.parentId);
    if (siblings) siblings.push(pipe);
    else childrenByParent.set(pipe.parentId, [pipe]);
  }
  return childrenByParent;
}

function countDescendants(pipes: readonly TreePipe[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { id, parentId } of [...pipes].reverse()) {
    counts.set(parentId, (counts.get(parentId) ?? 0) + (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

/**
 * Lays out `pipes`, which must be in depth-first order, without the descendants of `foldedIds`.
 * The last child of a pipe continues its lane, so a series run does not indent. Each earlier child
 * branches into the next lane.
 */
export function layOutPipes(
  pipes: readonly TreePipe[],
  foldedIds: ReadonlySet<string>,
  maxLane = MAX_LANE,
): OutlineNode[] {
  const childrenByParent = indexChildren(pipes);
  const descendantCounts = countDescendants(pipes);
  // For each visible, unfolded pipe: the feeds of all lanes left of its own, without clamping.
  const feedIdsByPipe = new Map<string | null, (string | null)[]>([[null, []]]);
  const nodes: OutlineNode[] = [];

  for (const { id, parentId } of pipes) {
    const parentFeedIds = feedIdsByPipe.get(parentId);
    if (!parentFeedIds) continue;
    const siblings = childrenByParent.get(parentId) ?? [];
    const isLastChild = siblings.at(-1)?.id === id;
    const feedIds = isLastChild ? parentFeedIds : [...parentFeedIds, parentId];
    const descendantCount = descendantCounts.get(id) ?? 0;
    const isFoldable = descendantCount > 0 && siblings.length > 1;
    const isFolded = isFoldable && foldedIds.has(id);
    if (!isFolded) feedIdsByPipe.set(id, feedIds);

    const isLaneClamped = feedIds.length > maxLane;
    nodes.push({
      pipeId: id,
      parentId,
      lane: Math.min(feedIds.length, maxLane),
      isBranch: !isLastChild && !isLaneClamped,
      isLaneClamped,
      passingFeedIds: feedIds.slice(0, maxLane),
      descendantCount,
      isFoldable,
      isFolded,
    });
  }
  return nodes;
}

/** The pipes that head a side branch: folding them leaves the trunk and one row for each branch. */
export function listBranchIds(pipes: readonly TreePipe[]): string[] {
  return layOutPipes(pipes, new Set())
    .filter((node) => node.isFoldable && node.isBranch)
    .map((node) => node.pipeId);
}
