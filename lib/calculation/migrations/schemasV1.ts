import * as v from 'valibot';

import { JOINT_TYPE_IDS } from '../../catalog/fittings';
import { SUPPLY_KINDS } from '../../catalog/fixtures';
import { MATERIAL_IDS } from '../../catalog/materials';
import { fittingValuesSchema } from '../../hydraulics/input';
import { METHODS } from '../../hydraulics/pipeLoss';
import { UNIT_IDS } from '../../units/units';

// The parts of storage format 1 that the migrations read, under the names that it used.

const number = v.number();
const nullableNumber = v.nullable(number);
const unit = v.picklist(UNIT_IDS);
const quantity = v.object({ text: v.string(), unit });
const counts = v.record(v.string(), v.string());

const fixtureDemand = v.object({
  fixtureCounts: v.record(v.string(), number),
  supplyKind: v.picklist(SUPPLY_KINDS),
  extraFixtureUnits: number,
  hasExtraFlushometers: v.boolean(),
  continuousFlowGpm: number,
  fixtureUnits: number,
  hasFlushometers: v.boolean(),
  demandGpm: number,
});

const fixtureList = v.object({
  counts,
  supplyKind: v.picklist(SUPPLY_KINDS),
  extraUnits: quantity,
  hasExtraFlushometers: v.boolean(),
  continuousFlow: quantity,
});

const pipeEntries = {
  fixtureDemand: v.nullable(fixtureDemand),
  materialId: v.picklist(MATERIAL_IDS),
  pipeTypeId: v.nullable(v.string()),
  nominalSizeIn: nullableNumber,
  jointTypeId: v.nullable(v.picklist(JOINT_TYPE_IDS)),
};

const draftPipe = v.object({
  ...pipeEntries,
  ...v.entriesFromList(
    ['flow', 'diameter', 'length', 'elevation', 'extraLength', 'cValue', 'roughness'],
    quantity,
  ),
  /** The list on the Fixtures screen, which may differ from the applied `fixtureDemand`. */
  fixtures: v.optional(fixtureList),
  isDrop: v.boolean(),
  fittingCounts: counts,
});

export const draftSchemaV1 = v.object({
  segments: v.pipe(v.array(draftPipe), v.minLength(1)),
  method: v.picklist(METHODS),
  temperature: quantity,
  supply: v.object({
    pressure: quantity,
    devices: v.array(v.object({ name: v.string(), loss: quantity })),
    required: quantity,
    requiredFixtureId: v.nullable(v.string()),
  }),
  equipment: v.object({
    includedKinds: v.array(v.picklist(['pump', 'valve', 'tank'])),
    switchSetting: v.picklist(['20/40', '30/50', '40/60', 'custom']),
    isExistingTank: v.boolean(),
    fields: v.record(v.string(), quantity),
  }),
});

const recordPipe = v.object({
  ...pipeEntries,
  ...v.entriesFromList(
    ['flowUnit', 'diameterUnit', 'lengthUnit', 'extraLengthUnit', 'elevationUnit'],
    unit,
  ),
  ...v.entriesFromList(
    [
      'flowGpm',
      'diameterIn',
      'lengthFt',
      'cValue',
      'roughnessMm',
      'elevationRiseFt',
      'velocityFps',
      'velocityLimitFps',
      'pressureLossPsi',
      'fittingLossPsi',
      'equivalentLengthFt',
      'cumulativeDropPsi',
      'cumulativeRiseFt',
    ],
    number,
  ),
  extraLengthFt: v.optional(number),
  fittingCounts: fittingValuesSchema,
  fittingLengthsFt: fittingValuesSchema,
  reynolds: nullableNumber,
  frictionFactor: nullableNumber,
  highVelocity: v.boolean(),
  notesFlags: v.array(v.string()),
});

const recordPump = v.object({
  ...v.entriesFromList(
    ['flowGpm', 'boostPsi', 'sparePsi', 'highPointPsi', 'totalDynamicHeadFt', 'waterHp', 'brakeHp'],
    number,
  ),
  motorHp: nullableNumber,
});

const recordValve = v.object({
  ...v.entriesFromList(['maxStaticPressurePsi', 'minSettingPsi', 'maxSettingPsi'], number),
  status: v.picklist(['not-required', 'required', 'no-setting', 'low-supply']),
  reductionRatios: v.nullable(v.object({ atMaxSetting: number, atMinSetting: number })),
});

const recordTank = v.object({
  ...v.entriesFromList(
    [
      'prechargePsi',
      'cutInPsi',
      'cutOutPsi',
      'pumpFlowGpm',
      'drawdownFraction',
      'neededDrawdownGal',
      'minVolumeGal',
    ],
    number,
  ),
  existingVolumeGal: nullableNumber,
  existingDrawdownGal: nullableNumber,
});

export const recordSchemaV1 = v.object({
  ...v.entriesFromList(['id', 'createdAt', 'updatedAt'], v.string()),
  ...v.entriesFromList(['name', 'notes', 'requiredFixtureId'], v.nullable(v.string())),
  ...v.entriesFromList(['tempUnit', 'supplyPressureUnit', 'requiredPressureUnit'], unit),
  ...v.entriesFromList(
    ['supplyPressurePsi', 'requiredPressurePsi', 'maxStaticPressurePsi'],
    nullableNumber,
  ),
  segments: v.pipe(v.array(recordPipe), v.minLength(1)),
  method: v.picklist(METHODS),
  tempF: number,
  pressureLossPsi: number,
  deviceLosses: v.array(v.object({ name: v.string(), pressureLossPsi: number, unit })),
  notesFlags: v.array(v.string()),
  equipment: v.object({
    pump: v.optional(recordPump),
    valve: v.optional(recordValve),
    tank: v.optional(recordTank),
    entries: v.record(v.string(), v.object({ value: number, unit })),
  }),
});

export type DraftV1 = v.InferOutput<typeof draftSchemaV1>;
export type DraftPipeV1 = v.InferOutput<typeof draftPipe>;
export type FixtureDemandV1 = v.InferOutput<typeof fixtureDemand>;
export type FixtureListV1 = v.InferOutput<typeof fixtureList>;
export type RecordV1 = v.InferOutput<typeof recordSchemaV1>;
export type RecordPipeV1 = v.InferOutput<typeof recordPipe>;
