import { findLargestFeasible } from '../bisection';
import { findOwnPumpFlowGpm, updateLoss } from './flows';
import {
  getInlet,
  isKnown,
  listNodePath,
  type FlowSolution,
  type Network,
  type NetworkNode,
  type PipeNode,
  type PumpNode,
  type TankNode,
} from './nodes';
import { updateFlowingPressure } from './pressures';

/** Above what the largest pipe delivers from the highest supply. */
const MAX_SOLVED_FLOW_GPM = 1e8;

/** The first pipe that has a sibling, a repeat, or an outlet and a child. */
export function findBranchingPipe({ pipes }: Network): PipeNode | undefined {
  return pipes.find(
    (pipe) =>
      pipe.count !== 1 ||
      (pipe.parentPipe?.index ?? -1) !== pipe.index - 1 ||
      (pipe.childPipes.length > 0 && (pipe.lastDevice ?? pipe).connections.length > 0),
  );
}

/** Recalculates the losses and flowing pressures of `nodes`, which include their own ancestors. */
export function updateNodes(network: Network, nodes: readonly NetworkNode[]): void {
  for (const node of nodes) {
    updateLoss(network, node);
    updateFlowingPressure(network, node);
  }
}

/**
 * Calls `evaluate` with a function that sets the flow of `variedNodes` and updates `path`. Restores
 * the flows afterwards.
 */
function varyFlow<Result>(
  network: Network,
  path: readonly NetworkNode[],
  variedNodes: readonly NetworkNode[],
  evaluate: (setFlow: (flowGpm: number) => void) => Result,
): Result {
  const originalFlows = variedNodes.map((node) => ({ node, flowGpm: node.flowGpm }));
  const result = evaluate((flowGpm) => {
    for (const node of variedNodes) node.flowGpm = flowGpm;
    updateNodes(network, path);
  });
  for (const { node, flowGpm } of originalFlows) node.flowGpm = flowGpm;
  updateNodes(network, path);
  return result;
}

/** The flow of `variedNodes` that leaves `targetPsi` at `target`, within their pumps' curves. */
function solveFlow(
  network: Network,
  target: NetworkNode,
  targetPsi: number,
  variedNodes: readonly NetworkNode[],
): FlowSolution {
  const curves = variedNodes.flatMap((node) => (node.kind === 'pump' && node.curve) || []);
  const minGpm = Math.max(0, ...curves.map(({ minFlowGpm }) => minFlowGpm));
  const maxGpm = Math.min(MAX_SOLVED_FLOW_GPM, ...curves.map(({ maxFlowGpm }) => maxFlowGpm));

  return varyFlow(network, listNodePath(target), variedNodes, (setFlow) => {
    const getPressurePsi = (flowGpm: number): number => {
      setFlow(flowGpm);
      return target.flowingPsi;
    };
    const isReached = (flowGpm: number): boolean => getPressurePsi(flowGpm) >= targetPsi;
    const createSolution = (flowGpm: number, bound: FlowSolution['bound']): FlowSolution => ({
      flowGpm,
      bound,
      pressurePsi: getPressurePsi(flowGpm),
      targetPsi,
    });
    if (getPressurePsi(minGpm) <= targetPsi) return createSolution(minGpm, 'below');
    if (getPressurePsi(maxGpm) > targetPsi) return createSolution(maxGpm, 'above');
    return createSolution(findLargestFeasible(minGpm, maxGpm, isReached), null);
  });
}

/** The highest pressure required at the end of a series system. 0 in a loop and where none is known. */
function getSeriesTargetPsi({ connections }: Network): number {
  return connections.reduce((psi, { requiredPsi }) => Math.max(psi, requiredPsi ?? 0), 0);
}

export function solveSeriesFlow(network: Network): FlowSolution | null {
  const target = network.nodes.at(-1);
  const variedNodes = network.nodes.filter(
    ({ chargedTank }) => !chargedTank || findOwnPumpFlowGpm(chargedTank) === null,
  );
  return target ? solveFlow(network, target, getSeriesTargetPsi(network), variedNodes) : null;
}

/** The flow of the tank's pump against `tankPsi`. Null without a curve or a known suction pressure. */
export function solveTankFlow(
  network: Network,
  tank: TankNode,
  tankPsi: number,
): FlowSolution | null {
  const { pump, parent, chargingNodes } = tank;
  const [first] = chargingNodes;
  if (!pump?.curve || !parent || !first || !isKnown(getInlet(network, first).flowingPsi))
    return null;
  return solveFlow(network, parent, tankPsi, chargingNodes);
}

/** The pipes to a tank hold their highest pressure as the running pump reaches cut-out. */
function recordCutOutPeaks(network: Network, tank: TankNode, flowGpm: number): void {
  varyFlow(network, listNodePath(tank), tank.chargingNodes, (setFlow) => {
    setFlow(flowGpm);
    for (const node of tank.chargingNodes) {
      if (node.kind !== 'pipe') continue;
      node.cutOutPeakPsi = Math.max(getInlet(network, node).flowingPsi, node.flowingPsi);
    }
  });
}

/** Fills `pump.solutions`, once the flows, sizes and settings are final. */
export function solveOperatingPoints(network: Network, pump: PumpNode): void {
  const { tank, curve, solutions } = pump;
  const hasUnknownBoost = network.pumps.some((other) => !other.curve && !isKnown(other.boostPsi));
  if (!curve || hasUnknownBoost) return;
  if (tank) {
    const atCutOut = solveTankFlow(network, tank, tank.cutOutPsi);
    const atCutIn = solveTankFlow(network, tank, tank.cutInPsi);
    if (!atCutOut || !atCutIn) return;
    solutions['cut-out'] = atCutOut;
    solutions['cut-in'] = atCutIn;
    recordCutOutPeaks(network, tank, atCutOut.flowGpm);
    return;
  }
  const isLoop = network.input.source.kind === 'loop';
  const isSolvable =
    network.tanks.length === 0 &&
    !findBranchingPipe(network) &&
    isKnown(network.source.flowingPsi) &&
    network.connections.every(({ requiredPsi }) => requiredPsi !== null);
  const solution = network.seriesFlow ?? (isSolvable ? solveSeriesFlow(network) : null);
  if (solution && !pump.chargedTank) solutions[isLoop ? 'loop' : 'outlet'] = solution;
}
