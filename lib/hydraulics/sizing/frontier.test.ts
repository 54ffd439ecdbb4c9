import {
  combineFrontiers,
  createEmptyPoint,
  mergeFrontiers,
  thinFrontier,
  type Frontier,
} from './frontier';

function createFrontier(...pairs: [requiredPsi: number, material: number][]): Frontier {
  return pairs.map(([requiredPsi, material]) => ({ ...createEmptyPoint(requiredPsi), material }));
}

function listPairs(frontier: Frontier): number[][] {
  return frontier.map(({ requiredPsi, material }) => [requiredPsi, material]);
}

const LEFT = createFrontier([10, 9], [20, 5], [40, 1]);
const RIGHT = createFrontier([15, 6], [20, 4], [45, 2]);

// prettier-ignore
it('combines branches at the higher pressure and the summed material', () => {
  expect(listPairs(combineFrontiers(LEFT, RIGHT))).toEqual([[15, 15], [20, 9], [40, 5], [45, 3]]);
});

it('has no combination with an infeasible branch', () => {
  expect(combineFrontiers(LEFT, [])).toEqual([]);
});

// prettier-ignore
it('merges alternatives without the dominated points', () => {
  expect(listPairs(mergeFrontiers(LEFT, RIGHT))).toEqual([[10, 9], [15, 6], [20, 4], [40, 1]]);
});

// prettier-ignore
it('thins to the first point and the cheapest of each interval', () => {
  const frontier = createFrontier([0, 9], [1, 8], [4, 7], [6, 6], [10, 5]);
  expect(listPairs(thinFrontier(frontier, 2))).toEqual([[0, 9], [4, 7], [10, 5]]);
});
