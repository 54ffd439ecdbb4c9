import { createAxis, createExactAxis } from './axis';

it.each([
  [
    [52, 17],
    [0, 20, 40, 60],
  ],
  [[380], [0, 100, 200, 300, 400]],
  [[0.3], [0, 0.1, 0.2, 0.3]],
  [
    [8, -17],
    [-20, -10, 0, 10],
  ],
  [[0], [0, 0.005, 0.01, 0.015, 0.02]],
])('covers %j with the ticks %j', (values, expectedTicks) => {
  expect(createAxis(values, 4).ticks).toEqual(expectedTicks);
});

it('ends an exact axis at its value, after the last round tick', () => {
  expect(createExactAxis(21, 5)).toEqual({ min: 0, max: 21, ticks: [0, 5, 10, 15, 20] });
});
