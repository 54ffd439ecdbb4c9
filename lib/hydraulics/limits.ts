import { exceedsLimit } from '../units/compare';
import type { SourceKind } from './input';

/** Above this static pressure, IPC 604.8 and UPC 608.2 require a pressure reducing valve. */
export const MAX_STATIC_PRESSURE_PSI = 80;

/** The practical limit of a suction line or a primed siphon, as a height and as a pressure. */
export const MAX_SUCTION_LIFT_FT = 25;
export const MIN_SUCTION_PSI = -10.8;

/** Auto size and sizing choose no smaller trade size. */
export const MIN_PROPOSED_SIZE_IN = 0.5;

/** Above this ratio, makers advise two valves in series (Caleffi 535H manual). */
export const MAX_REDUCTION_RATIO = 3;

/** The fraction by which the two methods' friction may differ without comment. */
export const MAX_METHOD_DIFFERENCE = 0.2;

export const HAZEN_WILLIAMS_RANGE = { minTempF: 40, maxTempF: 75, maxVelocityFps: 10 };

export function isOutsideHazenWilliamsTemperature(tempF: number): boolean {
  const { minTempF, maxTempF } = HAZEN_WILLIAMS_RANGE;
  return exceedsLimit(minTempF, tempF) || exceedsLimit(tempF, maxTempF);
}

/** The flowing pressure below which a junction without an outlet fails. */
export function getMinJunctionPsi(sourceKind: SourceKind): number {
  return sourceKind === 'open' ? MIN_SUCTION_PSI : 0;
}
