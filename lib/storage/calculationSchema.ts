import * as v from 'valibot';

import { FITTING_IDS, JOINT_TYPE_IDS } from '../catalog/fittings';
import { MATERIAL_IDS } from '../catalog/materials';
import { EQUIPMENT_FIELD_NAMES, type Equipment } from '../equipment/equipment';
import { VALVE_STATUSES } from '../equipment/reducingValve';
import { fixtureDemandSchema, unitSchema } from '../form/sharedSchemas';
import { METHODS } from '../hydraulics/pipeLoss';
import {
  PRESSURE_STATUSES,
  RUN_FLAGS,
  SEGMENT_FLAGS,
  type CalculationResult,
} from '../hydraulics/types';
import {
  DIAMETER_UNITS,
  FLOW_UNITS,
  LENGTH_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
} from '../units/units';

export interface CalculationDetails {
  name: string | null;
  notes: string | null;
}

/** Inputs and outputs as they were when saved. Nothing recomputes the outputs. */
export interface SavedCalculation extends CalculationResult, CalculationDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
  equipment: Equipment;
}

const number = v.number();
const nullableNumber = v.nullable(number);
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const lengthUnit = v.picklist(LENGTH_UNITS);
const pressureUnit = v.picklist(PRESSURE_UNITS);
const fittingValues = v.record(v.picklist(FITTING_IDS), number);

const segmentSchema = v.object({
  flowValue: number,
  flowUnit: v.picklist(FLOW_UNITS),
  flowGpm: number,
  fixtureDemand: v.nullable(fixtureDemandSchema),
  materialId: v.picklist(MATERIAL_IDS),
  pipeTypeId: v.nullable(v.string()),
  nominalSizeIn: nullableNumber,
  diameterIn: number,
  diameterUnit: v.picklist(DIAMETER_UNITS),
  lengthFt: number,
  lengthUnit,
  cValue: number,
  roughnessMm: number,
  jointTypeId: v.nullable(v.picklist(JOINT_TYPE_IDS)),
  fittingCounts: fittingValues,
  extraLengthFt: v.optional(number),
  extraLengthUnit: lengthUnit,
  elevationRiseFt: number,
  elevationUnit: lengthUnit,
  velocityFps: number,
  headLossFt: number,
  pressureLossPsi: number,
  reynolds: nullableNumber,
  frictionFactor: nullableNumber,
  highVelocity: v.boolean(),
  velocityLimitFps: number,
  fittingLengthsFt: fittingValues,
  equivalentLengthFt: number,
  fittingLossPsi: number,
  headLossPer100Ft: number,
  cumulativeDropPsi: number,
  cumulativeRiseFt: number,
  notesFlags: v.array(v.picklist(SEGMENT_FLAGS)),
});

const pumpSchema = v.object({
  supplyPressurePsi: number,
  requiredPressurePsi: number,
  efficiencyPercent: number,
  flowGpm: number,
  isNeeded: v.boolean(),
  boostPsi: number,
  sparePsi: number,
  highPointPsi: number,
  totalDynamicHeadFt: number,
  waterHp: number,
  brakeHp: number,
  motorHp: nullableNumber,
  maxPressurePsi: number,
  overpressureBelowFt: nullableNumber,
});

const valveSchema = v.object({
  highestSupplyPsi: number,
  requiredPressurePsi: number,
  falloffPsi: number,
  status: v.picklist(VALVE_STATUSES),
  maxStaticPressurePsi: number,
  minSettingPsi: number,
  maxSettingPsi: number,
  reductionRatios: v.nullable(v.object({ atMaxSetting: number, atMinSetting: number })),
});

const tankSchema = v.object({
  prechargePsi: number,
  cutInPsi: number,
  cutOutPsi: number,
  pumpFlowGpm: number,
  runTimeMin: number,
  existingVolumeGal: nullableNumber,
  drawdownFraction: number,
  neededDrawdownGal: number,
  minVolumeGal: number,
  existingDrawdownGal: nullableNumber,
});

/** Storage format version 1. docs/storage.md describes it. */
export const calculationSchema: v.GenericSchema<SavedCalculation> = v.object({
  id: v.string(),
  name: v.nullable(v.string()),
  notes: v.nullable(v.string()),
  createdAt: timestamp,
  updatedAt: timestamp,
  segments: v.pipe(v.array(segmentSchema), v.minLength(1)),
  method: v.picklist(METHODS),
  tempF: number,
  tempUnit: v.picklist(TEMPERATURE_UNITS),
  supplyPressurePsi: nullableNumber,
  supplyPressureUnit: pressureUnit,
  requiredPressurePsi: nullableNumber,
  requiredPressureUnit: pressureUnit,
  requiredFixtureId: v.nullable(v.string()),
  deviceLosses: v.array(
    v.object({ name: v.string(), pressureLossPsi: number, unit: pressureUnit }),
  ),
  headLossFt: number,
  pressureLossPsi: number,
  fittingLossPsi: number,
  deviceLossPsi: number,
  elevationRiseFt: number,
  totalDropPsi: number,
  residualPressurePsi: nullableNumber,
  maxStaticPressurePsi: nullableNumber,
  pressureStatus: v.nullable(v.picklist(PRESSURE_STATUSES)),
  highVelocity: v.boolean(),
  notesFlags: v.array(v.picklist(RUN_FLAGS)),
  equipment: v.object({
    pump: v.optional(pumpSchema),
    valve: v.optional(valveSchema),
    tank: v.optional(tankSchema),
    entries: v.record(
      v.picklist(EQUIPMENT_FIELD_NAMES),
      v.object({ value: number, unit: unitSchema }),
    ),
  }),
});
