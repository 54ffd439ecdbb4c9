import * as v from 'valibot';

import { readCsvFixture } from '../../test/support/csv';
import {
  createExampleHouse,
  createFactory,
  createLoss,
  createOutlet,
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
} from '../../test/support/systemBuilders';
import { calculateRelativeError } from '../../test/support/tolerance';
import type { DemandMethod } from '../demand/types';
import type { PipeInput } from './input';
import { systemResultSchema, type SystemResult } from './result';
import { findCriticalConnection } from './resultQueries';

describe('one pipe', () => {
  it.each([
    ['pex', '3/4', 10, 100, 9.07, 20.9],
    ['pex', '3/8', 2.5, 20, 8.34, 7.61],
    ['copper', '3/4', 10, 100, 6.63, 11.07],
  ] as const)(
    'uses the true diameter of %s %s in',
    (materialId, sizeId, flowGpm, lengthFt, expectedFps, expectedPsi) => {
      expect(getPipe(solveRun([{ materialId, sizeId, flowGpm, lengthFt }]))).toMatchObject({
        velocityFps: expect.closeTo(expectedFps, 2),
        frictionPsi: expect.closeTo(expectedPsi, 2),
      });
    },
  );

  it.each(['hw', 'dw'] as const)('reads the typed C of old pipe under %s', (method) => {
    const pipe = {
      materialId: 'galvanized-steel',
      diameterIn: 0.6,
      cValue: 80,
      flowGpm: 8,
      lengthFt: 60,
    } as const;
    expect(getPipe(solveRun([pipe], { method }))).toMatchObject({
      method: 'hw',
      frictionPsi: expect.closeTo(45.8, 2),
    });
  });

  it.each([
    [{ roughnessMm: 0.5 }, 'hw', 'dw'],
    [{ roughnessMm: 0.5, cValue: 90 }, 'hw', 'hw'],
    [{ roughnessMm: 0.5, cValue: 90 }, 'dw', 'dw'],
  ] as const)('with the overrides %j under %s uses %s', (overrides, method, expectedMethod) => {
    expect(getPipe(solveRun([overrides], { method })).method).toBe(expectedMethod);
  });

  it('gains pressure on a drop', () => {
    expect(getPipe(solveRun([{ riseFt: -100 }], { lowestPsi: 30 }))).toMatchObject({
      flowingPsi: expect.closeTo(30 + 43.31 - 11.07, 2),
      staticPsi: expect.closeTo(73.31, 2),
    });
  });

  it('gives the supply required when none is given', () => {
    const result = solveRun([{ riseFt: 20 }], { requiredPsi: 20, devices: [createLoss()] });
    expect(result.requiredSupplyPsi).toBeCloseTo(20 + 8.662 + 11.07 + 6, 2);
    expect(result.connections[0]).toMatchObject({
      flowingPsi: null,
      staticPsi: null,
      marginPsi: null,
    });
  });

  it('requires enough supply to cross a high point', () => {
    const result = solveRun([{ riseFt: 100 }, { riseFt: -100 }], { requiredPsi: 20 });
    expect(result.requiredSupplyPsi).toBeCloseTo(43.31 + 11.07, 2);
  });

  it('has no required supply behind a valve that is set too low', () => {
    const devices = [createValve({ settingPsi: 35 })];
    expect(solveRun([{}], { requiredPsi: 20, devices }).requiredSupplyPsi).toBeNull();
  });

  it('leaves a margin of 8.90 psi on a gravity line', () => {
    const pipe = { materialId: 'pvc', sizeId: '1', lengthFt: 200, riseFt: -50 } as const;
    const result = solveRun([pipe], { sourceKind: 'open', requiredPsi: 8 });
    expect(result.connections[0]).toMatchObject({
      flowingPsi: expect.closeTo(16.9, 2),
      marginPsi: expect.closeTo(8.9, 2),
    });
    expect(result.status).toMatchObject({ level: 'pass', isPressureMet: true, uncheckedIds: [] });
  });
});

describe('a service and a PEX branch', () => {
  const solveHouseRun = (overrides: Partial<PipeInput>): SystemResult =>
    solveRun(
      [
        { pipeTypeId: 'copper-type-k', sizeId: '1', flowGpm: 12, lengthFt: 60 },
        { materialId: 'pex', flowGpm: 8, lengthFt: 45, riseFt: 22, ...overrides },
      ],
      { lowestPsi: 45, requiredPsi: 20, devices: [createLoss()] },
    );

  it.each([
    [{}, 20.31, true],
    [{ 'elbow-90': 2 }, 15.08, false],
  ])('with the fittings %j leaves %d psi', (fittingCounts, expectedPsi, isExpectedMet) => {
    const result = solveHouseRun({ fittingCounts });
    expect(getPipe(result, 'pipe-2').flowingPsi).toBeCloseTo(expectedPsi, 2);
    expect(result.status.isPressureMet).toBe(isExpectedMet);
  });

  it('is too fast if any pipe is', () => {
    expect(getCheck(solveHouseRun({ flowGpm: 10 }), 'velocity')?.findings).toMatchObject([
      { cause: 'high-velocity', pipeId: 'pipe-2' },
    ]);
  });
});

