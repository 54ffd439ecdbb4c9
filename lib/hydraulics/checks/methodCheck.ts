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
import { calculatePipeFriction } from '../pipeFriction';
import { getOtherMethod } from '../pipeLoss';
import { isWithinMethodRange } from './notes';

/** How much more `pipe` loses by the other method. 0 where that method does not apply to it. */
function calculateExtraFrictionPsi({ input }: Network, pipe: PipeNode): number {
  if (pipe.chargedTank || findOverrideMethod(pipe.input) !== null) return 0;
  const method = getOtherMethod(pipe.method);
  const { flowGpm, tempF, cValue, roughnessMm } = pipe;
  const conditions = { flowGpm, tempF, method, cValue, roughnessMm };
  const other = calculatePipeFriction(pipe.input, pipe, conditions, input.fittingAllowancePercent);
  return isWithinMethodRange(pipe, method, other)
    ? other.frictionPsi - pipe.friction.frictionPsi
    : 0;
}

/** The connections whose friction since the last tank is over 20% higher by the other method. */
function listSensitiveConnections(network: Network, extrasPsi: readonly number[]): Connection[] {
  const pathExtrasPsi: number[] = [];
  const pathFrictionsPsi: number[] = [];
  for (const { index, parentPipe, chargedTank, friction } of network.pipes) {
    const sumPath = (sumsPsi: number[], ownPsi: number): number =>
      chargedTank ? 0 : ownPsi + (parentPipe ? (sumsPsi[parentPipe.index] ?? 0) : 0);
    pathExtrasPsi.push(sumPath(pathExtrasPsi, extrasPsi[index] ?? 0));
    pathFrictionsPsi.push(sumPath(pathFrictionsPsi, friction.frictionPsi));
  }
  return network.connections.filter(({ pipe: { index } }) =>
    exceedsLimit(pathExtrasPsi[index] ?? 0, MAX_METHOD_DIFFERENCE * (pathFrictionsPsi[index] ?? 0)),
  );
}

/**
 * For a system whose outlet pressure passes. Flows and equipment are held, and each pipe takes the
 * other method's friction where it is within that method's range.
 */
export function checkMethod(network: Network): Check | null {
  const extrasPsi = network.pipes.map((pipe) => calculateExtraFrictionPsi(network, pipe));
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
