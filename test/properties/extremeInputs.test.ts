import * as fc from 'fast-check';
import * as v from 'valibot';

import { FLOW_GOALS, type SystemInput } from '../../lib/hydraulics/input';
import { calculatePlanCheck } from '../../lib/hydraulics/planCheck/planCheck';
import { systemResultSchema, type SystemResult } from '../../lib/hydraulics/result';
import { proposeSizes } from '../../lib/hydraulics/sizing/proposeSizes';
import { generateSystem } from '../support/arbitraries';
import { checkResults, sampleResults } from '../support/checkSystems';
import { isAcceptable } from '../support/exhaustiveSizing';

/** Values at the ends of the fields' ranges, each replacing that of one pipe. */
const extremePipe = fc.record(
  {
    flowGpm: fc.constantFrom(null, 1e-6, 10_000),
    lengthFt: fc.constantFrom(1, 100_000),
    riseFt: fc.constantFrom(-2000, 0, 2000),
    extraLengthFt: fc.constantFrom(0, 100_000),
    cValue: fc.constantFrom(40, 160),
    roughnessMm: fc.constantFrom(0, 3),
    ratingPsi: fc.constantFrom(1, 2000),
  },
  { requiredKeys: [] },
);

/** Any source and flow goal, with or without outlet flows, so that some flows are solved. */
const extremeSystem: fc.Arbitrary<SystemInput> = fc
  .record({
    input: fc.oneof(
      generateSystem({ maxPipeCount: 3, maxDeviceCount: 3, isSeries: true }),
      generateSystem({ maxPipeCount: 4, maxDeviceCount: 3 }),
    ),
    overrides: fc.array(extremePipe, { maxLength: 2 }),
    flowGoal: fc.constantFrom('design', 'design', ...FLOW_GOALS),
    tempF: fc.constantFrom(33, 60, 60, 200),
    isLoop: fc.constantFrom(false, false, false, true),
    hasOutletFlows: fc.constantFrom(true, true, false),
  })
  .map(({ input, overrides, isLoop, hasOutletFlows, ...settings }) => ({
    ...input,
    ...settings,
    source: isLoop ? { ...input.source, kind: 'loop' } : input.source,
    pipes: input.pipes.map((pipe, index) => ({ ...pipe, ...overrides[index] })),
    outlets: input.outlets.map((outlet) =>
      hasOutletFlows ? outlet : { ...outlet, continuousFlowGpm: 0 },
    ),
  }));

const results = sampleResults(extremeSystem, 1000);

// A comparison with NaN is false, so a NaN would pass its check.
it('gives only finite figures', () => {
  const checkSchema = (result: SystemResult): string => {
    expect(v.safeParse(systemResultSchema, result).issues).toBeUndefined();
    return result.pipes[0].flowSource;
  };
  const counts = checkResults(results, checkSchema);
  expect(Math.min(counts.typed, counts.demand, counts.solved)).toBeGreaterThan(50);
});

it('fails where nothing flows', () => {
  const checkFlow = ({ pipes, status }: SystemResult): string[] => {
    if (pipes.every(({ flowGpm }) => flowGpm > 0)) return [];
    expect(status.level).toBe('fail');
    return ['zeroFlow'];
  };
  expect(checkResults(results, checkFlow).zeroFlow).toBeGreaterThan(10);
});

it('gives a passing proposal, no change to a passing system, or a cause', () => {
  const checkOutcome = (result: SystemResult): string => {
    const outcome = proposeSizes(result);
    if (outcome.kind === 'proposed') expect(isAcceptable(outcome.result)).toBe(true);
    else expect(isAcceptable(result)).toBe(outcome.kind === 'unchanged');
    return outcome.kind;
  };
  const counts = checkResults(results.slice(0, 150), checkOutcome);
  expect(Math.min(counts.proposed, counts.unchanged, counts.impossible)).toBeGreaterThan(10);
});

it('has available pressure equal to the margin plus the friction', () => {
  const checkBalance = (result: SystemResult): string[] => {
    const planCheck = calculatePlanCheck(result);
    if (!planCheck || planCheck.startDeviceId !== null) return [];
    const { pipeId, marginPsi } = planCheck.connection;
    const frictionPsi = result.pipes.find(({ id }) => id === pipeId)?.pathFrictionPsi ?? NaN;
    const errorPsi = planCheck.availablePsi - (marginPsi ?? NaN) - frictionPsi;
    expect(Math.abs(errorPsi)).toBeLessThan(1e-9 * (1 + frictionPsi));
    return ['balanced'];
  };
  expect(checkResults(results, checkBalance).balanced).toBeGreaterThan(50);
});
