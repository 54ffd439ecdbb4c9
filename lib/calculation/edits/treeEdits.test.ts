import { ONE_PIPE } from '../../../dev/samples/documents';
import { calculateSample, createSampleDocument } from '../../../dev/samples/sampleDocument';
import { createSeries, createTree, describeTree } from '../../../test/support/documentBuilders';
import { findOutlet, findPipe } from '../tree';
import { setFieldText } from './fieldEdits';
import { addPipeAfter, addPipeBeside, listMoveTargets, moveBranch, reorderPipe } from './treeEdits';

describe('addPipeAfter', () => {
  it('gives the new pipe its parent’s material and an Auto size', () => {
    const parent = createSampleDocument({
      pipes: [{ id: 'a', pipeTypeId: 'pvc-sch-80', sizeId: '1' }],
    });

    expect(findPipe(addPipeAfter(parent, 'a', 'b'), 'b')).toMatchObject({
      parentId: 'a',
      materialId: 'pvc',
      pipeTypeId: 'pvc-sch-80',
      sizeId: 'auto',
    });
  });

  it('carries the parent’s flow through the new pipe', () => {
    const extended = setFieldText(addPipeAfter(ONE_PIPE, 'pipe-1', 'b'), 'b', 'length', '10');

    expect(calculateSample(extended).result.pipes[1].flowGpm).toBe(10);
  });

  it('moves a required pressure to the new end of a run', () => {
    expect(findOutlet(addPipeAfter(createSeries(), 'c', 'd'), 'end')?.pipeId).toBe('d');
  });

  it('leaves fixtures where they are', () => {
    expect(findOutlet(addPipeAfter(createTree(), 'tip', 'd'), 'tip-outlet')?.pipeId).toBe('tip');
  });

  it('returns the same document when the id exists', () => {
    const added = addPipeAfter(createTree(), 'tip', 'd');

    expect(addPipeAfter(added, 'tip', 'd')).toBe(added);
  });
});

describe('addPipeBeside', () => {
  it('inserts the pipe after its sibling', () => {
    expect(describeTree(addPipeBeside(createTree(), 'left', 'new'))).toEqual([
      'source > Main',
      'Main > Left',
      'Left > Tip',
      'Main > new',
      'Main > Right',
    ]);
  });
});

describe('moveBranch', () => {
  it('moves the pipe with its descendants', () => {
    expect(describeTree(moveBranch(createTree(), 'left', 'right'))).toEqual([
      'source > Main',
      'Main > Right',
      'Right > Left',
      'Left > Tip',
    ]);
  });

  it.each(['left', 'tip'])('refuses %s, which is in the branch, as the parent', (parentId) => {
    const tree = createTree();

    expect(moveBranch(tree, 'left', parentId)).toBe(tree);
  });

  it('lists no pipe of the branch as a target', () => {
    expect(listMoveTargets(createTree(), 'left').map(({ id }) => id)).toEqual(['main', 'right']);
  });
});

describe('reorderPipe', () => {
  it('exchanges siblings', () => {
    expect(describeTree(reorderPipe(createTree(), 'right', -1))).toEqual([
      'source > Main',
      'Main > Right',
      'Main > Left',
      'Left > Tip',
    ]);
  });

  it('exchanges pipes in series', () => {
    expect(describeTree(reorderPipe(createSeries(), 'a', 1))).toEqual([
      'source > b',
      'b > a',
      'a > c',
    ]);
  });

  it('keeps the meter at the source', () => {
    expect(reorderPipe(createSeries(), 'b', -1).devices[0].pipeId).toBe('b');
  });

  it('keeps the outlet at the end', () => {
    expect(reorderPipe(createSeries(), 'c', -1).outlets[0].pipeId).toBe('b');
  });

  it('does not exchange a repeated pipe, which would multiply other loads', () => {
    const series = setFieldText(createSeries(), 'c', 'repeatCount', '3');

    expect(reorderPipe(series, 'c', -1)).toBe(series);
  });

  it('returns the same document at the end of a series', () => {
    const series = createSeries();

    expect(reorderPipe(series, 'c', 1)).toBe(series);
  });
});
