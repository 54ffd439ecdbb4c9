import { createLoss, solveRun, type RunOptions } from '../../../test/support/systemBuilders';
import type { LossInput } from '../input';
import { adviseMeterSize } from './meterAdvice';
import type { MeterAdvice } from './types';

/** Through 1 ft of 6 in pipe, so that friction is negligible. */
function getAdvice(
  flowGpm: number,
  options: RunOptions = {},
  meter: Partial<LossInput> = {},
): MeterAdvice | null {
  const devices = [createLoss({ lossPsi: null, meterSizeIn: 2, ...meter })];
  const result = solveRun([{ flowGpm, sizeId: '6', lengthFt: 1 }], { devices, ...options });
  return adviseMeterSize(result, 'loss');
}

it.each([
  [20, 0.625],
  [30, 0.75],
  [31, 1],
])('advises for %d gpm the %d in meter, by its maximum flow', (flowGpm, meterSizeIn) => {
  expect(getAdvice(flowGpm)).toMatchObject({ advised: { meterSizeIn }, isPressureMet: null });
});

it('advises 3/4 in, which loses 6.67 psi at 20 gpm, where 5/8 in leaves the outlet short', () => {
  const advice = getAdvice(20, { lowestPsi: 30, requiredPsi: 20 });
  expect(advice).toMatchObject({
    smallestForFlow: { meterSizeIn: 0.625, lossPsi: 15 },
    advised: { meterSizeIn: 0.75 },
    isPressureMet: true,
  });
  expect(advice?.advised?.lossPsi).toBeCloseTo(6.67, 2);
});

it("uses the maker's figure for the meter's own size", () => {
  const meter = { meterSizeIn: 0.625, lossPsi: 8 };
  expect(getAdvice(20, { lowestPsi: 30, requiredPsi: 20 }, meter)?.advised).toMatchObject(meter);
});

it('says that no meter meets a pressure that the supply lacks', () => {
  expect(getAdvice(20, { lowestPsi: 15, requiredPsi: 20 })).toMatchObject({
    advised: { meterSizeIn: 0.625 },
    isPressureMet: false,
  });
});

it('advises none above the largest meter', () => {
  expect(getAdvice(501)).toMatchObject({ smallestForFlow: null, advised: null });
});

it('is null for another kind of loss', () => {
  expect(getAdvice(20, {}, { lossKind: 'filter', lossPsi: 3, meterSizeIn: null })).toBeNull();
});
