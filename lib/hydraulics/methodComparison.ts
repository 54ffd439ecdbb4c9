import { MATERIALS } from '../catalog/materials';
import { isOutsideHazenWilliamsTemperature } from './flags';
import { MIN_TURBULENT_REYNOLDS, type Method } from './pipeLoss';
import { calculateSupplyRun } from './supplyRun';
import type { CalculationInput, CalculationResult, SegmentInput, SegmentResult } from './types';

export type DisagreementCause =
  'low-reynolds' | 'override' | 'wrought-iron' | 'rough-wall' | 'temperature' | 'material-table';

export interface MethodComparison {
  results: Record<Method, CalculationResult>;
  higherMethod: Method;
  /** How far the higher loss is above the lower, as a fraction of the lower. */
  relativeDifference: number;
  /** Null where the methods agree within `MAX_RELATIVE_DIFFERENCE`. */
  cause: DisagreementCause | null;
}

const MAX_RELATIVE_DIFFERENCE = 0.2;

export function getOtherMethod(method: Method): Method {
  return method === 'hw' ? 'dw' : 'hw';
}

export function hasOverride({ materialId, cValue, roughnessMm }: SegmentInput): boolean {
  return cValue !== MATERIALS[materialId].c || roughnessMm !== MATERIALS[materialId].roughnessMm;
}

function findCause(segment: SegmentResult, tempF: number): DisagreementCause {
  if ((segment.reynolds ?? Infinity) < MIN_TURBULENT_REYNOLDS) return 'low-reynolds';
  if (hasOverride(segment)) return 'override';
  if (segment.materialId === 'wrought-iron') return 'wrought-iron';
  if (segment.materialId === 'concrete' || segment.materialId === 'cast-iron') return 'rough-wall';
  return isOutsideHazenWilliamsTemperature(tempF) ? 'temperature' : 'material-table';
}

/** Runs both methods, and explains a large difference by the pipe that contributes most to it. */
export function compareMethods(input: CalculationInput): MethodComparison {
  const hw = calculateSupplyRun({ ...input, method: 'hw' });
  const dw = calculateSupplyRun({ ...input, method: 'dw' });
  const relativeDifference =
    Math.abs(hw.headLossFt - dw.headLossFt) / Math.min(hw.headLossFt, dw.headLossFt);

  const differencesFt = dw.segments.map((segment, index) =>
    Math.abs(segment.headLossFt - (hw.segments[index]?.headLossFt ?? 0)),
  );
  const mainSegment = dw.segments[differencesFt.indexOf(Math.max(...differencesFt))];

  return {
    results: { hw, dw },
    higherMethod: hw.headLossFt >= dw.headLossFt ? 'hw' : 'dw',
    relativeDifference,
    cause:
      mainSegment && relativeDifference > MAX_RELATIVE_DIFFERENCE
        ? findCause(mainSegment, input.tempF)
        : null,
  };
}
