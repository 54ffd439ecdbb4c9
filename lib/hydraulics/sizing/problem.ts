/**
 * Sizing as a numeric problem: select one candidate for each pipe of a tree, so that every pressure
 * bound holds with the least material. Flows are constants.
 */

export interface Candidate {
  /** Null for a typed diameter. */
  sizeId: string | null;
  /** The inch trade size. 0 for a typed diameter, which has none. */
  tradeSizeIn: number;
  /** Length × diameter × repeats, in ft·in. */
  material: number;
  /** Friction plus elevation. */
  dropPsi: number;
}

/** A device as a function: outlet = max(min(inlet + gain, maxOutlet), inlet + bypassGain). */
export interface Stage {
  gainPsi: number;
  maxOutletPsi: number;
  /** −Infinity, except for a tank, which passes an unboosted inlet pressure above its cut-in. */
  bypassGainPsi: number;
  minInletPsi: number;
  minOutletPsi: number;
}

export interface ProblemPipe {
  /** Less than the pipe's own index. Null for a pipe that leaves the source. */
  parentIndex: number | null;
  /** In ascending order of `tradeSizeIn`. */
  candidates: Candidate[];
  /** A locked size or a typed diameter, which does not limit the sizes that it feeds. */
  isFixed: boolean;
  inletStages: Stage[];
  endStages: Stage[];
  /** Lower bound after `endStages`. −Infinity when the pressure is not checked. */
  minEndPsi: number;
}

export interface SizingProblem {
  supplyPsi: number;
  pipes: ProblemPipe[];
}

export function calculateOutletPsi(stages: readonly Stage[], inletPsi: number): number {
  return stages.reduce(
    (psi, { gainPsi, maxOutletPsi, bypassGainPsi }) =>
      Math.max(Math.min(psi + gainPsi, maxOutletPsi), psi + bypassGainPsi),
    inletPsi,
  );
}

function invertStage(outletPsi: number, stage: Stage): number {
  const requiredPsi = Math.max(outletPsi, stage.minOutletPsi);
  const directPsi = requiredPsi <= stage.maxOutletPsi ? requiredPsi - stage.gainPsi : Infinity;
  const bypassPsi = stage.bypassGainPsi > -Infinity ? requiredPsi - stage.bypassGainPsi : Infinity;
  return Math.max(stage.minInletPsi, Math.min(directPsi, bypassPsi));
}

/** The least inlet pressure that gives `outletPsi` after `stages`. Infinity when none does. */
export function calculateRequiredInletPsi(stages: readonly Stage[], outletPsi: number): number {
  return stages.length === 0 ? outletPsi : stages.reduceRight(invertStage, outletPsi);
}
