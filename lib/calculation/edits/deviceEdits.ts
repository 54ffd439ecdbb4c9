import { findDefaultLocation, findNextDeviceId } from '../../hydraulics/placement';
import type { DeviceDocument, SystemDocument } from '../document';
import { listFieldKeys, type Fields } from '../fields';
import { findDevice, findPipe, listPipeDevices, listPipesInOrder } from '../tree';
import { swapItems, updateDevice } from './update';

export type DevicePlacement = Pick<DeviceDocument, 'pipeId' | 'position'>;
export type NewDevice = Omit<DeviceDocument, keyof DevicePlacement | 'fields'> & {
  fields?: Fields;
};

export function findDefaultPlacement(
  document: SystemDocument,
  kind: DeviceDocument['kind'],
): DevicePlacement {
  const outlets = document.outlets.map(({ pipeId, hotPipeId = null, isReference = false }) => ({
    pipeId,
    hotPipeId,
    isReference,
  }));
  const source = { kind: document.system.sourceKind };
  const pipes = listPipesInOrder(document);
  return findDefaultLocation({ source, pipes, devices: document.devices, outlets }, kind);
}

/** A null `beforeDeviceId` puts `device` last at its position. */
export function insertDevice(
  document: SystemDocument,
  device: DeviceDocument,
  beforeDeviceId: string | null,
): SystemDocument {
  const devices = document.devices.filter(({ id }) => id !== device.id);
  const index = devices.findIndex(({ id }) => id === beforeDeviceId);
  devices.splice(index === -1 ? devices.length : index, 0, device);
  return { ...document, devices };
}

function insertInUsualOrder(document: SystemDocument, device: DeviceDocument): SystemDocument {
  const system = { source: { kind: document.system.sourceKind }, devices: document.devices };
  return insertDevice(document, device, findNextDeviceId(system, device.kind, device));
}

export function addDevice(
  document: SystemDocument,
  device: NewDevice,
  placement = findDefaultPlacement(document, device.kind),
): SystemDocument {
  if (findDevice(document, device.id) || !findPipe(document, placement.pipeId)) return document;
  return insertInUsualOrder(document, { fields: {}, ...device, ...placement });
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
  return insertInUsualOrder(document, { ...device, pipeId, position });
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
