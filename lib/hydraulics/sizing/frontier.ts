import type { Candidate } from './problem';

/** Sizes for a subtree: the inlet pressure that they require, and their material. */
export interface FrontierPoint {
  requiredPsi: number;
  material: number;
  /** The pipe that this point adds, or −1 when it only combines `first` and `second`. */
  pipeIndex: number;
  candidate: Candidate | null;
  /** The points that this one was built from. */
  first: FrontierPoint | null;
  second: FrontierPoint | null;
}

/** A Pareto frontier: `requiredPsi` strictly increases and `material` strictly decreases. */
export type Frontier = readonly FrontierPoint[];

/** Appends `point` unless it is dominated. `point.requiredPsi` is at least the last point's. */
export function appendPoint(points: FrontierPoint[], point: FrontierPoint): void {
  const last = points[points.length - 1];
  if (last && last.material <= point.material) return;
  if (last?.requiredPsi === point.requiredPsi) points.pop();
  points.push(point);
}

export function createEmptyPoint(requiredPsi: number): FrontierPoint {
  return { requiredPsi, material: 0, pipeIndex: -1, candidate: null, first: null, second: null };
}

/** The frontier of two subtrees fed from one junction: the higher pressure, the summed material. */
export function combineFrontiers(left: Frontier, right: Frontier): Frontier {
  const points: FrontierPoint[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let first = left[0];
  let second = right[0];
  while (first && second) {
    appendPoint(points, {
      requiredPsi: Math.max(first.requiredPsi, second.requiredPsi),
      material: first.material + second.material,
      pipeIndex: -1,
      candidate: null,
      first,
      second,
    });
    const nextFirst = left[leftIndex + 1];
    const nextSecond = right[rightIndex + 1];
    if (nextFirst && (!nextSecond || nextFirst.requiredPsi <= nextSecond.requiredPsi)) {
      first = nextFirst;
      leftIndex += 1;
    } else {
      second = nextSecond;
      rightIndex += 1;
    }
  }
  return points;
}

/** The frontier of two sets of alternatives for the same subtree. */
export function mergeFrontiers(left: Frontier, right: Frontier): Frontier {
  const points: FrontierPoint[] = [];
  let rightIndex = 0;
  let rightPoint = right[0];
  for (const leftPoint of left) {
    while (rightPoint && rightPoint.requiredPsi < leftPoint.requiredPsi) {
      appendPoint(points, rightPoint);
      rightIndex += 1;
      rightPoint = right[rightIndex];
    }
    appendPoint(points, leftPoint);
  }
  for (const point of right.slice(rightIndex)) appendPoint(points, point);
  return points;
}

/**
 * Reduces a frontier to about `maxPointCount` points: the first, which keeps a feasible problem
 * feasible, and the cheapest in each equal pressure interval. Pressures are not rounded, so no
 * error accumulates in them along a path.
 */
export function thinFrontier(frontier: Frontier, maxPointCount: number): Frontier {
  const first = frontier[0];
  const last = frontier[frontier.length - 1];
  if (!first || !last || frontier.length <= maxPointCount) return frontier;
  const stepPsi = (last.requiredPsi - first.requiredPsi) / maxPointCount;
  const getInterval = (point: FrontierPoint): number =>
    Math.ceil((point.requiredPsi - first.requiredPsi) / stepPsi);
  return frontier.filter((point, index) => {
    const next = frontier[index + 1];
    return !next || getInterval(next) !== getInterval(point);
  });
}

/** The candidate of each pipe in the subtrees of `root`, by pipe index. */
export function listSelectedCandidates(root: FrontierPoint): Candidate[] {
  const candidates: Candidate[] = [];
  const stack = [root];
  for (let point = stack.pop(); point; point = stack.pop()) {
    if (point.candidate) candidates[point.pipeIndex] = point.candidate;
    if (point.first) stack.push(point.first);
    if (point.second) stack.push(point.second);
  }
  return candidates;
}
