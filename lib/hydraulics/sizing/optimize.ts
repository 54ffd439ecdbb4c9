import {
  appendPoint,
  combineFrontiers,
  createEmptyPoint,
  listSelectedCandidates,
  mergeFrontiers,
  thinFrontier,
  type Frontier,
  type FrontierPoint,
} from './frontier';
import {
  calculateOutletPsi,
  calculateRequiredInletPsi,
  type Candidate,
  type ProblemPipe,
  type SizingProblem,
} from './problem';

/** The result is exact while no frontier exceeds this length. */
const MAX_POINT_COUNT = 200;
export const PIPES_PER_YIELD = 8;
/** Absorbs the rounding difference between adding drops upstream and subtracting them downstream. */
const TOLERANCE_PSI = 1e-10;

/** The lowest and highest pressure at a pipe's inlet, over all sizes of the pipes upstream. */
interface PressureRange {
  minPsi: number;
  maxPsi: number;
}

/** A subtree's frontier for each limit on its first pipe's trade size, in ascending order. */
type SubtreeFrontiers = { tradeSizeIn: number; frontier: Frontier }[];

function listInletRanges({ supplyPsi, pipes }: SizingProblem): PressureRange[] {
  const supplyRange = { minPsi: supplyPsi, maxPsi: supplyPsi };
  const endRanges: PressureRange[] = [];
  return pipes.map(({ parentIndex, candidates, inletStages, endStages }) => {
    const inletRange = endRanges[parentIndex ?? -1] ?? supplyRange;
    const dropsPsi = candidates.map(({ dropPsi }) => dropPsi);
    const calculateEndPsi = (inletPsi: number, dropPsi: number): number =>
      calculateOutletPsi(endStages, calculateOutletPsi(inletStages, inletPsi) - dropPsi);
    endRanges.push({
      minPsi: calculateEndPsi(inletRange.minPsi, Math.max(...dropsPsi)),
      maxPsi: calculateEndPsi(inletRange.maxPsi, Math.min(...dropsPsi)),
    });
    return inletRange;
  });
}

function combineBranches(branches: readonly SubtreeFrontiers[], maxSizeIn: number): Frontier {
  const frontiers = branches.map(
    (branch) => branch.findLast(({ tradeSizeIn }) => tradeSizeIn <= maxSizeIn)?.frontier ?? [],
  );
  if (frontiers.length === 0) return [createEmptyPoint(-Infinity)];
  return frontiers.reduce((left, right) =>
    thinFrontier(combineFrontiers(left, right), MAX_POINT_COUNT),
  );
}

/**
 * Moves a frontier from a pipe's end to its inlet. A point that requires more than `range.maxPsi`
 * is infeasible, and all that require less than `range.minPsi` are equally feasible.
 */
function extendFrontier(
  downstream: Frontier,
  { inletStages, endStages, minEndPsi }: ProblemPipe,
  pipeIndex: number,
  candidate: Candidate,
  range: PressureRange,
): Frontier {
  const points: FrontierPoint[] = [];
  for (const point of downstream) {
    const endPsi = calculateRequiredInletPsi(endStages, Math.max(point.requiredPsi, minEndPsi));
    const inletPsi = calculateRequiredInletPsi(inletStages, endPsi + candidate.dropPsi);
    if (inletPsi > range.maxPsi + TOLERANCE_PSI) break;
    appendPoint(points, {
      requiredPsi: Math.max(inletPsi, range.minPsi),
      material: point.material + candidate.material,
      pipeIndex,
      candidate,
      first: point,
      second: null,
    });
  }
  return points;
}

function buildSubtreeFrontiers(
  pipe: ProblemPipe,
  pipeIndex: number,
  branches: readonly SubtreeFrontiers[],
  range: PressureRange,
): SubtreeFrontiers {
  let frontier: Frontier = [];
  return pipe.candidates.map((candidate) => {
    const downstream = combineBranches(branches, pipe.isFixed ? Infinity : candidate.tradeSizeIn);
    const extended = extendFrontier(downstream, pipe, pipeIndex, candidate, range);
    frontier = thinFrontier(mergeFrontiers(frontier, extended), MAX_POINT_COUNT);
    return { tradeSizeIn: candidate.tradeSizeIn, frontier };
  });
}

/**
 * The candidates with the least material, by pipe index, or null when no selection is feasible.
 * Dynamic programming from the leaves to the source, on each subtree's Pareto frontier of required
 * inlet pressure against material. Yields after every `PIPES_PER_YIELD` pipes.
 */
export function* optimizeSizes(problem: SizingProblem): Generator<void, Candidate[] | null> {
  const { pipes } = problem;
  const ranges = listInletRanges(problem);
  const branchesByParent = new Map<number | null, SubtreeFrontiers[]>();

  for (let index = pipes.length - 1; index >= 0; index -= 1) {
    const pipe = pipes[index];
    const range = ranges[index];
    if (!pipe || !range) continue;
    const frontiers = buildSubtreeFrontiers(pipe, index, branchesByParent.get(index) ?? [], range);
    if (!frontiers.at(-1)?.frontier.length) return null;
    branchesByParent.delete(index);
    const siblings = branchesByParent.get(pipe.parentIndex) ?? [];
    siblings.push(frontiers);
    branchesByParent.set(pipe.parentIndex, siblings);
    if (index % PIPES_PER_YIELD === 0) yield;
  }

  const cheapest = combineBranches(branchesByParent.get(null) ?? [], Infinity).at(-1);
  return cheapest ? listSelectedCandidates(cheapest) : null;
}
