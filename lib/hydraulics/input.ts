import * as v from 'valibot';

import { FITTING_IDS, JOINT_TYPE_IDS } from '../catalog/fittings';
import { SUPPLY_KINDS } from '../catalog/fixtures';
import { MATERIAL_IDS } from '../catalog/materials';
import { DEMAND_METHODS } from '../demand/types';
import { METHODS } from './pipeLoss';

// Values are in base units: gpm, in, ft, °F, psi and gal.

export const finiteSchema = v.pipe(v.number(), v.finite());
export const nullableFiniteSchema = v.nullable(finiteSchema);
export const nullableStringSchema = v.nullable(v.string());
export const fittingValuesSchema = v.record(v.picklist(FITTING_IDS), finiteSchema);

export const SOURCE_KINDS = ['main', 'open', 'loop'] as const;
/** `design` uses typed and automatic flows. The others solve a series system for its flow. */
export const FLOW_GOALS = ['design', 'open-outlet', 'required-pressure'] as const;
export const DEVICE_KINDS = ['loss', 'heater', 'pump', 'valve', 'tank'] as const;
export const DEVICE_POSITIONS = ['inlet', 'end'] as const;
export const LOSS_KINDS = ['meter', 'backflow', 'softener', 'filter', 'other'] as const;
export const PUMP_CONTROLS = ['fixed-speed', 'constant-pressure'] as const;

const sourceSchema = v.object({
  kind: v.picklist(SOURCE_KINDS),
  /** Both pressures are read only for a `main`. */
  lowestPsi: nullableFiniteSchema,
  highestPsi: nullableFiniteSchema,
});

const pipeInputSchema = v.object({
  id: v.string(),
  parentId: nullableStringSchema,
  name: nullableStringSchema,
  /** The number of identical branches that this pipe stands for. */
  repeatCount: finiteSchema,
  /** Null for an automatic flow. */
  flowGpm: nullableFiniteSchema,
  materialId: v.picklist(MATERIAL_IDS),
  pipeTypeId: nullableStringSchema,
  /** `sizeId` and `diameterIn` both null: Auto size. Only `diameterIn` set: a typed diameter. */
  sizeId: nullableStringSchema,
  diameterIn: nullableFiniteSchema,
  isSizeLocked: v.boolean(),
  isService: v.boolean(),
  isDwelling: v.boolean(),
  lengthFt: finiteSchema,
  /** Negative for a drop. */
  riseFt: finiteSchema,
  jointTypeId: v.nullable(v.picklist(JOINT_TYPE_IDS)),
  fittingCounts: fittingValuesSchema,
  extraLengthFt: finiteSchema,
  /** Overrides of the material's values. */
  cValue: nullableFiniteSchema,
  roughnessMm: nullableFiniteSchema,
  /** The rating printed on the pipe, before derating for temperature. */
  ratingPsi: nullableFiniteSchema,
});

export const curvePointSchema = v.object({ flowGpm: finiteSchema, headFt: finiteSchema });

const deviceEntries = {
  id: v.string(),
  pipeId: v.string(),
  position: v.picklist(DEVICE_POSITIONS),
  name: nullableStringSchema,
};

