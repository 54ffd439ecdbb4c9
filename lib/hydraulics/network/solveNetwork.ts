import type { SystemInput } from '../input';
import type { InputProblem } from '../problems';
import { buildNetwork } from './buildNetwork';
import { assignDesignFlows } from './designFlows';
import { resolveBoost, resolveTankSwitches, resolveValveSettings } from './deviceSettings';
import { findProblems, isSeriesFlowSolved } from './findProblems';
import { assignAutoSizes, assignFlows, updateLoss } from './flows';
import { isKnown, type Network } from './nodes';
import { solveOperatingPoints, solveSeriesFlow, solveTankFlow } from './operatingFlows';
import { assignStaticPressures, updateFlowingPressure } from './pressures';

/** Auto sizes and switches move one way between iterations, so this exceeds their step count. */
const MAX_ITERATION_COUNT = 24;

/** Everything that follows from the flows, in dependency order. */
function updateNetwork(network: Network): void {
  assignFlows(network);
  assignAutoSizes(network);
  for (const node of network.nodes) updateLoss(network, node);
  resolveTankSwitches(network);
  for (const node of network.nodes) {
    if (node.kind === 'pump') resolveBoost(network, node);
    updateFlowingPressure(network, node);
  }
}

/** Starts each curve at its last point, so that an Auto size does not begin by throttling its pump. */
function initializeSolvedFlows(network: Network): void {
  if (isSeriesFlowSolved(network)) {
    const flowGpm = Math.max(0, ...network.pumps.map(({ curve }) => curve?.lastPointFlowGpm ?? 0));
    network.seriesFlow = { flowGpm, bound: null, pressurePsi: 0, targetPsi: 0 };
    for (const device of network.devices) {
      if (device.kind === 'loss' && !device.chargedTank) {
        device.statedFlowGpm = device.pipe.designFlowGpm;
      }
    }
  }
  if (!isKnown(network.source.flowingPsi)) return;
  for (const tank of network.tanks) tank.curveFlowGpm = tank.pump?.curve?.lastPointFlowGpm ?? null;
}

/** Solves the flows that depend on pressure. Returns whether any of them changed. */
function updateSolvedFlows(network: Network): boolean {
  let hasChanged = false;
  for (const tank of network.tanks) {
    const flowGpm = solveTankFlow(network, tank, tank.cutInPsi)?.flowGpm ?? tank.curveFlowGpm;
    hasChanged ||= flowGpm !== tank.curveFlowGpm;
    tank.curveFlowGpm = flowGpm;
  }
  if (network.seriesFlow) {
    const solution = solveSeriesFlow(network);
    hasChanged ||= solution?.flowGpm !== network.seriesFlow.flowGpm;
    network.seriesFlow = solution;
  }
  return hasChanged;
}

export function solveNetwork(
  input: SystemInput,
): { network: Network } | { problems: InputProblem[] } {
  const network = buildNetwork(input);
  const loadProblems = assignDesignFlows(network);
  const problems = loadProblems.length > 0 ? loadProblems : findProblems(network);
  if (problems.length > 0) return { problems };

  resolveValveSettings(network);
  initializeSolvedFlows(network);
  updateNetwork(network);
  for (let count = 0; count < MAX_ITERATION_COUNT && updateSolvedFlows(network); count += 1) {
    updateNetwork(network);
  }

  // From here on, a loss that is stated at the design flow follows any other flow that is tried.
  for (const device of network.devices) {
    if (device.kind === 'loss') device.statedFlowGpm ??= device.flowGpm;
  }
  for (const pump of network.pumps) solveOperatingPoints(network, pump);
  assignStaticPressures(network);
  return { network };
}
