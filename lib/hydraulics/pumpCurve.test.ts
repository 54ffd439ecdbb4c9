import type { CurvePoint } from './input';
import { createPumpCurve, findCurveError } from './pumpCurve';

function createPoints(pairs: number[][]): CurvePoint[] {
  return pairs.map(([flowGpm, headFt]) => ({ flowGpm, headFt }));
}

it.each([
  [
    [
      [10, 50],
      [0, 100],
      [5, 100],
    ],
    null,
  ],
  [[[0, 100]], { cause: 'too-few-points', index: null }],
  [
    Array.from({ length: 9 }, (_, index) => [index, 100 - index]),
    { cause: 'too-many-points', index: null },
  ],
  [
    [
      [5, 80],
      [0, 100],
      [5, 70],
    ],
    { cause: 'repeated-flow', index: 2 },
  ],
  [
    [
      [10, 90],
      [0, 100],
      [5, 80],
    ],
    { cause: 'rising-head', index: 0 },
  ],
  [
    [
      [0, 0],
      [5, 0],
    ],
    { cause: 'no-head', index: 0 },
  ],
])('validates %j', (pairs, expectedError) => {
  expect(findCurveError(createPoints(pairs))).toEqual(expectedError);
});

it('fits h = 100 − q² / 4 to three of its points', () => {
  const curve = createPumpCurve(
    createPoints([
      [0, 100],
      [4, 96],
      [12, 64],
    ]),
  );
  expect(curve.getHeadFt(8)).toBeCloseTo(84, 9);
  expect(curve.maxFlowGpm).toBeCloseTo(20, 9);
});

it.each([
  [
    'do not start at zero flow',
    [
      [2, 100],
      [4, 96],
      [12, 64],
    ],
  ],
  [
    'start flat',
    [
      [0, 96],
      [4, 96],
      [12, 64],
    ],
  ],
  [
    'are four',
    [
      [0, 100],
      [2, 99],
      [4, 96],
      [12, 64],
    ],
  ],
])('joins points that %s by straight lines that end at the last', (_title, pairs) => {
  const curve = createPumpCurve(createPoints(pairs));
  expect(curve.getHeadFt(8)).toBe(80);
  expect(curve.maxFlowGpm).toBe(12);
});
