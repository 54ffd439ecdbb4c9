import { findPipeSize, listPipeSizes, type PipeSize } from '../../catalog/pipeSizes';
import { exceedsLimit } from '../../units/compare';
import type { DeviceInput } from '../input';
import { MIN_PROPOSED_SIZE_IN } from '../limits';
import { calculateVelocityFps, isRoughnessWithinRadius } from '../pipeLoss';
import {
  collectUpstream,
  findUpstreamDevice,
  hasVariableFlow,
  isPressureSource,
  isSelfSizingPump,
  isSizeFixed,
  standsForPump,
  type PipeNode,
  type SolvedDevice,
} from './systemTree';

/** A trade size, or with a null `sizeId` and a `tradeSizeIn` of 0, a typed diameter. */
export interface PermittedSize {
  sizeId: string | null;
  tradeSizeIn: number;
  diameterIn: number;
}

export function isWithinVelocityLimit({ result }: PipeNode, diameterIn: number): boolean {
  return !exceedsLimit(calculateVelocityFps(result.flowGpm, diameterIn), result.velocityLimitFps);
}

export function getCurrentSize({ input, result }: PipeNode): PermittedSize {
  const tradeSizeIn = findPipeSize(input.pipeTypeId, result.sizeId)?.nominalSizeIn ?? 0;
  return { sizeId: result.sizeId, tradeSizeIn, diameterIn: result.diameterIn };
}

/**
 * The pipes whose loss a pump covers whatever it is: the zone and the suction side of an unset
 * boost, and those upstream of a tank that stands for a pump.
 */
function collectBoostedNodes(nodes: readonly PipeNode[]): Set<PipeNode> {
  const coversLoss = ({ input, result }: SolvedDevice): boolean =>
    isSelfSizingPump(input) || standsForPump(result);
  const hasCoveringDevice = ({ devices }: PipeNode, position: DeviceInput['position']): boolean =>
    devices.some((device) => device.input.position === position && coversLoss(device));
  const boosted = collectUpstream(
    nodes,
    (node) =>
      hasCoveringDevice(node, 'end') ||
      node.children.some((child) => hasCoveringDevice(child, 'inlet')),
  );
  for (const node of nodes) {
    if (isSelfSizingPump(findUpstreamDevice(node, 'inlet', isPressureSource)?.input)) {
      boosted.add(node);
    }
  }
  return boosted;
}

/** The pipes that may not shrink, because no check would bound the loss of a smaller size. */
function collectUnboundedNodes(nodes: readonly PipeNode[]): Set<PipeNode> {
  const withUnknownMargin = collectUpstream(
    nodes,
    ({ children, connections, hasUnknownRequirement }) =>
      hasUnknownRequirement ||
      connections.some(({ marginPsi }) => marginPsi === null) ||
      (children.length === 0 && connections.length === 0),
  );
  const boosted = collectBoostedNodes(nodes);
  return new Set(
    nodes.filter(
      (node) =>
        withUnknownMargin.has(node) ||
        boosted.has(node) ||
        node.result.flowingPsi === null ||
        hasVariableFlow(node),
    ),
  );
}

function listNodeSizes(node: PipeNode, canShrink: boolean): PermittedSize[] {
  const { input, result } = node;
  const minDiameterIn = canShrink && input.pipeTypeId !== null ? 0 : result.diameterIn;
  const isPermitted = ({ id, nominalSizeIn, diameterIn }: PipeSize): boolean =>
    diameterIn >= minDiameterIn &&
    nominalSizeIn >= result.minimumSizeIn &&
    (nominalSizeIn >= MIN_PROPOSED_SIZE_IN || id === result.sizeId) &&
    isRoughnessWithinRadius(result.roughnessMm, diameterIn) &&
    isWithinVelocityLimit(node, diameterIn);
  return listPipeSizes(input.pipeTypeId)
    .filter(isPermitted)
    .map(({ id, nominalSizeIn, diameterIn }) => ({
      sizeId: id,
      tradeSizeIn: nominalSizeIn,
      diameterIn,
    }));
}

/**
 * For each pipe, in ascending order, the sizes within its velocity limit and minimum size. A fixed
 * pipe has its current size, unchecked. A current size under 1/2 in may stay.
 */
export function listPermittedSizes(nodes: readonly PipeNode[]): PermittedSize[][] {
  const unbounded = collectUnboundedNodes(nodes);
  return nodes.map((node) =>
    isSizeFixed(node) ? [getCurrentSize(node)] : listNodeSizes(node, !unbounded.has(node)),
  );
}

/** The largest of each pipe's `sizes` within its feed's size. Undefined where there is none. */
export function listLargestSizes(
  nodes: readonly PipeNode[],
  sizes: readonly PermittedSize[][],
): (PermittedSize | undefined)[] {
  const largest: (PermittedSize | undefined)[] = [];
  for (const { index, parent } of nodes) {
    const feedSize = parent && !isSizeFixed(parent) ? largest[parent.index] : undefined;
    const maxSizeIn = feedSize?.tradeSizeIn ?? Infinity;
    largest.push(sizes[index]?.findLast(({ tradeSizeIn }) => tradeSizeIn <= maxSizeIn));
  }
  return largest;
}

/** `sizes` by pipe id, without typed diameters. */
export function collectSizeIds(
  nodes: readonly PipeNode[],
  sizes: readonly ({ sizeId: string | null } | undefined)[],
): Record<string, string> {
  const sizeIds: Record<string, string> = {};
  for (const { index, input } of nodes) {
    const sizeId = sizes[index]?.sizeId;
    if (sizeId) sizeIds[input.id] = sizeId;
  }
  return sizeIds;
}
