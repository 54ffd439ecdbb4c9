import { createId, createPipe } from '../createDocument';
import { AUTO_SIZE_ID, type PipeDocument, type SystemDocument } from '../document';
import { hasOutletLoad } from '../fieldValues';
import { findPipe, getFirstPipe, listBranch, listChildren, listPipesInOrder } from '../tree';
import { moveOutlets, swapItems } from './update';

export { deleteBranch, deletePipe } from './removePipes';

/** An Auto-sized pipe of the same material and wall condition as `model`. */
function createSimilarPipe(model: PipeDocument, id: string, parentId: string | null): PipeDocument {
  const { cValue, roughness } = model.fields;
  return {
    ...createPipe(model, id),
    parentId,
    sizeId: AUTO_SIZE_ID,
    fields: { ...(cValue && { cValue }), ...(roughness && { roughness }) },
  };
}

function insertAfter<Item>(items: Item[], anchor: Item, inserted: Item[]): Item[] {
  const index = items.indexOf(anchor) + 1;
  return [...items.slice(0, index), ...inserted, ...items.slice(index)];
}

/**
 * Adds a pipe fed by `parentId`. Extending a run moves its end: the outlet of a single pipe, or one
 * that only states a required pressure, moves to the new pipe.
 */
export function addPipeAfter(
  document: SystemDocument,
  parentId: string | null,
  id: string,
): SystemDocument {
  const parent = findPipe(document, parentId);
  if ((parentId !== null && !parent) || findPipe(document, id)) return document;
  const isExtension = listChildren(document, parentId).length === 0;
  const isSinglePipe = document.pipes.length === 1;
  return {
    ...document,
    pipes: [...document.pipes, createSimilarPipe(parent ?? getFirstPipe(document), id, parentId)],
    outlets: moveOutlets(document.outlets, (pipeId, outlet) =>
      isExtension && pipeId === parentId && (isSinglePipe || !hasOutletLoad(outlet)) ? id : pipeId,
    ),
  };
}

/** Adds a pipe fed by the same parent as `pipeId`, next in order. */
export function addPipeBeside(
  document: SystemDocument,
  pipeId: string,
  id: string,
): SystemDocument {
  const sibling = findPipe(document, pipeId);
  if (!sibling || findPipe(document, id)) return document;
  const pipe = createSimilarPipe(sibling, id, sibling.parentId);
  return { ...document, pipes: insertAfter(document.pipes, sibling, [pipe]) };
}

/** The pipes that may feed `pipeId`: all but its own branch, depth first. */
export function listMoveTargets(document: SystemDocument, pipeId: string): PipeDocument[] {
  const branch = new Set(listBranch(document, pipeId));
  return listPipesInOrder(document).filter((pipe) => !branch.has(pipe));
}

export function moveBranch(
  document: SystemDocument,
  pipeId: string,
  parentId: string | null,
): SystemDocument {
  const pipe = findPipe(document, pipeId);
  const isAllowed =
    parentId === null || listMoveTargets(document, pipeId).some(({ id }) => id === parentId);
  if (!pipe || !isAllowed || pipe.parentId === parentId) return document;
  return {
    ...document,
    pipes: [...document.pipes.filter((other) => other !== pipe), { ...pipe, parentId }],
  };
}

/** Exchanges a pipe and its only child. Devices and outlets keep their position along the run. */
function swapInSeries(
  document: SystemDocument,
  upstream: PipeDocument,
  downstream: PipeDocument,
): SystemDocument {
  const swapId = (id: string): string =>
    id === upstream.id ? downstream.id : id === downstream.id ? upstream.id : id;
  const getParentId = (pipe: PipeDocument): string | null => {
    if (pipe === downstream) return upstream.parentId;
    return pipe === upstream ? downstream.id : pipe.parentId && swapId(pipe.parentId);
  };
  return {
    ...document,
    pipes: swapItems(document.pipes, upstream, downstream).map((pipe) => ({
      ...pipe,
      parentId: getParentId(pipe),
    })),
    devices: document.devices.map((device) => ({ ...device, pipeId: swapId(device.pipeId) })),
    outlets: moveOutlets(document.outlets, swapId),
  };
}

/** Moves a pipe one step among its siblings or, if it has none, along its series. */
export function reorderPipe(
  document: SystemDocument,
  pipeId: string,
  step: -1 | 1,
): SystemDocument {
  const pipe = findPipe(document, pipeId);
  if (!pipe) return document;
  const siblings = listChildren(document, pipe.parentId);
  if (siblings.length > 1) {
    const neighbor = siblings[siblings.indexOf(pipe) + step];
    return neighbor ? { ...document, pipes: swapItems(document.pipes, pipe, neighbor) } : document;
  }
  if (step === -1) {
    const parent = findPipe(document, pipe.parentId);
    return parent ? swapInSeries(document, parent, pipe) : document;
  }
  const [child, secondChild] = listChildren(document, pipeId);
  return child && !secondChild ? swapInSeries(document, pipe, child) : document;
}

/** "Bath" becomes "Bath 2", and "Floor 2" becomes "Floor 3", skipping names in use. */
function createCopyName(name: string, usedNames: Set<string | undefined>): string {
  const [, stem = name, digits = '1'] = /^(.*) (\d{1,3})$/.exec(name) ?? [];
  let number = Number(digits) + 1;
  while (usedNames.has(`${stem} ${number}`)) number += 1;
  return `${stem} ${number}`;
}

/** Copies a branch with its devices and outlets. A side outside the branch keeps its pipe. */
export function duplicateBranch(document: SystemDocument, pipeId: string): SystemDocument {
  const branch = listBranch(document, pipeId);
  const [root] = branch;
  if (!root) return document;
  const copyIds = new Map(branch.map((pipe) => [pipe.id, createId()]));
  const getCopyId = (id: string): string => copyIds.get(id) ?? id;
  const copyName =
    root.name && createCopyName(root.name, new Set(document.pipes.map((pipe) => pipe.name)));
  const rename = ({ name }: { name?: string }): { name?: string } =>
    copyName && name === root.name ? { name: copyName } : {};

  const pipes = branch.map((pipe) => ({
    ...pipe,
    ...rename(pipe),
    id: getCopyId(pipe.id),
    parentId: pipe.parentId && getCopyId(pipe.parentId),
  }));
  const devices = document.devices
    .filter((device) => copyIds.has(device.pipeId))
    .map((device) => ({ ...device, id: createId(), pipeId: getCopyId(device.pipeId) }));
  const outlets = document.outlets
    .filter((outlet) => copyIds.has(outlet.pipeId) || copyIds.has(outlet.hotPipeId ?? ''))
    .map((outlet) => ({ ...outlet, ...rename(outlet), id: createId() }));

  return {
    ...document,
    pipes: insertAfter(document.pipes, root, pipes),
    devices: [...document.devices, ...devices],
    outlets: [...document.outlets, ...moveOutlets(outlets, getCopyId)],
  };
}
