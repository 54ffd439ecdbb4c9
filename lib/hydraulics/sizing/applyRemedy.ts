import { MATERIALS } from '../../catalog/materials';
import { findEquivalentSize } from '../../catalog/pipeSizes';
import { DEFAULT_EFFICIENCY_PERCENT } from '../defaults';
import type { DeviceInput, PipeInput, SystemInput } from '../input';
import { applySizes, insertDevice, updateDevice } from './inputEdits';
import type { DevicePlacement, RemedyEdit } from './outcome';

type TypeChange = Extract<RemedyEdit, { kind: 'change-pipe-type' }>;

function updatePipes(
  input: SystemInput,
  pipeIds: readonly string[],
  update: (pipe: PipeInput) => PipeInput,
): SystemInput {
  const ids = new Set(pipeIds);
  return { ...input, pipes: input.pipes.map((pipe) => (ids.has(pipe.id) ? update(pipe) : pipe)) };
}

/** Keeps the trade size. A new material resets the overrides. */
function changePipeType(pipe: PipeInput, { materialId, pipeTypeId }: TypeChange): PipeInput {
  const jointTypeId = MATERIALS[materialId].jointTypeIds[0] ?? null;
  const overrides =
    materialId === pipe.materialId ? {} : { jointTypeId, cValue: null, roughnessMm: null };
  const changed = { ...pipe, ...overrides, materialId, pipeTypeId, ratingPsi: null };
  const size = findEquivalentSize(pipe.pipeTypeId, pipe.sizeId, pipeTypeId);
  return size ? { ...changed, sizeId: size.id, diameterIn: size.diameterIn } : changed;
}

function createPump({ pipeId, position }: DevicePlacement): DeviceInput {
  return {
    id: 'proposed-pump',
    pipeId,
    position,
    name: null,
    kind: 'pump',
    control: 'fixed-speed',
    boostPsi: null,
    efficiencyPercent: DEFAULT_EFFICIENCY_PERCENT,
    curve: null,
  };
}

export function applyRemedy(input: SystemInput, remedy: RemedyEdit): SystemInput {
  const patchDevice = (deviceId: string, fields: Record<string, number | null>): SystemInput =>
    updateDevice(input, deviceId, (device) => ({ ...device, ...fields }));

  switch (remedy.kind) {
    case 'unlock-pipes':
      return updatePipes(applySizes(input, remedy.sizeIds), remedy.pipeIds, (pipe) => ({
        ...pipe,
        isSizeLocked: false,
      }));
    case 'change-pipe-type':
      return updatePipes(input, remedy.pipeIds, (pipe) => changePipeType(pipe, remedy));
    case 'clear-flows':
      return updatePipes(input, remedy.pipeIds, (pipe) => ({ ...pipe, flowGpm: null }));
    case 'clear-velocity-limits':
      return { ...input, coldVelocityLimitFps: null, hotVelocityLimitFps: null };
    case 'raise-supply':
      return { ...input, source: { ...input.source, lowestPsi: remedy.lowestPsi } };
    case 'add-pump':
      return insertDevice(input, createPump(remedy.placement), remedy.placement.beforeDeviceId);
    case 'remove-valve':
      return { ...input, devices: input.devices.filter(({ id }) => id !== remedy.deviceId) };
    case 'resize-pump':
      return patchDevice(remedy.deviceId, { boostPsi: null, curve: null });
    case 'clear-valve-setting':
      return patchDevice(remedy.deviceId, { settingPsi: null });
    case 'change-tank-switch': {
      const { cutInPsi, cutOutPsi } = remedy;
      return patchDevice(remedy.deviceId, { cutInPsi, cutOutPsi, prechargePsi: null });
    }
    case 'resize-tank':
      return patchDevice(remedy.deviceId, { volumeGal: null });
    case 'enlarge-meter': {
      const { meterSizeIn } = remedy;
      return patchDevice(remedy.deviceId, { meterSizeIn, lossPsi: null, ratedFlowGpm: null });
    }
    case 'reduce-device-loss':
      return patchDevice(remedy.deviceId, { lossPsi: remedy.lossPsi, ratedFlowGpm: null });
  }
}
