import { createPipe } from '../createDocument';
import type { DeviceDocument, OutletDocument, PipeDocument, SystemDocument } from '../document';
import { findPipe, listBranch, listChildren, listPipeDevices } from '../tree';
import { mergeChanges, moveOutlets } from './update';

/** An outlet that loses its hot side draws its total load from the cold side. */
function disconnectOutlet(outlet: OutletDocument, pipeIds: Set<string>): OutletDocument[] {
  const { pipeId, hotPipeId } = outlet;
  if (hotPipeId === undefined) return pipeIds.has(pipeId) ? [] : [outlet];
  if (!pipeIds.has(pipeId)) {
    const changes = { hotPipeId: undefined, supplyKind: undefined };
    return [pipeIds.has(hotPipeId) ? mergeChanges(outlet, changes) : outlet];
  }
  if (pipeIds.has(hotPipeId)) return [];
  return [mergeChanges(outlet, { pipeId: hotPipeId, hotPipeId: undefined, supplyKind: 'hot' })];
}

/** Removes the pipes with what is on them. An empty pipe replaces the last one. */
function removePipes(document: SystemDocument, removed: PipeDocument[]): SystemDocument {
  const pipeIds = new Set(removed.map((pipe) => pipe.id));
  const pipes = document.pipes.filter((pipe) => !pipeIds.has(pipe.id));
  return {
    ...document,
    pipes: pipes.length > 0 ? pipes : removed.slice(0, 1).map((pipe) => createPipe(pipe)),
    devices: document.devices.filter((device) => !pipeIds.has(device.pipeId)),
    outlets: document.outlets.flatMap((outlet) => disconnectOutlet(outlet, pipeIds)),
  };
}

/** Keeps the devices of `pipe` wherever the same water passes through them without it. */
function relocateDevices(
  document: SystemDocument,
  pipe: PipeDocument,
  seriesParentId: string | null,
): DeviceDocument[] {
  const own = listPipeDevices(document, pipe.id);
  const others = document.devices.filter((device) => device.pipeId !== pipe.id);
  const placeOwn = (pipeId: string, position: DeviceDocument['position']): DeviceDocument[] =>
    own.map((device) => ({ ...device, pipeId, position }));

  const [child, secondChild] = listChildren(document, pipe.id);
  if (child && !secondChild) return [...placeOwn(child.id, 'inlet'), ...others];
  return seriesParentId === null ? others : [...others, ...placeOwn(seriesParentId, 'end')];
}

/** Deletes one pipe. Its parent then feeds its children and, in a series, its outlets. */
export function deletePipe(document: SystemDocument, pipeId: string): SystemDocument {
  const pipe = findPipe(document, pipeId);
  if (!pipe) return document;
  const seriesParentId = listChildren(document, pipe.parentId).length === 1 ? pipe.parentId : null;
  const children = listChildren(document, pipeId).map((child) => ({
    ...child,
    parentId: pipe.parentId,
  }));

  return removePipes(
    {
      ...document,
      pipes: document.pipes
        .filter((other) => other.parentId !== pipeId)
        .flatMap((other) => (other === pipe ? children : other)),
      devices: relocateDevices(document, pipe, seriesParentId),
      outlets: moveOutlets(document.outlets, (id) => (id === pipeId && seriesParentId) || id),
    },
    [pipe],
  );
}

export function deleteBranch(document: SystemDocument, pipeId: string): SystemDocument {
  const branch = listBranch(document, pipeId);
  return branch.length === 0 ? document : removePipes(document, branch);
}
