import {
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createSystem,
  createTank,
  createValve,
  getCheck,
  getDevice,
  getPipe,
  listCauses,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { PumpInput } from '../input';
import type { SystemResult } from '../result';

const SWITCH_40_60 = { cutInPsi: 40, cutOutPsi: 60 };

// The default pipe loses 11.07 psi.
describe('an unset valve', () => {
  it('reduces the flowing pressure at the outlet', () => {
    const result = solveRun([{}], { lowestPsi: 130, requiredPsi: 20, devices: [createValve()] });
    expect(getPipe(result)).toMatchObject({ flowingPsi: expect.closeTo(58.93, 2), staticPsi: 80 });
    expect(getDevice(result, 'valve')).toMatchObject({ settingPsi: 80, changePsi: -60 });
    expect(result.status).toMatchObject({ level: 'pass', isPressureMet: true });
  });

  it.each([
    ['1', 48.63, true],
    ['3/4', 14.79, false],
  ])('after a meter, with %s in, leaves %d psi', (sizeId, expectedPsi, isExpectedMet) => {
    const devices = [createLoss({ lossPsi: 8 }), createValve()];
    const result = solveRun([{ sizeId, flowGpm: 12, lengthFt: 300, riseFt: 20 }], {
      lowestPsi: 130,
      requiredPsi: 30,
      devices,
    });
    expect(getPipe(result).flowingPsi).toBeCloseTo(expectedPsi, 2);
    expect(result.status.isPressureMet).toBe(isExpectedMet);
  });

  it('is not lowered for pipes behind a second valve', () => {
    const devices = [createValve(), createValve({ id: 'lower', position: 'end' })];
    const result = solveRun([{ lengthFt: 150, riseFt: -150 }], { lowestPsi: 120, devices });
    expect(result.devices).toMatchObject([{ settingPsi: 80 }, { settingPsi: 80 }]);
  });
});

describe('an unset boost', () => {
  const solveBoosted = (...[pipes, options]: Parameters<typeof solveRun>): SystemResult =>
    solveRun(pipes, { lowestPsi: 40, requiredPsi: 20, devices: [createPump()], ...options });

  it('is 49.81 psi plus friction for a 115 ft riser behind a meter and a backflow preventer', () => {
    const devices = [
      createLoss({ lossPsi: 8 }),
      createLoss({ id: 'backflow', lossKind: 'backflow', lossPsi: 12 }),
      createPump(),
    ];
    const result = solveBoosted([{ sizeId: '2', flowGpm: 50, lengthFt: 200, riseFt: 115 }], {
      devices,
    });
    expect(getDevice(result, 'pump').boostPsi).toBeCloseTo(49.81 + getPipe(result).frictionPsi, 2);
  });

  it('is 0 where the supply suffices', () => {
    expect(getDevice(solveBoosted([{}]), 'pump')).toMatchObject({
      boostPsi: 0,
      requiredBoostPsi: expect.closeTo(-8.93, 2),
      motorHp: null,
    });
  });

  it('crosses a high point', () => {
    expect(getDevice(solveBoosted([{ riseFt: 100 }, { riseFt: -100 }]), 'pump')).toMatchObject({
      boostPsi: expect.closeTo(43.31 + 11.07 - 40, 2),
      highPointPsi: expect.closeTo(43.31 - 11.07 - 20, 2),
    });
  });

  it('is unknown without a supply, and passes nothing', () => {
    const result = solveBoosted([{}], { lowestPsi: null });
    expect(getDevice(result, 'pump').boostPsi).toBeNull();
    expect(result.status.uncheckedIds).toEqual([
      'outlet-pressure',
      'junction-pressure',
      'static-pressure',
      'equipment',
    ]);
  });

  it('covers only the zone up to the next pump', () => {
    const devices = [createPump(), createPump({ id: 'upper', pipeId: 'pipe-2' })];
    expect(solveBoosted([{ riseFt: 100 }, { riseFt: 100 }], { devices }).devices).toMatchObject([
      { boostPsi: expect.closeTo(54.38 - 40, 2) },
      { boostPsi: expect.closeTo(54.38 + 20, 2) },
    ]);
  });

  it('leaves out an outlet that a valve keeps short, which fails by name', () => {
    const result = solveSystem(
      createSystem({
        source: { kind: 'main', lowestPsi: 20, highestPsi: 20 },
        pipes: [
          createPipe({ flowGpm: null, diameterIn: 40 }),
          createPipe({ id: 'open', parentId: 'pipe' }),
          createPipe({ id: 'reduced', parentId: 'pipe' }),
        ],
        devices: [createPump(), createValve({ pipeId: 'reduced', settingPsi: 30 })],
        outlets: [
          createOutlet({ id: 'first', pipeId: 'open', requiredPsi: 30 }),
          createOutlet({ id: 'second', pipeId: 'reduced', requiredPsi: 50 }),
        ],
      }),
    );
    expect(getDevice(result, 'pump').boostPsi).toBeCloseTo(30 + 11.07 - 20, 2);
    expect(getCheck(result, 'outlet-pressure')?.findings).toMatchObject([
      { cause: 'outlet-short', outletId: 'second' },
    ]);
  });
});

describe('a 460 ft well with a 40/60 tank', () => {
  const solveWell = (pumps: PumpInput[]): SystemResult =>
    solveRun([{ materialId: 'pvc', sizeId: '1', lengthFt: 460, riseFt: 460 }], {
      sourceKind: 'open',
      requiredPsi: 20,
      devices: [...pumps, createTank({ position: 'end', ...SWITCH_40_60 })],
    });

  it('requires 623.8 ft of head and 1.58 water hp', () => {
    expect(getDevice(solveWell([createPump()]), 'pump')).toMatchObject({
      headFt: expect.closeTo(623.8, 1),
      waterHp: expect.closeTo(1.58, 2),
      highPointPsi: 0,
    });
  });

  it.each([
    [100, 1.58, 2],
    [60, 2.63, 3],
    [50, 3.15, 5],
  ])(
    'at %d percent requires %d brake hp and a %d hp motor',
    (efficiencyPercent, brakeHp, motorHp) => {
      expect(getDevice(solveWell([createPump({ efficiencyPercent })]), 'pump')).toMatchObject({
        brakeHp: expect.closeTo(brakeHp, 2),
        motorHp,
      });
    },
  );

  it('passes every check without a valve', () => {
    expect(solveWell([createPump()]).status).toMatchObject({
      level: 'pass',
      isPressureMet: true,
      uncheckedIds: [],
    });
  });

  it('holds cut-out plus the depth at the pump with no flow', () => {
    expect(getDevice(solveWell([createPump()]), 'pump').outletStaticPsi).toBeCloseTo(
      60 + 460 * 0.4331,
      6,
    );
  });

  it('fails where a typed boost reaches only cut-in', () => {
    expect(
      getCheck(solveWell([createPump({ boostPsi: 260 })]), 'equipment')?.findings,
    ).toMatchObject([
      {
        cause: 'pump-misses-cut-out',
        value: expect.closeTo(260 - (623.8 * 0.4331 - 60), 1),
        limit: 60,
      },
    ]);
  });

  it('stands for an existing pump when the system has none', () => {
    const result = solveWell([]);
    expect(result.devices).toMatchObject([
      { pumpId: null, outletFlowingPsi: 40, existingBoostPsi: expect.closeTo(623.8 * 0.4331, 1) },
    ]);
    expect(result.status).toMatchObject({ level: 'pass', uncheckedIds: [] });
  });
});

describe('a tank on a main', () => {
  const solveTank = (
    tank: Parameters<typeof createTank>[0],
    requiredPsi: number | null,
    lowestPsi = 30,
  ): SystemResult =>
    solveRun([{}], { lowestPsi, requiredPsi, devices: [createPump(), createTank(tank)] });

  it('is judged at cut-in', () => {
    const result = solveTank(SWITCH_40_60, 65);
    expect(getPipe(result).flowingPsi).toBeCloseTo(28.93, 2);
    expect(result.status).toMatchObject({ level: 'fail', causes: ['outlet-short'] });
  });

  it('passes on a supply above its switch', () => {
    expect(getPipe(solveTank(SWITCH_40_60, 20, 70))).toMatchObject({
      flowingPsi: expect.closeTo(58.93, 2),
      staticPsi: 70,
    });
  });

  it.each([
    [8, 20],
    [9, 30],
    [28.9, 40],
    [29, 50],
    [65, 60],
    [null, 40],
  ])('for %s psi selects a cut-in of %d', (requiredPsi, cutInPsi) => {
    expect(getDevice(solveTank({}, requiredPsi), 'tank')).toMatchObject({
      cutInPsi,
      cutOutPsi: cutInPsi + 20,
      prechargePsi: cutInPsi - 2,
    });
  });

  it('selects no cut-in below a typed precharge', () => {
    expect(getDevice(solveTank({ prechargePsi: 38 }, 8), 'tank').cutInPsi).toBe(40);
  });

  it.each([
    [1, 38.8],
    [2, 77.5],
  ])('runs 10 gpm on 40/60 for %d min with %d gal', (runTimeMin, expectedGal) => {
    expect(
      getDevice(solveTank({ ...SWITCH_40_60, runTimeMin }, 20), 'tank').minVolumeGal,
    ).toBeCloseTo(expectedGal, 1);
  });

  it.each([
    [38, true],
    [39, false],
  ])('short-cycles at %d gal: %s', (volumeGal, isExpected) => {
    expect(
      listCauses(solveTank({ ...SWITCH_40_60, volumeGal }, 20)).includes('tank-short-cycle'),
    ).toBe(isExpected);
  });
});
