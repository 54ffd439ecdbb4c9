import { measureExcess, type Finding } from '../findings';
import type { SystemResult } from '../result';
import { collectPipeIds, listBlockingFindings, PRESSURE_CHECK_IDS } from './blockingFindings';
import { listFixedSizeFindings, solveLargestSizes } from './failureCause';
import type { SizingCause } from './outcome';
import { listPermittedSizes } from './permittedSizes';
import {
  listDeviceEdits,
  listSourceEdits,
  listTypeEdits,
  listUnlockEdits,
  type Alternatives,
} from './remedyEdits';
import { collectUpstream, listPathNodes, listPipeNodes, type PipeNode } from './systemTree';

function selectNodes(nodes: readonly PipeNode[], findings: readonly Finding[]): PipeNode[] {
  const pipeIds = collectPipeIds(findings);
  return nodes.filter(({ input }) => pipeIds.has(input.id));
}

function listPathEdits(path: readonly PipeNode[], shortfallPsi: number | null): Alternatives[] {
  return path.flatMap(({ devices }) =>
    devices.flatMap((device) => listDeviceEdits(device, shortfallPsi)),
  );
}

function listPressureEdits(
  current: SystemResult,
  nodes: readonly PipeNode[],
  cause: SizingCause,
): Alternatives[] {
  const largest = solveLargestSizes(current, nodes, listPermittedSizes(nodes));
  const findings = listBlockingFindings(largest, PRESSURE_CHECK_IDS);
  const shortfallPsi = Math.max(0, ...findings.map(measureExcess));
  const path = listPathNodes(nodes, cause.pipeId);
  const supplyEdits = [
    ...listSourceEdits(current.input, shortfallPsi),
    ...listPathEdits(path, shortfallPsi),
  ];
  if (cause.kind !== 'friction') return supplyEdits;
  const pipeIds = collectPipeIds(findings);
  const upstream = collectUpstream(nodes, ({ input }) => pipeIds.has(input.id));
  return [listUnlockEdits(upstream), listTypeEdits(path.at(-1), path), ...supplyEdits];
}

/** The edits of the device that `finding` names, and of the tank that it feeds. */
function listEquipmentEdits(nodes: readonly PipeNode[], { deviceId }: Finding): Alternatives[] {
  return nodes
    .flatMap(({ devices }) => devices)
    .filter(
      ({ result }) =>
        result.id === deviceId || (result.kind === 'tank' && result.pumpId === deviceId),
    )
    .flatMap((device) => listDeviceEdits(device, null));
}

/** Edits that might remove `cause`. None has been tested yet. */
export function listRemedyCandidates(current: SystemResult, cause: SizingCause): Alternatives[] {
  const { coldVelocityLimitFps, hotVelocityLimitFps } = current.input;
  const hasUserLimit = coldVelocityLimitFps !== null || hotVelocityLimitFps !== null;
  const limitEdits: Alternatives = hasUserLimit ? [{ kind: 'clear-velocity-limits' }] : [];
  const nodes = listPipeNodes(current);
  const path = listPathNodes(nodes, cause.pipeId);
  const node = path.at(-1);
  const failing = selectNodes(
    nodes,
    listBlockingFindings(current).filter((finding) => finding.cause === cause.finding?.cause),
  );

  switch (cause.kind) {
    case 'fixed-size': {
      const fixed = selectNodes(nodes, listFixedSizeFindings(current, nodes));
      return [listUnlockEdits(fixed), limitEdits];
    }
    case 'velocity':
      return [limitEdits, listTypeEdits(node, [])];
    case 'size-unavailable':
      return [listUnlockEdits(node?.children ?? []), listTypeEdits(node, path)];
    case 'variable-flow':
      return [listUnlockEdits(path), limitEdits];
    case 'rating':
      return [listUnlockEdits(failing), listTypeEdits(node, failing), ...listPathEdits(path, null)];
    case 'static-pressure':
      return [listUnlockEdits(path), ...listPathEdits(path, null)];
    case 'friction':
    case 'no-friction-allowance':
      return listPressureEdits(current, nodes, cause);
    case 'other-check':
      if (cause.finding?.deviceId) return listEquipmentEdits(nodes, cause.finding);
      if (cause.finding?.cause !== 'flow-below-downstream') return [listTypeEdits(node, failing)];
      return [[{ kind: 'clear-flows', pipeIds: failing.map(({ input }) => input.id) }]];
  }
}
