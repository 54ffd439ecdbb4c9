import { exceedsLimit } from '../../units/compare';
import type { Network, NetworkNode } from './nodes';

/** Pressures at the start of a zone, which reaches as far as the next pump or tank. */
export interface ZoneRequirement {
  /** Meets every outlet that it can, and a pump's tank at cut-out. -Infinity where none is known. */
  outletPsi: number;
  /** Keeps every junction that it can at or above the minimum. */
  junctionPsi: number;
  /** A valve's setting keeps some outlet short at any pressure. */
  isLimitedByValve: boolean;
}

/** The zone downstream of `start`, or of the source where `start` is null. */
export function findZoneRequirement(
  network: Network,
  start: NetworkNode | null,
  minJunctionPsi: number,
): ZoneRequirement {
  const zone = { outletPsi: -Infinity, junctionPsi: minJunctionPsi, isLimitedByValve: false };

  // `dropPsi` is counted from the zone's start. `capPsi` is the most that the valves let through.
  const requireOutlet = (requiredPsi: number, dropPsi: number, capPsi: number): void => {
    if (exceedsLimit(requiredPsi, capPsi)) zone.isLimitedByValve = true;
    else zone.outletPsi = Math.max(zone.outletPsi, requiredPsi + dropPsi);
  };
  const visitOutlet = (node: NetworkNode, dropPsi: number, capPsi: number): void => {
    for (const { requiredPsi } of node.connections) {
      if (requiredPsi !== null) requireOutlet(requiredPsi, dropPsi, capPsi);
    }
    const minPsi = node.connections.length > 0 ? 0 : minJunctionPsi;
    if (capPsi >= minPsi) zone.junctionPsi = Math.max(zone.junctionPsi, minPsi + dropPsi);
    for (const child of node.children) visitInlet(child, dropPsi, capPsi);
  };
  const visitInlet = (node: NetworkNode, dropPsi: number, capPsi: number): void => {
    if (node.kind === 'tank') {
      if (node.pump === start) requireOutlet(node.cutOutPsi, dropPsi, capPsi);
    } else if (node.kind === 'valve') {
      const { falloffPsi } = node.input;
      visitOutlet(node, dropPsi + falloffPsi, Math.min(capPsi, node.settingPsi) - falloffPsi);
    } else if (node.kind !== 'pump') {
      visitOutlet(node, dropPsi + node.dropPsi, capPsi - node.dropPsi);
    }
  };

  if (start) visitOutlet(start, 0, Infinity);
  else for (const root of network.roots) visitInlet(root, 0, Infinity);
  return zone;
}

export function getRequiredPsi({ outletPsi, junctionPsi }: ZoneRequirement): number {
  return Math.max(outletPsi, junctionPsi);
}
