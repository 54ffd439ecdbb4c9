import loadHighs from 'highs';

import type { SystemResult } from '../../lib/hydraulics/result';
import { buildProblem } from '../../lib/hydraulics/sizing/buildProblem';
import { listPermittedSizes } from '../../lib/hydraulics/sizing/permittedSizes';
import type { ProblemPipe, SizingProblem, Stage } from '../../lib/hydraulics/sizing/problem';
import { listPipeNodes } from '../../lib/hydraulics/sizing/systemTree';

export type Highs = Awaited<ReturnType<typeof loadHighs>>;

export { loadHighs };

function formatTerm(coefficient: number, variable: string): string {
  return `${coefficient < 0 ? '-' : '+'} ${Math.abs(coefficient)} ${variable}`;
}

/** 1 when the pipe's trade size is at least `minSizeIn`, times `sign`. */
function listSizeTerms(pipe: ProblemPipe, index: number, minSizeIn: number, sign: number) {
  return pipe.candidates.flatMap(({ tradeSizeIn }, candidateIndex) =>
    tradeSizeIn >= minSizeIn ? [formatTerm(sign, `x${index}_${candidateIndex}`)] : [],
  );
}

/**
 * The problem as a mixed-integer program in CPLEX LP format: one binary for each candidate and one
 * pressure for each junction and device. The size order has one row for each trade size, which
 * gives a tighter relaxation than one row for each pipe. A tank's bypass is not modeled.
 */
export function buildMilp({ supplyPsi, pipes }: SizingProblem): string {
  const objective: string[] = [];
  const rows = [`p0 = ${supplyPsi}`];
  const binaries: string[] = [];
  const pressures = ['p0'];
  const endPressures: string[] = [];

  function addPressure(): string {
    pressures.push(`p${pressures.length}`);
    return pressures[pressures.length - 1];
  }

  function addLowerBound(pressure: string, minPsi: number): void {
    if (Number.isFinite(minPsi)) rows.push(`${pressure} >= ${minPsi}`);
  }

  function addStage(inlet: string, stage: Stage): string {
    const outlet = addPressure();
    rows.push(`${outlet} - ${inlet} <= ${stage.gainPsi}`);
    if (Number.isFinite(stage.maxOutletPsi)) rows.push(`${outlet} <= ${stage.maxOutletPsi}`);
    addLowerBound(inlet, stage.minInletPsi);
    addLowerBound(outlet, stage.minOutletPsi);
    return outlet;
  }

  pipes.forEach((pipe, index) => {
    const { candidates, parentIndex } = pipe;
    const variables = candidates.map((_, candidateIndex) => `x${index}_${candidateIndex}`);
    binaries.push(...variables);
    objective.push(...candidates.map(({ material }, i) => formatTerm(material, variables[i])));
    rows.push(`${variables.join(' + ')} = 1`);

    const inlet = pipe.inletStages.reduce(
      addStage,
      parentIndex === null ? 'p0' : endPressures[parentIndex],
    );
    const end = addPressure();
    const dropTerms = candidates.map(({ dropPsi }, i) => formatTerm(dropPsi, variables[i]));
    rows.push(`${end} - ${inlet} ${dropTerms.join(' ')} <= 0`);
    endPressures.push(pipe.endStages.reduce(addStage, end));
    addLowerBound(endPressures[index], pipe.minEndPsi);

    if (parentIndex === null || pipes[parentIndex].isFixed) return;
    for (const { tradeSizeIn } of candidates) {
      const terms = [
        ...listSizeTerms(pipe, index, tradeSizeIn, 1),
        ...listSizeTerms(pipes[parentIndex], parentIndex, tradeSizeIn, -1),
      ];
      rows.push(`${terms.join(' ')} <= 0`);
    }
  });

  return [
    'Minimize',
    ...objective,
    'Subject To',
    ...rows.map((row, index) => `r${index}: ${row}`),
    'Bounds',
    ...pressures.map((pressure) => `${pressure} free`),
    'Binary',
    ...binaries,
    'End',
  ].join('\n');
}

/** The problem that `proposeSizes` optimizes first, before any valve or rating changes it. */
export function buildSizingMilp(result: SystemResult): string {
  return buildMilp(buildProblem(result, listPermittedSizes(listPipeNodes(result))));
}

/**
 * The least material of `buildMilp`'s program in ft·in, or null when it is infeasible. HiGHS stops
 * once it has proved that its solution is within `relativeGap` of the optimum.
 */
export function solveMilp(highs: Highs, program: string, relativeGap = 1e-4): number | null {
  const solution = highs.solve(program, { mip_rel_gap: relativeGap, output_flag: false });
  if (solution.Status === 'Infeasible') return null;
  if (solution.Status !== 'Optimal') throw new Error(`HiGHS ended with status ${solution.Status}`);
  return solution.ObjectiveValue;
}
