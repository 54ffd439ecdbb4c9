import { createPipe } from '../createDocument';
import { AUTO_SIZE_ID, type PipeDocument, type SystemDocument } from '../document';
import { hasOutletLoad, readRepeatCount } from '../fieldValues';
import { findPipe, getFirstPipe, listBranch, listChildren, listPipesInOrder } from '../tree';
import { insertAfter, moveOutlets, swapItems } from './update';

export { duplicateBranch } from './duplicateBranch';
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

/**
 * Exchanges a pipe and its only child. Devices and outlets keep their position along the run, so a
 * repeated pipe is not exchanged: that would change how many times they count.
 */
function swapInSeries(
  document: SystemDocument,
  upstream: PipeDocument,
  downstream: PipeDocument,
): SystemDocument {
  if ([upstream, downstream].some((pipe) => readRepeatCount(document, pipe) > 1)) return document;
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
