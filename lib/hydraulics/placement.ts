import type { DeviceKind, DevicePosition, LossKind, SourceKind } from './input';

export interface DeviceLocation {
  pipeId: string;
  position: DevicePosition;
}

export interface DefaultPlacement extends DeviceLocation {
  /** Null for the last device at that position. */
  beforeDeviceId: string | null;
}

type PlacedDevice = DeviceLocation & { id: string; kind: DeviceKind; lossKind?: LossKind | null };

/** The part of a system that placement reads. A `SystemInput` has these fields. */
export interface PlacementInput {
  source: { kind: SourceKind };
  /** In depth-first order. */
  pipes: readonly { id: string; parentId: string | null }[];
  devices: readonly PlacedDevice[];
  outlets: readonly { pipeId: string; hotPipeId: string | null; isReference: boolean }[];
}

/** The usual order of the devices at one position. An open source has no pressure before its pump. */
const DEVICE_ORDERS: Record<SourceKind, readonly DeviceKind[]> = {
  main: ['loss', 'pump', 'tank', 'valve', 'heater'],
  open: ['pump', 'tank', 'loss', 'valve', 'heater'],
  loop: ['pump', 'tank', 'loss', 'valve', 'heater'],
};

/** The inlet and the end of each pipe from the source to the first branch or outlet. */
function listTrunkLocations({ pipes, outlets }: PlacementInput): DeviceLocation[] {
  const locations: DeviceLocation[] = [];
  for (const { id } of pipes) {
    locations.push({ pipeId: id, position: 'inlet' }, { pipeId: id, position: 'end' });
    const hasOutlet = outlets.some(
      ({ isReference, pipeId, hotPipeId }) => !isReference && (pipeId === id || hotPipeId === id),
    );
    if (hasOutlet || pipes.filter(({ parentId }) => parentId === id).length !== 1) break;
  }
  return locations;
}

function isAt(device: DeviceLocation, { pipeId, position }: DeviceLocation): boolean {
  return device.pipeId === pipeId && device.position === position;
}

function isMeter({ kind, lossKind }: PlacedDevice): boolean {
  return kind === 'loss' && lossKind === 'meter';
}

export function findDefaultLocation(input: PlacementInput, kind: DeviceKind): DeviceLocation {
  const trunk = listTrunkLocations(input);
  const [source] = trunk;
  if (!source) throw new RangeError('input.pipes is empty');
  const findLast = (isMatch: (device: PlacedDevice) => boolean): DeviceLocation =>
    trunk
      .filter((location) => input.devices.some((item) => isAt(item, location) && isMatch(item)))
      .at(-1) ?? source;
  const isOpen = input.source.kind === 'open';

  switch (kind) {
    case 'loss':
      return isOpen ? findLast((device) => device.kind === 'tank') : source;
    case 'heater':
      return source;
    case 'pump':
      return isOpen ? source : findLast(isMeter);
    case 'tank':
      return isOpen ? (trunk.at(-1) ?? source) : findLast((device) => device.kind === 'pump');
    case 'valve':
      return findLast(
        (device) => isMeter(device) || device.kind === 'pump' || device.kind === 'tank',
      );
  }
}

/** The first device at `location` that usually comes after one of `kind`. */
export function findNextDeviceId(
  { source, devices }: Pick<PlacementInput, 'source' | 'devices'>,
  kind: DeviceKind,
  location: DeviceLocation,
): string | null {
  const order = DEVICE_ORDERS[source.kind];
  const next = devices.find(
    (device) => isAt(device, location) && order.indexOf(device.kind) > order.indexOf(kind),
  );
  return next?.id ?? null;
}

/**
 * Where a new device goes. A valve follows the meter, any pump and any tank. A tank follows the pump
 * on a main, and precedes the first branch or outlet on an open source.
 */
export function findDefaultPlacement(input: PlacementInput, kind: DeviceKind): DefaultPlacement {
  const location = findDefaultLocation(input, kind);
  return { ...location, beforeDeviceId: findNextDeviceId(input, kind, location) };
}
