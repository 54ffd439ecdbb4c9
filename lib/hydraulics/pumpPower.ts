import { exceedsLimit } from '../units/compare';

export const MIN_MOTOR_HP = 1 / 4;

/** Common NEMA motor ratings. */
// prettier-ignore
export const MOTOR_SIZES_HP = [
  MIN_MOTOR_HP, 1 / 3, 1 / 2, 3 / 4, 1, 1.5, 2, 3, 5, 7.5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100,
  125, 150, 200, 250, 300, 350, 400, 450, 500,
];

/** Water hp = gpm × head in ft / 3960 (Engineering ToolBox). */
const GPM_FT_PER_HP = 3960;

export interface PumpPower {
  waterHp: number;
  brakeHp: number;
  /** The next listed size. Null for no power, and above the largest size. */
  motorHp: number | null;
}

export function calculatePumpPower(
  flowGpm: number,
  headFt: number,
  efficiencyPercent: number,
): PumpPower {
  const waterHp = (flowGpm * headFt) / GPM_FT_PER_HP;
  const brakeHp = waterHp / (efficiencyPercent / 100);
  const motorHp = MOTOR_SIZES_HP.find((sizeHp) => !exceedsLimit(brakeHp, sizeHp)) ?? null;
  return { waterHp, brakeHp, motorHp: exceedsLimit(brakeHp, 0) ? motorHp : null };
}
