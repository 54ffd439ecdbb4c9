import { createSeries, createTree } from '../../../test/support/documentBuilders';
import { findRiseHelp, getRiseLabel } from './riseLabels';

const WELL = createSeries({ system: { sourceKind: 'open' }, devices: [{ kind: 'pump' }] });

it('labels only the rise of a well’s first pipe as the pumping water level', () => {
  expect(WELL.pipes.map((pipe) => getRiseLabel(WELL, pipe))).toEqual([
    'Pumping water level',
    'Rise',
    'Rise',
  ]);
});

it.each([
  ['main', expect.stringContaining('where the pressure was read')],
  ['left', undefined],
  ['tip', expect.stringContaining('highest fixture')],
])('states the reference height of the pipe %s', (pipeId, expected) => {
  const tree = createTree();

  expect(
    findRiseHelp(
      tree,
      tree.pipes.find(({ id }) => id === pipeId)!,
    ),
  ).toEqual(expected);
});
