import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { sumBy } from '../units/sumBy';
import type { CurvePoint } from './input';
import {
  getInlet,
  getLastNode,
  isKnown,
  listNodePath,
  type Network,
  type NetworkNode,
  type PumpNode,
} from './network/nodes';
import { createScalableNetwork, listCurveFlowsGpm } from './network/scaledFlows';
import type { SystemResult } from './result';

export interface SystemCurve {
  condition: 'cut-out' | 'cut-in' | 'outlet' | 'loop';
  /** The pressure at the tank or the outlet. Null in a loop. */
  pressurePsi: number | null;
  points: CurvePoint[];
}

export interface PumpChart {
  /** Empty for a pump without a curve. */
  pumpCurve: CurvePoint[];
  systemCurves: SystemCurve[];
  maxFlowGpm: number;
}

interface Target extends Omit<SystemCurve, 'points'> {
  node: NetworkNode;
}

/** How far the flow axis extends past the curve's last point, or past the flow without a curve. */
const CURVE_AXIS_FACTOR = 1.15;
const DUTY_AXIS_FACTOR = 1.5;

/** The outlet with the lowest margin that the pump feeds without a tank in between. */
function findOutletTarget(network: Network, pump: PumpNode): Target | null {
  const fedNodes = new Set<NetworkNode | null>([pump]);
  for (const node of network.nodes) {
    if (node.kind !== 'tank' && fedNodes.has(node.parent)) fedNodes.add(node);
  }
  let target: Target | null = null;
  let highestPsi = -Infinity;
  for (const { pipe, requiredPsi } of network.connections) {
    const node = getLastNode(pipe);
    const pressurePsi = requiredPsi ?? 0;
    if (!fedNodes.has(node)) continue;
    const dischargePsi = pressurePsi + node.pathDropPsi;
    const deficitPsi = isKnown(node.flowingPsi) ? pressurePsi - node.flowingPsi : dischargePsi;
    if (deficitPsi <= highestPsi) continue;
    highestPsi = deficitPsi;
    target = { condition: 'outlet', pressurePsi, node };
  }
  return target;
}

function listTargets(network: Network, pump: PumpNode): Target[] {
  const { tank } = pump;
  const lastNode = network.nodes.at(-1);
  if (tank) {
    return [
      { condition: 'cut-out', pressurePsi: tank.cutOutPsi, node: tank },
      { condition: 'cut-in', pressurePsi: tank.cutInPsi, node: tank },
    ];
  }
  if (network.input.source.kind === 'loop' && lastNode) {
    return [{ condition: 'loop', pressurePsi: null, node: lastNode }];
  }
  const target = findOutletTarget(network, pump);
  return target ? [target] : [];
}

/** The pressure that `node` takes from the pump's head, with every valve wide open. */
function getHeadUsePsi(node: NetworkNode): number {
  if (node.kind === 'valve') return node.input.falloffPsi;
  return node.kind === 'pump' ? -Math.max(0, node.boostPsi) : node.dropPsi;
}

/** The typed flows are included, so that straight lines keep their corners. */
function listPumpCurvePoints({ curve, input }: PumpNode, maxFlowGpm: number): CurvePoint[] {
  if (!curve || !input.curve) return [];
  return listCurveFlowsGpm(curve.minFlowGpm, Math.min(maxFlowGpm, curve.maxFlowGpm))
    .concat(input.curve.map(({ flowGpm }) => flowGpm))
    .sort((first, second) => first - second)
    .map((flowGpm) => ({ flowGpm, headFt: curve.getHeadFt(flowGpm) }));
}

/**
 * The pump's curve and the head that the system requires of it, with every flow scaled together.
 * Null where the pump's inlet pressure is unknown, or it feeds neither a tank nor an outlet.
 */
export function calculatePumpChart(result: SystemResult, pumpId: string): PumpChart | null {
  const scalable = createScalableNetwork(result);
  const pump = scalable?.network.pumps.find(({ input }) => input.id === pumpId);
  if (!scalable || !pump || !isKnown(getInlet(scalable.network, pump).flowingPsi)) return null;
  const { network, scaleFlows } = scalable;
  const targets = listTargets(network, pump);
  if (targets.length === 0) return null;

  const { curve, solutions } = pump;
  const dutyGpm = pump.flowGpm || 1;
  const solvedFlowsGpm = Object.values(solutions).map(({ flowGpm }) => flowGpm);
  const maxFlowGpm = curve
    ? CURVE_AXIS_FACTOR * Math.max(curve.lastPointFlowGpm, pump.flowGpm, ...solvedFlowsGpm)
    : DUTY_AXIS_FACTOR * dutyGpm;

  const systemCurves = targets.map(({ condition, pressurePsi, node }) => {
    const path = listNodePath(node);
    const dischargeNodes = path.slice(path.indexOf(pump) + 1);
    const points = listCurveFlowsGpm(0, maxFlowGpm).flatMap((flowGpm) => {
      scaleFlows(flowGpm / dutyGpm);
      const dischargePsi = (pressurePsi ?? 0) + sumBy(dischargeNodes, getHeadUsePsi);
      const headFt = (dischargePsi - getInlet(network, pump).flowingPsi) / PSI_PER_FOOT_OF_HEAD;
      return Number.isFinite(headFt) ? { flowGpm, headFt } : [];
    });
    return { condition, pressurePsi, points };
  });
  return { pumpCurve: listPumpCurvePoints(pump, maxFlowGpm), systemCurves, maxFlowGpm };
}
