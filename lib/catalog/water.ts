import { interpolate } from './interpolate';

export { PSI_PER_FOOT_OF_HEAD } from '../units/units';

const MAX_TEMP_F = 210;

type ViscosityRow = readonly [tempF: number, viscosityM2PerS: number];

/**
 * Kinematic viscosity at 101.325 kPa: IAPWS 2008 viscosity over IAPWS-95 density, from CoolProp
 * 7.1.0. The 60 °F row is the customary design value, 0.7% above IAPWS.
 */
// prettier-ignore
const VISCOSITY_TABLE: readonly ViscosityRow[] = [
  [32, 1.7920e-6], [35, 1.6925e-6], [40, 1.5452e-6], [45, 1.4176e-6], [50, 1.3063e-6],
  [55, 1.2085e-6], [60, 1.13e-6], [65, 1.0454e-6], [70, 9.7690e-7], [75, 9.1547e-7],
  [80, 8.6015e-7], [85, 8.1013e-7], [90, 7.6475e-7], [95, 7.2344e-7], [100, 6.8572e-7],
  [110, 6.1946e-7], [120, 5.6333e-7], [130, 5.1535e-7], [140, 4.7400e-7], [150, 4.3812e-7],
  [160, 4.0678e-7], [170, 3.7926e-7], [180, 3.5496e-7], [190, 3.3341e-7], [200, 3.1421e-7],
  [210, 2.9704e-7],
];

/** Kinematic viscosity in m²/s by linear interpolation, for `tempF` from 32 to 210. */
export function getKinematicViscosity(tempF: number): number {
  if (!(tempF <= MAX_TEMP_F)) throw new RangeError(`tempF ${tempF} is above the viscosity table`);
  return interpolate(VISCOSITY_TABLE, tempF);
}
