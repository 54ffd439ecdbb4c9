import { listPipeSizes } from '../../catalog/pipeSizes';
import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import type { Finding } from '../findings';
import type { SystemResult } from '../result';
import { listBlockingFindings, PRESSURE_CHECK_IDS } from './blockingFindings';
import { buildProblem } from './buildProblem';
import { applySizes, holdTankSwitches, solveInput } from './inputEdits';
import { optimizeSizes } from './optimize';
import type { SizingCause, SizingCauseKind } from './outcome';
import { collectSizeIds, listLargestSizes, type PermittedSize } from './permittedSizes';
import type { SizingProblem } from './problem';
import { hasVariableFlow, isSizeFixed, type PipeNode } from './systemTree';

export function createCause(kind: SizingCauseKind, finding: Finding | undefined): SizingCause {
  return { kind, pipeId: finding?.pipeId ?? null, finding: finding ?? null };
}

/** The velocity and minimum size findings of the locked pipes and typed diameters. */
export function listFixedSizeFindings(result: SystemResult, nodes: readonly PipeNode[]): Finding[] {
  const fixedIds = new Set<string | null>(nodes.filter(isSizeFixed).map(({ input }) => input.id));
  return listBlockingFindings(result, ['velocity', 'minimum-size']).filter(({ pipeId }) =>
    fixedIds.has(pipeId),
  );
}

/** A cause that holds at any pressure: some pipe has no size that it may take. */
export function findSizeCause(
  result: SystemResult,
  nodes: readonly PipeNode[],
  sizes: readonly PermittedSize[][],
): SizingCause | null {
  const [fixedFinding] = listFixedSizeFindings(result, nodes);
  if (fixedFinding) return createCause('fixed-size', fixedFinding);

  const largest = listLargestSizes(nodes, sizes);
  const node = nodes.find(({ index }) => !largest[index]);
  if (!node) return null;
  if (sizes[node.index]?.length) {
    return { kind: 'size-unavailable', pipeId: node.input.parentId, finding: null };
  }
  const pipeId = node.input.id;
  if (hasVariableFlow(node)) return { kind: 'variable-flow', pipeId, finding: null };

  const largestSizeId = listPipeSizes(node.input.pipeTypeId).at(-1)?.id ?? '';
  const enlarged = solveInput(applySizes(result.input, { [pipeId]: largestSizeId })) ?? result;
  const finding = listBlockingFindings(enlarged, ['velocity']).find(
    (candidate) => candidate.pipeId === pipeId,
  );
  return { kind: finding ? 'velocity' : 'size-unavailable', pipeId, finding: finding ?? null };
}

function removeFriction(problem: SizingProblem, nodes: readonly PipeNode[]): SizingProblem {
  const pipes = problem.pipes.map((pipe, index) => {
    const dropPsi = (nodes[index]?.input.riseFt ?? 0) * PSI_PER_FOOT_OF_HEAD;
    return { ...pipe, candidates: [{ sizeId: null, tradeSizeIn: 0, material: 0, dropPsi }] };
  });
  return { ...problem, pipes };
}

/** `result`'s system with the largest of `sizes`, which give the highest pressures. */
export function solveLargestSizes(
  result: SystemResult,
  nodes: readonly PipeNode[],
  sizes: readonly PermittedSize[][],
): SystemResult {
  const sizeIds = collectSizeIds(nodes, listLargestSizes(nodes, sizes));
  return solveInput(applySizes(holdTankSwitches(result), sizeIds)) ?? result;
}

/** Why no selection of `sizes` gives the required pressures. */
export function* findPressureCause(
  result: SystemResult,
  nodes: readonly PipeNode[],
  sizes: readonly PermittedSize[][],
): Generator<void, SizingCause> {
  const largest = solveLargestSizes(result, nodes, sizes);
  const equipmentFindings = listBlockingFindings(largest, ['equipment']);
  const valveFinding = equipmentFindings.find(({ cause }) => cause === 'valve-no-setting');
  if (valveFinding) return createCause('static-pressure', valveFinding);

  const [finding] = listBlockingFindings(largest, PRESSURE_CHECK_IDS);
  if (!finding && equipmentFindings[0]) return createCause('other-check', equipmentFindings[0]);
  const frictionless = yield* optimizeSizes(removeFriction(buildProblem(result, []), nodes));
  return createCause(frictionless ? 'friction' : 'no-friction-allowance', finding);
}
