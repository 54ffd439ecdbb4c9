import type { PumpSizing } from '../equipment/boosterPump';
import type { CalculationResult } from '../hydraulics/types';

/** A run, with the pump that was sized for it if there is one. */
export interface BoostedRun extends CalculationResult {
  equipment?: { pump?: Pick<PumpSizing, 'boostPsi'> };
}

/** What a sized pump adds to the pressures that the run reports. Without a supply it reports none. */
export function getBoostPsi({ supplyPressurePsi, equipment }: BoostedRun): number {
  return supplyPressurePsi === null ? 0 : (equipment?.pump?.boostPsi ?? 0);
}
