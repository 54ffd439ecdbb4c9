export interface TankPressures {
  prechargePsi: number;
  cutInPsi: number;
  cutOutPsi: number;
}

export interface TankInput extends TankPressures {
  pumpFlowGpm: number;
  runTimeMin: number;
  /** The volume of a tank to check, or null to size a new one. */
  existingVolumeGal: number | null;
}

export interface TankSizing extends TankInput {
  /** Share of the tank's volume that it delivers per cycle. */
  drawdownFraction: number;
  /** Drawdown that gives the pump its run time. */
  neededDrawdownGal: number;
  minVolumeGal: number;
  existingDrawdownGal: number | null;
}

/** A pump should run at least one minute per cycle (Franklin Electric AIM manual). */
export const DEFAULT_RUN_TIME_MIN = 1;
export const PRECHARGE_BELOW_CUT_IN_PSI = 2;
export const ATMOSPHERIC_PRESSURE_PSI = 14.7;

/** Boyle's law in absolute pressures, for precharge ≤ cut-in < cut-out (The Driller). */
function calculateDrawdownFraction({ prechargePsi, cutInPsi, cutOutPsi }: TankPressures): number {
  if (prechargePsi > cutInPsi || cutInPsi >= cutOutPsi) {
    throw new RangeError(
      `Expected prechargePsi ${prechargePsi} ≤ cutInPsi ${cutInPsi} < cutOutPsi ${cutOutPsi}`,
    );
  }
  const prechargePsia = prechargePsi + ATMOSPHERIC_PRESSURE_PSI;
  return (
    prechargePsia / (cutInPsi + ATMOSPHERIC_PRESSURE_PSI) -
    prechargePsia / (cutOutPsi + ATMOSPHERIC_PRESSURE_PSI)
  );
}

/** Water that a tank delivers between cut-out and cut-in. */
export function calculateTankDrawdownGal({
  tankVolumeGal,
  ...pressures
}: TankPressures & { tankVolumeGal: number }): number {
  return tankVolumeGal * calculateDrawdownFraction(pressures);
}

export function sizePressureTank(input: TankInput): TankSizing {
  const { pumpFlowGpm, runTimeMin, existingVolumeGal } = input;
  const drawdownFraction = calculateDrawdownFraction(input);
  const neededDrawdownGal = pumpFlowGpm * runTimeMin;
  return {
    ...input,
    drawdownFraction,
    neededDrawdownGal,
    minVolumeGal: neededDrawdownGal / drawdownFraction,
    existingDrawdownGal:
      existingVolumeGal === null
        ? null
        : calculateTankDrawdownGal({ ...input, tankVolumeGal: existingVolumeGal }),
  };
}
