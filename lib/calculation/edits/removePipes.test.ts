import { HOUSE, ONE_PIPE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { createSeries, createTree, describeTree } from '../../../test/support/documentBuilders';
import { findOutlet, findPipe, listPipeDevices } from '../tree';
import { setFieldText } from './fieldEdits';
import { deleteBranch, deletePipe } from './removePipes';
import { updatePipe } from './update';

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

  it('keeps moved devices upstream of those of the next pipe', () => {
    const series = createSeries({
      devices: [
        { id: 'valve', kind: 'valve', pipeId: 'b' },
        { id: 'pump', kind: 'pump', pipeId: 'a' },
      ],
    });

    expect(listPipeDevices(deletePipe(series, 'a'), 'b').map(({ id }) => id)).toEqual([
      'pump',
      'valve',
    ]);
  });

  it('moves the required pressure of the last pipe to the new end', () => {
    expect(findOutlet(deletePipe(createSeries(), 'c'), 'end')?.pipeId).toBe('b');
  });

  it('removes the fixtures of a side branch', () => {
    expect(deletePipe(createTree(), 'right').outlets.map(({ id }) => id)).toEqual(['tip-outlet']);
  });

  it('keeps the fixtures at the end of a branch pipe that feeds others', () => {
    const tree = createTree({
      outlets: [{ id: 'bar', pipeId: 'left', values: { 'fixture:lavatory-private': 1 } }],
    });

    expect(findOutlet(deletePipe(tree, 'left'), 'bar')?.pipeId).toBe('main');
  });

  it('keeps the load of every copy of what a repeated pipe feeds', () => {
    const tree = setFieldText(createTree(), 'left', 'repeatCount', '3');
    const deleted = deletePipe(setFieldText(tree, 'tip', 'repeatCount', '2'), 'left');

    // 3 × 2 + 1 lavatories of 0.7 fixture units each.
    expect(calculateSample(deleted).result.pipes[0].demand?.fixtureUnits).toBeCloseTo(4.9);
  });

  it('does not move the fixtures of a repeated pipe to a parent that counts them once', () => {
    const tree = setFieldText(createTree(), 'tip', 'repeatCount', '3');

    expect(findOutlet(deletePipe(tree, 'tip'), 'tip-outlet')).toBeUndefined();
  });

  it('keeps a meter ahead of the copies that it serves', () => {
    const series = createSeries({ devices: [{ kind: 'loss', pipeId: 'b', meterSizeIn: 1 }] });

    expect(deletePipe(setFieldText(series, 'c', 'repeatCount', '4'), 'b').devices).toMatchObject([
      { pipeId: 'a', position: 'end' },
    ]);
  });

  it.each(['isService', 'isDwelling'])('passes %s to an only child', (flag) => {
    const deleted = deletePipe(updatePipe(createSeries(), 'a', { [flag]: true }), 'a');

    expect(findPipe(deleted, 'b')?.[flag]).toBe(true);
  });

  it('never leaves both sides of an outlet on one pipe', () => {
    const series = createSeries({ outlets: [{ id: 'sink', pipeId: 'b', hotPipeId: 'c' }] });

    expect(findOutlet(deletePipe(series, 'c'), 'sink')?.hotPipeId).toBeUndefined();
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
