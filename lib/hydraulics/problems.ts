/** Why a `SystemInput` cannot be solved. Each comment names the ids that are set. */
export type ProblemCause =
  /** No ids: `pipes` is empty. */
  | 'no-pipes'
  /** `pipeId`: no typed flow, no load downstream, and nothing that solves for a flow. */
  | 'no-flow'
  /** `pipeId`: Auto size on a material without a size table, or while `flowGoal` solves the flow. */
  | 'no-size'
  /** No ids: solving for a flow from a main requires `source.lowestPsi`. */
  | 'no-supply'
  /** `pipeId`, and `outletId` if there is one: `flowGoal` is `required-pressure` without one. */
  | 'no-required-pressure'
  /** `pipeId`: a branch, a repeat or an intermediate outlet while `flowGoal` solves the flow. */
  | 'not-in-series'
  /** `pipeId`: a branch or a repeat in a loop. */
  | 'branch-in-loop'
  /** `pipeId`: its fixture units are above the demand method's last row. */
  | 'demand-above-table'
  /** `outletId`: the products of the repeats on its cold and hot paths differ. */
  | 'unequal-repeats'
  /** `outletId`, `fixtureId`: not listed by the demand method, and absent from `fixtureValues`. */
  | 'unlisted-fixture'
  /** `outletId`: typed fixture units under IAPMO, which has no fixture units. */
  | 'typed-units-unsupported'
  /** `deviceId`: a loss with neither `lossPsi` nor a listed meter size. */
  | 'no-loss'
  /** `deviceId`: a valve or a tank in a loop. */
  | 'device-in-loop'
  /** `deviceId`: a boost or a tank switch is left unset while the flow is being solved. */
  | 'unset-pressure'
  /** `deviceId`: the system has a pump or another tank, and this tank has no pump upstream. */
  | 'tank-without-pump'
  /** `deviceId`: a branch, a repeat or an outlet lies between this tank and its pump or well. */
  | 'branch-before-tank'
  /** `deviceId`: the tank's pressures do not satisfy precharge ≤ cut-in < cut-out. */
  | 'tank-pressures';

/** `pipeId` is also set for a device or an outlet: the pipe that it sits on. */
export interface InputProblem {
  cause: ProblemCause;
  pipeId: string | null;
  deviceId: string | null;
  outletId: string | null;
  fixtureId: string | null;
}

export function createProblem(
  cause: ProblemCause,
  ids: Partial<Omit<InputProblem, 'cause'>> = {},
): InputProblem {
  return { cause, pipeId: null, deviceId: null, outletId: null, fixtureId: null, ...ids };
}