describe('the example house', () => {
  const rows = readCsvFixture<{
    demand_method: DemandMethod;
    pipe_id: string;
    wsfu: number | null;
    flow_gpm: number;
    velocity_fps: number;
    end_pressure_psi: number;
    required_pressure_psi: number | null;
  }>('example_house_results.csv');

  it('has 19 reference rows for each of the three methods', () => {
    expect(rows).toHaveLength(57);
  });

  describe.each(['ipc', 'upc', 'iapmo'] as const)('under %s', (method) => {
    const result = solveSystem(createExampleHouse(method));
    const methodRows = rows.filter((row) => row.demand_method === method);

    it.each(methodRows)('matches the row of $pipe_id', (row) => {
      const { demand, flowGpm, velocityFps, flowingPsi } = getPipe(result, row.pipe_id);
      const connection = result.connections.find(({ pipeId }) => pipeId === row.pipe_id);
      expect({
        fixtureUnits: demand?.fixtureUnits,
        flowGpm,
        velocityFps,
        flowingPsi,
        requiredPsi: connection?.requiredPsi ?? null,
      }).toEqual({
        fixtureUnits: row.wsfu,
        flowGpm: expect.closeTo(row.flow_gpm, 2.9),
        velocityFps: expect.closeTo(row.velocity_fps, 2),
        flowingPsi: expect.closeTo(row.end_pressure_psi, 2),
        requiredPsi: row.required_pressure_psi,
      });
    });
  });

  it("finds the master bath's cold side critical", () => {
    expect(findCriticalConnection(solveSystem(createExampleHouse()))).toMatchObject({
      outletId: 'Master bath',
      side: 'cold',
      marginPsi: expect.closeTo(7.78 - 20, 2),
    });
  });

  it('applies the hot limit only downstream of the heater', () => {
    const result = solveSystem(createExampleHouse());
    expect(getPipe(result, 'water-heater')).toMatchObject({
      isHot: false,
      tempF: 60,
      velocityLimitFps: 8,
    });
    expect(getPipe(result, 'master-bath-hot')).toMatchObject({
      isHot: true,
      tempF: 120,
      velocityLimitFps: 5,
    });
  });
});

describe('the factory', () => {
  it.each([
    ['AB', 108],
    ['BC', 104.5],
    ['CD', 77],
    ['DE', 77],
  ])('carries in %s %d gpm', (pipeId, expectedGpm) => {
    expect(getPipe(solveSystem(createFactory()), pipeId).flowGpm).toBe(expectedGpm);
  });

  it('leaves 18.22 psi at the end of DE', () => {
    expect(getPipe(solveSystem(createFactory()), 'DE').flowingPsi).toBeCloseTo(18.22, 2);
  });

  it('is within 4% of the published friction', () => {
    const { pathFrictionPsi } = getPipe(solveSystem(createFactory()), 'DE');
    expect(calculateRelativeError(pathFrictionPsi, 6.24)).toBeLessThan(0.04);
  });
});

describe('the result', () => {
  it.each([
    ['the example house', createExampleHouse()],
    ['unknown pressures', createSystem({ devices: [createPump(), createTank(), createValve()] })],
    [
      'no delivery',
      createSystem({
        source: { kind: 'open', lowestPsi: null, highestPsi: null },
        method: 'dw',
        flowGoal: 'open-outlet',
      }),
    ],
  ])('of %s survives JSON and its schema', (_title, input) => {
    const result = solveSystem(input);
    expect(v.parse(systemResultSchema, JSON.parse(JSON.stringify(result)))).toEqual(result);
  });

  it('refers to its input and leaves it unchanged', () => {
    const input = createExampleHouse();
    expect(solveSystem(input).input).toBe(input);
    expect(input).toEqual(createExampleHouse());
  });

  it('lists devices in input order', () => {
    const devices = [createValve({ position: 'end' }), createLoss()];
    expect(solveRun([{}], { devices }).devices.map(({ id }) => id)).toEqual(['valve', 'loss']);
  });

  it('ignores a reference outlet', () => {
    const outlets = [createOutlet({ isReference: true, requiredPsi: 90, continuousFlowGpm: 50 })];
    const result = solveRun([{}], { lowestPsi: 50, outlets });
    expect(result.connections).toMatchObject([{ outletId: null, requiredPsi: null }]);
    expect(listCauses(result)).not.toContain('flow-below-downstream');
  });

  it('covers a chain of 500 pipes', () => {
    const pipes = Array.from({ length: 500 }, () => ({ lengthFt: 1 }));
    const result = solveRun(pipes, { lowestPsi: 20, requiredPsi: 20, devices: [createPump()] });
    expect(getDevice(result, 'pump').boostPsi).toBeCloseTo(5 * 11.0706, 2);
  });
});
