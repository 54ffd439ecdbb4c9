import type { MaterialId } from '../../catalog/materials';
import type { Finding } from '../findings';
import type { SystemInput } from '../input';
import type { InputProblem } from '../problems';
import type { ConnectionResult, SystemResult } from '../result';
import type { SizingOutcome } from '../sizing/outcome';

export interface CapacityRow {
  sizeId: string;
  maxFlowGpm: number;
  /** Null under IAPMO, which has no fixture units. */
  maxFixtureUnits: number | null;
  velocityFps: number;
  limitedBy: 'friction' | 'velocity';
}

/** What each size of one pipe type carries at the allowable loss, on the cold or the hot side. */
export interface CapacityTable {
  materialId: MaterialId;
  pipeTypeId: string | null;
  isHot: boolean;
  tempF: number;
  velocityLimitFps: number;
  hasFlushometers: boolean;
  rows: CapacityRow[];
}

/** availablePsi = startPsi + boostPsi − deviceLossPsi − elevationLossPsi − requiredPsi. */
export interface PlanCheck {
  /** The critical connection. */
  connection: ConnectionResult;
  /** Pipe length from the source to `connection`. */
  developedLengthFt: number;
  /** The last valve or tank that sets the pressure on the path. Null for the source. */
  startDeviceId: string | null;
  startPsi: number;
  boostPsi: number;
  deviceLossPsi: number;
  elevationLossPsi: number;
  requiredPsi: number;
  availablePsi: number;
  /** Pipe length plus the fittings' equivalent length, from the start to `connection`. */
  frictionLengthFt: number;
  /** Null unless `availablePsi` and `frictionLengthFt` are positive. */
  allowablePsiPer100Ft: number | null;
  /** The connection with the lowest allowable loss, where that is below the critical one's. It can be 0. */
  stricterPath: { connection: ConnectionResult; allowablePsiPer100Ft: number } | null;
  /** At the lowest allowable loss of any path, cold first. Empty when a path allows none. */
  capacityTables: CapacityTable[];
}

export type UpcTableExclusion =
  | 'other-method'
  /** A loop, or several pipes from the source. */
  | 'no-single-service'
  | 'no-fixture-units'
  | 'flushometers'
  /** A typed or continuous flow, which the table's fixture units do not cover. */
  | 'typed-flow'
  | 'no-supply-pressure'
  /** `value` psi is under the table's `limit`. */
  | 'pressure-too-low'
  /** `value` ft is over the table's `limit`. */
  | 'too-long'
  /** `value` fixture units is over the column's `limit`. */
  | 'too-many-units';

export interface UpcTableSizes {
  kind: 'sized';
  fixtureUnits: number;
  /** After device losses and 0.5 psi per foot of rise. */
  pressurePsi: number;
  minPressurePsi: number;
  /** Null for the "over 60 psi" range. */
  maxPressurePsi: number | null;
  /** To the farthest outlet. */
  lengthFt: number;
  columnLengthFt: number;
  meterSizeIn: number;
  supplySizeIn: number;
  servicePipeId: string;
  /** The size of the system's own meter, when it is entered by size. */
  currentMeterSizeIn: number | null;
  /**
   * What the calculation flags at the table's sizes: the service's velocity, the meter's maximum
   * flow, and the worst pressure failure that a larger service would clear.
   */
  conflicts: Finding[];
}

export type UpcTableOutcome =
  | UpcTableSizes
  | {
      kind: 'not-applicable';
      reason: UpcTableExclusion;
      value: number | null;
      limit: number | null;
    };

export interface MeterOption {
  meterSizeIn: number;
  maxFlowGpm: number;
  lossPsi: number;
}

export interface MeterAdvice {
  deviceId: string;
  flowGpm: number;
  /** The smallest meter within its maximum flow. Null when the flow exceeds every size. */
  smallestForFlow: MeterOption | null;
  /**
   * The size to offer: the smallest within its maximum flow that also meets the pressure checks, or
   * `smallestForFlow` when no size meets them.
   */
  advised: MeterOption | null;
  /** Whether the pressure checks pass with `advised`. Null when they are not made. */
  isPressureMet: boolean | null;
}

export type DemandComparison = { method: SystemInput['demandMethod'] } & (
  | {
      kind: 'calculated';
      /** Summed over the pipes that leave the source. */
      flowGpm: number;
      fixtureUnits: number | null;
      /** The current sizes under this method. */
      result: SystemResult;
      sizing: SizingOutcome;
      /** The size of every pipe after sizing, by pipe id. Null when sizing is impossible. */
      sizeIds: Record<string, string | null> | null;
    }
  /** Typed fixture units belong to the selected method. */
  | { kind: 'typed-units' }
  | { kind: 'unlisted-fixtures'; fixtureIds: string[] }
  | { kind: 'invalid'; problems: InputProblem[] }
);
