import { exceedsLimit } from '../../units/compare';
import { createCheck, createFinding, type Check, type Finding } from '../findings';
import { MAX_METHOD_DIFFERENCE } from '../limits';
import { findOverrideMethod } from '../network/createNodes';
import {
  getConnectionLocation,
  getLastNode,
  type Connection,
  type Network,
  type PipeNode,
} from '../network/nodes';
import { updateNodes } from '../network/operatingFlows';
import { updateFlowingPressure } from '../network/pressures';
import { calculatePipeLoss, getOtherMethod } from '../pipeLoss';
import { isWithinMethodRange } from './notes';

/** How much more `pipe` loses by the other method. 0 where that method does not apply to it. */
function calculateExtraFrictionPsi(pipe: PipeNode): number {
  if (pipe.chargedTank || findOverrideMethod(pipe.input) !== null) return 0;
  const method = getOtherMethod(pipe.method);
  const { flowGpm, diameterIn, tempF, cValue, roughnessMm, friction } = pipe;
  const lengthFt = pipe.input.lengthFt + friction.equivalentLengthFt;
  const other = calculatePipeLoss({
    flowGpm,
    diameterIn,
    lengthFt,
    cValue,
    roughnessMm,
    method,
    tempF,
  });
  return isWithinMethodRange(pipe, method, other)
    ? other.pressureLossPsi - friction.frictionPsi
    : 0;
}

/** The sum of `valuesPsi` from the last tank to each pipe. Both are by `PipeNode.index`. */
function sumAlongPaths({ pipes }: Network, valuesPsi: readonly number[]): number[] {
  const sumsPsi: number[] = [];
  for (const { index, parentPipe, chargedTank } of pipes) {
    const upstreamPsi = parentPipe ? (sumsPsi[parentPipe.index] ?? 0) : 0;
    sumsPsi.push(chargedTank ? 0 : (valuesPsi[index] ?? 0) + upstreamPsi);
  }
  return sumsPsi;
}

/** The connections whose friction since the last tank is over 20% higher by the other method. */
function listSensitiveConnections(network: Network, extrasPsi: readonly number[]): Connection[] {
  const frictionsPsi = network.pipes.map(({ friction }) => friction.frictionPsi);
  const pathExtrasPsi = sumAlongPaths(network, extrasPsi);
  const pathFrictionsPsi = sumAlongPaths(network, frictionsPsi);
  return network.connections.filter(({ pipe: { index } }) =>
    exceedsLimit(pathExtrasPsi[index] ?? 0, MAX_METHOD_DIFFERENCE * (pathFrictionsPsi[index] ?? 0)),
  );
}

/**
 * For a system whose outlet pressure passes. Flows and equipment are held, and each pipe takes the
 * other method's friction where it is within that method's range.
 */
export function checkMethod(network: Network): Check | null {
  const extrasPsi = network.pipes.map(calculateExtraFrictionPsi);
  const connections = listSensitiveConnections(network, extrasPsi);
  if (connections.length === 0) return null;

  for (const pipe of network.pipes) pipe.dropPsi += extrasPsi[pipe.index] ?? 0;
  for (const node of network.nodes) updateFlowingPressure(network, node);
  const findings = connections.flatMap((connection): Finding | Finding[] => {
    const { flowingPsi } = getLastNode(connection.pipe);
    const requiredPsi = connection.requiredPsi ?? 0;
    const location = getConnectionLocation(connection);
    return exceedsLimit(requiredPsi, flowingPsi)
      ? createFinding('other-method-short', location, flowingPsi, requiredPsi)
      : [];
  });
  updateNodes(network, network.nodes);
  return findings.length > 0 ? createCheck('method', findings) : null;
}
