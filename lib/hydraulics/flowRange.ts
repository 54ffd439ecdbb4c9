import { findMeter } from '../catalog/meters';
import { exceedsLimit } from '../units/compare';
import { findLargestFeasible } from './bisection';
import { getMinJunctionPsi } from './limits';
import { getPipeNode } from './network/connections';
import { hasUnsetBoost } from './network/deviceSettings';
import { findOwnPumpFlowGpm } from './network/flows';
import {
  getInlet,
  getOwningPipe,
  isKnown,
  type DeviceNode,
  type Network,
  type NetworkNode,
} from './network/nodes';
import { createScalableNetwork, listCurveFlowsGpm } from './network/scaledFlows';
import type { SystemResult } from './result';
import { findCriticalPipe } from './resultQueries';

// Everything here scales every flow by one factor, with device losses following the flow and with
// sizes, boosts and settings held. Flows are those of the first pipe.

export interface MaxFlow {
  /** `equipment`: a meter's maximum flow, the end of a pump curve, or a tank's cut-out. */
  limit: 'velocity' | 'pressure' | 'equipment';
  /** 0 where the rise and the devices alone use the pressure. */
  flowGpm: number;
  /** Where the limit is reached. */
  pipeId: string | null;
}

export interface LossPoint {
  flowGpm: number;
  pressureLossPsi: number;
}

type Violation = Omit<MaxFlow, 'flowGpm'>;

function getFirstFlowGpm({ pipes }: SystemResult): number {
  return pipes[0]?.flowGpm ?? 0;
}

/** The flow at which the first pipe to do so reaches its velocity limit. */
export function findVelocityLimitedFlow(result: SystemResult): { flowGpm: number; pipeId: string } {
  const fastest = result.pipes.reduce((worst, pipe) =>
    pipe.velocityFps / pipe.velocityLimitFps > worst.velocityFps / worst.velocityLimitFps
      ? pipe
      : worst,
  );
  const scale = fastest.velocityFps > 0 ? fastest.velocityLimitFps / fastest.velocityFps : 0;
  return { flowGpm: getFirstFlowGpm(result) * scale, pipeId: fastest.id };
}

function isOverCapacity(network: Network, device: DeviceNode): boolean {
  if (device.kind === 'loss' && device.input.kind === 'loss' && device.input.lossKind === 'meter') {
    return device.flowGpm > (findMeter(device.input.meterSizeIn)?.maxFlowGpm ?? Infinity);
  }
  if (device.kind !== 'pump') return false;
  if (device.curve) return device.flowGpm > device.curve.lastPointFlowGpm;
  if (!device.tank) return false;
  const reachedPsi = getInlet(network, device.tank).flowingPsi;
  return isKnown(reachedPsi) && exceedsLimit(device.tank.cutOutPsi, reachedPsi);
}

function isShortOfPressure({ input, pumps, nodes }: Network, node: NetworkNode): boolean {
  const { kind } = input.source;
  if (kind === 'loop') {
    const hasChosenPumps = pumps.length > 0 && !pumps.some(hasUnsetBoost);
    return hasChosenPumps && node === nodes.at(-1) && node.flowingPsi < 0;
  }
  const minPsi = node.connections.reduce(
    (psi, { requiredPsi }) => Math.max(psi, requiredPsi ?? 0),
    getMinJunctionPsi(kind),
  );
  return isKnown(node.flowingPsi) && exceedsLimit(minPsi, node.flowingPsi);
}

function findViolation(network: Network): Violation | null {
  const device = network.devices.find((candidate) => isOverCapacity(network, candidate));
  if (device) return { limit: 'equipment', pipeId: device.pipe.input.id };
  const node = network.nodes.find((candidate) => isShortOfPressure(network, candidate));
  return node ? { limit: 'pressure', pipeId: getOwningPipe(node).input.id } : null;
}

/**
 * The most flow within the velocity limits, the required pressures and the equipment's capacity.
 * Null where nothing flows, and where a tank's pump has a flow of its own.
 */
export function findMaxFlow(result: SystemResult): MaxFlow | null {
  const designFlowGpm = getFirstFlowGpm(result);
  const scalable = designFlowGpm > 0 ? createScalableNetwork(result) : null;
  if (!scalable || scalable.network.tanks.some((tank) => findOwnPumpFlowGpm(tank) !== null)) {
    return null;
  }
  const findViolationAt = (flowGpm: number): Violation | null => {
    scalable.scaleFlows(flowGpm / designFlowGpm);
    return findViolation(scalable.network);
  };

  const velocityLimited = findVelocityLimitedFlow(result);
  let violation = findViolationAt(velocityLimited.flowGpm);
  if (!violation) return { limit: 'velocity', ...velocityLimited };
  const violationAtZero = findViolationAt(0);
  if (violationAtZero) return { ...violationAtZero, flowGpm: 0 };

  const flowGpm = findLargestFeasible(0, velocityLimited.flowGpm, (trialGpm) => {
    const trialViolation = findViolationAt(trialGpm);
    violation = trialViolation ?? violation;
    return trialViolation === null;
  });
  return { ...violation, flowGpm };
}

/** The friction along the critical path, from no flow to `maxFlowGpm`. Empty where nothing flows. */
export function calculateLossCurve(result: SystemResult, maxFlowGpm: number): LossPoint[] {
  const designFlowGpm = getFirstFlowGpm(result);
  const scalable = designFlowGpm > 0 ? createScalableNetwork(result) : null;
  if (!scalable) return [];
  const pipe = getPipeNode(scalable.network, findCriticalPipe(result).id);
  return listCurveFlowsGpm(0, maxFlowGpm).map((flowGpm) => {
    scalable.scaleFlows(flowGpm / designFlowGpm);
    return { flowGpm, pressureLossPsi: pipe.pathFrictionPsi };
  });
}
