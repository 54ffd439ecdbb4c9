import {
  createCurve,
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createSystem,
  createTank,
  getCheck,
  getDevice,
  getPipe,
  listCauses,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { PipeInput, TankInput } from '../input';
import type { SystemResult } from '../result';

const WELL_CURVE = createCurve([0, 380], [10, 275], [14, 174]);
const DROP_PIPE = {
  materialId: 'pvc',
  sizeId: '1',
  flowGpm: null,
  lengthFt: 300,
  riseFt: 115,
} as const;
const TANK = createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 });

describe('finding the flow', () => {
  const GRAVITY_LINE = { materialId: 'pvc', sizeId: '1', flowGpm: null, lengthFt: 200 } as const;

  it('delivers 22.67 gpm down a gravity line', () => {
    const result = solveRun([{ ...GRAVITY_LINE, riseFt: -50 }], {
      sourceKind: 'open',
      flowGoal: 'open-outlet',
    });
    expect(getPipe(result)).toMatchObject({
      flowGpm: expect.closeTo(22.67, 2),
      flowSource: 'solved',
    });
  });

  it('delivers 18.29 gpm from a main, and fails on velocity as usual', () => {
    const result = solveRun([{ sizeId: '1/2', flowGpm: null, lengthFt: 25 }], {
      lowestPsi: 50,
      flowGoal: 'open-outlet',
    });
    expect(getPipe(result).flowGpm).toBeCloseTo(18.29, 2);
    expect(result.status).toMatchObject({ causes: ['high-velocity'], isPressureMet: false });
  });

  it('inverts Hazen-Williams at the required pressure', () => {
    const result = solveRun([{ flowGpm: null }], {
      lowestPsi: 25,
      requiredPsi: 20,
      flowGoal: 'required-pressure',
    });
    expect(getPipe(result).flowGpm).toBeCloseTo(10 * (5 / 11.0706) ** (1 / 1.852), 3);
    expect(result.status).toMatchObject({ level: 'pass', isPressureMet: true });
  });

  it('solves for the highest required pressure of several outlets', () => {
    const outlets = [20, 10].map((requiredPsi) =>
      createOutlet({ id: `${requiredPsi}`, requiredPsi }),
    );
    const result = solveRun([{ flowGpm: null }], {
      lowestPsi: 20 + 11.0706,
      flowGoal: 'required-pressure',
      outlets,
    });
    expect(getPipe(result).flowGpm).toBeCloseTo(10, 3);
  });

  it("lets a meter's loss follow the flow", () => {
    const devices = [createLoss({ lossPsi: null, meterSizeIn: 0.75 })];
    const result = solveRun([{ flowGpm: null, diameterIn: 40 }], {
      lowestPsi: 15,
      flowGoal: 'open-outlet',
      devices,
    });
    expect(getPipe(result).flowGpm).toBeCloseTo(30, 3);
  });

  it.each(['hw', 'dw'] as const)('delivers nothing uphill under %s', (method) => {
    const result = solveRun([{ ...GRAVITY_LINE, riseFt: 10 }], {
      sourceKind: 'open',
      flowGoal: 'open-outlet',
      method,
    });
    expect(getPipe(result)).toMatchObject({ flowGpm: 0, frictionPsi: 0 });
    expect(result.status).toMatchObject({
      level: 'fail',
      value: expect.closeTo(-4.331, 6),
      causes: expect.arrayContaining(['no-delivery']),
    });
  });

  it("starts from a tank's cut-in", () => {
    const devices = [createTank({ cutInPsi: 40, cutOutPsi: 60 })];
    const result = solveRun([{ flowGpm: null }], {
      sourceKind: 'open',
      requiredPsi: 40 - 11.0706,
      flowGoal: 'required-pressure',
      devices,
    });
    expect(getPipe(result).flowGpm).toBeCloseTo(10, 3);
  });
});

