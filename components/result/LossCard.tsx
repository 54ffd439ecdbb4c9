import type { ReactElement } from 'react';

import { getFirstSegment } from '../../lib/hydraulics/supplyRun';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { describeRun } from '../../lib/report/descriptions';
import { buildLossRows, buildSegmentRows } from '../../lib/report/resultRows';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { AnswerCard, type AnswerGroup } from './AnswerCard';

export function LossCard({ result }: { result: CalculationResult }): ReactElement {
  const unitSystem = useUnitSystem();
  const { pressureLoss, headLoss } = buildLossRows(result, unitSystem);
  const groups: AnswerGroup[] = [{ heading: headLoss.label, rows: [headLoss] }];
  if (result.segments.length === 1) {
    const { pressurePer100Ft, headPer100Ft } = buildSegmentRows(
      getFirstSegment(result),
      unitSystem,
    );
    groups.push({ heading: 'Per 100 ft', rows: [pressurePer100Ft, headPer100Ft] });
  }
  return <AnswerCard answer={pressureLoss} caption={describeRun(result)} groups={groups} />;
}
