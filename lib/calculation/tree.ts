import { groupBy } from '../units/groupBy';
import {
  SYSTEM_ID,
  type DeviceDocument,
  type FieldOwner,
  type OutletDocument,
  type PipeDocument,
  type SystemDocument,
} from './document';

export function findPipe({ pipes }: SystemDocument, id: string | null): PipeDocument | undefined {
  return pipes.find((pipe) => pipe.id === id);
}

export function findDevice({ devices }: SystemDocument, id: string): DeviceDocument | undefined {
  return devices.find((device) => device.id === id);
}

export function findOutlet({ outlets }: SystemDocument, id: string): OutletDocument | undefined {
  return outlets.find((outlet) => outlet.id === id);
}

export function findOwner(document: SystemDocument, id: string): FieldOwner | undefined {
  if (id === SYSTEM_ID) return document.system;
  return findPipe(document, id) ?? findDevice(document, id) ?? findOutlet(document, id);
}

export function listChildren({ pipes }: SystemDocument, parentId: string | null): PipeDocument[] {
  return pipes.filter((pipe) => pipe.parentId === parentId);
}

/** The children of each pipe by its id. The key null holds the pipes that start at the source. */
export function groupChildren(pipes: readonly PipeDocument[]): Map<string | null, PipeDocument[]> {
  return groupBy(pipes, (pipe) => pipe.parentId);
}

function listDescendants({ pipes }: SystemDocument, parentId: string | null): PipeDocument[] {
  const childrenById = groupChildren(pipes);
  const descendants: PipeDocument[] = [];
  function visitChildren(id: string | null): void {
    for (const child of childrenById.get(id) ?? []) {
      descendants.push(child);
      visitChildren(child.id);
    }
  }
  visitChildren(parentId);
  return descendants;
}

/** Depth first from the source. */
export function listPipesInOrder(document: SystemDocument): PipeDocument[] {
  return listDescendants(document, null);
}

/** The pipe and everything downstream of it, depth first. */
export function listBranch(document: SystemDocument, pipeId: string): PipeDocument[] {
  const pipe = findPipe(document, pipeId);
  return pipe ? [pipe, ...listDescendants(document, pipeId)] : [];
}

/** The pipes from the source to `pipeId`, inclusive. */
export function listPipePath(document: SystemDocument, pipeId: string): PipeDocument[] {
  const path: PipeDocument[] = [];
  for (let pipe = findPipe(document, pipeId); pipe; pipe = findPipe(document, pipe.parentId))
    path.unshift(pipe);
  return path;
}

export function getFirstPipe({ pipes }: SystemDocument): PipeDocument {
  const pipe = pipes.find(({ parentId }) => parentId === null);
  if (!pipe) throw new RangeError('document.pipes has no pipe with a null parentId');
  return pipe;
}

export function getLastPipe(document: SystemDocument): PipeDocument {
  return listPipesInOrder(document).at(-1) ?? getFirstPipe(document);
}

export function isSeries({ pipes }: SystemDocument): boolean {
  return groupChildren(pipes).size === pipes.length;
}

/** Ids of the pipes downstream of a heater. */
export function listHotPipeIds(document: SystemDocument): Set<string> {
  const heaters = document.devices.filter((device) => device.kind === 'heater');
  const heatedEndIds = new Set<string | null>(heaters.map((heater) => heater.pipeId));
  const hotIds = new Set(
    heaters.filter((heater) => heater.position === 'inlet').map((heater) => heater.pipeId),
  );
  for (const { id, parentId } of listPipesInOrder(document)) {
    if (!heatedEndIds.has(parentId)) continue;
    hotIds.add(id);
    heatedEndIds.add(id);
  }
  return hotIds;
}

/** In flow order. */
export function listPipeDevices({ devices }: SystemDocument, pipeId: string): DeviceDocument[] {
  return sortByPosition(devices.filter((device) => device.pipeId === pipeId));
}

export function sortByPosition(devices: readonly DeviceDocument[]): DeviceDocument[] {
  return [
    ...devices.filter((device) => device.position === 'inlet'),
    ...devices.filter((device) => device.position === 'end'),
  ];
}

/** The outlets with either side at the end of `pipeId`. */
export function listPipeOutlets({ outlets }: SystemDocument, pipeId: string): OutletDocument[] {
  return outlets.filter((outlet) => outlet.pipeId === pipeId || outlet.hotPipeId === pipeId);
}
