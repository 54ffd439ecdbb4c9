import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import type { SolvedDevice } from './checks/equipmentCheck';
import { listNotes } from './checks/notes';
import { getMaxPressurePsi } from './checks/ratingCheck';
import { runChecks } from './checks/runChecks';
import { getSystemStatus } from './findings';
import type { SystemInput } from './input';
import { createDeviceResult, reportPressure } from './network/deviceResults';
import { calculateLoopLossPsi } from './network/deviceSettings';
import { getFlowSource, getMinimumSizeIn } from './network/flows';
import {
  getLastNode,
  isKnown,
  toNullable,
  type Connection,
  type Network,
  type PipeNode,
} from './network/nodes';
import { solveNetwork } from './network/solveNetwork';
import { findZoneRequirement, getRequiredPsi } from './network/zones';
import { findRatingPsi } from './pipeRating';
import type { InputProblem } from './problems';
import type { ConnectionResult, DeviceResult, PipeResult, SystemResult } from './result';

export type SystemOutcome = { result: SystemResult } | { problems: InputProblem[] };

function createPipeResult(network: Network, pipe: PipeNode): PipeResult {
  const { friction } = pipe;
  const end = getLastNode(pipe);
  return {
    id: pipe.input.id,
    isHot: pipe.isHot,
    tempF: pipe.tempF,
    method: pipe.method,
    flowGpm: pipe.flowGpm,
    flowSource: getFlowSource(network, pipe),
    demand: pipe.demand,
    continuousFlowGpm: pipe.continuousFlowGpm,
    sizeId: pipe.sizeId,
    diameterIn: pipe.diameterIn,
    minimumSizeIn: getMinimumSizeIn(pipe),
    cValue: pipe.cValue,
    roughnessMm: pipe.roughnessMm,
    equivalentLengthFt: friction.equivalentLengthFt,
    fittingLengthsFt: friction.fittingLengthsFt,
    velocityFps: friction.velocityFps,
    velocityLimitFps: pipe.velocityLimit.limitFps,
    frictionPsi: friction.frictionPsi,
    fittingLossPsi: friction.fittingLossPsi,
    reynolds: friction.reynolds,
    frictionFactor: friction.frictionFactor,
    distanceFt: pipe.distanceFt,
    elevationFt: pipe.elevationFt,
    pathFrictionPsi: pipe.pathFrictionPsi,
    pathDropPsi: end.pathDropPsi,
    flowingPsi: reportPressure(network, end.flowingPsi),
    staticPsi: reportPressure(network, end.staticPsi),
    maxPressurePsi: reportPressure(network, getMaxPressurePsi(network, pipe)),
    ratingPsi: findRatingPsi(pipe.input, pipe.sizeId, pipe.tempF),
  };
}

function createConnectionResult({ outlet, pipe, side, requiredPsi }: Connection): ConnectionResult {
  const { flowingPsi, staticPsi } = getLastNode(pipe);
  return {
    outletId: outlet?.id ?? null,
    pipeId: pipe.input.id,
    side,
    count: pipe.count,
    flowingPsi: toNullable(flowingPsi),
    staticPsi: toNullable(staticPsi),
    requiredPsi,
    marginPsi: requiredPsi === null ? null : toNullable(flowingPsi - requiredPsi),
  };
}

function listSolvedDevices(network: Network): SolvedDevice[] {
  return network.devices
    .filter((node) => node.kind !== 'pump' || !node.isImplied)
    .map((node) => ({ node, result: createDeviceResult(network, node) }));
}

function sortLikeInput({ input }: Network, devices: readonly SolvedDevice[]): DeviceResult[] {
  const resultsById = new Map(devices.map(({ result }) => [result.id, result]));
  return input.devices.flatMap(({ id }) => resultsById.get(id) ?? []);
}

function findRequiredSupplyPsi(network: Network): number | null {
  if (network.input.source.kind !== 'main' || network.pumps.length > 0) return null;
  const zone = findZoneRequirement(network, null, 0);
  return isKnown(zone.outletPsi) && !zone.isLimitedByValve ? getRequiredPsi(zone) : null;
}

/**
 * The flows, both pressures at every junction, the checks and the status of a system, with its
 * devices in place.
 * @throws RangeError where a pipe precedes its parent, or an outlet names no pipe.
 */
export function calculateSystem(input: SystemInput): SystemOutcome {
  const outcome = solveNetwork(input);
  if ('problems' in outcome) return outcome;
  const { network } = outcome;
  const devices = listSolvedDevices(network);
  const checks = runChecks(network, devices);
  return {
    result: {
      input,
      pipes: network.pipes.map((pipe) => createPipeResult(network, pipe)),
      devices: sortLikeInput(network, devices),
      connections: network.connections.map(createConnectionResult),
      checks,
      notes: listNotes(network, devices),
      status: getSystemStatus(checks),
      requiredSupplyPsi: findRequiredSupplyPsi(network),
      circulatorHeadFt:
        input.source.kind === 'loop' ? calculateLoopLossPsi(network) / PSI_PER_FOOT_OF_HEAD : null,
    },
  };
}
