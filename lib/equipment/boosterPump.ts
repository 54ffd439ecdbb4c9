import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import {
  calculateNeededSupplyPsi,
  calculateStaticGainPsi,
  MAX_STATIC_PRESSURE_PSI,
} from '../hydraulics/pressure';
import { getFirstSegment } from '../hydraulics/supplyRun';
import type { CalculationResult } from '../hydraulics/types';
import { exceedsLimit } from '../units/compare';

export interface PumpInput {
  supplyPressurePsi: number;
  requiredPressurePsi: number;
  efficiencyPercent: number;
}

export interface PumpSizing extends PumpInput {
  flowGpm: number;
  isNeeded: boolean;
  /** 0 where no pump is needed. */
  boostPsi: number;
  /** Supply pressure beyond what the run needs. 0 where a pump is needed. */
  sparePsi: number;
  /** Part of the boost that only keeps a high point of the run at or above zero. */
  highPointPsi: number;
  totalDynamicHeadFt: number;
  waterHp: number;
  brakeHp: number;
  /** Null where no pump is needed, or above the largest size listed. */
  motorHp: number | null;
  /** Supply plus boost at the lowest point of the run. */
  maxPressurePsi: number;
  /** Height above the source below which the boosted pressure exceeds 80 psi, or null. */
  overpressureBelowFt: number | null;
}

export const DEFAULT_EFFICIENCY_PERCENT = 60;

/** Common NEMA motor ratings. */
// prettier-ignore
export const MOTOR_SIZES_HP = [
  1 / 4, 1 / 3, 1 / 2, 3 / 4, 1, 1.5, 2, 3, 5, 7.5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100, 125,
  150, 200, 250, 300, 350, 400, 450, 500,
];

/** Water hp = gpm × head in ft / 3960 (Engineering ToolBox). */
const GPM_FT_PER_HP = 3960;

/** Sizes a pump at the source that delivers the first pipe's flow. */
export function sizeBoosterPump(result: CalculationResult, input: PumpInput): PumpSizing {
  const { supplyPressurePsi, requiredPressurePsi, efficiencyPercent } = input;
  const { flowGpm } = getFirstSegment(result);
  const neededSupplyPsi = calculateNeededSupplyPsi(result, requiredPressurePsi);
  const isNeeded = exceedsLimit(neededSupplyPsi, supplyPressurePsi);
  const boostPsi = isNeeded ? neededSupplyPsi - supplyPressurePsi : 0;

  const totalDynamicHeadFt = boostPsi / PSI_PER_FOOT_OF_HEAD;
  const waterHp = (flowGpm * totalDynamicHeadFt) / GPM_FT_PER_HP;
  const brakeHp = waterHp / (efficiencyPercent / 100);
  const motorHp = MOTOR_SIZES_HP.find((sizeHp) => !exceedsLimit(brakeHp, sizeHp)) ?? null;

  const dischargePsi = supplyPressurePsi + boostPsi;
  const maxPressurePsi = dischargePsi + calculateStaticGainPsi(result.segments);
  const hasOverpressure = isNeeded && exceedsLimit(maxPressurePsi, MAX_STATIC_PRESSURE_PSI);

  return {
    ...input,
    flowGpm,
    isNeeded,
    boostPsi,
    sparePsi: Math.max(0, supplyPressurePsi - neededSupplyPsi),
    highPointPsi: neededSupplyPsi - (result.totalDropPsi + requiredPressurePsi),
    totalDynamicHeadFt,
    waterHp,
    brakeHp,
    motorHp: isNeeded ? motorHp : null,
    maxPressurePsi,
    overpressureBelowFt: hasOverpressure
      ? (dischargePsi - MAX_STATIC_PRESSURE_PSI) / PSI_PER_FOOT_OF_HEAD
      : null,
  };
}
