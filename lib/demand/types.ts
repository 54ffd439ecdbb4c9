import * as v from 'valibot';

import type { SupplyKind } from '../catalog/fixtures';

export const DEMAND_METHODS = ['ipc', 'upc', 'iapmo'] as const;
export type DemandMethod = (typeof DEMAND_METHODS)[number];
export type FixtureUnitMethod = Exclude<DemandMethod, 'iapmo'>;

export const DEMAND_METHOD_LABELS: Record<DemandMethod, string> = {
  ipc: 'IPC',
  upc: 'UPC',
  iapmo: 'IAPMO',
};

/** Everything downstream of one pipe, except typed and continuous flows. */
export interface PipeLoad {
  /** Count by fixture id. A fixture is under `total` where the pipe supplies both of its connections. */
  fixtureCounts: Record<SupplyKind, Record<string, number>>;
  typedFixtureUnits: number;
  /** Whether `typedFixtureUnits` includes flushometer valves. False on the hot side. */
  hasTypedFlushometers: boolean;
  /** Read only by IAPMO, where 0 and 1 both mean one dwelling. */
  dwellingCount: number;
}

export interface DemandOptions {
  method: DemandMethod;
  /**
   * The user's values by fixture id. IPC and UPC: the total units of an unlisted fixture. IAPMO: a
   * flow in gpm, which replaces that of a listed fixture and is continuous for an unlisted one.
   */
  fixtureValues: Record<string, number>;
}

export const demandSchema = v.object({
  flowGpm: v.number(),
  /** Null under IAPMO. */
  fixtureUnits: v.nullable(v.number()),
  hasFlushometers: v.boolean(),
  /** The row of IPC Table E103.3(3) that was read. Null under the other methods. */
  tableRowUnits: v.nullable(v.number()),
  /** Set where `flowGpm` is the largest fixture's flow (lower) or the sum of all flows (upper). */
  bound: v.nullable(v.picklist(['lower', 'upper'])),
});

export type Demand = v.InferOutput<typeof demandSchema>;

export type DemandProblem =
  | { cause: 'unlisted-fixture'; fixtureId: string }
  | { cause: 'typed-fixture-units' }
  | { cause: 'above-table' };
