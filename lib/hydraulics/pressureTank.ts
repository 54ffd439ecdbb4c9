export interface TankPressures {
  prechargePsi: number;
  cutInPsi: number;
  cutOutPsi: number;
}

export const ATMOSPHERIC_PRESSURE_PSI = 14.7;

export function isValidTankPressures(pressures: TankPressures): boolean {
  return pressures.prechargePsi <= pressures.cutInPsi && pressures.cutInPsi < pressures.cutOutPsi;
}

/**
 * The share of a tank's volume that it delivers per cycle: Boyle's law in absolute pressures (The
 * Driller).
 * @throws RangeError unless precharge ≤ cut-in < cut-out.
 */
export function calculateDrawdownFraction(pressures: TankPressures): number {
  const { prechargePsi, cutInPsi, cutOutPsi } = pressures;
  if (!isValidTankPressures(pressures)) {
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
