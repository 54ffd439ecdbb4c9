import { layOutPipes, listBranchIds, type TreePipe } from './outlineLayout';

/** Each entry is `id` or `id<parentId`. */
function createTree(...entries: string[]): TreePipe[] {
  return entries.map((entry) => {
    const [id = '', parentId = null] = entry.split('<');
    return { id, parentId };
  });
}

const HOUSE = createTree(
  'service',
  'kitchen<service',
  'upstairs<service',
  'hall<upstairs',
  'master<upstairs',
  'heater<service',
  'hot<heater',
);

const NONE_FOLDED = new Set<string>();

it('does not indent a series run', () => {
  const nodes = layOutPipes(createTree('a', 'b<a', 'c<b'), NONE_FOLDED);

  expect(nodes.map((node) => node.lane)).toEqual([0, 0, 0]);
});

it('indents every child but the last', () => {
  expect(layOutPipes(HOUSE, NONE_FOLDED).map((node) => node.lane)).toEqual([0, 1, 1, 2, 1, 0, 0]);
});

it('names the feed of each lane that passes a row', () => {
  const hall = layOutPipes(HOUSE, NONE_FOLDED)[3];

  expect(hall?.passingFeedIds).toEqual(['service', 'upstairs']);
});

it('branches several roots from the source', () => {
  const nodes = layOutPipes(createTree('a', 'b'), NONE_FOLDED);

  expect(nodes).toMatchObject([
    { lane: 1, isBranch: true, passingFeedIds: [null] },
    { lane: 0, isBranch: false },
  ]);
});

it('omits the descendants of a folded pipe and counts them', () => {
  const nodes = layOutPipes(HOUSE, new Set(['upstairs']));

  expect(nodes.map((node) => node.pipeId).join()).toBe('service,kitchen,upstairs,heater,hot');
  expect(nodes[2]).toMatchObject({ isFolded: true, descendantCount: 2 });
});

it('unfolds a folded pipe that no longer has a sibling', () => {
  expect(layOutPipes(createTree('a', 'b<a', 'c<b'), new Set(['b']))).toHaveLength(3);
});

it('stops indenting at four levels', () => {
  const branches = [1, 2, 3, 4, 5, 6].map((level) => `b${level}<b${level - 1}`);
  const lastChildren = [5, 4, 3, 2, 1, 0].map((level) => `end${level}<b${level}`);
  const nodes = layOutPipes(createTree('b0', ...branches, ...lastChildren), NONE_FOLDED);

  expect(nodes.map((node) => node.lane)).toEqual([0, 1, 2, 3, 4, 4, 4, 4, 4, 3, 2, 1, 0]);
  expect(nodes.filter((node) => node.isLaneClamped)).toHaveLength(3);
});

it('lists the side branches that have descendants', () => {
  expect(listBranchIds(HOUSE)).toEqual(['upstairs']);
});
