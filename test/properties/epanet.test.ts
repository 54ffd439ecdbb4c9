import type { Workspace } from 'epanet-js';
import * as fc from 'fast-check';

import type { CurvePoint, SystemInput } from '../../lib/hydraulics/input';
import type { SystemResult } from '../../lib/hydraulics/result';
import { generateDecimal, generateSystem, pumpCurve, typicalInput } from '../support/arbitraries';
import { checkSystems } from '../support/checkSystems';
import { createEpanetModel, loadEpanetWorkspace, solveEpanetPumpFlowGpm } from '../support/epanet';
import { createPump, createRun, createTank, getDevice, solveRun } from '../support/systemBuilders';
import { calculateRelativeError } from '../support/tolerance';

const PSI_PER_FOOT = 0.4331;
const SUPPLY_PSI = 60;

let workspace: Workspace;
beforeAll(async () => {
  workspace = await loadEpanetWorkspace();
});

function createEpanetSystem(input: SystemInput): SystemInput {
  return {
    ...input,
    method: 'hw',
    source: { kind: 'main', lowestPsi: SUPPLY_PSI, highestPsi: null },
    pipes: input.pipes.map((pipe) => ({ ...pipe, repeatCount: 1 })),
  };
}

/** EPANET is given only the outlets' flows, so it also checks how they add up. */
function checkJunctions(result: SystemResult): string[] {
  const { pipes, outlets } = result.input;
  const demandsGpm = pipes.map(
    ({ id }) => outlets.find(({ pipeId }) => pipeId === id)?.continuousFlowGpm ?? 0,
  );
  const model = createEpanetModel(workspace, result, demandsGpm);
  const expectedPipes = model.solvePipes();
  model.close();
  return expectedPipes.map(({ velocityFps, pathHeadLossFt, pressureChangeFt }, index) => {
    const pipe = result.pipes[index];
    const errorPsi = (pipe.flowingPsi ?? NaN) - SUPPLY_PSI - pressureChangeFt * PSI_PER_FOOT;
    expect(Math.abs(errorPsi)).toBeLessThan(0.02 * pathHeadLossFt * PSI_PER_FOOT);
    expect(calculateRelativeError(pipe.velocityFps, velocityFps)).toBeLessThan(0.001);
    return index === 0 ? 'system' : 'junction';
  });
}

it('builds a model that gives the recorded EPANET loss on every solve', () => {
  const model = createEpanetModel(workspace, solveRun([{ diameterIn: 0.75 }]));
  expect(model.solvePipes()[0].pathHeadLossFt).toBeCloseTo(32.03, 2);
  expect(model.solvePipes()[0].pathHeadLossFt).toBeCloseTo(32.03, 2);
  model.close();
});

it('agrees with EPANET within 2% of the friction on 100 runs', () => {
  expect(checkSystems(typicalInput.map(createEpanetSystem), checkJunctions, 100).system).toBe(100);
});

it('agrees with EPANET within 2% of the friction at every junction of a tree', () => {
  const trees = generateSystem({ maxPipeCount: 30, maxDeviceCount: 0 }).map(createEpanetSystem);
  const counts = checkSystems(trees, checkJunctions, 40);
  expect(counts.system).toBe(40);
  expect(counts.junction).toBeGreaterThan(400);
});

describe('the operating flow of a pump curve', () => {
  const pumpCase = fc.record({
    curve: pumpCurve,
    pipes: fc.array(
      fc.record({
        materialId: fc.constantFrom('pvc' as const, 'copper' as const, 'galvanized-steel' as const),
        sizeId: fc.constantFrom('3/4', '1', '1-1/4', '2'),
        flowGpm: fc.constant(null),
        lengthFt: generateDecimal(50, 400),
        riseFt: generateDecimal(0, 40),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  });

  function checkOperatingPoints(result: SystemResult): string[] {
    const { curve } = result.input.devices[0] as { curve: CurvePoint[] };
    const targetsPsi: Record<string, number> = { outlet: 20, 'cut-in': 30, 'cut-out': 50 };
    return getDevice(result, 'pump').operatingPoints.map(({ condition, flowGpm }) => {
      const endHeadFt = targetsPsi[condition] / PSI_PER_FOOT;
      const expectedGpm = solveEpanetPumpFlowGpm(workspace, result, curve, endHeadFt);
      expect(calculateRelativeError(flowGpm, expectedGpm)).toBeLessThan(0.01);
      return condition;
    });
  }

  it('is within 1% of EPANET at an outlet', () => {
    const systems = pumpCase.map(({ curve, pipes }) =>
      createRun(pipes, { sourceKind: 'open', requiredPsi: 20, devices: [createPump({ curve })] }),
    );
    expect(checkSystems(systems, checkOperatingPoints, 75).outlet).toBeGreaterThan(50);
  });

  it('is within 1% of EPANET at the cut-in and cut-out of a tank', () => {
    const systems = pumpCase.map(({ curve, pipes }) => {
      const run = createRun(pipes, { sourceKind: 'open' });
      const pipeId = run.pipes[run.pipes.length - 1].id;
      const tank = createTank({ pipeId, position: 'end', cutInPsi: 30, cutOutPsi: 50 });
      return { ...run, devices: [createPump({ curve }), tank] };
    });
    const counts = checkSystems(systems, checkOperatingPoints, 75);
    expect(Math.min(counts['cut-in'], counts['cut-out'])).toBeGreaterThan(35);
  });
});
