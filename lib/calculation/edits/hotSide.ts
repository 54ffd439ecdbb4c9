import { getFixture, usesSupply } from '../../catalog/fixtures';
import type { MaterialId } from '../../catalog/materials';
import { findPipeType } from '../../catalog/pipeSizes';
import { createId, createPipe, getDefaultMaterial, type PipeMaterial } from '../createDocument';
import {
  AUTO_SIZE_ID,
  type DeviceDocument,
  type OutletDocument,
  type PipeDocument,
  type SystemDocument,
} from '../document';
import { listFieldKeys } from '../fields';
import { readField } from '../fieldValues';
import { listHotPipeIds, listPipePath } from '../tree';
import { mergeChanges } from './update';

/** PVC and HDPE are not rated for hot water. */
const HOT_SUBSTITUTES: Partial<Record<MaterialId, MaterialId>> = { pvc: 'cpvc', hdpe: 'pex' };

/** Outlets on a cold pipe alone that have a fixture which draws hot water. */
function listUnheatedOutlets(document: SystemDocument): OutletDocument[] {
  const hotPipeIds = listHotPipeIds(document);
  return document.outlets.filter(
    (outlet) =>
      outlet.hotPipeId === undefined &&
      outlet.supplyKind !== 'hot' &&
      !outlet.isReference &&
      !hotPipeIds.has(outlet.pipeId) &&
      listFieldKeys(outlet.fields, 'fixture').some(
        (id) => usesSupply(getFixture(id), 'hot') && readField(document, outlet, `fixture:${id}`),
      ),
  );
}

export function canAddHotSide(document: SystemDocument): boolean {
  return document.system.sourceKind !== 'loop' && listUnheatedOutlets(document).length > 0;
}

function countSharedPipes(first: PipeDocument[], second: PipeDocument[]): number {
  const index = first.findIndex((pipe, pipeIndex) => pipe !== second[pipeIndex]);
  return index === -1 ? first.length : index;
}

function getHotMaterial(pipe: PipeDocument): PipeMaterial {
  const substitute = HOT_SUBSTITUTES[pipe.materialId];
  const unitSystem = findPipeType(pipe.pipeTypeId)?.unitSystem ?? 'us';
  return substitute ? getDefaultMaterial(substitute, unitSystem) : pipe;
}

/** Adds a pipe that ends in a heater, where the paths to `outlets` part. */
function addHeater(document: SystemDocument, outlets: OutletDocument[]): SystemDocument {
  const paths = outlets.map((outlet) => listPipePath(document, outlet.pipeId));
  const [firstPath = []] = paths;
  // The heater is fed from before an outlet's own pipe, which is then copied, unless that would
  // bypass the first pipe or a device that is not copied, such as a meter or a tank.
  const isBypassable = (path: PipeDocument[]): boolean =>
    path.length > 1 &&
    !document.devices.some(({ pipeId, kind }) => pipeId === path.at(-1)?.id && kind !== 'valve');
  const sharedCount = Math.min(
    ...paths.map((path) =>
      Math.min(countSharedPipes(path, firstPath), path.length - (isBypassable(path) ? 1 : 0)),
    ),
  );
  const parent = firstPath[sharedCount - 1];
  const model = parent ?? firstPath[0];
  if (!model) return document;

  const pipe: PipeDocument = {
    ...createPipe(model),
    parentId: parent?.id ?? null,
    name: 'Water heater',
    sizeId: AUTO_SIZE_ID,
  };
  const heater: DeviceDocument = {
    id: createId(),
    pipeId: pipe.id,
    position: 'end',
    kind: 'heater',
    fields: {},
  };
  return { ...document, pipes: [...document.pipes, pipe], devices: [...document.devices, heater] };
}

/** Typed flows and sizes describe the cold pipe, so they are not copied. */
function createHotCopy(cold: PipeDocument, parentId: string): PipeDocument {
  const material = getHotMaterial(cold);
  const isSameMaterial = material.materialId === cold.materialId;
  const fields = mergeChanges(cold.fields, {
    flow: undefined,
    diameter: undefined,
    ...(!isSameMaterial && { cValue: undefined, roughness: undefined, rating: undefined }),
  });
  const { name, isDrop, isRiseRequired, isDwelling } = cold;
  return mergeChanges<PipeDocument>(
    { ...createPipe(material), parentId, sizeId: AUTO_SIZE_ID, fields },
    { name, isDrop, isRiseRequired, isDwelling },
  );
}

/** Stands for the pipe from a heater back to an outlet upstream of it, which has no cold twin. */
function createReturnModel(cold: PipeDocument): PipeDocument {
  return { ...createPipe(cold, `${cold.id}-return`), name: cold.name };
}

/** The heater that shares the longest part of `path`, and the cold pipes after that part. */
function findRoute(
  heaterPaths: PipeDocument[][],
  path: PipeDocument[],
): { heaterPipe: PipeDocument | undefined; coldPipes: PipeDocument[] } {
  const sharedCounts = heaterPaths.map((heaterPath) => countSharedPipes(heaterPath, path));
  const sharedCount = Math.max(...sharedCounts);
  return {
    heaterPipe: heaterPaths[sharedCounts.indexOf(sharedCount)]?.at(-1),
    // The hot path already has the rise, copies and valves of every shared pipe.
    coldPipes:
      sharedCount < path.length ? path.slice(sharedCount) : path.slice(-1).map(createReturnModel),
  };
}

/**
 * Copies the cold pipes that serve hot fixtures to the nearest heater, with their reducing valves,
 * and connects the copies to the same outlets. A hot pipe of the same name is reused.
 */
export function addHotSide(original: SystemDocument): SystemDocument {
  if (!canAddHotSide(original)) return original;
  const unheated = listUnheatedOutlets(original);
  const isHeater = (device: DeviceDocument): boolean => device.kind === 'heater';
  const document = original.devices.some(isHeater) ? original : addHeater(original, unheated);
  const heaterPaths = document.devices
    .filter(isHeater)
    .map((heater) => listPipePath(document, heater.pipeId));
  const pipes = [...document.pipes];
  const devices = [...document.devices];
  const copyIds = new Map<string, string>();

  function copyPipe(cold: PipeDocument, parentId: string): string {
    const existing = document.pipes.find(
      (pipe) => pipe.parentId === parentId && pipe.name && pipe.name === cold.name && pipe !== cold,
    );
    if (existing) return existing.id;
    const copy = createHotCopy(cold, parentId);
    pipes.push(copy);
    for (const device of document.devices) {
      if (device.pipeId === cold.id && device.kind === 'valve')
        devices.push({ ...device, id: createId(), pipeId: copy.id });
    }
    return copy.id;
  }

  const outlets = document.outlets.map((outlet) => {
    if (!unheated.includes(outlet)) return outlet;
    const { heaterPipe, coldPipes } = findRoute(heaterPaths, listPipePath(document, outlet.pipeId));
    if (!heaterPipe) return outlet;
    let hotPipeId = heaterPipe.id;
    for (const cold of coldPipes) {
      const key = `${heaterPipe.id}/${cold.id}`;
      hotPipeId = copyIds.get(key) ?? copyPipe(cold, hotPipeId);
      copyIds.set(key, hotPipeId);
    }
    return mergeChanges(outlet, { hotPipeId, supplyKind: undefined });
  });
  return { ...document, pipes, devices, outlets };
}
