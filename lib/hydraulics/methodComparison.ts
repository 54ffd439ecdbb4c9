import { calculateSystem } from './calculateSystem';
import { isOutsideHazenWilliamsTemperature, MAX_METHOD_DIFFERENCE } from './limits';
import { getOtherMethod, MIN_TURBULENT_REYNOLDS, type Method } from './pipeLoss';
import type { SystemResult } from './result';
import { findCriticalPipe, listPath, type PathPipe } from './resultQueries';

export { getOtherMethod };

export type DisagreementCause =
  'low-reynolds' | 'override' | 'wrought-iron' | 'rough-wall' | 'temperature' | 'material-table';

export interface MethodComparison {
  results: Record<Method, SystemResult>;
  /** The end of the compared path: the critical pipe of the given result. */
  pipeId: string;
  frictionPsi: Record<Method, number>;
  higherMethod: Method;
  /** How far the higher friction is above the lower, as a fraction of the lower. */
  relativeDifference: number;
  /** Null where the methods agree within `MAX_METHOD_DIFFERENCE`. */
  cause: DisagreementCause | null;
}

/** `pipe` is from the Darcy-Weisbach result. */
function findCause({ input, result }: PathPipe): DisagreementCause {
  if ((result.reynolds ?? Infinity) < MIN_TURBULENT_REYNOLDS) return 'low-reynolds';
  if (input.cValue !== null || input.roughnessMm !== null) return 'override';
  if (input.materialId === 'wrought-iron') return 'wrought-iron';
  if (input.materialId === 'concrete' || input.materialId === 'cast-iron') return 'rough-wall';
  return isOutsideHazenWilliamsTemperature(result.tempF) ? 'temperature' : 'material-table';
}

/**
 * Solves the system by both methods, each with its equipment in place, and explains a large
 * difference by the pipe that contributes most to it. Null where `result.input` has problems.
 */
export function compareMethods(result: SystemResult): MethodComparison | null {
  const hw = calculateSystem({ ...result.input, method: 'hw' });
  const dw = calculateSystem({ ...result.input, method: 'dw' });
  if (!('result' in hw && 'result' in dw)) return null;

  const pipeId = findCriticalPipe(result).id;
  const hwPath = listPath(hw.result, pipeId);
  const dwPath = listPath(dw.result, pipeId);
  const hwPsi = hwPath.at(-1)?.result.pathFrictionPsi ?? 0;
  const dwPsi = dwPath.at(-1)?.result.pathFrictionPsi ?? 0;
  const lowerPsi = Math.min(hwPsi, dwPsi);
  const relativeDifference = lowerPsi > 0 ? Math.abs(hwPsi - dwPsi) / lowerPsi : 0;

  const differencesPsi = dwPath.map((pipe, index) =>
    Math.abs(pipe.result.frictionPsi - (hwPath[index]?.result.frictionPsi ?? 0)),
  );
  const mainPipe = dwPath[differencesPsi.indexOf(Math.max(...differencesPsi))];
  return {
    results: { hw: hw.result, dw: dw.result },
    pipeId,
    frictionPsi: { hw: hwPsi, dw: dwPsi },
    higherMethod: hwPsi >= dwPsi ? 'hw' : 'dw',
    relativeDifference,
    cause: mainPipe && relativeDifference > MAX_METHOD_DIFFERENCE ? findCause(mainPipe) : null,
  };
}