describe('a pump curve with a tank', () => {
  const solveWell = (
    pipe: Partial<PipeInput> = {},
    curve = WELL_CURVE,
    tank: Partial<TankInput> = {},
  ): SystemResult =>
    solveRun([{ ...DROP_PIPE, ...pipe }], {
      sourceKind: 'open',
      requiredPsi: 20,
      devices: [createPump({ curve }), { ...TANK, ...tank }],
    });

  it.each([null, 10])(
    'runs from 10.21 gpm at cut-out to 11.94 at cut-in, with a typed flow of %s',
    (flowGpm) => {
      const result = solveWell({ flowGpm });
      expect(getDevice(result, 'pump').operatingPoints).toMatchObject([
        { condition: 'cut-out', flowGpm: expect.closeTo(10.21, 2) },
        { condition: 'cut-in', flowGpm: expect.closeTo(11.94, 2) },
      ]);
      expect(getPipe(result)).toMatchObject({
        flowGpm: expect.closeTo(11.94, 2),
        flowSource: 'pump',
      });
      expect(result.status).toMatchObject({ level: 'pass', uncheckedIds: [] });
    },
  );

  it.each([null, 5])(
    'sizes the tank for the flow at cut-in, with a typed pump flow of %s',
    (pumpFlowGpm) => {
      expect(
        getDevice(solveWell({}, WELL_CURVE, { pumpFlowGpm }), 'tank').requiredDrawdownGal,
      ).toBeCloseTo(11.94, 2);
    },
  );

  it('rates the drop pipe at cut-out with the pump running', () => {
    // 300 ft of this pipe loses 7.41 psi at 10.21 gpm.
    expect(getPipe(solveWell()).maxPressurePsi).toBeCloseTo(60 + 115 * 0.4331 + 7.41, 1);
  });

  it('misses cut-out where the shut-off head is too low', () => {
    expect(getCheck(solveWell({ riseFt: 260 }), 'equipment')?.findings).toMatchObject([
      { cause: 'pump-misses-cut-out', value: expect.closeTo(120 * 0.4331, 6), limit: 60 },
    ]);
  });

  it.each([
    ['pump-above-curve', createCurve([0, 380], [10, 275]), 10],
    ['pump-below-curve', createCurve([11, 250], [14, 174]), 11],
  ])('fails with %s instead of extrapolating', (cause, curve, limit) => {
    expect(getCheck(solveWell({}, curve), 'equipment')?.findings).toMatchObject([{ cause, limit }]);
  });

  it('warns where a fitted curve runs past its last point', () => {
    expect(solveWell({ riseFt: 10 }).status.causes).toEqual(['pump-past-points']);
  });

  it('sizes an Auto pipe for the flow that it then carries', () => {
    // 3/4 in Schedule 40 carries 13.3 gpm at 8 ft/s, and 1/2 in only 7.6.
    const pipe = getPipe(solveWell({ sizeId: null }));
    expect(pipe.sizeId).toBe('3/4');
    expect(pipe.flowGpm).toBeCloseTo(getPipe(solveWell({ sizeId: '3/4' })).flowGpm, 6);
  });
});

describe('a pump curve without a tank', () => {
  const LINE = createCurve([0, 100], [20, 60]);
  const solvePump = (pipe: Partial<PipeInput>, requiredPsi: number | null): SystemResult =>
    solveRun([pipe], { sourceKind: 'open', requiredPsi, devices: [createPump({ curve: LINE })] });

  // At 10 gpm the pump gives 80 ft, or 34.648 psi.
  it('solves a series without a flow for the required pressure', () => {
    expect(getPipe(solvePump({ flowGpm: null }, 34.648 - 11.0706)).flowGpm).toBeCloseTo(10, 3);
  });

  it('is read at a typed flow, and holds its shut-off head at no flow', () => {
    expect(getPipe(solvePump({}, 20))).toMatchObject({
      flowGpm: 10,
      flowingPsi: expect.closeTo(23.58, 2),
      staticPsi: expect.closeTo(43.31, 6),
    });
  });

  it('cannot reach an outlet above its shut-off head', () => {
    expect(
      getCheck(solvePump({ flowGpm: null, lengthFt: 120, riseFt: 120 }, 0), 'equipment')?.findings,
    ).toMatchObject([{ cause: 'pump-cannot-reach', value: 100, limit: expect.closeTo(120, 6) }]);
  });

  it('gives no pressure at a typed flow past its last point', () => {
    const result = solvePump({ flowGpm: 21, sizeId: '2' }, 5);
    expect(getPipe(result).flowingPsi).toBeNull();
    expect(result.status).toMatchObject({ causes: ['pump-above-curve'], isPressureMet: false });
    expect(listCauses(result)).not.toContain('no-supply');
  });

  it('is read at the design flow with branches', () => {
    const result = solveSystem(
      createSystem({
        source: { kind: 'open', lowestPsi: null, highestPsi: null },
        pipes: [
          createPipe({ flowGpm: null }),
          createPipe({ id: 'branch', parentId: 'pipe', flowGpm: 5, repeatCount: 3 }),
        ],
        devices: [createPump({ curve: LINE })],
        outlets: [createOutlet({ pipeId: 'branch', requiredPsi: 1 })],
      }),
    );
    expect(getDevice(result, 'pump').operatingPoints).toEqual([
      { condition: 'design', flowGpm: 15, headFt: 70 },
    ]);
  });
});
