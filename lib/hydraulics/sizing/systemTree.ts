import type { DeviceInput, LossInput, PipeInput } from '../input';
import type { ConnectionResult, DeviceResult, PipeResult, SystemResult } from '../result';
import { listFindings } from '../resultQueries';

export interface SolvedDevice {
  input: DeviceInput;
  result: DeviceResult;
}

/** A pipe with everything that the result holds about it. */
export interface PipeNode {
  index: number;
  input: PipeInput;
  result: PipeResult;
  parent: PipeNode | null;
  children: PipeNode[];
  /** The product of the repeats from the source to this pipe. */
  copyCount: number;
  /** In flow order: the inlet's, then the end's. */
  devices: SolvedDevice[];
  connections: ConnectionResult[];
  /** A connection's required pressure is missing, or is only a lower bound. */
  hasUnknownRequirement: boolean;
}

/** One node for each pipe, parents first. */
export function listPipeNodes(system: SystemResult): PipeNode[] {
  const { input, pipes, devices, connections } = system;
  const unknownRequirementIds = new Set(
    listFindings(system)
      .filter(({ cause }) => cause === 'no-required-pressure')
      .map(({ pipeId }) => pipeId),
  );
  const nodesById = new Map<string | null, PipeNode>();
  input.pipes.forEach((pipe, index) => {
    const result = pipes[index];
    if (!result) return;
    const parent = nodesById.get(pipe.parentId) ?? null;
    const node: PipeNode = {
      index,
      input: pipe,
      result,
      parent,
      children: [],
      copyCount: pipe.repeatCount * (parent?.copyCount ?? 1),
      devices: [],
      connections: [],
      hasUnknownRequirement: unknownRequirementIds.has(pipe.id),
    };
    parent?.children.push(node);
    nodesById.set(pipe.id, node);
  });
  for (const position of ['inlet', 'end']) {
    input.devices.forEach((device, index) => {
      const result = devices[index];
      if (!result || device.position !== position) return;
      nodesById.get(device.pipeId)?.devices.push({ input: device, result });
    });
  }
  for (const connection of connections) {
    nodesById.get(connection.pipeId)?.connections.push(connection);
  }
  return [...nodesById.values()];
}

/** The nodes that match `predicate`, and every node upstream of one. */
export function collectUpstream(
  nodes: readonly PipeNode[],
  predicate: (node: PipeNode) => boolean,
): Set<PipeNode> {
  const collected = new Set<PipeNode>();
  for (const match of nodes.filter(predicate)) {
    for (let node: PipeNode | null = match; node && !collected.has(node); node = node.parent) {
      collected.add(node);
    }
  }
  return collected;
}

/** The nodes from the source to `pipeId`. Empty for a null `pipeId`. */
export function listPathNodes(nodes: readonly PipeNode[], pipeId: string | null): PipeNode[] {
  return [...collectUpstream(nodes, ({ input }) => input.id === pipeId)].reverse();
}

/** The last device that matches `predicate` between the source and `position` on `node`. */
export function findUpstreamDevice(
  node: PipeNode,
  position: DeviceInput['position'],
  predicate: (device: DeviceInput) => boolean,
): SolvedDevice | undefined {
  for (let current: PipeNode | null = node; current; current = current.parent) {
    const isEndIncluded = current !== node || position === 'end';
    const device = current.devices.findLast(
      ({ input }) => (isEndIncluded || input.position === 'inlet') && predicate(input),
    );
    if (device) return device;
  }
  return undefined;
}

export function isPressureSource({ kind }: DeviceInput): boolean {
  return kind === 'pump' || kind === 'tank';
}

export function isMeter(device: DeviceInput): device is LossInput & { lossKind: 'meter' } {
  return device.kind === 'loss' && device.lossKind === 'meter';
}

export function isSelfSizingPump(device: DeviceInput | undefined): boolean {
  return device?.kind === 'pump' && device.boostPsi === null && device.curve === null;
}

/** A tank without a pump in the system stands for an existing pump that reaches its cut-out. */
export function standsForPump(device: DeviceResult): boolean {
  return device.kind === 'tank' && device.pumpId === null;
}

/** A locked size or a typed diameter. */
export function isSizeFixed({ input, result }: PipeNode): boolean {
  return input.isSizeLocked || result.sizeId === null;
}

/** Whether the pipe's flow is an operating point or a found flow, and so depends on the sizes. */
export function hasVariableFlow(node: PipeNode): boolean {
  const { flowSource } = node.result;
  if (flowSource !== 'pump') return flowSource === 'solved';
  const isPump = ({ kind }: DeviceInput): boolean => kind === 'pump';
  const pump = findUpstreamDevice(node, 'end', isPump)?.input;
  return pump?.kind === 'pump' && pump.curve !== null;
}
