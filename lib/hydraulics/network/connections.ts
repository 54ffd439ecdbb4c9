import { getFixture, usesSupply, type SupplyKind } from '../../catalog/fixtures';
import { getMinimumSizeIn, getRequiredPressurePsi } from '../../demand/requirements';
import type { OutletInput } from '../input';
import { getLastNode, type Connection, type Network, type PipeNode } from './nodes';

export function getPipeNode({ pipesById }: Network, pipeId: string): PipeNode {
  const pipe = pipesById.get(pipeId);
  if (!pipe) throw new RangeError(`pipeId ${pipeId} is not in input.pipes`);
  return pipe;
}

function listFixtureIds({ fixtureCounts }: OutletInput): string[] {
  return Object.keys(fixtureCounts).filter((fixtureId) => (fixtureCounts[fixtureId] ?? 0) > 0);
}

function addConnection(network: Network, connection: Connection): void {
  if (network.input.flowGoal === 'open-outlet') connection.requiredPsi = 0;
  getLastNode(connection.pipe).connections.push(connection);
  network.connections.push(connection);
}

function addOutletSide(
  network: Network,
  outlet: OutletInput,
  fixtureIds: readonly string[],
  pipeId: string,
  side: SupplyKind,
): void {
  const { demandMethod } = network.input;
  const pipe = getPipeNode(network, pipeId);
  const requiredPsi = outlet.requiredPsi ?? getRequiredPressurePsi(fixtureIds, side, demandMethod);
  addConnection(network, { outlet, pipe, side, requiredPsi });
  if (fixtureIds.length === 0) return;

  const minimumSizeIn = getMinimumSizeIn(fixtureIds, side, demandMethod) ?? 0;
  let served: PipeNode | null = pipe;
  for (; served && served.fixtureMinimumSizeIn < minimumSizeIn; served = served.parentPipe) {
    served.fixtureMinimumSizeIn = minimumSizeIn;
  }
}

/** A side is unused when the outlet's whole load is fixtures with no connection on that side. */
function isSideUsed(outlet: OutletInput, fixtureIds: readonly string[], side: SupplyKind): boolean {
  return (
    fixtureIds.length === 0 ||
    outlet.typedFixtureUnits > 0 ||
    (side === 'cold' && outlet.continuousFlowGpm > 0) ||
    fixtureIds.some((fixtureId) => usesSupply(getFixture(fixtureId), side))
  );
}

/** Adds each used side of each outlet, and a connection for each leaf pipe that has none. */
export function attachConnections(network: Network): void {
  for (const outlet of network.input.outlets) {
    if (outlet.isReference) continue;
    const fixtureIds = listFixtureIds(outlet);
    if (outlet.hotPipeId === null) {
      addOutletSide(network, outlet, fixtureIds, outlet.pipeId, outlet.supplyKind);
      continue;
    }
    if (isSideUsed(outlet, fixtureIds, 'cold')) {
      addOutletSide(network, outlet, fixtureIds, outlet.pipeId, 'cold');
    }
    if (isSideUsed(outlet, fixtureIds, 'hot')) {
      addOutletSide(network, outlet, fixtureIds, outlet.hotPipeId, 'hot');
    }
  }
  for (const pipe of network.pipes) {
    if (pipe.childPipes.length === 0 && getLastNode(pipe).connections.length === 0) {
      addConnection(network, { outlet: null, pipe, side: 'total', requiredPsi: null });
    }
  }
}
