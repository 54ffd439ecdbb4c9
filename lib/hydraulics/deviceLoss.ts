import { findMeter } from '../catalog/meters';
import type { HeaterInput, LossInput } from './input';

/**
 * The loss at `flowGpm`, which follows the square of the flow. A backflow preventer's springs keep
 * its loss at or above the stated value. A loss stated at no flow of its own is stated at
 * `designFlowGpm` or, where that is null or 0, at `flowGpm`.
 */
export function calculateDeviceLossPsi(
  device: LossInput | HeaterInput,
  flowGpm: number,
  designFlowGpm: number | null,
): number {
  if (device.kind === 'loss' && device.lossPsi === null) {
    const meter = findMeter(device.meterSizeIn);
    if (!meter) throw new RangeError(`device ${device.id} has neither lossPsi nor a meter size`);
    return meter.lossAtMaxFlowPsi * (flowGpm / meter.maxFlowGpm) ** 2;
  }
  const statedPsi = device.lossPsi ?? 0;
  const ratedFlowGpm = device.ratedFlowGpm ?? designFlowGpm;
  const lossPsi = ratedFlowGpm ? statedPsi * (flowGpm / ratedFlowGpm) ** 2 : statedPsi;
  return device.kind === 'loss' && device.lossKind === 'backflow'
    ? Math.max(lossPsi, statedPsi)
    : lossPsi;
}
