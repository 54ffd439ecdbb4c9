import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { exceedsLimit } from '../../units/compare';
import { createFinding, type Finding } from '../findings';
import { findBoostRequirement } from '../network/deviceSettings';
import {
  getInlet,
  getNodeLocation,
  isKnown,
  type FlowSolution,
  type Network,
  type PumpNode,
} from '../network/nodes';
import type { PumpCurve } from '../pumpCurve';
import { findFlowingGap } from './missingInputs';

/** The pump's own flow, which is a design flow unless it was solved, against its curve. */
function findRangeFinding(pump: PumpNode, curve: PumpCurve): Finding | null {
  const { flowGpm } = pump;
  const location = getNodeLocation(pump);
  if (exceedsLimit(flowGpm, curve.maxFlowGpm)) {
    return createFinding('pump-above-curve', location, flowGpm, curve.maxFlowGpm);
  }
  if (exceedsLimit(curve.minFlowGpm, flowGpm)) {
    return createFinding('pump-below-curve', location, flowGpm, curve.minFlowGpm);
  }
  const { 'cut-in': atCutIn, loop } = pump.solutions;
  const highestGpm = Math.max(flowGpm, atCutIn?.flowGpm ?? 0, loop?.flowGpm ?? 0);
  return exceedsLimit(highestGpm, curve.lastPointFlowGpm)
    ? createFinding('pump-past-points', location, highestGpm, curve.lastPointFlowGpm)
    : null;
}

function findSolutionFinding(
  pump: PumpNode,
  curve: PumpCurve,
  solution: FlowSolution | null | undefined,
): Finding | null {
  if (!solution?.bound) return null;
  const location = getNodeLocation(pump);
  const { bound, pressurePsi, targetPsi } = solution;
  if (bound === 'above') return createFinding('pump-above-curve', location, null, curve.maxFlowGpm);
  if (solution.flowGpm > 0) {
    return createFinding('pump-below-curve', location, null, solution.flowGpm);
  }
  if (pump.tank) return createFinding('pump-misses-cut-out', location, pressurePsi, targetPsi);
  const shutoffFt = curve.getHeadFt(0);
  const requiredFt = shutoffFt + (targetPsi - pressurePsi) / PSI_PER_FOOT_OF_HEAD;
  return createFinding('pump-cannot-reach', location, shutoffFt, requiredFt);
}

function findCurveFinding(network: Network, pump: PumpNode, curve: PumpCurve): Finding | null {
  const { 'cut-out': atCutOut, 'cut-in': atCutIn, outlet, loop } = pump.solutions;
  // At a design flow the outlets throttle the pump, so only a solution of no flow concerns it.
  const atOutlet = network.seriesFlow || outlet?.flowGpm === 0 ? outlet : null;
  return (
    findSolutionFinding(pump, curve, atCutOut ?? loop ?? atOutlet) ??
    (atCutIn?.bound === 'above' ? findSolutionFinding(pump, curve, atCutIn) : null) ??
    findRangeFinding(pump, curve)
  );
}

function findBoostFinding(network: Network, pump: PumpNode): Finding | null {
  const { tank, boostPsi } = pump;
  const location = getNodeLocation(pump);
  if (network.input.source.kind === 'loop') {
    const { requiredPsi } = findBoostRequirement(network, pump);
    if (!isKnown(boostPsi) || !exceedsLimit(requiredPsi, boostPsi)) return null;
    const headFt = boostPsi / PSI_PER_FOOT_OF_HEAD;
    return createFinding('pump-short', location, headFt, requiredPsi / PSI_PER_FOOT_OF_HEAD);
  }
  if (!tank || pump.solutions['cut-out']) return null;
  const reachedPsi = getInlet(network, tank).flowingPsi;
  if (!isKnown(reachedPsi)) return findFlowingGap(network, pump);
  return exceedsLimit(tank.cutOutPsi, reachedPsi)
    ? createFinding('pump-misses-cut-out', location, reachedPsi, tank.cutOutPsi)
    : null;
}

export function listPumpFindings(network: Network, pump: PumpNode): Finding[] {
  const findings = [
    pump.curve && findCurveFinding(network, pump, pump.curve),
    findBoostFinding(network, pump),
  ];
  return findings.filter((finding) => finding !== null);
}
