import { exceedsLimit } from '../../units/compare';
import { createCheck, createFinding, type Check, type Finding } from '../findings';
import { MAX_STATIC_PRESSURE_PSI, MIN_SUCTION_PSI } from '../limits';
import {
  getConnectionLocation,
  getLastNode,
  getNodeLocation,
  isKnown,
  type Connection,
  type Network,
  type NetworkNode,
} from '../network/nodes';
import { isStaticLimited } from '../network/pressures';
import { findFlowingGap, listStaticGaps } from './missingInputs';

/**
 * Typed fixture units stand for fixtures whose pressure is unknown, so without a typed pressure the
 * outlet can fail but not pass. The UPC's 15 psi covers them, except for flushometer valves.
 */
function hasUnknownFixtures({ input }: Network, { outlet, side }: Connection): boolean {
  if (!outlet || outlet.requiredPsi !== null || outlet.typedFixtureUnits === 0) return false;
  if (input.flowGoal === 'open-outlet') return false;
  return input.demandMethod === 'ipc' || (outlet.hasTypedFlushometers && side !== 'hot');
}

function findOutletFinding(network: Network, connection: Connection): Finding | null {
  const { seriesFlow } = network;
  const { pipe, requiredPsi } = connection;
  const { flowingPsi } = getLastNode(pipe);
  if (seriesFlow?.flowGpm === 0) {
    const location = getConnectionLocation(connection);
    return createFinding('no-delivery', location, flowingPsi, seriesFlow.targetPsi);
  }
  if (requiredPsi !== null && isKnown(flowingPsi) && exceedsLimit(requiredPsi, flowingPsi)) {
    return createFinding(
      'outlet-short',
      getConnectionLocation(connection),
      flowingPsi,
      requiredPsi,
    );
  }
  return requiredPsi === null || hasUnknownFixtures(network, connection)
    ? createFinding('no-required-pressure', getConnectionLocation(connection))
    : null;
}

/** An open outlet requires no pressure, so there the check is omitted unless it fails. */
export function checkOutletPressure(network: Network): Check | null {
  const { connections, input } = network;
  const unknown = connections.find(({ pipe }) => !isKnown(getLastNode(pipe).flowingPsi));
  const findings = unknown ? [findFlowingGap(network, getLastNode(unknown.pipe))] : [];
  for (const connection of connections) {
    const finding = findOutletFinding(network, connection);
    if (finding) findings.push(finding);
  }
  if (input.flowGoal === 'open-outlet' && findings.length === 0) return null;
  return createCheck('outlet-pressure', findings);
}

function createNegativeFinding({ input }: Network, node: NetworkNode): Finding {
  const location = getNodeLocation(node);
  const { flowingPsi } = node;
  // An outlet below atmospheric pressure admits air, so it cannot be part of a siphon.
  if (input.source.kind !== 'open' || node.connections.length > 0) {
    return createFinding('negative-pressure', location, flowingPsi, 0);
  }
  if (exceedsLimit(MIN_SUCTION_PSI, flowingPsi)) {
    return createFinding('suction-limit', location, flowingPsi, MIN_SUCTION_PSI);
  }
  return createFinding(node.hasPumpDownstream ? 'suction' : 'siphon', location, flowingPsi, 0);
}

export function checkJunctionPressure(network: Network): Check {
  const unknown = network.nodes.find(({ flowingPsi }) => !isKnown(flowingPsi));
  const findings = unknown ? [findFlowingGap(network, unknown)] : [];
  for (const node of network.nodes) {
    if (isKnown(node.flowingPsi) && exceedsLimit(0, node.flowingPsi)) {
      findings.push(createNegativeFinding(network, node));
    }
  }
  return createCheck('junction-pressure', findings);
}

function isAboveStaticLimit(pressurePsi: number): boolean {
  return exceedsLimit(pressurePsi, MAX_STATIC_PRESSURE_PSI);
}

export function checkStaticPressure(network: Network): Check {
  const { source, nodes, valves, tanks, input } = network;
  const findings: Finding[] = [];
  const isSourceLimited = input.source.kind === 'main' && valves.length + tanks.length === 0;
  if (isSourceLimited && isAboveStaticLimit(source.staticPsi)) {
    findings.push(
      createFinding('high-static-pressure', {}, source.staticPsi, MAX_STATIC_PRESSURE_PSI),
    );
  }

  let unbounded: NetworkNode | undefined;
  for (const node of nodes) {
    if (!isAboveStaticLimit(node.maxStaticPsi) || !isStaticLimited(network, node)) continue;
    if (!isAboveStaticLimit(node.staticPsi)) {
      unbounded = node;
      continue;
    }
    const [connection] = node.connections;
    const location = connection ? getConnectionLocation(connection) : getNodeLocation(node);
    findings.push(
      createFinding('high-static-pressure', location, node.staticPsi, MAX_STATIC_PRESSURE_PSI),
    );
  }
  if (unbounded) findings.push(...listStaticGaps(network, unbounded));
  return createCheck('static-pressure', findings);
}
