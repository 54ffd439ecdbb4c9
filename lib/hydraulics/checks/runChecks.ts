import type { Check } from '../findings';
import type { Network } from '../network/nodes';
import { checkEquipment, type SolvedDevice } from './equipmentCheck';
import { checkMethod } from './methodCheck';
import { checkContinuity, checkFriction, checkMinimumSize, checkVelocity } from './pipeChecks';
import { checkJunctionPressure, checkOutletPressure, checkStaticPressure } from './pressureChecks';
import { checkPipeRating } from './ratingCheck';

/** The checks that apply to a solved network, in the order of `CHECK_IDS`. */
export function runChecks(network: Network, devices: readonly SolvedDevice[]): Check[] {
  const hasPressures = network.input.source.kind !== 'loop';
  const outletCheck = hasPressures ? checkOutletPressure(network) : null;
  return [
    checkVelocity(network),
    outletCheck,
    hasPressures ? checkJunctionPressure(network) : null,
    hasPressures ? checkStaticPressure(network) : null,
    checkPipeRating(network),
    checkContinuity(network),
    checkMinimumSize(network),
    checkEquipment(network, devices, outletCheck),
    checkFriction(network),
    outletCheck?.level === 'pass' ? checkMethod(network) : null,
  ].filter((check) => check !== null);
}
