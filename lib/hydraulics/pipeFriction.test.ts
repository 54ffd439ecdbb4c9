import { createPipe } from '../../test/support/systemBuilders';
import { calculatePipeFriction } from './pipeFriction';

const SIZE = { sizeId: '3/4', diameterIn: 0.785 };
const CONDITIONS = {
  flowGpm: 10,
  tempF: 60,
  method: 'hw',
  cValue: 140,
  roughnessMm: 0.0015,
} as const;

it('attributes loss to fittings by their share of the length', () => {
  expect(
    calculatePipeFriction(createPipe({ lengthFt: 40, extraLengthFt: 60 }), SIZE, CONDITIONS, 0),
  ).toMatchObject({
    frictionPsi: expect.closeTo(11.07, 2),
    fittingLossPsi: expect.closeTo(0.6 * 11.07, 2),
  });
});

it.each([
  ['without counts', {}, 50],
  ['with zero counts', { fittingCounts: { coupling: 0 } }, 50],
  ['with an extra length', { extraLengthFt: 7 }, 57],
  ['with its own counts', { fittingCounts: { 'globe-valve': 2 } }, (2 * 340 * 0.785) / 12],
])('applies a 50%% allowance to a pipe %s', (_title, overrides, expectedFt) => {
  expect(
    calculatePipeFriction(createPipe(overrides), SIZE, CONDITIONS, 50).equivalentLengthFt,
  ).toBeCloseTo(expectedFt, 9);
});
