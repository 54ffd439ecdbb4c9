import { useMemo } from 'react';

import type { SizingOutcome } from '../../../lib/hydraulics/sizing/outcome';
import { iterateSizing } from '../../../lib/hydraulics/sizing/proposeSizes';
import type { ReportSource } from '../../../lib/report/model';
import { describeProposal, type ProposalReport } from '../../../lib/report/proposal';
import { useSlicedTask } from '../useSlicedTask';

/** The one proposal behind all size advice on Result. Null while it is being calculated. */
export type Sizing = { outcome: SizingOutcome; report: ProposalReport } | null;

export function useSizing(source: ReportSource): { sizing: Sizing; progress: number } {
  const { output: outcome, progress } = useSlicedTask(iterateSizing, source.result);
  const sizing = useMemo(
    () => outcome && { outcome, report: describeProposal(source, outcome) },
    [source, outcome],
  );
  return { sizing, progress };
}
