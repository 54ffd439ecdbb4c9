import { findLargestFeasible } from './bisection';
import { calculateSystem } from './calculateSystem';
import type { DeviceInput } from './input';
import type { DeviceResult, SystemResult } from './result';

/** The limits of a pipe's length field. */
const MIN_LENGTH_FT = 1;
const MAX_LENGTH_FT = 100_000;

/** Fixes a boost or a switch at its resolved value, so that it does not grow with the length. */
function holdDevice(input: DeviceInput, result: DeviceResult | undefined): DeviceInput {
  if (input.kind === 'pump' && result?.kind === 'pump') {
    return { ...input, boostPsi: result.boostPsi };
  }
  if (input.kind === 'tank' && result?.kind === 'tank') {
    return { ...input, cutInPsi: result.cutInPsi, cutOutPsi: result.cutOutPsi };
  }
  return input;
}

/**
 * The greatest length in ft of a system's only pipe that still meets the required pressure, with its
 * flow, rise, fittings and equipment held. 0 where no length does. Null where a pressure is unknown,
 * where the flow depends on the length, and where no length is too great.
 */
export function findLongestPipe(result: SystemResult): number | null {
  const { input, connections } = result;
  const [pipe, secondPipe] = input.pipes;
  const flowSource = result.pipes[0]?.flowSource;
  const hasMargins = connections.length > 0 && connections.every((item) => item.marginPsi !== null);
  if (!pipe || secondPipe || !hasMargins || flowSource === 'solved' || flowSource === 'pump') {
    return null;
  }

  const devices = input.devices.map((device, index) => holdDevice(device, result.devices[index]));
  const isMet = (lengthFt: number): boolean => {
    const outcome = calculateSystem({ ...input, devices, pipes: [{ ...pipe, lengthFt }] });
    if (!('result' in outcome)) return false;
    const { isPressureMet, causes } = outcome.result.status;
    const failsUpstream = causes.includes('negative-pressure') || causes.includes('suction-limit');
    return isPressureMet && !failsUpstream && !causes.includes('pump-misses-cut-out');
  };
  const minLengthFt = Math.max(MIN_LENGTH_FT, Math.abs(pipe.riseFt));
  if (!isMet(minLengthFt)) return 0;
  return isMet(MAX_LENGTH_FT) ? null : findLargestFeasible(minLengthFt, MAX_LENGTH_FT, isMet);
}
