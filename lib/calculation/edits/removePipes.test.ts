import { HOUSE, ONE_PIPE } from '../../../dev/samples/documents';
import { createSeries, createTree, describeTree } from '../../../test/support/documentBuilders';
import { findOutlet } from '../tree';
import { deleteBranch, deletePipe } from './removePipes';

describe('deletePipe', () => {
  it('connects the children to the parent, in the pipe’s position', () => {
    expect(describeTree(deletePipe(createTree(), 'left'))).toEqual([
      'source > Main',
      'Main > Tip',
      'Main > Right',
    ]);
  });

  it('moves the meter of the first pipe to the next', () => {
    expect(deletePipe(createSeries(), 'a').devices).toMatchObject([
      { id: 'meter', pipeId: 'b', position: 'inlet' },
    ]);
  });

  it('moves the required pressure of the last pipe to the new end', () => {
    expect(findOutlet(deletePipe(createSeries(), 'c'), 'end')?.pipeId).toBe('b');
  });

  it('removes the fixtures of a side branch', () => {
    expect(deletePipe(createTree(), 'right').outlets.map(({ id }) => id)).toEqual(['tip-outlet']);
  });

  it('returns the same document when the pipe is gone', () => {
    const deleted = deletePipe(createSeries(), 'b');

    expect(deletePipe(deleted, 'b')).toBe(deleted);
  });

  it('replaces the only pipe with an empty one', () => {
    expect(deletePipe(ONE_PIPE, 'pipe-1').pipes).toMatchObject([{ parentId: null, fields: {} }]);
  });
});

describe('deleteBranch', () => {
  it('removes the descendants', () => {
    expect(describeTree(deleteBranch(createTree(), 'left'))).toEqual([
      'source > Main',
      'Main > Right',
    ]);
  });

  it('keeps an outlet on its cold pipe when the hot side is removed', () => {
    const outlet = findOutlet(deleteBranch(HOUSE, 'water-heater'), 'kitchen');

    expect([outlet?.pipeId, outlet?.hotPipeId, outlet?.supplyKind]).toEqual([
      'kitchen-cold',
      undefined,
      undefined,
    ]);
  });

  it('keeps the hot load of an outlet whose cold side is removed', () => {
    expect(findOutlet(deleteBranch(HOUSE, 'kitchen-cold'), 'kitchen')).toMatchObject({
      pipeId: 'kitchen-hot',
      supplyKind: 'hot',
    });
  });

  it('removes the devices of the branch', () => {
    expect(deleteBranch(HOUSE, 'water-heater').devices.map(({ id }) => id)).toEqual(['meter']);
  });
});
