import { HOUSE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { createTree, describeTree } from '../../../test/support/documentBuilders';
import type { SystemDocument } from '../document';
import { duplicateBranch } from './duplicateBranch';
import { setFieldText } from './fieldEdits';
import { updateOutlet } from './update';

it('copies the descendants under a numbered name', () => {
  expect(describeTree(duplicateBranch(createTree(), 'left'))).toEqual([
    'source > Main',
    'Main > Left',
    'Left > Tip',
    'Main > Left 2',
    'Left 2 > Tip',
    'Main > Right',
  ]);
});

it('skips a number that is in use', () => {
  const twice = duplicateBranch(duplicateBranch(createTree(), 'right'), 'right');

  expect(describeTree(twice).slice(3)).toEqual([
    'Main > Right',
    'Main > Right 3',
    'Main > Right 2',
  ]);
});

it('adds the copy’s fixtures upstream', () => {
  const { result } = calculateSample(duplicateBranch(createTree(), 'left'));

  // Three lavatories of 0.7 fixture units each.
  expect(result.pipes[0].demand?.fixtureUnits).toBeCloseTo(2.1);
});

it('copies the branch’s devices', () => {
  const tree = createTree({ devices: [{ kind: 'valve', pipeId: 'tip' }] });

  expect(new Set(duplicateBranch(tree, 'left').devices.map(({ pipeId }) => pipeId)).size).toBe(2);
});

describe('with a hot side', () => {
  function listFlowsGpm(document: SystemDocument): number[] {
    return calculateSample(document)
      .result.pipes.filter(({ id }) => HOUSE.pipes.some((pipe) => pipe.id === id))
      .map(({ flowGpm }) => flowGpm);
  }

  it.each(['hall-bath-cold', 'hall-bath-hot'])('copies both sides from %s', (pipeId) => {
    expect(describeTree(duplicateBranch(HOUSE, pipeId)).filter((row) => /2$/.test(row))).toEqual([
      'Cold riser > Hall bath 2',
      'Hot riser > Hall bath 2',
    ]);
  });

  it('gives the flows of two copies of each side', () => {
    const repeated = ['cold-riser', 'hot-riser'].reduce(
      (document, id) => setFieldText(document, id, 'repeatCount', '2'),
      HOUSE,
    );

    expect(listFlowsGpm(duplicateBranch(HOUSE, 'cold-riser'))).toEqual(listFlowsGpm(repeated));
  });

  it('does not copy a hot pipe that also serves another outlet', () => {
    const shared = updateOutlet(HOUSE, 'laundry', { hotPipeId: 'kitchen-hot' });

    expect(duplicateBranch(shared, 'kitchen-cold').pipes).toHaveLength(HOUSE.pipes.length + 1);
  });
});
