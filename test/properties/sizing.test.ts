import { findPipeSize } from '../../lib/catalog/pipeSizes';
import type { SystemInput } from '../../lib/hydraulics/input';
import type { SystemResult } from '../../lib/hydraulics/result';
import { applyRemedy } from '../../lib/hydraulics/sizing/applyRemedy';
import type { SizingProposal } from '../../lib/hydraulics/sizing/outcome';
import { proposeSizes } from '../../lib/hydraulics/sizing/proposeSizes';
import { generateSystem } from '../support/arbitraries';
import { checkResults, checkSystems, sampleResults } from '../support/checkSystems';
import {
  getTradeSizeIn,
  isAcceptable,
  isFixed,
  searchExhaustively,
  sumMaterial,
} from '../support/exhaustiveSizing';
import { listExpectedLevels } from '../support/expectedChecks';
import { buildSizingMilp, loadHighs, solveMilp } from '../support/highs';
import { generateBuilding } from '../support/seededBuilding';
import { createValve, solveSystem } from '../support/systemBuilders';

const results = sampleResults(generateSystem({ maxPipeCount: 6, maxDeviceCount: 3 }));
const outcomes = new Map(results.map((result) => [result, proposeSizes(result)]));

/** The edits that the screens make, implemented independently of the sizing code. */
function applyProposalEdits(input: SystemInput, { sizeIds, valves }: SizingProposal): SystemInput {
  const pipes = input.pipes.map((pipe) => {
    const size = findPipeSize(pipe.pipeTypeId, sizeIds[pipe.id] ?? null);
    return size ? { ...pipe, sizeId: size.id, diameterIn: size.diameterIn } : pipe;
  });
  const devices = [...input.devices];
  for (const { deviceId, pipeId, position, beforeDeviceId } of valves) {
    const index = beforeDeviceId ? devices.findIndex(({ id }) => id === beforeDeviceId) : Infinity;
    devices.splice(index, 0, createValve({ id: deviceId, pipeId, position }));
  }
  return { ...input, pipes, devices };
}

describe('a proposal', () => {
  const cases = [...outcomes].flatMap(([current, proposal]) =>
    proposal.kind === 'proposed' ? [{ proposal, current }] : [],
  );

  function checkProposals(check: (proposal: SizingProposal, current: SystemResult) => void): void {
    for (const { proposal, current } of cases) check(proposal, current);
    const valveCaseCount = cases.filter(({ proposal }) => proposal.valves.length > 0).length;
    expect(Math.min(valveCaseCount, cases.length - valveCaseCount)).toBeGreaterThan(30);
  }

  it('gives its own result when it is applied', () => {
    checkProposals((proposal, { input }) => {
      expect(solveSystem(applyProposalEdits(input, proposal))).toEqual(proposal.result);
    });
  });

  it('passes the independent walk', () => {
    checkProposals(({ result }) => {
      expect(isAcceptable(result)).toBe(true);
      expect(listExpectedLevels(result).filter(([, level]) => level === 'fail')).toEqual([]);
    });
  });

  it('keeps locked sizes and typed diameters', () => {
    checkProposals(({ result }, { input }) => {
      expect(result.input.pipes.filter(isFixed)).toEqual(input.pipes.filter(isFixed));
    });
  });

  it('has no pipe larger than the unlocked pipe that feeds it', () => {
    checkProposals(({ result: { input, pipes } }) => {
      const sizesIn = input.pipes.map((pipe, index) => getTradeSizeIn(pipe, pipes[index].sizeId));
      input.pipes.forEach(({ parentId }, index) => {
        const feedIndex = input.pipes.findIndex((pipe) => pipe.id === parentId && !isFixed(pipe));
        expect(sizesIn[index]).toBeLessThanOrEqual(sizesIn[feedIndex] ?? Infinity);
      });
    });
  });

  it('lists exactly the pipes whose size changes', () => {
    checkProposals(({ changes, result }, current) => {
      const changed = result.pipes.filter(({ sizeId }, i) => sizeId !== current.pipes[i].sizeId);
      expect(changes.map(({ pipeId }) => pipeId)).toEqual(changed.map(({ id }) => id));
    });
  });
});

it('offers only remedies after which sizing succeeds or stops at another cause', () => {
  const counts = checkResults(results, (result) => {
    const outcome = outcomes.get(result);
    if (outcome?.kind !== 'impossible') return [];
    return outcome.remedies.map((remedy) => {
      const next = proposeSizes(solveSystem(applyRemedy(result.input, remedy)));
      expect(next.kind !== 'impossible').toBe(remedy.isSufficient);
      if (next.kind === 'impossible') expect(next.cause).not.toEqual(outcome.cause);
      return remedy.isSufficient ? 'sufficient' : 'partial';
    });
  });
  expect(counts.sufficient).toBeGreaterThan(50);
  expect(counts.partial).toBeGreaterThan(10);
});

describe('against exhaustive search', () => {
  /** Infinity where sizes alone do not pass. */
  function getSizedMaterial(result: SystemResult): number {
    const outcome = proposeSizes(result);
    if (outcome.kind === 'unchanged') return sumMaterial(result);
    return outcome.kind === 'proposed' ? sumMaterial(outcome.result) : Infinity;
  }

  it('finds the least material on small trees with known pressures', () => {
    const systems = generateSystem({ maxPipeCount: 4, maxDeviceCount: 2 }).map((input) => ({
      ...input,
      source: { kind: 'main' as const, lowestPsi: 50, highestPsi: 55 },
      devices: input.devices.filter(({ kind }) => kind !== 'pump' && kind !== 'tank'),
      outlets: input.outlets.map((outlet) => ({
        ...outlet,
        requiredPsi: outlet.requiredPsi ?? 20,
      })),
    }));
    const checkMaterial = (result: SystemResult): string[] => {
      const outcome = proposeSizes(result);
      if (outcome.kind === 'proposed' && outcome.valves.length > 0) return [];
      const currentMaterial = isAcceptable(result) ? sumMaterial(result) : Infinity;
      const expected = Math.min(currentMaterial, searchExhaustively(result, true));
      expect(getSizedMaterial(result)).toBeCloseTo(expected, 6);
      return [outcome.kind];
    };
    const counts = checkSystems(systems, checkMaterial, 60);
    expect(counts.proposed).toBeGreaterThan(15);
    expect(counts.impossible).toBeGreaterThan(5);
  });

  it('reports no solution only where no larger sizes pass, with any devices', () => {
    const checkFailure = (result: SystemResult): string => {
      const { kind } = proposeSizes(result);
      if (kind === 'impossible') expect(searchExhaustively(result, false)).toBe(Infinity);
      return kind;
    };
    const systems = generateSystem({ maxPipeCount: 2, maxDeviceCount: 3 });
    expect(checkSystems(systems, checkFailure).impossible).toBeGreaterThan(50);
  });
});

// HiGHS stops within 0.2% of the optimum, which leaves 0.3% for the proposal.
it('is within 0.5% of HiGHS on 100 pipes', async () => {
  const result = solveSystem(generateBuilding(2, 100));
  const expected = solveMilp(await loadHighs(), buildSizingMilp(result), 0.002) ?? NaN;
  const proposal = proposeSizes(result) as SizingProposal;
  expect(Math.abs(sumMaterial(proposal.result) / expected - 1)).toBeLessThan(0.003);
});
