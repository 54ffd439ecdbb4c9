import type { FindingCause } from '../../lib/hydraulics/findings';
import type { SystemResult } from '../../lib/hydraulics/result';
import { generateSystem } from '../support/arbitraries';
import { checkResults, sampleResults } from '../support/checkSystems';
import { hasEquipmentFailure, listExpectedLevels } from '../support/expectedChecks';
import { walkPressures } from '../support/pressureWalk';
import { getCheck } from '../support/systemBuilders';

const RUN_COUNT = 600;

/** Failures at which the rules give the pump no head, so that the walk has nothing to compare. */
const NO_HEAD_CAUSES: FindingCause[] = [
  'pump-above-curve',
  'pump-below-curve',
  'pump-cannot-reach',
];

function hasPumpHead({ status, pipes }: SystemResult): boolean {
  const isFlowing = pipes.every(({ flowGpm }) => flowGpm > 0);
  return isFlowing && !status.causes.some((cause) => NO_HEAD_CAUSES.includes(cause));
}

function checkPressures(result: SystemResult): string[] {
  if (!hasPumpHead(result)) return [];
  const { ends } = walkPressures(result);
  return result.pipes.flatMap((pipe) =>
    (['flowingPsi', 'staticPsi'] as const).filter((name) => {
      const expectedPsi = ends.get(pipe.id)?.[name] ?? NaN;
      if (Number.isNaN(expectedPsi)) return false;
      expect(pipe[name]).toBeCloseTo(expectedPsi, 4);
      return true;
    }),
  );
}

function checkLevels(result: SystemResult): string[] {
  if (!hasPumpHead(result)) return [];
  const { kind, lowestPsi } = result.input.source;
  const isSupplyMissing = kind === 'main' && lowestPsi === null;
  return listExpectedLevels(result).map(([id, expectedLevel]) => {
    const level = getCheck(result, id)?.level ?? 'pass';
    if (expectedLevel === 'unknown') {
      expect([id, level]).not.toEqual([id, 'pass']);
    } else if (!(isSupplyMissing && expectedLevel === 'pass' && level === 'not-checked')) {
      expect([id, level]).toEqual([id, expectedLevel]);
    }
    return `${id} ${expectedLevel}`;
  });
}

function checkStatus(result: SystemResult): string {
  const levels = listExpectedLevels(result).map(([, level]) => level);
  if (levels.includes('fail') || hasEquipmentFailure(result)) {
    expect(result.status.level).toBe('fail');
  }
  if (levels.includes('warn')) expect(result.status.level).not.toBe('pass');
  return result.status.level;
}

describe.each([
  ['runs', generateSystem({ maxPipeCount: 4, maxDeviceCount: 4, isSeries: true })],
  ['trees', generateSystem({ maxPipeCount: 8, maxDeviceCount: 4 })],
])('%s with any mix of devices', (_title, arbitrary) => {
  const results = sampleResults(arbitrary, RUN_COUNT);

  it('have the pressures of an independent walk', () => {
    const counts = checkResults(results, checkPressures);
    expect(Math.min(counts.flowingPsi, counts.staticPsi)).toBeGreaterThan(600);
  });

  it('have the check levels of an independent walk', () => {
    const counts = checkResults(results, checkLevels);
    for (const id of ['outlet-pressure', 'junction-pressure', 'static-pressure', 'pipe-rating']) {
      expect(Math.min(counts[`${id} pass`], counts[`${id} fail`])).toBeGreaterThan(25);
    }
  });

  it('never pass where the walk fails or warns', () => {
    const counts = checkResults(results, checkStatus);
    expect(Math.min(counts.pass, counts.fail)).toBeGreaterThan(25);
  });
});
