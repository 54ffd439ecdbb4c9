import type { MaterialId } from '../../catalog/materials';
import type { Finding } from '../findings';
import type { DeviceInput } from '../input';
import type { SystemResult } from '../result';

export type SizeChangeReason =
  /** The current size exceeds the pipe's velocity limit. */
  | 'velocity'
  /** The current size is under the minimum of the service, of a fixture, or of 1/2 in. */
  | 'minimum-size'
  /** The current size is rated below the pressure in the pipe. */
  | 'rating'
  /** Enlarged to raise the pressure downstream. */
  | 'pressure'
  /** Enlarged to the trade size of a pipe that it feeds. */
  | 'feeds-larger-pipe'
  /** Reduced, because the smaller size passes every check. */
  | 'oversized';

export interface SizeChange {
  pipeId: string;
  /** The size in the current result, which for an Auto pipe is the resolved one. */
  fromSizeId: string | null;
  sizeId: string;
  reason: SizeChangeReason;
}

/** Where a new device goes. A null `beforeDeviceId` puts it last at `position`. */
export interface DevicePlacement {
  pipeId: string;
  position: DeviceInput['position'];
  beforeDeviceId: string | null;
}

/** A new reducing valve with an unset setting and the default fall-off. */
export interface ProposedValve extends DevicePlacement {
  /** The valve's id in `SizingProposal.result`. */
  deviceId: string;
}

export interface SizingProposal {
  kind: 'proposed';
  changes: SizeChange[];
  /**
   * The sizes to write, by pipe id: `changes`, and each Auto pipe that would otherwise resolve to
   * another size once the changes are made.
   */
  sizeIds: Record<string, string>;
  valves: ProposedValve[];
  /** `calculateSystem` of the input with `sizeIds` and `valves` applied. */
  result: SystemResult;
}

export type SizingCauseKind =
  /** The largest size of the pipe's type exceeds its velocity limit. */
  | 'velocity'
  /** A locked size or a typed diameter fails a check of its own: velocity, minimum or rating. */
  | 'fixed-size'
  /** The pipe's type is not made in the trade size of its minimum or of a pipe that it feeds. */
  | 'size-unavailable'
  /** Rise and devices leave too little pressure even without friction. */
  | 'no-friction-allowance'
  /** The largest permitted sizes lose too much pressure. */
  | 'friction'
  /** No placement of valves clears the static pressure and still meets the outlets. */
  | 'static-pressure'
  /** No permitted size of the pipe's type is rated for its pressure. */
  | 'rating'
  /** The flow is solved from the sizes, and no sizes were found that pass at their own flow. */
  | 'variable-flow'
  /** A check that sizes do not affect fails. `finding` identifies it. */
  | 'other-check';

export interface SizingCause {
  kind: SizingCauseKind;
  pipeId: string | null;
  /** The solver's finding with the most favorable permitted sizes. */
  finding: Finding | null;
}

/** An edit to the input other than a size. */
export type RemedyEdit =
  /** Unlock these pipes and give them `sizeIds` (by pipe id), which replace typed diameters. */
  | { kind: 'unlock-pipes'; pipeIds: string[]; sizeIds: Record<string, string> }
  | { kind: 'change-pipe-type'; pipeIds: string[]; materialId: MaterialId; pipeTypeId: string }
  /** Remove the user's lower velocity limits. */
  | { kind: 'clear-velocity-limits' }
  /** Make these typed flows automatic. */
  | { kind: 'clear-flows'; pipeIds: string[] }
  | { kind: 'raise-supply'; lowestPsi: number }
  /** Add a pump with an unset boost. */
  | { kind: 'add-pump'; placement: DevicePlacement }
  /** Clear the pump's boost and curve, so that it sizes itself. */
  | { kind: 'resize-pump'; deviceId: string }
  | { kind: 'clear-valve-setting'; deviceId: string }
  /** Remove a valve that no setting suits, so that sizing places valves on the branches. */
  | { kind: 'remove-valve'; deviceId: string }
  | { kind: 'change-tank-switch'; deviceId: string; cutInPsi: number; cutOutPsi: number }
  /** Clear the existing tank's volume, so that it is sized. */
  | { kind: 'resize-tank'; deviceId: string }
  | { kind: 'enlarge-meter'; deviceId: string; meterSizeIn: number }
  /** Use a device that loses at most `lossPsi` at the design flow. */
  | { kind: 'reduce-device-loss'; deviceId: string; lossPsi: number };

/** An edit that was applied and sized again, and that removed the cause. */
export type Remedy = RemedyEdit & {
  /** False when sizing then stops at another cause. */
  isSufficient: boolean;
};

export interface SizingFailure {
  kind: 'impossible';
  cause: SizingCause;
  /** Can be empty. */
  remedies: Remedy[];
}

export type SizingOutcome = SizingProposal | { kind: 'unchanged' } | SizingFailure;
