import { createValve, getDevice, solveRun } from '../../../test/support/systemBuilders';

it.each([
  [90, 60 - 10],
  [55, 55 - 10],
])(
  'reduces %d psi to %d psi in a valve set to 60 psi with 10 psi of fall-off',
  (lowestPsi, expectedPsi) => {
    const devices = [createValve({ settingPsi: 60, falloffPsi: 10 })];
    expect(getDevice(solveRun([{}], { lowestPsi, devices }), 'valve').outletFlowingPsi).toBe(
      expectedPsi,
    );
  },
);
