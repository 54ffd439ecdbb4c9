import { v4 as createUuid } from 'uuid';

import { MATERIALS, type MaterialId } from '../catalog/materials';
import { getDefaultPipeTypeId } from '../catalog/pipeSizes';
import type { DemandMethod } from '../demand/types';
import type { DecimalSeparator } from '../units/numberLocale';
import { createQuantity, type Quantity } from '../units/quantity';
import { DEFAULT_UNITS, type Unit, type UnitChoices, type UnitSystem } from '../units/units';
import { SYSTEM_ID, type PipeDocument, type SystemDocument } from './document';
import { getFirstPipe } from './tree';

export const DEFAULT_TEMP_F = 60;

export type PipeMaterial = Pick<PipeDocument, 'materialId' | 'pipeTypeId' | 'jointTypeId'>;

export interface DocumentDefaults {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
  demandMethod: DemandMethod;
}

/** The last 48 bits of a random UUID: unique within a document, and a third of the size. */
export function createId(): string {
  return createUuid().slice(-12);
}

export function getDefaultMaterial(materialId: MaterialId, unitSystem: UnitSystem): PipeMaterial {
  return {
    materialId,
    pipeTypeId: getDefaultPipeTypeId(materialId, unitSystem),
    jointTypeId: MATERIALS[materialId].jointTypeIds[0] ?? null,
  };
}

/** An empty pipe at the source. */
export function createPipe(
  { materialId, pipeTypeId, jointTypeId }: PipeMaterial,
  id = createId(),
): PipeDocument {
  return { id, parentId: null, materialId, pipeTypeId, jointTypeId, fields: {} };
}

export function createDefaultTemperature(unit: Unit, separator: DecimalSeparator): Quantity {
  return createQuantity(DEFAULT_TEMP_F, unit, separator, 1);
}

export function createDocument(
  { unitSystem, decimalSeparator, demandMethod }: DocumentDefaults,
  units: UnitChoices = DEFAULT_UNITS[unitSystem],
): SystemDocument {
  return {
    decimalSeparator,
    units,
    system: {
      id: SYSTEM_ID,
      sourceKind: 'main',
      method: 'hw',
      demandMethod,
      fields: { temperature: createDefaultTemperature(units.temperature, decimalSeparator) },
    },
    pipes: [createPipe(getDefaultMaterial('copper', unitSystem))],
    devices: [],
    outlets: [],
  };
}

export function hasDefaultTemperature({ system, decimalSeparator }: SystemDocument): boolean {
  const { temperature } = system.fields;
  return (
    temperature !== undefined &&
    temperature.text === createDefaultTemperature(temperature.unit, decimalSeparator).text
  );
}

/** True until a number, a size or a part is entered. Choices of material and method do not count. */
export function isDocumentEmpty(document: SystemDocument): boolean {
  const { system, pipes, devices, outlets } = document;
  const pipe = getFirstPipe(document);
  return (
    pipes.length === 1 &&
    devices.length === 0 &&
    pipe.sizeId === undefined &&
    Object.keys(pipe.fields).length === 0 &&
    outlets.every(
      ({ fields, requiredFixtureId }) => !requiredFixtureId && !Object.keys(fields)[0],
    ) &&
    Object.keys(system.fields).length === 1 &&
    hasDefaultTemperature(document)
  );
}

/** An empty document with the same units and demand method, or `document` if it is that already. */
export function clearDocument(document: SystemDocument, unitSystem: UnitSystem): SystemDocument {
  const { decimalSeparator, units, system } = document;
  const cleared = createDocument(
    { unitSystem, decimalSeparator, demandMethod: system.demandMethod },
    units,
  );
  const isCleared =
    isDocumentEmpty(document) &&
    system.method === cleared.system.method &&
    system.sourceKind === cleared.system.sourceKind &&
    system.flowGoal === undefined &&
    getFirstPipe(document).pipeTypeId === getFirstPipe(cleared).pipeTypeId;
  return isCleared ? document : cleared;
}
