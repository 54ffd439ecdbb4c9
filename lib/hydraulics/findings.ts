import * as v from 'valibot';

import { nullableFiniteSchema, nullableStringSchema } from './input';

/** In display order. `friction` and `method` are present only when they warn. */
export const CHECK_IDS = [
  'velocity',
  'outlet-pressure',
  'junction-pressure',
  'static-pressure',
  'pipe-rating',
  'continuity',
  'minimum-size',
  'equipment',
  'friction',
  'method',
] as const;

export const STATUS_LEVELS = ['pass', 'warn', 'fail'] as const;
export const CHECK_LEVELS = [...STATUS_LEVELS, 'not-checked'] as const;
const FINDING_LEVELS = ['fail', 'warn', 'not-checked', 'note'] as const;

/**
 * The level of each cause. Comments give the ids that are set, then `value` and `limit`, which are
 * null unless named. A device's or an outlet's finding also has the `pipeId` that it sits on.
 * A junction is the source (no ids), a device's outlet (`deviceId`) or a pipe's end (`pipeId`).
 */
const LEVELS_BY_CAUSE = {
  // Check `velocity`. Pipe; value: velocity, limit: the limit that it exceeds (ft/s).
  /** Above 8 ft/s. A pipe with a lower limit has that warning too. */
  'high-velocity': 'fail',
  /** Hot copper. */
  erosion: 'warn',
  /** The user's cold or hot limit. */
  'design-velocity': 'warn',
  /** PEX or copper in a hot loop. */
  'loop-velocity': 'warn',
  /** As above, at the operating point of a circulator that delivers more than the typed flow. */
  'operating-velocity': 'warn',

  // Check `outlet-pressure`.
  /** Outlet and the side's pipe; value: flowing, limit: required pressure (psi). */
  'outlet-short': 'fail',
  /** Last pipe; the solved flow is 0. value: pressure at no flow, limit: the target (psi). */
  'no-delivery': 'fail',

  // Check `junction-pressure`. Junction; value: flowing pressure, limit: the lowest allowed (psi).
  /** Below 0 on a main, or at an outlet of any source. */
  'negative-pressure': 'fail',
  /** Open source, below -10.8 psi: water cannot be lifted that far. */
  'suction-limit': 'fail',
  /** Open source, between -10.8 and 0 psi, upstream of a pump. `limit` is 0. */
  suction: 'warn',
  /** Open source, between -10.8 and 0 psi, with no pump downstream. `limit` is 0. */
  siphon: 'warn',

  // Check `static-pressure`.
  /** Junction, with `outletId` at an outlet; value: static pressure, limit: 80 (psi). */
  'high-static-pressure': 'fail',

  // Check `pipe-rating`. Pipe.
  /** value: highest pressure in the pipe, limit: rating at its temperature (psi). */
  'over-rating': 'fail',
  /** PVC or HDPE downstream of a heater. value: temperature (°F). */
  'not-for-hot-water': 'fail',
  /** value: temperature, limit: the last derating row (°F). */
  'unrated-temperature': 'fail',
  /** value: temperature, limit: the material's usual service temperature (°F). */
  'service-temperature': 'warn',

  // Check `continuity`.
  /** Pipe; value: its typed flow, limit: the flow that it feeds (gpm). */
  'flow-below-downstream': 'fail',

  // Check `minimum-size`. Pipe; value: its trade size, limit: the minimum trade size (in).
  'service-too-small': 'fail',
  'fixture-supply-too-small': 'fail',

  // Check `equipment`. Device.
  /** value: lowest setting that meets the outlets, limit: highest within 80 psi static (psi). */
  'valve-no-setting': 'fail',
  /** value: inlet pressure that the outlets require, limit: flowing inlet pressure (psi). */
  'valve-low-supply': 'fail',
  /** value: drawdown of the existing tank, limit: drawdown for the run time (gal). */
  'tank-short-cycle': 'fail',
  /** Peak demand exceeds the pump's flow. value: minutes that the drawdown lasts. */
  'tank-drawdown': 'warn',
  /** Pump; value: highest pressure that it gives at the tank, limit: cut-out (psi). */
  'pump-misses-cut-out': 'fail',
  /** No flow arrives. value: shut-off head, limit: head required at no flow (ft). */
  'pump-cannot-reach': 'fail',
  /** Circulator; value: its head at the typed flow, limit: the loop's head (ft). */
  'pump-short': 'fail',
  /** Past the curve's end. value: design flow (null if solved), limit: last flow (gpm). */
  'pump-above-curve': 'fail',
  /** Before the curve's start. value: design flow (null if solved), limit: first flow (gpm). */
  'pump-below-curve': 'fail',
  /** On a fitted curve, past the typed points. value: flow, limit: last typed flow (gpm). */
  'pump-past-points': 'warn',
  /** value: flow, limit: the meter's maximum flow (gpm). */
  'meter-over-maximum': 'fail',
  /** Not a device: an outlet and its hot pipe, which has no heater upstream and is checked as cold. */
  'unheated-hot-side': 'warn',

  // Check `friction`.
  /** Last pipe of the path; value: friction from the source, limit: 80 (psi). */
  'excessive-loss': 'warn',

  // Check `method`.
  /** Outlet and pipe; value: flowing pressure by the other method, limit: required (psi). */
  'other-method-short': 'warn',

  // Missing inputs, in any check that reads them.
  /** No ids. */
  'no-supply': 'not-checked',
  /** No ids. */
  'no-highest-supply': 'not-checked',
  /** Pipe, and outlet unless it is a leaf without one. Also for typed units of unknown fixtures. */
  'no-required-pressure': 'not-checked',
  /** Pump at a fixed speed, with no tank and no curve point at zero flow. */
  'no-shutoff-head': 'not-checked',
  /** Pump whose design flow is past its curve, so that pressures downstream are unknown. */
  'no-pump-head': 'not-checked',
  /** Plastic pipe without a listed or a typed rating. */
  'no-rating': 'not-checked',

  // `SystemResult.notes`, which do not affect the status.
  /** First such pipe; value: temperature (°F), outside 40 to 75. */
  'hw-temperature': 'note',
  /** Pipe; value: velocity, limit: 10 (ft/s). */
  'hw-high-velocity': 'note',
  /** Pipe; value: Reynolds number, limit: 4000. */
  'hw-low-reynolds': 'note',
  /** Pipe; value: Reynolds number, limit: 2000. */
  laminar: 'note',
  /** Pipe; value: Reynolds number, limit: 4000. */
  transitional: 'note',
  /** Pipe whose one override selects `PipeResult.method`, which is not the system's. */
  'override-method': 'note',
  /** Valve; value: static inlet pressure over the setting, limit: 3. */
  'valve-ratio': 'note',
  /** No ids: no fittings and no rise. */
  'straight-pipe-only': 'note',
} as const satisfies Record<string, FindingLevel>;

