import { findMeter } from '../../catalog/meters';
import { isValidTankPressures } from '../pressureTank';
import { createProblem, type InputProblem, type ProblemCause } from '../problems';
import {
  findTypedSwitch,
  getPrechargePsi,
  hasUnsetBoost,
  selectStandardSwitch,
} from './deviceSettings';
import { isAutoSize } from './flows';
import {
  getConnectionLocation,
  getLastNode,
  getNodeLocation,
  isKnown,
  listNodePath,
  type DeviceNode,
  type Network,
  type NetworkNode,
  type PipeNode,
  type TankNode,
} from './nodes';
import { findBranchingPipe } from './operatingFlows';

function createNodeProblem(cause: ProblemCause, node: NetworkNode): InputProblem {
  return createProblem(cause, getNodeLocation(node));
}

/** Find the flow has nothing to solve where the last pipe only fills a tank. */
function isFlowGoalActive({ input, pipes }: Network): boolean {
  return input.flowGoal !== 'design' && input.source.kind !== 'loop' && !pipes.at(-1)?.chargedTank;
}

/** Whether `flowGoal` or a pump curve, and not the design flows, gives the flow of the system. */
export function isSeriesFlowSolved(network: Network): boolean {
  const { pipes, pumps, tanks } = network;
  return (
    isFlowGoalActive(network) ||
    (pipes[0]?.designFlowGpm === null &&
      tanks.length === 0 &&
      pumps.some(({ curve }) => curve) &&
      !findBranchingPipe(network))
  );
}

function findTankCause(tank: TankNode): ProblemCause | null {
  if (!tank.pump) {
    const upstream = listNodePath(tank).filter(({ kind }) => kind === 'pump' || kind === 'tank');
    return upstream.at(-2)?.kind === 'pump' ? 'branch-before-tank' : 'tank-without-pump';
  }
  const { cutInPsi, cutOutPsi } = findTypedSwitch(tank.input) ?? selectStandardSwitch(Infinity);
  const prechargePsi = getPrechargePsi(tank.input, cutInPsi);
  return isValidTankPressures({ prechargePsi, cutInPsi, cutOutPsi }) ? null : 'tank-pressures';
}

function findDeviceCause(
  network: Network,
  device: DeviceNode,
  isSolved: boolean,
): ProblemCause | null {
  const isLoop = network.input.source.kind === 'loop';
  switch (device.kind) {
    case 'loss': {
      const { input } = device;
      const isMissing = input.kind === 'loss' && input.lossPsi === null;
      return isMissing && !findMeter(input.meterSizeIn) ? 'no-loss' : null;
    }
    case 'pump':
      return isSolved && hasUnsetBoost(device) && !device.isImplied ? 'unset-pressure' : null;
    case 'valve':
      return isLoop ? 'device-in-loop' : null;
    case 'tank':
      if (isLoop) return 'device-in-loop';
      return isSolved && !findTypedSwitch(device.input) ? 'unset-pressure' : findTankCause(device);
  }
}

function findSolvedFlowProblems(network: Network): InputProblem[] {
  const problems: InputProblem[] = [];
  if (!isKnown(network.source.flowingPsi)) problems.push(createProblem('no-supply'));
  const branchingPipe = findBranchingPipe(network);
  if (branchingPipe) return [...problems, createNodeProblem('not-in-series', branchingPipe)];
  for (const connection of network.connections) {
    if (network.input.flowGoal === 'required-pressure' && connection.requiredPsi === null) {
      problems.push(createProblem('no-required-pressure', getConnectionLocation(connection)));
    }
  }
  return problems;
}

/** For a leaf without a design flow: the first pipe of its series, unless a tank in it has a flow. */
function findMissingFlowProblem(network: Network, leaf: PipeNode): InputProblem | null {
  let first = leaf;
  while (first.parentPipe?.childPipes.length === 1) first = first.parentPipe;
  const tanks = listNodePath(getLastNode(leaf)).filter(
    (node): node is TankNode => node.kind === 'tank' && node.pipe.index >= first.index,
  );
  if (tanks.some(({ input }) => input.pumpFlowGpm !== null)) return null;
  if (!tanks.some(({ pump }) => pump?.curve)) return createNodeProblem('no-flow', first);
  return isKnown(network.source.flowingPsi) ? null : createProblem('no-supply');
}

/** The problems that remain once the design flows are assigned. */
export function findProblems(network: Network): InputProblem[] {
  const { input, pipes, devices } = network;
  if (pipes.length === 0) return [createProblem('no-pipes')];
  const branchInLoop = input.source.kind === 'loop' && findBranchingPipe(network);
  if (branchInLoop) return [createNodeProblem('branch-in-loop', branchInLoop)];

  const isSolved = isSeriesFlowSolved(network);
  const hasFlowGoal = isFlowGoalActive(network);
  const problems = isSolved ? findSolvedFlowProblems(network) : [];
  for (const pipe of pipes) {
    if (!isSolved && pipe.designFlowGpm === null && pipe.childPipes.length === 0) {
      const problem = findMissingFlowProblem(network, pipe);
      if (problem) problems.push(problem);
    }
    const isSizeMissing = isAutoSize(pipe.input)
      ? pipe.input.pipeTypeId === null || hasFlowGoal
      : !(pipe.diameterIn > 0);
    if (isSizeMissing) problems.push(createNodeProblem('no-size', pipe));
  }
  for (const device of devices) {
    const cause = findDeviceCause(network, device, isSolved);
    if (cause) problems.push(createNodeProblem(cause, device));
  }
  return problems;
}
