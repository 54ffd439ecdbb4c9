import { METERS } from '../../catalog/meters';
import {
  findNearestPipeSize,
  findPipeType,
  getDefaultPipeTypeId,
  listPipeTypes,
} from '../../catalog/pipeSizes';
import { TANK_SWITCHES } from '../defaults';
import { measureExcess, type Finding } from '../findings';
import type { DeviceInput, SystemInput } from '../input';
import { MAX_STATIC_PRESSURE_PSI } from '../limits';
import { findDefaultPlacement } from '../placement';
import type { SystemResult } from '../result';
import { collectPipeIds, listBlockingFindings, PRESSURE_CHECK_IDS } from './blockingFindings';
import { listFixedSizeFindings, solveLargestSizes } from './failureCause';
import type { RemedyEdit, SizingCause } from './outcome';
import { listPermittedSizes } from './permittedSizes';
import {
  collectUpstream,
  isSelfSizingPump,
  isSizeFixed,
  listPipeNodes,
  type PipeNode,
  type SolvedDevice,
} from './systemTree';

/** Added to a shortfall at the largest sizes, so that the remedy works with practical sizes. */
const FRICTION_ALLOWANCE_PSI = 5;

/** Edits of one kind, in order of preference. Only the first that works is offered. */
export type Alternatives = RemedyEdit[];

function listUnlockEdits(nodes: Iterable<PipeNode>): Alternatives {
  const sizeIds: Record<string, string> = {};
  for (const { input, result } of [...nodes].filter(isSizeFixed)) {
    sizeIds[input.id] = findNearestPipeSize(input.pipeTypeId, result.diameterIn).id;
  }
  const pipeIds = Object.keys(sizeIds);
  return pipeIds.length > 0 ? [{ kind: 'unlock-pipes', pipeIds, sizeIds }] : [];
}

/** Other types of the same material, then copper, for the `failing` pipes of `node`'s type. */
function listTypeEdits(node: PipeNode, failing: readonly PipeNode[]): Alternatives {
  const { materialId, pipeTypeId } = node.input;
  const unitSystem = findPipeType(pipeTypeId)?.unitSystem ?? 'us';
  const sameType = failing.filter(({ input }) => input.pipeTypeId === pipeTypeId);
  const pipeIds = [...new Set([node, ...sameType])].map(({ input }) => input.id);
  const copper = findPipeType(getDefaultPipeTypeId('copper', unitSystem));
  return [...new Set([...listPipeTypes(materialId, unitSystem), ...(copper ? [copper] : [])])]
    .filter((type) => type.id !== pipeTypeId && type.unitSystem === unitSystem)
    .map((type) => ({
      kind: 'change-pipe-type',
      pipeIds,
      materialId: type.materialId,
      pipeTypeId: type.id,
    }));
}

function listMeterEdits(device: DeviceInput): Alternatives {
  if (device.kind !== 'loss' || device.meterSizeIn === null) return [];
  const { id: deviceId, meterSizeIn } = device;
  return METERS.filter(({ sizeIn }) => sizeIn > meterSizeIn).map(({ sizeIn }) => ({
    kind: 'enlarge-meter',
    deviceId,
    meterSizeIn: sizeIn,
  }));
}

/** `shortfallPsi` is null unless the cause is a lack of pressure. */
function listDeviceEdits(device: SolvedDevice, shortfallPsi: number | null): Alternatives[] {
  const { input, result } = device;
  const deviceId = input.id;
  switch (input.kind) {
    case 'pump':
      return isSelfSizingPump(device.input) ? [] : [[{ kind: 'resize-pump', deviceId }]];
    case 'valve': {
      const remove: RemedyEdit = { kind: 'remove-valve', deviceId };
      return [
        input.settingPsi === null ? [remove] : [{ kind: 'clear-valve-setting', deviceId }, remove],
      ];
    }
    case 'tank': {
      const cutInPsi = result.kind === 'tank' ? result.cutInPsi : 0;
      const switches = TANK_SWITCHES.filter((other) => other.cutInPsi !== cutInPsi).sort(
        (first, second) =>
          Math.abs(first.cutInPsi - cutInPsi) - Math.abs(second.cutInPsi - cutInPsi),
      );
      return [
        switches.map((other) => ({ kind: 'change-tank-switch', deviceId, ...other })),
        input.volumeGal === null ? [] : [{ kind: 'resize-tank', deviceId }],
      ];
    }
    case 'loss':
    case 'heater': {
      const meterEdits = listMeterEdits(input);
      const remainingPsi = -(result.changePsi ?? 0) - (shortfallPsi ?? Infinity);
      const lossPsi = Math.floor(remainingPsi - FRICTION_ALLOWANCE_PSI);
      if (meterEdits.length > 0 || lossPsi < 1) return [meterEdits];
      return [[{ kind: 'reduce-device-loss', deviceId, lossPsi }]];
    }
  }
}