const deviceInputSchema = v.variant('kind', [
  v.object({
    ...deviceEntries,
    kind: v.literal('loss'),
    lossKind: v.picklist(LOSS_KINDS),
    /** Null only for a meter with a size, which then takes the catalog's loss. */
    lossPsi: nullableFiniteSchema,
    /** The flow at which `lossPsi` is stated. Null for the design flow. */
    ratedFlowGpm: nullableFiniteSchema,
    meterSizeIn: nullableFiniteSchema,
  }),
  v.object({
    ...deviceEntries,
    kind: v.literal('heater'),
    tempF: finiteSchema,
    lossPsi: finiteSchema,
    ratedFlowGpm: nullableFiniteSchema,
  }),
  v.object({
    ...deviceEntries,
    kind: v.literal('pump'),
    control: v.picklist(PUMP_CONTROLS),
    boostPsi: nullableFiniteSchema,
    efficiencyPercent: finiteSchema,
    /** Sorted by flow. A curve replaces `boostPsi` and implies a fixed speed. */
    curve: v.nullable(v.array(curvePointSchema)),
  }),
  v.object({
    ...deviceEntries,
    kind: v.literal('valve'),
    settingPsi: nullableFiniteSchema,
    falloffPsi: finiteSchema,
  }),
  v.object({
    ...deviceEntries,
    kind: v.literal('tank'),
    cutInPsi: nullableFiniteSchema,
    cutOutPsi: nullableFiniteSchema,
    prechargePsi: nullableFiniteSchema,
    /** The volume of an existing tank to check. Null to size a new one. */
    volumeGal: nullableFiniteSchema,
    runTimeMin: finiteSchema,
    pumpFlowGpm: nullableFiniteSchema,
  }),
]);

const outletInputSchema = v.object({
  id: v.string(),
  name: nullableStringSchema,
  /** The cold side when `hotPipeId` is set. */
  pipeId: v.string(),
  hotPipeId: nullableStringSchema,
  /** Read only when `hotPipeId` is null. */
  supplyKind: v.picklist(SUPPLY_KINDS),
  fixtureCounts: v.record(v.string(), finiteSchema),
  typedFixtureUnits: finiteSchema,
  hasTypedFlushometers: v.boolean(),
  /** Drawn through `pipeId`. */
  continuousFlowGpm: finiteSchema,
  requiredPsi: nullableFiniteSchema,
  /** The row of IPC Table 604.3 that gave `requiredPsi`. The solver reads only `requiredPsi`. */
  requiredFixtureId: nullableStringSchema,
  /** A fixture list that is only displayed. The solver ignores the outlet. */
  isReference: v.boolean(),
});

export const systemInputSchema = v.object({
  source: sourceSchema,
  method: v.picklist(METHODS),
  tempF: finiteSchema,
  demandMethod: v.picklist(DEMAND_METHODS),
  fixtureValues: v.record(v.string(), finiteSchema),
  /** Equivalent length as a percentage of length, on pipes without their own `fittingCounts`. */
  fittingAllowancePercent: finiteSchema,
  coldVelocityLimitFps: nullableFiniteSchema,
  hotVelocityLimitFps: nullableFiniteSchema,
  flowGoal: v.picklist(FLOW_GOALS),
  /** In depth-first order, parents first. Several pipes may start at the source. */
  pipes: v.array(pipeInputSchema),
  /** Devices at the same position of the same pipe are in flow order. */
  devices: v.array(deviceInputSchema),
  outlets: v.array(outletInputSchema),
});

export type SystemInput = v.InferOutput<typeof systemInputSchema>;
export type SourceInput = v.InferOutput<typeof sourceSchema>;
export type PipeInput = v.InferOutput<typeof pipeInputSchema>;
export type DeviceInput = v.InferOutput<typeof deviceInputSchema>;
export type OutletInput = v.InferOutput<typeof outletInputSchema>;
export type CurvePoint = v.InferOutput<typeof curvePointSchema>;
export type LossInput = Extract<DeviceInput, { kind: 'loss' }>;
export type HeaterInput = Extract<DeviceInput, { kind: 'heater' }>;
export type PumpInput = Extract<DeviceInput, { kind: 'pump' }>;
export type ValveInput = Extract<DeviceInput, { kind: 'valve' }>;
export type TankInput = Extract<DeviceInput, { kind: 'tank' }>;
export type SourceKind = (typeof SOURCE_KINDS)[number];
export type FlowGoal = (typeof FLOW_GOALS)[number];
export type DeviceKind = (typeof DEVICE_KINDS)[number];
export type DevicePosition = (typeof DEVICE_POSITIONS)[number];
export type LossKind = (typeof LOSS_KINDS)[number];
export type PumpControl = (typeof PUMP_CONTROLS)[number];
