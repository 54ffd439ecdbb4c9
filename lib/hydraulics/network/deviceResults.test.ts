import {
  createPump,
  createValve,
  getCheck,
  getDevice,
  listCauses,
  solveRun,
  type RunOptions,
} from '../../../test/support/systemBuilders';
import type { PipeInput } from '../input';
import type { SystemResult } from '../result';

// The default pipe loses 11.07 psi, so the lowest setting is 20 + 11.07 + 10 = 41.07 psi.
function solveValve(pipe: Partial<PipeInput>, options: RunOptions = {}): SystemResult {
  return solveRun([pipe], {
    highestPsi: 120,
    requiredPsi: 20,
    devices: [createValve()],
    ...options,
  });
}

it.each([
  [80, false],
  [80.1, true],
  [null, null],
])('a valve at a highest supply of %s psi is required: %s', (highestPsi, isExpected) => {
  expect(getDevice(solveValve({}, { lowestPsi: 60, highestPsi }), 'valve').isRequired).toBe(
    isExpected,
  );
});

it('gives the range of settings and their ratios', () => {
  expect(getDevice(solveValve({}), 'valve')).toMatchObject({
    minSettingPsi: 41.1,
    maxSettingPsi: 80,
    reductionRatios: { atSetting: 1.5, atMaxSetting: 1.5, atMinSetting: expect.closeTo(2.92, 2) },
  });
});

it('requires a valve with a lower setting for a run that drops', () => {
  expect(getDevice(solveValve({ riseFt: -40 }, { highestPsi: 70 }), 'valve')).toMatchObject({
    isRequired: true,
    unreducedStaticPsi: expect.closeTo(87.32, 2),
    minSettingPsi: 23.8,
    maxSettingPsi: 62.6,
    settingPsi: 62.6,
  });
});

it.each([100, -200])('has no setting for a rise of %d ft', (riseFt) => {
  const result = solveValve({ lengthFt: 200, riseFt });
  expect(getDevice(result, 'valve').reductionRatios).toBeNull();
  expect(result.status.causes).toContain('valve-no-setting');
});

it('cannot set a valve above the lowest supply', () => {
  expect(getCheck(solveValve({}, { lowestPsi: 40 }), 'equipment')?.findings).toMatchObject([
    { cause: 'valve-low-supply', value: expect.closeTo(41.07, 2), limit: 40 },
  ]);
});

it.each([
  [240, false],
  [241, true],
])('notes the reduction ratio from %d psi: %s', (highestPsi, isExpected) => {
  expect(listCauses(solveValve({}, { highestPsi })).includes('valve-ratio')).toBe(isExpected);
});

it('lists no motor above 500 hp', () => {
  const result = solveRun([{ flowGpm: 1000 }], {
    lowestPsi: 40,
    requiredPsi: 20,
    devices: [createPump()],
  });
  expect(getDevice(result, 'pump')).toMatchObject({ brakeHp: expect.any(Number), motorHp: null });
});
