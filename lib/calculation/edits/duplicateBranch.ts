import { groupBy } from '../../units/groupBy';
import { createId } from '../createDocument';
import type { OutletDocument, PipeDocument, SystemDocument } from '../document';
import { findPipe, groupChildren, listBranch, listPipesInOrder } from '../tree';
import { insertAfter, moveOutlets } from './update';

/** "Bath" becomes "Bath 2", and "Floor 2" becomes "Floor 3", skipping names in use. */
function createCopyName(name: string, usedNames: Set<string | undefined>): string {
  const [, stem = name, digits = '1'] = /^(.*) (\d{1,3})$/.exec(name) ?? [];
  let number = Number(digits) + 1;
  while (usedNames.has(`${stem} ${number}`)) number += 1;
  return `${stem} ${number}`;
}

function listSidePipeIds({ pipeId, hotPipeId }: OutletDocument): string[] {
  return hotPipeId === undefined ? [pipeId] : [pipeId, hotPipeId];
}

/**
 * The first pipe of each branch outside `branchIds` that serves `outlets` and nothing else: the hot
 * side of a cold branch, or the cold side of a hot one.
 */
function listOppositeRoots(
  document: SystemDocument,
  branchIds: Set<string>,
  outlets: Set<OutletDocument>,
): PipeDocument[] {
  const childrenById = groupChildren(document.pipes);
  const sidesByPipeId = groupBy(
    document.outlets.flatMap((outlet) => listSidePipeIds(outlet).map((id) => ({ id, outlet }))),
    ({ id }) => id,
  );
  const exclusiveIds = new Set<string | null>();
  for (const { id } of listPipesInOrder(document).reverse()) {
    const children = childrenById.get(id) ?? [];
    const sides = sidesByPipeId.get(id) ?? [];
    const isExclusive =
      !branchIds.has(id) &&
      children.length + sides.length > 0 &&
      children.every((child) => exclusiveIds.has(child.id)) &&
      sides.every(({ outlet }) => outlets.has(outlet));
    if (isExclusive) exclusiveIds.add(id);
  }
  return document.pipes.filter(
    ({ id, parentId }) => exclusiveIds.has(id) && !exclusiveIds.has(parentId),
  );
}

/**
 * Copies a branch with its devices and outlets, and the pipes that serve only the other side of those
 * outlets. A side whose pipe also serves other outlets stays on that pipe.
 */
export function duplicateBranch(document: SystemDocument, pipeId: string): SystemDocument {
  const root = findPipe(document, pipeId);
  if (!root) return document;
  const branchIds = new Set(listBranch(document, pipeId).map(({ id }) => id));
  const outlets = document.outlets.filter((outlet) =>
    listSidePipeIds(outlet).some((id) => branchIds.has(id)),
  );
  const roots = [root, ...listOppositeRoots(document, branchIds, new Set(outlets))];
  const copyIds = new Map(
    roots.flatMap(({ id }) => listBranch(document, id)).map(({ id }) => [id, createId()]),
  );
  const getCopyId = (id: string): string => copyIds.get(id) ?? id;
  const copyName =
    root.name && createCopyName(root.name, new Set(document.pipes.map((pipe) => pipe.name)));
  const rename = ({ name }: { name?: string }): { name?: string } =>
    copyName && name === root.name ? { name: copyName } : {};
  const copyPipe = (pipe: PipeDocument): PipeDocument => ({
    ...pipe,
    ...rename(pipe),
    id: getCopyId(pipe.id),
    parentId: pipe.parentId && getCopyId(pipe.parentId),
  });

  const deviceCopies = document.devices
    .filter((device) => copyIds.has(device.pipeId))
    .map((device) => ({ ...device, id: createId(), pipeId: getCopyId(device.pipeId) }));
  const outletCopies = outlets.map((outlet) => ({ ...outlet, ...rename(outlet), id: createId() }));
  return {
    ...document,
    pipes: roots.reduce(
      (pipes, pipe) => insertAfter(pipes, pipe, listBranch(document, pipe.id).map(copyPipe)),
      document.pipes,
    ),
    devices: [...document.devices, ...deviceCopies],
    outlets: [...document.outlets, ...moveOutlets(outletCopies, getCopyId)],
  };
}
