import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, typicalInput } from '../../test/support/arbitraries';
import {
  createLoss,
  createPump,
  createTank,
  createValve,
  getCheck,
  solveRun,
  solveSystem,
} from '../../test/support/systemBuilders';
import { calculateLossCurve, findMaxFlow } from './flowRange';
import type { SystemResult } from './result';

/** Solves again with the sizes held and every flow typed, in proportion to `flowGpm`. */
function isFeasibleFlow(result: SystemResult, flowGpm: number): boolean {
  const pipes = result.input.pipes.map((pipe, index) => {
    const { sizeId, diameterIn, flowGpm: pipeFlowGpm } = result.pipes[index];
    return {
      ...pipe,
      sizeId,
      diameterIn,
      flowGpm: (pipeFlowGpm * flowGpm) / result.pipes[0].flowGpm,
    };
  });
  const scaled = solveSystem({ ...result.input, pipes });
  return (
    getCheck(scaled, 'velocity')?.level === 'pass' &&
    getCheck(scaled, 'outlet-pressure')?.level !== 'fail' &&
    getCheck(scaled, 'junction-pressure')?.level !== 'fail'
  );
}

it('is limited by the fastest pipe without a supply pressure', () => {
  const result = solveRun([
    { sizeId: '1', flowGpm: 12 },
    { materialId: 'pex', flowGpm: 8 },
  ]);
  expect(findMaxFlow(result)).toEqual({
    limit: 'velocity',
    pipeId: 'pipe-2',
    flowGpm: expect.closeTo((((8 * 0.671 ** 2) / 0.4085) * 12) / 8, 6),
  });
});

it('uses the erosion limit in hot copper', () => {
  expect(findMaxFlow(solveRun([{}], { tempF: 130 }))?.flowGpm).toBeCloseTo(
    (5 * 0.785 ** 2) / 0.4085,
    6,
  );
});

it('inverts Hazen-Williams when pressure is the limit', () => {
  expect(findMaxFlow(solveRun([{}], { lowestPsi: 25, requiredPsi: 20 }))).toEqual({
    limit: 'pressure',
    pipeId: 'pipe',
    flowGpm: expect.closeTo(10 * (5 / 11.07) ** (1 / 1.852), 2),
  });
});

it('lets a device loss follow the flow', () => {
  const result = solveRun([{ diameterIn: 40 }], {
    lowestPsi: 44,
    requiredPsi: 20,
    devices: [createLoss()],
  });
  expect(findMaxFlow(result)?.flowGpm).toBeCloseTo(20, 3);
});

it('starts from the pressure after a valve', () => {
  const result = solveRun([{}], { lowestPsi: 130, requiredPsi: 65, devices: [createValve()] });
  expect(findMaxFlow(result)?.flowGpm).toBeCloseTo(10 * (5 / 11.07) ** (1 / 1.852), 2);
});

it("stops at a meter's maximum", () => {
  const result = solveRun([{ sizeId: '2' }], {
    devices: [createLoss({ lossPsi: null, meterSizeIn: 0.75 })],
  });
  expect(findMaxFlow(result)).toMatchObject({ limit: 'equipment', flowGpm: expect.closeTo(30, 6) });
});

it('is zero where the rise alone uses the pressure', () => {
  expect(findMaxFlow(solveRun([{ riseFt: 100 }], { lowestPsi: 40 }))).toMatchObject({
    limit: 'pressure',
    flowGpm: 0,
  });
});

it("is null where a tank's pump has its own flow", () => {
  const devices = [createPump(), createTank({ position: 'end', pumpFlowGpm: 7 })];
  expect(findMaxFlow(solveRun([{}], { sourceKind: 'open', devices }))).toBeNull();
});

// In a 1 in diameter at 60 °F, Re 2000 is 0.7146 gpm. Over 10,000 ft the loss jumps there from 2.2
// to 3.5 psi.
describe('across Re 2000', () => {
  const solveLongRun = (lowestPsi: number): SystemResult =>
    solveRun([{ diameterIn: 1, lengthFt: 10_000 }], { method: 'dw', lowestPsi });

  it('stops at the jump when the allowance falls inside it', () => {
    expect(findMaxFlow(solveLongRun(3))?.flowGpm).toBeCloseTo(0.7146, 4);
  });

  it.each([2, 2.3, 3, 3.5, 3.6])('finds the boundary with %d psi', (lowestPsi) => {
    const result = solveLongRun(lowestPsi);
    const flowGpm = findMaxFlow(result)?.flowGpm ?? NaN;
    expect(isFeasibleFlow(result, flowGpm)).toBe(true);
    expect(isFeasibleFlow(result, flowGpm * 1.0001)).toBe(false);
  });
});

it('finds a feasible flow with an infeasible one just above it', () => {
  let feasibleCount = 0;
  fc.assert(
    fc.property(typicalInput, (input) => {
      const result = solveSystem(input);
      const flowGpm = findMaxFlow(result)?.flowGpm ?? NaN;
      expect(isFeasibleFlow(result, Math.max(flowGpm * 1.001, 1e-6))).toBe(false);
      if (flowGpm === 0) return;
      expect(isFeasibleFlow(result, flowGpm)).toBe(true);
      feasibleCount += 1;
    }),
    PROPERTY_OPTIONS,
  );
  expect(feasibleCount).toBeGreaterThan(30);
});

it('draws the loss curve from zero to the loss at the last flow', () => {
  const curve = calculateLossCurve(solveRun(), 20);
  expect([curve[0], curve.at(-1)]).toEqual([
    { flowGpm: 0, pressureLossPsi: 0 },
    { flowGpm: 20, pressureLossPsi: expect.closeTo(11.0706 * 2 ** 1.852, 2) },
  ]);
});

it('limits the flow of a well to that at which its sized pump reaches cut-out', () => {
  const well = solveRun(
    [{ materialId: 'pvc', sizeId: '1', flowGpm: 10, lengthFt: 460, riseFt: 460 }],
    {
      sourceKind: 'open',
      requiredPsi: 20,
      devices: [createPump(), createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 })],
    },
  );

  expect(findMaxFlow(well)).toMatchObject({ limit: 'equipment', flowGpm: expect.closeTo(10, 2) });
});
