import { exceedsLimit } from '../../units/compare';
import { measureExcess, type Finding } from '../findings';
import { findRatingPsi } from '../pipeRating';
import type { SystemResult } from '../result';
import { listBlockingFindings, PRESSURE_CHECK_IDS } from './blockingFindings';
import type { BoostLimits } from './buildProblem';
import { createCause } from './failureCause';
import type { SizingCause } from './outcome';
import type { PermittedSize } from './permittedSizes';
import {
  findUpstreamDevice,
  hasVariableFlow,
  isPressureSource,
  isSelfSizingPump,
  isSizeFixed,
  listPathNodes,
  listPipeNodes,
  type PipeNode,
} from './systemTree';

/** What the search may select. It narrows as trials fail checks that the optimizer does not model. */
export interface Constraints {
  /** By pipe index. */
  sizes: PermittedSize[][];
  boostLimits: BoostLimits;
}

/** Narrower constraints, and the cause to report if they leave no selection. */
export interface Tightening {
  constraints: Constraints;
  cause: SizingCause;
}

function indexByPipeId(findings: readonly Finding[]): Map<string | null, Finding> {
  return new Map(findings.map((finding) => [finding.pipeId, finding]));
}

/** Excludes each size that is too fast at the flow of `trial`, and the smaller ones. */
function tightenVelocities(trial: SystemResult, constraints: Constraints): Tightening | null {
  const findings = listBlockingFindings(trial, ['velocity']);
  if (findings.length === 0) return null;
  const findingsByPipeId = indexByPipeId(findings);
  const nodes = listPipeNodes(trial);
  const sizes = nodes.map(({ index, result }) =>
    (constraints.sizes[index] ?? []).filter(
      ({ diameterIn }) => !findingsByPipeId.has(result.id) || diameterIn > result.diameterIn,
    ),
  );
  const kind = nodes.some(hasVariableFlow) ? 'variable-flow' : 'velocity';
  return { constraints: { ...constraints, sizes }, cause: createCause(kind, findings[0]) };
}

function listRatedSizes(node: PipeNode, sizes: readonly PermittedSize[]): PermittedSize[] {
  const { tempF, maxPressurePsi } = node.result;
  if (isSizeFixed(node)) return [];
  return sizes.filter(
    ({ sizeId }) =>
      !exceedsLimit(maxPressurePsi ?? 0, findRatingPsi(node.input, sizeId, tempF) ?? Infinity),
  );
}

/**
 * Excludes the sizes rated below their pipe's pressure in `trial`. Where that leaves none and an
 * unset boost causes the pressure, limits the boost instead, so that larger pipes replace it.
 */
function tightenRatings(trial: SystemResult, constraints: Constraints): Tightening | null {
  const findings = listBlockingFindings(trial, ['pipe-rating']).filter(
    ({ cause }) => cause === 'over-rating',
  );
  if (findings.length === 0) return null;
  const findingsByPipeId = indexByPipeId(findings);
  const boostLimits = new Map(constraints.boostLimits);
  let [reported] = findings;

  const sizes = listPipeNodes(trial).map((node) => {
    const pipeSizes = constraints.sizes[node.index] ?? [];
    const finding = findingsByPipeId.get(node.input.id);
    if (!finding) return pipeSizes;
    const ratedSizes = listRatedSizes(node, pipeSizes);
    if (ratedSizes.length > 0) return ratedSizes;
    reported = finding;
    const pump = findUpstreamDevice(node, 'inlet', isPressureSource);
    if (pump?.result.kind !== 'pump' || !isSelfSizingPump(pump.input)) return [];
    const limitPsi = (pump.result.boostPsi ?? 0) - measureExcess(finding);
    if (limitPsi < 0) return [];
    boostLimits.set(pump.input.id, Math.min(limitPsi, boostLimits.get(pump.input.id) ?? Infinity));
    return pipeSizes;
  });
  return { constraints: { sizes, boostLimits }, cause: createCause('rating', reported) };
}

/** An unset boost covers only its own zone, so past another pump it counts as its value in `trial`. */
function tightenBoosts(trial: SystemResult, constraints: Constraints): Tightening | null {
  const [finding] = listBlockingFindings(trial, PRESSURE_CHECK_IDS);
  if (!finding) return null;
  const pumps = listPathNodes(listPipeNodes(trial), finding.pipeId).flatMap(({ devices }) =>
    devices.filter(({ input }) => input.kind === 'pump'),
  );
  const boostLimits = new Map(constraints.boostLimits);
  for (const { input, result } of pumps.slice(0, -1)) {
    const boostPsi = result.changePsi ?? 0;
    if (isSelfSizingPump(input) && !boostLimits.has(input.id)) boostLimits.set(input.id, boostPsi);
  }
  if (boostLimits.size === constraints.boostLimits.size) return null;
  return { constraints: { ...constraints, boostLimits }, cause: createCause('friction', finding) };
}

/** Null when `trial` has no failure that other sizes could clear. */
export function tightenConstraints(
  trial: SystemResult,
  constraints: Constraints,
): Tightening | null {
  return (
    tightenVelocities(trial, constraints) ??
    tightenRatings(trial, constraints) ??
    tightenBoosts(trial, constraints)
  );
}
