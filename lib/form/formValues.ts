import * as v from 'valibot';

import { FITTING_IDS, JOINT_TYPE_IDS } from '../catalog/fittings';
import { MATERIAL_IDS, MATERIALS } from '../catalog/materials';
import { findPipeType } from '../catalog/pipeSizes';
import { EQUIPMENT_FIELD_NAMES, EQUIPMENT_KINDS } from '../equipment/equipment';

import { METHODS } from '../hydraulics/pipeLoss';
import {
  DIAMETER_UNITS,
  FLOW_UNITS,
  LENGTH_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
  type Unit,
} from '../units/units';
import { MAX_DEVICE_COUNT, MAX_SEGMENT_COUNT } from './limits';
import { fixtureDemandSchema, supplyKindSchema, unitSchema } from './sharedSchemas';

/** A number field: the text exactly as typed, and the selected unit. */
export interface QuantityText<FieldUnit extends Unit = Unit> {
  text: string;
  unit: FieldUnit;
}

export const SWITCH_SETTINGS = ['20/40', '30/50', '40/60', 'custom'] as const;

function createQuantitySchema<FieldUnit extends Unit>(
  units: readonly FieldUnit[],
): v.GenericSchema<QuantityText<FieldUnit>> {
  return v.object({ text: v.string(), unit: v.picklist(units) });
}

const fixturesSchema = v.object({
  counts: v.record(v.string(), v.string()),
  supplyKind: supplyKindSchema,
  extraUnits: createQuantitySchema(['wsfu']),
  hasExtraFlushometers: v.boolean(),
  continuousFlow: createQuantitySchema(['gpm']),
});

const segmentSchema = v.pipe(
  v.object({
    flow: createQuantitySchema(FLOW_UNITS),
    /** The list being edited on the Fixtures screen. */
    fixtures: fixturesSchema,
    /** The list that filled `flow`. Typing over the flow clears it. */
    fixtureDemand: v.nullable(fixtureDemandSchema),
    materialId: v.picklist(MATERIAL_IDS),
    pipeTypeId: v.nullable(v.string()),
    /** The selected trade size. It is kept through a pipe type that is not made in it. */
    nominalSizeIn: v.nullable(v.number()),
    diameter: createQuantitySchema(DIAMETER_UNITS),
    length: createQuantitySchema(LENGTH_UNITS),
    isDrop: v.boolean(),
    elevation: createQuantitySchema(LENGTH_UNITS),
    jointTypeId: v.nullable(v.picklist(JOINT_TYPE_IDS)),
    fittingCounts: v.record(v.picklist(FITTING_IDS), v.string()),
    extraLength: createQuantitySchema(LENGTH_UNITS),
    /** Empty for the material's own value. */
    cValue: createQuantitySchema(['none']),
    roughness: createQuantitySchema(['roughnessMm']),
  }),
  v.check(({ materialId, pipeTypeId }) =>
    pipeTypeId === null
      ? MATERIALS[materialId].defaultPipeTypeId === null
      : findPipeType(pipeTypeId)?.materialId === materialId,
  ),
);

const supplySchema = v.object({
  pressure: createQuantitySchema(PRESSURE_UNITS),
  devices: v.pipe(
    v.array(
      v.object({
        name: v.string(),
        isCustom: v.boolean(),
        loss: createQuantitySchema(PRESSURE_UNITS),
      }),
    ),
    v.maxLength(MAX_DEVICE_COUNT),
  ),
  required: createQuantitySchema(PRESSURE_UNITS),
  requiredFixtureId: v.nullable(v.string()),
});

const equipmentSchema = v.object({
  includedKinds: v.array(v.picklist(EQUIPMENT_KINDS)),
  switchSetting: v.picklist(SWITCH_SETTINGS),
  isExistingTank: v.boolean(),
  /** An empty field takes its default, or its value from the run. */
  fields: v.object(
    v.entriesFromList(EQUIPMENT_FIELD_NAMES, v.object({ text: v.string(), unit: unitSchema })),
  ),
});

/** The Calculator as typed. This is also the stored draft. */
export const calculatorFormSchema = v.pipe(
  v.object({
    segments: v.pipe(v.array(segmentSchema), v.maxLength(MAX_SEGMENT_COUNT)),
    selectedIndex: v.number(),
    method: v.picklist(METHODS),
    temperature: createQuantitySchema(TEMPERATURE_UNITS),
    supply: supplySchema,
    equipment: equipmentSchema,
  }),
  v.check(({ segments, selectedIndex }) => selectedIndex in segments),
);

export type CalculatorFormValues = v.InferOutput<typeof calculatorFormSchema>;
export type RunFormValues = Pick<
  CalculatorFormValues,
  'segments' | 'method' | 'temperature' | 'supply'
>;
export type SegmentFormValues = v.InferOutput<typeof segmentSchema>;
export type FixturesFormValues = v.InferOutput<typeof fixturesSchema>;
export type SupplyFormValues = v.InferOutput<typeof supplySchema>;
export type DeviceFormValues = SupplyFormValues['devices'][number];
export type EquipmentFormValues = v.InferOutput<typeof equipmentSchema>;
