import type { DeviceInput, SystemInput } from '../input';
import type { SystemResult } from '../result';
import { collectPipeIds, listBlockingFindings, PRESSURE_CHECK_IDS } from './blockingFindings';
import { applyValves, solveInput } from './inputEdits';
import type { ProposedValve } from './outcome';
import {
  collectUpstream,
  findUpstreamDevice,
  isMeter,
  isPressureSource,
  listPipeNodes,
  type PipeNode,
} from './systemTree';

interface Site {
  node: PipeNode;
  position: DeviceInput['position'];
}

function setsPressure(device: DeviceInput): boolean {
  return isPressureSource(device) || device.kind === 'valve';
}

/** The valve is last at its position, but ahead of a heater that no pump or tank follows. */
function createValve({ node, position }: Site): ProposedValve {
  const devices = node.devices
    .map(({ input }) => input)
    .filter((device) => device.position === position);
  const heater = devices
    .slice(devices.findLastIndex(setsPressure) + 1)
    .find(({ kind }) => kind === 'heater');
  const pipeId = node.input.id;
  const deviceId = `proposed-valve-${position}-${pipeId}`;
  return { deviceId, pipeId, position, beforeDeviceId: heater?.id ?? null };
}

/** A valve does not go upstream of a pump, a tank, another valve or the system's only meter. */
function createSiteFilter(nodes: readonly PipeNode[], input: SystemInput): (site: Site) => boolean {
  const meters = input.devices.filter(isMeter);
  const precedesValve = (device: DeviceInput): boolean =>
    setsPressure(device) || (meters.length === 1 && device === meters[0]);
  const upstream = collectUpstream(nodes, ({ devices }) =>
    devices.some((device) => precedesValve(device.input)),
  );
  return ({ node, position }) =>
    !node.children.some((child) => upstream.has(child)) &&
    (position === 'end' ||
      !node.devices.some(
        ({ input: device }) => device.position === 'end' && precedesValve(device),
      ));
}

/** The sites whose valve leaves enough pressure downstream. No site is upstream of another. */
function selectViableSites(
  sites: readonly Site[],
  nodes: readonly PipeNode[],
  input: SystemInput,
): Site[] {
  const result = sites.length > 0 ? solveInput(applyValves(input, sites.map(createValve))) : null;
  if (!result) return [];
  const failingIds = collectPipeIds(listBlockingFindings(result, PRESSURE_CHECK_IDS));
  const failing = collectUpstream(nodes, (node) => failingIds.has(node.input.id));
  return sites.filter(({ node }) => !failing.has(node));
}

/**
 * Valves for the overpressure in `trial` that no valve regulates yet, at the sites nearest the
 * source that still meet their outlets. Sites are tested one depth at a time, in `largestInput`:
 * the same system with its largest sizes. An outlet that no viable site covers gets a valve at its
 * own pipe's end.
 */
export function* placeValves(
  trial: SystemResult,
  largestInput: SystemInput,
): Generator<void, ProposedValve[]> {
  const nodes = listPipeNodes(trial);
  const overpressureIds = collectPipeIds(listBlockingFindings(trial, ['static-pressure']));
  const isUnregulated = (node: PipeNode): boolean =>
    overpressureIds.has(node.input.id) &&
    findUpstreamDevice(node, 'end', setsPressure)?.input.kind !== 'valve';
  const affected = collectUpstream(
    nodes,
    (node) => isUnregulated(node) || (!node.parent && overpressureIds.has(null)),
  );
  const listInletSites = (candidates: readonly PipeNode[]): Site[] =>
    candidates.filter((node) => affected.has(node)).map((node) => ({ node, position: 'inlet' }));
  const isAllowed = createSiteFilter(nodes, trial.input);

  const valves: ProposedValve[] = [];
  let sites = listInletSites(nodes.filter(({ parent }) => !parent));
  while (sites.length > 0) {
    const input = applyValves(largestInput, valves);
    const viable = new Set(selectViableSites(sites.filter(isAllowed), nodes, input));
    const nextSites: Site[] = [];
    for (const site of sites) {
      const { node, position } = site;
      if (viable.has(site)) {
        valves.push(createValve(site));
      } else if (position === 'inlet') {
        nextSites.push({ node, position: 'end' });
      } else {
        if (isUnregulated(node) && node.connections.length > 0) valves.push(createValve(site));
        nextSites.push(...listInletSites(node.children));
      }
    }
    sites = nextSites;
    yield;
  }
  return valves;
}
