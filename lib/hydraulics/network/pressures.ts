import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import {
  getInlet,
  isKnown,
  UNKNOWN_PSI,
  type Network,
  type NetworkNode,
  type PumpNode,
  type TankNode,
} from './nodes';

/** The nodes between `tank` and its pump, both excluded. */
function listDischargeNodes({ chargingNodes, pump }: TankNode): NetworkNode[] {
  return pump ? chargingNodes.slice(chargingNodes.indexOf(pump) + 1, -1) : [];
}

/** The tank at cut-in, unless the pump cannot hold that or the supply alone gives more. */
function calculateTankFlowingPsi(network: Network, tank: TankNode, inletPsi: number): number {
  const { pump, cutInPsi } = tank;
  if (!pump || (!pump.isImplied && !isKnown(inletPsi))) return inletPsi;
  const unboostedPsi = listDischargeNodes(tank).reduce(
    (pressurePsi, node) => calculateFlowingPsi(network, node, pressurePsi),
    getInlet(network, pump).flowingPsi,
  );
  return Math.max(pump.isImplied ? cutInPsi : Math.min(inletPsi, cutInPsi), unboostedPsi);
}

function calculateFlowingPsi(network: Network, node: NetworkNode, inletPsi: number): number {
  switch (node.kind) {
    case 'pipe':
    case 'loss':
      return inletPsi - node.dropPsi;
    case 'pump':
      return inletPsi + node.boostPsi;
    case 'valve':
      return Math.min(inletPsi, node.settingPsi) - node.input.falloffPsi;
    case 'tank':
      return calculateTankFlowingPsi(network, node, inletPsi);
  }
}

/** The node's parent must be up to date. */
export function updateFlowingPressure(network: Network, node: NetworkNode): void {
  node.flowingPsi = calculateFlowingPsi(network, node, getInlet(network, node).flowingPsi);
}

export function isConstantPressure({ input, curve }: PumpNode): boolean {
  return input.control === 'constant-pressure' && !curve;
}

export function hasShutoffHead({ curve }: PumpNode): boolean {
  return curve?.minFlowGpm === 0;
}

function setStaticBounds(node: NetworkNode, staticPsi: number, maxStaticPsi: number): void {
  node.staticPsi = staticPsi;
  node.maxStaticPsi = maxStaticPsi;
}

function updatePumpStatic(pump: PumpNode, { staticPsi, maxStaticPsi }: Network['source']): void {
  const { curve, flowingPsi } = pump;
  if (pump.tank) {
    // The unboosted pressure continues to the tank, which then overwrites these nodes.
    setStaticBounds(pump, staticPsi, maxStaticPsi);
  } else if (isConstantPressure(pump)) {
    const maxPsi = isKnown(flowingPsi) ? Math.max(maxStaticPsi, flowingPsi) : Infinity;
    setStaticBounds(pump, Math.max(staticPsi, flowingPsi), maxPsi);
  } else {
    const boostPsi = curve
      ? curve.getHeadFt(curve.minFlowGpm) * PSI_PER_FOOT_OF_HEAD
      : Math.max(0, pump.boostPsi);
    const maxPsi = hasShutoffHead(pump) ? maxStaticPsi + boostPsi : Infinity;
    setStaticBounds(pump, staticPsi + boostPsi, maxPsi);
  }
}

function updateTankStatic(tank: TankNode, unboosted: Network['source']): void {
  const staticPsi = Math.max(tank.cutOutPsi, unboosted.staticPsi);
  const maxStaticPsi = Math.max(tank.cutOutPsi, unboosted.maxStaticPsi);
  for (const node of [tank, tank.pump, ...listDischargeNodes(tank)]) {
    if (!node) continue;
    const depthPsi = (tank.elevationFt - node.elevationFt) * PSI_PER_FOOT_OF_HEAD;
    // Upstream of a valve, the unboosted pressure can exceed the tank's.
    const isTank = node === tank;
    setStaticBounds(
      node,
      Math.max(staticPsi + depthPsi, isTank ? UNKNOWN_PSI : node.staticPsi),
      Math.max(maxStaticPsi + depthPsi, isTank ? UNKNOWN_PSI : node.maxStaticPsi),
    );
  }
}

/** Requires the flowing pressures, which a constant-pressure pump holds at no flow. */
export function assignStaticPressures(network: Network): void {
  for (const node of network.nodes) {
    const inlet = getInlet(network, node);
    if (node.kind === 'pump') {
      updatePumpStatic(node, inlet);
    } else if (node.kind === 'tank') {
      updateTankStatic(node, inlet);
    } else if (node.kind === 'valve') {
      const { settingPsi } = node;
      const maxPsi = Math.min(inlet.maxStaticPsi, settingPsi);
      setStaticBounds(node, Math.min(inlet.staticPsi, settingPsi), maxPsi);
    } else {
      const risePsi = (node.elevationFt - (node.parent?.elevationFt ?? 0)) * PSI_PER_FOOT_OF_HEAD;
      setStaticBounds(node, inlet.staticPsi - risePsi, inlet.maxStaticPsi - risePsi);
    }
  }
}

/** An outlet or, on a main, a junction that is not upstream of a valve or a tank. */
export function isStaticLimited({ input }: Network, node: NetworkNode): boolean {
  return (
    node.connections.length > 0 || (input.source.kind === 'main' && !node.hasRegulatorDownstream)
  );
}
