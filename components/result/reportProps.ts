import type { ActionTarget, ReportSource } from '../../lib/report/model';
import type { DisplayFormat } from '../../lib/units/amount';
import type { Sizing } from './sizing/useSizing';

export interface ReportProps {
  source: ReportSource;
  format: DisplayFormat;
}

export type RunAction = (target: ActionTarget) => void;

/** The edits that Result offers. A saved record is rendered without them. */
export interface ResultControls {
  sizing: Sizing;
  runAction: RunAction;
  selectSize: (pipeId: string, sizeId: string) => void;
  openCodeComparison: () => void;
}
