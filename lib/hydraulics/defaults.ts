export const DEFAULT_HEATER_TEMP_F = 120;
export const DEFAULT_EFFICIENCY_PERCENT = 60;
export const DEFAULT_FALLOFF_PSI = 10;

/** A pump should run at least one minute per cycle (Franklin Electric AIM manual). */
export const DEFAULT_RUN_TIME_MIN = 1;
export const PRECHARGE_BELOW_CUT_IN_PSI = 2;

export interface TankSwitch {
  cutInPsi: number;
  cutOutPsi: number;
}

export const SWITCH_DIFFERENTIAL_PSI = 20;

/** The standard pressure switches, lowest first. */
export const TANK_SWITCHES: readonly TankSwitch[] = [20, 30, 40, 50, 60].map((cutInPsi) => ({
  cutInPsi,
  cutOutPsi: cutInPsi + SWITCH_DIFFERENTIAL_PSI,
}));

/** The cut-in of an unset switch where no outlet has a known required pressure. */
export const DEFAULT_CUT_IN_PSI = 40;
