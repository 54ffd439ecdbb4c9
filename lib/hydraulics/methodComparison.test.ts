import { createInput, createResult, createSegment } from '../../test/support/builders';
import { compareMethods } from './methodComparison';

it('gives no cause where the methods agree', () => {
  expect(compareMethods(createResult({ diameterIn: 0.75 }))).toMatchObject({
    higherMethod: 'hw',
    relativeDifference: expect.closeTo(31.91 / 29.47 - 1, 3),
    cause: null,
  });
});

it.each([
  ['low-reynolds', 'dw', { flowGpm: 0.05 }, 60],
  ['override', 'hw', { cValue: 80 }, 60],
  ['wrought-iron', 'hw', { materialId: 'wrought-iron' }, 60],
  ['rough-wall', 'dw', { materialId: 'concrete' }, 60],
  ['temperature', 'hw', {}, 180],
  ['material-table', 'hw', { materialId: 'commercial-steel', nominalSizeIn: 4, flowGpm: 300 }, 60],
] as const)('finds the cause %s with %s higher', (cause, higherMethod, segment, tempF) => {
  expect(compareMethods(createResult(segment, { tempF }))).toMatchObject({ cause, higherMethod });
});

it('explains a run by the pipe that differs most', () => {
  const segments = [
    createSegment({ flowGpm: 0.05 }),
    createSegment({ materialId: 'wrought-iron' }),
  ];
  expect(compareMethods(createInput({ segments })).cause).toBe('wrought-iron');
});
