import { METERS } from '../../catalog/meters';
import {
  findEquivalentSize,
  findNearestPipeSize,
  findPipeType,
  getDefaultPipeTypeId,
  listPipeTypes,
} from '../../catalog/pipeSizes';
import type { PipeType } from '../../catalog/pipeTypes';
import { TANK_SWITCHES } from '../defaults';
import type { DeviceInput, PipeInput, SystemInput } from '../input';
import { MAX_STATIC_PRESSURE_PSI } from '../limits';
import { findDefaultPlacement } from '../placement';
import type { RemedyEdit } from './outcome';
import { isSelfSizingPump, isSizeFixed, type PipeNode, type SolvedDevice } from './systemTree';

/** Added to a shortfall at the largest sizes, so that the remedy works with practical sizes. */
const FRICTION_ALLOWANCE_PSI = 5;

/** Edits of one kind, in order of preference. Only the first that works is offered. */
export type Alternatives = RemedyEdit[];

export function listUnlockEdits(nodes: Iterable<PipeNode>): Alternatives {
  const sizeIds: Record<string, string> = {};
  for (const { input, result } of [...nodes].filter(isSizeFixed)) {
    sizeIds[input.id] = findNearestPipeSize(input.pipeTypeId, result.diameterIn).id;
  }
  const pipeIds = Object.keys(sizeIds);
  return pipeIds.length > 0 ? [{ kind: 'unlock-pipes', pipeIds, sizeIds }] : [];
}

/** Empty where `type` is not made in the size of one of `pipes`. */
function createTypeEdit(pipes: readonly PipeInput[], { id, materialId }: PipeType): RemedyEdit[] {
  const isMade = ({ pipeTypeId, sizeId }: PipeInput): boolean =>
    sizeId === null || findEquivalentSize(pipeTypeId, sizeId, id) !== undefined;
  if (pipes.length === 0 || !pipes.every(isMade)) return [];
  const pipeIds = pipes.map((pipe) => pipe.id);
  return [{ kind: 'change-pipe-type', pipeIds, materialId, pipeTypeId: id }];
}

/** For `node` and `others`: another type of `node`'s material, or copper for all of them. */
export function listTypeEdits(
  node: PipeNode | undefined,
  others: readonly PipeNode[],
): Alternatives {
  if (!node) return [];
  const { materialId, pipeTypeId } = node.input;
  const unitSystem = findPipeType(pipeTypeId)?.unitSystem ?? 'us';
  const pipes = [...new Set([node, ...others])].map(({ input }) => input);
  const sameType = pipes.filter((pipe) => pipe.pipeTypeId === pipeTypeId);
  const notCopper = pipes.filter((pipe) => pipe.materialId !== 'copper');
  const copper = findPipeType(getDefaultPipeTypeId('copper', unitSystem));
  return [
    ...listPipeTypes(materialId, unitSystem)
      .filter((type) => type.id !== pipeTypeId && type.unitSystem === unitSystem)
      .flatMap((type) => createTypeEdit(sameType, type)),
    ...(copper ? createTypeEdit(notCopper, copper) : []),
  ];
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
export function listDeviceEdits(device: SolvedDevice, shortfallPsi: number | null): Alternatives[] {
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

export function listSourceEdits(input: SystemInput, shortfallPsi: number): Alternatives[] {
  const { kind, lowestPsi, highestPsi } = input.source;
  const raisedPsi = Math.ceil((lowestPsi ?? Infinity) + shortfallPsi + FRICTION_ALLOWANCE_PSI);
  const canRaise = kind === 'main' && raisedPsi <= (highestPsi ?? MAX_STATIC_PRESSURE_PSI);
  const hasPump = input.devices.some((device) => device.kind === 'pump');
  return [
    hasPump ? [] : [{ kind: 'add-pump', placement: findDefaultPlacement(input, 'pump') }],
    canRaise ? [{ kind: 'raise-supply', lowestPsi: raisedPsi }] : [],
  ];
}
