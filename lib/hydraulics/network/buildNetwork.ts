import { groupBy } from '../../units/groupBy';
import { DEFAULT_EFFICIENCY_PERCENT } from '../defaults';
import type { DeviceInput, PumpInput, SourceInput, SystemInput } from '../input';
import { attachConnections } from './connections';
import { createDeviceNode, createPipeNode, type Water } from './createNodes';
import {
  getLastNode,
  getOwningPipe,
  listNodePath,
  UNKNOWN_PSI,
  type DeviceNode,
  type Network,
  type NetworkNode,
  type PipeNode,
  type TankNode,
} from './nodes';

function getSourcePressures({ kind, lowestPsi, highestPsi }: SourceInput): Network['source'] {
  if (kind !== 'main') return { flowingPsi: 0, staticPsi: 0, maxStaticPsi: 0 };
  const flowingPsi = lowestPsi ?? UNKNOWN_PSI;
  const staticPsi = Math.max(highestPsi ?? UNKNOWN_PSI, flowingPsi);
  return { flowingPsi, staticPsi, maxStaticPsi: highestPsi === null ? Infinity : staticPsi };
}

function findRootPipeId({ pipes }: SystemInput, pipeId: string): string {
  const index = pipes.findIndex(({ id }) => id === pipeId);
  const roots = pipes.slice(0, index + 1).filter(({ parentId }) => parentId === null);
  return roots.at(-1)?.id ?? pipeId;
}

/**
 * The only tank of a system without a pump stands for an existing pump: in the water of an open
 * source, and directly before the tank on a main.
 */
function listDevicesWithImpliedPump(input: SystemInput): readonly DeviceInput[] {
  const { devices, source } = input;
  const [tank, ...others] = devices.filter(({ kind }) => kind === 'tank' || kind === 'pump');
  if (tank?.kind !== 'tank' || others.length > 0) return devices;

  const isOpen = source.kind === 'open';
  const pump: PumpInput = {
    id: tank.id,
    pipeId: isOpen ? findRootPipeId(input, tank.pipeId) : tank.pipeId,
    position: isOpen ? 'inlet' : tank.position,
    name: null,
    kind: 'pump',
    control: 'fixed-speed',
    boostPsi: null,
    efficiencyPercent: DEFAULT_EFFICIENCY_PERCENT,
    curve: null,
  };
  const index = isOpen ? 0 : devices.indexOf(tank);
  return [...devices.slice(0, index), pump, ...devices.slice(index)];
}

/** The water after those of `devices` that are heaters at `position`, or at any position. */
function heatWater(
  water: Water,
  devices: readonly DeviceInput[],
  position?: DeviceInput['position'],
): Water {
  let heated = water;
  for (const device of devices) {
    if (device.kind === 'heater' && device.position === (position ?? device.position)) {
      heated = { isHot: true, tempF: device.tempF };
    }
  }
  return heated;
}

function appendNode(network: Network, node: NetworkNode, parent: NetworkNode | null): void {
  node.parent = parent;
  (parent?.children ?? network.roots).push(node);
  network.nodes.push(node);
}

/** Returns the last device added, or null. */
function appendDevices(
  network: Network,
  pipe: PipeNode,
  devices: readonly DeviceInput[],
  position: DeviceInput['position'],
  parent: NetworkNode | null,
): DeviceNode | null {
  let last: DeviceNode | null = null;
  for (const input of devices) {
    if (input.position !== position) continue;
    const isImplied = input.kind === 'pump' && !network.input.devices.includes(input);
    const device = createDeviceNode(input, pipe, isImplied);
    appendNode(network, device, last ?? parent);
    if (position === 'inlet') pipe.firstDevice ??= device;
    network.devices.push(device);
    if (device.kind === 'pump') network.pumps.push(device);
    if (device.kind === 'valve') network.valves.push(device);
    if (device.kind === 'tank') network.tanks.push(device);
    last = device;
  }
  return last;
}

function appendPipes(network: Network): void {
  const { input, pipes, pipesById } = network;
  const devicesByPipeId = groupBy(listDevicesWithImpliedPump(input), ({ pipeId }) => pipeId);
  const coldWater = { isHot: false, tempF: input.tempF };
  // Every pipe of a loop is downstream of its heater.
  const sourceWater =
    input.source.kind === 'loop' ? heatWater(coldWater, input.devices) : coldWater;
  const endWaters: Water[] = [];

  for (const pipeInput of input.pipes) {
    const { id, parentId } = pipeInput;
    const parentPipe = parentId === null ? null : pipesById.get(parentId);
    if (parentPipe === undefined) {
      throw new RangeError(`pipe ${id} does not follow its parent ${parentId}`);
    }
    const devices = devicesByPipeId.get(id);
    const inletWater = (parentPipe && endWaters[parentPipe.index]) ?? sourceWater;
    const water = devices ? heatWater(inletWater, devices, 'inlet') : inletWater;
    endWaters.push(devices ? heatWater(water, devices, 'end') : water);

    const pipe = createPipeNode(pipeInput, pipes.length, parentPipe, water, input);
    const parent = parentPipe && getLastNode(parentPipe);
    const lastInletDevice = devices && appendDevices(network, pipe, devices, 'inlet', parent);
    appendNode(network, pipe, lastInletDevice ?? parent);
    if (devices) pipe.lastDevice = appendDevices(network, pipe, devices, 'end', pipe);
    parentPipe?.childPipes.push(pipe);
    pipes.push(pipe);
    pipesById.set(id, pipe);
  }
}

function markAncestors(
  device: DeviceNode,
  flag: 'hasPumpDownstream' | 'hasRegulatorDownstream',
): void {
  for (let node = device.parent; node && !node[flag]; node = node.parent) node[flag] = true;
}

/** Whether all the water that leaves `parent` enters `child`. */
function feedsOnly(parent: NetworkNode, child: NetworkNode): boolean {
  return (
    parent.children.length === 1 &&
    parent.connections.length === 0 &&
    getOwningPipe(parent).count === getOwningPipe(child).count
  );
}

/** Links `tank` with the nearest pump upstream, and with the nodes in series up to and before it. */
function linkTank(tank: TankNode): void {
  let first: NetworkNode = tank;
  while (first.parent && first.parent.kind !== 'tank' && feedsOnly(first.parent, first)) {
    first = first.parent;
  }
  const path = listNodePath(tank);
  tank.chargingNodes = path.slice(path.indexOf(first));
  for (const node of tank.chargingNodes) {
    node.chargedTank = tank;
    if (node.kind === 'pump') tank.pump = node;
  }
  if (tank.pump) tank.pump.tank = tank;
}

/** @throws RangeError where a pipe precedes its parent, or an outlet names no pipe. */
export function buildNetwork(input: SystemInput): Network {
  const network: Network = {
    input,
    nodes: [],
    roots: [],
    pipes: [],
    pipesById: new Map(),
    devices: [],
    pumps: [],
    valves: [],
    tanks: [],
    connections: [],
    source: getSourcePressures(input.source),
    seriesFlow: null,
  };
  appendPipes(network);
  if (input.source.kind !== 'loop') attachConnections(network);
  for (const device of network.devices) {
    if (device.kind === 'pump') markAncestors(device, 'hasPumpDownstream');
    else if (device.kind !== 'loss') markAncestors(device, 'hasRegulatorDownstream');
  }
  network.tanks.forEach(linkTank);
  return network;
}
