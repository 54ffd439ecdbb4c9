import { getKinematicViscosity, PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { exceedsLimit } from '../units/compare';
import { METERS_PER_FOOT, MM_PER_INCH } from '../units/units';

/** Hazen-Williams and Darcy-Weisbach. */
export const METHODS = ['hw', 'dw'] as const;
export type Method = (typeof METHODS)[number];

export function getOtherMethod(method: Method): Method {
  return method === 'hw' ? 'dw' : 'hw';
}

export interface PipeLossInput {
  flowGpm: number;
  diameterIn: number;
  lengthFt: number;
  cValue: number;
  roughnessMm: number;
  method: Method;
  tempF: number;
}

export interface PipeLoss {
  velocityFps: number;
  headLossFt: number;
  pressureLossPsi: number;
  /** Null under Hazen-Williams and at zero flow. */
  reynolds: number | null;
  /** Darcy friction factor. Null where `reynolds` is. */
  frictionFactor: number | null;
  highVelocity: boolean;
}

/** A common design limit for cold water. The model IPC sets no numeric limit. */
export const MAX_VELOCITY_FPS = 8;
export const MIN_TRANSITIONAL_REYNOLDS = 2000;
export const MIN_TURBULENT_REYNOLDS = 4000;
const GRAVITY_M_PER_S2 = 9.80665;
const METERS_PER_INCH = MM_PER_INCH / 1000;

/** Mean velocity in a full pipe: V = 0.4085 Q / d². */
export function calculateVelocityFps(flowGpm: number, diameterIn: number): number {
  return (0.4085 * flowGpm) / (diameterIn * diameterIn);
}

/** Re = V D / ν, in SI units. */
export function calculateReynolds(velocityFps: number, diameterIn: number, tempF: number): number {
  return (
    (velocityFps * METERS_PER_FOOT * diameterIn * METERS_PER_INCH) / getKinematicViscosity(tempF)
  );
}

/**
 * 64 / Re below Re 2000, otherwise Swamee and Jain (1976). The factor jumps upwards at Re 2000, so
 * loss rises with flow but is not continuous.
 */
export function calculateFrictionFactor(reynolds: number, relativeRoughness: number): number {
  if (reynolds < MIN_TRANSITIONAL_REYNOLDS) return 64 / reynolds;
  return 0.25 / Math.log10(relativeRoughness / 3.7 + 5.74 / reynolds ** 0.9) ** 2;
}

/** hf = 10.44 L Q^1.852 / (C^1.852 d^4.8655). For turbulent water at 40–75 °F, up to 10 ft/s. */
function calculateHazenWilliamsLossFt({
  flowGpm,
  diameterIn,
  lengthFt,
  cValue,
}: PipeLossInput): number {
  return (10.44 * lengthFt * flowGpm ** 1.852) / (cValue ** 1.852 * diameterIn ** 4.8655);
}

/** hf = f (L / D) V² / 2g. Only L is left in feet, which gives hf in feet. */
function calculateDarcyWeisbachLossFt(
  { diameterIn, lengthFt }: PipeLossInput,
  velocityFps: number,
  frictionFactor: number,
): number {
  const velocityHeadM = (velocityFps * METERS_PER_FOOT) ** 2 / (2 * GRAVITY_M_PER_S2);
  return (frictionFactor * lengthFt * velocityHeadM) / (diameterIn * METERS_PER_INCH);
}

/** Friction loss of water in a straight, full pipe. */
export function calculatePipeLoss(input: PipeLossInput): PipeLoss {
  const { flowGpm, diameterIn, roughnessMm, method, tempF } = input;
  const velocityFps = calculateVelocityFps(flowGpm, diameterIn);
  const reynolds =
    method === 'dw' && flowGpm > 0 ? calculateReynolds(velocityFps, diameterIn, tempF) : null;
  const frictionFactor =
    reynolds === null
      ? null
      : calculateFrictionFactor(reynolds, roughnessMm / (diameterIn * MM_PER_INCH));
  const headLossFt =
    frictionFactor === null
      ? calculateHazenWilliamsLossFt(input)
      : calculateDarcyWeisbachLossFt(input, velocityFps, frictionFactor);

  return {
    velocityFps,
    headLossFt,
    pressureLossPsi: headLossFt * PSI_PER_FOOT_OF_HEAD,
    reynolds,
    frictionFactor,
    highVelocity: exceedsLimit(velocityFps, MAX_VELOCITY_FPS),
  };
}

/** The roughness model holds only while the roughness is less than the pipe's internal radius. */
export function isRoughnessWithinRadius(roughnessMm: number, diameterIn: number): boolean {
  return roughnessMm < (diameterIn * MM_PER_INCH) / 2;
}