export type FindingCause = keyof typeof LEVELS_BY_CAUSE;
export const FINDING_CAUSES = Object.keys(LEVELS_BY_CAUSE) as FindingCause[];

export const findingSchema = v.object({
  cause: v.picklist(FINDING_CAUSES),
  level: v.picklist(FINDING_LEVELS),
  pipeId: nullableStringSchema,
  deviceId: nullableStringSchema,
  outletId: nullableStringSchema,
  value: nullableFiniteSchema,
  limit: nullableFiniteSchema,
});

export const checkSchema = v.object({
  id: v.picklist(CHECK_IDS),
  /** The worst of `findings`, in the order fail, warn, not-checked. `pass` without findings. */
  level: v.picklist(CHECK_LEVELS),
  /** Worst level first, then the farthest from its limit. */
  findings: v.array(findingSchema),
});

export const systemStatusSchema = v.object({
  level: v.picklist(STATUS_LEVELS),
  /** Distinct causes that fail, then those that warn: outlet pressure first, then in check order. */
  causes: v.array(v.picklist(FINDING_CAUSES)),
  /** Of the worst finding of `causes[0]`. */
  value: nullableFiniteSchema,
  limit: nullableFiniteSchema,
  /** The outlet pressure check passed. */
  isPressureMet: v.boolean(),
  uncheckedIds: v.array(v.picklist(CHECK_IDS)),
});

export type CheckId = (typeof CHECK_IDS)[number];
export type CheckLevel = (typeof CHECK_LEVELS)[number];
export type StatusLevel = (typeof STATUS_LEVELS)[number];
export type FindingLevel = (typeof FINDING_LEVELS)[number];
export type Finding = v.InferOutput<typeof findingSchema>;
export type Check = v.InferOutput<typeof checkSchema>;
export type SystemStatus = v.InferOutput<typeof systemStatusSchema>;
export type FindingLocation = Partial<Pick<Finding, 'pipeId' | 'deviceId' | 'outletId'>>;

export function createFinding(
  cause: FindingCause,
  { pipeId = null, deviceId = null, outletId = null }: FindingLocation = {},
  value: number | null = null,
  limit: number | null = null,
): Finding {
  return { cause, level: LEVELS_BY_CAUSE[cause], pipeId, deviceId, outletId, value, limit };
}

/** How far a finding is from its limit, in its own unit. */
export function measureExcess({ value, limit }: Finding): number {
  return value === null || limit === null ? 0 : Math.abs(value - limit);
}

function compareSeverity(first: Finding, second: Finding): number {
  return first.level === second.level
    ? measureExcess(second) - measureExcess(first)
    : FINDING_LEVELS.indexOf(first.level) - FINDING_LEVELS.indexOf(second.level);
}

/** Sorts `findings` in place. */
export function createCheck(id: CheckId, findings: Finding[]): Check {
  const worstLevel = findings.sort(compareSeverity)[0]?.level ?? 'pass';
  return { id, level: worstLevel === 'note' ? 'pass' : worstLevel, findings };
}

/** The worst of `checks`. A check that was not made neither passes nor lowers the status. */
export function getSystemStatus(checks: readonly Check[]): SystemStatus {
  // A short outlet leads, because the status is shown beside the critical outlet's pressure.
  const isOutletCheck = ({ id }: Check): boolean => id === 'outlet-pressure';
  const ordered = [
    ...checks.filter(isOutletCheck),
    ...checks.filter((check) => !isOutletCheck(check)),
  ];
  const listAtLevel = (level: FindingLevel): Finding[] =>
    ordered.flatMap(({ findings }) => findings.filter((finding) => finding.level === level));
  const findings = listAtLevel('fail').concat(listAtLevel('warn'));
  const [worst] = findings;
  return {
    level: worst?.level === 'fail' || worst?.level === 'warn' ? worst.level : 'pass',
    causes: [...new Set(findings.map(({ cause }) => cause))],
    value: worst?.value ?? null,
    limit: worst?.limit ?? null,
    isPressureMet: checks.find(isOutletCheck)?.level === 'pass',
    uncheckedIds: checks.filter(({ level }) => level === 'not-checked').map(({ id }) => id),
  };
}
