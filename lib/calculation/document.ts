import * as v from 'valibot';

import { JOINT_TYPE_IDS } from '../catalog/fittings';
import { MATERIAL_IDS } from '../catalog/materials';
import { DEMAND_METHODS } from '../demand/types';
import { DEVICE_KINDS, DEVICE_POSITIONS, LOSS_KINDS, SOURCE_KINDS } from '../hydraulics/input';
import { METHODS } from '../hydraulics/pipeLoss';
import { UNIT_GROUPS, type Unit, type UnitChoices } from '../units/units';
import { findFieldDefinition, listFieldUnits, type Fields } from './fields';

// The calculation as typed. It is stored as it is held, so anything empty or false is left out.

/** The owner id of the fields that belong to the whole system. */
export const SYSTEM_ID = 'system';
/** The `sizeId` of a pipe whose size the solver selects. */
export const AUTO_SIZE_ID = 'auto';
export const SWITCH_SETTINGS = ['20/40', '30/50', '40/60', '50/70', '60/80', 'custom'] as const;

/** Ids become react-hook-form names, in which dots and brackets would be read as a path. */
const id = v.pipe(v.string(), v.regex(/^[\w-]+$/));
const name = v.optional(v.string());
const flag = v.optional(v.boolean());

const fieldTextsSchema = v.record(v.string(), v.object({ text: v.string(), unit: v.string() }));

const fields = v.custom<Fields>(
  (value) =>
    v.is(fieldTextsSchema, value) &&
    Object.entries(value).every(([fieldName, { unit }]) => {
      const definition = findFieldDefinition(fieldName);
      return definition && listFieldUnits(definition).includes(unit as Unit);
    }),
);

const unitChoicesSchema = v.custom<UnitChoices>(
  (value) =>
    v.is(v.record(v.string(), v.string()), value) &&
    Object.entries(UNIT_GROUPS).every(([group, units]) =>
      units.some((unit) => unit === value[group]),
    ),
);

const systemSchema = v.object({
  id: v.literal(SYSTEM_ID),
  sourceKind: v.picklist(SOURCE_KINDS),
  method: v.picklist(METHODS),
  demandMethod: v.picklist(DEMAND_METHODS),
  /** Set to find the flow rather than enter it. */
  flowGoal: v.optional(v.picklist(['open-outlet', 'required-pressure'])),
  fields,
});

const pipeSchema = v.object({
  id,
  /** Null for a pipe that starts at the source. */
  parentId: v.nullable(id),
  name,
  materialId: v.picklist(MATERIAL_IDS),
  /** Null for a material without a table of diameters. */
  pipeTypeId: v.nullable(v.string()),
  /**
   * A trade size or `AUTO_SIZE_ID`; absent for a typed diameter. It is kept through a pipe type
   * that is not made in that size.
   */
  sizeId: v.optional(v.string()),
  jointTypeId: v.nullable(v.picklist(JOINT_TYPE_IDS)),
  isDrop: flag,
  /** Set by a template on a pipe that changes level, so that an empty rise is not read as 0. */
  isRiseRequired: flag,
  isSizeLocked: flag,
  isService: flag,
  isDwelling: flag,
  fields,
});

const deviceSchema = v.object({
  id,
  pipeId: id,
  position: v.picklist(DEVICE_POSITIONS),
  kind: v.picklist(DEVICE_KINDS),
  name,
  /** Loss only. Absent means `other`. */
  lossKind: v.optional(v.picklist(LOSS_KINDS)),
  /** Meter only. A typed loss replaces the loss of this size. */
  meterSizeIn: v.optional(v.number()),
  /** Pump only: checked against the maker's curve, not sized. */
  hasCurve: flag,
  isConstantPressure: flag,
  /** Tank only. Absent lets the solver select the switch. */
  switchSetting: v.optional(v.picklist(SWITCH_SETTINGS)),
  isExistingTank: flag,
  fields,
});

const outletSchema = v.object({
  id,
  name,
  /** The cold side, when `hotPipeId` is set. */
  pipeId: id,
  hotPipeId: v.optional(id),
  /** Read only without `hotPipeId`. Absent means the total column. */
  supplyKind: v.optional(v.picklist(['cold', 'hot'])),
  /** Applies to typed fixture units. */
  hasFlushometers: flag,
  /** The row of IPC Table 604.3 that gives the required pressure. */
  requiredFixtureId: v.optional(v.string()),
  /** A fixture list that is shown but adds no load and requires no pressure. */
  isReference: flag,
  fields,
});

/** The shape only. `findStructureProblem` checks the references between the parts. */
export const documentSchema = v.object({
  /** The separator under which the text of every field is read. */
  decimalSeparator: v.picklist(['.', ',']),
  /** The unit of each empty field. */
  units: unitChoicesSchema,
  system: systemSchema,
  /** Siblings are in display order. */
  pipes: v.array(pipeSchema),
  /** Devices at one position of one pipe are in flow order. */
  devices: v.array(deviceSchema),
  outlets: v.array(outletSchema),
});

export type SystemDocument = v.InferOutput<typeof documentSchema>;
export type SystemSettings = v.InferOutput<typeof systemSchema>;
export type PipeDocument = v.InferOutput<typeof pipeSchema>;
export type DeviceDocument = v.InferOutput<typeof deviceSchema>;
export type OutletDocument = v.InferOutput<typeof outletSchema>;
export type FieldOwner = SystemSettings | PipeDocument | DeviceDocument | OutletDocument;

/** A pure change. It returns its argument when there is nothing to change. */
export type Edit = (document: SystemDocument) => SystemDocument;
