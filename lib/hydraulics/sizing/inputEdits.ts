import { findPipeSize } from '../../catalog/pipeSizes';
import { calculateSystem } from '../calculateSystem';
import { DEFAULT_FALLOFF_PSI } from '../defaults';
import type { DeviceInput, PipeInput, SystemInput } from '../input';
import type { SystemResult } from '../result';
import type { ProposedValve, SizingProposal } from './outcome';

/** Null where `input` has a problem that prevents solving. */
export function solveInput(input: SystemInput): SystemResult | null {
  const outcome = calculateSystem(input);
  return 'result' in outcome ? outcome.result : null;
}

export function applySizes(input: SystemInput, sizeIds: Record<string, string>): SystemInput {
  const resizePipe = (pipe: PipeInput): PipeInput => {
    const size = findPipeSize(pipe.pipeTypeId, sizeIds[pipe.id] ?? null);
    return size ? { ...pipe, sizeId: size.id, diameterIn: size.diameterIn } : pipe;
  };
  return { ...input, pipes: input.pipes.map(resizePipe) };
}

export function updateDevice(
  input: SystemInput,
  deviceId: string,
  update: (device: DeviceInput) => DeviceInput,
): SystemInput {
  const devices = input.devices.map((device) => (device.id === deviceId ? update(device) : device));
  return { ...input, devices };
}

export function insertDevice(
  input: SystemInput,
  device: DeviceInput,
  beforeDeviceId: string | null,
): SystemInput {
  const devices = [...input.devices];
  const index = devices.findIndex(({ id }) => id === beforeDeviceId);
  devices.splice(index === -1 ? devices.length : index, 0, device);
  return { ...input, devices };
}

export function applyValves(input: SystemInput, valves: readonly ProposedValve[]): SystemInput {
  return valves.reduce(
    (edited, { deviceId, pipeId, position, beforeDeviceId }) =>
      insertDevice(
        edited,
        {
          id: deviceId,
          pipeId,
          position,
          name: null,
          kind: 'valve',
          settingPsi: null,
          falloffPsi: DEFAULT_FALLOFF_PSI,
        },
        beforeDeviceId,
      ),
    input,
  );
}

export function applyProposal(
  input: SystemInput,
  { sizeIds, valves }: Pick<SizingProposal, 'sizeIds' | 'valves'>,
): SystemInput {
  return applyValves(applySizes(input, sizeIds), valves);
}

/** `result.input` with each tank's resolved switch as a typed one. */
export function holdTankSwitches({ input, devices }: SystemResult): SystemInput {
  const holdSwitch = (device: DeviceInput, index: number): DeviceInput => {
    const solved = devices[index];
    if (device.kind !== 'tank' || solved?.kind !== 'tank') return device;
    return { ...device, cutInPsi: solved.cutInPsi, cutOutPsi: solved.cutOutPsi };
  };
  return { ...input, devices: input.devices.map(holdSwitch) };
}
