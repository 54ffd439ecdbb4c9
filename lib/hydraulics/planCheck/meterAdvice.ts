import { METERS, type Meter } from '../../catalog/meters';
import { exceedsLimit } from '../../units/compare';
import type { LossInput, SystemInput } from '../input';
import type { SystemResult } from '../result';
import { applyRemedy } from '../sizing/applyRemedy';
import { listBlockingFindings, PRESSURE_CHECK_IDS } from '../sizing/blockingFindings';
import { solveInput } from '../sizing/inputEdits';
import { isMeter } from '../sizing/systemTree';
import type { MeterAdvice, MeterOption } from './types';

interface MeterTrial {
  option: MeterOption;
  isPressureMet: boolean | null;
}

/** A maker's figure belongs to the meter's own size. Any other size takes the catalog's loss. */
export function applyMeterSize(
  input: SystemInput,
  meter: LossInput,
  meterSizeIn: number,
): SystemInput {
  if (meter.meterSizeIn === meterSizeIn) return input;
  return applyRemedy(input, { kind: 'enlarge-meter', deviceId: meter.id, meterSizeIn });
}

function tryMeter(input: SystemInput, meter: LossInput, size: Meter): MeterTrial | null {
  const result = solveInput(applyMeterSize(input, meter, size.sizeIn));
  const device = result?.devices.find(({ id }) => id === meter.id);
  if (!result || !device || exceedsLimit(device.flowGpm, size.maxFlowGpm)) return null;
  const isShort = listBlockingFindings(result, PRESSURE_CHECK_IDS).length > 0;
  const lossPsi = Math.abs(device.changePsi ?? 0);
  return {
    option: { meterSizeIn: size.sizeIn, maxFlowGpm: size.maxFlowGpm, lossPsi },
    isPressureMet: isShort ? false : result.status.isPressureMet || null,
  };
}

/** The smallest meter that fits, with the current pipe sizes. Null unless the device is a meter. */
export function adviseMeterSize(result: SystemResult, deviceId: string): MeterAdvice | null {
  const meter = result.input.devices.find(({ id }) => id === deviceId);
  const flowGpm = result.devices.find(({ id }) => id === deviceId)?.flowGpm;
  if (!meter || !isMeter(meter) || flowGpm === undefined) return null;

  let smallest: MeterTrial | null = null;
  let fitting: MeterTrial | null = null;
  for (const size of METERS.filter(({ maxFlowGpm }) => !exceedsLimit(flowGpm, maxFlowGpm))) {
    const trial = tryMeter(result.input, meter, size);
    smallest ??= trial;
    if (trial && trial.isPressureMet !== false) {
      fitting = trial;
      break;
    }
  }
  const advised = fitting ?? smallest;
  return {
    deviceId,
    flowGpm,
    smallestForFlow: smallest?.option ?? null,
    advised: advised?.option ?? null,
    isPressureMet: advised?.isPressureMet ?? null,
  };
}
