import type { SystemResult } from '../hydraulics/result';
import { getPrimaryFigure } from '../hydraulics/resultQueries';
import type { SizeOption } from '../hydraulics/sizing/sizeOptions';
import { isSelfSizingPump } from '../hydraulics/sizing/systemTree';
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
  /** The figure that Result would lead with at this size, or the head of a pump that sizes itself. */
  figure: Amount;
  figureLabel: string;
  status: StatusReport;
}

/** A pump that sizes itself holds the outlet pressure, so its head is what the size changes. */
function describeFigure(result: SystemResult): Pick<SizeOptionReport, 'figure' | 'figureLabel'> {
  const pump = result.devices[result.input.devices.findIndex(isSelfSizingPump)];
  if (pump?.kind === 'pump' && pump.headFt !== null)
    return { figure: createAmount('pumpHead', pump.headFt), figureLabel: 'Pump head' };
  const figure = getPrimaryFigure(result);
  const { amount, label } = describePrimaryFigure(figure);
  // The sign is kept, because one list can hold both a drop and a gain.
  const figureLabel = figure.kind === 'total-drop' ? 'Total pressure drop' : label;
  return { figure: { ...amount, value: figure.value }, figureLabel };
}

export function describeSizeOption(option: SizeOption, pipeId: string): SizeOptionReport {
  const { sizeId, isCurrent, pipe, result } = option;
  const pipeTypeId = result.input.pipes.find(({ id }) => id === pipeId)?.pipeTypeId ?? null;

  return {
    sizeId,
    label: getSizeLabel(pipeTypeId, sizeId),
    isCurrent,
    velocity: { ...createAmount('velocity', pipe.velocityFps), limit: pipe.velocityLimitFps },
    ...describeFigure(result),
    status: describeStatus(result.status),
  };
}
