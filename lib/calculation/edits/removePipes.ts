import { createQuantity } from '../../units/quantity';
import { createPipe } from '../createDocument';
import type { DeviceDocument, OutletDocument, PipeDocument, SystemDocument } from '../document';
import { hasOutletLoad, readRepeatCount } from '../fieldValues';
import { findPipe, listBranch, listChildren, listPipeDevices } from '../tree';
import { mergeChanges, moveOutlets } from './update';

/** An outlet that loses its hot side draws its total load from the cold side. */
function disconnectOutlet(outlet: OutletDocument, pipeIds: Set<string>): OutletDocument[] {
  const { pipeId, hotPipeId } = outlet;
  if (hotPipeId === undefined) return pipeIds.has(pipeId) ? [] : [outlet];
  if (!pipeIds.has(pipeId)) {
    const hasHotSide = !pipeIds.has(hotPipeId) && hotPipeId !== pipeId;
    const changes = { hotPipeId: undefined, supplyKind: undefined };
    return [hasHotSide ? outlet : mergeChanges(outlet, changes)];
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
  // At the inlet of a repeated child, a device would carry the flow of one copy only.
  const fitsChild =
    child && !secondChild && (seriesParentId === null || readRepeatCount(document, child) === 1);
  if (fitsChild) return [...placeOwn(child.id, 'inlet'), ...others];
  return seriesParentId === null ? others : [...others, ...placeOwn(seriesParentId, 'end')];
}

/** The children of `pipe` under its parent, with its copies. An only child also takes its flags. */
function promoteChildren(document: SystemDocument, pipe: PipeDocument): PipeDocument[] {
  const children = listChildren(document, pipe.id);
  const repeatCount = readRepeatCount(document, pipe);
  return children.map((child) => {
    const totalCount = repeatCount * readRepeatCount(document, child);
    return mergeChanges(child, {
      parentId: pipe.parentId,
      ...(repeatCount > 1 && {
        fields: {
          ...child.fields,
          repeatCount: createQuantity(totalCount, 'none', document.decimalSeparator),
        },
      }),
      ...(children.length === 1 && {
        isService: child.isService || pipe.isService,
        isDwelling: child.isDwelling || pipe.isDwelling,
      }),
    });
  });
}

/**
 * Deletes one pipe. Its parent then feeds its children, and its outlets unless it was a side branch.
 * The loads of a repeated pipe are deleted with it, since the parent would count them only once.
 */
export function deletePipe(document: SystemDocument, pipeId: string): SystemDocument {
  const pipe = findPipe(document, pipeId);
  if (!pipe) return document;
  const seriesParentId = listChildren(document, pipe.parentId).length === 1 ? pipe.parentId : null;
  const children = promoteChildren(document, pipe);
  const outletPipeId = (children.length > 0 ? pipe.parentId : seriesParentId) ?? pipeId;
  const isRepeated = readRepeatCount(document, pipe) > 1;

  return removePipes(
    {
      ...document,
      pipes: document.pipes
        .filter((other) => other.parentId !== pipeId)
        .flatMap((other) => (other === pipe ? children : other)),
      devices: relocateDevices(document, pipe, seriesParentId),
      outlets: moveOutlets(document.outlets, (id, outlet) =>
        id === pipeId && !(isRepeated && hasOutletLoad(outlet)) ? outletPipeId : id,
      ),
    },
    [pipe],
  );
}

export function deleteBranch(document: SystemDocument, pipeId: string): SystemDocument {
  const branch = listBranch(document, pipeId);
  return branch.length === 0 ? document : removePipes(document, branch);
}
