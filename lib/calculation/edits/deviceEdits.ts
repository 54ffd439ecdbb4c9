import type { DeviceDocument, PipeDocument, SystemDocument } from '../document';
import { listFieldKeys, type Fields } from '../fields';
import {
  findDevice,
  findPipe,
  getFirstPipe,
  listChildren,
  listPipeDevices,
  listPipeOutlets,
  listPipesInOrder,
} from '../tree';
import { swapItems, updateDevice } from './update';

export type DevicePlacement = Pick<DeviceDocument, 'pipeId' | 'position'>;
export type NewDevice = Omit<DeviceDocument, keyof DevicePlacement | 'fields'> & {
  fields?: Fields;
};

/** The usual order of the devices at one position. An open source has no pressure before its pump. */
const DEVICE_ORDERS: Record<'main' | 'open' | 'loop', DeviceDocument['kind'][]> = {
  main: ['loss', 'pump', 'tank', 'valve', 'heater'],
  open: ['pump', 'tank', 'loss', 'valve', 'heater'],
  loop: ['pump', 'tank', 'loss', 'valve', 'heater'],
};

/** The pipes from the source to the first branch or outlet. */
function listTrunk(document: SystemDocument): PipeDocument[] {
  const pipes = listPipesInOrder(document);
  const endIndex = pipes.findIndex(
    ({ id }) =>
      listChildren(document, id).length !== 1 ||
      listPipeOutlets(document, id).some((outlet) => !outlet.isReference),
  );
  return pipes.slice(0, endIndex + 1);
}

export function findDefaultPlacement(
  document: SystemDocument,
  kind: DeviceDocument['kind'],
): DevicePlacement {
  const trunk = listTrunk(document);
  const source: DevicePlacement = { pipeId: getFirstPipe(document).id, position: 'inlet' };
  const trunkEnd: DevicePlacement = { pipeId: trunk.at(-1)?.id ?? source.pipeId, position: 'end' };
  const findLast = (isMatch: (device: DeviceDocument) => boolean): DevicePlacement => {
    const devices = trunk.flatMap(({ id }) => listPipeDevices(document, id));
    const { pipeId, position } = devices.filter(isMatch).at(-1) ?? source;
    return { pipeId, position };
  };
  const isOpen = document.system.sourceKind === 'open';

  switch (kind) {
    case 'loss':
      return isOpen ? findLast((device) => device.kind === 'tank') : source;
    case 'heater':
      return source;
    case 'pump':
      return isOpen ? source : findLast((device) => device.lossKind === 'meter');
    case 'tank':
      return isOpen ? trunkEnd : findLast((device) => device.kind === 'pump');
    case 'valve':
      return findLast(
        (device) => device.lossKind === 'meter' || device.kind === 'pump' || device.kind === 'tank',
      );
  }
}

/** Inserts `device` before the first device at its position that usually comes after it. */
function insertDevice(document: SystemDocument, device: DeviceDocument): SystemDocument {
  const order = DEVICE_ORDERS[document.system.sourceKind];
  const devices = document.devices.filter(({ id }) => id !== device.id);
  const nextIndex = devices.findIndex(
    ({ pipeId, position, kind }) =>
      pipeId === device.pipeId &&
      position === device.position &&
      order.indexOf(kind) > order.indexOf(device.kind),
  );
  devices.splice(nextIndex === -1 ? devices.length : nextIndex, 0, device);
  return { ...document, devices };
}

export function addDevice(
  document: SystemDocument,
  device: NewDevice,
  placement = findDefaultPlacement(document, device.kind),
): SystemDocument {
  if (findDevice(document, device.id) || !findPipe(document, placement.pipeId)) return document;
  return insertDevice(document, { fields: {}, ...device, ...placement });
}

export function removeDevice(document: SystemDocument, id: string): SystemDocument {
  if (!findDevice(document, id)) return document;
  return { ...document, devices: document.devices.filter((device) => device.id !== id) };
}

export function placeDevice(
  document: SystemDocument,
  id: string,
  { pipeId, position }: DevicePlacement,
): SystemDocument {
  const device = findDevice(document, id);
  const isThere = device?.pipeId === pipeId && device.position === position;
  if (!device || isThere || !findPipe(document, pipeId)) return document;
  return insertDevice(document, { ...device, pipeId, position });
}

/** Exchanges a device with its neighbor at the same position, upstream (-1) or downstream (1). */
export function reorderDevice(document: SystemDocument, id: string, step: -1 | 1): SystemDocument {
  const device = findDevice(document, id);
  if (!device) return document;
  const row = listPipeDevices(document, device.pipeId);
  const neighbor = row[row.indexOf(device) + step];
  if (neighbor?.position !== device.position) return document;
  return { ...document, devices: swapItems(document.devices, device, neighbor) };
}

/** The number of rows of a pump's curve, up to the last that holds text. */
export function countCurveRows({ fields }: DeviceDocument): number {
  const keys = [...listFieldKeys(fields, 'curveFlow'), ...listFieldKeys(fields, 'curveHead')];
  return Math.max(0, ...keys.map((key) => Number(key) + 1));
}

/** Later rows move up by one. */
export function removeCurvePoint(
  document: SystemDocument,
  deviceId: string,
  rowIndex: number,
): SystemDocument {
  const device = findDevice(document, deviceId);
  const rowCount = device ? countCurveRows(device) : 0;
  if (!device || rowIndex >= rowCount) return document;
  const fields = { ...device.fields };
  for (let index = rowIndex; index < rowCount; index += 1) {
    for (const family of ['curveFlow', 'curveHead'] as const) {
      const next = fields[`${family}:${index + 1}`];
      if (next) fields[`${family}:${index}`] = next;
      else delete fields[`${family}:${index}`];
    }
  }
  return updateDevice(document, deviceId, { fields });
}
