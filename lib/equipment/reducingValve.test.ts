import { createResult } from '../../test/support/builders';
import { sizeReducingValve } from './reducingValve';

// The default pipe loses 11.07 psi, so the lowest setting is 20 + 11.07 + 10 = 41.07 psi.
const INPUT = { highestSupplyPsi: 120, requiredPressurePsi: 20, falloffPsi: 10 };

it.each([
  [80, 'not-required'],
  [80.1, 'required'],
])('at %d psi is %s', (highestSupplyPsi, expectedStatus) => {
  const valve = sizeReducingValve(createResult(), { ...INPUT, highestSupplyPsi });
  expect(valve.status).toBe(expectedStatus);
});

it('gives the range of settings and their ratios', () => {
  expect(sizeReducingValve(createResult(), INPUT)).toMatchObject({
    minSettingPsi: 41.1,
    maxSettingPsi: 80,
    reductionRatios: { atMaxSetting: 1.5, atMinSetting: expect.closeTo(2.92, 2) },
  });
});

it('is required and set lower for a run that drops', () => {
  const result = createResult({ elevationRiseFt: -40 });
  expect(sizeReducingValve(result, { ...INPUT, highestSupplyPsi: 70 })).toMatchObject({
    status: 'required',
    maxStaticPressurePsi: expect.closeTo(87.32, 2),
    minSettingPsi: 23.8,
    maxSettingPsi: 62.6,
  });
});

it.each([100, -200])('has no setting for a rise of %d ft', (elevationRiseFt) => {
  const valve = sizeReducingValve(createResult({ lengthFt: 200, elevationRiseFt }), INPUT);
  expect(valve).toMatchObject({ status: 'no-setting', reductionRatios: null });
});

it('cannot be set above the lowest supply pressure', () => {
  const valve = sizeReducingValve(createResult({}, { supplyPressurePsi: 40 }), INPUT);
  expect(valve).toMatchObject({ status: 'low-supply', reductionRatios: null });
});
