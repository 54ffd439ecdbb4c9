import { getPrimaryFigure } from '../hydraulics/resultQueries';
import type { SizeOption } from '../hydraulics/sizing/sizeOptions';
import { createAmount, type Amount } from '../units/amount';
import { getSizeLabel } from './descriptions';
import type { StatusReport } from './model';
import { describePrimaryFigure } from './primary';
import { describeStatus } from './status';

export interface SizeOptionReport {
  sizeId: string;
  label: string;
  isCurrent: boolean;
  velocity: Amount;
  /** The figure that Result would lead with at this size. */
  figure: Amount;
  status: StatusReport;
}

export function describeSizeOption(option: SizeOption, pipeId: string): SizeOptionReport {
  const { sizeId, isCurrent, pipe, result } = option;
  const pipeTypeId = result.input.pipes.find(({ id }) => id === pipeId)?.pipeTypeId ?? null;
  const figure = getPrimaryFigure(result);
  return {
    sizeId,
    label: getSizeLabel(pipeTypeId, sizeId),
    isCurrent,
    velocity: { ...createAmount('velocity', pipe.velocityFps), limit: pipe.velocityLimitFps },
    // The sign is kept, because one list can hold both a drop and a gain.
    figure: { ...describePrimaryFigure(figure).amount, value: figure.value },
    status: describeStatus(result.status),
  };
}
