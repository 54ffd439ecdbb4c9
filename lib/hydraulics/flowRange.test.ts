import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, typicalInput } from '../../test/support/arbitraries';
import { createHouseInput, createResult } from '../../test/support/builders';
import { calculateLossCurve, findMaxFlow } from './flowRange';
import { meetsAllLimits } from './runSizing';
import { calculateSupplyRun } from './supplyRun';
import type { CalculationInput } from './types';

function isFeasibleFlow(input: CalculationInput, flowGpm: number): boolean {
  const flowScale = flowGpm / input.segments[0].flowGpm;
  const segments = input.segments.map((segment) => ({
    ...segment,
    flowGpm: segment.flowGpm * flowScale,
  }));
  return meetsAllLimits(calculateSupplyRun({ ...input, segments }));
}

it('is limited by the fastest pipe without a supply pressure', () => {
  const result = calculateSupplyRun({ ...createHouseInput(), supplyPressurePsi: null });
  expect(findMaxFlow(result)).toEqual({
    limit: 'velocity',
    segmentIndex: 1,
    flowGpm: expect.closeTo((((8 * 0.671 ** 2) / 0.4085) * 12) / 8, 6),
  });
});

it('uses the erosion limit in hot copper', () => {
  const { flowGpm } = findMaxFlow(createResult({}, { tempF: 130 }));
  expect(flowGpm).toBeCloseTo((5 * 0.785 ** 2) / 0.4085, 6);
});

it('inverts Hazen-Williams when pressure is the limit', () => {
  const result = createResult({}, { supplyPressurePsi: 25, requiredPressurePsi: 20 });
  expect(findMaxFlow(result)).toEqual({
    limit: 'pressure',
    flowGpm: expect.closeTo(10 * (5 / 11.07) ** (1 / 1.852), 2),
  });
});

it('is zero where the rise alone uses the pressure', () => {
  const result = createResult({ elevationRiseFt: 100 }, { supplyPressurePsi: 40 });
  expect(findMaxFlow(result)).toEqual({ limit: 'pressure', flowGpm: 0 });
});

// In a 1 in bore at 60 °F, Re 2000 is 0.7146 gpm. Over 10,000 ft the loss jumps there from 2.2 to
// 3.5 psi.
describe('across Re 2000', () => {
  const createLongRun = (supplyPressurePsi: number) =>
    createResult({ diameterIn: 1, lengthFt: 10_000 }, { method: 'dw', supplyPressurePsi });

  it('stops at the jump when the allowance falls inside it', () => {
    expect(findMaxFlow(createLongRun(3)).flowGpm).toBeCloseTo(0.7146, 4);
  });

  it.each([2, 2.3, 3, 3.5, 3.6])('finds the boundary with %d psi', (supplyPressurePsi) => {
    const result = createLongRun(supplyPressurePsi);
    const { flowGpm } = findMaxFlow(result);
    expect(isFeasibleFlow(result, flowGpm)).toBe(true);
    expect(isFeasibleFlow(result, flowGpm * 1.0001)).toBe(false);
  });
});

it('finds a feasible flow with an infeasible one just above it', () => {
  fc.assert(
    fc.property(typicalInput, (input) => {
      const { flowGpm } = findMaxFlow(calculateSupplyRun(input));
      if (flowGpm > 0) expect(isFeasibleFlow(input, flowGpm)).toBe(true);
      expect(isFeasibleFlow(input, Math.max(flowGpm * 1.001, 1e-6))).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

it('draws the loss curve from zero to the loss at the last flow', () => {
  const curve = calculateLossCurve(createResult(), 20);
  expect(curve[0].pressureLossPsi).toBeCloseTo(0, 6);
  expect(curve.at(-1)).toEqual({
    flowGpm: 20,
    pressureLossPsi: expect.closeTo(11.0706 * 2 ** 1.852, 2),
  });
});
