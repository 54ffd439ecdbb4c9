import { createPump, getPipe, solveRun } from '../../test/support/systemBuilders';
import { compareMethods } from './methodComparison';

it('gives no cause where the methods agree', () => {
  expect(compareMethods(solveRun([{ diameterIn: 0.75 }]))).toMatchObject({
    higherMethod: 'hw',
    relativeDifference: expect.closeTo(31.91 / 29.47 - 1, 3),
    cause: null,
  });
});

it.each([
  ['low-reynolds', 'dw', { flowGpm: 0.05 }, 60],
  ['override', 'hw', { cValue: 80, roughnessMm: 0.002 }, 60],
  ['wrought-iron', 'hw', { materialId: 'wrought-iron' }, 60],
  ['rough-wall', 'dw', { materialId: 'concrete' }, 60],
  ['temperature', 'hw', {}, 180],
  ['material-table', 'hw', { materialId: 'commercial-steel', sizeId: '4', flowGpm: 300 }, 60],
] as const)('finds the cause %s with %s higher', (cause, higherMethod, pipe, tempF) => {
  expect(compareMethods(solveRun([pipe], { tempF }))).toMatchObject({ cause, higherMethod });
});

it('finds no difference where one override selects the method', () => {
  expect(compareMethods(solveRun([{ cValue: 80 }]))).toMatchObject({
    relativeDifference: 0,
    cause: null,
  });
});

it('explains a run by the pipe that differs most', () => {
  expect(compareMethods(solveRun([{ flowGpm: 0.05 }, { materialId: 'wrought-iron' }]))?.cause).toBe(
    'wrought-iron',
  );
});

it('keeps the pump in both results', () => {
  const comparison = compareMethods(
    solveRun([{ diameterIn: 0.75 }], { lowestPsi: 10, devices: [createPump({ boostPsi: 30 })] }),
  );
  expect(
    Object.values(comparison?.results ?? {}).map((result) => getPipe(result).flowingPsi),
  ).toEqual([expect.closeTo(40 - 31.91 * 0.4331, 2), expect.closeTo(40 - 29.47 * 0.4331, 2)]);
});
