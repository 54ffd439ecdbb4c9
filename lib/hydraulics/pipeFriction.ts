import {
  calculateEquivalentLength,
  type EquivalentLength,
  type ResolvedSize,
} from './equivalentLength';
import type { PipeInput } from './input';
import { calculatePipeLoss, type PipeLossInput } from './pipeLoss';

/** A `PipeResult` has these fields. */
export type FlowConditions = Pick<
  PipeLossInput,
  'flowGpm' | 'tempF' | 'method' | 'cValue' | 'roughnessMm'
>;

export interface PipeFriction extends EquivalentLength {
  velocityFps: number;
  /** The pipe and its fittings together. */
  frictionPsi: number;
  fittingLossPsi: number;
  reynolds: number | null;
  frictionFactor: number | null;
}

/** The loss of a pipe with its fittings, at `size`. */
export function calculatePipeFriction(
  pipe: PipeInput,
  size: ResolvedSize,
  conditions: FlowConditions,
  fittingAllowancePercent: number,
): PipeFriction {
  const { equivalentLengthFt, fittingLengthsFt } = calculateEquivalentLength(
    pipe,
    size,
    fittingAllowancePercent,
  );
  const lengthFt = pipe.lengthFt + equivalentLengthFt;
  const loss = calculatePipeLoss({
    flowGpm: conditions.flowGpm,
    diameterIn: size.diameterIn,
    lengthFt,
    cValue: conditions.cValue,
    roughnessMm: conditions.roughnessMm,
    method: conditions.method,
    tempF: conditions.tempF,
  });
  return {
    velocityFps: loss.velocityFps,
    frictionPsi: loss.pressureLossPsi,
    fittingLossPsi: (loss.pressureLossPsi * equivalentLengthFt) / lengthFt,
    equivalentLengthFt,
    fittingLengthsFt,
    reynolds: loss.reynolds,
    frictionFactor: loss.frictionFactor,
  };
}
