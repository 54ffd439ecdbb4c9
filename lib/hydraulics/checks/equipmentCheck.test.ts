import {
  createExampleHouse,
  createPump,
  createTank,
  createValve,
  getCheck,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';

it('warns of each hot side that has no heater upstream', () => {
  const check = getCheck(solveSystem({ ...createExampleHouse(), devices: [] }), 'equipment');
  expect(check?.findings.map(({ cause, pipeId }) => [cause, pipeId])).toEqual(
    ['kitchen', 'laundry', 'powder-room', 'hall-bath', 'master-bath'].map((room) => [
      'unheated-hot-side',
      `${room}-hot`,
    ]),
  );
});

it('does not apply to a heater and a stated loss', () => {
  expect(getCheck(solveSystem(createExampleHouse()), 'equipment')).toBeUndefined();
});

it('does not pass a valve without a required pressure', () => {
  const result = solveRun([{}], { lowestPsi: 90, highestPsi: 120, devices: [createValve()] });
  expect(getCheck(result, 'equipment')?.level).toBe('not-checked');
});

describe('the drawdown time of a tank', () => {
  function findDrawdownMin(...parameters: Parameters<typeof solveRun>): number | null | undefined {
    const findings = getCheck(solveRun(...parameters), 'equipment')?.findings;
    return findings?.find(({ cause }) => cause === 'tank-drawdown')?.value;
  }

  // An 85 gal tank draws down 25.1 gal on a 30/50 switch.
  it('uses the volume of an existing tank', () => {
    const devices = [createTank({ cutInPsi: 30, cutOutPsi: 50, volumeGal: 85, pumpFlowGpm: 5 })];
    expect(findDrawdownMin([{ flowGpm: 10 }], { sourceKind: 'open', devices })).toBeCloseTo(
      25.1 / (10 - 5),
      2,
    );
  });

  // Cut-in is 100 ft of head, where the curve gives 10 gpm. The tank holds 1 min of the typed flow.
  it("uses the curve's flow where the typed pump flow is higher", () => {
    const curve = [
      { flowGpm: 0, headFt: 200 },
      { flowGpm: 20, headFt: 0 },
    ];
    const devices = [
      createPump({ curve }),
      createTank({ cutInPsi: 43.31, cutOutPsi: 60, pumpFlowGpm: 15 }),
    ];
    expect(findDrawdownMin([{ flowGpm: 15 }], { sourceKind: 'open', devices })).toBeCloseTo(
      15 / (15 - 10),
      2,
    );
  });
});
