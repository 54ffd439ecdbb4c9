import * as v from 'valibot';

import { SUPPLY_KINDS } from '../catalog/fixtures';
import { demandSchema } from '../demand/types';
import { checkSchema, findingSchema, systemStatusSchema } from './findings';
import {
  finiteSchema,
  fittingValuesSchema,
  nullableFiniteSchema,
  nullableStringSchema,
  systemInputSchema,
} from './input';
import { METHODS } from './pipeLoss';

// A flowing pressure is at the lowest supply and peak demand. A static pressure is at the highest
// supply (else the lowest) and no flow. Either is null where it is unknown, and in a loop.

/**
 * `demand`: added up from downstream. `parent`: an only child without a load. `pump`: between a
 * pump and its tank. `solved`: by `flowGoal` or a pump curve.
 */
export const FLOW_SOURCES = ['typed', 'demand', 'parent', 'pump', 'solved'] as const;

const pipeResultSchema = v.object({
  id: v.string(),
  /** Downstream of a heater. */
  isHot: v.boolean(),
  tempF: finiteSchema,
  method: v.picklist(METHODS),
  flowGpm: finiteSchema,
  flowSource: v.picklist(FLOW_SOURCES),
  /** Of the fixtures downstream, without continuous flows. Null where there are none. */
  demand: v.nullable(demandSchema),
  /** The typed and continuous flows downstream, which an automatic flow adds to `demand`. */
  continuousFlowGpm: finiteSchema,
  /** Null for a typed diameter. Resolved for Auto size. */
  sizeId: nullableStringSchema,
  diameterIn: finiteSchema,
  /** The smallest trade size that the service and fixture rules allow, or 0. */
  minimumSizeIn: finiteSchema,
  cValue: finiteSchema,
  roughnessMm: finiteSchema,
  /** Counted fittings or the allowance, plus `extraLengthFt`. */
  equivalentLengthFt: finiteSchema,
  /** Equivalent length of one fitting of each counted kind. */
  fittingLengthsFt: fittingValuesSchema,
  velocityFps: finiteSchema,
  velocityLimitFps: finiteSchema,
  /** The pipe and its fittings together. */
  frictionPsi: finiteSchema,
  /** The fittings' share of `frictionPsi`. */
  fittingLossPsi: finiteSchema,
  /** Both null under Hazen-Williams and at zero flow. */
  reynolds: nullableFiniteSchema,
  frictionFactor: nullableFiniteSchema,

  // From the source to the pipe's end, after its end devices.
  distanceFt: finiteSchema,
  elevationFt: finiteSchema,
  pathFrictionPsi: finiteSchema,
  /** Friction, rise, losses and heaters. Pumps, valves and tanks are not included. */
  pathDropPsi: finiteSchema,
  flowingPsi: nullableFiniteSchema,
  staticPsi: nullableFiniteSchema,

  /** The highest known pressure at either end of the pipe itself. */
  maxPressurePsi: nullableFiniteSchema,
  /** At `tempF`. Null for metal without a typed rating, and where it is unknown. */
  ratingPsi: nullableFiniteSchema,
});

const deviceEntries = {
  id: v.string(),
  flowGpm: finiteSchema,
  /** Flowing outlet minus inlet pressure: negative for a loss. Null where it is unknown. */
  changePsi: nullableFiniteSchema,
  inletFlowingPsi: nullableFiniteSchema,
  outletFlowingPsi: nullableFiniteSchema,
  inletStaticPsi: nullableFiniteSchema,
  outletStaticPsi: nullableFiniteSchema,
};

const operatingPointSchema = v.object({
  /** `design`: the curve read at the design flow, where branches prevent solving. */
  condition: v.picklist(['cut-out', 'cut-in', 'outlet', 'loop', 'design']),
  flowGpm: finiteSchema,
  headFt: finiteSchema,
});

