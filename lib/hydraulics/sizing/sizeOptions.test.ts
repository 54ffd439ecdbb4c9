import { createValve, solveRun } from '../../../test/support/systemBuilders';
import { listSizeOptions } from './sizeOptions';

it.each<[string, Parameters<typeof solveRun>, string[]]>([
  ['10 gpm', [[{}]], ['1/2', '3/4', '1', '1-1/4']],
  ['60 gpm', [[{ flowGpm: 60 }]], ['1/2', '3/4', '1', '1-1/4', '1-1/2', '2']],
  ['1/2 in, without 3/8', [[{ sizeId: '1/2' }]], ['1/2', '3/4', '1', '1-1/4']],
  [
    'a pressure that only 1-1/2 in meets',
    [[{}], { lowestPsi: 21, requiredPsi: 20 }],
    ['1/2', '3/4', '1', '1-1/4', '1-1/2'],
  ],
  [
    'a pressure that no size meets',
    [[{}], { lowestPsi: 10, requiredPsi: 20 }],
    ['1/2', '3/4', '1', '1-1/4'],
  ],
  ['concrete, with none smaller', [[{ materialId: 'concrete', sizeId: '4' }]], ['4', '6', '8']],
])('lists the nearby sizes for %s', (_title, run, expectedSizeIds) => {
  const options = listSizeOptions(solveRun(...run), 'pipe');
  expect(options.map(({ sizeId }) => sizeId)).toEqual(expectedSizeIds);
});

it('marks the current size', () => {
  const options = listSizeOptions(solveRun(), 'pipe');
  expect(options.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ sizeId: '3/4' }]);
});

it('solves each size with the devices in place', () => {
  const current = solveRun([{ flowGpm: 12, sizeId: '1', lengthFt: 300, riseFt: 20 }], {
    lowestPsi: 130,
    requiredPsi: 30,
    devices: [createValve()],
  });
  const [smaller] = listSizeOptions(current, 'pipe');
  expect(smaller.pipe.flowingPsi).toBeCloseTo(14.79, 2);
  expect(smaller.result.status.level).toBe('fail');
});
