import type { MaterialId } from '../../lib/catalog/materials';
import { findPipeType } from '../../lib/catalog/pipeSizes';
import { createDocument, getDefaultMaterial } from '../../lib/calculation/createDocument';
import type {
  DeviceDocument,
  OutletDocument,
  PipeDocument,
  SystemDocument,
  SystemSettings,
} from '../../lib/calculation/document';
import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import type { FieldName, Fields } from '../../lib/calculation/fields';
import { getDefaultUnit } from '../../lib/calculation/fieldValues';
import type { Calculation } from '../../lib/calculation/record';
import { createQuantity } from '../../lib/units/quantity';
import type { UnitSystem } from '../../lib/units/units';

/** Field values in base units. */
export type SampleValues = Partial<Record<FieldName, number>>;

type Sample<Part> = Partial<Part> & { values?: SampleValues };

export type SamplePipe = Sample<PipeDocument>;

export interface SampleSystem {
  /** Ids default to `pipe-1`, `pipe-2`…, and each parent to the previous pipe. */
  pipes: SamplePipe[];
  system?: Sample<SystemSettings>;
  /** Ids default to `device-1`…, and the placement to the inlet of the first pipe. */
  devices?: (Sample<DeviceDocument> & Pick<DeviceDocument, 'kind'>)[];
  /** Ids default to `outlet-1`…, and the pipe to the last. */
  outlets?: Sample<OutletDocument>[];
  /** The units in which the values are written. */
  unitSystem?: UnitSystem;
}

export function createSampleDocument({
  pipes,
  system: { values: systemValues, ...system } = {},
  devices = [],
  outlets = [],
  unitSystem = 'us',
}: SampleSystem): SystemDocument {
  const empty = createDocument({ unitSystem, decimalSeparator: '.', demandMethod: 'ipc' });
  const pipeIds = pipes.map(({ id }, index) => id ?? `pipe-${index + 1}`);

  function createFields(values: SampleValues = {}, fields: Fields = {}): Fields {
    const entries = Object.entries(values).map(([name, value = null]) => [
      name,
      createQuantity(value, getDefaultUnit(empty, name as FieldName), '.', 4),
    ]);
    return { ...(Object.fromEntries(entries) as Fields), ...fields };
  }

  function getMaterialId({ materialId, pipeTypeId = null }: SamplePipe): MaterialId {
    return materialId ?? findPipeType(pipeTypeId)?.materialId ?? 'copper';
  }

  return {
    ...empty,
    system: {
      ...empty.system,
      ...system,
      fields: { ...empty.system.fields, ...createFields(systemValues, system.fields) },
    },
    pipes: pipes.map(({ values, ...pipe }, index) => ({
      id: pipeIds[index] ?? '',
      parentId: pipeIds[index - 1] ?? null,
      ...getDefaultMaterial(getMaterialId(pipe), 'us'),
      ...pipe,
      fields: createFields(values, pipe.fields),
    })),
    devices: devices.map(({ values, ...device }, index) => ({
      id: `device-${index + 1}`,
      pipeId: pipeIds[0] ?? '',
      position: 'inlet',
      ...device,
      fields: createFields(values, device.fields),
    })),
    outlets: outlets.map(({ values, ...outlet }, index) => ({
      id: `outlet-${index + 1}`,
      pipeId: pipeIds.at(-1) ?? '',
      ...outlet,
      fields: createFields(values, outlet.fields),
    })),
  };
}

/** @throws Error if `document` has input errors. */
export function calculateSample(document: SystemDocument): Calculation {
  const { result, errors } = evaluateDocument(document);
  if (!result) throw new Error(`Invalid sample document: ${JSON.stringify(errors)}`);
  return { document, result };
}