const deviceResultSchema = v.variant('kind', [
  v.object({
    ...deviceEntries,
    kind: v.literal('loss'),
    /** Of a meter with a size. */
    maxFlowGpm: nullableFiniteSchema,
  }),
  v.object({ ...deviceEntries, kind: v.literal('heater') }),
  v.object({
    ...deviceEntries,
    kind: v.literal('pump'),
    tankId: nullableStringSchema,
    /** Typed, resolved or read from the curve. 0: no pump is required. Null: unknown. */
    boostPsi: nullableFiniteSchema,
    headFt: nullableFiniteSchema,
    /** What an unset boost resolves to, before the floor at 0: negative is a surplus. */
    requiredBoostPsi: nullableFiniteSchema,
    /** The part of `requiredBoostPsi` that only keeps a high point at 0 psi. */
    highPointPsi: finiteSchema,
    waterHp: nullableFiniteSchema,
    brakeHp: nullableFiniteSchema,
    /** Null with no boost, above the largest size, and for a circulator below the smallest. */
    motorHp: nullableFiniteSchema,
    /** Only those that lie on the curve, lowest flow first. Empty without a curve. */
    operatingPoints: v.array(operatingPointSchema),
  }),
  v.object({
    ...deviceEntries,
    kind: v.literal('valve'),
    settingPsi: finiteSchema,
    /** The working range, rounded inwards to 0.1 psi. Null: no required pressure is known. */
    minSettingPsi: nullableFiniteSchema,
    maxSettingPsi: finiteSchema,
    /** The highest static pressure downstream if the valve were absent. */
    unreducedStaticPsi: nullableFiniteSchema,
    /** `unreducedStaticPsi` is above 80 psi. Null where a missing input leaves that open. */
    isRequired: v.nullable(v.boolean()),
    /** Static inlet pressure over the setting, and over each end of the range. */
    reductionRatios: v.nullable(
      v.object({
        atSetting: finiteSchema,
        atMinSetting: nullableFiniteSchema,
        atMaxSetting: finiteSchema,
      }),
    ),
  }),
  v.object({
    ...deviceEntries,
    kind: v.literal('tank'),
    /** Null where the tank stands for an existing pump. */
    pumpId: nullableStringSchema,
    /** The boost of that existing pump, which `changePsi` includes. */
    existingBoostPsi: nullableFiniteSchema,
    cutInPsi: finiteSchema,
    cutOutPsi: finiteSchema,
    prechargePsi: finiteSchema,
    /** The flow that the tank is sized for. */
    pumpFlowGpm: finiteSchema,
    /** Null where nothing but the pump gives a flow. */
    peakDemandGpm: nullableFiniteSchema,
    /** The share of the tank's volume that it delivers per cycle. */
    drawdownFraction: finiteSchema,
    requiredDrawdownGal: finiteSchema,
    minVolumeGal: finiteSchema,
    existingDrawdownGal: nullableFiniteSchema,
  }),
]);

/** One side of an outlet. A leaf pipe without an outlet has one with a null `outletId`. */
const connectionResultSchema = v.object({
  outletId: nullableStringSchema,
  pipeId: v.string(),
  side: v.picklist(SUPPLY_KINDS),
  /** The product of the repeats on its path. */
  count: finiteSchema,
  flowingPsi: nullableFiniteSchema,
  staticPsi: nullableFiniteSchema,
  /** 0 when `flowGoal` is `open-outlet`. */
  requiredPsi: nullableFiniteSchema,
  marginPsi: nullableFiniteSchema,
});

export const systemResultSchema = v.object({
  input: systemInputSchema,
  /** In the order of `input.pipes`. */
  pipes: v.array(pipeResultSchema),
  /** In the order of `input.devices`. */
  devices: v.array(deviceResultSchema),
  /** Empty in a loop. */
  connections: v.array(connectionResultSchema),
  /** The checks that apply, in the order of `CHECK_IDS`. */
  checks: v.array(checkSchema),
  notes: v.array(findingSchema),
  status: systemStatusSchema,
  /**
   * The lowest pressure of a main that meets every outlet. Null with a pump or a tank, with no
   * required pressure, and where a valve's setting is too low for any supply.
   */
  requiredSupplyPsi: nullableFiniteSchema,
  /** Friction plus device losses of a loop, otherwise null. */
  circulatorHeadFt: nullableFiniteSchema,
});

export type SystemResult = v.InferOutput<typeof systemResultSchema>;
export type PipeResult = v.InferOutput<typeof pipeResultSchema>;
export type DeviceResult = v.InferOutput<typeof deviceResultSchema>;
export type ConnectionResult = v.InferOutput<typeof connectionResultSchema>;
export type OperatingPoint = v.InferOutput<typeof operatingPointSchema>;
export type LossResult = Extract<DeviceResult, { kind: 'loss' }>;
export type PumpResult = Extract<DeviceResult, { kind: 'pump' }>;
export type ValveResult = Extract<DeviceResult, { kind: 'valve' }>;
export type TankResult = Extract<DeviceResult, { kind: 'tank' }>;
export type FlowSource = (typeof FLOW_SOURCES)[number];