function listSourceEdits(input: SystemInput, shortfallPsi: number): Alternatives[] {
  const { kind, lowestPsi, highestPsi } = input.source;
  const raisedPsi = Math.ceil((lowestPsi ?? Infinity) + shortfallPsi + FRICTION_ALLOWANCE_PSI);
  const canRaise = kind === 'main' && raisedPsi <= (highestPsi ?? MAX_STATIC_PRESSURE_PSI);
  const hasPump = input.devices.some((device) => device.kind === 'pump');
  return [
    hasPump ? [] : [{ kind: 'add-pump', placement: findDefaultPlacement(input, 'pump') }],
    canRaise ? [{ kind: 'raise-supply', lowestPsi: raisedPsi }] : [],
  ];
}

function selectNodes(nodes: readonly PipeNode[], findings: readonly Finding[]): PipeNode[] {
  const pipeIds = collectPipeIds(findings);
  return nodes.filter(({ input }) => pipeIds.has(input.id));
}

/** Edits that might remove `cause`. None has been tested yet. */
export function listRemedyCandidates(current: SystemResult, cause: SizingCause): Alternatives[] {
  const { input } = current;
  const nodes = listPipeNodes(current);
  const node = nodes.find((candidate) => candidate.input.id === cause.pipeId);
  const path = [...collectUpstream(nodes, (candidate) => candidate === node)].reverse();
  const listPathEdits = (shortfallPsi: number | null): Alternatives[] =>
    path.flatMap(({ devices }) => devices.flatMap((one) => listDeviceEdits(one, shortfallPsi)));
  const hasUserLimit = (input.coldVelocityLimitFps ?? input.hotVelocityLimitFps) !== null;
  const limitEdits: Alternatives = hasUserLimit ? [{ kind: 'clear-velocity-limits' }] : [];
  const failing = selectNodes(
    nodes,
    listBlockingFindings(current).filter((finding) => finding.cause === cause.finding?.cause),
  );
  const typeEdits = node ? listTypeEdits(node, failing) : [];

  switch (cause.kind) {
    case 'fixed-size':
      return [
        listUnlockEdits(selectNodes(nodes, listFixedSizeFindings(current, nodes))),
        limitEdits,
      ];
    case 'velocity':
      return [limitEdits, node ? listTypeEdits(node, []) : []];
    case 'size-unavailable':
      return [listUnlockEdits(node?.children ?? []), typeEdits];
    case 'variable-flow':
      return [listUnlockEdits(path), limitEdits];
    case 'rating':
      return [listUnlockEdits(failing), typeEdits, ...listPathEdits(null)];
    case 'static-pressure':
      return [listUnlockEdits(path), ...listPathEdits(null)];
    case 'friction':
    case 'no-friction-allowance': {
      const largest = solveLargestSizes(current, nodes, listPermittedSizes(nodes));
      const findings = listBlockingFindings(largest, PRESSURE_CHECK_IDS);
      const shortfallPsi = Math.max(0, ...findings.map(measureExcess));
      const pipeIds = collectPipeIds(findings);
      const upstream = collectUpstream(nodes, (candidate) => pipeIds.has(candidate.input.id));
      const frictionEdits = [listUnlockEdits(upstream), node ? listTypeEdits(node, path) : []];
      return [
        ...(cause.kind === 'friction' ? frictionEdits : []),
        ...listSourceEdits(input, shortfallPsi),
        ...listPathEdits(shortfallPsi),
      ];
    }
    case 'other-check': {
      const tanks = nodes.flatMap(({ devices }) =>
        path.some((onPath) => onPath.devices === devices)
          ? []
          : devices.filter(({ result }) => result.kind === 'tank'),
      );
      const isContinuity = cause.finding?.cause === 'flow-below-downstream';
      const pipeIds = failing.map((candidate) => candidate.input.id);
      if (isContinuity) return [[{ kind: 'clear-flows', pipeIds }]];
      if (!cause.finding?.deviceId) return [typeEdits];
      return [...listPathEdits(null), ...tanks.flatMap((tank) => listDeviceEdits(tank, null))];
    }
  }
}
