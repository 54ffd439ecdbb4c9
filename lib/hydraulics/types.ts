import type { FittingValues, JointTypeId } from '../catalog/fittings';
import type { MaterialId } from '../catalog/materials';
import type {
  DiameterUnit,
  FlowUnit,
  LengthUnit,
  PressureUnit,
  TemperatureUnit,
} from '../units/units';
import type { FixtureDemand } from './demand';
import type { Method, PipeLoss } from './pipeLoss';

/** One pipe of a supply run. Values are in base units; `*Unit` fields record how each was entered. */
export interface SegmentInput {
  flowValue: number;
  flowUnit: FlowUnit;
  flowGpm: number;
  /** The fixtures that gave the flow, or null for a typed flow. */
  fixtureDemand: FixtureDemand | null;
  materialId: MaterialId;
  /** Null for a material without a table of bores. */
  pipeTypeId: string | null;
  /** Null for a typed diameter. */
  nominalSizeIn: number | null;
  diameterIn: number;
  diameterUnit: DiameterUnit;
  lengthFt: number;
  lengthUnit: LengthUnit;
  cValue: number;
  roughnessMm: number;
  jointTypeId: JointTypeId | null;
  fittingCounts: FittingValues;
  extraLengthFt?: number;
  extraLengthUnit: LengthUnit;
  /** Negative for a drop. */
  elevationRiseFt: number;
  elevationUnit: LengthUnit;
}

export interface DeviceLoss {
  name: string;
  pressureLossPsi: number;
  unit: PressureUnit;
}

/** Pipes in series, from the source to the fixture. Devices sit at the source. */
export interface CalculationInput {
  segments: SegmentInput[];
  method: Method;
  tempF: number;
  tempUnit: TemperatureUnit;
  supplyPressurePsi: number | null;
  supplyPressureUnit: PressureUnit;
  requiredPressurePsi: number | null;
  requiredPressureUnit: PressureUnit;
  /** The row of IPC Table 604.3 that gave `requiredPressurePsi`. */
  requiredFixtureId: string | null;
  deviceLosses: DeviceLoss[];
}

export type WaterConditions = Pick<CalculationInput, 'method' | 'tempF'>;

export const SEGMENT_FLAGS = [
  'erosion',
  'service-temperature',
  'hw-high-velocity',
  'hw-low-reynolds',
  'laminar',
  'transitional',
] as const;
export const RUN_FLAGS = [
  'negative-pressure',
  'high-static-pressure',
  'excessive-loss',
  'hw-temperature',
  'straight-pipe-only',
] as const;
export type SegmentFlag = (typeof SEGMENT_FLAGS)[number];
export type RunFlag = (typeof RUN_FLAGS)[number];

/** `headLossFt` and `pressureLossPsi` are the friction of the pipe and its fittings together. */
export interface SegmentResult extends SegmentInput, PipeLoss {
  velocityLimitFps: number;
  /** Equivalent length of one fitting of each counted kind. */
  fittingLengthsFt: FittingValues;
  /** All fittings plus `extraLengthFt`. */
  equivalentLengthFt: number;
  fittingLossPsi: number;
  headLossPer100Ft: number;
  /** Drop from the source to the end of this pipe: devices, friction and rise. */
  cumulativeDropPsi: number;
  /** Height of the end of this pipe above the source. */
  cumulativeRiseFt: number;
  notesFlags: SegmentFlag[];
}

/** `unreachable`: the pressure falls below zero somewhere, so this flow cannot arrive. */
export const PRESSURE_STATUSES = ['met', 'short', 'unreachable'] as const;
export type PressureStatus = (typeof PRESSURE_STATUSES)[number];

export interface CalculationResult extends CalculationInput {
  segments: SegmentResult[];
  /** Friction of all pipes and fittings. */
  headLossFt: number;
  pressureLossPsi: number;
  fittingLossPsi: number;
  deviceLossPsi: number;
  elevationRiseFt: number;
  /** Friction, rise and devices. Negative where a drop gains more than friction loses. */
  totalDropPsi: number;
  /** Null without a supply pressure. */
  residualPressurePsi: number | null;
  /** Highest pressure in the run with no flow. Null without a supply pressure. */
  maxStaticPressurePsi: number | null;
  /** Null where there is nothing to check against. */
  pressureStatus: PressureStatus | null;
  highVelocity: boolean;
  notesFlags: RunFlag[];
}
