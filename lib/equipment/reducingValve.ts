import {
  calculateNeededSupplyPsi,
  calculateStaticGainPsi,
  MAX_STATIC_PRESSURE_PSI,
} from '../hydraulics/pressure';
import type { CalculationResult } from '../hydraulics/types';
import { exceedsLimit, roundDown, roundUp } from '../units/compare';

export interface ValveInput {
  /** Highest static pressure at the source, usually at night. */
  highestSupplyPsi: number;
  requiredPressurePsi: number;
  /** How far the outlet falls below the setting while water flows. */
  falloffPsi: number;
}

/**
 * `no-setting`: the lowest setting that supplies the fixture puts the lowest point above 80 psi.
 * `low-supply`: it is above the lowest supply pressure, and a valve cannot add pressure.
 */
export const VALVE_STATUSES = ['not-required', 'required', 'no-setting', 'low-supply'] as const;

export interface ValveSizing extends ValveInput {
  status: (typeof VALVE_STATUSES)[number];
  /** At the lowest point of the run, without a valve. */
  maxStaticPressurePsi: number;
  minSettingPsi: number;
  maxSettingPsi: number;
  /** Inlet over outlet pressure at each end of the range. Null unless `status` is `required`. */
  reductionRatios: { atMaxSetting: number; atMinSetting: number } | null;
}

export const DEFAULT_FALLOFF_PSI = 10;
/** Above this ratio, makers advise two valves in series (Caleffi 535H manual). */
export const MAX_REDUCTION_RATIO = 3;
/** Keeps the reduction ratio finite for a run that needs no pressure at the source. */
const MIN_SETTING_PSI = 1;

/** IPC 604.8: a valve is required where the static pressure exceeds 80 psi anywhere in the run. */
export function isValveRequired(result: CalculationResult, highestSupplyPsi: number): boolean {
  return exceedsLimit(
    highestSupplyPsi + calculateStaticGainPsi(result.segments),
    MAX_STATIC_PRESSURE_PSI,
  );
}

/** Sizes a valve at the source. The range is rounded inwards, so both ends work as displayed. */
export function sizeReducingValve(result: CalculationResult, input: ValveInput): ValveSizing {
  const { highestSupplyPsi, requiredPressurePsi, falloffPsi } = input;
  const staticGainPsi = calculateStaticGainPsi(result.segments);
  const maxStaticPressurePsi = highestSupplyPsi + staticGainPsi;
  const neededSettingPsi = calculateNeededSupplyPsi(result, requiredPressurePsi) + falloffPsi;
  const minSettingPsi = roundUp(Math.max(MIN_SETTING_PSI, neededSettingPsi), 1);
  const maxSettingPsi = roundDown(MAX_STATIC_PRESSURE_PSI - staticGainPsi, 1);

  const getStatus = (): ValveSizing['status'] => {
    if (!isValveRequired(result, highestSupplyPsi)) return 'not-required';
    if (minSettingPsi > maxSettingPsi) return 'no-setting';
    return exceedsLimit(neededSettingPsi, result.supplyPressurePsi ?? highestSupplyPsi)
      ? 'low-supply'
      : 'required';
  };
  const status = getStatus();
  const reductionRatios =
    status === 'required'
      ? {
          atMaxSetting: highestSupplyPsi / maxSettingPsi,
          atMinSetting: highestSupplyPsi / minSettingPsi,
        }
      : null;

  return { ...input, status, maxStaticPressurePsi, minSettingPsi, maxSettingPsi, reductionRatios };
}
