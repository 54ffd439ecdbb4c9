import * as v from 'valibot';

import { MATERIAL_IDS } from '../catalog/materials';
import { systemStatusSchema } from '../hydraulics/findings';
import type { SystemResult } from '../hydraulics/result';
import { getPrimaryFigure, primaryFigureSchema } from '../hydraulics/resultQueries';
import { sumBy } from '../units/sumBy';

/** All that a History row shows of a calculation. */
export const summarySchema = v.object({
  status: systemStatusSchema,
  figure: primaryFigureSchema,
  /** Saved in format 1, with a status or a figure that today's solver does not give. */
  isOutdated: v.optional(v.boolean()),
  pipeCount: v.number(),
  /** Of all pipes together. */
  lengthFt: v.number(),
  /** Of the first pipe. */
  flowGpm: v.number(),
  firstPipe: v.object({
    materialId: v.picklist(MATERIAL_IDS),
    pipeTypeId: v.nullable(v.string()),
    sizeId: v.nullable(v.string()),
    diameterIn: v.number(),
  }),
});

export type CalculationSummary = v.InferOutput<typeof summarySchema>;

export function createSummary(result: SystemResult): CalculationSummary {
  const { pipes } = result.input;
  const [firstInput] = pipes;
  const [firstResult] = result.pipes;
  if (!firstInput || !firstResult) throw new RangeError('result.pipes is empty');
  const { materialId, pipeTypeId } = firstInput;
  const { sizeId, diameterIn, flowGpm } = firstResult;
  return {
    status: result.status,
    figure: getPrimaryFigure(result),
    pipeCount: pipes.length,
    lengthFt: sumBy(pipes, (pipe) => pipe.lengthFt),
    flowGpm,
    firstPipe: { materialId, pipeTypeId, sizeId, diameterIn },
  };
}

/** Half of the last displayed digit of a figure. */
const FIGURE_TOLERANCE = 0.005;

/** Whether today's result has the saved one's status and leading figure. */
export function isSameOutcome(saved: SystemResult, current: SystemResult | null): boolean {
  if (!current) return false;
  const savedFigure = getPrimaryFigure(saved);
  const currentFigure = getPrimaryFigure(current);
  return (
    saved.status.level === current.status.level &&
    saved.status.causes[0] === current.status.causes[0] &&
    saved.status.isPressureMet === current.status.isPressureMet &&
    savedFigure.kind === currentFigure.kind &&
    Math.abs(savedFigure.value - currentFigure.value) < FIGURE_TOLERANCE
  );
}
